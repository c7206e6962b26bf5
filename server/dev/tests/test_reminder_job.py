from uuid import uuid4

import pytest

from reminders.tests.factories import create_user_with_due_task

pytestmark = pytest.mark.django_db


def post_dispatch(client, user_id, now="2027-01-09T10:00:00.000Z"):
    return client.post(
        "/dev/reminders/dispatch", {"userId": user_id, "now": now}, content_type="application/json"
    )


def test_dispatch_puts_only_the_reminder_of_that_account_in_the_outbox(client):
    user = create_user_with_due_task(push_token="ios:abc", email="learner@example.com")
    create_user_with_due_task()

    post_dispatch(client, user.id)

    outbox = client.get("/dev/outbox?format=json").json()
    assert outbox["pushes"] == [
        {"token": "ios:abc", "title": "1 review due today", "body": "Grammar in Use"}
    ]
    assert [email["to"] for email in outbox["emails"]] == ["learner@example.com"]


def test_dispatch_before_the_reminder_time_sends_nothing(client, push_service):
    user = create_user_with_due_task()

    response = post_dispatch(client, user.id, now="2027-01-09T09:59:00.000Z")

    assert (response.status_code, push_service.pushes) == (204, [])


def test_dispatch_for_an_unknown_account_is_not_found(client):
    assert post_dispatch(client, uuid4()).status_code == 404
