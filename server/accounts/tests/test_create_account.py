from datetime import UTC, datetime

import pytest
from rest_framework.test import APIClient

from accounts.models import User
from sync.tests.factories import build_preferences, build_profile
from sync.tests.fake_device import get_stored_changes

pytestmark = pytest.mark.django_db


def post_account(**overrides):
    return APIClient().post("/accounts", {"timeZone": "Asia/Tokyo", "language": "ja"} | overrides)


def test_response_holds_the_credentials_of_the_new_account():
    response = post_account()

    user = User.objects.get()
    assert response.status_code == 201
    assert response.json() == {"userId": str(user.pk), "token": user.auth_token.key}


def test_new_account_syncs_defaults_dated_at_the_unix_epoch():
    post_account(timeZone="America/Vancouver")

    updated_at = "1970-01-01T00:00:00.000Z"
    assert get_stored_changes(User.objects.get()) == [
        build_preferences(timeZone="America/Vancouver", language="ja", updated_at=updated_at),
        build_profile(updated_at=updated_at),
    ]


def test_first_reminder_is_at_19_00_local_time(clock):
    post_account(timeZone="Asia/Tokyo")

    assert User.objects.get().next_reminder_at == datetime(2027, 1, 9, 10, 0, tzinfo=UTC)


def test_legacy_time_zone_name_is_accepted():
    assert post_account(timeZone="Asia/Calcutta").status_code == 201


def test_unknown_time_zone_gets_a_field_error():
    response = post_account(timeZone="Mars/Olympus")

    assert response.status_code == 400
    assert response.json() == {
        "code": "invalid_request",
        "detail": "Invalid fields: timeZone.",
        "fields": {"timeZone": ["The value must be an IANA time zone name."]},
    }


def test_unknown_token_does_not_prevent_registering_again():
    client = APIClient(headers={"Authorization": "Bearer unknown"})

    response = client.post("/accounts", {"timeZone": "UTC", "language": "en"})

    assert response.status_code == 201
