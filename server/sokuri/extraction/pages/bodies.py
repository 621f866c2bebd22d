"""Finding the post body of a blog page."""

import re

from lxml.html import HtmlElement

from sokuri.extraction.pages.markup import has_class, render_text, select_elements

BLOG_BODIES = (
    # Naver Blog: SmartEditor ONE, version 3, and version 2 on mobile and desktop
    f"//div[{has_class('se-main-container')}]",
    f"//div[{has_class('se_component_wrap')} and {has_class('sect_dsc')}]",
    "id('viewTypeSelector')",
    "id('postViewArea')",
    # Tistory: mobile, and the desktop skins
    f"//div[{has_class('blogview_content')}]",
    f"//div[{has_class('tt_article_useless_p_margin')} or {has_class('contents_style')}]",
    # Brunch
    f"//div[{has_class('wrap_body')}]",
)
GENERIC_BODIES = (f"//*[{has_class('entry-content')}]", "//main", "//article", "//body")
# These platforms answer a removed or private post with a page that lacks the body container.
FIXED_LAYOUT_URL = re.compile(r"https?://(?:m\.)?(?:blog\.naver\.com|brunch\.co\.kr)(?:[/?]|$)", re.IGNORECASE)


def read_body(root: HtmlElement, url: str) -> str:
    """Return the text of the post, or "" if the page has none."""
    xpaths = BLOG_BODIES if FIXED_LAYOUT_URL.match(url) else BLOG_BODIES + GENERIC_BODIES
    for xpath in xpaths:
        # Related posts can use the same container, but are shorter than the post.
        containers = select_elements(root, xpath)
        if containers and (text := render_text(max(containers, key=lambda element: len(element.text_content())))):
            return text
    return ""
