import hashlib

import pytest
from django.apps import apps
from rest_framework.test import APIClient

from accounts.models import DeletedToken
from accounts.services import lock_user
from accounts.tests.clients import (
    EMAIL,
    create_api_client,
    get_error,
    receive_code,
    request_code,
    verify_email,
)
from accounts.tests.factories import UserFactory
from api.errors import AccountDeletedError
from sync.tests.factories import build_history
from sync.tests.fake_device import FakeDevice, get_stored_changes


def get_nonempty_model_names():
    return {model.__name__ for model in apps.get_models() if model.objects.exists()}


def test_deletion_keeps_only_the_digests_of_the_token_and_the_address(user, api_client):
    FakeDevice(user).sync_changes(*build_history())
    request_code(api_client)

    response = api_client.delete("/account")

    assert response.status_code == 204
    assert get_nonempty_model_names() == {"AddressQuota", "DeletedToken"}


def test_deleted_token_is_kept_as_its_sha_256_digest(user, api_client):
    expected_digest = hashlib.sha256(user.auth_token.key.encode()).hexdigest()

    api_client.delete("/account")

    assert DeletedToken.objects.get().digest == expected_digest


def test_deletion_keeps_the_records_of_other_accounts(user, other_api_client):
    history = build_history()
    FakeDevice(user).sync_changes(*history)

    other_api_client.delete("/account")

    assert get_stored_changes(user) == history


def test_token_of_a_deleted_account_gets_account_deleted(api_client):
    api_client.delete("/account")

    assert get_error(api_client.delete("/account")) == (401, "account_deleted")


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Token {token}"])
def test_other_credentials_get_unauthorized(user, authorization):
    client = APIClient(headers={"Authorization": authorization.format(token=user.auth_token.key)})

    assert get_error(client.delete("/account")) == (401, "unauthorized")


def test_request_authenticated_before_the_deletion_gets_account_deleted(user, api_client):
    api_client.delete("/account")

    with pytest.raises(AccountDeletedError):
        lock_user(user.pk)


def test_address_of_a_deleted_account_can_be_linked_again(api_client):
    create_api_client(UserFactory(email=EMAIL)).delete("/account")

    assert verify_email(api_client, receive_code(api_client)).status_code == 204
