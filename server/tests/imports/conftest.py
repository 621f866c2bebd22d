from uuid import uuid4

import pytest
from celery.app.task import Task

from config.celery import app as celery_app
from dev.samples.platforms import Post, build_naver_routes
from sokuri.recipes.models import Recipe
from tests.imports.posts import RECIPE, create_jpeg
from tests.imports.transport import FixtureNetwork, FixtureTransport


@pytest.fixture(autouse=True)
def network(monkeypatch):
    monkeypatch.setattr(FixtureTransport, "network", FixtureNetwork())
    return FixtureTransport.network


@pytest.fixture
def run_tasks(django_capture_on_commit_callbacks):
    """Return a context manager at whose end the tasks that were enqueued inside it run, in this process."""
    celery_app.conf.task_always_eager = True
    yield lambda: django_capture_on_commit_callbacks(execute=True)
    celery_app.conf.task_always_eager = False


@pytest.fixture
def import_source(owner_client, run_tasks):
    """Return a function that posts an import, runs it, and returns the finished job as the API shows it."""

    def post_and_run(client=owner_client, **source):
        with run_tasks():
            response = client.post("/imports", {"id": uuid4(), **source})
        assert response.status_code in (200, 201), response.json()
        return client.get(f"/imports/{response.json()['id']}").json()

    return post_and_run


@pytest.fixture
def import_recipe(import_source):
    """Like `import_source`, for an import that succeeds. The function returns the saved recipe."""

    def import_and_load(**source):
        job = import_source(**source)
        assert (job["status"], job["error"]) == ("done", None)
        return Recipe.objects.get(id=job["recipeId"])

    return import_and_load


@pytest.fixture
def naver_post(network):
    network.routes.update(build_naver_routes(Post(title="두부조림", description=RECIPE, create_thumbnail=create_jpeg)))


@pytest.fixture
def enqueued_tasks(monkeypatch):
    """Replace the broker with a list of (task name, queue)."""
    messages = []
    monkeypatch.setattr(
        Task, "apply_async", lambda task, arguments, queue=None, **options: messages.append((task.__name__, queue))
    )
    return messages
