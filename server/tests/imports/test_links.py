from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sokuri.core.errors import ApiError
from sokuri.imports.links import find_link, is_valid_source_url
from sokuri.recipes.models import Platform
from tests.imports.posts import INSTAGRAM_URL, NAVER_URL, TIKTOK_URL, YOUTUBE_URL

FORMS_BY_CANONICAL_URL = {
    YOUTUBE_URL: [
        "https://youtube.com/shorts/abcdefghijk?si=abc&feature=share",
        "https://m.youtube.com/watch?app=desktop&v=abcdefghijk&list=PL1&pp=x",
        "https://www.youtube.com/embed/abcdefghijk",
        "https://music.youtube.com/live/abcdefghijk",
        "https://youtu.be/abcdefghijk?t=3",
        "HTTPS://YouTu.be/abcdefghijk",
        "youtu.be/abcdefghijk",
        "이거 봐봐https://youtu.be/abcdefghijk입니다",
        "Look (https://youtu.be/abcdefghijk).\r\nSo good",
        "https://youtu.be/abcde\u200bfghijk\ufeff",
        "ｈｔｔｐｓ://youtu.be/abcdefghijk",
        "https://example.com/ad https://youtu.be/abcdefghijk",
    ],
    INSTAGRAM_URL: [
        "https://www.instagram.com/reel/Cabcdefghij/?igsh=abc",
        "https://instagram.com/reels/Cabcdefghij",
        "https://m.instagram.com/some.cook/p/Cabcdefghij/?igshid=1",
        "https://instagr.am/tv/Cabcdefghij",
    ],
    TIKTOK_URL: [
        "https://www.tiktok.com/@some.cook/video/7000000000000000002?_r=1&_t=a&u_code=b",
        "https://tiktok.com/@cook/photo/7000000000000000002",
        "https://m.tiktok.com/v/7000000000000000002.html",
        "Get the app https://www.tiktok.com/tiktoklite and watch https://lite.tiktok.com/@/video/7000000000000000002",
    ],
    NAVER_URL: [
        "https://m.blog.naver.com/cook/220000000002?referrerCode=1",
        "https://blog.naver.com/PostView.naver?blogId=cook&logNo=220000000002&redirect=Dlog",
        "https://m.blog.naver.com/PostView.nhn?logNo=220000000002&blogId=cook",
        "https://blog.naver.com/cook?Redirect=Log&logNo=220000000002",
    ],
    "https://cook.tistory.com/12": ["https://cook.tistory.com/m/12?category=3"],
    "https://cook.tistory.com/entry/두부": ["https://cook.tistory.com/m/entry/%EB%91%90%EB%B6%80"],
    "https://brunch.co.kr/@cook/7": ["https://brunch.co.kr/@cook/7#comments"],
    "https://www.10000recipe.com/recipe/123": [
        "https://m.10000recipe.com/recipe/123",
        "https://www.10000recipe.com/recipe/view.html?seq=123",
    ],
    "https://www.allrecipes.com/recipe/1/tofu/": ["https://www.allrecipes.com/recipe/1/tofu/?utm_source=app#reviews"],
}


@pytest.mark.parametrize(
    ("text", "expected_url"), [(form, url) for url, forms in FORMS_BY_CANONICAL_URL.items() for form in [url, *forms]]
)
def test_every_form_of_a_post_has_one_canonical_url(text, expected_url):
    assert find_link(text).url == expected_url


@pytest.mark.parametrize(
    ("text", "expected_platform"),
    [
        ("https://vm.tiktok.com/ZMabc/", Platform.TIKTOK),
        ("https://vt.tiktok.com/ZSabc", Platform.TIKTOK),
        ("https://lite.tiktok.com/t/ZSabc/", Platform.TIKTOK),
        ("https://www.instagram.com/share/reel/BAabc", Platform.INSTAGRAM),
        ("[네이버 블로그]\n두부조림\nhttps://naver.me/5abc", Platform.BLOG),
    ],
)
def test_short_links_are_marked(text, expected_platform):
    link = find_link(text)

    assert (link.platform, link.is_short) == (expected_platform, True)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "link_missing"),
        ("김치찌개 만드는 법", "link_missing"),
        ("cook@example.com", "link_missing"),
        ("http://youtu.be/abcdefghijk", "link_not_https"),
        ("https://example.com/recipe", "source_unsupported"),
        ("example.com/recipe", "source_unsupported"),
        ("https://www.youtube.com/@cook", "source_unsupported"),
        ("https://youtu.be/abcdefghijkl", "source_unsupported"),
        ("https://www.instagram.com/reels/audio/123/", "source_unsupported"),
        ("https://blog.naver.com/cook", "source_unsupported"),
        ("https://www.allrecipes.com/", "source_unsupported"),
        ("https://youtube.com.example.com/shorts/abcdefghijk", "source_unsupported"),
        ("https://youtube.com@example.com/shorts/abcdefghijk", "source_unsupported"),
        ("https://youtube.com:8443/shorts/abcdefghijk", "source_unsupported"),
        ("https://[broken/shorts/abcdefghijk", "source_unsupported"),
        ("https://www.allrecipes.com/" + "a" * 600, "source_unsupported"),
    ],
)
def test_a_refusal_names_its_cause(text, expected_code):
    with pytest.raises(ApiError) as refusal:
        find_link(text)

    assert refusal.value.code == expected_code


@given(st.sampled_from(["", "https://", "https://cook.tistory.com/entry/", "https://allrecipes.com/"]), st.text())
def test_any_text_is_refused_or_yields_a_storable_url(prefix, text):
    with suppress(ApiError):
        assert is_valid_source_url(find_link(prefix + text).url)
