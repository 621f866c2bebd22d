"""The HTTP API: `gunicorn --config python:config.gunicorn`. Command-line options override these values."""

wsgi_app = "config.wsgi"
bind = "127.0.0.1:8000"
workers = 2
# Threads keep a process serving while one request waits for SMTP, the object store or a row lock.
threads = 4
# Longer than the reverse proxy's idle timeout, so that the proxy never reuses a connection that is being closed.
keepalive = 75
control_socket_disable = True
