import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from sokuri.accounts.models import DeviceSession
from sokuri.accounts.sessions import find_session
from sokuri.sync.events import get_group_name

UNAUTHENTICATED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10


class UserEventConsumer(AsyncWebsocketConsumer):
    """The socket at /events. The client sends its token, which keeps it out of URLs and access logs.

    The server answers "ready", then sends the name of each topic that changes. Events carry no record content.
    """

    timeout_task: asyncio.Task[None]

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.groups:
            return
        self.timeout_task.cancel()
        session = await authenticate_token(text_data or "")
        if session is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        group_name = get_group_name(session.user_id)
        # The base class leaves every group in `groups` on disconnect.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send("ready")

    async def forward_change(self, event: dict[str, Any]) -> None:
        await self.send(event["topic"])


@database_sync_to_async
def authenticate_token(raw_token: str) -> DeviceSession | None:
    try:
        return find_session(AccessToken(raw_token))  # type: ignore[arg-type]
    except TokenError:
        return None
