import pytest

from sokuri.extraction.document import Origin
from tests.extraction.helpers import extract_text, format_ingredients

CASSEROLE_STEPS = [
    "Make cheese sauce: 2 Tbsp. butter, 1/4 cup flour,\n2 cups milk. Stir in 1/2 lb.\nCheddar cheese and\nheat.",
    "Pour over the noodles and\nbake 25 min.",
]
CASSEROLE = "\n".join(["Noodle Casserole", "1 lb. noodles, boiled", "", *CASSEROLE_STEPS])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (CASSEROLE, "noodles 1 lb, butter 2 Tbsp, flour 0.25 cup, milk 2 cups, Cheddar cheese 0.5 lb"),
        (
            "Whisk 2 eggs with 1 Tbsp.\nhoney. Add 2\ncups rice and 1/2 cup\nmilk. Bake 40 min.",
            "eggs 2, honey 1 Tbsp, rice 2 cups, milk 0.5 cup",
        ),
        (
            "Cream 1 cup butter and 1 cup brown\nsugar. Fold in 2 cups\nFlour. Bake 12 min.",
            "butter 1 cup, brown sugar 1 cup, Flour 2 cups",
        ),
    ],
)
def test_reads_amounts_in_wrapped_sentences(text, expected):
    assert format_ingredients(extract_text(text, Origin.PHOTO_TEXT).ingredients) == expected


def test_joins_wrapped_sentences_into_steps():
    assert extract_text(CASSEROLE, Origin.PHOTO_TEXT).steps == [step.replace("\n", " ") for step in CASSEROLE_STEPS]


def test_does_not_join_list_to_instruction_above_it():
    recipe = extract_text(
        "Preheat the oven to 350\n2 eggs\n1 cup flour\n1 cup milk\nWhisk and bake.", Origin.PHOTO_TEXT
    )

    assert format_ingredients(recipe.ingredients) == "eggs 2, flour 1 cup, milk 1 cup"
