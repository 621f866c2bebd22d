import pytest

from sokuri.extraction.layout.flattened import MAX_RESTORED_LINE_COUNT, restore_lines
from tests.extraction.helpers import extract_text, format_ingredients

KOREAN_LIST = "재료: 감자 2개, 양파 1개, 간장 2큰술"
KOREAN_STEPS = ["감자를 납작하게 썰기", "양파는 기름에 볶기", "간장 넣고 10분 조리기"]
ENGLISH_STEPS = ["Rinse the rice", "Melt the butter in a pan", "Stir in the eggs"]


def test_splits_korean_steps_at_emoji():
    text = f"{KOREAN_LIST} 🔪 {KOREAN_STEPS[0]} 🍳 {KOREAN_STEPS[1]} 🔥 {KOREAN_STEPS[2]}"

    assert extract_text(text).steps == KOREAN_STEPS


def test_splits_english_steps_at_emoji():
    steps = [step.lower() for step in ENGLISH_STEPS]

    assert extract_text(f"ingredients: 1 cup rice, 2 eggs, 1 tbsp butter 🍚 {' 🍳 '.join(steps)}").steps == steps


def test_keeps_sentence_whose_emoji_illustrates_food():
    recipe = extract_text("Ingredients: 1 cup rice, 2 eggs, 1 tbsp butter Directions: fry the eggs 🥚 with the rice")

    assert recipe.steps == ["fry the eggs with the rice"]


@pytest.mark.parametrize(
    "entries",
    [
        "1 cup rice 2 eggs 1 tbsp butter",
        "• 1 cup rice • 2 eggs • 1 tbsp butter",
        "- 1 cup rice - 2 eggs - 1 tbsp butter",
        "1 cup rice (or 200 g) 2 eggs 1 tbsp butter",
    ],
)
def test_splits_english_list_without_commas(entries):
    recipe = extract_text(f"Lunch in ten minutes! INGREDIENTS {entries} METHOD {' '.join(ENGLISH_STEPS)}")

    assert format_ingredients(recipe.ingredients) == "rice 1 cup, eggs 2, butter 1 tbsp"


def test_splits_list_whose_names_precede_amounts():
    recipe = extract_text("Ingredients: Rice 200g Butter 1 tbsp Milk 50 ml Directions: Boil the rice in the milk")

    assert format_ingredients(recipe.ingredients) == "Rice 200 g, Butter 1 tbsp, Milk 50 ml"


def test_separates_foods_without_amounts():
    recipe = extract_text("Ingredients: 2 eggs Olive oil Black pepper 1 cup rice Directions: Fry it all in a wide pan")

    assert format_ingredients(recipe.ingredients) == "eggs 2, Olive oil, Black pepper, rice 1 cup"


def test_starts_step_at_capitalized_verb():
    assert extract_text(f"1 cup rice 2 eggs 1 tbsp butter {' '.join(ENGLISH_STEPS)}").steps == ENGLISH_STEPS


@pytest.mark.parametrize("gap", ["  ", " \u200b "])
def test_reads_wide_gap_as_line_break(gap):
    text = gap.join(["오늘 저녁 반찬", "재료", "감자", "양파", "간장 2큰술", "만드는 법", *KOREAN_STEPS])

    assert format_ingredients(extract_text(text).ingredients) == "감자, 양파, 간장 2 큰술"


def test_keeps_wide_gaps_of_text_with_line_breaks():
    step = "Rinse the rice.  Drain it.  Melt the butter.  Stir in the rice."

    assert len(extract_text(f"1 cup rice\n2 eggs\n1 tbsp butter\n\n1. {step}\n2. Add the eggs.").steps) == 2


def test_keeps_line_with_too_many_parts():
    text = " ".join(["• 1 cup flour"] * (MAX_RESTORED_LINE_COUNT + 1))

    assert restore_lines(text) == [text]
