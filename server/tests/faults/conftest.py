"""Real processes with production settings, on the test database and a Redis server of their own."""

import os
from urllib.parse import urlsplit

import pytest
from django.db import connection

from dev.production import HOST, Deployment
from tests.faults.requests import HttpClient
from tests.faults.services import RedisServer, TcpProxy


@pytest.fixture
def log_file(tmp_path):
    """The output of every process, which pytest shows for a failed test."""
    with (tmp_path / "processes.log").open("ab") as file:
        yield file
    print((tmp_path / "processes.log").read_text("utf-8"))


@pytest.fixture
def redis_server(log_file):
    server = RedisServer(log_file)
    server.start()
    yield server
    server.stop()


@pytest.fixture
def database_proxy(transactional_db):
    connection.ensure_connection()
    proxy = TcpProxy((connection.connection.info.host, connection.connection.info.port))
    proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
def deployment(database_proxy, redis_server, log_file, settings):
    url = urlsplit(os.environ["DATABASE_URL"])
    credentials, separator, _ = url.netloc.rpartition("@")
    proxy_url = url._replace(
        netloc=f"{credentials}{separator}{HOST}:{database_proxy.port}", path=connection.settings_dict["NAME"]
    )
    return Deployment(proxy_url.geturl(), redis_server.url, settings.SECRET_KEY, log_file)


@pytest.fixture
def http_client(deployment, user):
    with deployment.run_api(process_count=1) as api_url, HttpClient(api_url, user) as client:
        yield client
