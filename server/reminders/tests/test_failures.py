"""What happens to a reminder when its send fails."""

from datetime import datetime, timedelta
from unittest.mock import Mock

import pytest

from accounts.mailer import MailError, TemporaryMailError
from accounts.models import Preferences, User
from reminders.models import ReminderDelivery
from reminders.push import PushError, TemporaryPushError, UnregisteredTokenError
from reminders.tests.dispatch import dispatch_at
from reminders.tests.factories import REMINDER_AT, create_user_with_due_task

pytestmark = pytest.mark.django_db

NEXT_RUN_AT = REMINDER_AT + timedelta(minutes=1)


def dispatch_with_error(fake, error):
    fake.error = error
    dispatch_at(REMINDER_AT)
    fake.error = None


def get_statuses(channel):
    return sorted(ReminderDelivery.objects.filter(channel=channel).values_list("status", flat=True))


def test_smtp_failure_does_not_block_the_push(push_service, mailer):
    create_user_with_due_task()

    dispatch_with_error(mailer, TemporaryMailError())

    assert len(push_service.pushes) == 1


def test_temporary_smtp_failure_is_retried_on_the_next_run(mailer):
    create_user_with_due_task()
    dispatch_with_error(mailer, TemporaryMailError())

    dispatch_at(NEXT_RUN_AT)

    assert len(mailer.emails) == 1


def test_other_senders_of_the_same_run_do_not_retry(mailer, settings):
    settings.EMAIL_SENDER_COUNT = 3
    mailer.send = Mock(side_effect=TemporaryMailError())
    create_user_with_due_task()

    dispatch_at(REMINDER_AT)

    assert mailer.send.call_count == 1


def test_smtp_failure_with_unknown_outcome_is_not_retried(mailer):
    create_user_with_due_task()
    dispatch_with_error(mailer, MailError())

    dispatch_at(NEXT_RUN_AT)

    assert mailer.emails == []
    assert get_statuses("email") == ["failed"]


def test_retries_end_at_local_midnight(mailer):
    create_user_with_due_task()
    dispatch_with_error(mailer, TemporaryMailError())

    dispatch_at(datetime.fromisoformat("2027-01-10T00:00+09:00"))

    assert mailer.emails == []
    assert get_statuses("email") == ["expired"]


def test_unsubscribing_cancels_a_retry(mailer):
    create_user_with_due_task()
    dispatch_with_error(mailer, TemporaryMailError())
    Preferences.objects.update(email_enabled=False)

    dispatch_at(NEXT_RUN_AT)

    assert mailer.emails == []


def test_finishing_the_reviews_cancels_a_retry(mailer):
    user = create_user_with_due_task()
    dispatch_with_error(mailer, TemporaryMailError())
    user.reviewtask_set.update(status="done")

    dispatch_at(NEXT_RUN_AT)

    assert mailer.emails == []


def test_temporary_push_failure_is_retried_on_the_next_run(push_service):
    create_user_with_due_task()
    dispatch_with_error(push_service, TemporaryPushError())

    dispatch_at(NEXT_RUN_AT)

    assert len(push_service.pushes) == 1


def test_push_failure_with_unknown_outcome_is_not_retried(push_service):
    create_user_with_due_task()
    dispatch_with_error(push_service, PushError())

    dispatch_at(NEXT_RUN_AT)

    assert push_service.pushes == []


def test_unregistered_token_is_cleared(push_service):
    create_user_with_due_task()

    dispatch_with_error(push_service, UnregisteredTokenError())

    assert User.objects.get().push_token is None


def test_other_push_failure_keeps_the_token(push_service):
    create_user_with_due_task(push_token="ios:abc")

    dispatch_with_error(push_service, PushError())

    assert User.objects.get().push_token == "ios:abc"


@pytest.mark.parametrize("channel", ["push", "email"])
def test_unexpected_error_for_one_user_does_not_stop_the_others(push_service, mailer, channel):
    sender = {"push": push_service, "email": mailer}[channel]
    sender.send = Mock(side_effect=[RuntimeError(), None, None])
    for _ in range(3):
        create_user_with_due_task()

    dispatch_at(REMINDER_AT)

    assert get_statuses(channel) == ["failed", "sent", "sent"]
