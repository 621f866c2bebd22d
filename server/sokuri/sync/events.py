"""Live events for a user's devices. Delivery is best effort: the app also polls."""

import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id.hex}"


def publish_change(user_id: UUID, topic: str) -> None:
    """After commit, tell the user's devices that `topic` changed: a sync entity, "imports" or "profile"."""

    def send_event() -> None:
        channel_layer = get_channel_layer()
        assert channel_layer is not None
        try:
            async_to_sync(channel_layer.group_send)(get_group_name(user_id), {"type": "forward.change", "topic": topic})
        except RedisError as error:
            logger.warning("Publishing topic=%s failed with %s", topic, type(error).__name__)

    transaction.on_commit(send_event)
