from unittest.mock import Mock

import pytest

from accounts.tests.clients import get_error


@pytest.mark.parametrize("path", ["/unknown", "/health/"])
def test_unknown_path_gets_not_found(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_wrong_method_gets_method_not_allowed(api_client):
    assert get_error(api_client.get("/sync")) == (405, "method_not_allowed")


def test_form_body_gets_unsupported_media_type(client):
    assert get_error(client.post("/accounts", {"a": "b"})) == (415, "unsupported_media_type")


def test_request_for_html_gets_not_acceptable(client):
    response = client.get("/health", headers={"Accept": "text/html"})

    assert get_error(response) == (406, "not_acceptable")


def test_disallowed_host_gets_invalid_request(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(client.get("/health")) == (400, "invalid_request")


def test_unexpected_exception_gets_server_error_without_its_message(api_client, monkeypatch):
    monkeypatch.setattr("accounts.views.delete_account", Mock(side_effect=ValueError("internal")))
    api_client.raise_request_exception = False

    response = api_client.delete("/account")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "detail": "A server error occurred."}
