from django.utils import timezone

from dev.production import kill_process_group
from sokuri.imports.models import ImportJob
from tests.faults.requests import block_commit, submit_import, wait_for_job_end
from tests.sync.requests import pull_changes


def test_import_of_a_killed_worker_times_out_and_its_retry_saves_one_recipe(deployment, http_client, user):
    with deployment.run_worker() as worker, block_commit(user) as wait_until_blocked:
        job_path = submit_import(http_client)
        wait_until_blocked()
        kill_process_group(worker)
    ImportJob.objects.update(deadline_at=timezone.now())
    interrupted_job = http_client.get(job_path).json()

    http_client.post(f"{job_path}/retry")
    with deployment.run_worker():
        retried_job = wait_for_job_end(http_client, job_path)

    assert (interrupted_job["error"], interrupted_job["canRetry"]) == ("timeout", True)
    assert [recipe["id"] for recipe in pull_changes(http_client, "recipes")["records"]] == [retried_job["recipeId"]]
