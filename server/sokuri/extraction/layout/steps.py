"""Finds the steps among classified lines."""

import re
from dataclasses import dataclass, field

from sokuri.extraction.layout.headings import is_plain_step_heading
from sokuri.extraction.layout.ingredient_lists import IngredientList
from sokuri.extraction.layout.line import HEADING_KINDS, Line, LineKind
from sokuri.extraction.layout.paragraphs import OPEN_CLAUSE, TIP, read_instructions, split_paragraphs
from sokuri.extraction.prose.instructions import has_cooking_action, is_sentence_end, split_sentences

# ...졸이면 완성!
COMPLETION = re.compile(r"완성|끝(?:[!.입이]|$)|\benjoy\b", re.IGNORECASE)
MAX_TITLE_LENGTH = 25
TITLE_ENDINGS = ("기", "준비", "손질", "마무리", ":")
# A lone paragraph above this length is split into one step per sentence.
MAX_SINGLE_STEP_LENGTH = 180
# With fewer steps before it, a tip is an aside rather than the closing section.
MIN_STEP_COUNT_BEFORE_NOTES = 3


@dataclass
class NumberedItem:
    head: Line
    body: list[Line] = field(default_factory=list)


def find_steps(lines: list[Line], ingredient_lists: list[IngredientList]) -> list[str]:
    """Look after the ingredient list first, because an introduction can also describe the cooking."""
    list_indexes = {index for ingredient_list in ingredient_lists for index in ingredient_list.indexes}
    start = min(list_indexes, default=0)
    after = [line for index, line in enumerate(lines) if index >= start and index not in list_indexes]
    steps = read_steps(after)
    if steps or not start:
        return steps
    earlier_steps = read_steps(lines[:start])
    return earlier_steps if len(earlier_steps) > 1 else []


def read_steps(lines: list[Line]) -> list[str]:
    lines = remove_notes(lines)
    numbered = read_numbered_steps(lines)
    heading_indexes = (
        index
        for index, line in enumerate(lines)
        if line.kind is LineKind.STEP_HEADING and is_plain_step_heading(line.text)
    )
    heading_index = next(heading_indexes, None)
    if len(numbered) > 1:
        return numbered
    paragraphs = split_paragraphs(lines[heading_index:])
    steps = [
        step for paragraph in paragraphs if (step := read_instructions(paragraph, is_strict=heading_index is None))
    ]
    return split_single_step(remove_closing(steps))


def split_single_step(steps: list[str]) -> list[str]:
    if len(steps) != 1 or len(steps[0]) <= MAX_SINGLE_STEP_LENGTH:
        return steps
    sentences: list[str] = []
    for sentence in split_sentences(steps[0]):
        if has_cooking_action(sentence) or not sentences:
            sentences.append(sentence)
        else:
            sentences[-1] += f" {sentence}"
    return sentences


def remove_notes(lines: list[Line]) -> list[Line]:
    """Drop each section of tips, up to the next heading or the next number of the steps."""
    kept: list[Line] = []
    last_number = instruction_count = 0
    notes: list[Line] = []
    for line in lines:
        is_aside = (
            instruction_count < MIN_STEP_COUNT_BEFORE_NOTES
            and len(notes) > 1
            and line.starts_paragraph
            and line.number is None
        )
        is_next_step = (
            line.number == last_number + 1
            and (not notes or notes[-1].number != last_number)
            and (last_number > 0 or len(notes) > 1)
        )
        if line.kind is LineKind.NOTE_HEADING or (
            notes and not (is_aside or is_next_step or line.kind is LineKind.STEP_HEADING)
        ):
            notes.append(line)
            continue
        notes = []
        kept.append(line)
        last_number = line.number or last_number
        instruction_count += line.kind is LineKind.PROSE and has_cooking_action(line.text)
    return kept


def read_numbered_steps(lines: list[Line]) -> list[str]:
    sequences: list[list[NumberedItem]] = []
    for line in lines:
        if line.number is not None:
            if not sequences or (
                line.number <= 1 and sequences[-1][-1].head.marker == line.marker and sequences[-1][-1].head.number
            ):
                sequences.append([])
            sequences[-1].append(NumberedItem(line))
        elif sequences:
            sequences[-1][-1].body.append(line)
    steps = []
    for items in sequences:
        texts = [text for item in items if (text := read_item(item, is_last=item is items[-1]))]
        # Other numbered lists are rankings, tips and event rules.
        if 2 * sum(map(has_cooking_action, texts)) >= len(texts):
            steps += texts
    return steps


def read_item(item: NumberedItem, *, is_last: bool) -> str:
    """Return the item's own paragraph, followed by the instructions in the paragraphs below it."""
    wrapped_count = count_wrapped_lines(item, is_last=is_last)
    head = " ".join(line.text for line in [item.head, *item.body[:wrapped_count]])
    is_title = is_item_title(item) and not wrapped_count
    if is_last and not is_title:
        return head
    paragraphs = split_paragraphs(item.body[wrapped_count:])
    details = remove_closing(
        [text for paragraph in paragraphs if (text := read_instructions(paragraph, is_strict=True))]
    )
    if not is_title:
        return " ".join([head, *details])
    return f"{head.rstrip(':')}: {' '.join(details)}" if details else head if item.head.kind is LineKind.PROSE else ""


def is_item_title(item: NumberedItem) -> bool:
    """2. 양념장 만들기"""
    text = item.head.text
    if len(text) > MAX_TITLE_LENGTH or item.head.kind is LineKind.MEASURED_FOOD:
        return False
    if item.head.kind in HEADING_KINDS or text.endswith(TITLE_ENDINGS):
        return True
    is_alone = not item.body or item.body[0].starts_paragraph or item.body[0].text[:1].isupper()
    return is_alone and not is_sentence_end(text) and not OPEN_CLAUSE.search(text)


def count_wrapped_lines(item: NumberedItem, *, is_last: bool) -> int:
    if is_item_title(item):
        return 0
    previous = item.head
    for count, line in enumerate(item.body):
        is_open = not is_sentence_end(previous.text)
        if line.kind in (
            LineKind.NOISE,
            LineKind.STEP_HEADING,
            LineKind.GROUP_HEADING,
            LineKind.INGREDIENT_HEADING,
        ) or TIP.match(line.text):
            return count
        if line.starts_paragraph and not (is_open and previous.text.endswith((",", "고", "서"))):
            return count
        if is_last and not is_open and not (line.text.startswith("(") or line.marker == "※"):
            return count
        previous = line
    return len(item.body)


def remove_closing(steps: list[str]) -> list[str]:
    """Drop the remarks after the step that completes the dish."""
    completed = [index for index, step in enumerate(steps) if COMPLETION.search(step) and 2 * (index + 1) > len(steps)]
    return steps[: completed[-1] + 1] if completed else steps
