from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from sokuri.accounts.sessions import start_session


class JsonClient(APIClient):
    def __init__(self, **defaults):
        super().__init__(**defaults)
        self.default_format = "json"


def create_client(user):
    """Return a client that is signed in as `user` on a new device."""
    client = JsonClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user)}")
    return client


def run_concurrently(functions):
    """Call each function on its own thread and connection, and return the results in order.

    The test needs `django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
