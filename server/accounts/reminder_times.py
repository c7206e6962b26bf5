from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def compute_reminder_at(*, time_zone: str, reminder_time: time, local_date: date) -> datetime:
    """Return the UTC instant of `reminder_time` on `local_date`.

    With the default `fold=0`, a time that DST skips maps to an instant after the gap, and a
    repeated time maps to its first occurrence.
    """
    return datetime.combine(local_date, reminder_time, ZoneInfo(time_zone)).astimezone(UTC)


def compute_next_reminder_at(*, time_zone: str, reminder_time: time, now: datetime) -> datetime:
    """Return the first reminder instant that is strictly after `now`, in UTC."""
    today = now.astimezone(ZoneInfo(time_zone)).date()
    # Yesterday is a candidate because a DST gap can move its reminder past midnight.
    candidates = (
        compute_reminder_at(
            time_zone=time_zone,
            reminder_time=reminder_time,
            local_date=today + timedelta(days=day_offset),
        )
        for day_offset in (-1, 0, 1)
    )
    return next(candidate for candidate in candidates if candidate > now)
