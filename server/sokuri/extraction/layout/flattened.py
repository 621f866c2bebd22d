"""Restores the lines of a text whose line breaks became spaces, as in a TikTok caption."""

import re

from sokuri.extraction.ingredients.brackets import MASK, mask_parentheses
from sokuri.extraction.layout.markers import take_marker
from sokuri.extraction.layout.reflow import ENGLISH_VERB, SECTION, split_at, split_headings, split_numbered_items
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.normalization import SYMBOLS, has_hangul, normalize_lines
from sokuri.extraction.prose.instructions import NOISE, has_cooking_action
from sokuri.extraction.prose.sentences import split_sentences
from sokuri.extraction.quantities import find_quantities

MIN_FLATTENED_LENGTH = 60
MIN_FLATTENED_SHARE = 0.8
# No caption has more lines, and classifying thousands takes seconds.
MAX_RESTORED_LINE_COUNT = 500
MIN_ITEM_COUNT = 3
# An empty line leaves two spaces. On Naver Blog it has a zero-width space.
WIDE_GAP = re.compile("(?<![ \u200b\\d¼-¾⅐-⅞])\u200b?(?: \u200b?){2,}")
# With more gaps per word, they are only spaces.
MAX_GAP_SHARE = 0.5
GAP_MARK = "\ue001"
# 1/2 cup waterThen add the flour
JOINED_WORDS = re.compile(r"(?<=[a-z]{4})(?=[A-Z][a-z]{2,} [a-z])")
# A heading without a colon is in capitals, or precedes a bullet or a number.
BARE_HEADING = re.compile(
    rf"(?<![A-Za-z가-힣])(?:INGREDIENTS|INSTRUCTIONS|DIRECTIONS|METHOD|For the [a-z ]{{3,24}}:"
    rf"|(?![a-z]|레시피)(?i:{SECTION})(?= ?(?:[-•*{SYMBOLS}]|\d(?!인분)|[A-Z])))(?: ?\([^()]{{1,24}}\))?(?: ?:)?"
)
PICTOGRAPHS = re.compile(f"(?:(?!→)[{SYMBOLS}] ?)+")
DASH_BEFORE_NAME = re.compile(r"(?<= )- ?[A-Z]")
# Only in a section that starts with it, because a dash also separates a name from its amount.
ASCII_BULLET = re.compile(r"(?<= )[-*](?= ?[^\s-])")
# ...2 tbsp oil Preheat the oven, ...mix well Once it boils
SENTENCE_START = re.compile(
    r"(?<=[\w)°] )(?<!\b\d\) )(?=[A-Z][a-z])(?!\w+ (?:sugar|rice|taste)\b)"
    rf"(?=(?:{ENGLISH_VERB}|In|To|Then|Once|When|While|Meanwhile|Take) [a-z]{{2}})"
)
# After one of these, a number belongs to the same entry: 1 cup or 240 ml, juice of 1 lemon
OPEN_ENTRY = re.compile(r"(?:[\d/+=~×:,–-]|\b(?:x|or|to|and|plus|of|about|into|in|for|used?)) ?$", re.IGNORECASE)
CAPITALIZED_WORD = re.compile(r"(?<= )[A-Z][a-z]")
UNMEASURED_START = re.compile(r"(?<= )(?:[A-Z][a-z]+|salt\b|olive oil)")
MAX_LIST_LENGTH = 5000
CONTEXT_LENGTH = 40


def restore_lines(text: str) -> list[str]:
    """Return the normalized lines of `text`, which are split further if one of them has nearly all of it."""
    lines = normalize_lines(text)
    if max(map(len, lines), default=0) < max(MIN_FLATTENED_LENGTH, MIN_FLATTENED_SHARE * sum(map(len, lines))):
        return lines
    has_gaps = MIN_ITEM_COUNT <= len(WIDE_GAP.findall(text)) <= MAX_GAP_SHARE * len(text.split())
    marked = normalize_lines(WIDE_GAP.sub(f" {GAP_MARK} ", text)) if has_gaps else lines
    restored = [part for line in marked for part in split_line(line) or [""]]
    return restored if len(restored) <= MAX_RESTORED_LINE_COUNT else lines


def split_line(line: str) -> list[str]:
    parts = [JOINED_WORDS.sub(" ", line)]
    splitters = (split_headings, split_bare_headings, split_numbered_items, split_gaps, split_bullets, split_noise)
    for split in (*splitters, split_english_text):
        parts = [piece for part in parts for piece in split(part)]
    return parts


def split_bare_headings(text: str) -> list[str]:
    matches = (match for match in BARE_HEADING.finditer(text) if text[match.end() :].strip())
    return split_at(text, [index for match in matches for index in match.span()])


def split_gaps(text: str) -> list[str]:
    return [stripped for part in text.split(GAP_MARK) if (stripped := part.strip())]


def split_noise(text: str) -> list[str]:
    """Separate an advertisement from the sentences around it, because its whole line is dropped."""
    return split_sentences(text) if NOISE.search(text) else [text]


def split_bullets(text: str) -> list[str]:
    masked = mask_parentheses(text)
    starts = [match.start() for match in PICTOGRAPHS.finditer(masked) if is_separator(match)]
    if len(dashes := list(DASH_BEFORE_NAME.finditer(masked))) >= MIN_ITEM_COUNT and not text.startswith("-"):
        starts += [match.start() for match in dashes]
    elif text.startswith(("-", "*")):
        starts += [match.start() for match in ASCII_BULLET.finditer(masked) if match[0] == text[0]]
    return split_at(text, sorted(starts))


def is_separator(match: re.Match[str]) -> bool:
    """An emoji can also illustrate a food within a sentence: add the tomatoes 🍅 and stir."""
    previous = match.string[max(match.start() - CONTEXT_LENGTH, 0) : match.start()].strip().rpartition(" ")[2]
    following = match.string[match.end() : match.end() + CONTEXT_LENGTH]
    if match[0].startswith("•") or not previous[-1:].isalpha():
        return True
    if has_hangul(previous):
        return not (find_exact_food(previous) or previous.endswith(tuple("을를에은는와과랑")))
    return not following[:1].islower() or re.match(rf"{ENGLISH_VERB}\b", following) is not None


def split_english_text(text: str) -> list[str]:
    """Split before each capitalized instruction, and then split the parts that are lists."""
    content, number, marker = take_marker(text)
    is_item = number is not None or marker in ("-", "*", "•")
    if has_hangul(text) or (is_item and has_cooking_action(content[:CONTEXT_LENGTH])):
        return [text]
    sentences = split_at(text, [match.start() for match in SENTENCE_START.finditer(mask_parentheses(text))])
    return sentences if is_item else [entry for sentence in sentences for entry in split_english_entries(sentence)]


def split_english_entries(text: str) -> list[str]:
    masked = mask_parentheses(text)
    if not text or len(text) > MAX_LIST_LENGTH or has_cooking_action(masked[:CONTEXT_LENGTH]):
        return [text]
    quantities = find_quantities(masked)
    starts = [item.start for item in quantities if is_entry_start(masked, item.start)]
    # In a list of names before amounts, a capital follows most amounts: Pasta 200g Feta 1 block
    ends = [item.end for item in quantities if CAPITALIZED_WORD.match(masked, item.end + 1)]
    is_name_first = len(ends) > len(quantities) // 2 and is_food(masked[: quantities[0].start].strip(" :–-"))
    boundaries = {*(ends if is_name_first else starts), *find_adjacent_foods(masked)}
    is_list = text[0].isdigit() or len(boundaries) >= MIN_ITEM_COUNT - 1
    return split_at(text, sorted(boundaries)) if is_list else [text]


def is_entry_start(text: str, index: int) -> bool:
    return text[index - 1 : index] in (" ", MASK) and not OPEN_ENTRY.search(
        text[max(index - CONTEXT_LENGTH, 0) : index]
    )


def find_adjacent_foods(text: str) -> list[int]:
    """Return the index of each name without an amount that directly follows another food: 2 tomatoes Olive oil."""
    indexes = []
    for match in UNMEASURED_START.finditer(text):
        before = text[max(match.start() - CONTEXT_LENGTH, 0) : match.start()].strip(f" {MASK}")
        last_word = before.rpartition(" ")[2]
        is_unit = any(item.end == len(before) for item in find_quantities(before))
        # In a list in title case, most capitals are inside a name.
        is_name_end = find_exact_food(last_word) or (last_word.islower() and match[0].istitle() and is_food(before))
        if is_name_end and not is_unit and not find_exact_food(f"{last_word} {match[0]}"):
            indexes.append(match.start())
    return indexes
