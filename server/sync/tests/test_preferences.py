from datetime import UTC, datetime

from accounts.models import User
from sync.services import disable_email_reminders
from sync.tests.factories import LATER, NOW, build_preferences


def get_next_reminder_at(user):
    return User.objects.get(pk=user.pk).next_reminder_at


def test_new_reminder_time_moves_the_next_reminder(user, device, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 9, 0, tzinfo=UTC))

    device.sync_changes(build_preferences(reminderTime="07:30"))

    assert get_next_reminder_at(user) == datetime(2027, 1, 9, 22, 30, tzinfo=UTC)


def test_new_time_zone_moves_the_next_reminder(user, device, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 9, 0, tzinfo=UTC))

    device.sync_changes(build_preferences(timeZone="America/Vancouver"))

    assert get_next_reminder_at(user) == datetime(2027, 1, 10, 2, 0, tzinfo=UTC)


def test_other_preference_does_not_skip_a_reminder_that_is_due(user, device, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 10, 0, 30, tzinfo=UTC))

    device.sync_changes(build_preferences(language="ja"))

    assert get_next_reminder_at(user) == datetime(2027, 1, 9, 10, 0, tzinfo=UTC)


def test_unsubscribe_reaches_the_device(user, device):
    device.sync_changes(build_preferences(emailEnabled=True))

    disable_email_reminders(user_id=user.pk, now=datetime.fromisoformat(LATER))

    assert device.download_changes() == [build_preferences(emailEnabled=False, updated_at=LATER)]


def test_unsubscribe_beats_a_replay_from_a_device_whose_clock_is_ahead(user, device):
    subscription = build_preferences(emailEnabled=True, updated_at="2099-01-01T00:00:00.000Z")
    device.sync_changes(subscription)
    disable_email_reminders(user_id=user.pk, now=datetime.fromisoformat(NOW))

    response = device.sync_changes(subscription)

    assert response.changes == [
        build_preferences(emailEnabled=False, updated_at="2099-01-01T00:00:00.001Z")
    ]


def test_unsubscribe_while_emails_are_off_writes_nothing(user, device):
    disable_email_reminders(user_id=user.pk, now=datetime.fromisoformat(NOW))

    assert device.download_changes() == []
