"""Repairs line breaks that do not match the structure of the text."""

import re
import unicodedata
from itertools import pairwise

from sokuri.extraction.ingredients.brackets import remove_parentheses
from sokuri.extraction.ingredients.lines import remove_bullet
from sokuri.extraction.layout.markers import take_marker
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import has_cooking_action
from sokuri.extraction.quantities import KOREAN_VAGUE, LATIN_UNIT, NUMBER, find_quantities
from sokuri.extraction.vocabulary import build_word_pattern, get_words

ENGLISH_VERB = f"(?i:{build_word_pattern('instructions.verbs_english')})"
SECTION = build_word_pattern("headings.ingredients", "headings.steps")
INGREDIENT_SECTION = re.compile(build_word_pattern("headings.ingredients"), re.IGNORECASE)
# ... 맛있어요 [재료] 두부 1모 만드는 법: 두부를 썬다
INLINE_HEADING = re.compile(
    rf"[\[<《【]{SECTION}[^\[\]<>:]{{0,12}}[\]>》】] ?:?|(?<![A-Za-z가-힣]){SECTION}(?: ?\([^()]{{1,24}}\))? ?:",
    re.IGNORECASE,
)
# 1. 썬다 2. 볶는다
INLINE_NUMBER = re.compile(
    r"(?<![\d/~(\-])(?<!\d\.)(\d{1,2})(?:\. ?(?!\d)|\) (?!\d))|([①-⑳]) ?(?![에의을를과와은는번])"
    # 만들기 1 무를 썬다. 2 소금에 절인다.
    r"|(?:(?<=[다요]\. )|(?<=만들기 )|(?<=법 ))(\d{1,2}) (?=[가-힣])"
)
# ...3 cloves garlic, basil. bake for 30 minutes. The group is the last word of the list.
ENGLISH_LIST_END = re.compile(rf"\b(\w+)[.!]+ (?={ENGLISH_VERB} )")
# 채소 썰기 → 볶기 → 간하기
ARROW = re.compile(r" ?(?:→|[-=]>| > ) ?")
MIN_ARROW_ACTION_COUNT = 3
VAGUE_QUANTITY = re.compile(KOREAN_VAGUE)
# 1 양파를 썬다, 1 Preheat the oven, or the number alone
BARE_NUMBER = re.compile(
    rf"^(\d{{1,2}})(?:$| (?=[가-힣]|\d+(?:분|도|등분)|(?=[A-Z][a-z]){ENGLISH_VERB} |{ENGLISH_VERB} the ))"
)
# 4 - Garlic cloves
DASHED_NUMBER = re.compile(r"^(\d{1,2}) ?- (?=[A-Za-z])")
# 1. or STEP 1, with the instruction on the next line
NUMBER_ONLY = re.compile(r"\d{1,2}[.)]|[①-⑳]|(?i:step) ?\d{1,2}[.:]?")
# 1 tsp salt2 tbsp oil, where a line break was lost
JOINED_ENTRY = re.compile(rf"(?<=[a-z]{{3}})(?={NUMBER} {LATIN_UNIT} [A-Za-z])")
# Shorter text before a heading is part of it: 양념 재료:
MAX_HEADING_PREFIX_LENGTH = 16
MAX_NAME_LINE_LENGTH = 20
MAX_PARENTHESIS_LENGTH = 200


def reflow_lines(lines: list[str]) -> list[str]:
    reflowed: list[str] = []
    sections = (section for line in remove_amount_dashes(lines) for section in split_headings(line))
    items = [
        item for section in sections for part in split_numbered_items(section) for item in JOINED_ENTRY.split(part)
    ]
    for line in (part for item in punctuate_numbers(items) for part in split_arrow_chain(item)):
        if reflowed and is_continuation(reflowed[-1], line):
            reflowed[-1] = f"{reflowed[-1]} {line}".strip()
        else:
            reflowed.append(line)
    return reflowed


def remove_amount_dashes(lines: list[str]) -> list[str]:
    """A number before a dash and a food is its amount, unless such numbers count up from 1."""
    numbers = {
        index: int(match[1])
        for index, line in enumerate(lines)
        if (match := DASHED_NUMBER.match(line))
        and is_food(name := line[match.end() :])
        and not has_cooking_action(name)
    }
    if len(numbers) > 1 and list(numbers.values()) == list(range(1, len(numbers) + 1)):
        return lines
    return [DASHED_NUMBER.sub(r"\1 ", line) if index in numbers else line for index, line in enumerate(lines)]


def punctuate_numbers(lines: list[str]) -> list[str]:
    """Add the period to step numbers that have none, if they count up from 1."""
    indexes: list[int] = []
    for index, line in enumerate(lines):
        match = BARE_NUMBER.match(line)
        if match and int(match[1]) == len(indexes) + 1 and not starts_with_unit(line):
            indexes.append(index)
    numbered = set(indexes) if len(indexes) > 1 else set()
    return [BARE_NUMBER.sub(r"\1. ", line) if index in numbered else line for index, line in enumerate(lines)]


def starts_with_unit(line: str) -> bool:
    return any(item.start == 0 and item.unit for item in find_quantities(line[:MAX_NAME_LINE_LENGTH]))


def is_continuation(previous: str, line: str) -> bool:
    if NUMBER_ONLY.fullmatch(previous) or line.startswith(","):
        return True
    if previous.isascii() and is_quantity(previous.removesuffix(".")):
        # 175 g | butter
        return remove_parentheses(line)[:1].isalpha() and not has_hangul(line)
    if previous.isdigit():
        return not has_hangul(line) and is_food(line.partition(",")[0])
    if previous.count("(") > previous.count(")") and len(previous) < MAX_PARENTHESIS_LENGTH:
        return line.count(")") > line.count("(") or (previous.startswith("(") and bool(line))
    last_entry = previous.rpartition(",")[2].strip()
    if last_entry != previous and last_entry in get_words("names.modifiers_korean"):
        # 간장 1T, 다진 | 마늘 1T
        return bool(line)
    if last_entry != previous and has_hangul(last_entry) and line and find_exact_food(last_entry + line.split()[0]):
        # 설탕 1T, 카레 | 가루 1T
        return True
    is_name = len(last_entry) <= MAX_NAME_LINE_LENGTH and last_entry.replace(" ", "").isalpha()
    if previous[:1].isdigit() or re.fullmatch(SECTION, previous, re.IGNORECASE):
        return False
    return is_name and "인분" not in line and is_quantity(remove_parentheses(line).partition(", ")[0].rstrip(",씩"))


def is_quantity(text: str) -> bool:
    is_measured = any(
        item.unit and item.end - item.start == len(text) for item in find_quantities(text[:MAX_NAME_LINE_LENGTH])
    )
    return is_measured or VAGUE_QUANTITY.fullmatch(text) is not None


def split_headings(line: str) -> list[str]:
    boundaries: list[int] = []
    for match in INLINE_HEADING.finditer(line):
        is_english_list = match[0].isascii() and INGREDIENT_SECTION.match(match[0]) is not None
        if match.start() <= MAX_HEADING_PREFIX_LENGTH and not boundaries:
            boundaries.append(match.end())
        elif is_english_list or not match[0][0].islower():
            boundaries += match.span()
        if is_english_list:
            boundaries += find_list_end(line, match.end())
    parts = split_at(line, boundaries)
    return [part for part in parts if remove_bullet(part)] if boundaries else parts


def find_list_end(line: str, start: int) -> list[int]:
    """Return the index at which instructions follow the English list at `start` with no heading between, if any."""
    next_heading = INLINE_HEADING.search(line, start)
    ends = ENGLISH_LIST_END.finditer(line, start, next_heading.start() if next_heading else len(line))
    return [match.end() for match in ends if is_food(match[1])][:1]


def split_arrow_chain(line: str) -> list[str]:
    """Turn a chain of actions into bulleted lines. In a numbered item the chain is one step."""
    parts = ARROW.split(line)
    if len(parts) < MIN_ARROW_ACTION_COUNT or take_marker(line).number is not None:
        return [line]
    is_chain = sum(" " in part and has_cooking_action(part) for part in parts) >= MIN_ARROW_ACTION_COUNT
    return [f"- {part}" for part in parts] if is_chain else [line]


def split_numbered_items(line: str) -> list[str]:
    """Split before each number of an ascending sequence."""
    starts: list[int] = []
    expected_number = 1
    for match in INLINE_NUMBER.finditer(line):
        number = int(match[1] or match[3] or unicodedata.numeric(match[2]))
        if number == expected_number or match.start() == 0 or (number == 1 and expected_number > 2):
            starts.append(match.start())
            expected_number = number + 1
    return split_at(line, starts) if len(starts) > 1 else [line]


def split_at(line: str, boundaries: list[int]) -> list[str]:
    parts = [line[start:end].strip() for start, end in pairwise([0, *boundaries, len(line)])]
    return [part for part in parts if part] or [""]
