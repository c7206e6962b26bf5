from unittest.mock import Mock

from django.db import OperationalError, connection

from accounts.tests.clients import get_error


def test_health_needs_no_token(db, client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_answers_head_requests(db, client):
    assert client.head("/health").status_code == 200


def test_health_gets_503_without_the_database(db, client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
