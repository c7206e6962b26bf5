import logging
from unittest.mock import Mock

import pytest

from accounts.mailer import MailError
from accounts.tests.clients import EMAIL, request_code, restore_account, verify_email
from sync.tests.factories import build_score
from sync.tests.fake_device import FakeDevice

NOTE = "private note"
CODE = "918273"


@pytest.fixture(autouse=True)
def capture_every_level(caplog):
    caplog.set_level(logging.DEBUG)


def get_logged_secrets(caplog, user):
    assert caplog.records
    return [secret for secret in (user.auth_token.key, CODE, NOTE, EMAIL) if secret in caplog.text]


def test_code_flow_logs_no_secret(user, api_client, mailer, caplog, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(return_value=int(CODE)))

    mailer.error = MailError("reply_code=550")
    request_code(api_client)
    mailer.error = None
    request_code(api_client)
    restore_account(api_client, CODE)
    verify_email(api_client, CODE)

    assert get_logged_secrets(caplog, user) == []


def test_refused_syncs_log_no_secret(user, api_client, caplog):
    score = build_score(note=NOTE, score=1000)

    FakeDevice(user).post_changes(score)
    api_client.post("/sync", {"changes": [score]})
    api_client.delete("/account")
    FakeDevice(user).post_changes(score)

    assert get_logged_secrets(caplog, user) == []


def test_crashed_sync_logs_no_secret(user, caplog, monkeypatch):
    monkeypatch.setattr("sync.services.select_changes", Mock(side_effect=ValueError))
    device = FakeDevice(user)
    device.client.raise_request_exception = False

    device.post_changes(build_score(note=NOTE))

    assert get_logged_secrets(caplog, user) == []
