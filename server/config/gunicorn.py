"""The HTTP API: `gunicorn --config python:config.gunicorn`. Command-line options override these values."""

import gc
from importlib import import_module

wsgi_app = "config.wsgi"
bind = "127.0.0.1:8000"
workers = 2
# Threads keep a process serving while one request waits for SMTP, the object store or a row lock.
threads = 4
# Longer than the reverse proxy's idle timeout, so that the proxy never reuses a connection that is being closed.
keepalive = 75
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    """Load what the first requests would wait for, and exempt it from the scans of the garbage collector."""
    from sokuri.foods.table import get_foods

    import_module("config.urls")
    get_foods()
    gc.freeze()
