import pytest

from sokuri.foods.nutrition import Portion, compute_nutrition

CHICKEN = Portion("닭다리살", 500, unit="g")
FRYING_STEPS = ["170도 기름에 노릇하게 튀겨요."]


def get_eaten_grams(portion, steps=()):
    return compute_nutrition([portion, CHICKEN], steps=steps).portions[0].grams


@pytest.mark.parametrize(
    ("oil", "steps"),
    [
        (Portion("식용유", 1, unit="L"), FRYING_STEPS),
        (Portion("식용유", unit="넉넉히"), FRYING_STEPS),
        (Portion("식용유", 500, unit="ml"), []),
        (Portion("식용유", 2, unit="컵", note="튀김용"), ["바삭하게 익혀요."]),
        (Portion("vegetable oil", 4, unit="cups"), ["Deep-fry until golden."]),
    ],
)
def test_only_absorbed_frying_oil_is_counted(oil, steps):
    assert get_eaten_grams(oil, steps) == 40


@pytest.mark.parametrize("steps", [["Mix and bake for 40 minutes."], ["튀김가루를 넣고 구워요."]])
def test_oil_that_is_not_for_frying_is_counted_in_full(steps):
    assert get_eaten_grams(Portion("식용유", 120, unit="g"), steps) == 120


def test_spoon_of_oil_in_a_fried_dish_is_counted_in_full():
    assert get_eaten_grams(Portion("식용유", 1, unit="큰술"), FRYING_STEPS) == 15


@pytest.mark.parametrize(
    "portion",
    [
        Portion("굵은소금", 100, unit="g", group="절임물"),
        Portion("밀가루", 100, unit="g", note="세척용"),
        Portion("sugar", 100, unit="g", group="For the brine"),
    ],
)
def test_most_of_a_brine_is_discarded(portion):
    assert get_eaten_grams(portion) == 10


def test_brined_vegetable_is_counted_in_full():
    assert get_eaten_grams(Portion("배추", 500, unit="g", group="절임")) == 500


@pytest.mark.parametrize(
    ("portion", "steps"),
    [
        (Portion("국물용 멸치", 20, unit="마리"), []),
        (Portion("다시마", 2, unit="장"), []),
        (Portion("양파", 1, unit="개", group="육수 재료"), []),
        (Portion("멸치", 20, unit="g"), ["멸치를 넣고 10분 끓인 뒤 건져요."]),
    ],
)
def test_strained_stock_ingredient_is_not_eaten(portion, steps):
    assert get_eaten_grams(portion, steps) == 0


def test_stir_fried_anchovies_are_eaten():
    assert get_eaten_grams(Portion("멸치", 100, unit="g"), ["멸치를 바삭하게 볶아요."]) == 100


def test_anchovies_listed_with_kelp_are_strained():
    nutrition = compute_nutrition([Portion("멸치", 20, unit="g"), Portion("다시마", 5, unit="g")])

    assert nutrition.portions[0].grams == 0


def test_meat_in_a_stock_is_eaten():
    assert get_eaten_grams(Portion("양지", 300, unit="g", group="육수")) == 300


def test_shells_are_not_eaten():
    assert get_eaten_grams(Portion("홍합", 1, unit="kg")) == 300


def test_small_weight_of_shellfish_is_its_meat():
    assert get_eaten_grams(Portion("홍합", 50, unit="g")) == 50


@pytest.mark.parametrize(("name", "expected_grams"), [("불린 당면", 50), ("불린 쌀", 80), ("불린 미역", 100)])
def test_soaking_water_is_subtracted_from_a_dry_food(name, expected_grams):
    assert get_eaten_grams(Portion(name, 100, unit="g")) == expected_grams


@pytest.mark.parametrize(("note", "expected_grams"), [("불린 것", 50), ("soaked overnight", 100)])
def test_note_can_state_that_the_weight_is_after_soaking(note, expected_grams):
    assert get_eaten_grams(Portion("병아리콩", 100, unit="g", note=note)) == expected_grams
