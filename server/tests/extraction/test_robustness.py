import json
import math
import subprocess
import sys
import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sokuri.extraction.document import Origin
from sokuri.extraction.normalization import MAX_TEXT_LENGTH
from sokuri.extraction.pages import parse_page
from sokuri.extraction.recipe import extract_recipe
from tests.extraction.helpers import SAMPLE_DIRECTORY, extract_text, parse_ingredients, read_sample

FULL_WIDTH = {code_point: code_point + 0xFEE0 for code_point in range(ord("!"), ord("~") + 1)}
ENCODINGS = {
    "crlf": lambda text: text.replace("\n", "\r\n"),
    "cr": lambda text: text.replace("\n", "\r"),
    "nfd": lambda text: unicodedata.normalize("NFD", text),
    "full_width": lambda text: text.translate(FULL_WIDTH),
    "zero_width": lambda text: "\ufeff" + "\u200b".join(text),
    "no_break_spaces": lambda text: text.replace(" ", "\xa0"),
    "extra_spaces": lambda text: text.replace(" ", "  ").replace("\n", " \n\t"),
    "extra_empty_lines": lambda text: text.replace("\n\n", "\n\n\n\n"),
}
TOKENS = [
    *["간장", "양파", "닭", "salt", "onion", "재료", "만드는 법", "Ingredients", "팁", "양념", "김치찌개", "2인분"],
    *["1", "0", "1/2", "1/0", "½", "1,200", "한", "반", "큰술", "g", "cup", "약간", "각", "each", "or", "large"],
    *["넣고", "썰어요", "add", "1.", "①", *"()[]:,+/~-#.*", " ", " ", " ", "\n", "\n", "\n\n"],
]
RECIPE_LIKE_TEXT = st.lists(st.sampled_from(TOKENS), max_size=60).map("".join)
TAGS = ["<p>", "</p>", "<ol>", "</ol>", "<li>", "<td>", "</td>", "<br>", "<!--", "<script>", '<div id="postViewArea">']
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.sampled_from(["text", "itemListElement"]), children),
    max_leaves=8,
)


def assert_well_formed(ingredients):
    for ingredient in ingredients:
        assert ingredient.name.strip()
        assert ingredient.amount is None or 0 <= ingredient.amount < math.inf
        assert ingredient.amount_max is None or ingredient.amount_max > ingredient.amount


@pytest.mark.parametrize("encoding", ENCODINGS)
def test_encoding_does_not_change_result(encoding):
    texts = [path.read_text("utf-8") for path in sorted(SAMPLE_DIRECTORY.iterdir())]

    assert [extract_text(ENCODINGS[encoding](text)) for text in texts] == [extract_text(text) for text in texts]


@given(RECIPE_LIKE_TEXT | st.text(), st.sampled_from(Origin))
def test_any_text_gives_well_formed_recipe(text, origin):
    recipe = extract_text(text, origin, title=text)

    assert_well_formed(recipe.ingredients)
    assert all(step.strip() for step in recipe.steps)


@given(RECIPE_LIKE_TEXT)
def test_any_ingredient_field_gives_well_formed_ingredients(text):
    assert_well_formed(parse_ingredients(text))


@given(RECIPE_LIKE_TEXT)
def test_names_come_from_text(text):
    for ingredient in extract_text(text).ingredients:
        assert set(filter(str.isalpha, ingredient.name)) <= set(text)


@given(st.lists(st.sampled_from(TAGS + TOKENS) | st.text(max_size=3), max_size=40).map("".join))
def test_any_html_gives_well_formed_recipe(html):
    assert_well_formed(extract_recipe(parse_page(html, "")).ingredients)


@given(st.dictionaries(st.sampled_from(["name", "recipeYield", "recipeIngredient", "recipeInstructions"]), JSON_VALUES))
def test_any_json_ld_gives_well_formed_recipe(fields):
    html = f'<script type="application/ld+json">{json.dumps({"@type": "Recipe", **fields})}</script>'

    assert_well_formed(extract_recipe(parse_page(html, "")).ingredients)


def test_ignores_text_beyond_length_limit():
    padding = "\n" * MAX_TEXT_LENGTH

    assert extract_text(padding + read_sample("caption_two_components")).ingredients == []


def test_import_loads_no_language_model():
    script = (
        "import sys, sokuri.extraction.recipe, sokuri.extraction.morphology as morphology;"
        "print(morphology.get_analyzer.cache_info().currsize, 'ingredient_parser' in sys.modules)"
    )

    completed = subprocess.run([sys.executable, "-c", script], capture_output=True, text=True, check=True)

    assert completed.stdout == "0 False\n"
