"""Rejoins English instructions that wrap at the edge of a card or a page."""

import re

from sokuri.extraction.ingredients.lines import MAX_LINE_LENGTH
from sokuri.extraction.layout.markers import take_marker
from sokuri.extraction.layout.reflow import ENGLISH_VERB
from sokuri.extraction.prose.instructions import ENGLISH_IMPERATIVE
from sokuri.extraction.quantities import LATIN_UNIT, NUMBER

CONNECTIVE = r"(?:,|\b(?:and|or|with|in|into|of|the|a))"
# ...and add to, ...1/2 cup flour, ...cut in 1/4 lb.
OPEN_ENDING = re.compile(
    rf"(?:{CONNECTIVE}|\b(?:to|for|at)|(?:{CONNECTIVE}|\b{ENGLISH_VERB}) {NUMBER}(?: ?{LATIN_UNIT}\.?)?)$"
)
# "Roast beef" and "Spread" are entries.
MIN_INSTRUCTION_WORD_COUNT = 4
# Enough for the first or the last few words.
CONTEXT_LENGTH = 60


def join_wrapped_sentences(lines: list[str]) -> list[str]:
    joined: list[str] = []
    for line in lines:
        if joined and line and is_instruction_start(joined[-1]) and continues_sentence(joined[-1], line):
            joined[-1] += f" {line}"
        else:
            joined.append(line)
    return joined


def is_instruction_start(line: str) -> bool:
    opening = line[:CONTEXT_LENGTH]
    has_sentence_length = len(opening.split()) >= MIN_INSTRUCTION_WORD_COUNT and len(line) < MAX_LINE_LENGTH
    return has_sentence_length and ENGLISH_IMPERATIVE.match(take_marker(opening).text) is not None


def continues_sentence(previous: str, line: str) -> bool:
    """A lowercase first letter is evidence only if the author capitalizes sentences."""
    _, number, marker = take_marker(line)
    if marker or number is not None:
        return False
    is_lowercase = line[0].islower() and take_marker(previous[:CONTEXT_LENGTH]).text[0].isupper()
    return is_lowercase or OPEN_ENDING.search(previous[-CONTEXT_LENGTH:]) is not None
