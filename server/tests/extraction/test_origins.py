import pytest

from sokuri.extraction.document import Origin, SourceDocument, TextBlock
from sokuri.extraction.recipe import extract_recipe
from tests.extraction.helpers import extract_text, format_ingredients, read_sample


def extract_blocks(**texts_by_origin):
    blocks = [TextBlock(Origin(origin), text) for origin, text in texts_by_origin.items()]
    return extract_recipe(SourceDocument("", blocks))


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        (
            "speech_korean",
            "어묵 4 장, 양파 0.5 개, 식용유, 다진 마늘 1 스푼, 간장 2 스푼, 맛술 1 스푼, 올리고당 1 스푼, 참기름, 통깨",
        ),
        (
            "speech_korean_recognition_errors",
            "두부 1 모, 물 500 ml, 된장 2 숟갈, 애호박, 양파, 고추가루 0.5 숟갈, 대파",
        ),
        (
            "speech_english_unpunctuated",
            "butter 2 tablespoons, minced garlic 4 cloves, shrimp 1 pound, salt, paprika, lemon juice, parsley",
        ),
    ],
)
def test_finds_ingredients_in_speech(name, expected):
    assert format_ingredients(extract_text(read_sample(name), Origin.SPEECH).ingredients) == expected


def test_turns_korean_speech_into_short_steps():
    assert extract_text(read_sample("speech_korean"), Origin.SUBTITLES).steps == [
        "먼저 어묵 네 장을 먹기 좋게 썰어 주시고요",
        "양파 반 개도 채 썰어 줍니다",
        "팬에 식용유를 두르고 다진 마늘 한 스푼 넣어서 볶아 주세요",
        "어묵이랑 양파 넣고 2분 정도 볶다가 간장 두 스푼 맛술 한 스푼 올리고당 한 스푼 넣어 줄게요",
        "마지막으로 참기름이랑 통깨 뿌리면 완성입니다",
    ]


def test_splits_unpunctuated_english_speech_at_verbs():
    assert extract_text(read_sample("speech_english_unpunctuated"), Origin.SPEECH).steps[:3] == [
        "Start by melting two tablespoons of butter in a pan",
        "Add four cloves of minced garlic",
        "Cook for one minute",
    ]


@pytest.mark.parametrize("name", ["not_recipe_lyrics", "not_recipe_mukbang"])
def test_finds_nothing_in_speech_without_recipe(name):
    recipe = extract_text(read_sample(name), Origin.SPEECH)

    assert (recipe.ingredients, recipe.steps) == ([], [])


def test_takes_list_from_description_and_steps_from_speech():
    recipe = extract_blocks(description="재료\n어묵 200g\n간장", speech=read_sample("speech_korean"))

    assert (format_ingredients(recipe.ingredients), len(recipe.steps)) == ("어묵 200 g, 간장 2 스푼", 5)


def test_takes_steps_from_speech_that_names_few_foods():
    recipe = extract_blocks(description="재료\n두부 1모\n간장 2큰술", subtitles="다 넣고 10분 끓여 주세요")

    assert recipe.steps == ["다 넣고 10분 끓여 주세요"]


def test_takes_recipe_from_creator_comment():
    comment = read_sample("caption_two_components")

    recipe = extract_blocks(description=read_sample("not_recipe_teaser"), creator_comment=comment)

    assert (recipe.ingredients, recipe.steps) == (extract_text(comment).ingredients, extract_text(comment).steps)


def test_prefers_written_steps_to_speech():
    description = read_sample("caption_single_line")

    recipe = extract_blocks(description=description, speech=read_sample("speech_korean"))

    assert recipe.steps == extract_text(description).steps


def test_combines_speech_with_on_screen_amounts():
    recipe = extract_blocks(speech=read_sample("speech_korean"), on_screen_text="참기름 1작은술\n당근 30g")

    assert format_ingredients(recipe.ingredients).endswith("참기름 1 작은술, 통깨, 당근 30 g")


def test_reads_repeated_on_screen_captions_once():
    recipe = extract_text(read_sample("screen_captions"), Origin.ON_SCREEN_TEXT)

    assert format_ingredients(recipe.ingredients) == "계란 3 개, 물 150 ml, 새우젓 1 작은술, 참기름"


@pytest.mark.parametrize(
    ("name", "expected_names"),
    [
        ("photo_two_columns", ["돼지고기", "양파", "고춧가루", "간장", "고추장", "설탕"]),
        ("photo_english_card", ["ripe bananas", "baking soda", "butter", "eggs", "flour", "sugar"]),
    ],
)
def test_reads_two_columns_with_misread_names_and_noise(name, expected_names):
    assert [item.name for item in extract_text(read_sample(name), Origin.PHOTO_TEXT).ingredients] == expected_names


@pytest.mark.parametrize("origin", [Origin.PHOTO_TEXT, Origin.ON_SCREEN_TEXT])
@pytest.mark.parametrize(
    ("line", "needs_review"),
    [
        ("돼지고기 2009", True),
        ("설탕 17", True),
        ("간장 2", True),
        ("간장 11/2큰술", True),
        ("돼지고기 2OOg", True),
        ("물 50000ml", True),
        ("돼지고기 200g", False),
        ("소금 약간", False),
        ("2 eggs", False),
        ("8oz cream cheese", False),
        ("1 cup 2% milk", False),
    ],
)
def test_flags_doubtful_ocr_quantity(origin, line, needs_review):
    recipe = extract_text(f"재료\n양파 1개\n{line}", origin)

    assert [item.needs_review for item in recipe.ingredients] == [False, needs_review]


@pytest.mark.parametrize(
    ("line", "expected"),
    [("% red pepper, diced", "red pepper"), ("1% cups flour", "flour 1 cups"), ("맛술 1%큰술", "맛술 1 큰술")],
)
def test_flags_fraction_that_ocr_read_as_percent_sign(line, expected):
    [_, ingredient] = extract_text(f"Ingredients\n2 eggs\n{line}", Origin.PHOTO_TEXT).ingredients

    assert (format_ingredients([ingredient]), ingredient.needs_review) == (expected, True)


def test_trusts_unitless_number_in_typed_text():
    assert not any(item.needs_review for item in extract_text("재료\n양파 1개\n간장 2").ingredients)
