"""Link previews: the oEmbed and Open Graph data that platforms publish for other apps."""

import json
import re
from urllib.parse import urlencode

from lxml import etree, html

from sokuri.extraction.document import Origin, SourceDocument, TextBlock
from sokuri.imports.errors import ImportFailedError
from sokuri.imports.links import Link
from sokuri.imports.sources.client import HttpClient, check_status
from sokuri.imports.sources.transport import OutboundRequest
from sokuri.recipes.models import Platform

OEMBED_URL_BY_PLATFORM = {
    Platform.YOUTUBE: "https://www.youtube.com/oembed",
    Platform.TIKTOK: "https://www.tiktok.com/oembed",
}
# 120 likes, 8 comments - cook on January 3, 2027: "the caption".
INSTAGRAM_CAPTION_PATTERN = re.compile(r'[^"]*: "(?P<caption>.*)"\.?\s*', re.DOTALL)


def fetch_preview(link: Link, client: HttpClient) -> SourceDocument | None:
    try:
        return fetch_open_graph(link, client) if link.platform == Platform.INSTAGRAM else fetch_oembed(link, client)
    except (ImportFailedError, ValueError, KeyError, etree.ParserError):
        return None


def fetch_oembed(link: Link, client: HttpClient) -> SourceDocument:
    request = OutboundRequest(f"{OEMBED_URL_BY_PLATFORM[link.platform]}?{urlencode({'url': link.url})}")
    preview = json.loads(check_status(client.fetch(request)).body)
    if link.platform == Platform.TIKTOK:
        return SourceDocument("", [TextBlock(Origin.DESCRIPTION, preview["title"])], preview.get("thumbnail_url"))
    return SourceDocument(preview["title"], [], preview.get("thumbnail_url"))


def fetch_open_graph(link: Link, client: HttpClient) -> SourceDocument | None:
    page = html.fromstring(check_status(client.fetch(OutboundRequest(link.url))).text)
    properties = {element.get("property"): element.get("content", "") for element in page.iter("meta")}
    match = INSTAGRAM_CAPTION_PATTERN.fullmatch(properties["og:description"])
    if match is None:
        return None
    return SourceDocument("", [TextBlock(Origin.DESCRIPTION, match["caption"])], properties.get("og:image"))
