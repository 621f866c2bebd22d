import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sokuri.foods.matching import MAX_KEY_COUNT, match_food
from sokuri.foods.table import get_foods


def get_food_id(name):
    food = match_food(name)
    return food.id if food else None


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("다진 마늘", "garlic"),
        ("냉동다진마늘", "garlic"),
        ("송송 썬 대파", "green_onion"),
        ("대파흰부분", "green_onion"),
        ("양파 작은 것", "onion"),
        ("노란파프리카", "bell_pepper"),
        ("돼지고기 카레용", "pork"),
        ("장식용파슬리", "parsley"),
        ("finely chopped onions", "onion"),
        ("boneless skinless chicken thighs", "chicken_thigh"),
        ("unsalted butter, softened", "unsalted_butter"),
        ("oil for frying", "cooking_oil"),
    ],
)
def test_preparation_does_not_change_the_food(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("말린 표고버섯", "dried_shiitake"),
        ("표고버섯 말린 것", "dried_shiitake"),
        ("삶은 달걀", "boiled_egg"),
        ("익힌 고구마", "steamed_sweet_potato"),
        ("마늘가루", "garlic_powder"),
        ("cooked rice", "cooked_rice"),
        ("ground ginger", "ground_ginger"),
        ("건고구마", None),
        ("튀긴 두부", None),
        ("당근가루", None),
        ("dried apple", None),
    ],
)
def test_dried_cooked_and_powdered_forms_are_other_foods(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize(("name", "expected_id"), [("삶은 문어", "octopus"), ("cooked quinoa", "quinoa")])
def test_boiled_food_without_its_own_row_is_the_raw_food(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize("name", ["다시마 불린 물", "국수 삶을물"])
def test_water_for_soaking_or_boiling_is_water(name):
    assert get_food_id(name) == "water"


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [("건당면", "glass_noodles"), ("toasted walnuts", "walnuts"), ("ground cumin", "cumin"), ("basil leaves", "basil")],
)
def test_form_that_the_food_already_has_is_ignored(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("청정원 순창 고추장", "gochujang"),
        ("풀무원두부", "tofu"),
        ("시골집된장", "doenjang"),
        ("황금팽이버섯", "enoki"),
        ("Kikkoman soy sauce", "soy_sauce"),
    ],
)
def test_brand_or_variety_is_ignored(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("소고기(양지)", "beef_brisket"),
        ("달걀(노른자)", "egg_yolk"),
        ("고추(홍)", "red_chili"),
        ("두부(찌개용, 300g)", "tofu"),
    ],
)
def test_bracketed_qualifier_selects_a_part_or_kind(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("콩나물 한줌", "soybean_sprouts"),
        ("두부 반모", "tofu"),
        ("채 썬 양배추 두 줌", "cabbage"),
        ("설탕 1과 1/2큰술", "sugar"),
        ("양파 ½개", "onion"),
        ("우유 1컵 반", "milk"),
        ("소금 적당히", "salt"),
    ],
)
def test_trailing_quantity_is_ignored(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize("name", ["블루베리잼", "소라", "멍게", "율무", "고추참치", "김가루", "저지방우유", "펜네"])
def test_product_that_a_shop_sells_separately_keeps_its_name(name):
    assert match_food(name).name_ko == name


@pytest.mark.parametrize("name", ["맛술 또는 청주", "맛술/청주", "맛술or청주", "mirin or sake"])
def test_first_alternative_is_the_food(name):
    assert get_food_id(name) == "cooking_wine"


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("쇠고기 안심", "beef_tenderloin"),
        ("닭다릿살", "chicken_thigh"),
        ("사과쥬스", "apple_juice"),
        ("에벤탈치즈", "swiss_cheese"),
        ("양파 파우더", "onion_powder"),
        ("밀가루 중력분", "flour"),
        ("Radishes", "red_radish"),
        ("walnut", "walnuts"),
        ("tumeric", "turmeric"),
        ("통조림 고등어", "canned_mackerel"),
        ("gochugaru", "gochugaru"),
    ],
)
def test_spelling_variant_matches(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [("파", "green_onion"), ("양파", "onion"), ("고추", "green_chili"), ("고추장", "gochujang"), ("생강", "ginger")],
)
def test_name_inside_another_name_keeps_its_own_food(name, expected_id):
    assert get_food_id(name) == expected_id


@pytest.mark.parametrize(
    "name",
    [
        *(
            "비법 육수",
            "양념장",
            "딸기 우유",
            "바나나맛우유",
            "고추장불고기",
            "간장게장",
            "콩잎",
            "식용색소",
            "커스터드",
        ),
        *("mustard oil", "rose water", "banana flour", "lime leaves", "garlic bread", "", "다진"),
        *("제로 사이다", "카카오 버터", "custard", "caramelized onions", "breaded shrimp", "root beer"),
    ],
)
def test_unknown_food_has_no_match(name):
    assert match_food(name) is None


@pytest.mark.parametrize(
    "name", [unicodedata.normalize("NFD", "다진 마늘"), "다진\u3000마\u200b늘\r\n", "🧄마늘", "ＧＡＲＬＩＣ"]
)
def test_unicode_form_and_spacing_are_ignored(name):
    assert get_food_id(name) == "garlic"


def test_sentence_that_ends_in_a_food_has_no_match():
    assert match_food("오늘은 날씨가 좋아서 아침 일찍 시장에 가서 한참 고르다가 겨우 사온 마늘") is None


@pytest.mark.parametrize("name", ["생" * 8 + "용" * 40, " ".join(["생용생용생용생용"] * 10)])
def test_name_made_of_modifiers_needs_a_bounded_number_of_lookups(monkeypatch, name):
    keys = []
    monkeypatch.setattr("sokuri.foods.matching.find_alias", keys.append)

    match_food(name)

    assert len(keys) <= MAX_KEY_COUNT


def test_prefix_is_not_skipped_after_the_last_lookup():
    assert match_food("생" * MAX_KEY_COUNT + "딸기고추장") is None


@given(st.text(max_size=200) | st.text("생간건용감마늘파 ()/,1", max_size=100))
def test_any_text_gives_a_food_of_the_table_or_none(name):
    assert get_food_id(name) in (None, *get_foods())
