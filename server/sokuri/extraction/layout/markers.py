"""The bullets and numbers at the start of a line."""

import re
import unicodedata
from typing import NamedTuple

from sokuri.extraction.ingredients.lines import remove_bullet
from sokuri.extraction.normalization import remove_decoration

# 1. 1) 1, 1- (1) [1] 1단계 ① Step 1:
NUMBER_MARKER = re.compile(
    r"(?:[(\[]?(?P<digits>\d{1,2})(?P<style>\.(?!\d)|[)\]]|,(?= ?[가-힣])|단계(?![에는의를])|\.(?=\d+(?:분|도|시간))"
    r"| ?- (?!\d|(?:ounce|oz|pound|lb|inch)\b)|-(?=[A-Z]))"
    r"|(?P<circled>[①-⑳❶-❿➀-➓])|(?i:step) ?(?P<step>\d{1,2})(?!\d))[ .:)-]*"
    # The number again, where the author typed it in an HTML list
    r"(?:(?i:step) ?\d{1,2}[ .:]*|(?P=digits)[.)] )?"
)


class MarkedText(NamedTuple):
    text: str
    number: int | None
    # The bullet, or the punctuation of the number.
    marker: str


def take_marker(line: str) -> MarkedText:
    text = line if NUMBER_MARKER.match(line) else remove_bullet(line)
    if match := NUMBER_MARKER.match(text):
        number = int(match["digits"] or match["step"] or unicodedata.numeric(match["circled"]))
        return MarkedText(remove_decoration(text[match.end() :]), number, match["style"] or "")
    return MarkedText(text, None, line[0] if text and line[0] != text[0] else "")
