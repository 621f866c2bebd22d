"""Normalization of food names and unit spellings."""

import unicodedata

ZERO_WIDTH_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u200c\u200d\u2060\ufeff"))


def normalize_characters(text: str) -> str:
    """Compose Hangul, convert full-width forms and remove zero-width characters."""
    return unicodedata.normalize("NFKC", text.translate(ZERO_WIDTH_CHARACTERS))


def create_key(text: str) -> str:
    """Return `text` without the differences that a lookup ignores: Unicode form, whitespace and case."""
    return "".join(normalize_characters(text).casefold().split())
