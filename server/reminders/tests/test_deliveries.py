from datetime import timedelta

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import User
from accounts.tests.parallel import run_in_parallel
from reminders.claims import claim_due_reminders
from reminders.deliveries import Outcome, claim_deliveries, record_outcomes
from reminders.models import Channel, ReminderDelivery
from reminders.selectors import load_reminders
from reminders.tasks import dispatch_reminders, purge_deliveries
from reminders.tests.dispatch import dispatch_at
from reminders.tests.factories import REMINDER_AT, create_user_with_due_task

pytestmark = pytest.mark.django_db


def claim_push_deliveries():
    claim_due_reminders(now=REMINDER_AT)
    return claim_deliveries(channel=Channel.PUSH, limit=20, now=REMINDER_AT)


def count_dispatch_queries(*, user_count, **overrides):
    for _ in range(user_count):
        create_user_with_due_task(**overrides)
    with CaptureQueriesContext(connection) as queries:
        dispatch_at(REMINDER_AT)
    return len(queries)


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_each_reminder_once(push_service, mailer):
    users = [create_user_with_due_task() for _ in range(50)]

    with time_machine.travel(REMINDER_AT):
        run_in_parallel(*[dispatch_reminders] * 4)

    assert sorted(push.token for push in push_service.pushes) == sorted(
        user.push_token for user in users
    )
    assert sorted(email.to for email in mailer.emails) == sorted(user.email for user in users)


def test_delivery_of_a_crashed_sender_is_not_sent_again(push_service):
    create_user_with_due_task()
    claim_push_deliveries()

    dispatch_at(REMINDER_AT + timedelta(minutes=1))

    assert push_service.pushes == []


def test_sender_at_its_time_limit_leaves_the_delivery_pending(monkeypatch):
    monkeypatch.setattr("reminders.senders.SENDER_TIME_LIMIT_SECONDS", 0)
    create_user_with_due_task(email=None)

    dispatch_at(REMINDER_AT)

    assert ReminderDelivery.objects.get().status == "pending"


def test_query_count_does_not_depend_on_the_size_of_a_push_batch():
    query_count = count_dispatch_queries(user_count=1, email=None)

    assert count_dispatch_queries(user_count=20, email=None) == query_count


def test_query_count_does_not_depend_on_the_size_of_an_email_batch():
    query_count = count_dispatch_queries(user_count=1, push_token=None)

    assert count_dispatch_queries(user_count=8, push_token=None) == query_count


def test_token_registered_during_a_send_is_not_cleared():
    create_user_with_due_task(push_token="ios:old")
    reminders = load_reminders(claim_push_deliveries())
    User.objects.update(push_token="ios:new")

    record_outcomes(
        channel=Channel.PUSH,
        reminders=reminders,
        outcomes=[Outcome.TOKEN_UNREGISTERED],
        now=REMINDER_AT,
    )

    assert User.objects.get().push_token == "ios:new"


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(30, 2), (31, 0)])
def test_purge_keeps_deliveries_for_30_days(age_days, expected_row_count):
    create_user_with_due_task()
    dispatch_at(REMINDER_AT)

    with time_machine.travel(REMINDER_AT + timedelta(days=age_days)):
        purge_deliveries()

    assert ReminderDelivery.objects.count() == expected_row_count
