"""One line of an ingredient list, with its markers and group labels."""

import re
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient, count_amounts
from sokuri.extraction.ingredients.brackets import MASK, mask_parentheses, remove_parentheses, unwrap_parentheses
from sokuri.extraction.ingredients.english import parse_english_list
from sokuri.extraction.ingredients.english_quantities import parse_quantity
from sokuri.extraction.ingredients.korean import parse_korean_list
from sokuri.extraction.lexicon import MAX_NAME_LENGTH, find_exact_food, is_food
from sokuri.extraction.morphology import is_clause
from sokuri.extraction.normalization import has_hangul, remove_decoration
from sokuri.extraction.quantities import LATIN_UNIT, NO_QUANTITY, NUMBER, find_quantities, standardize_numbers
from sokuri.extraction.servings import SERVINGS
from sokuri.extraction.vocabulary import build_word_pattern, get_words

MAX_LINE_LENGTH = 1000
BULLET = re.compile(r"^(?:[-–—*+:>·.,_=#→ㄴㅇㅁ°] ?(?!(?<=\.)\d))+")
# [양념장] 간장 1큰술
BRACKETED_LABEL = re.compile(r"[\[<《〈【{]([^\[\]<>《》〈〉【】{}]{1,40})[\]>》〉】}]")
# 소스: 간장 1큰술, 양념) 간장 1큰술, 양념장 - 간장 1큰술
COLON_LABEL = re.compile(r"([^:,]{1,40}?) ?(?::|(?<=[가-힣])\)| [-–=](?= )) ?(?=\S)")
# 물 100g 드레싱: 홍시 30g
INNER_LABEL = re.compile(r"(\d[^\s\d:]{1,4},?) ([가-힣]{2,12}) ?: ?(?=[가-힣])")
# 양념장 간장 1큰술, (양념) 간장 1큰술, 재료 | 달걀 3개
LABEL_WORD = build_word_pattern("headings.ingredients", "headings.groups")
BARE_LABEL = re.compile(
    rf"\(?((?:[가-힣]{{1,6}} ?)??{LABEL_WORD}(?: ?재료)?)\)?(?: ?\([^()]{{1,20}}\))?(?: ?\| ?| )(?=[가-힣])"
)
# 두부 (150g): 국물을 흡수해요. The groups are the entry and the remark.
EXPLAINED_ENTRY = re.compile(r"([^:,]{2,40}?[^\d\s]) ?(?::| [-–] |\.{2,}|…) ?([가-힣].*)")
# 두반장 1큰술 *없으면 고추장+된장
STARRED_REMARK = re.compile(r" \*((?:없으면|없다면|또는|대신|생략)[^()]*)$")
# The groups are the sauce's name and its entries.
PARENTHESIZED_SAUCE = re.compile(r"(?:^|, ?)([가-힣]{0,6} ?(?:양념장?|소스|드레싱|밑간)) ?\(([^()]+)\)(?=,|$)")
MIN_SAUCE_FOOD_COUNT = 2
# 2 tbsp gochugaru 고춧가루
ENGLISH_START = re.compile(rf"{NUMBER} ?(?:{LATIN_UNIT})? ?[A-Za-z]{{3}}")


def parse_ingredient_line(line: str, group: str = "") -> list[ExtractedIngredient]:
    """Return the ingredients of a normalized `line`. A label within the line replaces `group`."""
    text = standardize_numbers(remove_bullet(line[:MAX_LINE_LENGTH]))
    text = PARENTHESIZED_SAUCE.sub(expand_sauce, expand_ratio(enclose_remark(text)))
    ingredients = []
    for label, entries in split_labelled_parts(INNER_LABEL.sub(bracket_label, unwrap_parentheses(text.strip()))):
        group = label or group
        is_korean = has_hangul(remove_parentheses(entries)) and not ENGLISH_START.match(entries)
        parsed = parse_korean_list(entries) if is_korean else parse_english_list(entries)
        ingredients += [
            replace(ingredient, group=group) for ingredient in parsed if is_ingredient_name(ingredient.name)
        ]
    return ingredients


def bracket_label(match: re.Match[str]) -> str:
    entries = match.string[match.end() : match.end() + MAX_NAME_LENGTH]
    is_outside_parentheses = MASK not in mask_parentheses(match.string[: match.end()])[-1]
    return f"{match[1]} [{match[2]}] " if is_outside_parentheses and is_group_label(match[2], entries) else match[0]


def enclose_remark(text: str) -> str:
    """Put a remark after an entry in parentheses, which makes it the note."""
    match = EXPLAINED_ENTRY.fullmatch(text)
    if match and count_amounts(parse_korean_list(match[1])) == 1 and not SERVINGS.search(match[1]):
        is_list = count_amounts(parse_korean_list(match[2])) > 0 and not is_clause(match[2])
        return text if is_list else f"{match[1]} ({match[2]})"
    return STARRED_REMARK.sub(r" (\1)", text)


def expand_sauce(match: re.Match[str]) -> str:
    """양념(간장 1큰술, 설탕 1큰술) becomes [양념] 간장 1큰술, 설탕 1큰술."""
    food_count = sum(is_food(item.name) for item in parse_korean_list(match[2]))
    return f" [{match[1]}] {match[2]}" if food_count >= MIN_SAUCE_FOOD_COUNT else match[0]


def expand_ratio(text: str) -> str:
    """간장 : 물 = 1컵 : 2컵 becomes 간장 1컵, 물 2컵."""
    names, _, amounts = (side.split(":") for side in text.partition("="))
    if len(names) < 2 or len(names) != len(amounts) or not all(is_food(name.strip()) for name in names):
        return text
    return ", ".join(f"{name.strip()} {amount.strip()}" for name, amount in zip(names, amounts, strict=True))


def remove_bullet(line: str) -> str:
    return BULLET.sub("", remove_decoration(line)).strip()


def is_ingredient_name(name: str) -> bool:
    return any(map(str.isalpha, name)) and not {name.lower(), name.rpartition(" ")[2]} & get_words("names.tools")


def split_labelled_parts(text: str) -> list[tuple[str, str]]:
    """Return the label and the entries of each group in `text`."""
    parts = []
    label, start = "", 0
    for match in BRACKETED_LABEL.finditer(mask_parentheses(text)):
        content = text[match.start(1) : match.end(1)].strip()
        if match.start() > 0 and not text[match.end() :].strip()[:1].isalpha():
            # A note in square brackets: 두부 1모[300g]
            text = f"{text[: match.start()]}({text[match.start(1) : match.end(1)]}){text[match.end() :]}"
            continue
        parts.append((label, text[start : match.start()]))
        label, start = content, match.end()
    parts.append((label, text[start:]))
    return [take_leading_label(label, stripped) for label, entries in parts if (stripped := remove_bullet(entries))]


def take_leading_label(label: str, entries: str) -> tuple[str, str]:
    match = COLON_LABEL.match(mask_parentheses(entries))
    if match and is_group_label(entries[: match.end(1)], entries[match.end() :]):
        return entries[: match.end(1)], entries[match.end() :]
    match = BARE_LABEL.match(entries)
    if match and is_bare_label(bare_label := match[0].strip(" |"), entries[match.end() :]):
        return bare_label, entries[match.end() :]
    return label, entries


def is_bare_label(label: str, entries: str) -> bool:
    """In `소스 간장 1큰술` the first word is a group, but in `크림 치즈 50g` it is part of the name."""
    ingredients = parse_korean_list(entries)
    if len(label) == 1 or not ingredients or not is_food(ingredients[0].name):
        return False
    is_measured = len(ingredients) > 1 or ingredients[0].amount is not None
    return is_measured and not find_exact_food(f"{label} {ingredients[0].name}")


def is_group_label(label: str, entries: str) -> bool:
    """In `달걀: 6개` the label is the name, and in `소스: 간장 2큰술` it is a group."""
    if find_quantities(SERVINGS.sub("", remove_parentheses(label))):
        return False
    if is_food(label) and parse_quantity(entries.partition(",")[0]) is not NO_QUANTITY:
        # Garlic: 4 cloves
        return False
    parse = parse_korean_list if has_hangul(entries) else parse_english_list
    names = [ingredient.name for ingredient in parse(entries)]
    if len(names) == 1 and label in names[0].split() and label not in get_words("headings.groups"):
        # 닭고기 - 껍질 벗긴 닭고기 300g
        return False
    return any(map(is_food, names)) or (len(names) > 1 and not is_food(label))
