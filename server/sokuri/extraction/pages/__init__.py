"""HTML to `SourceDocument`."""

import lxml.html

from sokuri.extraction.document import Origin, SourceDocument, TextBlock


def parse_page(html: str, url: str) -> SourceDocument:
    """Return the page's recipe text. A document without blocks means that the post body is missing."""
    root = lxml.html.fromstring(html.encode() or b"<p>", parser=lxml.html.HTMLParser(encoding="utf-8"))
    text = "\n".join(element.text_content() for element in root.iter("p", "li"))
    blocks = [TextBlock(Origin.BODY, text)] if text.strip() else []
    return SourceDocument(root.findtext(".//title") or "", blocks)
