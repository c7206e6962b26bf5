from functools import partial

import pytest

from accounts.models import EmailCode
from accounts.tests.clients import (
    EMAIL,
    create_api_client,
    get_wrong_code,
    receive_code,
    request_code,
    restore_account,
    verify_email,
)
from accounts.tests.factories import UserFactory
from accounts.tests.parallel import run_in_parallel

pytestmark = pytest.mark.django_db(transaction=True)


def create_api_clients(count):
    return [create_api_client(user) for user in UserFactory.create_batch(count)]


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


def test_20_parallel_wrong_codes_use_exactly_5_attempts(user, api_client):
    wrong_code = get_wrong_code(receive_code(api_client))

    run_in_parallel(
        *(partial(verify_email, create_api_client(user), wrong_code) for _ in range(20))
    )

    assert EmailCode.objects.get().failed_attempt_count == 5


def test_code_used_in_parallel_restores_once(user, api_client):
    UserFactory(email=EMAIL)
    code = receive_code(api_client)

    responses = run_in_parallel(
        *(partial(restore_account, create_api_client(user), code) for _ in range(4))
    )

    assert get_sorted_statuses(responses) == [200, 400, 400, 400]


def test_parallel_requests_of_one_account_send_one_code(user, mailer):
    run_in_parallel(*(partial(request_code, create_api_client(user)) for _ in range(10)))

    assert len(mailer.emails) == 1


def test_parallel_requests_for_one_address_send_5_codes(mailer):
    run_in_parallel(*(partial(request_code, client) for client in create_api_clients(10)))

    assert len(mailer.emails) == 5


def test_address_verified_in_parallel_links_to_one_account():
    verifications = [
        partial(verify_email, client, receive_code(client)) for client in create_api_clients(4)
    ]

    responses = run_in_parallel(*verifications)

    assert get_sorted_statuses(responses) == [204, 409, 409, 409]
