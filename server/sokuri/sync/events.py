"""Live events for a user's devices. Delivery is best effort: the app also polls."""

import asyncio
import logging
import os
from functools import cache
from threading import Thread
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 2


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id.hex}"


def publish_change(user_id: UUID, topic: str) -> None:
    """After commit, tell the user's devices that `topic` changed: a sync entity, "imports" or "profile"."""
    transaction.on_commit(
        lambda: asyncio.run_coroutine_threadsafe(send_event(user_id, topic), get_publishing_loop()).result()
    )


async def send_event(user_id: UUID, topic: str) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(get_group_name(user_id), {"type": "forward.change", "topic": topic})
    except (RedisError, TimeoutError) as error:
        logger.warning("Publishing topic=%s failed with %s", topic, type(error).__name__)


@cache
def get_publishing_loop() -> asyncio.AbstractEventLoop:
    """The channel layer keeps a Redis connection for each loop, and async_to_sync would create a loop for each call."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="event-publisher", daemon=True).start()
    return loop


# A forked process does not inherit the thread.
os.register_at_fork(after_in_child=get_publishing_loop.cache_clear)
