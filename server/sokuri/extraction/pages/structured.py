"""Recipes that a page marks up as data: JSON-LD, recipe cards, and the sites that recipe-scrapers supports."""

import contextlib
import html
import json
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from typing import Any

from lxml.html import HtmlElement
from recipe_scrapers import scrape_html, scraper_exists_for

from sokuri.extraction.pages.markup import get_inline_text, has_class, parse_html, render_text, select_elements


@dataclass(frozen=True)
class StructuredRecipe:
    title: str = ""
    yield_text: str = ""
    # A line that ends with a colon is a group heading.
    ingredient_lines: list[str] = field(default_factory=list)
    steps: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class CardLayout:
    """The XPath of each part of a recipe card. `group`, `ingredient` and `step` are relative to `container`."""

    container: str
    group: str
    ingredient: str
    step: str
    servings: str


CARD_LAYOUTS = (
    # WP Recipe Maker
    CardLayout(
        container=f"//div[{has_class('wprm-recipe-container')}][.//li[{has_class('wprm-recipe-ingredient')}]]",
        group=f".//*[{has_class('wprm-recipe-ingredient-group-name')}]",
        ingredient=f".//li[{has_class('wprm-recipe-ingredient')}]",
        step=f".//*[{has_class('wprm-recipe-instruction-text')}]",
        servings=f".//*[{has_class('wprm-recipe-servings')}]",
    ),
    # 만개의레시피
    CardLayout(
        container="id('divConfirmedMaterialArea')",
        group=f".//b[{has_class('ready_ingre3_tt')}]",
        ingredient=".//li",
        step=f"//*[{has_class('view_step_cont')}]",
        servings=f"//*[{has_class('view2_summary_info1')}]",
    ),
)
INGREDIENT_NOTE = f".//*[{has_class('wprm-recipe-ingredient-notes')}]"
# Checkboxes, purchase buttons and the equipment list of a step.
CARD_CONTROLS = (
    f".//*[{has_class('wprm-checkbox-container')} or {has_class('ingre_list_btn')} or {has_class('step_add')}]"
)
MAX_JSON_DEPTH = 8


def read_structured_recipe(root: HtmlElement, page_html: str, url: str) -> StructuredRecipe:
    linked_data = read_json_ld(root)
    card = read_card(root)
    recipe = StructuredRecipe(
        title=linked_data.title,
        yield_text=linked_data.yield_text or card.yield_text,
        # Only a card has ingredient groups.
        ingredient_lines=card.ingredient_lines or linked_data.ingredient_lines,
        steps=linked_data.steps or card.steps,
    )
    if recipe.ingredient_lines and recipe.steps:
        return recipe
    scraped = scrape_recipe(root, page_html, url)
    return StructuredRecipe(
        title=recipe.title or scraped.title,
        yield_text=recipe.yield_text or scraped.yield_text,
        ingredient_lines=recipe.ingredient_lines or scraped.ingredient_lines,
        steps=recipe.steps or scraped.steps,
    )


def read_json_ld(root: HtmlElement) -> StructuredRecipe:
    for script in root.iter("script"):
        if script.get("type", "").lower() != "application/ld+json":
            continue
        try:
            data = json.loads(script.text or "", strict=False)
        except (ValueError, RecursionError):
            continue
        for node in find_recipe_nodes(data):
            return StructuredRecipe(
                title=" ".join(flatten_text(node.get("name"))),
                yield_text="\n".join(flatten_text(node.get("recipeYield"))),
                ingredient_lines=flatten_text(node.get("recipeIngredient") or node.get("ingredients")),
                steps=flatten_text(node.get("recipeInstructions")),
            )
    return StructuredRecipe()


def find_recipe_nodes(data: Any, depth: int = 0) -> Iterator[dict[str, Any]]:
    if isinstance(data, dict) and "recipe" in [name.lower() for name in flatten_text(data.get("@type"))]:
        yield data
    elif isinstance(data, dict | list) and depth < MAX_JSON_DEPTH:
        for child in data.values() if isinstance(data, dict) else data:
            yield from find_recipe_nodes(child, depth + 1)


def flatten_text(value: Any, depth: int = 0) -> list[str]:
    """Return the lines of a schema.org value: text, a number, a list, a HowToStep or a HowToSection."""
    if value is None or depth > MAX_JSON_DEPTH:
        return []
    if isinstance(value, list):
        return [line for item in value for line in flatten_text(item, depth + 1)]
    if isinstance(value, dict):
        if "itemListElement" in value:
            return flatten_text(value["itemListElement"], depth + 1)
        text = " ".join(flatten_text(value.get("text") or value.get("name") or value.get("value"), depth + 1))
        return [text] if text else []
    text = html.unescape(html.unescape(str(value)))
    if "<" in text:
        text = render_text(parse_html(text))
    return [line.strip() for line in text.splitlines() if line.strip()]


def read_card(root: HtmlElement) -> StructuredRecipe:
    for layout in CARD_LAYOUTS:
        for container in select_elements(root, layout.container)[:1]:
            groups = set(select_elements(container, layout.group))
            entries = select_elements(container, f"{layout.group} | {layout.ingredient}")
            return StructuredRecipe(
                yield_text="\n".join(map(get_inline_text, select_elements(container, layout.servings))),
                ingredient_lines=[read_card_entry(entry) + (":" if entry in groups else "") for entry in entries],
                steps=[read_card_entry(step) for step in select_elements(container, layout.step)],
            )
    return StructuredRecipe()


def read_card_entry(entry: HtmlElement) -> str:
    for control in select_elements(entry, CARD_CONTROLS):
        control.drop_tree()
    for note in select_elements(entry, INGREDIENT_NOTE):
        note_text = get_inline_text(note).strip(", ")
        note.clear(keep_tail=True)
        note.text = f" {note_text}" if note_text.startswith("(") else f" ({note_text})"
    return get_inline_text(entry)


def scrape_recipe(root: HtmlElement, page_html: str, url: str) -> StructuredRecipe:
    has_microdata = bool(select_elements(root, "//*[@itemprop='recipeIngredient' or @itemprop='ingredients']"))
    # The site-specific scrapers raise arbitrary exceptions on markup that they do not expect.
    with contextlib.suppress(Exception):
        if has_microdata or scraper_exists_for(url):
            scraper = scrape_html(page_html, url or "https://example.invalid/", supported_only=False)
            return StructuredRecipe(
                title=" ".join(read_scraped_field(scraper.title)),
                yield_text=" ".join(read_scraped_field(scraper.yields)),
                ingredient_lines=read_scraped_field(scraper.ingredients),
                steps=read_scraped_field(scraper.instructions_list),
            )
    return StructuredRecipe()


def read_scraped_field(read_field: Callable[[], Any]) -> list[str]:
    with contextlib.suppress(Exception):
        return flatten_text(read_field())
    return []
