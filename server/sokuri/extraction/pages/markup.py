"""Reading text from HTML elements."""

import re

import lxml.html
from lxml import etree
from lxml.html import HtmlElement

from sokuri.extraction.vocabulary import build_word_pattern

SKIPPED_TAGS = frozenset(
    ["script", "style", "noscript", "template", "svg", "iframe", "button", "select", "nav", "footer", "head"]
)
# Link cards, product cards, players, maps and comments, which can contain another recipe.
SKIPPED_CLASS = re.compile(
    r"(?:^|\s)(?:se[-_](?:oglink|sticker|video|oembed|material|placesMap|map|file|documentTitle|shopping\S{0,20})"
    r"|og-text|another_category|container_postbtn|revenue_unit_wrap|comments?(?:-area|-list)?|sidebar|sr-only)(?:\s|$)"
)
# Blog editors write one <p> per visual line, so <p> ends a line but not a paragraph.
LINE_TAGS = frozenset(["p", "div", "tr", "dt", "dd", "figcaption", "section", "article", "pre"])
PARAGRAPH_TAGS = frozenset(["h1", "h2", "h3", "h4", "h5", "h6", "li", "table", "blockquote", "figure", "hr", "img"])
CELL_TAGS = frozenset(["td", "th"])
PARAGRAPH_CLASS = re.compile(r"(?:^|\s)se[-_]component(?:\s|$)")
INGREDIENT_COLUMN = re.compile(rf"\W*{build_word_pattern('headings.ingredients')}", re.IGNORECASE)
WHITESPACE = re.compile(r"\s+")


def parse_html(html: str) -> HtmlElement:
    # lxml rejects both an empty document and a str with an encoding declaration.
    source = html.encode(errors="replace") + b"<p></p>"
    root = etree.fromstring(source, lxml.html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True))
    return root if isinstance(root, HtmlElement) else lxml.html.Element("html")


def has_class(class_name: str) -> str:
    """Return an XPath predicate for elements with `class_name`."""
    return f"contains(@class, '{class_name}') and contains(concat(' ', normalize-space(@class), ' '), ' {class_name} ')"


def select_elements(root: HtmlElement, xpath: str) -> list[HtmlElement]:
    return list(root.xpath(xpath))


def get_inline_text(element: HtmlElement) -> str:
    return " ".join(render_text(element).split())


def render_text(root: HtmlElement) -> str:
    """Return the visible text of `root`, with an empty line between paragraphs."""
    writer = TextWriter()
    walker = etree.iterwalk(root, events=("start", "end"))
    for event, element in walker:
        if event == "end":
            writer.close_element(element)
            if element is not root:
                writer.write_text(element.tail)
        elif is_skipped(element):
            walker.skip_subtree()
        else:
            writer.open_element(element)
            writer.write_text(element.text)
    writer.end_line()
    return "\n".join(writer.lines).strip()


def is_skipped(element: HtmlElement) -> bool:
    """An <aside> holds related posts or advertisements, unless it is the column of ingredients."""
    if element.tag == "aside" and not INGREDIENT_COLUMN.match(element.text_content()):
        return True
    return element.tag in SKIPPED_TAGS or SKIPPED_CLASS.search(element.get("class", "")) is not None


class TextWriter:
    """Collects lines from the start and end events of a depth-first walk."""

    def __init__(self) -> None:
        self.lines: list[str] = []
        self.fragments: list[str] = []
        self.list_marker = ""
        self.item_counts: list[int] = []
        self.cell_depth = 0
        self.has_paragraph_text = False

    def write_text(self, text: str | None) -> None:
        if text:
            self.fragments.append(text)
            self.has_paragraph_text = self.has_paragraph_text or not text.isspace()

    def open_element(self, element: HtmlElement) -> None:
        self.write_boundary(element)
        if element.tag in CELL_TAGS:
            self.cell_depth += 1
        elif element.tag == "p":
            self.has_paragraph_text = False
        elif element.tag == "ol":
            self.item_counts.append(0)
        elif element.tag == "li" and self.item_counts:
            self.item_counts[-1] += 1
            self.list_marker = f"{self.item_counts[-1]}. "

    def close_element(self, element: HtmlElement) -> None:
        if element.tag == "br":
            self.end_line(keep_empty=True)
        elif element.tag in CELL_TAGS:
            self.cell_depth = max(self.cell_depth - 1, 0)
        elif element.tag == "ol" and self.item_counts:
            self.item_counts.pop()
        elif element.tag == "li":
            self.end_line()
            self.list_marker = ""
        elif element.tag == "p" and not self.cell_depth and not self.has_paragraph_text:
            self.end_line(keep_empty=True)
        self.write_boundary(element)

    def write_boundary(self, element: HtmlElement) -> None:
        if element.tag in CELL_TAGS or (self.cell_depth and element.tag == "div"):
            self.write_text(" ")
        elif element.tag in PARAGRAPH_TAGS or PARAGRAPH_CLASS.search(element.get("class", "")):
            self.end_line()
            self.lines.append("")
        elif element.tag in LINE_TAGS and not is_only_cell_paragraph(element, self.cell_depth):
            self.end_line()

    def end_line(self, *, keep_empty: bool = False) -> None:
        line = WHITESPACE.sub(" ", "".join(self.fragments)).strip()
        self.fragments.clear()
        if line:
            self.lines.append(self.list_marker + line)
            self.list_marker = ""
        elif keep_empty:
            self.lines.append("")


def is_only_cell_paragraph(element: HtmlElement, cell_depth: int) -> bool:
    """A table row stays on one line (`간장 2큰술`) unless a cell has several paragraphs."""
    return cell_depth > 0 and element.tag == "p" and element.getprevious() is None and element.getnext() is None
