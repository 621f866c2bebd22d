"""Separating an English ingredient's name from the words around it."""

import re
from functools import lru_cache

from sokuri.extraction.ingredients.brackets import join_notes
from sokuri.extraction.ingredients.english_alternatives import ALTERNATIVES, complete_alternative
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.quantities import LATIN_UNIT, NUMBER
from sokuri.extraction.vocabulary import build_word_pattern

EDGE_PUNCTUATION = ' .,:;-–—~=*_"“”!?/+)'
SIZE_WORD = build_word_pattern("names.sizes_english")
# large, thumb-sized, small to medium
SIZE = rf"(?:[a-z]{{3,8}}[ -]sized?\b|{SIZE_WORD}(?:(?:[ -]to[ -]|[/-]){SIZE_WORD})?(?:[ -]sized?\b)?)"
# 6-ounce, 5- to 6-pound, 2in, 1-inch-thick
MEASURE = (
    rf"(?:{NUMBER}|one)(?:-? ?(?:to|-|–) ?{NUMBER})?[ -]{{0,2}}(?:{LATIN_UNIT}|in\b|[”\"])\.?"
    r"(?:(?:-|(?<=inch) )(?:thick|long))?"
)
# 400g/14oz
MEASURES = rf"{MEASURE}(?: ?/ ?{MEASURE})?"
# of large, 6-ounce, 96/4, optional:, or 2 small, thin strips of
LEADING_NOTE = re.compile(
    rf"(?:(?:{SIZE}(?: or(?= [a-z]))?|{MEASURES}|or (?:more|less|so|{NUMBER})|\d\d/\d\d?|@[\w.]+"
    rf"|(?:thin |thick )?{build_word_pattern('names.cuts_english')} of|{build_word_pattern('names.fillers_english')})"
    r"[.:]?,? )+",
    re.IGNORECASE,
)
KEPT_NOTE = re.compile(rf"\b(?:{SIZE}\b|{MEASURES}|optional)", re.IGNORECASE)
# ripe medium tomatoes, eggs large, unbaked 9-inch crust; but not cooked medium grain rice
INNER_SIZE = re.compile(
    rf" ((?:extra[ -])?(?:large|medium|small)(?:[ -]sized?)?|\w+ly packed|{MEASURE})(?= (?!grain|curd|or |to )\w|$)"
)
# rice cake for topokki, butter or margarine, onion - diced, flour 120g, gochugaru 고춧가루, ginger अदरक
TRAILING_NOTE = re.compile(
    rf" (?:{build_word_pattern('names.purposes_english')}\b|or |and/or |w/|[-–—@#]|{NUMBER} ?{LATIN_UNIT}(?:$|,)"
    rf"|(?:\+ ?|in |at |cut )(?=[\d~])|\+ (?:more|extra|some)\b|with {build_word_pattern('names.parts_english')}\b)"
    r"| ?(?:[,;:*\\]|(?<!\d)/)|\. |(?<=[a-z])- (?!or |and |to )|(?<=[a-z]) ?[\u0900-\u0dff]| ?[가-힣]",
    re.IGNORECASE,
)
# onion finely chopped, butter at room temperature; but not celery seed, pork belly or coffee flavored liqueur
POSSIBLE_PREPARATION = re.compile(
    rf"(?<!&)(?<! and) (?!jelly|belly|flavou?red)"
    rf"(?:\w+[^\We]ed|\w+ly|{build_word_pattern('names.preparations_english')})\b",
    re.IGNORECASE,
)


def split_name(text: str) -> tuple[str, str]:
    """Return the name in `text`, which has no quantity, and the remaining words as a note."""
    text = text.strip(EDGE_PUNCTUATION)
    leading = LEADING_NOTE.match(text)
    prefix = leading[0] if leading else ""
    name, note = split_trailing_note(text.removeprefix(prefix))
    if not find_exact_food(name) and (size := INNER_SIZE.search(name)):
        name, prefix = name.replace(size[0], "", 1), prefix + size[1]
    return name, join_notes(" ".join(KEPT_NOTE.findall(prefix)), note)


def split_trailing_note(text: str) -> tuple[str, str]:
    name = take_name(text)
    match = ALTERNATIVES.match(text)
    if (
        name
        and match
        and match["first"] == name
        and (completed := complete_alternative(name, take_name(match["last"])))
    ):
        return completed, text
    return name.strip(EDGE_PUNCTUATION), text.removeprefix(name)


def take_name(text: str) -> str:
    """Return the start of `text`, up to its first note."""
    trailing = TRAILING_NOTE.search(text)
    return text[: find_name_end(text[: trailing.start()] if trailing else text)]


@lru_cache(maxsize=1024)
def find_name_end(phrase: str) -> int:
    """Return the index at which a preparation without a comma starts, or the length of `phrase`."""
    if find_exact_food(phrase) or not POSSIBLE_PREPARATION.search(phrase):
        return len(phrase)
    for match in POSSIBLE_PREPARATION.finditer(phrase):
        # In `oil packed tuna` the name continues; in `egg beaten with a little milk` it does not.
        rest = phrase[match.end() :].strip()
        if is_food(phrase[: match.start()]) and not (rest.count(" ") <= 1 and is_food(rest)):
            return match.start()
    if is_food(phrase):
        return len(phrase)
    preparation = find_preparation(phrase)
    return phrase.rfind(preparation) if preparation and phrase.endswith(f" {preparation}") else len(phrase)


def find_preparation(phrase: str) -> str:
    # Importing the library loads its model, which takes seconds and is needed only in workers.
    from ingredient_parser import parse_ingredient

    preparation = parse_ingredient(phrase).preparation
    return preparation.text if preparation else ""
