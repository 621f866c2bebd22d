"""Joins wrapped lines into paragraphs, and keeps the sentences that instruct."""

import re
from itertools import pairwise, takewhile

from sokuri.extraction.ingredients.brackets import remove_parentheses
from sokuri.extraction.layout.line import FOOD_KINDS, Line, LineKind
from sokuri.extraction.morphology import split_morphemes
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import (
    ENGLISH_IMPERATIVE,
    NOISE,
    describes_action,
    has_cooking_action,
    is_instruction,
)
from sokuri.extraction.prose.mentions import find_mentions
from sokuri.extraction.prose.remarks import COOKING_CONDITION, ENGLISH_STATEMENT, is_remark
from sokuri.extraction.prose.sentences import is_sentence_end, split_sentences

TEXT_KINDS = (*FOOD_KINDS, LineKind.PROSE, LineKind.PHRASE)
TIP = re.compile(r"[\[(]?(?:tip|note|꿀?팁|참고|주의)(?![a-z가-힣])", re.IGNORECASE)
# A clause that the next paragraph continues, as around a photo: ...넣고
OPEN_CLAUSE = re.compile(
    r"(?:(?<![요다]),|[고서며면에을를]|다가|[후뒤]|다음| (?:and|then|or|to|the|a|with|in|lb\.|oz\.))$"
)
OPEN_CLAUSE_LENGTH = 5
# ...졸이면 완성! But not 양념장 완성 or 완성된 반죽.
COMPLETION = re.compile(
    r"(?<!념장 )(?<!소스 )(?<!육수 )(?<!반죽 )완성(?![된한])|끝(?:[!.입이]|$)|\benjoy\b", re.IGNORECASE
)
# ...썰어 주세요, ...헹궈 줍니다, unlike the past tense of an introduction
DIRECTIVE = re.compile(r"(?:주세요|줍니다|줘요|준다|주시고요|주고요|니다)(?<!었습니다)(?<!했습니다)(?<![입랍답]니다)")
# With these endings, any verb is an action on the food of its sentence: 감자를 한쪽으로 모아 줍니다
UNLISTED_ACTION = re.compile(r"(?:주세요|줍니다|줘요|준다|주고요?|하고)\W*$")
# With fewer, blank lines do not separate the steps, so each line that ends a sentence is one.
MIN_PARAGRAPH_COUNT = 3


def read_paragraph_steps(lines: list[Line], *, is_strict: bool = True) -> list[str]:
    """Return one step for each paragraph that has an instruction.

    Unless `is_strict`, as under a steps heading, advice that names a cooking action also counts.
    """
    is_step = is_instruction if is_strict else has_cooking_action
    paragraphs = [
        [sentence for sentence in split_sentences(paragraph) if not NOISE.search(sentence)]
        for paragraph in split_paragraphs(lines)
    ]
    indexes = {
        index
        for index, sentences in enumerate(paragraphs)
        if any(is_step(sentence) and not is_remark(sentence) for sentence in sentences)
    }
    steps: list[str] = []
    for index in range(min(indexes), max(indexes) + 1) if indexes else ():
        sentences = paragraphs[index]
        text = " ".join(filter(is_relevant, sentences))
        if index in indexes or any(map(is_narrated_step, sentences)):
            steps.append(text)
        elif any(map(is_step, sentences)):
            # A remark between two steps explains the first.
            steps[-1] += f" {text}"
    return remove_closing(steps)


def is_narrated_step(sentence: str) -> bool:
    """Between two instructions, 두부 넣고 끓여줬네요 is a step, and so is `Knead it for 5 minutes` with any verb."""
    if not has_hangul(sentence) and COOKING_CONDITION.search(sentence):
        return not ENGLISH_STATEMENT.search(sentence)
    is_action = describes_action(sentence) or UNLISTED_ACTION.search(sentence)
    return bool(is_action and not is_remark(sentence) and find_mentions(sentence))


def is_relevant(sentence: str) -> bool:
    """Within a step, keep actions, times and amounts. English verbs are too varied to list, so keep any statement."""
    is_english_statement = not has_hangul(sentence) and not sentence.endswith(("?", "!"))
    is_action = has_cooking_action(sentence) or bool(UNLISTED_ACTION.search(sentence) and find_mentions(sentence))
    return is_english_statement or is_action or any(map(str.isdigit, sentence))


def remove_closing(steps: list[str]) -> list[str]:
    """Drop the remarks after the step that completes the dish. Directions that follow it show that it did not."""
    completed = [count for count, step in enumerate(steps, 1) if COMPLETION.search(step) and 2 * count >= len(steps)]
    if not completed:
        return steps
    return steps[: completed[-1]] + list(takewhile(is_direction, steps[completed[-1] :]))


def is_direction(step: str) -> bool:
    """노릇하게 구워요 and 뿌려 주세요 direct the reader, unlike 구웠어요, 구워 볼게요 and 뿌리니 맛있어요."""
    last_word = step.rpartition(" ")[2]
    morphemes = split_morphemes(last_word)
    is_present = any(item.form == "어요" for item in morphemes) and all(item.tag != "EP" for item in morphemes)
    return (is_present and has_cooking_action(last_word)) or DIRECTIVE.search(step) is not None


def split_paragraphs(lines: list[Line]) -> list[str]:
    has_paragraphs = count_instruction_paragraphs(lines) >= MIN_PARAGRAPH_COUNT
    paragraphs: list[list[Line]] = []
    previous: Line | None = None
    for line in lines:
        # A search phrase inside a sentence can look like a heading.
        is_wrapped = previous is not None and not line.starts_paragraph and not is_sentence_end(previous.text)
        if line.kind is LineKind.NOISE or not (line.kind in TEXT_KINDS or is_wrapped):
            previous = None
            continue
        if previous is None or starts_step(previous, line, has_paragraphs=has_paragraphs):
            paragraphs.append([])
        paragraphs[-1].append(line)
        previous = line
    return [text for text in map(join_lines, paragraphs) if remove_parentheses(text) and not TIP.match(text)]


def count_instruction_paragraphs(lines: list[Line]) -> int:
    paragraph_indexes = set()
    paragraph_index = 0
    for line in lines:
        paragraph_index += line.starts_paragraph
        if line.kind is LineKind.PROSE and is_instruction(line.text):
            paragraph_indexes.add(paragraph_index)
    return len(paragraph_indexes)


def starts_step(previous: Line, line: Line, *, has_paragraphs: bool) -> bool:
    is_footnote = line.marker in ("*", "※") and has_paragraphs and not line.starts_paragraph
    if (line.marker and not is_footnote) or TIP.match(line.text):
        return True
    if line.starts_paragraph:
        completes_list = previous.kind is LineKind.MEASURED_FOOD and not ENGLISH_IMPERATIVE.match(line.text)
        return not (is_open_clause(previous.text) or completes_list)
    if has_paragraphs or line.text.startswith("("):
        return False
    if has_hangul(line.text):
        return is_sentence_end(previous.text)
    is_capital_or_verb = line.text[0].isupper() or ENGLISH_IMPERATIVE.match(line.text) is not None
    return (is_sentence_end(previous.text) or is_capital_or_verb) and not is_open_clause(previous.text)


def is_open_clause(text: str) -> bool:
    return OPEN_CLAUSE.search(text[-OPEN_CLAUSE_LENGTH:]) is not None


def join_lines(lines: list[Line]) -> str:
    """Join with spaces, and with commas between foods that had a line each."""
    parts = [lines[0].text]
    for previous, line in pairwise(lines):
        is_list = previous.kind is LineKind.MEASURED_FOOD and line.kind in FOOD_KINDS and previous.text[-1] not in ",."
        parts.append(f"{',' if is_list else ''} {line.text}")
    return "".join(parts)
