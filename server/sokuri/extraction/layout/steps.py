"""Finds the steps among classified lines."""

from itertools import dropwhile, takewhile

from sokuri.extraction.layout.headings import is_plain_step_heading
from sokuri.extraction.layout.ingredient_lists import IngredientList
from sokuri.extraction.layout.line import Line, LineKind
from sokuri.extraction.layout.numbered_steps import read_numbered_steps
from sokuri.extraction.layout.paragraphs import (
    COMPLETION,
    DIRECTIVE,
    TEXT_KINDS,
    TIP,
    read_paragraph_steps,
    remove_closing,
)
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import has_cooking_action
from sokuri.extraction.prose.mentions import find_mentions
from sokuri.extraction.prose.remarks import is_remark
from sokuri.extraction.prose.sentences import split_sentences

# A lone paragraph with this many instructions is split into one step for each.
MIN_SPLIT_INSTRUCTION_COUNT = 3
# With fewer steps before it, a tip is an aside rather than the closing section.
MIN_STEP_COUNT_BEFORE_NOTES = 3
# In a text with one line per paragraph, at most this share of the lines is wrapped.
MAX_WRAPPED_SHARE = 0.1


def find_steps(lines: list[Line], ingredient_lists: list[IngredientList]) -> list[str]:
    """Read what follows the ingredient list. What precedes it is usually an introduction."""
    list_indexes = {index for ingredient_list in ingredient_lists for index in ingredient_list.indexes}
    start = min(list_indexes, default=0)
    before = remove_notes(lines[:start])
    after = remove_notes([line for index, line in enumerate(lines) if index >= start and index not in list_indexes])
    if steps := read_marked_steps(after):
        return steps
    steps = split_single_step(split_clause_lines(read_paragraph_steps(after), after))
    if not ingredient_lists:
        return list(dropwhile(is_introduction, steps))
    # A blogger can wash and blanch first, and list the seasoning only where it is used.
    earlier_steps = read_marked_steps(before) or [
        step for step in read_paragraph_steps(before) if not steps or DIRECTIVE.search(step)
    ]
    return earlier_steps + steps if len(earlier_steps) > 1 else steps


def is_introduction(text: str) -> bool:
    """배달앱 켰다가 껐어요 has a cooking verb, but neither a food nor a directive ending."""
    return has_hangul(text) and not find_mentions(text) and not DIRECTIVE.search(text)


def read_marked_steps(lines: list[Line]) -> list[str]:
    """Return the steps that have numbers or a heading."""
    numbered = read_numbered_steps(lines)
    if len(numbered) > 1 or any(map(COMPLETION.search, numbered)):
        return numbered
    for index, line in enumerate(lines):
        if line.kind is LineKind.STEP_HEADING and is_plain_step_heading(line.text):
            section = lines[index + 1 :]
            steps = read_bulleted_steps(section) or read_line_steps(section)
            steps = steps or split_clause_lines(read_paragraph_steps(section, is_strict=False), section)
            return split_single_step(steps)
    return []


def read_bulleted_steps(lines: list[Line]) -> list[str]:
    """Return the lines at the start of a section that share a bullet."""
    marker = lines[0].marker if lines else ""
    bulleted = list(takewhile(lambda line: line.marker == marker and line.kind in TEXT_KINDS, lines))
    is_wrapped = any(line.marker == marker for line in lines[len(bulleted) : len(bulleted) + 2])
    return [line.text for line in bulleted] if marker and len(bulleted) > 1 and not is_wrapped else []


def read_line_steps(lines: list[Line]) -> list[str]:
    """If each line is its own paragraph, the author has delimited the steps, so keep all that concern a food."""
    if sum(not line.starts_paragraph for line in lines[1:]) > MAX_WRAPPED_SHARE * len(lines):
        return []
    texts = [line.text for line in lines if line.kind in TEXT_KINDS and not TIP.match(line.text)]
    action_indexes = [index for index, text in enumerate(texts) if any(map(is_action, split_sentences(text)))]
    if not action_indexes:
        return []
    candidates = texts[action_indexes[0] : action_indexes[-1] + 1]
    return remove_closing([text for text in candidates if has_cooking_action(text) or find_mentions(text)])


def is_action(sentence: str) -> bool:
    return has_cooking_action(sentence) and not is_remark(sentence)


def split_clause_lines(steps: list[str], lines: list[Line]) -> list[str]:
    """If the only step is a sentence with one action on each line (...볶고, ...넣고, ...덮으면 끝), split it."""
    if len(steps) != 1:
        return steps
    clauses = [line.text for line in lines if line.kind is LineKind.PROSE and line.text in steps[0]]
    is_chain = " ".join(clauses) == steps[0] and all(clause.endswith(("고", "고,")) for clause in clauses[:-1])
    has_actions = len(clauses) >= MIN_SPLIT_INSTRUCTION_COUNT and all(map(has_cooking_action, clauses))
    return clauses if is_chain and has_actions else steps


def split_single_step(steps: list[str]) -> list[str]:
    if len(steps) != 1:
        return steps
    groups: list[list[str]] = []
    for sentence in split_sentences(steps[0]):
        if has_cooking_action(sentence):
            groups.append([sentence])
        elif groups:
            groups[-1].append(sentence)
    return [" ".join(sentences) for sentences in groups] if len(groups) >= MIN_SPLIT_INSTRUCTION_COUNT else steps


def remove_notes(lines: list[Line]) -> list[Line]:
    """Drop each section of tips, credits or related posts."""
    kept: list[Line] = []
    notes: list[Line] = []
    last_number = step_count = 0
    for line in lines:
        if line.kind is LineKind.NOTE_HEADING or (notes and not ends_notes(notes, line, last_number, step_count)):
            notes.append(line)
            continue
        notes = []
        kept.append(line)
        last_number = line.number or last_number
        step_count += line.kind is LineKind.PROSE and has_cooking_action(line.text)
    return kept


def ends_notes(notes: list[Line], line: Line, last_number: int, step_count: int) -> bool:
    """`last_number` and `step_count` describe the steps before `notes`, whose first line is the heading."""
    has_text = len(notes) > 1
    if line.number is not None:
        continues_notes = notes[-1].number == line.number - 1 or (line.number == 1 and not has_text)
        return line.number == last_number + 1 and not continues_notes
    is_after_aside = has_text and line.starts_paragraph and step_count < MIN_STEP_COUNT_BEFORE_NOTES
    return is_after_aside or line.kind is LineKind.STEP_HEADING
