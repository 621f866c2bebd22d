from functools import partial

import pytest

from sokuri.accounts.deletion import request_deletion
from sokuri.feed.models import Like
from sokuri.feed.paging import PAGE_SIZE
from tests.clients import create_client, run_concurrently
from tests.feed.posts import collect_pages, get_posts, publish_entry, push_deletion, push_entry


@pytest.fixture
def entry(user):
    return publish_entry(user=user)


def like_entry(client, entry):
    return client.post(f"/entries/{entry.id}/like")


def get_like_state(client):
    [post] = get_posts(client)
    return post["isLiked"], post["likeCount"]


def test_repeated_like_counts_once(entry, other_client):
    like_entry(other_client, entry)

    assert like_entry(other_client, entry).json() == {"isLiked": True, "likeCount": 1}


def test_repeated_unlike_removes_only_the_own_like(entry, owner_client, other_client):
    like_entry(owner_client, entry)
    like_entry(other_client, entry)

    other_client.delete(f"/entries/{entry.id}/like")

    assert other_client.delete(f"/entries/{entry.id}/like").json() == {"isLiked": False, "likeCount": 1}


def test_feed_marks_the_like_only_for_its_user(entry, owner_client, other_client):
    like_entry(other_client, entry)

    assert get_like_state(other_client) == (True, 1)
    assert get_like_state(owner_client) == (False, 1)


def test_likes_outlast_a_private_period(entry, owner_client, other_client):
    like_entry(other_client, entry)

    push_entry(owner_client, entry, is_public=False)
    push_entry(owner_client, entry, is_public=True)

    assert get_like_state(other_client) == (True, 1)


def test_like_of_a_deleted_user_stops_counting_at_once(entry, owner_client, other_user, other_client):
    like_entry(other_client, entry)

    request_deletion(other_user)

    assert get_like_state(owner_client) == (False, 0)


def test_liked_posts_are_paged_by_the_time_of_the_like(user, other_client):
    entries = [publish_entry(user=user) for _ in range(PAGE_SIZE + 1)]
    for entry in reversed(entries):
        like_entry(other_client, entry)

    assert [post["id"] for post in collect_pages(other_client, "/me/likes")] == [str(entry.id) for entry in entries]


def test_liked_posts_exclude_the_likes_of_others(entry, owner_client, other_client):
    like_entry(other_client, entry)

    assert get_posts(owner_client, "/me/likes") == []
    assert owner_client.get("/me/likes/count").json() == {"count": 0}


@pytest.mark.django_db(transaction=True)
def test_concurrent_likes_of_one_user_count_once(entry, other_user):
    responses = run_concurrently([partial(like_entry, create_client(other_user), entry) for _ in range(5)])

    assert [response.json()["likeCount"] for response in responses] == [1] * 5


@pytest.mark.django_db(transaction=True)
def test_like_that_races_the_deletion_of_the_entry_fails_neither_request(entry, owner_client, other_client):
    response, _ = run_concurrently(
        [partial(like_entry, other_client, entry), partial(push_deletion, owner_client, entry)]
    )

    assert response.status_code in {200, 404}
    assert not Like.objects.exists()
