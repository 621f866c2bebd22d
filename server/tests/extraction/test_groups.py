import pytest

from tests.extraction.helpers import extract_text, format_ingredients

MAIN_LIST = "■ 재료\n감자 2개\n당근 1개"
SAUCE = "간장 2큰술\n설탕 1큰술"
STEPS = "감자를 썰어 주세요\n\n양념에 조려 주세요"
ALL_INGREDIENTS = "감자 2 개, 당근 1 개, 간장 2 큰술, 설탕 1 큰술"


def extract_paragraphs(*paragraphs):
    return extract_text("\n\n".join(paragraphs))


def test_reads_group_whose_heading_has_remark():
    remarks = "둘이 먹기 좋은 양이에요.\n햇감자라서 더 맛있었어요."
    recipe = extract_paragraphs(MAIN_LIST, remarks, f"[조림장] 이 비율이면 실패가 없어요.\n{SAUCE}")

    assert [item.group for item in recipe.ingredients] == ["", "", "조림장", "조림장"]


def test_reads_name_with_bullet_of_headings_as_group():
    recipe = extract_paragraphs(MAIN_LIST, f"■ 단짠맛\n물 넣고 재면 반 컵쯤 되는 양\n{SAUCE}", STEPS)

    assert [item.group for item in recipe.ingredients] == ["", "", "단짠맛", "단짠맛"]


@pytest.mark.parametrize("separator", [" ", "\n"])
def test_keeps_direction_above_entries_as_step_without_them(separator):
    recipe = extract_paragraphs(MAIN_LIST, f"[양념장]{separator}볼에 모두 섞어 주세요\n{SAUCE}", STEPS)

    assert format_ingredients(recipe.ingredients) == ALL_INGREDIENTS
    assert recipe.steps == ["볼에 모두 섞어 주세요", "감자를 썰어 주세요", "양념에 조려 주세요"]


def test_continues_list_at_food_of_earlier_group():
    recipe = extract_paragraphs(MAIN_LIST, "■ 고명\n깻잎 2장\n색이 고운 게 좋아요\n당근 20g\n통깨 1큰술", STEPS)

    assert [item.name for item in recipe.ingredients] == ["감자", "당근", "깻잎", "당근", "통깨"]


@pytest.mark.parametrize(
    "legend",
    [
        "큰술: tablespoon(15ml)",
        "1컵(cup) = 180ml",
        "(Tbsp: 큰술, tsp: 작은술)",
        "미림 = 맛술",
        "꿀 1큰술 = 물엿 2큰술",
    ],
)
def test_ignores_legend_below_list(legend):
    recipe = extract_paragraphs(f"{MAIN_LIST}\n{SAUCE}", legend, STEPS)

    assert format_ingredients(recipe.ingredients) == ALL_INGREDIENTS


def test_reads_equivalence_within_list_as_entry():
    recipe = extract_paragraphs(f"{MAIN_LIST}\n{SAUCE} = 꿀 2큰술", STEPS)

    assert format_ingredients(recipe.ingredients) == ALL_INGREDIENTS
