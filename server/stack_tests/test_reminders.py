from datetime import time, timedelta
from urllib.parse import urlsplit

import pytest
from django.db import transaction
from django.utils import timezone

from reminders.models import ReminderDelivery
from reminders.tests.factories import create_subscribed_user
from stack_tests.stack import get_service_command, select_daytime_zone, wait_until
from study.tests.factories import ReviewTaskFactory


@pytest.fixture
def two_beat_processes(stack, tmp_path):
    names = ["beat-1", "beat-2"]
    for name in names:
        stack.start(name, [*get_service_command("beat"), "--schedule", tmp_path / name])
    yield
    for name in names:
        stack.kill(name)


# A beat tick must not claim the user before its review task exists.
@transaction.atomic
def create_due_user():
    now = timezone.now()
    user = create_subscribed_user(
        next_reminder_at=now,
        preferences__time_zone=select_daytime_zone(now),
        preferences__reminder_time=time(0, 0),
    )
    ReviewTaskFactory(user=user, due_date=now.date() - timedelta(days=1))
    return user


def count_sent_deliveries(user):
    return ReminderDelivery.objects.filter(user=user, status="sent").count()


def complete_run(enqueue_dispatch):
    """Run the job, and return once both workers have reached a user at the end of the queue."""
    sentinel_user = create_due_user()
    enqueue_dispatch()
    wait_until(lambda: count_sent_deliveries(sentinel_user) == 2)


def find_pushes(gateway, user):
    device_token = user.push_token.removeprefix("ios:")
    return [push for push in gateway.notifications if push["tokens"] == [device_token]]


def find_emails(smtp_server, user):
    return [message for message in smtp_server.messages if message["To"] == user.email]


@pytest.mark.usefixtures("two_beat_processes")
def test_two_beat_processes_send_once_on_each_channel(enqueue_dispatch, gateway, smtp_server):
    users = [create_due_user() for _ in range(50)]

    wait_until(lambda: all(count_sent_deliveries(user) == 2 for user in users), timeout_seconds=150)
    complete_run(enqueue_dispatch)

    assert [len(find_pushes(gateway, user)) for user in users] == [1] * 50
    assert [len(find_emails(smtp_server, user)) for user in users] == [1] * 50


def test_email_is_sent_after_an_smtp_outage(stack, enqueue_dispatch, gateway, smtp_server):
    user = create_due_user()
    smtp_server.stop()
    try:
        enqueue_dispatch()
        wait_until(lambda: find_pushes(gateway, user) and "Email deferred" in stack.read_log())
        wait_until(ReminderDelivery.objects.filter(user=user, status="pending").exists)
    finally:
        smtp_server.start()

    wait_until(lambda: not ReminderDelivery.objects.filter(next_attempt_at__gt=timezone.now()))
    enqueue_dispatch()
    wait_until(lambda: count_sent_deliveries(user) == 2)

    assert (len(find_pushes(gateway, user)), len(find_emails(smtp_server, user))) == (1, 1)


def test_push_is_not_repeated_after_its_worker_is_killed(stack, enqueue_dispatch, gateway):
    user = create_due_user()
    gateway.responses_enabled.clear()
    try:
        enqueue_dispatch()
        wait_until(lambda: find_pushes(gateway, user))
        stack.kill("push-worker")
    finally:
        gateway.responses_enabled.set()

    stack.start("push-worker", get_service_command("push-worker"))
    complete_run(enqueue_dispatch)

    assert len(find_pushes(gateway, user)) == 1


def test_link_in_the_email_header_unsubscribes(api, enqueue_dispatch, smtp_server):
    user = create_due_user()
    enqueue_dispatch()
    wait_until(lambda: count_sent_deliveries(user) == 2)
    url = urlsplit(find_emails(smtp_server, user)[0]["List-Unsubscribe"].strip(" <>"))

    api.post(f"{url.path}?{url.query}", data={"List-Unsubscribe": "One-Click"})

    user.preferences.refresh_from_db()
    assert user.preferences.email_enabled is False
