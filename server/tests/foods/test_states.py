import pytest

from sokuri.foods.nutrition import Portion, compute_nutrition


def compute_portion(portion):
    return compute_nutrition([portion]).portions[0]


@pytest.mark.parametrize(
    ("portion", "expected_id"),
    [
        (Portion("diced tomatoes", 1, unit="can"), "canned_tomatoes"),
        (Portion("chickpeas", 400, unit="g", note="tin, drained"), "cooked_chickpeas"),
        (Portion("꽁치", 1, unit="캔"), "canned_saury"),
    ],
)
def test_can_selects_the_canned_food(portion, expected_id):
    assert compute_portion(portion).food_id == expected_id


def test_verb_can_in_a_note_does_not_select_the_canned_food():
    assert compute_portion(Portion("tomatoes", 2, note="you can peel them")).food_id == "tomato"


@pytest.mark.parametrize(
    "portion",
    [
        Portion("chickpeas", 1, unit="can"),
        Portion("chickpeas", 1, unit="can", note="400g"),
        Portion("chickpeas", 400, unit="g", note="can"),
    ],
)
def test_liquid_of_canned_beans_is_not_counted(portion):
    assert compute_portion(portion).grams == 250


@pytest.mark.parametrize("name", ["cooked quinoa", "삶은 율무"])
def test_water_in_a_boiled_dry_food_is_not_counted(name):
    assert compute_portion(Portion(name, 100, unit="g")).grams == 36


@pytest.mark.parametrize("name", ["uncooked quinoa", "삶은 문어", "cooked rice"])
def test_food_that_gains_no_water_is_counted_in_full(name):
    assert compute_portion(Portion(name, 100, unit="g")).grams == 100


def test_serving_of_a_boiled_dry_food_keeps_its_dry_weight():
    boiled, dry = (compute_portion(Portion(name, 1, unit="인분")) for name in ("삶은 쫄면", "쫄면"))

    assert boiled.grams == dry.grams
