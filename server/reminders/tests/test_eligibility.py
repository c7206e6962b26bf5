"""Who receives a reminder, and which tasks it counts."""

from datetime import date, time

import pytest

from accounts.models import User
from reminders.models import ReminderDelivery
from reminders.tests.dispatch import dispatch_at
from reminders.tests.factories import REMINDER_AT, create_subscribed_user, create_user_with_due_task
from study.tests.factories import ReviewTaskFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("overrides", [{"push_token": None}, {"preferences__push_enabled": False}])
def test_user_without_push_gets_only_the_email(push_service, mailer, overrides):
    create_user_with_due_task(**overrides)

    dispatch_at(REMINDER_AT)

    assert (len(push_service.pushes), len(mailer.emails)) == (0, 1)


@pytest.mark.parametrize("overrides", [{"email": None}, {"preferences__email_enabled": False}])
def test_user_without_email_gets_only_the_push(push_service, mailer, overrides):
    create_user_with_due_task(**overrides)

    dispatch_at(REMINDER_AT)

    assert (len(push_service.pushes), len(mailer.emails)) == (1, 0)


@pytest.mark.parametrize(
    "task_overrides",
    [
        pytest.param({"due_date": date(2027, 1, 10)}, id="due tomorrow"),
        pytest.param({"due_date": date(2027, 1, 2)}, id="7 days overdue"),
        pytest.param({"status": "done"}, id="done"),
        pytest.param({"status": "skipped"}, id="skipped"),
        pytest.param({"deleted_at": REMINDER_AT}, id="deleted"),
        pytest.param({"session__deleted_at": REMINDER_AT}, id="session deleted"),
    ],
)
def test_task_that_is_not_due_sends_nothing(push_service, mailer, task_overrides):
    ReviewTaskFactory(user=create_subscribed_user(), **task_overrides)

    dispatch_at(REMINDER_AT)

    assert (push_service.pushes, mailer.emails) == ([], [])


@pytest.mark.parametrize(
    "task_overrides",
    [
        pytest.param({"due_date": date(2027, 1, 3)}, id="6 days overdue"),
        pytest.param({"session__material__archived": True}, id="material archived"),
    ],
)
def test_task_that_is_still_due_is_counted(push_service, task_overrides):
    ReviewTaskFactory(user=create_user_with_due_task(), **task_overrides)

    dispatch_at(REMINDER_AT)

    assert [push.title for push in push_service.pushes] == ["2 reviews due today"]


def test_each_user_in_a_batch_is_counted_on_their_own_date(push_service):
    tokyo_user = create_user_with_due_task(push_token="ios:tokyo")
    kiritimati_user = create_user_with_due_task(
        push_token="ios:kiritimati",
        preferences__time_zone="Pacific/Kiritimati",
        preferences__reminder_time=time(0, 0),
    )
    ReviewTaskFactory(user=tokyo_user, due_date=date(2027, 1, 10))
    ReviewTaskFactory(user=kiritimati_user, due_date=date(2027, 1, 10))

    dispatch_at(REMINDER_AT)

    assert {push.token: push.title for push in push_service.pushes} == {
        "ios:tokyo": "1 review due today",
        "ios:kiritimati": "2 reviews due today",
    }


def test_no_delivery_remains_when_nothing_is_due():
    create_subscribed_user()

    dispatch_at(REMINDER_AT)

    assert ReminderDelivery.objects.count() == 0


def test_only_counted_tasks_are_marked_notified():
    user = create_subscribed_user()
    due_task = ReviewTaskFactory(user=user)
    future_task = ReviewTaskFactory(user=user, due_date=date(2027, 1, 11))

    dispatch_at(REMINDER_AT)

    due_task.refresh_from_db()
    future_task.refresh_from_db()
    assert (due_task.notified_push_at, due_task.notified_email_at) == (REMINDER_AT, REMINDER_AT)
    assert (future_task.notified_push_at, future_task.notified_email_at) == (None, None)


def test_sending_takes_no_sync_version():
    create_user_with_due_task(sync_version=7)

    dispatch_at(REMINDER_AT)

    assert User.objects.get().sync_version == 7
