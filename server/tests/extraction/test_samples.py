"""Whole texts in samples/, each named after the layout that it exercises."""

import pytest

from sokuri.extraction.document import Origin
from tests.extraction.helpers import extract_text, format_ingredients, read_sample

EXPECTED_INGREDIENTS = {
    "blog_centred_lines": (
        "건미역 20 g, 소고기 양지 200 g, 참기름 1 큰술, 국간장 2 큰술, 참치액 1 큰술, 다진 마늘 0.5 큰술, 물 1500 ml"
    ),
    "blog_list_between_steps": "취나물 250 g, 된장 1 큰술, 들기름 1 큰술, 통깨",
    "blog_list_in_sentences": ("가지 2 개, 다진 돼지고기 100 g, 대파 약간, 간장 2 스푼, 굴소스 1 스푼, 설탕 0.5 스푼"),
    "blog_list_repeated_in_steps": "두부 1 모, 우유 400 ml, 땅콩버터 1 큰술, 소면 2 인분, 오이 조금, 방울토마토 2 알",
    "blog_name_and_amount_lines": "두부 1 모, 양파 0.5 개, 간장 3 큰술, 고춧가루 1 큰술, 깨 약간",
    "blog_numbered_sections": (
        "잔멸치 100 g, 아몬드 슬라이스 1 줌, 식용유 2 스푼, 간장 0.5 스푼, 맛술 1 스푼, 설탕 1 스푼, 올리고당 2 스푼"
    ),
    "blog_table_and_benefits": (
        "오징어 2 마리, 양파 0.5 개, 양배추 100 g, 대파 1 대, 고추장 2 T, 고춧가루 2 T, 간장 1 T"
    ),
    "blog_without_list": (
        "신김치 1 컵, 스팸 0.5 캔, 식용유 2 큰술, 대파, 설탕 0.5 큰술, 간장 1 큰술, 고춧가루 1 큰술, 밥 2 공기, 참기름"
    ),
    "caption_amounts_in_steps": (
        "양배추 300 g, 대파 0.5 대, 식용유 1 큰술, 굴소스 1 큰술, 간장 0.5 큰술, 달걀 2 개, 밥, 후추"
    ),
    "caption_annotated_entries": (
        "돼지 앞다리살 1 kg, 된장 2 큰술, 통후추 10 알, 월계수잎 3 장, 커피가루 1 t, 양파 1 개, 대파 2 대, "
        "물 고기가 잠길 정도, 소주 0.5 컵"
    ),
    "caption_bilingual_lines": "다크초콜릿 150 g, 무염버터 90 g, 달걀 2 개, 설탕 100 g, 박력분 60 g, 소금 1 꼬집",
    "caption_dash_amounts": (
        "순두부 1 봉, 바지락 150 g, 애호박 0.25 개, 계란 1 개, 고춧가루 1.5 큰술, 국간장 1 큰술, 멸치육수 400 ml"
    ),
    "caption_dotted_recipe_heading": "오이 2 개, 소금 0.5 t, 식초 2 T, 설탕 1 T, 다진마늘 1 t, 통깨 듬뿍",
    "caption_english_bullets": (
        "rigatoni 200 g, unsalted butter 2 Tbsp, garlic 4 cloves, gochujang 1 tbsp, heavy cream 0.75 cup, "
        "Salt to taste, pepper to taste, basil 1 handful, Parmesan, tuna 1 can"
    ),
    "caption_english_keycaps": (
        "extra firm tofu 1 block, cornstarch 2 tbsp, Neutral oil, Cooked rice, cucumber, soy sauce 3 tbsp, "
        "maple syrup 1 tbsp, rice vinegar 1 tbsp, Chili crisp"
    ),
    "caption_english_name_first": (
        "Chicken 500 gms, Yogurt 0.5 cup, Ginger garlic paste 1 tbsp, Turmeric powder 0.25 tsp, Onion 2, "
        "Salt as required, Coriander leaves few"
    ),
    "caption_english_paragraph": (
        "oil 1 tbsp, eggs 2, cooked rice 2 cups, soy sauce 1 tbsp, sesame oil 1 tsp, scallions"
    ),
    "caption_keywords_after_list": (
        "알배기배추 1 통, 쪽파 5 줄기, 물 1 컵, 천일염 3 스푼, 고춧가루 5 스푼, 멸치액젓 3 스푼, 찹쌀풀 2 스푼, "
        "생강 아주 조금, 뉴슈가 약간"
    ),
    "caption_single_line": "감자 2 개, 베이컨 2 줄, 부침가루 2 큰술, 소금 약간, 후추 약간",
    "caption_title_of_foods": "오트밀 40 g, 우유 150 ml, 바나나 1 개, 코코아파우더 1 스푼, 알룰로스 취향껏",
    "caption_translated_copies": "떡국떡 300 g, 사골육수 500 ml, 만두, 계란 1 개, 김가루, 후추",
    "caption_two_components": (
        "닭 1 마리, 감자 2 개, 당근 0.5 개, 물 2.5 컵, 고추장 2 큰술, 고춧가루 2 큰술, 간장 4 큰술, 설탕 1.5 큰술, "
        "다진 마늘 1 큰 술"
    ),
    "caption_unheaded_with_emoji": (
        "우삼겹 200 g, 양파 0.5 개, 쪽파 조금, 밥 1 공기, 노른자 1 개, 간장 2 큰술, 맛술 1 큰술, 올리고당 1 큰술, "
        "다진마늘 0.5 큰술"
    ),
    "caption_wrapped_entries": (
        "닭다리살 500 g, 감자 2 개, 당근 0.333 개, 양파 1 개, 납작당면 1 줌, 대파, 건고추 2 개, 진간장 6 T, "
        "흑설탕 2 T, 맛술 2 T, 굴소스 1 T, 다진 마늘 1 T, 후추 톡톡"
    ),
}


@pytest.mark.parametrize("name", EXPECTED_INGREDIENTS)
def test_extracts_ingredients(name):
    assert format_ingredients(extract_text(read_sample(name)).ingredients) == EXPECTED_INGREDIENTS[name]


@pytest.mark.parametrize(
    ("name", "step_count"),
    [
        ("blog_list_in_sentences", 3),
        ("blog_name_and_amount_lines", 2),
        ("blog_table_and_benefits", 2),
        ("blog_without_list", 4),
        ("caption_amounts_in_steps", 5),
        ("caption_bare_numbers", 5),
        ("caption_bilingual_lines", 4),
        ("caption_dash_amounts", 3),
        ("caption_dotted_recipe_heading", 3),
        ("caption_english_bulleted_steps", 4),
        ("caption_english_bullets", 4),
        ("caption_english_keycaps", 3),
        ("caption_english_lowercase", 2),
        ("caption_english_name_first", 3),
        ("caption_english_paragraph", 4),
        ("caption_keywords_after_list", 0),
        ("caption_single_line", 3),
        ("caption_title_of_foods", 1),
        ("caption_translated_copies", 3),
        ("caption_two_components", 3),
        ("caption_unheaded_with_emoji", 4),
        ("caption_wrapped_entries", 4),
    ],
)
def test_finds_each_step_and_no_other_text(name, step_count):
    assert len(extract_text(read_sample(name)).steps) == step_count


def test_joins_centred_lines_and_drops_chatter_and_product_cards():
    assert extract_text(read_sample("blog_centred_lines"), Origin.BODY).steps == [
        "먼저 미역은 찬물에 20분 정도 불려주세요.",
        "소고기는 키친타월로 꾹꾹 눌러서 핏물을 닦아줍니다.",
        "냄비에 참기름 두르고 소고기와 미역을 넣어 달달 볶아주는 게 소고기 미역국 끓이는법 포인트예요!",
        "물을 붓고 국간장, 참치액, 다진 마늘 넣어 중불에서 30분 푹 끓이면 완성!",
    ]


def test_reads_numbers_that_skip_and_only_title_a_section():
    assert extract_text(read_sample("blog_numbered_sections"), Origin.BODY).steps == [
        "멸치 볶기: 마른 팬에 멸치를 넣고 약불에서 2분 볶아 비린내를 날려주세요.",
        "양념하기: 식용유와 양념을 넣고 빠르게 섞어줍니다.",
        "마무리: 불을 끄고 아몬드를 넣어 버무리면 끝이에요.",
    ]


def test_reads_steps_on_both_sides_of_list_without_player_controls():
    assert extract_text(read_sample("blog_list_between_steps"), Origin.BODY).steps == [
        "억센 줄기는 잘라내고 물에 두 번 씻어 주세요.",
        "끓는 물에 1분 데친 뒤 물기를 꼭 짜 줍니다.",
        "볼에 나물과 양념을 넣고 조물조물 무쳐 주세요.",
        "통깨를 뿌리면 완성이에요.",
    ]


@pytest.mark.parametrize(
    "name",
    [
        "not_recipe_craft",
        "not_recipe_haul",
        "not_recipe_health_article",
        "not_recipe_meal_log",
        "not_recipe_menu",
        "not_recipe_teaser",
    ],
)
def test_rejects_text_without_recipe(name):
    assert not extract_text(read_sample(name)).is_complete
