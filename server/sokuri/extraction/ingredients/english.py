"""English ingredient lists, where the quantity usually precedes the name: 2 cloves garlic, minced."""

import re
from dataclasses import replace
from itertools import pairwise

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.brackets import (
    get_parenthesized,
    join_notes,
    mask_parentheses,
    remove_parentheses,
    split_outside_parentheses,
)
from sokuri.extraction.ingredients.english_names import MEASURE, POSSIBLE_PREPARATION, split_name
from sokuri.extraction.ingredients.english_quantities import (
    SplitEntry,
    take_leading_quantity,
    take_trailing_quantity,
)
from sokuri.extraction.ingredients.english_spelling import CONTAINER, standardize_spelling
from sokuri.extraction.lexicon import MAX_NAME_LENGTH, find_exact_food, is_food
from sokuri.extraction.quantities import NO_QUANTITY, NUMBER
from sokuri.extraction.vocabulary import build_word_pattern

# Not the comma of 1,200 ml or of 1, 4 oz box.
SEPARATOR = re.compile(r"(?<!^\d),(?!\d{3})(?: and\b(?!/))?|[;|•·]")
# cilantro + mint
CONJUNCTION = re.compile(r" (?:and|&|\+|n) |,(?: and\b)?", re.IGNORECASE)
# 1, 4 oz box; 2 boneless, skinless thighs; but not white, brown or wild rice. The group is the word before the comma.
INNER_COMMA = re.compile(
    rf"(^\d(?=, \d)|(?<![\w-]){build_word_pattern('names.modifiers_english')}(?=, (?![\w-]+,? or )[a-z])),",
    re.IGNORECASE,
)
# 2 garlic cloves, 2 crushed cloves of garlic
UNIT_IN_NAME = re.compile(
    rf" ({build_word_pattern('quantities.trailing_counters_english')})(?:$| of(?= )|(?= garlic$))", re.IGNORECASE
)
# The weight of one piece: 2 8-ounce fillets, 2 x 400g tins, 2 (15 oz) cans. The group is the weight.
PIECE_SIZE = re.compile(
    rf"(?>{NUMBER}|two|three|four)(?: ?x ?| (?=\d)| ?\((?=[^()]{{1,20}}\) {CONTAINER}))({MEASURE})", re.IGNORECASE
)
# 1/2 cup butter | 2 eggs
COLUMN_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?: [+&]| and)? ?(?=\d)")
# 1 tsp each: cumin, coriander
EACH = re.compile(r" ?(?:of )?each\b(?: of)?:? ?", re.IGNORECASE)
# 1 cup stock, or water
NOTE_START = re.compile(
    r"(?:about|approx|plus|or|and/or|to|for|from|such as|like|cut|i|if|preferably|with)\b", re.IGNORECASE
)


def parse_english_list(text: str) -> list[ExtractedIngredient]:
    text = standardize_spelling(text)
    text = INNER_COMMA.sub(lambda match: match[0] if is_after_name(match) else match[1], text)
    quantity, description, _ = take_leading_quantity(text)
    if quantity.amount is not None and (each := EACH.match(description)):
        names = split_outside_parentheses(description[each.end() :], CONJUNCTION)
        return [create_ingredient(text, SplitEntry(quantity, name)) for name in names if not is_preparation(name)]
    return [ingredient for entry in split_entries(text) for ingredient in split_pair(parse_entry(entry))]


def is_preparation(text: str) -> bool:
    return POSSIBLE_PREPARATION.match(f" {text}") is not None and not is_food(text)


def is_after_name(match: re.Match[str]) -> bool:
    """In `onion, peeled, diced`, the modifier is a note and its comma is real."""
    previous_word = match.string[: match.start()].rstrip().rpartition(" ")[2]
    return previous_word.endswith(",") or find_exact_food(previous_word) is not None


def split_entries(text: str) -> list[str]:
    """A comma starts either a note (garlic, minced) or the next entry (pickles, tomato)."""
    segments = [column for segment in split_outside_parentheses(text, SEPARATOR) for column in split_columns(segment)]
    entries = segments[:1]
    for segment in segments[1:]:
        ingredient = None if NOTE_START.match(segment) else parse_entry(segment)
        is_entry = ingredient is not None and is_food(ingredient.name)
        if ingredient and is_entry and (ingredient.amount or len(entries) > 1 or not parse_entry(segments[0]).amount):
            entries.append(segment)
        else:
            entries[-1] += f", {segment}"
    return entries


def split_columns(segment: str) -> list[str]:
    """Split where OCR joined two columns, or an author omitted the comma."""
    if not segment[0].isdigit():
        return [segment]
    starts = [0]
    for match in COLUMN_BOUNDARY.finditer(mask_parentheses(segment)):
        previous_word = segment[: match.start()].rpartition(" ")[2]
        following = COLUMN_BOUNDARY.split(segment[match.end() : match.end() + MAX_NAME_LENGTH])[0]
        if is_food(previous_word) and is_food(parse_entry(following).name):
            starts.append(match.end())
    columns = (segment[start:end] for start, end in pairwise([*starts, len(segment)]))
    return [column.strip(" +&").removesuffix(" and") for column in columns]


def split_pair(ingredient: ExtractedIngredient) -> list[ExtractedIngredient]:
    """Salt and pepper to taste"""
    names = CONJUNCTION.split(ingredient.name)
    if ingredient.amount is not None or len(set(names)) == 1 or not all(map(is_food, names)):
        return [ingredient]
    return [replace(ingredient, name=name) for name in names]


def parse_entry(entry: str) -> ExtractedIngredient:
    parts = take_leading_quantity(entry)
    return create_ingredient(entry, take_trailing_quantity(entry) if parts.quantity is NO_QUANTITY else parts)


def create_ingredient(entry: str, parts: SplitEntry) -> ExtractedIngredient:
    quantity = parts.quantity
    name, name_note = split_name(remove_parentheses(parts.description))
    match = UNIT_IN_NAME.search(name) if quantity.amount and not quantity.unit else None
    if match and is_food(remaining_name := name[: match.start()] + name[match.end() :]):
        name, quantity = remaining_name, replace(quantity, unit=match[1])
    note = join_notes(parts.note, name_note, *get_parenthesized(parts.description))
    if quantity.amount != 1 and "each" not in note and (size := PIECE_SIZE.match(entry)):
        weight = size[1].rstrip(".")
        note = note.replace(weight, f"{weight} each", 1)
    return quantity.create_ingredient(name, note=note, original_text=entry)
