"""The push notification interface."""

from functools import cache
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class PushError(Exception):
    """The push was refused permanently or its outcome is unknown, so a retry is unsafe."""


class TemporaryPushError(PushError):
    """The push was definitely not accepted, and a retry may succeed."""


class UnregisteredTokenError(PushError):
    """The platform no longer knows the token, for example after the app was uninstalled."""


class PushService(Protocol):
    def send(self, token: str, title: str, body: str) -> None:
        """Notify the device of `token` (`ios:<token>` or `android:<token>`), or raise `PushError`.

        It is called from several threads at once.
        """


@cache
def get_push_service() -> PushService:
    """Return the process-wide instance of the class named by the `PUSH_SERVICE` setting."""
    push_service_class: type[PushService] = import_string(settings.PUSH_SERVICE)
    return push_service_class()
