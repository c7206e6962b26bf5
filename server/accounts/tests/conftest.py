from datetime import UTC, datetime

import pytest

from accounts.tests.clients import create_api_client
from accounts.tests.factories import UserFactory


@pytest.fixture
def clock(time_machine):
    """A clock that stands at 2027-01-09T09:00Z until a test calls `shift`."""
    time_machine.move_to(datetime(2027, 1, 9, 9, 0, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def other_api_client(db):
    return create_api_client(UserFactory())
