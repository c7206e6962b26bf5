from collections.abc import Iterator
from contextlib import contextmanager, nullcontext, suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction

from accounts.models import Preferences, User
from accounts.reminder_times import compute_next_reminder_at
from accounts.services import lock_user
from api.errors import AccountDeletedError
from api.fields import truncate_to_milliseconds
from api.serializers import JsonObject
from sync.batches import apply_changes
from sync.cursors import format_cursor, parse_cursor
from sync.live import publish_cursor
from sync.rejections import Rejection
from sync.selectors import select_changes

PAGE_VERSION_COUNT = 2000


@dataclass(frozen=True, kw_only=True)
class SyncResult:
    cursor: str
    has_more: bool
    email: str | None
    changes: list[JsonObject]
    rejections: list[Rejection]


def sync_account(
    *, user_id: UUID, since: str | None, changes: list[JsonObject], now: datetime
) -> SyncResult:
    """Apply `changes`, and return the page of records that follows the cursor `since`."""
    with _open_write_transaction(user_id) as user:
        since_version = 0 if since is None else parse_cursor(user=user, cursor=since)
        page_end_version = min(since_version + PAGE_VERSION_COUNT, user.sync_version)
        has_more = page_end_version < user.sync_version

        edits_preferences = any(change.get("entity") == "preferences" for change in changes)
        with _track_reminder_schedule(user=user, now=now) if edits_preferences else nullcontext():
            result = apply_changes(user=user, changes=changes)

        # Read after the writes, so that the page omits the rows that this request replaced.
        page = select_changes(
            user=user,
            versions=range(since_version + 1, page_end_version + 1),
            extra_ids=result.unapplied_ids,
        )

    # The last page's cursor skips this request's own writes, which the device already has.
    cursor_version = page_end_version if has_more else user.sync_version
    return SyncResult(
        cursor=format_cursor(user=user, version=cursor_version),
        has_more=has_more,
        email=user.email,
        changes=page,
        rejections=result.rejections,
    )


def disable_email_reminders(*, user_id: UUID, now: datetime) -> None:
    """Turn `email_enabled` off as a device would. A deleted account is ignored."""
    with suppress(AccountDeletedError), _open_write_transaction(user_id) as user:
        preferences = user.preferences
        if preferences.email_enabled:
            preferences.email_enabled = False
            preferences.updated_at = max(
                truncate_to_milliseconds(now), preferences.updated_at + timedelta(milliseconds=1)
            )
            preferences.version = user.take_sync_version()
            preferences.save()


@contextmanager
def _open_write_transaction(user_id: UUID) -> Iterator[User]:
    """Lock the account, so that its versions commit in order and no cursor skips one."""
    with transaction.atomic():
        user = lock_user(user_id)
        initial_version = user.sync_version
        yield user
        if user.sync_version != initial_version:
            user.save(update_fields=["sync_version"])
            publish_cursor(user)


@contextmanager
def _track_reminder_schedule(*, user: User, now: datetime) -> Iterator[None]:
    """Recompute `next_reminder_at` if the block changes the time zone or the reminder time.

    Recomputing it on any other change would skip a reminder that is due but not yet claimed.
    """
    schedules = Preferences.objects.filter(user=user).values("time_zone", "reminder_time")
    previous_schedule = schedules.get()
    yield
    schedule = schedules.get()
    if schedule != previous_schedule:
        user.next_reminder_at = compute_next_reminder_at(**schedule, now=now)
        user.save(update_fields=["next_reminder_at"])
