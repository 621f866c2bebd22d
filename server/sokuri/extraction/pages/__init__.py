"""HTML to `SourceDocument`."""

from urllib.parse import urljoin

from lxml.html import HtmlElement

from sokuri.extraction.document import Origin, RecipeField, SourceDocument, TextBlock
from sokuri.extraction.pages.bodies import read_body
from sokuri.extraction.pages.markup import parse_html
from sokuri.extraction.pages.structured import read_structured_recipe


def parse_page(html: str, url: str) -> SourceDocument:
    """Return the page's recipe text. A document without blocks means that the post body is missing."""
    root = parse_html(html)
    url = url or get_meta_content(root, "og:url")
    recipe = read_structured_recipe(root, html, url)
    texts = {
        RecipeField.YIELD: recipe.yield_text,
        RecipeField.INGREDIENTS: "\n".join(recipe.ingredient_lines),
        RecipeField.STEPS: "\n".join(recipe.steps),
    }
    blocks = [TextBlock(Origin.STRUCTURED_DATA, text, field) for field, text in texts.items() if text]
    if not (recipe.ingredient_lines and recipe.steps) and (body := read_body(root, url)):
        blocks.append(TextBlock(Origin.BODY, body))
    title = recipe.title or get_meta_content(root, "og:title") or root.findtext(".//title") or ""
    return SourceDocument(title.strip(), blocks, get_thumbnail_url(root, url))


def get_meta_content(root: HtmlElement, name: str) -> str:
    contents = (
        meta.get("content", "") for meta in root.iter("meta") if name in (meta.get("property"), meta.get("name"))
    )
    return next(contents, "").strip()


def get_thumbnail_url(root: HtmlElement, url: str) -> str | None:
    image_url = get_meta_content(root, "og:image") or get_meta_content(root, "twitter:image")
    try:
        return urljoin(url, image_url) if image_url else None
    except ValueError:
        return None
