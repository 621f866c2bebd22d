"""The extractor's input: text from one source, tagged by origin."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum


class Origin(StrEnum):
    STRUCTURED_DATA = "structured_data"
    DESCRIPTION = "description"
    CREATOR_COMMENT = "creator_comment"
    SUBTITLES = "subtitles"
    SPEECH = "speech"
    ON_SCREEN_TEXT = "on_screen_text"
    PHOTO_TEXT = "photo_text"
    BODY = "body"


class RecipeField(StrEnum):
    YIELD = "yield"
    INGREDIENTS = "ingredients"
    STEPS = "steps"


@dataclass(frozen=True)
class TextBlock:
    origin: Origin
    text: str
    # Set when the source's markup identifies the field; `text` then has one entry per line.
    field: RecipeField | None = None


@dataclass(frozen=True)
class SourceDocument:
    title: str
    blocks: Sequence[TextBlock]
    thumbnail_url: str | None = None
