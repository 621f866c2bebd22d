"""Runs the processes of docs/deployment.md on loopback, for the load benchmark and the fault tests."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO, TypeVar

import requests

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
HOST = "127.0.0.1"
# What the reverse proxy adds to each request.
PROXY_HEADERS = {"X-Forwarded-Proto": "https", "X-Forwarded-For": HOST}
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Deployment:
    database_url: str
    redis_url: str
    secret_key: str
    log_file: IO[bytes] | None = None
    # For example ("taskset", "-c", "0,1").
    command_prefix: Sequence[str] = ()

    def build_environment(self) -> dict[str, str]:
        return {
            **os.environ,
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": self.database_url,
            "DEFAULT_FROM_EMAIL": "sokuri@localhost",
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "EMAIL_URL": "dummymail://",
            "MEDIA_BUCKET": "",
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": self.secret_key,
        }

    @contextmanager
    def run_module(self, arguments: str) -> Iterator[subprocess.Popen[bytes]]:
        command = [*self.command_prefix, sys.executable, "-m", *arguments.split()]
        with run_process(command, self.log_file, self.build_environment()) as process:
            yield process

    @contextmanager
    def run_api(self, *, process_count: int) -> Iterator[str]:
        """Yield the URL of the HTTP API."""
        address = f"{HOST}:{find_free_port()}"
        options = f"--config python:config.gunicorn --workers {process_count} --bind {address}"
        with self.run_module(f"gunicorn {options}"):
            wait_until(lambda: is_healthy(f"http://{address}"))
            yield f"http://{address}"

    @contextmanager
    def run_event_server(self) -> Iterator[str]:
        """Yield the URL of the WebSocket."""
        port = find_free_port()
        with self.run_module(f"uvicorn config.asgi:application --host {HOST} --port {port}"):
            wait_until(lambda: is_healthy(f"http://{HOST}:{port}"))
            yield f"ws://{HOST}:{port}/events"

    @contextmanager
    def run_worker(self) -> Iterator[subprocess.Popen[bytes]]:
        with self.run_module("celery -A config worker --concurrency 1 --without-mingle") as process:
            yield process


@contextmanager
def run_process(
    command: Sequence[str], log_file: IO[bytes] | None, environment: dict[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in its own process group, and kill that group on exit."""
    process = subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file, process_group=0
    )
    try:
        yield process
    finally:
        kill_process_group(process)


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def is_healthy(url: str) -> bool:
    try:
        return requests.get(f"{url}/health", timeout=WAIT_TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False


def wait_until(get_result: Callable[[], ResultT | None]) -> ResultT:
    """Poll `get_result`, and return its first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        if result := get_result():
            return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"{get_result.__qualname__} returned no truthy result in {WAIT_TIMEOUT_SECONDS} s.")
