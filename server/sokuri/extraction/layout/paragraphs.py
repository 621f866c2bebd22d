"""Joins wrapped lines into paragraphs, and keeps the sentences that instruct."""

import re

from sokuri.extraction.ingredients.brackets import remove_parentheses
from sokuri.extraction.layout.line import Line, LineKind
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import (
    NOISE,
    has_cooking_action,
    is_instruction,
    is_sentence_end,
    split_sentences,
)

TEXT_KINDS = (LineKind.PROSE, LineKind.MEASURED_FOOD, LineKind.FOOD, LineKind.PHRASE)
TIP = re.compile(r"[\[(]?(?:tip|note|꿀?팁|참고|주의)(?![a-z가-힣])", re.IGNORECASE)
# A Korean clause that the next paragraph continues, as around a photo: ...넣고
OPEN_CLAUSE = re.compile(r"(?:(?<![요다]),|[고서며면에을를]|다가|[후뒤]|다음)$")
# Below this, blank lines do not separate the steps, so each line that ends a sentence is one.
MIN_PARAGRAPH_COUNT = 3


def split_paragraphs(lines: list[Line]) -> list[str]:
    has_paragraphs = count_instruction_paragraphs(lines) >= MIN_PARAGRAPH_COUNT
    paragraphs: list[list[str]] = []
    previous: Line | None = None
    for line in lines:
        # A keyword phrase inside a sentence can look like a heading.
        is_wrapped = previous is not None and not line.starts_paragraph and not is_sentence_end(previous.text)
        if line.kind not in TEXT_KINDS and not (is_wrapped and line.kind is not LineKind.NOISE):
            previous = None
            continue
        if previous is None or starts_step(previous, line, has_paragraphs=has_paragraphs):
            paragraphs.append([])
        separator = (
            ","
            if paragraphs[-1]
            and line.ingredients
            and previous
            and previous.ingredients
            and not previous.text.endswith(",")
            and previous.kind is LineKind.MEASURED_FOOD
            else ""
        )
        paragraphs[-1].append(f"{separator} {line.text}")
        previous = line
    texts = ("".join(paragraph).strip() for paragraph in paragraphs)
    return [text for text in texts if remove_parentheses(text) and not TIP.match(text)]


def count_instruction_paragraphs(lines: list[Line]) -> int:
    paragraph_indexes = set()
    paragraph_index = 0
    for line in lines:
        paragraph_index += line.starts_paragraph
        if line.kind is LineKind.PROSE and is_instruction(line.text):
            paragraph_indexes.add(paragraph_index)
    return len(paragraph_indexes)


def starts_step(previous: Line, line: Line, *, has_paragraphs: bool) -> bool:
    if line.marker or TIP.match(line.text):
        return True
    if line.starts_paragraph:
        return not (OPEN_CLAUSE.search(previous.text) or previous.kind is LineKind.MEASURED_FOOD)
    if has_paragraphs or line.text.startswith("("):
        return False
    return is_sentence_end(previous.text) or (not has_hangul(line.text) and line.text[0].isupper())


def read_instructions(paragraph: str, *, is_strict: bool) -> str:
    """Return the sentences of `paragraph` that belong in a step, or "" if it has no instruction.

    Unless `is_strict`, as under a steps heading, advice that names a cooking action is enough.
    """
    sentences = [sentence for sentence in split_sentences(paragraph) if not NOISE.search(sentence)]
    if not any(map(is_instruction if is_strict else has_cooking_action, sentences)):
        return ""
    is_korean = has_hangul(paragraph)
    return " ".join(
        sentence
        for sentence in sentences
        if has_cooking_action(sentence)
        or any(map(str.isdigit, sentence))
        or not (is_korean or sentence.endswith(("?", "!")))
    )
