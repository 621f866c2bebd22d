import pytest

from sokuri.extraction.document import Origin
from tests.extraction.helpers import extract_text, format_ingredients

OPENING = "감자 두 개 양파 한 개 당근 한 개를 썰어 주세요"


def extract_speech(text):
    return extract_text(text, Origin.SPEECH)


def test_ends_step_at_each_casual_command():
    cues = ["햄 반 캔 잘게 썰어", "팬에 버터 녹이고", "햄이랑 밥 넣고 볶아", "그릇에 꾹 눌러 담아"]

    assert extract_speech("\n".join(cues)).steps == [cues[0], f"{cues[1]} {cues[2]}", cues[3]]


def test_ends_step_at_each_subtitle_in_note_form():
    cues = ["두부는 으깨서 준비", "부추 한 줌 채 썰기", "달걀 넣고 섞어주기", "노릇하게 굽기"]

    assert extract_speech("\n".join(cues)).steps == cues


def test_reads_english_narration():
    sentences = ["I'm slicing two carrots.", "We're chopping the garlic.", "The butter goes in the pan."]

    assert extract_speech(" ".join([*sentences, "I'm loving this."])).steps == sentences


def test_joins_polite_cue_that_breaks_after_verb():
    cues = [OPENING, "냄비에 물을 부어", "주세요", "소금도", "조금 넣어 줍니다"]

    assert extract_speech("\n".join(cues)).steps[1] == "냄비에 물을 부어 주세요"


def test_splits_long_sentence_between_clauses():
    first = "냄비에 들기름 한 스푼 두르고 불린 미역을 넣어서 색이 진해질 때까지 볶아 주다가 국간장이랑 물을 붓고"
    second = "뚜껑 덮어서 약불로 20분 끓여 주세요"

    assert extract_speech(f"{first} {second}").steps == [first, second]


@pytest.mark.parametrize(
    "sentence", ["한 번 뒤집어 줄게요", "먹기 좋게 자른다", "양념은 간장 두 스푼 설탕 한 스푼이에요"]
)
def test_keeps_direction_without_food_or_without_verb(sentence):
    assert extract_speech(f"{OPENING} {sentence}").steps == [OPENING, sentence]


@pytest.mark.parametrize("remark", ["밥에 올려서 먹어 볼게요", "저는 설탕은 안 넣습니다", "내일은 국을 끓여야겠어요"])
def test_drops_remark_with_cooking_verb(remark):
    assert extract_speech(f"{OPENING} {remark}").steps == [OPENING]


@pytest.mark.parametrize(
    "sentence",
    [
        "버섯을 넣으셔도 됩니다",
        "버섯이나 가지를 넣으셔도 됩니다",
        "콜라 넣는 분들도 있어요",
        "콜라 한 잔 마실게요",
        "깻잎에 싸서 먹어 볼게요",
        "이대로 구우면 맥주 도둑이에요",
    ],
)
def test_ignores_food_that_is_not_used(sentence):
    assert [item.name for item in extract_speech(f"{OPENING} {sentence}").ingredients] == ["감자", "양파", "당근"]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("간장 셋 식초 둘 설탕 하나 넣어 주세요", "간장 3, 식초 2, 설탕 1"),
        ("간장, 식초, 설탕을 각각 한 스푼씩 넣어 주세요", "간장 1 스푼, 식초 1 스푼, 설탕 1 스푼"),
        ("Chop 1 medium onion, 2 carrots and some celery.", "onion 1, carrots 2, celery"),
        ("대파를 볶다가 간장 설탕 각각 한 스푼 넣어요", "대파, 간장 1 스푼, 설탕 1 스푼"),
        ("양념은 간장 두 스푼 설탕 한 스푼 후추 약간이에요", "간장 2 스푼, 설탕 1 스푼, 후추"),
    ],
)
def test_reads_dictated_amounts(sentence, expected):
    assert format_ingredients(extract_speech(sentence).ingredients) == expected


@pytest.mark.parametrize(("sentence", "servings"), [("오늘은 2인분입니다", 2), ("소면 1인분을 삶아요", None)])
def test_distinguishes_servings_from_amount(sentence, servings):
    assert extract_speech(f"{OPENING} {sentence}").servings == servings


@pytest.mark.parametrize(
    "aside",
    [
        "Grab a bag of their coffee from the link in my bio.",
        "Put it in the rice cooker.",
        "Add whichever brand is cheap.",
    ],
)
def test_ignores_food_name_in_aside(aside):
    recipe = extract_speech(f"Chop 1 onion and 2 carrots. {aside} Fry them in 1 tbsp of this butter.")

    assert format_ingredients(recipe.ingredients) == "onion 1, carrots 2, butter 1 tbsp"
