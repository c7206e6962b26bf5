from functools import partial
from unittest.mock import Mock

import pytest
from redis import RedisError
from rest_framework.test import APIClient
from rest_framework.throttling import SimpleRateThrottle

from accounts.tests.clients import create_api_client, get_error, request_code, verify_email
from accounts.tests.factories import UserFactory
from api.throttles import AccountThrottle
from sync.tests.fake_device import FakeDevice

pytestmark = pytest.mark.django_db


@pytest.fixture
def set_rate(monkeypatch):
    return partial(monkeypatch.setitem, SimpleRateThrottle.THROTTLE_RATES)


def post_account(**request_options):
    return APIClient().post("/accounts", {"timeZone": "UTC", "language": "en"}, **request_options)


def test_registration_past_the_rate_gets_429_with_retry_after(set_rate):
    set_rate("registration", "1/hour")
    post_account()

    response = post_account()

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response["Retry-After"]) <= 3600


def test_registration_rate_is_counted_for_each_ip_address(set_rate):
    set_rate("registration", "1/hour")
    post_account(REMOTE_ADDR="192.0.2.1")

    assert post_account(REMOTE_ADDR="192.0.2.2").status_code == 201


def test_forwarded_for_header_is_ignored_without_a_proxy(set_rate):
    set_rate("registration", "1/hour")
    post_account()

    assert post_account(headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 429


def test_code_rate_is_shared_by_the_accounts_of_an_ip_address(api_client, set_rate):
    set_rate("email_code", "1/hour")
    request_code(create_api_client(UserFactory()))

    assert verify_email(api_client, "000000").status_code == 429


def test_sync_past_the_account_rate_gets_429(user, set_rate):
    set_rate("account", "1/hour")
    FakeDevice(user).sync_changes()

    assert FakeDevice(user).post_changes().status_code == 429


def test_account_rate_is_not_shared_by_the_accounts_of_an_ip_address(user, set_rate):
    set_rate("account", "1/hour")
    FakeDevice(UserFactory()).sync_changes()

    assert FakeDevice(user).post_changes().status_code == 200


def test_sync_succeeds_while_the_cache_is_down(user, monkeypatch):
    monkeypatch.setattr(AccountThrottle, "cache", Mock(get=Mock(side_effect=RedisError)))

    assert FakeDevice(user).post_changes().status_code == 200
