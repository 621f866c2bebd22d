from pathlib import Path

import pytest
import requests
from django.db import connection

from dev.production import PROXY_HEADERS, WAIT_TIMEOUT_SECONDS, wait_until
from tests.faults.requests import RECIPE_TEXT, HttpClient, open_event_socket, submit_import, wait_for_job_end
from tests.sync.requests import build_recipe_body, pull_changes

PRIVATE_TEXT = "PRIVATE-7731"


@pytest.fixture
def failing_recipe_table(transactional_db):
    """Makes each write of a recipe raise an IntegrityError, whose message quotes the row."""
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE recipes_recipe ADD CONSTRAINT always_fails CHECK (false)")
    yield
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE recipes_recipe DROP CONSTRAINT always_fails")


def read_log(log_file):
    return Path(log_file.name).read_text("utf-8")


def request_code(client, index, forwarded_addresses):
    body = {"email": f"cook{index}@example.org"}
    return client.post("/auth/code", body, headers={"X-Forwarded-For": forwarded_addresses}).status_code


def test_import_completes_across_processes(deployment, http_client, user):
    with (
        deployment.run_worker(),
        deployment.run_worker(),
        deployment.run_api(process_count=1) as second_api_url,
        deployment.run_event_server() as events_url,
        open_event_socket(events_url, user) as socket,
        HttpClient(second_api_url, user) as second_client,
    ):
        submit_import(http_client)
        wait_until(lambda: socket.recv(WAIT_TIMEOUT_SECONDS) == "recipes")

        assert [recipe["title"] for recipe in pull_changes(second_client, "recipes")["records"]] == ["두부조림"]


def test_sign_in_limit_counts_the_address_that_the_proxy_appended(http_client, settings):
    request_limit = int(settings.SIGN_IN_RATES["code_per_client"].removesuffix("/h"))
    for index in range(request_limit):
        request_code(http_client, index, f"198.51.100.{index}, 203.0.113.1")

    same_client_status = request_code(http_client, request_limit, "203.0.113.2, 203.0.113.1")
    other_client_status = request_code(http_client, request_limit, "203.0.113.1, 203.0.113.2")

    assert (same_client_status, other_client_status) == (429, 204)


def test_api_logs_an_exception_without_the_row_or_the_token(failing_recipe_table, http_client, log_file):
    http_client.put("/sync/recipes", {"records": [build_recipe_body(title=PRIVATE_TEXT)], "deletions": []})

    assert "IntegrityError" in read_log(log_file)
    assert PRIVATE_TEXT not in read_log(log_file)
    assert http_client.headers["Authorization"].removeprefix("Bearer ") not in read_log(log_file)


def test_servers_log_a_refused_request_without_its_query(deployment, http_client, log_file):
    with deployment.run_event_server() as events_url:
        for url in (http_client.api_url, events_url.replace("ws:", "http:").removesuffix("/events")):
            requests.get(f"{url}/feed", {"q": PRIVATE_TEXT}, headers=PROXY_HEADERS, timeout=WAIT_TIMEOUT_SECONDS)

    assert read_log(log_file).count("Unauthorized: /feed") == 2
    assert PRIVATE_TEXT not in read_log(log_file)


def test_worker_logs_a_failed_import_without_its_text(failing_recipe_table, deployment, http_client, log_file):
    with deployment.run_worker():
        wait_for_job_end(http_client, submit_import(http_client, RECIPE_TEXT.replace("두부조림", PRIVATE_TEXT)))

    assert "IntegrityError" in read_log(log_file)
    assert PRIVATE_TEXT not in read_log(log_file)


def test_worker_logs_an_unknown_task_without_its_arguments(deployment, log_file):
    with deployment.run_worker(), deployment.run_module(f'celery -A config call renamed --args ["{PRIVATE_TEXT}"]'):
        wait_until(lambda: "Received unregistered task" in read_log(log_file))

    assert PRIVATE_TEXT not in read_log(log_file)
