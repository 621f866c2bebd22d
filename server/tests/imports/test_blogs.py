import json

import pytest

from dev.samples.platforms import THUMBNAIL_URL
from dev.samples.routes import build_response
from tests.imports.posts import NAVER_PAGE_URL, NAVER_URL, RECIPE
from tests.imports.transport import build_redirect

PARAGRAPHS = "".join(f"<p>{line}</p>" for line in RECIPE.splitlines())
BRUNCH_ITEMS = "".join(f'<p class="wrap_item item_type_text">{line}</p>' for line in RECIPE.splitlines())


def build_structured_page(recipe_yield="3인분"):
    data = {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "두부조림",
        "recipeYield": recipe_yield,
        "recipeIngredient": ["두부 1모", "간장 2큰술"],
        "recipeInstructions": [{"@type": "HowToStep", "text": "두부를 썰어 간장에 조려요."}],
    }
    return f'<html><head><script type="application/ld+json">{json.dumps(data)}</script></head><body></body></html>'


def test_a_naver_post_is_read_from_its_mobile_page(import_recipe, naver_post, network):
    recipe = import_recipe(url=NAVER_URL)

    assert (recipe.title, recipe.platform, recipe.source_url) == ("두부조림", "blog", NAVER_URL)
    assert network.requested_urls[0] == f"{NAVER_PAGE_URL}?blogId=cook&logNo=220000000002"


def test_the_thumbnail_is_copied_with_the_blogs_referer(import_recipe, naver_post, network, user):
    assert import_recipe(url=NAVER_URL).thumbnail.user == user
    assert network.requests[-1].headers["Referer"] == "https://blog.naver.com/"


@pytest.mark.parametrize("response", [build_response("<svg/>"), build_response(status=403)])
def test_an_unusable_thumbnail_does_not_fail_the_import(import_recipe, naver_post, network, response):
    network.routes[THUMBNAIL_URL] = response

    assert import_recipe(url=NAVER_URL).thumbnail is None


@pytest.mark.parametrize(
    ("url", "page_url", "html"),
    [
        ("https://a.tistory.com/1", "https://a.tistory.com/m/1", f'<div class="blogview_content">{PARAGRAPHS}</div>'),
        ("https://brunch.co.kr/@a/1", "https://brunch.co.kr/@a/1", f'<div class="wrap_body">{BRUNCH_ITEMS}</div>'),
        ("https://m.10000recipe.com/recipe/1", "https://www.10000recipe.com/recipe/1", build_structured_page()),
        ("https://www.allrecipes.com/recipe/1/", "https://www.allrecipes.com/recipe/1/", build_structured_page()),
    ],
    ids=["tistory", "brunch", "10000recipe", "recipe-site"],
)
def test_other_blogs_are_imported(import_recipe, network, url, page_url, html):
    network.routes[page_url] = build_response(html)

    assert [ingredient["name"] for ingredient in import_recipe(url=url).ingredients] == ["두부", "간장"]


@pytest.mark.parametrize("recipe_yield", ["3인분", "Serves 3", ["3", "3 bowls"]])
def test_the_stated_yield_becomes_the_servings(import_recipe, network, recipe_yield):
    network.routes["https://www.10000recipe.com/"] = build_response(build_structured_page(recipe_yield))

    recipe = import_recipe(url="https://www.10000recipe.com/recipe/1")

    assert (recipe.servings, recipe.is_servings_estimated) == (3, False)


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        (build_response(status=404), "source_removed"),
        (build_response("<script>location='/MobileErrorView.naver?errorType=noPost'</script>"), "source_removed"),
        (build_response(""), "source_removed"),
        (build_response("<p>비공개 글 입니다.</p>"), "source_private"),
        (build_redirect("https://nid.naver.com/nidlogin.login"), "source_private"),
        (build_redirect("https://example.com/"), "source_removed"),
        (build_response(status=403), "source_blocked"),
        (build_response(status=429), "source_blocked"),
        (build_response(status=503), "source_unreachable"),
    ],
)
def test_each_kind_of_unavailable_post_has_its_own_error(import_source, network, response, expected_code):
    network.routes[NAVER_PAGE_URL] = response

    assert import_source(url=NAVER_URL)["error"] == expected_code
    assert len(network.requests) == 1


def test_an_empty_page_of_another_site_counts_as_blocked(import_source, network):
    network.routes["https://brunch.co.kr/"] = build_response("<html></html>")

    assert import_source(url="https://brunch.co.kr/@a/1")["error"] == "source_blocked"


@pytest.mark.parametrize(
    "location", [NAVER_URL, "https://link.naver.com/bridge?url=https%3A%2F%2Fm.blog.naver.com%2Fcook%2F220000000002"]
)
def test_a_short_link_is_replaced_by_its_post(import_recipe, naver_post, network, location):
    network.routes["https://naver.me/abc"] = build_redirect(location)

    assert import_recipe(url="https://naver.me/abc").source_url == NAVER_URL


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        (build_redirect("https://map.naver.com/p/place/1"), "source_unsupported"),
        (build_redirect("https://www.naver.com/"), "source_removed"),
        (build_response(status=404), "source_removed"),
    ],
)
def test_a_short_link_to_anything_else_fails_without_requesting_it(import_source, network, response, expected_code):
    network.routes["https://naver.me/abc"] = response

    assert import_source(url="https://naver.me/abc")["error"] == expected_code
    assert len(network.requests) == 1
