"""Each way for a post to leave a reader's view, against each endpoint that could reveal it."""

from uuid import uuid4

import pytest

from sokuri.accounts.deletion import request_deletion
from tests.clients import create_client
from tests.factories import DiaryEntryFactory, RecipeFactory, UserFactory
from tests.feed.posts import get_posts, publish_entry, push_deletion, push_entry

SOURCE_URL = "https://www.youtube.com/shorts/abc"
ENTRY_REQUESTS = [("post", "like"), ("delete", "like"), ("get", "recipe"), ("post", "recipe/copy")]


def make_private(entry, reader_client):
    push_entry(create_client(entry.user), entry, is_public=False)


def delete_entry(entry, reader_client):
    push_deletion(create_client(entry.user), entry)


def delete_author(entry, reader_client):
    request_deletion(entry.user)


def block_author(entry, reader_client):
    reader_client.put(f"/me/blocks/{entry.user_id}")


def report_entry(entry, reader_client):
    reader_client.post(f"/entries/{entry.id}/report", {"reason": "spam"})


def hide_entry(entry, reader_client):
    for reporter in UserFactory.create_batch(3):
        report_entry(entry, create_client(reporter))


@pytest.fixture
def entry(user):
    return publish_entry(user=user, recipe=RecipeFactory(user=user, source_url=SOURCE_URL))


@pytest.fixture(params=[make_private, delete_entry, delete_author, block_author, report_entry, hide_entry])
def withdraw_post(request):
    return request.param


def test_withdrawn_post_leaves_every_list_and_count(entry, other_user, other_client, withdraw_post):
    reader_recipe = RecipeFactory(user=other_user, source_url=SOURCE_URL)
    other_client.post(f"/entries/{entry.id}/like")

    def count_appearances():
        paths = ["/feed", "/feed?q=김치", "/me/likes", f"/recipes/{reader_recipe.id}/reviews"]
        list_lengths = [len(other_client.get(path).json()["results"]) for path in paths]
        return [*list_lengths, other_client.get("/me/likes/count").json()["count"]]

    assert count_appearances() == [1, 1, 1, 1, 1]
    withdraw_post(entry, other_client)
    assert count_appearances() == [0, 0, 0, 0, 0]


def test_withdrawn_post_cannot_be_liked_previewed_or_saved(entry, other_client, withdraw_post):
    withdraw_post(entry, other_client)

    responses = [getattr(other_client, method)(f"/entries/{entry.id}/{suffix}") for method, suffix in ENTRY_REQUESTS]

    assert [response.status_code for response in responses] == [404] * len(ENTRY_REQUESTS)


@pytest.mark.parametrize(("method", "suffix"), [*ENTRY_REQUESTS, ("post", "report")])
def test_private_entry_is_refused_like_an_unknown_one(user, other_client, method, suffix):
    entry_id = uuid4()

    def send_request():
        return getattr(other_client, method)(f"/entries/{entry_id}/{suffix}", {"reason": "spam"}).json()

    expected_body = send_request()
    DiaryEntryFactory(id=entry_id, user=user, recipe=RecipeFactory(user=user))

    assert send_request() == expected_body


def test_author_does_not_find_their_own_private_entry(user, owner_client):
    DiaryEntryFactory(user=user)

    assert get_posts(owner_client, q="김치") == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/feed"),
        ("get", "/me/likes"),
        ("get", "/me/likes/count"),
        ("get", "/me/blocks"),
        ("put", "/me/blocks/{entry.user_id}"),
        ("delete", "/me/blocks/{entry.user_id}"),
        ("get", "/recipes/{entry.recipe_id}/reviews"),
        ("post", "/entries/{entry.id}/report"),
        *((method, "/entries/{entry.id}/" + suffix) for method, suffix in ENTRY_REQUESTS),
    ],
)
def test_anonymous_request_is_refused(entry, anonymous_client, method, path):
    assert getattr(anonymous_client, method)(path.format(entry=entry)).status_code == 401
