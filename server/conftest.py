import pytest
from django.core.cache import cache

from accounts.mailer import get_mailer
from accounts.tests.clients import create_api_client
from accounts.tests.factories import UserFactory
from reminders.push import get_push_service


@pytest.fixture(autouse=True)
def clear_throttle_history():
    cache.clear()


@pytest.fixture(autouse=True)
def mailer():
    """A new `FakeMailer` for each test."""
    get_mailer.cache_clear()
    return get_mailer()


@pytest.fixture(autouse=True)
def push_service():
    """A new `FakePushService` for each test."""
    get_push_service.cache_clear()
    return get_push_service()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(user):
    """A client that is authenticated as `user`."""
    return create_api_client(user)
