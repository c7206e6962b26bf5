"""The status transitions of `ReminderDelivery` rows."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from enum import Enum, auto

from django.db import transaction

from accounts.models import User
from reminders.models import Channel, DeliveryStatus, ReminderDelivery
from reminders.selectors import Reminder
from study.models import ReviewTask

# Every sender of a run has the same `now`, so any positive delay defers a retry to the next run.
RETRY_DELAY = timedelta(seconds=1)
RETENTION_PERIOD = timedelta(days=30)


class Outcome(Enum):
    SENT = auto()
    RETRYABLE = auto()
    FAILED = auto()
    TOKEN_UNREGISTERED = auto()


STATUS_BY_OUTCOME = {
    Outcome.SENT: DeliveryStatus.SENT,
    Outcome.RETRYABLE: DeliveryStatus.PENDING,
    Outcome.FAILED: DeliveryStatus.FAILED,
    Outcome.TOKEN_UNREGISTERED: DeliveryStatus.FAILED,
}
NOTIFIED_FIELD_BY_CHANNEL = {Channel.PUSH: "notified_push_at", Channel.EMAIL: "notified_email_at"}


@transaction.atomic(durable=True)
def claim_deliveries(*, channel: Channel, limit: int, now: datetime) -> list[ReminderDelivery]:
    """Commit up to `limit` pending deliveries as sending, and return them with their users."""
    deliveries = list(
        ReminderDelivery.objects.filter(
            channel=channel,
            status=DeliveryStatus.PENDING,
            next_attempt_at__lte=now,
            expires_at__gt=now,
        )
        .select_related("user__preferences")
        .select_for_update(of=["self"], skip_locked=True)
        .order_by("next_attempt_at")[:limit]
    )
    delivery_ids = [delivery.id for delivery in deliveries]
    ReminderDelivery.objects.filter(id__in=delivery_ids).update(status=DeliveryStatus.SENDING)
    return deliveries


def delete_empty_deliveries(
    *, deliveries: Sequence[ReminderDelivery], reminders: Sequence[Reminder]
) -> None:
    """Delete the deliveries without a reminder, so a later reminder time that day can send one."""
    empty_ids = {delivery.id for delivery in deliveries}
    empty_ids -= {reminder.delivery_id for reminder in reminders}
    if empty_ids:
        ReminderDelivery.objects.filter(id__in=empty_ids).delete()


def record_outcomes(
    *, channel: Channel, reminders: Sequence[Reminder], outcomes: Sequence[Outcome], now: datetime
) -> None:
    reminders_by_outcome = defaultdict(list)
    for reminder, outcome in zip(reminders, outcomes, strict=True):
        reminders_by_outcome[outcome].append(reminder)

    with transaction.atomic():
        _lock_users(reminders)
        for outcome, outcome_reminders in reminders_by_outcome.items():
            delivery_ids = [reminder.delivery_id for reminder in outcome_reminders]
            ReminderDelivery.objects.filter(id__in=delivery_ids).update(
                status=STATUS_BY_OUTCOME[outcome], next_attempt_at=now + RETRY_DELAY
            )
        _mark_tasks_notified(reminders_by_outcome[Outcome.SENT], channel=channel, now=now)
        _clear_push_tokens(reminders_by_outcome[Outcome.TOKEN_UNREGISTERED])


def expire_deliveries(*, now: datetime) -> None:
    """Take the pending deliveries whose day has ended out of the queue."""
    ReminderDelivery.objects.filter(status=DeliveryStatus.PENDING, expires_at__lte=now).update(
        status=DeliveryStatus.EXPIRED
    )


def delete_old_deliveries(*, now: datetime) -> None:
    ReminderDelivery.objects.filter(expires_at__lt=now - RETENTION_PERIOD).delete()


def _lock_users(reminders: Iterable[Reminder]) -> None:
    """Lock the users before their other rows, as a sync does, so that the two cannot deadlock."""
    users = User.objects.filter(id__in=[reminder.user_id for reminder in reminders])
    list(users.select_for_update(no_key=True).order_by("id").values_list("id"))


def _mark_tasks_notified(reminders: Iterable[Reminder], *, channel: Channel, now: datetime) -> None:
    task_ids = [task.id for reminder in reminders for task in reminder.tasks]
    ReviewTask.objects.filter(id__in=task_ids).update(**{NOTIFIED_FIELD_BY_CHANNEL[channel]: now})


def _clear_push_tokens(reminders: Iterable[Reminder]) -> None:
    # Matching by token keeps a new token that the device registered during the send.
    push_tokens = [reminder.recipient for reminder in reminders]
    User.objects.filter(push_token__in=push_tokens).update(push_token=None)
