import re
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import connection

from accounts.mailer import TemporaryMailError
from accounts.models import AddressQuota, EmailCode
from accounts.tests.clients import (
    EMAIL,
    create_api_client,
    get_error,
    receive_code,
    request_code,
    verify_email,
)
from accounts.tests.factories import UserFactory


@pytest.mark.parametrize(
    "typed_email",
    ["\u3000Ｌearner＠Example.com ", "learner@example.com\u200b"],
    ids=["full-width", "zero-width space"],
)
def test_code_is_sent_to_the_normalized_address(api_client, mailer, typed_email):
    request_code(api_client, typed_email)

    assert [email.to for email in mailer.emails] == ["learner@example.com"]


def test_code_email_is_in_the_language_of_the_account(db, mailer):
    request_code(create_api_client(UserFactory(preferences__language="ja")))

    assert 'lang="ja"' in mailer.emails[0].html_body


def test_code_keeps_its_leading_zeros(api_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(return_value=42))

    assert receive_code(api_client) == "000042"


@pytest.mark.parametrize("linked_email", [EMAIL, None], ids=["known", "unknown"])
def test_response_does_not_reveal_whether_the_address_is_linked(api_client, linked_email):
    UserFactory(email=linked_email)

    response = request_code(api_client, EMAIL)

    assert (response.status_code, response.content) == (204, b"")


@pytest.mark.parametrize(
    "email",
    [
        "learner",
        "learner@example.com, other@example.com",
        "learner@example.com\nBcc: other@example.com",
        "learner\x00@example.com",
        "learner@\ud800.com",
        f"{'a' * 243}@example.com",
    ],
    ids=["no domain", "two addresses", "line break", "NUL", "surrogate", "long"],
)
def test_malformed_address_gets_a_field_error(api_client, email):
    response = request_code(api_client, email)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["email"])


def test_database_holds_neither_the_code_nor_the_address(api_client, clock):
    code = receive_code(api_client)

    stored_text = str([EmailCode.objects.values().get(), AddressQuota.objects.values().get()])
    assert code not in re.findall(r"\w+", stored_text)
    assert EMAIL not in stored_text


def test_mail_failure_gets_503(api_client, mailer):
    mailer.error = TemporaryMailError()

    assert get_error(request_code(api_client)) == (503, "mail_unavailable")


def test_mail_failures_use_no_cooldown_or_quota(api_client, mailer):
    mailer.error = TemporaryMailError()
    for _ in range(10):
        request_code(api_client)
    mailer.error = None

    assert request_code(api_client).status_code == 204


def test_failed_resend_keeps_the_previous_code(api_client, mailer, clock):
    code = receive_code(api_client)
    clock.shift(timedelta(seconds=30))
    mailer.error = TemporaryMailError()

    request_code(api_client)

    assert verify_email(api_client, code).status_code == 204


def test_sending_holds_no_database_connection(transactional_db, api_client, mailer):
    open_connections = []
    mailer.send = lambda email: open_connections.append(connection.connection)

    request_code(api_client)

    assert open_connections == [None]
