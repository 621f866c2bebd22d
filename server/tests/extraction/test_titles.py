import pytest

from tests.extraction.helpers import extract_text, read_sample


@pytest.mark.parametrize(
    ("source_title", "expected"),
    [
        ("🔥역대급🔥 이거 모르면 손해! 초간단 감자조림 황금레시피 #shorts #반찬", "감자조림"),
        ("[자취요리] 김치 볶음밥 만드는 법 | 쿠킹로그", "김치 볶음밥"),
        ("소고기무국 끓이는법 맑은 소고기무국 재료 : 네이버 블로그", "소고기무국"),
        ("자취생이라면 꼭 아는 참치마요덮밥", "참치마요덮밥"),
        ("The BEST Garlic Noodles Ever!! 🍜 #shorts", "Garlic Noodles"),
        ("how to make kimchi pancakes (easy recipe)", "Kimchi pancakes"),
        ("low effort high protein turkey taco meal prep for a very busy week", "Turkey taco"),
        ("엄마의 비밀 메뉴 ✨ #집밥", "엄마의 비밀 메뉴"),
        ("피넛 쇼콜라 스무디 만들기", "피넛 쇼콜라 스무디"),
        ("아이 간식 푸딩", "푸딩"),
        ("밥 세 공기 각오하세요! 전복장", "전복장"),
        ("Video by someone", ""),
    ],
)
def test_cleans_source_title(source_title, expected):
    assert extract_text("", title=source_title).title == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("blog_centred_lines", "소고기 미역국"),
        ("blog_list_in_sentences", "가지덮밥"),
        ("caption_english_bullets", "Creamy gochujang pasta"),
        ("caption_title_of_foods", "초코 바나나 오트밀"),
        ("caption_two_components", "닭볶음탕"),
        ("caption_unheaded_with_emoji", "버터간장 우삼겹덮밥"),
        ("photo_english_card", "Banana Bread"),
    ],
)
def test_finds_dish_in_text_if_title_names_none(name, expected):
    assert extract_text(read_sample(name), title="이건 꼭 보세요!").title == expected


@pytest.mark.parametrize(("line", "expected"), [("Mee Rebus Recipe (2 servings)", "Mee Rebus"), ("Full Recipe", "")])
def test_reads_unknown_english_dish_before_word_recipe(line, expected):
    assert extract_text(f"{line}\n\nIngredients\n2 eggs\n1 cup milk").title == expected
