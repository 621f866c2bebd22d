from uuid import uuid4

import pytest

from sokuri.accounts.deletion import request_deletion
from sokuri.feed.paging import PAGE_SIZE
from tests.factories import DiaryEntryFactory
from tests.feed.posts import collect_pages, get_dish_names, publish_entry


@pytest.fixture
def block_path(other_user):
    publish_entry(user=other_user)
    return f"/me/blocks/{other_user.id}"


def test_repeated_block_lists_the_author_once(owner_client, other_user, block_path):
    assert [owner_client.put(block_path).status_code for _ in range(2)] == [204, 204]
    assert collect_pages(owner_client, "/me/blocks") == [
        {"id": str(other_user.id), "displayName": other_user.display_name}
    ]


def test_block_changes_nothing_for_the_author(owner_client, other_client, block_path):
    owner_client.put(block_path)

    assert get_dish_names(other_client) == ["김치찌개"]
    assert collect_pages(other_client, "/me/blocks") == []


def test_unblock_shows_the_posts_again(owner_client, block_path):
    owner_client.put(block_path)

    owner_client.delete(block_path)

    assert get_dish_names(owner_client) == ["김치찌개"]


def test_author_cannot_remove_the_block(owner_client, other_client, block_path):
    owner_client.put(block_path)

    other_client.delete(block_path)

    assert get_dish_names(owner_client) == []


def test_user_cannot_block_themselves(other_client, block_path):
    assert other_client.put(block_path).json()["code"] == "own_entry"


def test_user_without_a_post_is_refused_like_an_unknown_one(owner_client, other_user):
    DiaryEntryFactory(user=other_user)

    assert owner_client.put(f"/me/blocks/{other_user.id}").status_code == 404
    assert owner_client.put(f"/me/blocks/{uuid4()}").status_code == 404


def test_deleted_author_leaves_the_list_at_once(owner_client, other_user, block_path):
    owner_client.put(block_path)

    request_deletion(other_user)

    assert collect_pages(owner_client, "/me/blocks") == []


def test_list_is_paged_newest_first_with_two_queries_a_page(owner_client, django_assert_num_queries):
    author_ids = [str(publish_entry().user_id) for _ in range(PAGE_SIZE + 1)]
    for author_id in reversed(author_ids):
        owner_client.put(f"/me/blocks/{author_id}")

    with django_assert_num_queries(4):
        authors = collect_pages(owner_client, "/me/blocks")

    assert [author["id"] for author in authors] == author_ids
