from datetime import datetime, time

from accounts.reminder_times import compute_next_reminder_at


def get_next_reminder(time_zone, reminder_time, *, now):
    reminder_at = compute_next_reminder_at(
        time_zone=time_zone,
        reminder_time=time.fromisoformat(reminder_time),
        now=datetime.fromisoformat(now),
    )
    return f"{reminder_at:%Y-%m-%dT%H:%MZ}"


def test_next_reminder_is_today_before_the_reminder_time():
    assert get_next_reminder("Asia/Tokyo", "19:00", now="2027-01-09T09:59Z") == "2027-01-09T10:00Z"


def test_next_reminder_is_tomorrow_at_the_reminder_time():
    assert get_next_reminder("Asia/Tokyo", "19:00", now="2027-01-09T10:00Z") == "2027-01-10T10:00Z"


def test_time_skipped_by_dst_fires_after_the_gap():
    reminder = get_next_reminder("America/Los_Angeles", "02:30", now="2027-03-14T08:00Z")

    assert reminder == "2027-03-14T10:30Z"


def test_time_skipped_by_dst_fires_after_a_gap_that_ends_at_midnight():
    reminder = get_next_reminder("America/Nuuk", "23:30", now="2027-03-28T01:10Z")

    assert reminder == "2027-03-28T01:30Z"


def test_time_repeated_by_dst_fires_at_its_first_occurrence():
    reminder = get_next_reminder("America/Los_Angeles", "01:30", now="2027-11-07T07:00Z")

    assert reminder == "2027-11-07T08:30Z"


def test_time_repeated_by_dst_does_not_fire_at_its_second_occurrence():
    reminder = get_next_reminder("America/Los_Angeles", "01:30", now="2027-11-07T08:30Z")

    assert reminder == "2027-11-08T09:30Z"


def test_vancouver_stays_at_utc_minus_seven_in_winter():
    reminder = get_next_reminder("America/Vancouver", "00:30", now="2027-01-10T00:00Z")

    assert reminder == "2027-01-10T07:30Z"
