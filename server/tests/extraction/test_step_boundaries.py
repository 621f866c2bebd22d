import pytest

from tests.extraction.helpers import extract_text, format_ingredients

LIST = "재료\n감자 2개\n양파 1개\n간장 2큰술\n\n"
ACTIONS = ["감자 썰기", "양파 볶기", "간장 넣고 조리기"]
SECOND_LIST = "오이 1개, 식초 1큰술, 설탕 1큰술\n1. 오이를 썬다\n2. 모두 섞는다"


@pytest.mark.parametrize("arrow", [" → ", " -> ", " > ", "➡️"])
def test_splits_chain_of_actions(arrow):
    assert extract_text(LIST + arrow.join(ACTIONS)).steps == ACTIONS


def test_keeps_numbered_chain_as_one_step():
    assert len(extract_text(f"{LIST}1. {' → '.join(ACTIONS)}\n2. 그릇에 담기").steps) == 2


def test_splits_only_paragraph_into_instructions():
    sentences = ["감자를 썹니다.", "양파를 볶습니다.", "간장에 조립니다."]

    assert extract_text(LIST + " ".join(sentences)).steps == sentences


def test_separates_english_list_from_instructions_on_same_line():
    recipe = extract_text("so good!! ingredients: 2 eggs, 1 cup rice, scallions. fry the eggs and add the rice")

    assert format_ingredients(recipe.ingredients) == "eggs 2, rice 1 cup, scallions"
    assert recipe.steps == ["fry the eggs and add the rice"]


@pytest.mark.parametrize(
    ("ending", "step_count"),
    [
        ("그릇에 담고 깨를 뿌려 주세요", 3),
        ("깨를 뿌려요", 3),
        ("저는 깨를 뿌렸어요", 2),
        ("남은 건 얼려 두니 든든해요", 2),
    ],
)
def test_keeps_only_directions_after_completion(ending, step_count):
    text = f"{LIST}감자를 썰어 주세요\n\n간장에 조리면 완성\n\n{ending}"

    assert len(extract_text(text).steps) == step_count


def test_drops_opening_remark_of_post_without_list():
    text = "알람을 끄고 한참 누워 있었음\n\n감자 2개를 썰어 줌\n\n양파 1개랑 간장 2큰술 넣고 조림"

    assert extract_text(text).steps[0] == "감자 2개를 썰어 줌"


def test_keeps_narrated_step_only_between_instructions():
    paragraphs = ["감자를 썰어 주세요", "양파는 5분 볶아줬네요", "간장에 조려 주세요", "깨를 뿌리니 예쁘더라고요"]

    assert extract_text(LIST + "\n\n".join(paragraphs)).steps == paragraphs[:3]


def test_drops_translation_on_line_of_step():
    text = f"{LIST}1. 감자를 썰어요 Cut the potatoes\n2. 간장에 조려요. Braise in soy sauce."

    assert extract_text(text).steps == ["감자를 썰어요", "간장에 조려요."]


def test_keeps_first_step_that_has_no_verb():
    assert extract_text(f"{LIST}1. 양파 슬라이스\n2. 간장에 조리기").steps == ["양파 슬라이스", "간장에 조리기"]


def test_reads_sentences_after_timestamps_as_steps():
    text = f"{LIST}0:00 인트로\n0:20 감자를 썰어요\n1:05 간장에 조려요"

    assert extract_text(text).steps == ["감자를 썰어요", "간장에 조려요"]


def test_joins_line_that_ends_in_unit_abbreviation():
    text = "Melt 2 tbsp butter.\nAdd 1 cup milk and 1/2 lb.\nCheddar cheese.\nStir until smooth."

    assert format_ingredients(extract_text(text).ingredients) == "butter 2 tbsp, milk 1 cup, Cheddar cheese 0.5 lb"


def test_keeps_condition_with_its_instruction():
    step = "간이 모자란다 싶으면 소금을 넣어 주세요."

    assert extract_text(LIST + step).steps == [step]


@pytest.mark.parametrize(("title", "ingredient_count"), [("오이무침", 3), ("오이 소스", 6)])
def test_reads_first_of_several_dishes_but_all_parts_of_one(title, ingredient_count):
    text = f"감자조림\n{LIST}1. 감자를 썬다\n2. 간장에 조린다\n\n{title}\n재료\n{SECOND_LIST}"

    assert len(extract_text(text).ingredients) == ingredient_count


@pytest.mark.parametrize(
    "steps",
    [
        ["감자 썰고", "양파랑 같이 볶고", "간장 넣고 조리면 끝"],
        ["믹싱 10분", "1차 발효 50분", "휴지 20분", "180도 12분 굽기"],
    ],
)
def test_reads_each_terse_line_as_step(steps):
    assert extract_text(LIST + "\n".join(steps)).steps == steps


def test_reads_english_steps_without_verbs():
    steps = ["Oven to 375°F.", "Slice the potatoes.", "Onto a tray with the oil.", "Roast 30 min."]

    assert extract_text("2 potatoes\n1 tbsp oil\n1 tsp salt\n\n" + "\n".join(steps)).steps == steps


@pytest.mark.parametrize("template", ["{0}- {1}", "{0}. {0}. {1}"])
def test_removes_number_of_step(template):
    text = "\n".join(template.format(number, action) for number, action in enumerate(ACTIONS, 1))

    assert extract_text(LIST + text).steps == ACTIONS


def test_splits_line_at_numbers_without_punctuation():
    steps = ["감자를 썬다. 물에 헹군다.", "양파를 볶는다.", "간장에 조린다."]

    assert extract_text(f"{LIST}만들기 1 {steps[0]} 2 {steps[1]} 3 {steps[2]}").steps == steps


def test_drops_copy_of_numbered_steps():
    numbered = "\n".join(f"{number}. {action}" for number, action in enumerate(ACTIONS, 1))

    assert extract_text(f"{LIST}{numbered}\n\n한눈에 보기\n{numbered}").steps == ACTIONS


def test_reads_numbers_with_comma_as_steps():
    assert extract_text(f"{LIST}1,감자 썰기\n2, 양파 볶기\n3, 간장 넣고 조리기").steps == ACTIONS
