import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sokuri.feed.models import SEGMENT_SIZE, Post
from sokuri.feed.paging import PAGE_SIZE
from sokuri.feed.search_text import compute_index_keys, compute_query_keys
from tests.feed.posts import collect_pages, get_dish_names, publish_entry, push_entry


@pytest.mark.parametrize(
    "query",
    [
        "김치",
        "찌",
        "고기 김치",
        "국물이진해",
        "spam",
        "ＳＰＡＭ",
        "김\u200b치",
        "\u202a김치\u202c",
        unicodedata.normalize("NFD", "김치"),
        "100%",
    ],
)
def test_finds_a_substring_of_the_dish_or_note(owner_client, query):
    publish_entry(dish_name="돼지고기김치찌개", note="국물이\r\n진해요. Spam 100%")
    publish_entry(dish_name="달걀말이", note="100점")

    assert get_dish_names(owner_client, q=query) == ["돼지고기김치찌개"]


@pytest.mark.parametrize("query", ["된장", "찌개국물", "김치전", "%", "_", "\\"])
def test_finds_nothing_for_text_that_neither_field_contains(owner_client, query):
    publish_entry(dish_name="김치찌개", note="국물과 참치전")

    assert get_dish_names(owner_client, q=query) == []


def test_does_not_search_the_author(user, other_client):
    publish_entry(user=user)

    assert get_dish_names(other_client, q=user.email) == []


def test_blank_query_lists_every_post(owner_client):
    publish_entry()

    assert get_dish_names(owner_client, q=" \u200b") == ["김치찌개"]


def test_edit_replaces_the_searchable_text(user, owner_client):
    push_entry(owner_client, publish_entry(user=user, dish_name="김치찌개"), dish_name="된장국")

    assert get_dish_names(owner_client, q="김치") == []
    assert get_dish_names(owner_client, q="된장") == ["된장국"]


def test_pages_hold_each_match_once(user, owner_client):
    dish_names = [f"김치 {index}" if index % 4 else "된장" for index in range(3 * PAGE_SIZE)]
    for dish_name in dish_names:
        publish_entry(user=user, dish_name=dish_name)

    found_names = [post["dishName"] for post in collect_pages(owner_client, q="김치")]

    assert found_names == [dish_name for dish_name in reversed(dish_names) if dish_name != "된장"]


def test_pages_continue_across_index_segments(user, owner_client):
    first_id = Post.objects.get(entry=publish_entry(user=user, dish_name="된장")).id
    dish_names = [f"김치 {index}" for index in range(2 * PAGE_SIZE)]
    for index, dish_name in enumerate(dish_names):
        segment = first_id // SEGMENT_SIZE + 2 + index // 2
        # The last id of one segment, then the first id of the next.
        post_id = segment * SEGMENT_SIZE - 1 + index % 2
        Post.objects.filter(entry=publish_entry(user=user, dish_name=dish_name)).update(id=post_id)

    assert [post["dishName"] for post in collect_pages(owner_client, q="김치")] == dish_names[::-1]


@given(prefix=st.text(), query=st.text(min_size=1), suffix=st.text())
def test_text_has_the_keys_of_each_of_its_substrings(prefix, query, suffix):
    assert set(compute_query_keys(query)) <= set(compute_index_keys(prefix + query + suffix))
