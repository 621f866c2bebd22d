"""Puts recognized regions in reading order: column by column, but row by row in a table of names and amounts."""

import re
from dataclasses import dataclass
from itertools import pairwise
from statistics import median_low

from sokuri.imports.recognition.components import Box

# "200g", "1/2 큰술", "2 cups", "약간", and a step number such as "3."
QUANTITY_PATTERN = re.compile(
    r"[\d\s./~()-]+[^\s\d]{0,11}( ?\(.*\))?|약간|조금|적당량|소량|(반|한|두|세) ?\S{1,3}|to taste"
)
# A multiple of the median distance between rows.
PARAGRAPH_PITCH = 1.45


@dataclass(frozen=True)
class Phrase:
    box: Box
    text: str


Row = list[Phrase]


def arrange_text(phrases: list[Phrase]) -> str:
    # A digit that is alone in its row is a page number or a stain.
    rows = [row for row in group_rows(phrases) if len(row) > 1 or not re.fullmatch(r"\d\W?", row[0].text)]
    return "\n\n".join(format_rows(group_rows(block)) for block in split_blocks(join_rows(rows)))


def split_blocks(phrases: list[Phrase]) -> list[list[Phrase]]:
    """Split at the gutter that separates the most phrases. Headings and paragraphs may span it above and below."""
    rows = group_rows(phrases)
    best_count, best_blocks = 0, [phrases]
    for gutter in {phrase.box.left for row in rows for phrase in row}:
        for start, end in find_spans(rows, gutter):
            inside = join_rows(rows[start:end])
            left = [phrase for phrase in inside if phrase.box.left < gutter]
            right = [phrase for phrase in inside if phrase.box.left >= gutter]
            if min(len(left), len(right)) > best_count and are_columns(left, right):
                best_count = min(len(left), len(right))
                best_blocks = [join_rows(rows[:start]), left, right, join_rows(rows[end:])]
    if best_count == 0:
        return [phrases] if phrases else []
    return [block for part in best_blocks for block in split_blocks(part)]


def find_spans(rows: list[Row], gutter: int) -> list[tuple[int, int]]:
    """Return the index ranges of consecutive rows in which no phrase crosses the x coordinate `gutter`."""
    crossings = [index for index, row in enumerate(rows) if any(p.box.left < gutter < p.box.right for p in row)]
    return [(previous + 1, index) for previous, index in pairwise([-1, *crossings, len(rows)])]


def are_columns(left: list[Phrase], right: list[Phrase]) -> bool:
    """Amounts or step numbers that face the gutter belong to the text across it, unless their own side has text."""
    left_rows, right_rows = group_rows(left), group_rows(right)
    is_side_by_side = left_rows[0][0].box.top < right_rows[-1][0].box.bottom and (
        right_rows[0][0].box.top < left_rows[-1][0].box.bottom
    )
    if not is_side_by_side or min(len(left_rows), len(right_rows)) < 2:
        return False
    return not any(is_mostly_quantities(side) for side in (left, right)) and not splits_table(left_rows, right_rows)


def splits_table(left_rows: list[Row], right_rows: list[Row]) -> bool:
    """Whether the left side's names lack the amounts that start the right side's rows."""
    has_own_amounts = (
        sum(any(re.search(r"\d", phrase.text) for phrase in row) for row in left_rows) > len(left_rows) / 3
    )
    return not has_own_amounts and is_mostly_quantities([row[0] for row in right_rows])


def is_mostly_quantities(phrases: list[Phrase]) -> bool:
    return sum(bool(QUANTITY_PATTERN.fullmatch(phrase.text)) for phrase in phrases) > len(phrases) * 0.6


def group_rows(phrases: list[Phrase]) -> list[Row]:
    rows: list[Row] = []
    for phrase in sorted(phrases, key=lambda phrase: phrase.box.top + phrase.box.bottom):
        is_in_last_row = rows and rows[-1][0].box.is_in_row_of(phrase.box)
        if is_in_last_row and all(other.box.measure_gap(phrase.box) > -phrase.box.height for other in rows[-1]):
            rows[-1].append(phrase)
        else:
            rows.append([phrase])
    return [sorted(row, key=lambda phrase: phrase.box.left) for row in rows]


def join_rows(rows: list[Row]) -> list[Phrase]:
    return [phrase for row in rows for phrase in row]


def format_rows(rows: list[Row]) -> str:
    """Return a line per row, with an empty line between paragraphs."""
    centers = [(row[0].box.top + row[0].box.bottom) / 2 for row in rows]
    pitches = [below - above for above, below in pairwise(centers)]
    separators = ["", *("\n\n" if pitch > median_low(pitches) * PARAGRAPH_PITCH else "\n" for pitch in pitches)]
    lines = [" ".join(phrase.text for phrase in row) for row in rows]
    return "".join(separator + line for separator, line in zip(separators, lines, strict=True))
