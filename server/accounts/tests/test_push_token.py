from functools import partial

import pytest

from accounts.models import User
from accounts.tests.clients import create_api_client, get_error
from accounts.tests.factories import UserFactory
from accounts.tests.parallel import run_in_parallel


def put_push_token(user, push_token):
    return create_api_client(user).put("/account", {"pushToken": push_token})


def get_push_token(user):
    return User.objects.get(pk=user.pk).push_token


def test_push_token_is_stored(user):
    response = put_push_token(user, "ios:abc")

    assert (response.status_code, get_push_token(user)) == (204, "ios:abc")


def test_null_withdraws_the_push_token(db):
    user = UserFactory(push_token="ios:abc")

    put_push_token(user, None)

    assert get_push_token(user) is None


def test_push_token_moves_from_its_previous_account(user):
    previous_user = UserFactory(push_token="ios:abc")

    put_push_token(user, "ios:abc")

    assert (get_push_token(previous_user), get_push_token(user)) == (None, "ios:abc")


@pytest.mark.parametrize(
    "push_token",
    ["", "ios:\x00", "ios:\ud800", "a" * 1025],
    ids=["empty", "NUL", "surrogate", "long"],
)
def test_malformed_push_token_gets_400(user, push_token):
    assert get_error(put_push_token(user, push_token)) == (400, "invalid_request")


def test_push_token_set_in_parallel_ends_on_one_account(transactional_db):
    users = UserFactory.create_batch(10)

    run_in_parallel(*(partial(put_push_token, user, "ios:abc") for user in users))

    assert User.objects.filter(push_token="ios:abc").count() == 1
