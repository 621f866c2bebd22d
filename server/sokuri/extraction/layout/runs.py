"""Finds runs: consecutive lines that are mostly foods, with the heading above them."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

from sokuri.extraction.layout.headings import GROUP_HEADING, get_group_name, is_plain_step_heading
from sokuri.extraction.layout.line import FOOD_KINDS, HEADING_KINDS, LIST_HEADING_KINDS, Line, LineKind
from sokuri.extraction.lexicon import get_food_key
from sokuri.extraction.prose.instructions import is_instruction

# Remarks, legends and advertisements can interrupt a list, or separate it from its heading.
MAX_GAP_LINE_COUNT = 6
MAX_GAP_PROSE_COUNT = 2
# 저는 목살을 썰어서 썼어요
PERSONAL_COMMENT = re.compile(r"(?:저는|전|저희는|제가) ")


@dataclass
class Run:
    first_index: int
    last_index: int
    # The foods of the last group. Another group can list them again.
    food_keys: set[str] = field(default_factory=set)
    has_amount: bool = False


def find_runs(lines: list[Line]) -> list[range]:
    """Return the indexes of each run, from its heading to its last entry."""
    runs: list[Run] = []
    run: Run | None = None
    for index, line in enumerate(lines):
        if run and ends_run(run, lines, index):
            run = None
        if line.kind not in FOOD_KINDS:
            continue
        if run is None:
            run = Run(index, index)
            runs.append(run)
        if any(item.kind in LIST_HEADING_KINDS for item in lines[run.last_index : index]):
            run.food_keys.clear()
        run.last_index = index
        run.food_keys.update(get_food_key(ingredient.name) for ingredient in line.ingredients)
        run.has_amount = run.has_amount or line.kind is LineKind.MEASURED_FOOD
    return [range(find_heading_index(lines, run.first_index), find_end_index(lines, run.last_index)) for run in runs]


def ends_run(run: Run, lines: list[Line], index: int) -> bool:
    line, gap = lines[index], lines[run.last_index + 1 : index]
    prose_count = sum(item.kind is LineKind.PROSE and not is_remark(item) for item in gap)
    if line.kind is LineKind.FOOD and len(gap) > 1 and gap[-1].kind in (LineKind.NOISE, LineKind.PROSE):
        # Search keywords below the list
        return True
    if line.kind is LineKind.FOOD and line.number == 1 and lines[run.last_index].number is None:
        # A first step without a verb: 1. 토마토 슬라이스
        return True
    if line.kind in FOOD_KINDS:
        if line.starts_paragraph and starts_wrapped_step(lines, index):
            return True
        # After prose, a food that is listed already is part of a wrapped step.
        return prose_count > 0 and (get_food_key(line.ingredients[0].name) in run.food_keys or not run.has_amount)
    if len(gap) >= MAX_GAP_LINE_COUNT or line.kind is LineKind.NOTE_HEADING:
        return True
    if line.number is not None and (line.kind is LineKind.PROSE or lines[run.last_index].number is None):
        return line.kind is LineKind.PROSE or not GROUP_HEADING.search(line.text)
    if line.kind is LineKind.PROSE:
        is_aside = is_remark(line) or is_between_entries(lines, index)
        return not is_aside and (prose_count >= MAX_GAP_PROSE_COUNT or is_instruction(line.text))
    if line.kind is LineKind.INGREDIENT_HEADING:
        # A line of foods before the first heading, or any number without amounts, is a title or an introduction.
        is_lone_line = find_heading_index(lines, run.first_index) == run.last_index
        return not run.has_amount or (is_lone_line and not get_group_name(line.text))
    return is_plain_step_heading(line.text)


def starts_wrapped_step(lines: list[Line], index: int) -> bool:
    """Return whether the foods from `index` are the object of a verb on the next line: 간장 2큰술, 설탕을 | 넣어요."""
    for previous, line in pairwise(lines[index : index + MAX_GAP_LINE_COUNT]):
        if line.starts_paragraph or line.kind not in FOOD_KINDS:
            is_continued = previous.text.endswith(("을", "를", ",")) or line.text.startswith("넣")
            return is_continued and line.kind is LineKind.PROSE and not line.starts_paragraph and not line.marker
    return False


def is_between_entries(lines: list[Line], index: int) -> bool:
    """Within a list, an English entry can have a verb (water to boil the pasta), and so can a Korean comment."""
    neighbours = [*lines[index - 1 : index], *lines[index + 1 : index + 2]]
    is_compact = len(neighbours) > 1 and not lines[index].starts_paragraph and not neighbours[1].starts_paragraph
    if not is_compact or any(item.kind is not LineKind.MEASURED_FOOD for item in neighbours):
        return False
    return all(item.text[0].isdigit() for item in neighbours) or bool(PERSONAL_COMMENT.match(lines[index].text))


def is_remark(line: Line) -> bool:
    return line.marker in ("*", "※", "=", "→") or line.text.startswith("(")


def find_heading_index(lines: list[Line], first_entry_index: int) -> int:
    """Return the index of the heading above the first entry, or `first_entry_index` if there is none."""
    start = first_entry_index
    for index in reversed(range(max(first_entry_index - MAX_GAP_LINE_COUNT, 0), first_entry_index)):
        line = lines[index]
        if line.kind is LineKind.INGREDIENT_HEADING:
            return index
        if line.kind in FOOD_KINDS or line.number is not None:
            break
        if line.kind is LineKind.PROSE and is_instruction(line.text):
            break
        is_adjacent = all(item.kind is LineKind.LEGEND for item in lines[index + 1 : start])
        if line.kind in HEADING_KINDS and is_adjacent and not is_plain_step_heading(line.text):
            start = index
    return start


def find_end_index(lines: list[Line], index: int) -> int:
    """Return the index after the unknown foods that directly follow the last known one, at `index`."""
    while index + 1 < len(lines) and (following := lines[index + 1]).kind is LineKind.PHRASE:
        if following.marker != lines[index].marker or (following.starts_paragraph and not following.marker):
            break
        index += 1
    return index + 1
