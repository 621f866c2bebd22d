import math
from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sokuri.foods.nutrition import Portion, PortionNutrition, compute_nutrition, estimate_servings
from sokuri.foods.table import get_foods
from sokuri.foods.units import get_units

BUTTER = Portion("버터", 200, unit="g")
TOFU = Portion("두부", 1, unit="모")


def test_kcal_is_grams_times_kcal_per_100_grams():
    assert compute_nutrition([BUTTER]).portions == [PortionNutrition("butter", 173410, grams=200, kcal=1434)]


def test_food_from_a_korean_source_has_no_fdc_id():
    assert compute_nutrition([TOFU]).portions[0].fdc_id is None


@pytest.mark.parametrize(
    ("note", "expected_food_id"), [("가슴살", "chicken_breast"), ("껍질 제거", "chicken"), ("긴 설명 " * 30, "chicken")]
)
def test_note_can_select_a_part_of_the_food(note, expected_food_id):
    portion = Portion("닭고기", 150, unit="g", note=note)

    assert compute_nutrition([portion]).portions[0].food_id == expected_food_id


def test_totals_are_the_sums_of_the_portions():
    butter, tofu, both = (compute_nutrition(portions) for portions in ([BUTTER], [TOFU], [BUTTER, TOFU]))

    for field in ("kcal_total", "protein_g", "fat_g", "carb_g"):
        assert getattr(both, field) == pytest.approx(getattr(butter, field) + getattr(tofu, field), abs=0.11)


def test_scaling_from_3_to_5_servings_keeps_the_kcal_per_serving():
    three_servings = Portion("쌀", 245.9, unit="g")
    five_servings = replace(three_servings, amount=three_servings.amount * 5 / 3)

    assert compute_nutrition([three_servings]).kcal_total == 900
    assert compute_nutrition([five_servings]).kcal_total == 1500


def test_water_and_seasonings_without_an_amount_leave_the_result_complete():
    assert compute_nutrition([TOFU, Portion("물"), Portion("후추", unit="약간")]).is_complete


@pytest.mark.parametrize(
    ("portion", "expected_food_id"),
    [
        (Portion("비법 육수", 1, unit="컵"), None),
        (Portion("삼겹살"), "pork_belly"),
        (Portion("삼겹살", 2009, unit="g", needs_review=True), "pork_belly"),
    ],
)
def test_uncounted_portion_makes_the_result_incomplete(portion, expected_food_id):
    nutrition = compute_nutrition([portion, BUTTER])

    assert nutrition.portions[0] == PortionNutrition(expected_food_id, None, grams=None, kcal=None)
    assert (nutrition.kcal_total, nutrition.is_complete) == (1434, False)


@pytest.mark.parametrize(
    ("portions", "expected_servings"),
    [
        ([], 1),
        ([Portion("라면", 1, unit="봉"), Portion("물", 550, unit="ml")], 1),
        ([Portion("삼겹살", 600, unit="g")], 4),
        ([Portion("오이", 5, unit="개")], 2),
        ([Portion("쌀", 10, unit="kg")], 12),
    ],
)
def test_servings_are_estimated_from_energy_and_weight(portions, expected_servings):
    assert estimate_servings(compute_nutrition(portions)) == expected_servings


@given(
    st.lists(
        st.builds(
            Portion,
            name=st.sampled_from([food.name_ko for food in get_foods().values()]),
            amount=st.none() | st.floats(0, 1e6),
            unit=st.sampled_from(["", *get_units()]),
            note=st.text(max_size=20),
        ),
        max_size=8,
    )
)
def test_total_is_finite_and_not_negative(portions):
    assert 0 <= compute_nutrition(portions).kcal_total < math.inf
