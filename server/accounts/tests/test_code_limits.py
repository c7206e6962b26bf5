from datetime import timedelta

import pytest

from accounts.models import AddressQuota, EmailCode, User
from accounts.tasks import purge_expired_codes
from accounts.tests.clients import EMAIL, create_api_client, get_error, request_code
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def request_code_as_new_account(email=EMAIL):
    return request_code(create_api_client(UserFactory()), email)


def use_hourly_quota():
    for _ in range(5):
        assert request_code_as_new_account().status_code == 204


def test_resend_within_30_seconds_gets_429_with_the_remaining_time(api_client, clock):
    request_code(api_client)
    clock.shift(timedelta(seconds=29.5))

    response = request_code(api_client, "other@example.com")

    assert (get_error(response), response["Retry-After"]) == ((429, "rate_limited"), "1")


def test_resend_after_30_seconds_is_accepted(api_client, clock):
    request_code(api_client)
    clock.shift(timedelta(seconds=30))

    assert request_code(api_client).status_code == 204


def test_address_gets_5_codes_an_hour(clock):
    use_hourly_quota()
    clock.shift(timedelta(minutes=59))

    response = request_code_as_new_account()

    assert (response.status_code, response["Retry-After"]) == (429, "60")


def test_address_gets_10_codes_a_day(clock):
    for _ in range(2):
        use_hourly_quota()
        clock.shift(timedelta(hours=1))

    response = request_code_as_new_account()

    assert (response.status_code, response["Retry-After"]) == (429, str(22 * 3600))


def test_daily_quota_frees_up_after_a_day(clock):
    for _ in range(2):
        use_hourly_quota()
        clock.shift(timedelta(hours=12))

    assert request_code_as_new_account().status_code == 204


def test_quota_of_one_address_does_not_limit_another():
    use_hourly_quota()

    assert request_code_as_new_account("other@example.com").status_code == 204


def test_quota_outlives_the_accounts_that_used_it():
    use_hourly_quota()

    User.objects.all().delete()

    assert request_code_as_new_account().status_code == 429


@pytest.mark.parametrize(
    ("age", "expected_row_counts"),
    [(timedelta(minutes=9), (1, 1)), (timedelta(hours=23), (0, 1)), (timedelta(days=1), (0, 0))],
    ids=str,
)
def test_cleanup_deletes_only_expired_codes_and_quotas(clock, age, expected_row_counts):
    request_code_as_new_account()
    clock.shift(age)

    purge_expired_codes()

    assert (EmailCode.objects.count(), AddressQuota.objects.count()) == expected_row_counts
