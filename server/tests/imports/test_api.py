import os
import subprocess
import sys
from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from sokuri.imports.jobs import PAGE_SIZE
from sokuri.imports.models import ImportJob
from sokuri.media.models import MediaFile
from tests.imports.factories import ImportJobFactory
from tests.imports.posts import RECIPE, YOUTUBE_URL

JOB_ENDPOINTS = [("get", "/imports/{}"), ("delete", "/imports/{}"), ("post", "/imports/{}/retry")]


@pytest.mark.parametrize(("method", "path"), [("get", "/imports"), ("post", "/imports"), *JOB_ENDPOINTS])
def test_anonymous_requests_are_refused(anonymous_client, method, path):
    assert getattr(anonymous_client, method)(path.format(uuid4())).status_code == 401


@pytest.mark.parametrize(("method", "path"), JOB_ENDPOINTS)
def test_another_users_job_is_not_found(other_client, user, method, path):
    job = ImportJobFactory(user=user, failed=True)

    assert getattr(other_client, method)(path.format(job.id)).status_code == 404


def test_a_link_creates_a_queued_job(owner_client):
    job_id = str(uuid4())

    response = owner_client.post("/imports", {"id": job_id, "url": "https://youtu.be/abcdefghijk?si=1"})

    job = response.json()
    assert response.status_code == 201
    assert job == {
        "id": job_id,
        "status": "queued",
        "platform": "shortVideoA",
        "sourceUrl": YOUTUBE_URL,
        "title": "",
        "thumbnailKey": None,
        "error": None,
        "attemptCount": 1,
        "canRetry": False,
        "recipeId": None,
        "draft": None,
        "createdAt": job["createdAt"],
    }


def test_a_replayed_request_returns_the_same_job(owner_client):
    body = {"id": uuid4(), "text": RECIPE}

    first_response, second_response = (owner_client.post("/imports", body) for _ in range(2))

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_another_users_job_id_cannot_be_reused(other_client, user):
    response = other_client.post("/imports", {"id": ImportJobFactory(user=user).id, "text": RECIPE})

    assert response.json()["code"] == "invalid_input"


@pytest.mark.parametrize(
    ("source", "expected_code"),
    [
        ({"url": " "}, "link_missing"),
        ({"url": "http://youtu.be/abcdefghijk"}, "link_not_https"),
        ({"url": "https://example.com/recipe"}, "source_unsupported"),
        ({}, "invalid_input"),
        ({"url": YOUTUBE_URL, "text": RECIPE}, "invalid_input"),
        ({"url": YOUTUBE_URL, "failedJobId": str(uuid4())}, "invalid_input"),
        ({"text": "두부\x00"}, "invalid_input"),
        ({"text": "가" * 20_001}, "invalid_input"),
        ({"text": RECIPE, "failedJobId": str(uuid4())}, "not_found"),
        ({"photoKey": "0" * 32}, "not_found"),
    ],
)
def test_a_refused_request_creates_no_job(owner_client, source, expected_code):
    response = owner_client.post("/imports", {"id": uuid4(), **source})

    assert response.json()["code"] == expected_code
    assert not ImportJob.objects.exists()


def test_another_users_photo_is_refused_like_an_unknown_one(other_client, user):
    response = other_client.post("/imports", {"id": uuid4(), "photoKey": MediaFile.objects.create(user=user).key})

    assert response.status_code == 404


def test_pages_list_each_own_job_once_newest_first(owner_client, user):
    ImportJobFactory()
    now = timezone.now()
    jobs = [
        ImportJobFactory(user=user, created_at=now - timedelta(minutes=index // 3)) for index in range(PAGE_SIZE + 2)
    ]

    first_page = owner_client.get("/imports").json()
    last_page = owner_client.get("/imports", {"cursor": first_page["nextCursor"]}).json()

    expected_ids = [str(job.id) for job in sorted(jobs, key=lambda job: (job.created_at, job.id), reverse=True)]
    assert [job["id"] for job in first_page["results"] + last_page["results"]] == expected_ids
    assert last_page["nextCursor"] is None


def test_a_cursor_outlives_the_job_that_it_follows(owner_client, user):
    ImportJobFactory.create_batch(PAGE_SIZE + 1, user=user)
    first_page = owner_client.get("/imports").json()
    ImportJob.objects.get(id=first_page["results"][-1]["id"]).delete()

    assert len(owner_client.get("/imports", {"cursor": first_page["nextCursor"]}).json()["results"]) == 1


def test_a_malformed_cursor_is_refused(owner_client):
    assert owner_client.get("/imports", {"cursor": "x"}).status_code == 400


@pytest.mark.parametrize("job_count", [1, PAGE_SIZE])
def test_the_query_count_does_not_grow_with_the_page(owner_client, user, job_count, django_assert_num_queries):
    ImportJobFactory.create_batch(job_count, user=user, failed=True)

    with django_assert_num_queries(3):
        owner_client.get("/imports")


def test_a_dismissed_job_leaves_the_list(owner_client, user):
    response = owner_client.delete(f"/imports/{ImportJobFactory(user=user).id}")

    assert response.status_code == 204
    assert owner_client.get("/imports").json()["results"] == []


def test_the_api_process_loads_no_worker_library(settings):
    script = "import sys, config.wsgi, config.urls; print(*sys.modules)"
    environment = {**os.environ, "DJANGO_SETTINGS_MODULE": "tests.settings"}

    module_names = subprocess.check_output([sys.executable, "-c", script], cwd=settings.BASE_DIR, env=environment)

    assert not {"av", "cv2", "kiwipiepy", "sherpa_onnx", "yt_dlp"} & set(module_names.decode().split())
