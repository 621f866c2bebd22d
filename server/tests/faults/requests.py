from contextlib import contextmanager
from uuid import uuid4

import psycopg
import requests
from django.db import connection
from websockets.sync.client import connect

from dev.production import PROXY_HEADERS, WAIT_TIMEOUT_SECONDS, wait_until
from sokuri.accounts.sessions import start_session
from sokuri.sync.models import RevisionCounter

RECIPE_TEXT = "두부조림\n\n재료\n두부 1모\n간장 2큰술\n\n만드는 법\n1. 두부를 썰어요.\n2. 간장을 넣고 5분 조려요."


class HttpClient(requests.Session):
    """Calls a running API process as `user`, with the arguments of the in-process JsonClient."""

    def __init__(self, api_url, user):
        super().__init__()
        self.api_url = api_url
        self.headers.update({**PROXY_HEADERS, "Authorization": f"Bearer {start_session(user)}"})

    def get(self, url, params=None):
        return super().get(url, params=params)

    def request(self, method, url, data=None, json=None, **options):
        return super().request(method, self.api_url + url, json=data, timeout=WAIT_TIMEOUT_SECONDS, **options)


@contextmanager
def open_event_socket(events_url, user):
    with connect(events_url, proxy=None) as socket:
        socket.send(start_session(user))
        assert socket.recv(WAIT_TIMEOUT_SECONDS) == "ready"
        yield socket


def submit_import(client, text=RECIPE_TEXT):
    """Return the path of the new job."""
    response = client.post("/imports", {"id": str(uuid4()), "text": text})
    assert response.status_code == 201, response.content
    return f"/imports/{response.json()['id']}"


def wait_for_job_end(client, job_path):
    wait_until(lambda: client.get(job_path).json()["status"] in ("done", "failed"))
    return client.get(job_path).json()


@contextmanager
def block_commit(user):
    """Suspend a `write_records` transaction at its last statement. Yield a function that waits until one is there."""
    RevisionCounter.objects.get_or_create(user=user)
    table = RevisionCounter._meta.db_table
    with psycopg.connect(**connection.get_connection_params()) as lock_connection:
        # SHARE mode admits the SELECT FOR UPDATE at the start of that transaction, and blocks the UPDATE at its end.
        lock_connection.execute(f"LOCK TABLE {table} IN SHARE MODE")
        query = "SELECT 1 FROM pg_stat_activity WHERE %s = ANY(pg_blocking_pids(pid))"

        def is_blocking():
            with connection.cursor() as cursor:
                cursor.execute(query, [lock_connection.info.backend_pid])
                return cursor.fetchone()

        yield lambda: wait_until(is_blocking)
