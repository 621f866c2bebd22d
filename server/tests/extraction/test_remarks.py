import pytest

from tests.extraction.helpers import extract_text

KOREAN_LIST = "재료\n감자 2개\n양파 1개\n간장 2큰술"
KOREAN_STEPS = ["감자를 썰어 주세요", "양파를 볶아 주세요", "간장에 조려 주세요"]
ENGLISH_LIST = "Ingredients\n1 cup rice\n2 eggs\n1 tbsp butter"
ENGLISH_STEPS = ["Rinse the rice.", "Melt the butter.", "Stir in the eggs."]
KOREAN_REMARKS = [
    "감자는 오래 볶으면 식감이 푸석해요",
    "양파를 넣으면 단맛이 살아나요",
    "감자는 너무 작게 썰면 부서지잖아요",
    "감자는 삶으면 비타민이 줄어든다고 해요",
    "간장에 조려서 그 맛을 잊을 수가 없어요",
]


def extract_steps(*paragraphs):
    return extract_text("\n\n".join(paragraphs)).steps


@pytest.mark.parametrize("remark", KOREAN_REMARKS)
def test_drops_remark_before_first_step(remark):
    assert extract_steps(KOREAN_LIST, remark, *KOREAN_STEPS) == KOREAN_STEPS


@pytest.mark.parametrize("remark", KOREAN_REMARKS)
def test_drops_remark_after_last_step(remark):
    assert extract_steps(KOREAN_LIST, *KOREAN_STEPS, remark) == KOREAN_STEPS


def test_joins_remark_between_steps_to_previous_step():
    first, *others = KOREAN_STEPS
    remark = KOREAN_REMARKS[0]

    assert extract_steps(KOREAN_LIST, first, remark, *others) == [f"{first} {remark}", *others]


@pytest.mark.parametrize(
    "step",
    ["약불에서 5분 조리면 국물이 걸쭉해져요", "참기름 1큰술을 두르면 고소해요", "깨는 불을 끄고 뿌리는 게 좋아요"],
)
def test_keeps_statement_that_directs(step):
    assert extract_steps(KOREAN_LIST, *KOREAN_STEPS, step)[-1] == step


def test_keeps_step_with_option_in_parentheses():
    step = "감자를 깎아 주세요. (껍질째 쓰셔도 됩니다.)"

    assert extract_steps(KOREAN_LIST, step, *KOREAN_STEPS)[0] == step


@pytest.mark.parametrize("remark", ["This is so quick to cook on a weeknight.", "Learn how to fry rice at home."])
def test_drops_english_statement_after_last_step(remark):
    assert extract_steps(ENGLISH_LIST, *ENGLISH_STEPS, remark) == ENGLISH_STEPS


def test_keeps_english_step_with_time_and_unlisted_verb():
    first, *others = ENGLISH_STEPS
    steps = [first, "Jiggle the pot for 2 minutes.", *others]

    assert extract_steps(ENGLISH_LIST, *steps) == steps


def test_rejects_article_whose_verbs_only_describe():
    text = "감자와 양파, 당근을 넣고 끓인 이 국은 전국에서 자리를 잡았어요\n\n두부를 부쳐 올리면 한층 깊어지는 그 맛!"

    assert not extract_text(text).is_complete


def test_joins_footnote_to_its_step():
    first, *others = KOREAN_STEPS

    assert len(extract_steps(KOREAN_LIST, f"{first}\n* 싹은 도려내 주세요", *others)) == 3


def test_keeps_korean_step_with_food_and_unlisted_verb():
    first, *others = KOREAN_STEPS
    steps = [first, "감자를 한쪽으로 모아 줍니다", *others]

    assert extract_steps(KOREAN_LIST, *steps) == steps
