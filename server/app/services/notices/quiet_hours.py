"""The night, in the workspace's time zone, during which only a change that has just been made is announced."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

QUIET_START = time(21)
QUIET_END = time(8)
# A reminder at QUIET_END is too late for a session before MORNING_END, so that one is sent from EVENING_START.
EVENING_START = time(20)
MORNING_END = time(10)


def is_quiet_time(instant: datetime, zone: ZoneInfo) -> bool:
    return not QUIET_END <= instant.astimezone(zone).time() < QUIET_START


def get_reminder_horizon(instant: datetime, lead_time: timedelta, zone: ZoneInfo) -> datetime:
    """Return the time before which a session must start for its reminder to be due at instant."""
    local = instant.astimezone(zone)
    if local.time() < EVENING_START:
        return instant + lead_time
    return max(instant + lead_time, datetime.combine(local.date() + timedelta(days=1), MORNING_END, zone))
