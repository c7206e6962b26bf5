"""The `/live` WebSocket, which tells an account's open devices when to sync."""

import json
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.db import database_sync_to_async
from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncWebsocketConsumer
from channels.layers import channel_layers
from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import BearerTokenAuthentication
from accounts.models import User
from sync.cursors import format_cursor

SUBPROTOCOL = "bearer"
ACCOUNT_DELETED_CLOSE_CODE = 4401


class LiveConsumer(AsyncWebsocketConsumer):
    async def connect(self) -> None:
        user = await _authenticate_socket(list(self.scope["subprotocols"]))
        group_name = _get_group_name(user.pk)
        # The base class leaves `groups` on disconnect.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.accept(SUBPROTOCOL)

    async def send_cursor(self, event: dict[str, str]) -> None:
        await self.send(json.dumps({"cursor": event["cursor"]}))

    async def close_socket(self, event: dict[str, str]) -> None:
        await self.close(ACCOUNT_DELETED_CLOSE_CODE)


def publish_cursor(user: User) -> None:
    cursor = format_cursor(user=user, version=user.sync_version)
    _publish_on_commit(user.pk, {"type": "send.cursor", "cursor": cursor})


def close_account_sockets(instance: User, **kwargs: object) -> None:
    _publish_on_commit(instance.pk, {"type": "close.socket"})


@database_sync_to_async
def _authenticate_socket(subprotocols: list[str]) -> User:
    """Read the token from `["bearer", token]`. In the URL, it would end up in access logs."""
    if len(subprotocols) != 2 or subprotocols[0] != SUBPROTOCOL:
        raise DenyConnection
    try:
        user, _token = BearerTokenAuthentication().authenticate_credentials(subprotocols[1])
    except AuthenticationFailed:
        raise DenyConnection from None
    return user


def _publish_on_commit(user_id: UUID, event: dict[str, str]) -> None:
    send_to_group = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
    # With `robust`, a Redis failure is logged and the committed request still succeeds.
    transaction.on_commit(lambda: send_to_group(_get_group_name(user_id), event), robust=True)


def _get_group_name(user_id: UUID) -> str:
    return f"account.{user_id}"
