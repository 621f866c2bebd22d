"""Connects a group's heading with the measured foods below it."""

from dataclasses import replace

from sokuri.extraction.ingredient import count_amounts
from sokuri.extraction.ingredients.lines import BRACKETED_LABEL
from sokuri.extraction.layout.headings import classify_heading
from sokuri.extraction.layout.line import FOOD_KINDS, LIST_HEADING_KINDS, Line, LineKind
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import ends_with_action, is_instruction


def mark_groups(lines: list[Line]) -> list[Line]:
    return move_group_sentences(split_heading_sentences(mark_bulleted_headings(lines)))


def mark_bulleted_headings(lines: list[Line]) -> list[Line]:
    """A name above entries is a heading if it has the bullet of the other headings: ■ 과즙 below ■ 재료."""
    markers = {line.marker for line in lines if line.kind in LIST_HEADING_KINDS and line.number is None}
    markers -= {"", *(line.marker for line in lines if count_amounts(line.ingredients))}
    marked = list(lines)
    for index, line in enumerate(lines):
        is_above_entries = is_above_entry(lines, index) or is_above_entry(lines, index + 1)
        if line.kind is LineKind.PHRASE and line.marker in markers and is_above_entries:
            marked[index] = replace(line, kind=LineKind.GROUP_HEADING, ingredients=[])
    return marked


def split_heading_sentences(lines: list[Line]) -> list[Line]:
    """Above entries, `[양념장] 전날 만들면 더 맛있어요` is a heading and a sentence."""
    parts: list[Line] = []
    for index, line in enumerate(lines):
        label = BRACKETED_LABEL.match(line.text) if is_sentence_above_entry(lines, index) else None
        if label and (kind := classify_heading(label[0])) in LIST_HEADING_KINDS:
            parts += [replace(line, text=label[0], kind=kind), Line(line.text[label.end() :].strip(), LineKind.PROSE)]
        else:
            parts.append(line)
    return parts


def move_group_sentences(lines: list[Line]) -> list[Line]:
    """Between a group's heading and its entries, a remark is a legend, and a direction belongs after the entries."""
    moved: list[Line] = []
    directions: list[Line] = []
    for index, line in enumerate(lines):
        if line.kind not in FOOD_KINDS:
            moved += directions
            directions = []
        if not (index and lines[index - 1].kind is LineKind.GROUP_HEADING and is_sentence_above_entry(lines, index)):
            moved.append(line)
        elif is_instruction(line.text) and (ends_with_action(line.text) or not has_hangul(line.text)):
            directions.append(replace(line, starts_paragraph=True))
        else:
            moved.append(replace(line, kind=LineKind.LEGEND))
    return moved + directions


def is_sentence_above_entry(lines: list[Line], index: int) -> bool:
    return lines[index].kind is LineKind.PROSE and lines[index].number is None and is_above_entry(lines, index)


def is_above_entry(lines: list[Line], index: int) -> bool:
    return any(line.kind is LineKind.MEASURED_FOOD and line.number is None for line in lines[index + 1 : index + 2])
