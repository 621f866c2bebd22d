import pytest

from tests.extraction.helpers import extract_text, format_ingredients, parse_ingredients

KOREAN_STEPS = "1. 감자를 썬다\n2. 간장에 조린다"
ENGLISH_STEPS = "1. Rinse the rice\n2. Stir in the eggs"


def extract_ingredients(*lines):
    return format_ingredients(extract_text("\n".join(lines)).ingredients)


@pytest.mark.parametrize(
    "line",
    [
        "재료: 감자 2개, 양파, 간장 2큰술 정도만 있으면 됩니다.",
        "재료는 감자 2개, 양파, 간장 2큰술입니다.",
        "재 료 : 감자 2개, 양파, 간장 2큰술",
        "재료: 감자 2개, 양파, (매운 고추를 넣어도 좋아요), 간장 2큰술",
    ],
)
def test_reads_only_entries_of_headed_line(line):
    assert extract_ingredients(line, KOREAN_STEPS) == "감자 2 개, 양파, 간장 2 큰술"


@pytest.mark.parametrize("separator", [": ", " - ", " ... "])
def test_reads_sentence_after_entry_as_note(separator):
    (ingredient,) = parse_ingredients(f"감자 2개{separator}햇감자가 제일 맛있어요")

    assert (ingredient.name, ingredient.amount, ingredient.note) == ("감자", 2, "햇감자가 제일 맛있어요")


def test_reads_each_parenthesized_sauce_as_group():
    ingredients = parse_ingredients("두부 1모, 간장 양념(간장 1큰술, 설탕 1큰술), 겨자 소스(연겨자 1큰술, 식초 2큰술)")

    assert [ingredient.group for ingredient in ingredients] == ["", *["간장 양념"] * 2, *["겨자 소스"] * 2]


def test_keeps_headed_list_of_mostly_unknown_foods():
    assert extract_ingredients("[재료]", "꼬들이면, 감자, 마법가루맛", KOREAN_STEPS) == "꼬들이면, 감자, 마법가루맛"


@pytest.mark.parametrize("line", ["잡채 #2", "갓 지은 밥에 맥주 한 잔!"])
def test_drops_line_of_foods_above_heading(line):
    assert extract_ingredients(line, "[재료]", "감자 2개", "간장 2큰술", KOREAN_STEPS) == "감자 2 개, 간장 2 큰술"


@pytest.mark.parametrize("line", ["약 12개 분량", "(계량 : 밥 숟가락, 종이컵)", "조리도구 : 강판"])
def test_drops_legend_below_heading(line):
    assert extract_ingredients("[재료]", line, "감자 2개", "간장 2큰술", KOREAN_STEPS) == "감자 2 개, 간장 2 큰술"


@pytest.mark.parametrize("lines", ["200 g\nrice\n1 tsp.\nsalt\n3\neggs", "200 g rice1 tsp salt\n3 eggs"])
def test_repairs_line_breaks_around_leading_amounts(lines):
    assert extract_ingredients("Ingredients", lines, ENGLISH_STEPS) == "rice 200 g, salt 1 tsp, eggs 3"


def test_reads_title_case_line_above_amounts_as_group():
    text = "\n\n".join(["Ingredients", "1 cup rice", "Crispy Egg Layer", "2 eggs", ENGLISH_STEPS])

    assert [ingredient.group for ingredient in extract_text(text).ingredients] == ["", "Crispy Egg Layer"]


def test_drops_nutrition_section():
    lines = ["Ingredients", "1 cup rice", "2 eggs", "", "Nutritional info", "Sugar 4g"]

    assert extract_ingredients(*lines) == "rice 1 cup, eggs 2"


def test_rejects_search_keywords():
    keywords = "easy rice, best rice, quick fried rice, rice for kids, spicy eggs, easy eggs, viral noodles"

    assert extract_ingredients("My new video is out", keywords) == ""


def test_keeps_acronym_in_list_with_translation():
    translation = "2 potatoes\n1 onion\n2 tbsp soy sauce"

    assert extract_ingredients("재료\n감자 2개\nMSG 1g\n양파 1개\n간장 2큰술", KOREAN_STEPS, translation) == (
        "감자 2 개, MSG 1 g, 양파 1 개, 간장 2 큰술"
    )


def test_finds_unknown_food_before_spoon_measure_in_sentence():
    assert "함초청 1 큰술" in extract_ingredients("감자 2개를 썰어요", "간장 2큰술과 함초청 1큰술 넣고 조려요")


def test_reads_words_between_measure_and_food_as_name():
    lines = ["Whisk 2 eggs.", "Add 60 ml or 1/4 cup of farmhouse milk.", "Fry in 1 tbsp butter."]

    assert extract_ingredients(*lines) == "eggs 2, farmhouse milk 60 ml, butter 1 tbsp"


def test_continues_list_after_line_with_verb():
    lines = ["1 cup rice", "2 eggs", "1 tbsp butter", "boil the eggs first", "1 tsp salt", "", ENGLISH_STEPS]

    assert extract_ingredients(*lines) == "rice 1 cup, eggs 2, butter 1 tbsp, salt 1 tsp"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("4 - Eggs\n2 - Onions", "Eggs 4, Onions 2"), ("1 - Eggs\n2 - Onions", "Eggs, Onions")],
)
def test_reads_dashed_number_as_amount_unless_numbers_count_up(text, expected):
    assert format_ingredients(parse_ingredients(text)) == expected


def test_ends_list_before_foods_of_wrapped_step():
    lines = ["재료", "감자 2개", "간장 2큰술", "", "감자 2개, 간장 2큰술,", "넣고 조려 주세요"]

    assert extract_ingredients(*lines) == "감자 2 개, 간장 2 큰술"


def test_reads_entry_with_verb_after_remark():
    lines = ["재료", "감자 2개", "저는 햇감자를 깎아서 썰어요.", "마늘 20g 다져 주세요.", "간장 2큰술", KOREAN_STEPS]

    assert extract_ingredients(*lines) == "감자 2 개, 마늘 20 g, 간장 2 큰술"


def test_does_not_read_paragraph_of_sentences_as_list():
    paragraph = "오늘의 양념. 간장 2큰술, 설탕 1큰술, 식초 1큰술. 냉장고를 열고 고민 한 번. 끝으로 참기름 1큰술"

    assert "고민" not in extract_ingredients(paragraph, "", "오이 1개를 썰어요.", "", "양념에 무쳐요.")
