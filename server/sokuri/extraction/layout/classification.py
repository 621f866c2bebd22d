"""Assigns each line a kind from its own text, without regard to its neighbours."""

import re
import unicodedata
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.brackets import remove_parentheses, unwrap_parentheses
from sokuri.extraction.ingredients.lines import MAX_LINE_LENGTH, parse_ingredient_line, remove_bullet
from sokuri.extraction.layout.headings import classify_heading
from sokuri.extraction.layout.line import Line, LineKind
from sokuri.extraction.layout.reflow import reflow_lines
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.morphology import is_clause
from sokuri.extraction.normalization import collapse_spaces, has_hangul, remove_decoration
from sokuri.extraction.prose.instructions import ENGLISH_IMPERATIVE, NOISE, has_cooking_action
from sokuri.extraction.servings import SERVINGS
from sokuri.extraction.vocabulary import get_words
from sokuri.foods.units import find_unit

URL = re.compile(r"(?:https?://|www\.)\S+|(?<![\w.])[a-z][a-z.]{1,30}\.(?:com|net|me|kr|ly)\b\S*")
# The last line of a link card, after its title and summary
BARE_DOMAIN = re.compile(r"[a-z0-9.-]{2,40}\.(?:com|net|me|kr)")
LINK_CARD_LINE_COUNT = 2
HASHTAG_RUN = re.compile(r"(?:#[^\s#]+ ?){2,}|#[^\s#\d][^\s#]*$")
# 00:16 메밀, 3,000원, Prep time
METADATA = re.compile(
    r"^\(?\d{1,2}:\d\d|\d,?\d00 ?원|^(?:track|music|출처|(?:prep|cook|total) time|(?:조리|소요) ?시간|난이도)\b",
    re.IGNORECASE,
)
# 1컵 = 200ml, 계량은 밥숟가락 기준
LEGEND = re.compile(
    r"^[^=가-힣]*(?:\S+ ?){0,2}(?:스푼|숟가락|숟갈|수저|술|컵|[Tt]|cup|tbsp|tsp) ?[=:] ?\S|계량[^,]{0,30}기준|(?:숟가락|숟갈|수저|스푼|컵)\S{0,8} ?(?:계량|기준)(?:입니다|이에요|이예요|임)?\W*$"
)
# 1. 1) (1) [1] ① Step 1:
NUMBER_MARKER = re.compile(
    r"(?:[(\[]?(?P<digits>\d{1,2})(?P<style>\.(?!\d)|[)\]]|단계[.:]?| - (?!\d)|\.(?=\d+(?:분|도|시간)))|(?P<circled>[①-⑳❶-❿➀-➓])"
    r"|(?i:step) ?(?P<step>\d{1,2})(?!\d))[ .:)-]*"
)
MAX_KOREAN_NAME_LENGTH = 22
MAX_ENGLISH_NAME_WORD_COUNT = 7
# 양파 1개 채썰기
CUTTING_NOTE = re.compile(r"(?:\S+ )?\S*(?:썰기|썰어서|다지기|다져서|갈기|갈아서)(?: 준비)?")
ENGLISH_CLAUSE = re.compile(r"\b(?:i|you|we|it|is|are|was|this|these|my|that|so)\b|[!?]", re.IGNORECASE)
# Shorter lines with a noise word are noise as a whole; longer ones are filtered by sentence.
MAX_NOISE_LINE_LENGTH = 200


def classify_lines(texts: list[str]) -> list[Line]:
    lines: list[Line] = []
    starts_paragraph = True
    for text in reflow_lines(texts):
        line = classify_line(text)
        if not any(map(str.isalnum, text)):
            starts_paragraph = starts_paragraph or text != "+"
            continue
        if BARE_DOMAIN.fullmatch(text) and not starts_paragraph:
            mark_link_card(lines)
        lines.append(replace(line, starts_paragraph=starts_paragraph))
        starts_paragraph = False
    return remove_translation(lines)


def mark_link_card(lines: list[Line]) -> None:
    for index in range(len(lines) - 1, max(len(lines) - 1 - LINK_CARD_LINE_COUNT, -1), -1):
        lines[index] = replace(lines[index], kind=LineKind.NOISE)
        if lines[index].starts_paragraph:
            return


def classify_line(raw_text: str) -> Line:
    has_url = URL.search(raw_text) is not None
    content = collapse_spaces(HASHTAG_RUN.sub(" ", URL.sub(" ", raw_text)).replace("#", ""))
    number, marker, text = take_marker(content)
    is_noise = has_url or METADATA.search(text) or NOISE.search(text)
    if not text or (is_noise and len(text) <= MAX_NOISE_LINE_LENGTH and not has_quantity_before_noise(text, number)):
        return Line(text, LineKind.NOISE)
    line = Line(text, LineKind.PROSE, number=number, marker=marker)
    if heading_kind := classify_heading(text):
        return replace(line, kind=heading_kind)
    if len(text) > MAX_LINE_LENGTH:
        return line
    ingredients = [
        item for item in parse_ingredient_line(text) if item.name.lower() not in get_words("names.nutrients")
    ]
    kind = classify_ingredients(text, ingredients)
    if number is None and not (kind is LineKind.MEASURED_FOOD and is_food(ingredients[0].name)) and is_legend(text):
        return replace(line, kind=LineKind.LEGEND)
    return line if kind is LineKind.PROSE else replace(line, kind=kind, ingredients=ingredients)


def has_quantity_before_noise(text: str, number: int | None) -> bool:
    """An ingredient can carry an advertisement in parentheses, or a link after it."""
    outside = remove_parentheses(text)
    if NOISE.search(outside) or METADATA.search(outside):
        return False
    return number is not None or any(
        item.amount is not None and is_food(item.name) for item in parse_ingredient_line(outside)
    )


def take_marker(content: str) -> tuple[int | None, str, str]:
    """Return the line's number, its bullet or number style, and the text after it."""
    text = content if NUMBER_MARKER.match(content) else remove_bullet(content)
    if match := NUMBER_MARKER.match(text):
        number = int(match["digits"] or match["step"] or unicodedata.numeric(match["circled"]))
        return number, match["style"] or "", remove_decoration(text[match.end() :])
    return None, content[0] if text and content[0] != text[0] else "", text


def is_legend(text: str) -> bool:
    is_servings = SERVINGS.search(text) and len(SERVINGS.sub("", text)) < MAX_KOREAN_NAME_LENGTH
    return bool(is_servings or LEGEND.search(text[:100]))


def classify_ingredients(text: str, ingredients: list[ExtractedIngredient]) -> LineKind:
    if not ingredients or not all(map(is_list_entry, ingredients)) or is_english_instruction(text, ingredients[0]):
        return LineKind.PROSE
    if any(map(is_measured, ingredients)):
        return LineKind.MEASURED_FOOD
    food_count = sum(is_food(ingredient.name) for ingredient in ingredients)
    return LineKind.FOOD if 2 * food_count >= len(ingredients) else LineKind.PHRASE


def is_measured(ingredient: ExtractedIngredient) -> bool:
    if is_food(ingredient.name):
        return ingredient.amount is not None or bool(ingredient.unit)
    return find_unit(ingredient.unit) is not None and ingredient.amount is not None


def is_list_entry(ingredient: ExtractedIngredient) -> bool:
    name = ingredient.name
    if not has_hangul(name):
        return len(name.split()) <= MAX_ENGLISH_NAME_WORD_COUNT and not ENGLISH_CLAUSE.search(name)
    if len(name) > MAX_KOREAN_NAME_LENGTH or (not find_exact_food(name) and is_prose(name)):
        return False
    entry = remove_parentheses(unwrap_parentheses(ingredient.original_text))
    # A remark after an asterisk or a dash can be a sentence: 설탕 1큰술 - 생략해도 돼요
    note = re.split(r"[*※→]| - ", remove_parentheses(entry.partition(name)[2]))[0]
    return not ingredient.note or CUTTING_NOTE.search(note) is not None or not is_prose(note)


def is_prose(text: str) -> bool:
    return has_hangul(text) and (is_clause(text) or has_cooking_action(text))


def is_english_instruction(text: str, first: ExtractedIngredient) -> bool:
    """`Brown the beef` is an instruction, and `Brown sugar 2 tbsp` is not."""
    if has_hangul(text) or text[0].isdigit() or find_exact_food(first.name):
        return False
    outside = remove_parentheses(text)
    is_sentence = len(outside.split()) > MAX_ENGLISH_NAME_WORD_COUNT and outside.endswith(".")
    return is_sentence or ENGLISH_IMPERATIVE.search(outside.partition(" to serve")[0]) is not None


def remove_translation(lines: list[Line]) -> list[Line]:
    """Drop the lines in the second language of a bilingual text."""
    is_korean = [has_hangul(line.text) for line in lines if line.kind is LineKind.MEASURED_FOOD]
    korean_count, other_count = sum(is_korean), len(is_korean) - sum(is_korean)
    if korean_count < 2:
        return lines
    if other_count > korean_count and not is_korean[0]:
        return [line for line in lines if not has_hangul(line.text)]
    is_translated = other_count > 2
    return [line for line in lines if has_hangul(line.text) or not (is_translated or line.kind is LineKind.PROSE)]
