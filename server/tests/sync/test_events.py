import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from sokuri.accounts.sessions import start_session
from sokuri.sync import consumers
from tests.factories import RecipeFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/events")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect()


@pytest.fixture
async def owner_socket(socket, user):
    await socket.send_to(await database_sync_to_async(start_session)(user))
    assert await socket.receive_from(TIMEOUT_SECONDS) == "ready"
    return socket


async def test_write_announces_its_entity(owner_socket, user):
    await database_sync_to_async(RecipeFactory)(user=user)

    assert await owner_socket.receive_from(TIMEOUT_SECONDS) == "recipes"


async def test_write_of_another_user_is_not_announced(owner_socket, other_user):
    await database_sync_to_async(RecipeFactory)(user=other_user)

    assert await owner_socket.receive_nothing(0.3)


async def test_invalid_token_closes_the_socket(socket):
    await socket.send_to("invalid")

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 4401}


async def test_second_token_is_ignored(owner_socket, other_user):
    await owner_socket.send_to(await database_sync_to_async(start_session)(other_user))

    assert await owner_socket.receive_nothing(0.3)


async def test_socket_that_sends_no_token_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    socket = WebsocketCommunicator(application, "/events")
    await socket.connect(TIMEOUT_SECONDS)

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 4401}
    await socket.disconnect()
