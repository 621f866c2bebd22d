"""Serves the HTTP API and the WebSocket at /events."""

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

http_application = get_asgi_application()

# The consumer imports models, which requires the app registry that get_asgi_application loads.
from sokuri.sync.consumers import UserEventConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": http_application,
        "websocket": URLRouter([path("events", UserEventConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
