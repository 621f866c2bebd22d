import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sokuri.products.brand_matching import match_brand
from sokuri.products.brands import get_brands


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("씨제이", "CJ"), ("제일제당", "CJ"), ("ottogi", "오뚜기"), ("종가집", "종가"), ("Lee Kum Kee", "이금기")],
)
def test_alias_is_recognized(text, expected_name):
    assert match_brand(text).name == expected_name


@pytest.mark.parametrize(
    "text",
    [
        "OTTOGI",
        "ｏｔｔｏｇｉ",
        " 오 뚜 기 ",
        "오뚜\u200b기",
        "(주)오뚜기",
        "㈜오뚜기",
        unicodedata.normalize("NFD", "오뚜기"),
    ],
)
def test_case_spacing_and_unicode_form_are_ignored(text):
    assert match_brand(text).name == "오뚜기"


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("오뚝이", "오뚜기"), ("헤찬들", "해찬들"), ("풀무윈", "풀무원"), ("otogi", "오뚜기"), ("sempoi", "샘표")],
)
def test_small_typo_is_corrected(text, expected_name):
    assert match_brand(text).name == expected_name


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("해찬", "해찬들"), ("청정ㅇ", "청정원"), ("오뚝", "오뚜기"), ("pulm", "풀무원")],
)
def test_partly_typed_name_is_completed(text, expected_name):
    assert match_brand(text).name == expected_name


@pytest.mark.parametrize(("text", "expected_name"), [("ottoogee", "오뚜기"), ("meonsarang", "면사랑")])
def test_romanization_of_vowels_may_vary(text, expected_name):
    assert match_brand(text).name == expected_name


@pytest.mark.parametrize("preferred_name", ["삼호어묵", "삼양"])
def test_ambiguous_prefix_prefers_a_brand_that_makes_the_ingredient(preferred_name):
    assert match_brand("삼", [preferred_name]).name == preferred_name


def test_exact_name_beats_a_preferred_longer_name():
    assert match_brand("삼양", ["삼양사"]).name == "삼양"


@pytest.mark.parametrize(("text", "expected_name"), [("순창", "청정원"), ("순창궁", "해표"), ("행복한콩", "CJ")])
def test_product_line_resolves_to_its_brand(text, expected_name):
    assert match_brand(text).name == expected_name


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("해찬들 고추장", "해찬들"),
        ("오뚜기 제품", "오뚜기"),
        ("백설표", "백설"),
        ("CJ 백설", "백설"),
        ("대상청정원", "청정원"),
    ],
)
def test_brand_is_found_at_the_start_of_a_phrase(text, expected_name):
    assert match_brand(text).name == expected_name


@pytest.mark.parametrize("text", ["", "!!", "ㅇ", "곰곰", "삼립", "노브랜드", "돌산갓", "mondelez", "hello"])
def test_unlisted_name_is_not_mistaken_for_a_brand(text):
    assert match_brand(text) is None


def test_every_spelling_resolves_to_its_own_brand():
    brands = get_brands().values()

    assert [spelling for brand in brands for spelling in brand.spellings if match_brand(spelling) != brand] == []


@given(st.text(max_size=100))
def test_any_text_gives_a_listed_brand_or_none(text):
    assert match_brand(text) in [None, *get_brands().values()]
