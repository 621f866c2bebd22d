import pytest

from sokuri.extraction.document import Origin
from tests.extraction.helpers import extract_text

GROCERIES = "목살 1kg\n달걀 30개\n두부 2모\n\n목살은 썰어서 냉동해 주세요\n두부는 물에 담가 주세요"
TABLE_COOKING = "철판에 곱창, 부추, 양파를 올려 구워 줍니다\n\n마지막에 밥과 김치를 넣고 볶아 줍니다"


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("이번 주 장보기", GROCERIES),
        ("", f"마트 하울\n\n{GROCERIES}"),
        ("왕십리 곱창 맛집 웨이팅 후기", TABLE_COOKING),
        ("왕십리 노포", f"곱창 1인분 19,000원\n17:00 - 23:30\n\n{TABLE_COOKING}"),
        ("", "아침: 바나나 1개, 우유 200ml\n저녁: 고구마 2개, 달걀 2개\n내일은 닭가슴살을 구워 둘게요"),
        ("What I eat in a day", "2 eggs\n1 bagel\n1 apple\n\nSlice the apple and add it to your lunch box."),
        ("꿀 비누 만들기", "재료\n꿀 1큰술\n올리브유 2큰술\n\n1. 녹인다\n2. 틀에 붓는다"),
    ],
)
def test_rejects_text_about_food_without_recipe(title, text):
    assert not extract_text(text, title=title).is_complete


def test_rejects_speech_about_storing_food():
    speech = "대파는 씻어서 통에 담아 주세요 양파는 껍질을 벗겨 주세요 마늘은 다져서 얼려 줍니다"

    assert not extract_text(speech, Origin.SPEECH, title="냉장고 정리").is_complete


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("장보기 브이로그", "두부 1모\n간장 2큰술\n대파 1대\n\n두부를 구워 간장에 조려요"),
        ("장보기 브이로그", f"재료\n{GROCERIES}"),
        ("맛집 웨이팅 없이 식당 맛 내는 곱창볶음 레시피", TABLE_COOKING),
    ],
    ids=["spoon measure", "ingredient heading", "recipe in title"],
)
def test_keeps_recipe_that_mentions_another_subject(title, text):
    assert extract_text(text, title=title).is_complete
