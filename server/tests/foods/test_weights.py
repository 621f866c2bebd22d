import pytest

from sokuri.foods.matching import match_food
from sokuri.foods.portions import Portion
from sokuri.foods.weights import compute_grams


def weigh(name, amount=None, unit="", **fields):
    return compute_grams(Portion(name, amount, unit=unit, **fields), match_food(name))


@pytest.mark.parametrize("name", ["간장", "고춧가루", "참기름"])
def test_tablespoon_is_15_grams_of_any_food(name):
    assert weigh(name, 1, "큰술") == 15


@pytest.mark.parametrize(
    ("name", "amount", "unit", "expected_grams"),
    [
        ("돼지고기", 0.5, "kg", 500),
        ("삼겹살", 1, "근", 600),
        ("양파", 0.5, "개", 95),
        ("두부", 1, "모", 300),
        ("대파", 1, "대", 80),
        ("마늘", 3, "쪽", 15),
        ("밥", 1, "공기", 200),
        ("소금", 2, "꼬집", 1),
    ],
)
def test_unit_converts_to_grams(name, amount, unit, expected_grams):
    assert weigh(name, amount, unit) == expected_grams


@pytest.mark.parametrize(("unit", "expected_grams"), [("컵", 110), ("cup", 132)])
def test_cup_size_depends_on_its_language(unit, expected_grams):
    assert weigh("밀가루", 1, unit) == pytest.approx(expected_grams)


def test_interchangeable_unit_has_the_same_weight():
    assert weigh("콩나물", 1, "팩") == weigh("콩나물", 1, "봉지")


@pytest.mark.parametrize(
    ("note", "expected_grams"),
    [("550g", 550), ("약 0.5 kg", 500), ("1,100g", 1100), ("개당 200g", 400), ("부침용", 600)],
)
def test_stated_weight_overrides_the_piece_weight(note, expected_grams):
    assert weigh("두부", 2, "모", note=note) == expected_grams


def test_amount_in_grams_overrides_the_note():
    assert weigh("두부", 100, "g", note="1모 300g") == 100


def test_range_uses_the_midpoint():
    assert weigh("청양고추", 2, "개", amount_max=3) == 25


@pytest.mark.parametrize(("name", "expected_grams"), [("간장", 30), ("다진 마늘", 30), ("마늘", 10), ("달걀", 100)])
def test_bare_number_is_spoons_of_a_seasoning_and_otherwise_pieces(name, expected_grams):
    assert weigh(name, 2) == expected_grams


@pytest.mark.parametrize("name", ["설탕", "우유", "돼지고기"])
def test_large_bare_number_is_grams(name):
    assert weigh(name, 200) == 200


@pytest.mark.parametrize("unit", ["", "약간", "적당량"])
def test_seasoning_without_an_amount_has_a_small_default(unit):
    assert weigh("후추", unit=unit) == 0.5


@pytest.mark.parametrize(("amount", "unit"), [(None, ""), (None, "적당량"), (1, "냄비"), (1, "병")])
def test_main_ingredient_without_a_usable_quantity_has_no_weight(amount, unit):
    assert weigh("삼겹살", amount, unit) is None
