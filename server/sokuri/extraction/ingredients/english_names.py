"""Separating an English ingredient's name from the words around it."""

import re
from functools import lru_cache

from sokuri.extraction.ingredients.brackets import join_notes
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.vocabulary import build_word_pattern, get_words

EDGE_PUNCTUATION = ' .,:;-–—~=*_"“”!?/+'
SIZE = build_word_pattern("names.sizes_english")
# of large, 96/4, optional:
LEADING_NOTE = re.compile(
    rf"(?:(?:{SIZE}(?: (?:or|to) {SIZE})?|of|an?|the|your|optional:?|\d\d/\d\d?|x)\.?,? )+", re.IGNORECASE
)
# rice cake for topokki, butter or margarine, onion - diced, gochugaru 고춧가루
TRAILING_NOTE = re.compile(
    rf" (?:{build_word_pattern('names.purposes_english')}\b|or |and/or |[-–—] |\+ (?=\d))"
    r"| ?(?:[,;:*]|(?<!\d)/)|\. | ?[가-힣]",
    re.IGNORECASE,
)
# chicken or vegetable stock, fresh or dried noodles
ALTERNATIVE_MODIFIERS = re.compile(r"([\w-]+(?: [\w-]+)?)(?: or |/)[\w-]+ ([\w -]+)", re.IGNORECASE)
# onion finely chopped, butter at room temperature
POSSIBLE_PREPARATION = re.compile(r" (?:\w+(?:ed|ly)|beaten|torn|ground|thin|cold|warm|room)\b", re.IGNORECASE)


def split_name(text: str) -> tuple[str, str]:
    """Return the name in `text`, which has no quantity, and the remaining words as a note."""
    text = text.strip(EDGE_PUNCTUATION)
    leading = LEADING_NOTE.match(text)
    prefix = leading[0] if leading else ""
    text = text.removeprefix(prefix)
    size = " ".join(re.findall(rf"\b{SIZE}\b|optional", prefix, re.IGNORECASE))
    if name := join_first_alternative(text):
        return name, join_notes(size, text)
    trailing = TRAILING_NOTE.search(text)
    end = find_name_end(text[: trailing.start()] if trailing else text)
    return text[:end].strip(EDGE_PUNCTUATION), join_notes(size, text[end:])


def join_first_alternative(text: str) -> str:
    """Return `cherry tomatoes` for `cherry or grape tomatoes`, and "" if each alternative is a whole name."""
    match = ALTERNATIVE_MODIFIERS.match(text)
    if not match:
        return ""
    name = f"{match[1]} {split_name(match[2])[0]}"
    return name if find_exact_food(name) or match[1].lower() in get_words("names.modifiers_english") else ""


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
