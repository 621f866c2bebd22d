"""Foods in an English sentence: add 2 tbsp of dark soy sauce."""

import re
from collections.abc import Iterator

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.english_quantities import parse_quantity
from sokuri.extraction.lexicon import find_exact_food
from sokuri.extraction.prose.names import find_name_start
from sokuri.extraction.quantities import LATIN_UNIT, NO_QUANTITY, NUMBER, Quantity
from sokuri.extraction.vocabulary import get_words

MAX_NAME_WORD_COUNT = 4
CONTEXT_LENGTH = 60
WORD = re.compile(r"[A-Za-zÀ-ÿ]+(?:-[A-Za-z]+)?")
# These name no ingredient at the start of a sentence: Brown beef, Cream the butter, Make cheese sauce:
VERB_PHRASE = re.compile(r"brown\b|cream (?=the |together |\d[\d /]* \S+ [a-z])|make [a-z ]{1,30}:", re.IGNORECASE)
# honey instead of sugar, butter or oil
NON_USE = re.compile(r"\b(?:instead of|without|no|don't have|don't use|never use|like|or) (?:\w+ )?$", re.IGNORECASE)
# Mushroom soup is not a mushroom, even if the food table lacks it.
HEAD_NOUN = re.compile(r" (?:soup|powder|paste|extract|juice|stock|broth|syrup)\b")
# ice cream scoop, rice cooker
UTENSIL_NOUN = re.compile(
    r" (?:scoop|cooker|maker|masher|peeler|grinder|grater|cutter|knife|spinner)s?\b(?! (?:the|it|out)\b)"
)
QUANTITY_START = re.compile(r"(?<![\d/.])\d|\b(?:an?|one|two|three|four|half|pinch)\b", re.IGNORECASE)
# 80ml or 1/3 cup of barista | oat milk. Between a measure and its food, any word belongs to the name.
MEASURED_PHRASE = re.compile(
    rf"(?<![\d/.])(?P<quantity>{NUMBER}(?:-{NUMBER})? ?{LATIN_UNIT})(?: (?:or|/) {NUMBER} ?{LATIN_UNIT})? "
    r"(?:of (?:this |our |my )?)?"
    r"(?P<modifiers>(?:(?!(?:and|or|of|with|in|into|to|on|over|for|the|your|each|then|more)\b)[A-Za-z-]+ ){0,2})$"
)
# Pork 120g, but not the first number in `flour 2 tsp baking soda`
FOLLOWING_QUANTITY = re.compile(rf" \(?({NUMBER} ?{LATIN_UNIT})(?= ?(?:[,.()]|$))")


def find_english_mentions(sentence: str) -> Iterator[ExtractedIngredient]:
    words = list(WORD.finditer(sentence))
    opening = VERB_PHRASE.match(sentence)
    position = opening.end() if opening else 0
    for index, word in enumerate(words):
        if word.start() < position or not (name := match_name(words[index : index + MAX_NAME_WORD_COUNT])):
            continue
        start = find_name_start(words, index, get_words("names.modifiers_english"), position)
        preceding = sentence[max(start - CONTEXT_LENGTH, position) : start]
        position = name_end = word.start() + len(name)
        if phrase := MEASURED_PHRASE.search(preceding):
            start -= len(phrase["modifiers"])
        quantity = read_preceding_quantity(phrase["quantity"] if phrase else preceding)
        if quantity is NO_QUANTITY and (following := FOLLOWING_QUANTITY.match(sentence, name_end)):
            quantity, position = parse_quantity(following[1]), following.end()
        if not NON_USE.search(preceding) and not UTENSIL_NOUN.match(sentence, name_end):
            yield quantity.create_ingredient(sentence[start:name_end], original_text=sentence[start:position])


def match_name(words: list[re.Match[str]]) -> str:
    """Return the longest food name that starts with the first of `words`."""
    phrases = (last.string[words[0].start() : last.end()] for last in reversed(words))
    name = next(filter(find_exact_food, phrases), "")
    if not name or name.lower() in get_words("names.homonyms_english"):
        return ""
    head_noun = HEAD_NOUN.match(words[0].string, words[0].start() + len(name))
    return name + (head_noun[0] if head_noun else "")


def read_preceding_quantity(preceding: str) -> Quantity:
    """Return the quantity that ends `preceding`. An article is a quantity only with a unit: a pinch of."""
    for start in QUANTITY_START.finditer(preceding):
        quantity = parse_quantity(preceding[start.start() :])
        if quantity.unit or (quantity.amount and start[0].lower() not in ("a", "an")):
            return quantity
    return NO_QUANTITY
