"""Converts between instants and the wall-clock time of a zone.

A time that a clock change skips is read with the earlier offset (2:30 becomes 3:30). A repeated time is its first
occurrence.
"""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from app.core.intervals import Interval


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def list_local_dates(interval: Interval, zone: ZoneInfo) -> list[date]:
    first_date = get_local_date(interval.start, zone)
    day_count = (get_local_date(interval.end, zone) - first_date).days + 1
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def resolve_wall_clock_time(local_date: date, wall_clock_time: str, zone: ZoneInfo) -> datetime:
    """Return the instant of wall_clock_time ("HH:MM", up to "24:00") on local_date."""
    hours, minutes = map(int, wall_clock_time.split(":"))
    return (datetime.combine(local_date, time(), zone) + timedelta(hours=hours, minutes=minutes)).astimezone(UTC)


def shift_by_days(interval: Interval, day_count: int, zone: ZoneInfo) -> Interval:
    """Return the interval with the same wall-clock start and duration, day_count days later."""
    if day_count == 0:
        # Adding zero would move the second occurrence of a repeated time to the first.
        return interval
    start = (interval.start.astimezone(zone) + timedelta(days=day_count)).astimezone(UTC)
    return Interval(start, start + interval.duration)


def format_time_of_day(instant: datetime, zone: ZoneInfo) -> str:
    """Return a time such as "9:30"."""
    local = instant.astimezone(zone)
    return f"{local.hour}:{local:%M}"


def format_local_time(instant: datetime, zone: ZoneInfo) -> str:
    """Return a time such as "Fri 15 Jan, 9:30"."""
    local = instant.astimezone(zone)
    return f"{local:%a} {local.day} {local:%b}, {format_time_of_day(instant, zone)}"
