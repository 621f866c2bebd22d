"""Parenthesized notes, which can contain separators and quantities of their own."""

import re

MASK = "\ue000"
MASKED_RUN = re.compile(f"{MASK}+")


def mask_parentheses(text: str) -> str:
    """Return `text` with each parenthesized part replaced by as many `MASK` characters, so indexes stay valid."""
    if "(" not in text:
        return text
    characters = []
    depth = 0
    for character in text:
        depth += character == "("
        characters.append(MASK if depth else character)
        depth -= character == ")" and depth > 0
    return "".join(characters)


def remove_parentheses(text: str) -> str:
    return " ".join(MASKED_RUN.sub(" ", mask_parentheses(text)).split())


def get_parenthesized(text: str) -> list[str]:
    """Return the content of each parenthesized part."""
    parts = (text[match.start() : match.end()] for match in MASKED_RUN.finditer(mask_parentheses(text)))
    return [note for part in parts for content in part.split(")(") if (note := content.strip("() ,"))]


def split_outside_parentheses(text: str, separator: re.Pattern[str]) -> list[str]:
    parts = []
    start = 0
    for match in separator.finditer(mask_parentheses(text)):
        parts.append(text[start : match.start()])
        start = match.end()
    return [part.strip() for part in (*parts, text[start:]) if part.strip()]


def unwrap_parentheses(text: str) -> str:
    """(고춧가루 1스푼) becomes 고춧가루 1스푼."""
    is_wrapped = text.startswith("(") and text.endswith(")") and not remove_parentheses(text) and ")(" not in text
    return text[1:-1].strip() if is_wrapped else text


def join_notes(*notes: str) -> str:
    return ", ".join(stripped for note in notes if (stripped := note.strip(" ,.:;-–—*/=")))
