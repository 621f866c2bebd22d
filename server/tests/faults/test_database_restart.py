from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.faults.requests import block_commit
from tests.sync.requests import build_recipe_body, pull_changes, push_records

RECIPES = [build_recipe_body() for _ in range(3)]


@pytest.fixture
def interrupted_response(http_client, database_proxy, user):
    """The response to a push that had written all its records when PostgreSQL restarted."""
    with ThreadPoolExecutor() as executor, block_commit(user) as wait_until_blocked:
        push = executor.submit(http_client.put, "/sync/recipes", {"records": RECIPES, "deletions": []})
        wait_until_blocked()
        database_proxy.stop()
        response = push.result()
    database_proxy.start()
    return response


def test_interrupted_push_is_refused_and_stores_nothing(http_client, interrupted_response):
    assert (interrupted_response.status_code, interrupted_response.json()["code"]) == (503, "service_unavailable")
    assert pull_changes(http_client, "recipes")["records"] == []


def test_repeated_push_stores_each_record_once(http_client, interrupted_response):
    push_records(http_client, "recipes", *RECIPES)

    pulled_ids = [record["id"] for record in pull_changes(http_client, "recipes")["records"]]
    assert pulled_ids == [recipe["id"] for recipe in RECIPES]


def test_idle_connections_are_replaced_without_a_failed_request(http_client, database_proxy):
    with ThreadPoolExecutor() as executor:
        list(executor.map(http_client.get, ["/me"] * 20))

    database_proxy.stop()
    database_proxy.start()

    assert http_client.get("/me").status_code == 200


def test_health_check_fails_until_postgresql_is_back(http_client, database_proxy):
    database_proxy.stop()
    outage_response = http_client.get("/health")
    database_proxy.start()

    assert (outage_response.status_code, http_client.get("/health").status_code) == (503, 204)
