"""Normalization of text for lookups and comparisons."""

import unicodedata

# The soft hyphen, zero-width characters, and the direction marks that phones put around copied text.
INVISIBLE_CHARACTERS = dict.fromkeys(
    [0x00AD, *range(0x200B, 0x2010), *range(0x202A, 0x202F), *range(0x2060, 0x2070), 0xFEFF]
)


def normalize_characters(text: str) -> str:
    """Compose Hangul, convert full-width forms and remove invisible characters."""
    return unicodedata.normalize("NFKC", text.translate(INVISIBLE_CHARACTERS))


def create_key(text: str) -> str:
    """Return `text` without the differences that a lookup ignores: Unicode form, whitespace and case."""
    return "".join(normalize_characters(text).casefold().split())
