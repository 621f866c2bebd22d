import unicodedata
from collections import Counter

import pytest

from sokuri.foods.units import Dimension, find_unit, get_units


@pytest.mark.parametrize(
    ("spelling", "expected_id"),
    [
        ("T", "tbsp"),
        ("t", "tsp"),
        ("Ts", "tbsp"),
        ("ts", "tsp"),
        ("Tbsp.", "tbsp"),
        ("Tsp", "tsp"),
        ("큰 술", "tbsp"),
        (unicodedata.normalize("NFD", "밥숟가락"), "tbsp"),
        ("Kg", "kg"),
        ("ｇ", "g"),
        ("㎖", "ml"),
        ("L", "l"),
        ("Cups", "cup"),
        ("fl oz", "fl_oz"),
        ("알", "piece"),
        ("대", "stalk"),
        ("모", "block"),
        ("톨", "clove"),
    ],
)
def test_spelling_selects_unit(spelling, expected_id):
    assert find_unit(spelling).id == expected_id


@pytest.mark.parametrize("spelling", ["", "호", "등분"])
def test_unknown_spelling_has_no_unit(spelling):
    assert find_unit(spelling) is None


@pytest.mark.parametrize("spelling", ["약간", "적당량", "꼬집", "to taste"])
def test_vague_unit_has_no_size(spelling):
    unit = find_unit(spelling)

    assert (unit.dimension, unit.size) == (Dimension.VAGUE, None)


def test_no_spelling_belongs_to_two_units():
    counts = Counter(spelling for unit in get_units().values() for spelling in {unit.id, *unit.spellings})

    assert [spelling for spelling, count in counts.items() if count > 1] == []
