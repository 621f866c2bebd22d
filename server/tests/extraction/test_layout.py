import pytest

from tests.extraction.helpers import extract_text, format_ingredients

LIST = "재료\n감자 2개\n양파 1개\n간장 2큰술\n"
STEPS = ["감자를 썬다.", "간장을 넣고 조린다."]


@pytest.mark.parametrize(
    "heading",
    ["📌재료📌", "《준비물》", "[재료_2인분]", "■ 요리 재료", "-재료-", "재료 Ingredients", "1. 재료 준비", "재료 :"],
)
def test_reads_unmeasured_list_under_decorated_heading(heading):
    assert format_ingredients(extract_text(f"{heading}\n감자, 양파").ingredients) == "감자, 양파"


@pytest.mark.parametrize(
    "markers",
    [("1.", "2."), ("1)", "2)"), ("①", "②"), ("1️⃣", "2️⃣"), ("Step 1:", "Step 2:"), ("1", "2"), ("-", "-"), ("1.", "1.")],
)
def test_removes_step_markers(markers):
    text = "\n".join(f"{marker} {step}" for marker, step in zip(markers, STEPS, strict=True))

    assert extract_text(f"{LIST}\n{text}").steps == STEPS


@pytest.mark.parametrize(
    "ending",
    [
        "#감자조림 #밑반찬",
        "꿀팁\n1. 감자는 물에 담가 두세요.\n2. 불은 약하게 줄이세요.",
        "Tip. 감자는 물에 담가 두세요.",
        "00:00 인트로\n01:20 감자 썰기",
        "간장 구매 https://link.example.com/a1\n쿠팡 파트너스 활동으로 수수료를 받습니다",
        "Music provided by Kitchen Tunes",
    ],
)
def test_ignores_text_after_steps(ending):
    recipe = extract_text(f"{LIST}\n1. {STEPS[0]}\n2. {STEPS[1]}\n\n{ending}")

    assert (len(recipe.ingredients), recipe.steps) == (3, STEPS)


@pytest.mark.parametrize("step", ["Mix all the ingredients.", "Add the dressing", "간장과 설탕을 섞어 소스 만들기"])
def test_keeps_step_that_ends_like_heading(step):
    assert extract_text(f"Ingredients\n2 eggs\n1 cup milk\n\n{step}").steps == [step]


def test_keeps_ingredient_that_ends_like_heading():
    recipe = extract_text("Ingredients\n200g asparagus tips\n2 eggs")

    assert format_ingredients(recipe.ingredients) == "asparagus tips 200 g, eggs 2"


def test_keeps_wrapped_lines_and_notes_in_their_step():
    steps = extract_text(f"{LIST}\n1. 감자를\n큼직하게 썬다.\n※ 껍질은 벗겨요\n2. {STEPS[1]}").steps

    assert steps == ["감자를 큼직하게 썬다. 껍질은 벗겨요", STEPS[1]]


def test_continues_steps_after_tip_between_them():
    assert extract_text(f"{LIST}\n1. {STEPS[0]}\n\n💡 팁\n크기를 맞춰 써세요\n\n2. {STEPS[1]}").steps == STEPS


@pytest.mark.parametrize("legend", ["1컵=200ml", "1숟가락=밥숟가락(10ml)", "계량은 종이컵 기준입니다", "단백질 20g"])
def test_ignores_legend_inside_list(legend):
    recipe = extract_text(f"재료\n{legend}\n감자 2개\n양파 1개")

    assert format_ingredients(recipe.ingredients) == "감자 2 개, 양파 1 개"


@pytest.mark.parametrize(
    "text", ["간장ㅡ1컵\n식초ㅡ2컵", "간장 1컵ㅣ식초 2컵", "간장 : 식초 = 1컵 : 2컵"], ids=["dash", "bar", "ratio"]
)
def test_reads_improvised_separator(text):
    assert format_ingredients(extract_text(f"재료\n{text}").ingredients) == "간장 1 컵, 식초 2 컵"


@pytest.mark.parametrize(
    "line",
    ["4 pieces quenelle (https://example.com/quenelle)", "1 pack Aunt Mary Original Slow Smoked Sunday Brisket Rub"],
)
def test_keeps_unknown_entry_that_starts_with_quantity(line):
    assert len(extract_text(f"Ingredients\n2 eggs\n{line}\n1 cup milk").ingredients) == 3


def test_reads_unmeasured_group_below_title_that_ends_in_recipe():
    assert format_ingredients(extract_text("Flatbread Recipe\nDough:\nflour\nmilk").ingredients) == "flour, milk"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("무 200g, 양념(식초 1큰술, 설탕)", "무 200 g, 식초 1 큰술, 설탕"),
        ("무 200g, 데리야끼소스(시판, 선택)", "무 200 g, 데리야끼소스"),
        ("무 200g\n쌈장 1큰술 *없으면 된장+고추장", "무 200 g, 쌈장 1 큰술"),
        ("당근, 오이\n1개씩", "당근 1 개, 오이 1 개"),
        ("(단위: g)\n박력분 100\n버터 50", "박력분 100 g, 버터 50 g"),
        ("200g | 1 cup sugar\n2 eggs", "sugar 200 g, eggs 2"),
    ],
)
def test_distinguishes_entries_from_their_notes(text, expected):
    assert format_ingredients(extract_text(f"재료\n{text}").ingredients) == expected


def test_applies_declared_spoon_only_to_foods_measured_in_spoons():
    recipe = extract_text("양념(밥숟갈)\n간장 3\n청양고추 2")

    assert format_ingredients(recipe.ingredients) == "간장 3 큰술, 청양고추 2"


@pytest.mark.parametrize(("line", "first_name"), [("얼큰 불라면 (1인분)", "감자"), ("소면 (1인분)", "소면")])
def test_distinguishes_dish_with_servings_from_ingredient(line, first_name):
    assert extract_text(f"{line}\n감자 2개\n양파 1개\n간장 2큰술").ingredients[0].name == first_name


@pytest.mark.parametrize("heading", ["마무리", "데칠 때", "감자 조림물"])
def test_reads_undecorated_group_heading(heading):
    assert extract_text(f"{LIST}{heading}\n소금 1큰술").ingredients[-1].group == heading


def test_assigns_groups_from_headings():
    recipe = extract_text("재료\n두부 1모\n\n간장 드레싱\n간장 2큰술\n식초 1큰술\n[고명]\n통깨 약간")

    assert [item.group for item in recipe.ingredients] == ["", "간장 드레싱", "간장 드레싱", "고명"]


@pytest.mark.parametrize(
    ("step", "added_names"),
    [
        ("고춧가루 1큰술을 넣는다.", ["고춧가루"]),
        ("고춧가루를 넣는다.", []),
        ("취향에 따라 고춧가루 1큰술을 넣는다.", []),
        ("물 200ml를 붓는다.", []),
        ("국간장 2큰술을 넣는다.", []),
    ],
)
def test_adds_food_that_only_a_step_measures(step, added_names):
    ingredients = extract_text(f"{LIST}\n1. {STEPS[0]}\n2. {step}").ingredients

    assert [item.name for item in ingredients[3:]] == added_names


def test_prefers_measured_list_to_earlier_overview():
    overview = (
        "Ingredients\nTofu\nSoy sauce\nGarlic\n\nThese are all easy to find.\nI love this dish.\nIt is so good.\n"
    )

    recipe = extract_text(f"{overview}\nIngredients\n1 block tofu\n2 tbsp soy sauce\n2 cloves garlic")

    assert format_ingredients(recipe.ingredients) == "tofu 1 block, soy sauce 2 tbsp, garlic 2 cloves"


def test_adds_list_that_follows_first_steps():
    recipe = extract_text(f"{LIST}\n1. {STEPS[0]}\n2. {STEPS[1]}\n\n소스 재료\n마요네즈 2큰술\n케첩 1큰술")

    assert [item.name for item in recipe.ingredients] == ["감자", "양파", "간장", "마요네즈", "케첩"]


@pytest.mark.parametrize(
    ("steps", "expected"),
    [
        ("1. 설탕(2스푼)을 넣는다.\n2. 끓인다.", "감자 2 개, 설탕 2 스푼"),
        ("1. 설탕 2스푼을 넣는다.\n2. 설탕 1스푼을 더 넣는다.", "감자 2 개, 설탕"),
        ("1. 감자 3개를 썬다.\n2. 끓인다.", "감자 2 개, 설탕"),
    ],
)
def test_takes_missing_amount_only_if_steps_state_exactly_one(steps, expected):
    assert format_ingredients(extract_text(f"재료: 감자 2개, 설탕\n{steps}").ingredients) == expected


@pytest.mark.parametrize(
    ("text", "servings"),
    [
        ("3인분", 3),
        ("(3~4인분 기준)", 3),
        ("3인 기준", 3),
        ("3인 가족 기준", 3),
        ("재료(3인)", 3),
        ("얼큰 불라면 (3인분)\n", 3),
        ("Serves 3", 3),
        ("Yield: 3", 3),
        ("Yield: 24 cookies", None),
        ("3 servings", 3),
        ("1인분에 300kcal", None),
        ("재료\n소면 3인분", None),
    ],
)
def test_reads_servings(text, servings):
    assert extract_text(f"{text}\n{LIST}").servings == servings


def test_applies_gram_unit_declared_below_list():
    recipe = extract_text("재료\n박력분 120\n버터 60\n달걀 1개\n(단위: g)")

    assert format_ingredients(recipe.ingredients) == "박력분 120 g, 버터 60 g, 달걀 1 개"


def test_joins_name_that_wraps():
    recipe = extract_text("재료\n간장 2T, 들깨\n가루 1T, 설탕 1T")

    assert format_ingredients(recipe.ingredients) == "간장 2 T, 들깨 가루 1 T, 설탕 1 T"


def test_reads_two_entries_without_heading():
    recipe = extract_text("청귤 1kg, 설탕 1kg\n\n깨끗이 씻어 얇게 썰어요.\n\n병에 켜켜이 담아요.")

    assert format_ingredients(recipe.ingredients) == "청귤 1 kg, 설탕 1 kg"


def test_reads_two_measured_foods_without_list():
    recipe = extract_text("레몬 3개를 얇게 썰어요.\n\n설탕 300g과 섞어 병에 담아요.\n\n실온에서 하루 숙성해요.")

    assert format_ingredients(recipe.ingredients) == "레몬 3 개, 설탕 300 g"
