"""Selects the reader for an origin."""

from dataclasses import replace

from sokuri.extraction.document import Origin
from sokuri.extraction.layout.flattened import restore_lines
from sokuri.extraction.layout.wrapped_sentences import join_wrapped_sentences
from sokuri.extraction.lookalikes import is_lookalike
from sokuri.extraction.normalization import normalize_lines
from sokuri.extraction.ocr import review_ingredients
from sokuri.extraction.readers.partial import PartialRecipe
from sokuri.extraction.readers.transcribed import read_on_screen_text, read_speech
from sokuri.extraction.readers.written import read_written_text

WRITTEN_ORIGINS = (Origin.DESCRIPTION, Origin.CREATOR_COMMENT, Origin.BODY)


def read_text(origin: Origin, text: str, source_title: str) -> PartialRecipe:
    texts = restore_lines(text) if origin in WRITTEN_ORIGINS else normalize_lines(text)
    recipe = read_lines(origin, texts)
    if is_lookalike(source_title, texts, recipe.ingredients):
        return PartialRecipe(recipe.reliability, introduction=recipe.introduction)
    return recipe


def read_lines(origin: Origin, texts: list[str]) -> PartialRecipe:
    match origin:
        case Origin.SUBTITLES | Origin.SPEECH:
            return read_speech(texts)
        case Origin.ON_SCREEN_TEXT:
            return review_ocr(read_on_screen_text(texts))
        case Origin.PHOTO_TEXT:
            return review_ocr(read_written_text(join_wrapped_sentences(texts)))
        case _:
            return read_written_text(texts)


def review_ocr(recipe: PartialRecipe) -> PartialRecipe:
    return replace(
        recipe, ingredients=review_ingredients(recipe.ingredients), mentions=review_ingredients(recipe.mentions)
    )
