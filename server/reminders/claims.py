"""Turns users whose reminder time has come into pending deliveries."""

import logging
from collections import defaultdict
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from django.db import transaction
from django.db.models import QuerySet

from accounts.models import User
from accounts.reminder_times import compute_next_reminder_at, find_due_reminder_date
from reminders.models import Channel, ReminderDelivery
from reminders.selectors import get_recipient

logger = logging.getLogger(__name__)

USER_BATCH_SIZE = 500


def claim_due_reminders(*, now: datetime) -> None:
    """Claim every due user. Concurrent calls share the users between them."""
    while claim_user_batch(users=User.objects.all(), now=now) > 0:
        pass


@transaction.atomic
def claim_user_batch(*, users: QuerySet[User], now: datetime) -> int:
    """Create the deliveries of one batch of due `users`, and advance their `next_reminder_at`.

    Returns the number of users claimed.
    """
    due_users = list(
        users.filter(next_reminder_at__lte=now)
        .select_related("preferences")
        .select_for_update(of=["self"], skip_locked=True, no_key=True)
        .order_by("next_reminder_at")[:USER_BATCH_SIZE]
    )

    deliveries = []
    # Most users share a few reminder times, so a batch takes a few UPDATE statements.
    user_ids_by_next_reminder_at = defaultdict(list)
    for user in due_users:
        try:
            deliveries += _build_deliveries(user=user, now=now)
            next_reminder_at = compute_next_reminder_at(
                time_zone=user.preferences.time_zone,
                reminder_time=user.preferences.reminder_time,
                now=now,
            )
        except ZoneInfoNotFoundError:
            # A zone that was valid when stored can be missing from another tzdata release.
            logger.exception("Unknown time zone: user_id=%s", user.id)
            next_reminder_at = now + timedelta(days=1)
        user_ids_by_next_reminder_at[next_reminder_at].append(user.id)

    # A conflict is a user who moved the reminder time to later on a day that already had one.
    ReminderDelivery.objects.bulk_create(deliveries, ignore_conflicts=True)
    for next_reminder_at, user_ids in user_ids_by_next_reminder_at.items():
        User.objects.filter(id__in=user_ids).update(next_reminder_at=next_reminder_at)
    return len(due_users)


def _build_deliveries(*, user: User, now: datetime) -> list[ReminderDelivery]:
    zone = ZoneInfo(user.preferences.time_zone)
    local_date = find_due_reminder_date(
        time_zone=zone.key, reminder_time=user.preferences.reminder_time, now=now
    )
    if local_date is None:
        # The run is so late that the missed reminder belongs to an earlier day.
        return []

    tomorrow = now.astimezone(zone).date() + timedelta(days=1)
    return [
        ReminderDelivery(
            user=user,
            local_date=local_date,
            channel=channel,
            next_attempt_at=now,
            expires_at=datetime.combine(tomorrow, time.min, zone),
        )
        for channel in Channel
        if get_recipient(user=user, channel=channel)
    ]
