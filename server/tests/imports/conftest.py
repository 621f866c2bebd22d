from uuid import uuid4

import pytest

from config.celery import app as celery_app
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
