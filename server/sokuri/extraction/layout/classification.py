"""Assigns each line a kind, mostly from its own text."""

import re
from collections import Counter
from dataclasses import replace
from itertools import pairwise

from sokuri.extraction.ingredient import ExtractedIngredient, count_amounts
from sokuri.extraction.ingredients.brackets import remove_parentheses
from sokuri.extraction.ingredients.lines import MAX_LINE_LENGTH, parse_ingredient_line
from sokuri.extraction.layout.entries import classify_entries, find_entries_end
from sokuri.extraction.layout.groups import mark_groups
from sokuri.extraction.layout.headings import GROUP_HEADING, classify_heading
from sokuri.extraction.layout.line import FOOD_KINDS, LIST_HEADING_KINDS, Line, LineKind
from sokuri.extraction.layout.markers import take_marker
from sokuri.extraction.layout.reflow import reflow_lines
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.normalization import collapse_spaces, has_hangul
from sokuri.extraction.prose.instructions import NOISE, has_cooking_action, is_instruction
from sokuri.extraction.quantities import find_quantities
from sokuri.extraction.servings import SERVINGS
from sokuri.extraction.vocabulary import get_words
from sokuri.foods.units import find_unit

URL = re.compile(r"(?:https?://|www\.)\S+|(?<![\w.])[a-z][a-z.]{1,30}\.(?:com|net|me|kr|ly)\b\S*")
# The last line of a link card, after its title and summary: naver.me
BARE_DOMAIN = re.compile(r"[a-z0-9.-]{2,40}\.(?:com|net|me|kr)")
LINK_CARD_LINE_COUNT = 2
# Several hashtags, or one that ends the line. A single one elsewhere is a word of the sentence.
HASHTAG_RUN = re.compile(r"(?:#[^\s#]+ ?){2,}|#[^\s#\d][^\s#]*$")
# 00:16 인트로, 3,000원, Calories: 320, Prep time
METADATA = re.compile(
    r"^\(?\d{1,2}:\d\d|\d,?\d00 ?원|\b(?:calories|carbohydrates|sodium):"
    r"|^(?:track|music|출처|(?:prep|cook|total) time|(?:조리|소요) ?시간|난이도)\b"
    r"|^(?:time|temperature|prep|course|cuisine|(?:조리 ?)?도구) ?:|\d (?:votes|ratings|reviews)\b",
    re.IGNORECASE,
)
# 파를 볶아요 Stir-fry the green onion
INLINE_TRANSLATION = re.compile(r"(?:(?<=[요다])|(?<=[요다]\.)) (?:/ )?[A-Z][a-z-]+ [ -~]{5,200}$")
# 1:30 양파를 볶아요. The group is the sentence.
TIMESTAMPED_SENTENCE = re.compile(r"\(?\d{1,2}:\d\d\)?[ -]++(.{1,200}[요다.])")
# A Korean list has these untranslated: MSG 10g
ACRONYM_ENTRY = re.compile(r"[A-Z]{3} ?\d")
# 양념재료: 간장, 소스는 케첩
INGREDIENT_LABEL = re.compile(r"^([가-힣 ]{0,12}(?:재료|준비물|양념장?|소스))(?: ?: ?|[는은] )")
SPOON_OR_CUP = r"(?:스푼|숟가락|숟갈|수저|(?<!맛)술|컵|(?i:cup|tbsp|tsp)|\d[Tt])"
# 1컵(cup) = 200ml, 큰술: tablespoon, 계량은 밥숟가락 기준, 종이컵 계량, 296 kcal
LEGEND = re.compile(
    rf"{SPOON_OR_CUP}(?: ?\([^()]*\))? ?=|^\(?[가-힣]{{0,3}}{SPOON_OR_CUP} ?:|^\d ?\S{{0,3}}{SPOON_OR_CUP} ?[:은는]"
    rf"|{SPOON_OR_CUP}\S{{0,3}} ?(?:계량|기준)"
    r"|^\(?계량[은 :]|^약? ?\d+ ?개 ?분량|^\(?단위 ?:|계량.{0,30}기준|\d ?(?i:k?cals?|calories|칼로리)\b"
)
MAX_LEGEND_LENGTH = 70
# The text besides its servings: 넉넉한 2인분 기준
MAX_SERVINGS_CONTEXT_LENGTH = 22
# A longer line is filtered by sentence instead.
MAX_NOISE_LINE_LENGTH = 200
MIN_REPEATED_LINE_COUNT = 3
MIN_TRANSLATED_LINE_COUNT = 3


def classify_lines(texts: list[str]) -> list[Line]:
    """Return the lines that have text. An empty line or a divider sets `starts_paragraph` on the next one."""
    lines: list[Line] = []
    starts_paragraph = True
    for text in reflow_lines(texts):
        if not any(map(str.isalnum, text)):
            starts_paragraph = starts_paragraph or text != "+"
            continue
        if BARE_DOMAIN.fullmatch(text) and not starts_paragraph:
            mark_link_card(lines)
        lines.append(replace(classify_line(text), starts_paragraph=starts_paragraph))
        starts_paragraph = False
    lines = mark_annotated_entries(mark_headed_entries(mark_dish_with_servings(lines)))
    return remove_translation(mark_repeated_lines(mark_groups(mark_equivalences(lines))))


def mark_dish_with_servings(lines: list[Line]) -> list[Line]:
    """Above the list, 순두부 열라면 (1인분) names the dish and its servings rather than an ingredient."""
    for index, line in enumerate(lines):
        if line.kind in (LineKind.MEASURED_FOOD, LineKind.INGREDIENT_HEADING):
            name = remove_parentheses(line.text)
            is_dish = SERVINGS.search(line.text) and not find_quantities(name) and not find_exact_food(name)
            if is_dish and line.kind is LineKind.MEASURED_FOOD:
                return [*lines[:index], replace(line, kind=LineKind.LEGEND, ingredients=[]), *lines[index + 1 :]]
            break
    return lines


def mark_headed_entries(lines: list[Line]) -> list[Line]:
    """After a heading or a label, a line of entries can have unknown foods, or continue as a sentence."""
    marked: list[Line] = []
    for line in lines:
        is_below_heading = bool(marked) and marked[-1].kind is LineKind.INGREDIENT_HEADING
        is_headed = line.number is None and (is_below_heading or INGREDIENT_LABEL.match(line.text))
        if is_headed and line.kind is LineKind.PHRASE and len(line.ingredients) > 1:
            marked.append(replace(line, kind=LineKind.FOOD))
        elif is_headed and line.kind is LineKind.PROSE:
            marked += split_after_entries(line, can_start_steps=is_below_heading)
        else:
            marked.append(line)
    return marked


def split_after_entries(line: Line, *, can_start_steps: bool) -> list[Line]:
    """Return the entries of `line`, and the instructions that follow them. Other words after them are dropped."""
    text = INGREDIENT_LABEL.sub(r"\1: ", line.text)
    end = find_entries_end(text)
    has_steps = has_cooking_action(text[end:])
    if not end or (has_steps and not can_start_steps):
        return [line]
    entries = replace(classify_line(text[:end]), starts_paragraph=line.starts_paragraph)
    return [entries, classify_line(text[end:])] if has_steps else [entries]


def mark_annotated_entries(lines: list[Line]) -> list[Line]:
    """Between other entries, a measured food with a remark (대파 2대 깨끗이 씻어서) is an entry too."""
    marked = list(lines)
    for index, line in enumerate(lines[1:], start=1):
        is_after_entry = not line.starts_paragraph and any(
            item.kind is LineKind.MEASURED_FOOD for item in marked[max(index - 2, 0) : index]
        )
        if line.kind is not LineKind.PROSE or line.number is not None or not is_after_entry or "넣" in line.text:
            continue
        is_before_entry = any(
            item.kind in (*FOOD_KINDS, LineKind.GROUP_HEADING, LineKind.LEGEND) for item in lines[index + 1 : index + 3]
        )
        first = parse_ingredient_line(line.text)[:1]
        is_entry = first and first[0].unit and (line.text[0].isdigit() or is_short_food_name(first[0].name))
        if is_before_entry and is_entry:
            marked[index] = replace(line, kind=LineKind.MEASURED_FOOD, ingredients=first)
    return marked


def is_short_food_name(name: str) -> bool:
    """One word before the food can look like a verb: Boil pasta 300g."""
    return bool(find_exact_food(name) or (name.isascii() and find_exact_food(name.partition(" ")[2])))


def mark_equivalences(lines: list[Line]) -> list[Line]:
    """Apart from a list, 물엿 1큰술 = 꿀 2작은술 is a legend. Within one, it is an entry with its alternative."""
    marked: list[Line] = []
    for line in lines:
        is_listed = marked and (
            marked[-1].kind in LIST_HEADING_KINDS or (marked[-1].kind in FOOD_KINDS and not line.starts_paragraph)
        )
        is_apart = line.kind in FOOD_KINDS and not is_listed and is_equivalence(line.text)
        marked.append(replace(line, kind=LineKind.LEGEND, ingredients=[]) if is_apart else line)
    return marked


def is_equivalence(text: str) -> bool:
    """Both sides of the equals sign name one food, and either both or neither has an amount."""
    left, separator, right = remove_parentheses(text).partition("=")
    if not separator or GROUP_HEADING.search(left.strip()):
        return False
    first, second = parse_ingredient_line(left), parse_ingredient_line(right)
    return len(first) == len(second) == 1 and first[0].has_quantity == second[0].has_quantity


def mark_repeated_lines(lines: list[Line]) -> list[Line]:
    """A phrase that fills several lines is a search keyword, a photo caption or a player's label."""
    counts = Counter(line.text for line in lines if line.kind in (LineKind.PROSE, LineKind.PHRASE))
    repeated = {
        text for text, count in counts.items() if count >= MIN_REPEATED_LINE_COUNT and not has_cooking_action(text)
    }
    return [Line(line.text, LineKind.NOISE, line.starts_paragraph) if line.text in repeated else line for line in lines]


def mark_link_card(lines: list[Line]) -> None:
    for index in reversed(range(len(lines))[-LINK_CARD_LINE_COUNT:]):
        lines[index] = replace(lines[index], kind=LineKind.NOISE)
        if lines[index].starts_paragraph:
            return


def classify_line(raw_text: str) -> Line:
    content, url_count = URL.subn(" ", raw_text)
    text, number, marker = take_marker(
        remove_step_timestamp(collapse_spaces(HASHTAG_RUN.sub(" ", content).replace("#", "")))
    )
    if len(text) > MAX_LINE_LENGTH:
        return Line(text, LineKind.PROSE, number=number, marker=marker)
    ingredients = parse_ingredient_line(text)
    if is_noise(text, ingredients) and not (number and has_cooking_action(text)):
        return Line(text, LineKind.NOISE)
    kind = classify_heading(text) or classify_entries(text, ingredients)
    # A list can state its measures, and an ingredient can have a shop's link.
    is_known_entry = (
        kind is LineKind.MEASURED_FOOD and is_food(ingredients[0].name) and not find_unit(ingredients[0].name)
    )
    if number is None and not is_known_entry and kind not in LIST_HEADING_KINDS:
        is_quantity_first = kind is LineKind.MEASURED_FOOD and text[0].isdigit()
        if url_count and len(text) <= MAX_NOISE_LINE_LENGTH and not is_quantity_first:
            kind = LineKind.NOISE
        elif is_legend(text):
            kind = LineKind.LEGEND
    if kind is LineKind.PROSE:
        text = INLINE_TRANSLATION.sub("", text)
    has_entries = kind in (*FOOD_KINDS, LineKind.PHRASE)
    return Line(text, kind, number=number, marker=marker, ingredients=ingredients if has_entries else [])


def remove_step_timestamp(text: str) -> str:
    """A sentence after a timestamp is a step (1:30 양파를 볶아요), unlike a chapter's title (1:30 양파 볶기)."""
    match = TIMESTAMPED_SENTENCE.fullmatch(text)
    return match[1] if match and is_instruction(match[1]) else text


def is_noise(text: str, ingredients: list[ExtractedIngredient]) -> bool:
    names = {name.lower() for ingredient in ingredients for name in (ingredient.name, ingredient.group)}
    if not text or not names.isdisjoint(get_words("names.nutrients")):
        return True
    # An advertisement in parentheses does not make the rest of the line noise.
    outside = remove_parentheses(text) or text
    return len(text) <= MAX_NOISE_LINE_LENGTH and bool(NOISE.search(outside) or METADATA.search(outside))


def is_legend(text: str) -> bool:
    context, servings_count = SERVINGS.subn("", text)
    if servings_count and len(context) <= MAX_SERVINGS_CONTEXT_LENGTH:
        return True
    return len(text) <= MAX_LEGEND_LENGTH and LEGEND.search(text) is not None and "넣" not in text


def remove_translation(lines: list[Line]) -> list[Line]:
    """Drop the lines in the second language of a bilingual text."""
    entry_languages = [has_hangul(line.text) for line in lines if count_amounts(line.ingredients)]
    korean_count = sum(entry_languages)
    other_count = len(entry_languages) - korean_count
    if not korean_count:
        return lines
    if other_count > korean_count and not entry_languages[0]:
        return [line for line in lines if korean_count < MIN_TRANSLATED_LINE_COUNT or not has_hangul(line.text)]
    has_translated_list = other_count >= MIN_TRANSLATED_LINE_COUNT
    return [
        line
        for previous, line in pairwise([lines[0], *lines])
        if has_hangul(line.text)
        or (has_hangul(previous.text) and ACRONYM_ENTRY.match(line.text))
        or not (has_translated_list or line.kind is LineKind.PROSE)
    ]
