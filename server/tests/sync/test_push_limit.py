from functools import partial

import pytest
import time_machine
from django.utils import timezone

from sokuri.sync import push_limit
from tests.clients import create_client, run_concurrently
from tests.sync.requests import build_recipe_body, pull_changes, push_records

CHANGE_LIMIT = 3


@pytest.fixture(autouse=True)
def lower_limit(monkeypatch):
    monkeypatch.setattr(push_limit, "MAX_CHANGES_PER_WINDOW", CHANGE_LIMIT)


def push_recipes(client, count, **overrides):
    records = [build_recipe_body(**overrides) for _ in range(count)]
    return client.put("/sync/recipes", {"records": records, "deletions": []})


def test_push_over_the_limit_is_refused_whole(owner_client):
    push_recipes(owner_client, CHANGE_LIMIT - 1)

    response = push_recipes(owner_client, 2)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert len(pull_changes(owner_client, "recipes")["records"]) == CHANGE_LIMIT - 1


def test_refused_push_does_not_count(owner_client):
    push_recipes(owner_client, CHANGE_LIMIT + 1)

    assert push_recipes(owner_client, CHANGE_LIMIT).status_code == 200


def test_rejected_records_count(owner_client):
    push_recipes(owner_client, CHANGE_LIMIT, title="")

    assert push_recipes(owner_client, 1).status_code == 429


def test_limit_resets_after_the_window(owner_client):
    push_recipes(owner_client, CHANGE_LIMIT)

    with time_machine.travel(timezone.now() + push_limit.WINDOW_DURATION):
        assert push_recipes(owner_client, CHANGE_LIMIT).status_code == 200


def test_limit_is_separate_for_each_user(owner_client, other_client):
    push_recipes(owner_client, CHANGE_LIMIT)

    assert len(push_records(other_client, "recipes", build_recipe_body())["records"]) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_pushes_cannot_exceed_the_limit(user):
    pushes = [partial(push_recipes, create_client(user), 1) for _ in range(2 * CHANGE_LIMIT)]

    statuses = [response.status_code for response in run_concurrently(pushes)]

    assert sorted(statuses) == [200] * CHANGE_LIMIT + [429] * CHANGE_LIMIT
