"""Everyday dishes, written in spoons and pieces, against the usual range of kcal per serving."""

import re

import pytest

from sokuri.foods.nutrition import Portion, compute_nutrition

# "두부 0.5모", "후추 약간"
PORTION = re.compile(r"(?P<name>\S+) (?P<amount>[\d.]*)(?P<unit>\S+)")

# name: (servings, minimum kcal, maximum kcal, ingredients)
DISHES = {
    "김치찌개": (3, 250, 450, "김치 0.25포기, 목살 200g, 두부 0.5모, 양파 0.5개, 고춧가루 1큰술, 물 3컵"),
    "된장찌개": (2, 130, 300, "된장 2큰술, 두부 0.5모, 애호박 0.3개, 감자 1개, 국물멸치 10마리, 다시마 2장"),
    "순두부찌개": (2, 200, 400, "순두부 1봉, 바지락 1봉, 달걀 1개, 고추기름 2큰술, 고춧가루 1큰술, 대파 0.5대"),
    "미역국": (4, 70, 200, "건미역 2줌, 양지 150g, 참기름 1큰술, 국간장 2큰술, 다진마늘 1작은술, 물 7컵"),
    "제육볶음": (4, 280, 550, "앞다리살 1근, 양파 1개, 고추장 3큰술, 간장 2큰술, 설탕 2큰술, 식용유 1큰술"),
    "불고기": (4, 300, 550, "불고기감 1근, 양파 1개, 간장 6큰술, 설탕 2큰술, 배 0.25개, 참기름 2큰술, 후추 약간"),
    "닭볶음탕": (4, 400, 700, "닭 1마리, 감자 2개, 당근 0.5개, 양파 1개, 고추장 2큰술, 간장 5큰술, 설탕 2큰술"),
    "닭튀김": (4, 450, 800, "닭 1마리, 튀김가루 1컵, 식용유 1L, 소금 약간"),
    "김치볶음밥": (1, 500, 800, "밥 1공기, 김치 1컵, 달걀 1개, 식용유 1큰술, 참기름 1작은술, 김가루 약간"),
    "비빔밥": (1, 500, 800, "밥 1공기, 콩나물 1줌, 시금치 1줌, 당근 0.2개, 달걀 1개, 고추장 1큰술, 참기름 1큰술"),
    "김밥": (2, 400, 650, "밥 2공기, 김 2장, 햄 2줄, 단무지 2줄, 맛살 2줄, 달걀 2개, 참기름 2작은술"),
    "떡볶이": (2, 400, 700, "떡볶이떡 2컵, 어묵 2장, 고추장 2큰술, 설탕 2큰술, 대파 1대, 멸치육수 2컵"),
    "잡채": (4, 200, 400, "당면 2줌, 돼지등심 100g, 시금치 0.5단, 당근 0.5개, 간장 4큰술, 설탕 2큰술, 참기름 2큰술"),
    "비빔국수": (1, 450, 700, "소면 1인분, 오이 0.3개, 고추장 1큰술, 설탕 1큰술, 식초 1큰술, 참기름 1작은술"),
    "김치전": (2, 350, 600, "김치 1.5컵, 부침가루 1컵, 물 1컵, 식용유 3큰술"),
    "달걀말이": (2, 150, 280, "달걀 4개, 대파 0.2대, 당근 약간, 소금 2꼬집, 식용유 1큰술"),
    "콩나물무침": (4, 40, 110, "콩나물 1봉, 국간장 1큰술, 다진마늘 1작은술, 참기름 1큰술, 통깨 약간"),
    "고등어조림": (3, 200, 420, "고등어 1마리, 무 2토막, 양파 0.5개, 간장 4큰술, 고춧가루 2큰술, 설탕 1큰술"),
    "carbonara": (2, 600, 950, "spaghetti 7oz, bacon 4slices, eggs 2pieces, parmesan 0.5cup, pepper 1pinch"),
    "pancakes": (4, 250, 450, "flour 1.5cups, milk 1.25cups, egg 1piece, butter 3tbsp, sugar 1tbsp, salt 1pinch"),
}


def parse_portion(text):
    match = PORTION.fullmatch(text)
    return Portion(match["name"], float(match["amount"]) if match["amount"] else None, unit=match["unit"])


@pytest.mark.parametrize(("servings", "minimum_kcal", "maximum_kcal", "ingredients"), DISHES.values(), ids=DISHES)
def test_kcal_per_serving_is_plausible(servings, minimum_kcal, maximum_kcal, ingredients):
    nutrition = compute_nutrition([parse_portion(text) for text in ingredients.split(", ")])

    assert nutrition.is_complete
    assert minimum_kcal <= nutrition.kcal_total / servings <= maximum_kcal
