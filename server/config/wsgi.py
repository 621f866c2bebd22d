"""Serves the HTTP API. The WebSocket at /events needs `config.asgi`."""

from django.core.wsgi import get_wsgi_application

application = get_wsgi_application()
