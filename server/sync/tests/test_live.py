import json
from unittest.mock import AsyncMock

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from redis import RedisError

from config.asgi import application
from sync.tests.factories import build_material

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


async def request_socket(subprotocols, *, path="/live"):
    """Return the socket and the server's answer to its handshake."""
    socket = ApplicationCommunicator(
        application, {"type": "websocket", "path": path, "subprotocols": subprotocols}
    )
    await socket.send_input({"type": "websocket.connect"})
    return socket, await socket.receive_output(TIMEOUT_SECONDS)


async def close_socket(socket):
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait(TIMEOUT_SECONDS)


async def get_handshake_answer(subprotocols, *, path="/live"):
    socket, answer = await request_socket(subprotocols, path=path)
    await close_socket(socket)
    return answer


@pytest.fixture
async def socket(user):
    socket, _ = await request_socket(["bearer", user.auth_token.key])
    yield socket
    await close_socket(socket)


async def test_handshake_selects_the_bearer_subprotocol(user):
    answer = await get_handshake_answer(["bearer", user.auth_token.key])

    assert answer == {"type": "websocket.accept", "subprotocol": "bearer"}


@pytest.mark.parametrize("subprotocols", [[], ["bearer"], ["bearer", "unknown"]], ids=str)
async def test_handshake_without_a_valid_token_is_refused(subprotocols):
    assert await get_handshake_answer(subprotocols) == {"type": "websocket.close"}


async def test_handshake_on_another_path_is_refused(user):
    answer = await get_handshake_answer(["bearer", user.auth_token.key], path="/sync")

    assert answer == {"type": "websocket.close"}


async def test_closed_socket_leaves_its_group(user):
    await get_handshake_answer(["bearer", user.auth_token.key])

    assert get_channel_layer().groups == {}


async def test_write_sends_the_new_cursor(device, socket):
    await database_sync_to_async(device.sync_changes)(build_material())

    message = await socket.receive_output(TIMEOUT_SECONDS)
    assert json.loads(message["text"]) == {"cursor": device.cursor}


async def test_sync_without_a_write_sends_nothing(device, socket):
    await database_sync_to_async(device.sync_changes)()

    assert await socket.receive_nothing()


async def test_write_of_another_account_sends_nothing(other_account_device, socket):
    await database_sync_to_async(other_account_device.sync_changes)(build_material())

    assert await socket.receive_nothing()


async def test_deleting_the_account_closes_its_socket(api_client, socket):
    await database_sync_to_async(api_client.delete)("/account")

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 4401}


def test_sync_succeeds_while_the_channel_layer_is_down(user, device, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_send", AsyncMock(side_effect=RedisError))

    response = device.post_changes(build_material())

    assert (response.status_code, user.material_set.count()) == (200, 1)
