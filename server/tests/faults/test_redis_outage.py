import signal

import pytest

from dev.production import WAIT_TIMEOUT_SECONDS, wait_until
from tests.factories import DiaryEntryFactory
from tests.faults.requests import open_event_socket, submit_import, wait_for_job_end
from tests.sync.requests import build_recipe_body, pull_changes, push_records


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["refusing", "unresponsive"])
def test_sync_works(http_client, redis_server, signal_number):
    recipe = build_recipe_body()
    redis_server.process.send_signal(signal_number)

    push_records(http_client, "recipes", recipe)

    assert [record["id"] for record in pull_changes(http_client, "recipes")["records"]] == [recipe["id"]]


def test_reading_works(http_client, redis_server):
    DiaryEntryFactory(is_public=True)
    paths = ["/me", "/feed", "/feed?q=김치", "/imports", "/foods/lexicon", "/products/alternatives?name=두부"]
    redis_server.stop()

    assert {path: http_client.get(path).status_code for path in paths} == dict.fromkeys(paths, 200)


def test_sign_in_is_unavailable_until_redis_is_back(http_client, redis_server):
    redis_server.stop()
    outage_response = http_client.post("/auth/code", {"email": "haru@example.com"})
    redis_server.start()

    assert (outage_response.status_code, outage_response.json()["code"]) == (503, "service_unavailable")
    assert http_client.post("/auth/code", {"email": "haru@example.com"}).status_code == 204


def test_health_check_fails(http_client, redis_server):
    redis_server.stop()

    assert http_client.get("/health").status_code == 503


def test_import_is_accepted_while_redis_is_unresponsive(http_client, redis_server):
    redis_server.process.send_signal(signal.SIGSTOP)

    assert http_client.get(submit_import(http_client)).json()["status"] == "queued"


def test_import_submitted_during_the_outage_saves_one_recipe_afterward(deployment, http_client, redis_server, tmp_path):
    redis_server.stop()
    job_path = submit_import(http_client)
    redis_server.start()

    with deployment.run_worker(), deployment.run_module(f"celery -A config beat --schedule {tmp_path}/schedule"):
        job = wait_for_job_end(http_client, job_path)

    assert [recipe["id"] for recipe in pull_changes(http_client, "recipes")["records"]] == [job["recipeId"]]


def test_open_socket_receives_events_after_a_restart(deployment, http_client, redis_server, user):
    with deployment.run_event_server() as events_url, open_event_socket(events_url, user) as socket:
        push_records(http_client, "recipes", build_recipe_body())
        socket.recv(WAIT_TIMEOUT_SECONDS)

        redis_server.stop()
        redis_server.start()
        wait_until(redis_server.has_user_subscription)
        http_client.patch("/me", {"displayName": "하루"})

        assert socket.recv(WAIT_TIMEOUT_SECONDS) == "profile"
