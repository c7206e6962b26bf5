from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def compute_next_reminder_at(*, time_zone: str, reminder_time: time, now: datetime) -> datetime:
    """Return the first reminder instant that is strictly after `now`, in UTC."""
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    candidates = (
        _compute_reminder_at(zone, reminder_time, today + timedelta(days=day_offset))
        for day_offset in (-1, 0, 1)
    )
    return next(candidate for candidate in candidates if candidate > now)


def find_due_reminder_date(*, time_zone: str, reminder_time: time, now: datetime) -> date | None:
    """Return the date of the latest reminder between local midnight and `now`, if there is one."""
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    for local_date in (today, today - timedelta(days=1)):
        reminder_at = _compute_reminder_at(zone, reminder_time, local_date)
        if reminder_at <= now and reminder_at.astimezone(zone).date() == today:
            return local_date
    return None


def _compute_reminder_at(zone: ZoneInfo, reminder_time: time, local_date: date) -> datetime:
    """Return the UTC instant of `reminder_time` on `local_date`.

    With the default `fold=0`, a repeated time maps to its first occurrence, and a time that DST
    skips maps to an instant after the gap, which can be on the next date.
    """
    return datetime.combine(local_date, reminder_time, zone).astimezone(UTC)
