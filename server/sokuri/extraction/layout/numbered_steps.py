"""Steps that the author numbered. A number starts either an instruction or the title of a section."""

from dataclasses import dataclass, field

from sokuri.extraction.layout.line import HEADING_KINDS, Line, LineKind
from sokuri.extraction.layout.paragraphs import TIP, is_open_clause, join_lines, read_paragraph_steps
from sokuri.extraction.prose.instructions import has_cooking_action
from sokuri.extraction.prose.sentences import is_sentence_end

MAX_TITLE_LENGTH = 25
# Steps that start with the same characters are copies.
OPENING_LENGTH = 40
TITLE_ENDINGS = ("기", "준비", "손질", "마무리", ":")


@dataclass
class NumberedItem:
    head: Line
    # The lines up to the next number.
    body: list[Line] = field(default_factory=list)


def read_numbered_steps(lines: list[Line]) -> list[str]:
    steps: list[str] = []
    for items in split_sequences(lines):
        texts = [text for item in items if (text := read_item(item, is_last=item is items[-1]))]
        # Other numbered lists are rankings, tips and event rules.
        is_method = 2 * sum(map(has_cooking_action, texts)) >= len(texts)
        # A page can repeat its steps in a printable card.
        if is_method and not {text[:OPENING_LENGTH] for text in texts} <= {step[:OPENING_LENGTH] for step in steps}:
            steps += texts
    return steps


def split_sequences(lines: list[Line]) -> list[list[NumberedItem]]:
    """Start a sequence where the numbers restart. Numbers in another style are nested: `0.`, `1)`, `2)`, `1.`"""
    sequences: list[list[NumberedItem]] = []
    for line in lines:
        previous = sequences[-1][-1] if sequences else None
        if line.number is None:
            if previous:
                previous.body.append(line)
        elif previous is None or (line.number == 1 and previous.head.number and previous.head.marker == line.marker):
            sequences.append([NumberedItem(line)])
        else:
            sequences[-1].append(NumberedItem(line))
    return sequences


def read_item(item: NumberedItem, *, is_last: bool) -> str:
    """Return the item's own sentence, followed by the instructions in the paragraphs below it."""
    if is_title(item):
        if details := read_paragraph_steps(item.body):
            return f"{item.head.text.rstrip(':')}: {' '.join(details)}"
        is_instruction = item.head.kind not in HEADING_KINDS and (
            item.head.kind is LineKind.FOOD or has_cooking_action(item.head.text)
        )
        return item.head.text if is_instruction else ""
    wrapped_count = count_wrapped_lines(item, is_last=is_last)
    # What follows the last item is the end of the post.
    details = [] if is_last else read_paragraph_steps(item.body[wrapped_count:])
    return " ".join([join_lines([item.head, *item.body[:wrapped_count]]), *details])


def is_title(item: NumberedItem) -> bool:
    """2. 양념장 만들기"""
    text = item.head.text
    if len(text) > MAX_TITLE_LENGTH or item.head.kind is LineKind.MEASURED_FOOD or not item.body:
        return item.head.kind is LineKind.INGREDIENT_HEADING
    if item.head.kind in HEADING_KINDS or text.endswith(TITLE_ENDINGS):
        return True
    is_alone = item.body[0].starts_paragraph or item.body[0].text[:1].isupper()
    return is_alone and not is_sentence_end(text) and not is_open_clause(text)


def count_wrapped_lines(item: NumberedItem, *, is_last: bool) -> int:
    previous = item.head
    for count, line in enumerate(item.body):
        if line.kind in (*HEADING_KINDS, LineKind.NOISE) or TIP.match(line.text):
            return count
        if line.starts_paragraph and not is_open_clause(previous.text):
            return count
        is_attached_note = line.text.startswith("(") or line.marker == "※"
        if is_last and is_sentence_end(previous.text) and not is_attached_note and not has_cooking_action(line.text):
            return count
        previous = line
    return len(item.body)
