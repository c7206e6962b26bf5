from unittest.mock import Mock

import pytest

from accounts.models import EmailCode, User
from accounts.tests.clients import (
    EMAIL,
    create_api_client,
    get_error,
    get_wrong_code,
    receive_code,
    request_code,
    restore_account,
    verify_email,
)
from accounts.tests.factories import UserFactory


def test_correct_code_links_the_address(user, api_client):
    response = verify_email(api_client, receive_code(api_client))

    assert (response.status_code, User.objects.get(email=EMAIL)) == (204, user)


def test_full_width_code_and_padded_address_are_accepted(api_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(return_value=12345))
    request_code(api_client)

    verify_email(api_client, "０１２３４５", " Learner@Example.com ")

    assert User.objects.get().email == "learner@example.com"


def test_malformed_code_gets_a_field_error_that_names_the_format(api_client):
    response = verify_email(api_client, "12345")

    assert response.json()["fields"] == {"code": ["The code must be 6 digits."]}


def test_wrong_code_gets_invalid_code(api_client):
    code = receive_code(api_client)

    assert get_error(verify_email(api_client, get_wrong_code(code))) == (400, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 204), (600, 400)])
def test_code_lasts_10_minutes(api_client, clock, age_seconds, expected_status):
    code = receive_code(api_client)
    clock.shift(age_seconds)

    assert verify_email(api_client, code).status_code == expected_status


@pytest.mark.parametrize("redeem_code", [verify_email, restore_account])
@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 204), (5, 400)])
def test_fifth_wrong_attempt_ends_the_code(api_client, redeem_code, attempt_count, expected_status):
    code = receive_code(api_client)
    for _ in range(attempt_count):
        redeem_code(api_client, get_wrong_code(code))

    assert verify_email(api_client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(api_client, clock, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[111111, 222222]))
    request_code(api_client)
    clock.shift(30)

    request_code(api_client)

    assert get_error(verify_email(api_client, "111111")) == (400, "invalid_code")


def test_new_code_has_its_own_attempts(api_client, clock):
    request_code(api_client)
    EmailCode.objects.update(failed_attempt_count=5)
    clock.shift(30)

    assert verify_email(api_client, receive_code(api_client)).status_code == 204


def test_code_does_not_restore_another_address(api_client):
    UserFactory(email="other@example.com")
    code = receive_code(api_client, EMAIL)

    response = restore_account(api_client, code, "other@example.com")

    assert get_error(response) == (400, "invalid_code")


def test_code_does_not_work_for_another_account(api_client, other_api_client):
    code = receive_code(api_client)

    assert get_error(verify_email(other_api_client, code)) == (400, "invalid_code")


def test_request_from_another_account_keeps_the_code_valid(api_client, other_api_client):
    code = receive_code(api_client)

    request_code(other_api_client)

    assert verify_email(api_client, code).status_code == 204


def test_verify_can_be_retried_after_a_lost_response(api_client):
    code = receive_code(api_client)
    verify_email(api_client, code)

    assert verify_email(api_client, code).status_code == 204


def test_previous_address_holds_until_the_new_one_is_verified(db):
    request_code(create_api_client(UserFactory(email="old@example.com")), EMAIL)

    assert User.objects.get().email == "old@example.com"


def test_verified_address_replaces_the_previous_one(db):
    client = create_api_client(UserFactory(email="old@example.com"))

    verify_email(client, receive_code(client))

    assert User.objects.get().email == EMAIL


def test_address_of_another_account_gets_email_in_use(api_client):
    UserFactory(email=EMAIL)

    assert get_error(verify_email(api_client, receive_code(api_client))) == (409, "email_in_use")


def test_code_still_restores_after_email_in_use(api_client):
    UserFactory(email=EMAIL)
    code = receive_code(api_client)
    verify_email(api_client, code)

    assert restore_account(api_client, code).status_code == 200


def test_restore_returns_the_existing_token_of_the_linked_account(api_client):
    linked_user = UserFactory(email=EMAIL)

    response = restore_account(api_client, receive_code(api_client))

    assert response.json() == {"userId": str(linked_user.pk), "token": linked_user.auth_token.key}


def test_code_restores_only_once(api_client):
    UserFactory(email=EMAIL)
    code = receive_code(api_client)
    restore_account(api_client, code)

    assert get_error(restore_account(api_client, code)) == (400, "invalid_code")


def test_restore_of_an_unlinked_address_gets_account_not_found(api_client):
    response = restore_account(api_client, receive_code(api_client))

    assert get_error(response) == (404, "account_not_found")


def test_wrong_code_does_not_reveal_that_an_address_is_unlinked(api_client):
    code = receive_code(api_client)

    assert get_error(restore_account(api_client, get_wrong_code(code))) == (400, "invalid_code")


def test_code_still_links_after_account_not_found(api_client):
    code = receive_code(api_client)
    restore_account(api_client, code)

    assert verify_email(api_client, code).status_code == 204
