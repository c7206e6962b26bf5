"""A cursor is `<epoch>:<version>`: the device has every write up to `version`."""

import re

from accounts.models import User
from api.errors import CursorInvalidError


def format_cursor(*, user: User, version: int) -> str:
    return f"{user.sync_epoch.hex}:{version}"


def parse_cursor(*, user: User, cursor: str) -> int:
    """Return the cursor's version, or raise `CursorInvalidError` if `user` never issued it."""
    match = re.fullmatch(r"(?P<epoch>\w+):(?P<version>[0-9]{1,19})", cursor)
    if match is None or match["epoch"] != user.sync_epoch.hex:
        raise CursorInvalidError
    version = int(match["version"])
    if version > user.sync_version:
        raise CursorInvalidError
    return version
