"""Duplicates, the daily limit and the attempt limit."""

from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from dev.samples.platforms import Post, build_naver_routes, build_youtube_routes
from sokuri.imports.jobs import DAILY_IMPORT_LIMIT
from sokuri.imports.models import ImportJob
from sokuri.recipes.models import Recipe
from sokuri.sync.writes import write_records
from tests.clients import create_client, run_concurrently
from tests.imports.factories import ImportJobFactory
from tests.imports.posts import NAVER_URL, RECIPE, YOUTUBE_URL
from tests.imports.transport import build_redirect


def post_import(client, **source):
    return client.post("/imports", {"id": uuid4(), **source})


def delete_recipe(recipe):
    with write_records(recipe.user_id) as writer:
        writer.delete(recipe, deleted_at=timezone.now())


def test_the_same_video_with_a_tracking_parameter_reopens_its_recipe(import_source, network):
    network.routes.update(build_youtube_routes(Post(description=RECIPE)))

    first_job = import_source(url="https://youtu.be/abcdefghijk")
    second_job = import_source(url="https://youtube.com/shorts/abcdefghijk?si=abc")

    assert second_job == first_job
    assert Recipe.objects.count() == 1


def test_another_user_gets_their_own_recipe(import_recipe, naver_post, other_client, other_user):
    import_recipe(url=NAVER_URL)

    assert import_recipe(client=other_client, url=NAVER_URL).user == other_user


def test_a_running_job_is_reopened(owner_client):
    first_response, second_response = (post_import(owner_client, url=YOUTUBE_URL) for _ in range(2))

    assert (second_response.status_code, second_response.json()["id"]) == (200, first_response.json()["id"])


def test_a_reopened_job_returns_to_the_list(owner_client, import_source, naver_post):
    job = import_source(url=NAVER_URL)
    owner_client.delete(f"/imports/{job['id']}")

    import_source(url=NAVER_URL)

    assert owner_client.get("/imports").json()["results"] == [job]


def test_a_failed_link_gets_a_new_job(import_source):
    first_job, second_job = (import_source(url=NAVER_URL) for _ in range(2))

    assert first_job["status"] == "failed"
    assert second_job["id"] != first_job["id"]


def test_a_link_whose_recipe_was_deleted_is_imported_again(import_recipe, naver_post):
    delete_recipe(import_recipe(url=NAVER_URL))

    import_recipe(url=NAVER_URL)

    assert Recipe.objects.count() == 1


def test_a_job_forgets_its_deleted_recipe(owner_client, import_recipe):
    delete_recipe(import_recipe(text=RECIPE))

    assert owner_client.get("/imports").json()["results"][0]["recipeId"] is None


def test_a_link_is_imported_again_after_24_hours(import_recipe, naver_post):
    first_recipe = import_recipe(url=NAVER_URL)

    with time_machine.travel(timezone.now() + timedelta(hours=24, seconds=1)):
        assert import_recipe(url=NAVER_URL) != first_recipe


def test_a_short_link_to_an_imported_post_leads_to_its_recipe(import_recipe, naver_post, network):
    network.routes["https://naver.me/abc"] = build_redirect(NAVER_URL)

    assert import_recipe(url=NAVER_URL) == import_recipe(url="https://naver.me/abc")


def test_a_retry_after_a_later_success_leads_to_that_recipe(owner_client, import_source, run_tasks, network):
    failed_job = import_source(url=NAVER_URL)
    network.routes.update(build_naver_routes(Post(description=RECIPE)))
    done_job = import_source(url=NAVER_URL)

    with run_tasks():
        owner_client.post(f"/imports/{failed_job['id']}/retry")

    assert owner_client.get(f"/imports/{failed_job['id']}").json()["recipeId"] == done_job["recipeId"]


def test_the_daily_limit_counts_failed_and_dismissed_jobs(owner_client, user):
    ImportJobFactory.create_batch(DAILY_IMPORT_LIMIT, user=user, failed=True, is_dismissed=True)

    response = post_import(owner_client, url=YOUTUBE_URL)

    assert (response.status_code, response.json()["code"]) == (429, "import_limit_reached")


def test_the_daily_limit_ignores_older_jobs_and_other_users(owner_client, user, other_user):
    ImportJobFactory.create_batch(DAILY_IMPORT_LIMIT, user=user, created_at=timezone.now() - timedelta(hours=24))
    ImportJobFactory.create_batch(DAILY_IMPORT_LIMIT, user=other_user)

    assert post_import(owner_client, url=YOUTUBE_URL).status_code == 201


def test_a_duplicate_opens_at_the_daily_limit(owner_client, user):
    ImportJobFactory.create_batch(DAILY_IMPORT_LIMIT - 1, user=user)
    post_import(owner_client, url=YOUTUBE_URL)

    assert post_import(owner_client, url=YOUTUBE_URL).status_code == 200


def test_a_job_has_three_attempts(owner_client, import_source, run_tasks):
    job_path = f"/imports/{import_source(url=NAVER_URL)['id']}"

    statuses = []
    for _ in range(3):
        with run_tasks():
            statuses.append(owner_client.post(f"{job_path}/retry").status_code)

    job = owner_client.get(job_path).json()
    assert statuses == [200, 200, 409]
    assert (job["status"], job["attemptCount"], job["canRetry"]) == ("failed", 3, False)


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("enqueued_tasks")
class TestConcurrentRequests:
    def send_concurrently(self, user, send_request):
        responses = run_concurrently([partial(send_request, create_client(user)) for _ in range(5)])
        return sorted(response.status_code for response in responses)

    def test_cannot_exceed_the_daily_limit(self, user):
        ImportJobFactory.create_batch(DAILY_IMPORT_LIMIT - 2, user=user)

        assert self.send_concurrently(user, partial(post_import, text=RECIPE)) == [201, 201, 429, 429, 429]

    def test_create_one_job_for_one_link(self, user):
        assert self.send_concurrently(user, partial(post_import, url=YOUTUBE_URL)) == [200, 200, 200, 200, 201]

    def test_cannot_exceed_the_attempt_limit(self, user):
        job = ImportJobFactory(user=user, failed=True, attempt_count=2)

        statuses = self.send_concurrently(user, lambda client: client.post(f"/imports/{job.id}/retry"))

        assert statuses == [200, 409, 409, 409, 409]
        assert ImportJob.objects.get().attempt_count == 3
