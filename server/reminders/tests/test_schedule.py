"""When a reminder is sent."""

from datetime import UTC, date, datetime, time, timedelta

import pytest

from accounts.models import Preferences, User
from reminders import claims
from reminders.models import ReminderDelivery
from reminders.tests.dispatch import dispatch_at
from reminders.tests.factories import REMINDER_AT, create_subscribed_user, create_user_with_due_task
from study.tests.factories import ReviewTaskFactory

pytestmark = pytest.mark.django_db


def move_reminder_time_to_21(user):
    Preferences.objects.filter(user=user).update(reminder_time=time(21, 0))
    User.objects.filter(id=user.id).update(next_reminder_at=REMINDER_AT + timedelta(hours=2))


def collect_push_times(push_service, *, start):
    """Run the job every 30 minutes for 6 hours, and return the time of each push."""
    push_times = []
    for run_index in range(12):
        now = start + timedelta(minutes=30 * run_index)
        dispatch_at(now)
        push_times += [now] * (len(push_service.pushes) - len(push_times))
    return push_times


def test_sends_one_push_and_one_email_at_the_reminder_time(push_service, mailer):
    create_user_with_due_task(push_token="ios:abc", email="learner@example.com")

    dispatch_at(REMINDER_AT)

    assert [push.token for push in push_service.pushes] == ["ios:abc"]
    assert [email.to for email in mailer.emails] == ["learner@example.com"]


def test_sends_nothing_before_the_reminder_time(push_service):
    create_user_with_due_task()

    dispatch_at(REMINDER_AT - timedelta(seconds=1))

    assert push_service.pushes == []


def test_second_run_sends_nothing_more(push_service, mailer):
    create_user_with_due_task()
    dispatch_at(REMINDER_AT)

    dispatch_at(REMINDER_AT + timedelta(minutes=1))

    assert (len(push_service.pushes), len(mailer.emails)) == (1, 1)


def test_sends_again_on_the_next_day(push_service):
    create_user_with_due_task()
    dispatch_at(REMINDER_AT)

    dispatch_at(REMINDER_AT + timedelta(days=1))

    assert len(push_service.pushes) == 2


def test_later_reminder_time_sends_no_second_reminder_that_day(push_service):
    user = create_user_with_due_task()
    dispatch_at(REMINDER_AT)
    move_reminder_time_to_21(user)

    dispatch_at(REMINDER_AT + timedelta(hours=2))

    assert len(push_service.pushes) == 1


def test_later_reminder_time_sends_if_nothing_was_due_at_the_earlier_one(push_service):
    user = create_subscribed_user()
    dispatch_at(REMINDER_AT)
    ReviewTaskFactory(user=user)
    move_reminder_time_to_21(user)

    dispatch_at(REMINDER_AT + timedelta(hours=2))

    assert len(push_service.pushes) == 1


def test_run_after_a_20_minute_outage_sends_one_push(push_service):
    create_user_with_due_task()
    dispatch_at(REMINDER_AT - timedelta(minutes=5))

    dispatch_at(REMINDER_AT + timedelta(minutes=20))

    assert len(push_service.pushes) == 1


def test_run_after_local_midnight_drops_the_missed_reminder(push_service):
    create_user_with_due_task()

    dispatch_at(datetime.fromisoformat("2027-01-10T03:00+09:00"))

    assert push_service.pushes == []
    assert User.objects.get().next_reminder_at == datetime(2027, 1, 10, 10, 0, tzinfo=UTC)


def test_run_after_a_3_day_outage_sends_only_the_reminder_of_today(push_service):
    create_user_with_due_task()

    dispatch_at(REMINDER_AT + timedelta(days=3, minutes=5))

    assert len(push_service.pushes) == 1
    assert ReminderDelivery.objects.get(channel="push").local_date == date(2027, 1, 12)


def test_vancouver_stays_at_utc_minus_7_in_january(push_service):
    now = datetime(2027, 1, 10, 7, 30, tzinfo=UTC)
    user = create_subscribed_user(
        next_reminder_at=now,
        preferences__time_zone="America/Vancouver",
        preferences__reminder_time=time(0, 30),
    )
    ReviewTaskFactory(user=user, due_date=date(2027, 1, 10))

    dispatch_at(now)

    assert len(push_service.pushes) == 1
    assert ReminderDelivery.objects.get(channel="push").local_date == date(2027, 1, 10)


@pytest.mark.parametrize(
    ("local_date", "reminder_time", "expected_push_time"),
    [
        pytest.param(date(2027, 3, 14), time(2, 30), "2027-03-14T03:30-07:00", id="skipped"),
        pytest.param(date(2027, 11, 7), time(1, 30), "2027-11-07T01:30-07:00", id="repeated"),
    ],
)
def test_time_in_a_dst_transition_sends_once(
    push_service, local_date, reminder_time, expected_push_time
):
    start = datetime.combine(local_date, time(8, 0), UTC)
    user = create_subscribed_user(
        preferences__time_zone="America/Los_Angeles", preferences__reminder_time=reminder_time
    )
    ReviewTaskFactory(user=user, due_date=local_date)

    push_times = collect_push_times(push_service, start=start)

    assert push_times == [datetime.fromisoformat(expected_push_time)]


def test_time_in_a_dst_gap_that_ends_at_midnight_sends_once(push_service):
    user = create_subscribed_user(
        preferences__time_zone="America/Nuuk", preferences__reminder_time=time(23, 30)
    )
    ReviewTaskFactory(user=user, due_date=date(2027, 3, 27))

    push_times = collect_push_times(push_service, start=datetime(2027, 3, 28, 0, 0, tzinfo=UTC))

    assert push_times == [datetime.fromisoformat("2027-03-28T00:30-01:00")]


def test_one_run_claims_every_batch_of_users(push_service, monkeypatch):
    monkeypatch.setattr(claims, "USER_BATCH_SIZE", 2)
    for _ in range(5):
        create_user_with_due_task()

    dispatch_at(REMINDER_AT)

    assert len(push_service.pushes) == 5


def test_unknown_time_zone_does_not_stop_the_batch(push_service):
    create_user_with_due_task(preferences__time_zone="Mars/Olympus")
    create_user_with_due_task(push_token="ios:tokyo")

    dispatch_at(REMINDER_AT)

    assert [push.token for push in push_service.pushes] == ["ios:tokyo"]
