import json

import pytest

from sokuri.extraction.pages import parse_page
from sokuri.extraction.recipe import extract_recipe
from tests.extraction.helpers import format_ingredients

NAVER_URL = "https://m.blog.naver.com/PostView.naver?blogId=cook&logNo=1"
PARAGRAPHS = [
    ["비 오는 날이라", "부추전을 준비했어요"],
    ["부추전 재료", "부추 1줌", "부침가루 1컵", "물 150ml"],
    ["부추는 씻어서", "5cm 길이로", "썰어 주세요."],
    ["부침가루와 물을 섞고", "부추를 넣어요."],
    ["달군 팬에", "얇게 부치면 완성!"],
    ["오늘도 들러 주셔서", "감사합니다"],
]
OTHER_RECIPE = "<p>김치전 재료</p><p>김치 1컵</p><p>밀가루 2컵</p><p>김치를 썰어 반죽에 넣어요.</p>"
JSON_LD_RECIPE = {
    "@type": "Recipe",
    "name": "Soy Eggs Recipe",
    "recipeIngredient": ["6 eggs", "&frac12; cup soy sauce"],
    "recipeInstructions": ["Boil the eggs.", "Marinate overnight."],
}


def render_paragraphs(line_template, paragraph_template):
    paragraphs = ("".join(map(line_template.format, lines)) for lines in PARAGRAPHS)
    return "".join(map(paragraph_template.format, paragraphs))


def render_json_ld(data, body=""):
    return (
        f'<html><head><script type="application/ld+json">{json.dumps(data)}</script></head><body>{body}</body></html>'
    )


def extract_page(html, url=""):
    return extract_recipe(parse_page(html, url))


SMART_EDITOR_COMPONENTS = render_paragraphs(
    '<p class="se-text-paragraph"><span>{}</span></p>',
    '<div class="se-component se-text">{}<p><span>\u200b</span></p></div>'
    '<div class="se-component se-image"><img src="a.jpg"></div>'
    f'<div class="se-component se-oglink">{OTHER_RECIPE}</div>',
)
VERSION_3_COMPONENTS = render_paragraphs("{}<br>", '<div class="se_component"><p class="se_textarea">{}</p></div>')
FREE_HTML = render_paragraphs('<p align="center">{}</p>', '{}<p>&nbsp;</p><p><img src="a.jpg"></p>')
BLOG_BODIES = {
    "naver_smart_editor_one": f'<div class="se-main-container">{SMART_EDITOR_COMPONENTS}</div>',
    "naver_version_3": f'<div class="se_component_wrap sect_dsc">{VERSION_3_COMPONENTS}</div>',
    "naver_version_2_mobile": f'<div id="viewTypeSelector">{FREE_HTML}</div>',
    "naver_version_2_desktop": f'<div id="postViewArea">{render_paragraphs("{}<br>", "{}<br>")}</div>',
    "tistory_mobile": f'<div class="blogview_content">{FREE_HTML}</div>',
    "tistory_desktop": f'<div class="tt_article_useless_p_margin contents_style">{FREE_HTML}</div>',
    "brunch": f'<div class="wrap_body">{render_paragraphs("<p class=wrap_item>{}</p>", "{}<br>")}</div>',
    "generic": f"<article>{FREE_HTML}</article>",
}


@pytest.mark.parametrize("platform", BLOG_BODIES)
def test_reads_only_post_body(platform):
    recipe = extract_page(f"<html><body>{BLOG_BODIES[platform]}<div>{OTHER_RECIPE}</div></body></html>")

    assert format_ingredients(recipe.ingredients) == "부추 1 줌, 부침가루 1 컵, 물 150 ml"
    assert recipe.steps == [
        "부추는 씻어서 5cm 길이로 썰어 주세요.",
        "부침가루와 물을 섞고 부추를 넣어요.",
        "달군 팬에 얇게 부치면 완성!",
    ]


def test_reads_table_rows_and_ordered_lists():
    rows = "<tr><td><p>두부</p></td><td><p>1모</p></td></tr><tr><td>간장</td><td>2큰술</td></tr>"

    recipe = extract_page(f"<h2>재료</h2><table>{rows}</table><ol><li>두부 굽기</li><li>간장 붓기</li></ol>")

    assert (format_ingredients(recipe.ingredients), recipe.steps) == (
        "두부 1 모, 간장 2 큰술",
        ["두부 굽기", "간장 붓기"],
    )


@pytest.mark.parametrize(
    ("html", "url"),
    [("<p>삭제되었거나 존재하지 않는 게시물입니다.</p>", NAVER_URL), ("", ""), ("<script>redirect()</script>", "")],
)
def test_has_no_blocks_without_post_body(html, url):
    assert parse_page(html, url).blocks == []


def test_reads_title_and_absolute_thumbnail_url():
    head = '<title>블로그</title><meta property="og:title" content="부추전"><meta property="og:image" content="/a.jpg">'

    document = parse_page(head, "https://cook.tistory.com/1")

    assert (document.title, document.thumbnail_url) == ("부추전", "https://cook.tistory.com/a.jpg")


@pytest.mark.parametrize(
    "data",
    [JSON_LD_RECIPE, [{"@type": "Person"}, JSON_LD_RECIPE], {"@graph": [{**JSON_LD_RECIPE, "@type": ["Recipe"]}]}],
)
def test_finds_json_ld_recipe(data):
    recipe = extract_page(render_json_ld(data, OTHER_RECIPE))

    assert (recipe.title, format_ingredients(recipe.ingredients)) == ("Soy Eggs", "eggs 6, soy sauce 0.5 cup")


@pytest.mark.parametrize(
    "instructions",
    [
        "<p>Boil the eggs.</p><p>Peel them.</p>",
        "1. Boil the eggs. 2. Peel them.",
        [{"@type": "HowToStep", "text": "Boil the eggs."}, {"@type": "HowToStep", "name": "Peel them."}],
        [{"@type": "HowToSection", "name": "Eggs", "itemListElement": [{"text": "Boil the eggs."}, "Peel them."]}],
    ],
)
def test_reads_each_form_of_json_ld_instructions(instructions):
    recipe = extract_page(render_json_ld({**JSON_LD_RECIPE, "recipeInstructions": instructions}))

    assert recipe.steps == ["Boil the eggs.", "Peel them."]


@pytest.mark.parametrize("recipe_yield", ["3인분", "Serves 3", ["3", "3 bowls"], 3, "12 pieces, 3 servings"])
def test_reads_yield(recipe_yield):
    assert extract_page(render_json_ld({**JSON_LD_RECIPE, "recipeYield": recipe_yield})).servings == 3


def test_falls_back_to_body_if_json_ld_is_invalid():
    assert extract_page(f'<script type="application/ld+json">{{"@type": </script>{OTHER_RECIPE}').is_complete


def test_takes_groups_and_notes_from_wp_recipe_maker_card():
    card = """<div class="wprm-recipe-container"><ul><li class="wprm-recipe-ingredient">6 eggs</li></ul>
      <h4 class="wprm-recipe-ingredient-group-name">Marinade</h4><ul><li class="wprm-recipe-ingredient">
      <span class="wprm-checkbox-container">▢</span>1 cup soy sauce
      <span class="wprm-recipe-ingredient-notes">low sodium</span></li></ul></div>"""

    ingredients = extract_page(render_json_ld(JSON_LD_RECIPE, card)).ingredients

    assert [(item.name, item.group, item.note) for item in ingredients] == [
        ("eggs", "", ""),
        ("soy sauce", "Marinade", "low sodium"),
    ]


def test_reads_10000recipe_markup_without_json_ld():
    html = """<span class="view2_summary_info1">2인분</span>
      <div id="divConfirmedMaterialArea"><ul><b class="ready_ingre3_tt">[재료]</b><li>
      <div class="ingre_list_name"><a>가지</a></div><span class="ingre_list_ea">2개</span>
      <a class="ingre_list_btn">구매</a></li></ul></div>
      <div class="view_step_cont">가지를 찐다.<p class="step_add">찜기</p></div>"""

    recipe = extract_page(html)

    assert (recipe.servings, format_ingredients(recipe.ingredients), recipe.steps) == (2, "가지 2 개", ["가지를 찐다."])


def test_reads_microdata_through_recipe_scrapers():
    html = """<div itemscope itemtype="https://schema.org/Recipe"><h1 itemprop="name">Toast</h1>
      <p itemprop="recipeIngredient">2 slices bread</p><p itemprop="recipeInstructions">Brown it.</p></div>"""

    recipe = extract_page(html)

    assert (recipe.title, format_ingredients(recipe.ingredients), recipe.steps) == (
        "Toast",
        "bread 2 slices",
        ["Brown it."],
    )


@pytest.mark.parametrize(
    ("heading", "expected"), [("Ingredients", "eggs 3, butter 1 tbsp, milk 2 tbsp"), ("Popular this week", "")]
)
def test_reads_aside_only_if_it_lists_ingredients(heading, expected):
    html = f"""<main><aside><h3>{heading}</h3><ul><li>3 eggs</li><li>1 tbsp butter</li><li>2 tbsp milk</li></ul>
      </aside><p>Whisk everything and cook gently.</p></main>"""

    assert format_ingredients(extract_page(html).ingredients) == expected
