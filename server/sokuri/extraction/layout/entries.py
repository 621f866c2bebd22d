"""Decides whether what the line parser read is a list of ingredients or a misread sentence."""

import re

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.brackets import MASK, mask_parentheses, remove_parentheses, unwrap_parentheses
from sokuri.extraction.ingredients.korean_names import NOTE_WORD
from sokuri.extraction.ingredients.lines import MAX_LINE_LENGTH, parse_ingredient_line
from sokuri.extraction.layout.line import LineKind
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.morphology import get_last_morpheme, is_clause
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import ENGLISH_IMPERATIVE, has_cooking_action
from sokuri.extraction.quantities import KOREAN_VAGUE
from sokuri.extraction.vocabulary import build_word_pattern
from sokuri.foods.units import find_unit

MAX_KOREAN_NAME_LENGTH = 24
MAX_ENGLISH_NAME_WORD_COUNT = 7
MAX_ENTRY_END_COUNT = 8
# The end of a word, and of its noun before a particle or the copula: 1큰술|을|, 약간|입니다|
WORD_END = re.compile(r"(?<=\S)(?=(?:[을를이가만]|이다|입니다|이에요|예요|이[고구]요?)?\.?(?!\S))")
# A remark after an asterisk or a dash can be a sentence: 설탕 1큰술 - 생략해도 돼요
REMARK = re.compile(r"(?:[*※→]| - ).*")
# Words after a name that have a verb's grammar but belong to a list: 있으면 적당량, 1개 채썰기
LIST_WORDS = re.compile(
    rf"{KOREAN_VAGUE}|(?<!\S)(?:{NOTE_WORD}|{build_word_pattern('names.modifiers_korean')})(?!\S)"
    r"|(?:썰기|썰어서|다지기|다져서|갈기|갈아서)(?: 준비)?$"
)
# 넣고, 볶기, 투하
ACTION_ENDING = re.compile(r"(?:[기고서다요죠음후뒤어아며을를에끝]|투하|추가|준비|완성|마무리)\W*$")
SERVING_PURPOSE = re.compile(r" to (?:serve|finish|garnish|top|coat|sprinkle|drizzle)\W*$", re.IGNORECASE)
ENGLISH_CLAUSE = re.compile(r"\b(?:i|you|we|it|is|are|was|this|these|my|that|so|ingredients?)\b|[!?]", re.IGNORECASE)
ENGLISH_PERIOD = re.compile(r"\.$|[a-z]{5}\. [A-Z][a-z]+ ")
KOREAN_PERIOD = re.compile(r"[가-힣]\. ")
# With this many measured foods and at most one inner period, only the first and the last entry are tested.
MIN_TRUSTED_ENTRY_COUNT = 3


def classify_entries(text: str, ingredients: list[ExtractedIngredient]) -> LineKind:
    if not ingredients or is_english_instruction(text, ingredients[0]):
        return LineKind.PROSE
    measured_count = sum(map(is_measured, ingredients))
    is_trusted = measured_count >= MIN_TRUSTED_ENTRY_COUNT and len(KOREAN_PERIOD.findall(text)) <= 1
    tested = [ingredients[0], ingredients[-1]] if is_trusted else ingredients
    if not all(map(is_list_entry, tested)):
        return LineKind.PROSE
    if measured_count:
        return LineKind.MEASURED_FOOD
    food_count = sum(is_food(ingredient.name) for ingredient in ingredients)
    return LineKind.FOOD if 2 * food_count >= len(ingredients) else LineKind.PHRASE


def find_entries_end(text: str) -> int:
    """Return where the Korean entries at the start of `text` give way to a sentence, or 0: 무, 파 1대가 필요해요."""
    end = start = entry_count = 0
    for entry in mask_parentheses(text[:MAX_LINE_LENGTH]).split(","):
        word_ends = [start + match.end() for match in WORD_END.finditer(entry)]
        candidates = (index for index in reversed(word_ends[:MAX_ENTRY_END_COUNT]) if is_entry(text[start:index]))
        if entry_end := next(candidates, None):
            end, entry_count = entry_end, entry_count + 1
        if word_ends and entry_end != word_ends[-1] and (is_clause(entry.replace(MASK, "")) or ". " in entry):
            break
        start += len(entry) + 1
    return end if entry_count > 1 and has_hangul(text[:end]) else 0


def is_entry(text: str) -> bool:
    ingredients = parse_ingredient_line(text)
    is_whole = len(ingredients) == 1 and (" " not in ingredients[0].name or is_food(ingredients[0].name))
    return is_whole and is_list_entry(ingredients[0]) and (not ingredients[0].note or text.endswith(")"))


def is_measured(ingredient: ExtractedIngredient) -> bool:
    if is_food(ingredient.name):
        return ingredient.has_quantity
    return find_unit(ingredient.unit) is not None and ingredient.amount is not None


def is_list_entry(ingredient: ExtractedIngredient) -> bool:
    name = ingredient.name
    if not has_hangul(name):
        return len(name.split()) <= MAX_ENGLISH_NAME_WORD_COUNT and not ENGLISH_CLAUSE.search(name)
    if len(name) > MAX_KOREAN_NAME_LENGTH or (name[0].isdigit() and not is_food(name)):
        return False
    entry = REMARK.sub("", remove_parentheses(unwrap_parentheses(ingredient.original_text)))
    tail = entry.partition(name)[2] if ingredient.note else ""
    is_name = find_exact_food(name) or not (is_sentence_part(name) or ends_with_particle(name))
    return bool(is_name) and not is_sentence_part(tail)


def is_sentence_part(text: str) -> bool:
    words = LIST_WORDS.sub("", text).strip()
    if ACTION_ENDING.search(words):
        return words.endswith(("고요", "어요", "니다")) or is_clause(words) or has_cooking_action(words)
    last = get_last_morpheme(words) if words.count(" ") > 1 else None
    return (last is not None and last.tag[0] == "E") or (" " in words and is_clause(words))


def ends_with_particle(name: str) -> bool:
    """The "name" of 무는 1kg"""
    last_word = name.rpartition(" ")[2]
    return last_word.endswith(tuple("은는을를도에")) and not is_food(last_word) and is_food(last_word[:-1])


def is_english_instruction(text: str, first: ExtractedIngredient) -> bool:
    """`Brown the beef` is an instruction, and `Brown sugar 2 tbsp` is not."""
    if has_hangul(text) or text[0].isdigit():
        return False
    outside = remove_parentheses(text)
    is_sentence = len(outside.split()) > MAX_ENGLISH_NAME_WORD_COUNT and bool(ENGLISH_PERIOD.search(outside))
    if find_exact_food(first.name):
        return is_sentence and ENGLISH_IMPERATIVE.match(outside) is not None
    if first.unit and not ENGLISH_IMPERATIVE.match(outside) and is_food(first.name):
        return False
    return is_sentence or ENGLISH_IMPERATIVE.search(SERVING_PURPOSE.sub("", outside)) is not None
