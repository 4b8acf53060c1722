"""Describes the open slots as text, for the AI prompt."""

from datetime import timedelta
from itertools import groupby
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, func

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.intervals import Interval
from app.core.text import format_count
from app.core.wall_clock import format_local_time, get_local_date
from app.models.sessions import Session
from app.schemas.open_slots import OpenSlot
from app.services.pagination import fetch_rows
from app.services.scheduling.open_slots import build_free_times, list_bookable_sessions, list_free_intervals
from app.services.scheduling.service_catalog import list_public_services
from app.services.scheduling.session_queries import overlaps_period
from app.services.scoping import select_columns_in_workspace
from app.services.team.workspaces import get_time_zone

SUMMARY_DURATION = timedelta(days=8)
MAX_SESSION_COUNT = 60
MAX_APPOINTMENT_SERVICE_COUNT = 5
FREE_TIMES_PER_DAY = 3
# A service is a class if a session within CLASS_SEARCH_DISTANCE of now has at least MIN_CLASS_CAPACITY seats.
MIN_CLASS_CAPACITY = 3
CLASS_SEARCH_DISTANCE = timedelta(days=28)


def list_class_service_ids(db: DatabaseSession, *, workspace_id: UUID) -> set[UUID]:
    """Return the services that are taught as classes. Free staff time is not a seat in a class."""
    current_time = get_current_time()
    period = Interval(current_time - CLASS_SEARCH_DISTANCE, current_time + CLASS_SEARCH_DISTANCE)
    statement = select_columns_in_workspace(Session, workspace_id, func.unnest(Session.service_ids).label("id"))
    rows = fetch_rows(
        db, statement.where(overlaps_period(period), col(Session.capacity) >= MIN_CLASS_CAPACITY).distinct()
    )
    return {row["id"] for row in rows}


def sample_free_times(slots: list[OpenSlot], zone: ZoneInfo) -> list[OpenSlot]:
    """Return up to FREE_TIMES_PER_DAY evenly spaced slots of each day."""
    samples = []
    for _, group in groupby(slots, key=lambda slot: get_local_date(slot.start, zone)):
        day_slots = list(group)
        step = max(len(day_slots) // FREE_TIMES_PER_DAY, 1)
        samples += day_slots[::step][:FREE_TIMES_PER_DAY]
    return samples


def describe_slot(slot: OpenSlot, zone: ZoneInfo) -> str:
    seat_count = slot.available_seat_count
    status = "appointment available" if seat_count is None else f"{format_count(seat_count, 'place')} left"
    return f"{format_local_time(slot.start, zone)}: {slot.service_name}, {status}"


def describe_open_slots(db: DatabaseSession, *, workspace_id: UUID) -> list[str]:
    """Return one line for each upcoming slot, in start order and in the workspace's time zone."""
    current_time = get_current_time()
    period = Interval(current_time, current_time + SUMMARY_DURATION)
    zone = get_time_zone(db, workspace_id)
    slots = list_bookable_sessions(db, overlaps_period(period), workspace_id=workspace_id, limit=MAX_SESSION_COUNT)
    class_ids = list_class_service_ids(db, workspace_id=workspace_id)
    services = [item for item in list_public_services(db, workspace_id=workspace_id) if item.id not in class_ids]
    free_intervals = list_free_intervals(db, workspace_id=workspace_id, period=period)
    for service in services[:MAX_APPOINTMENT_SERVICE_COUNT]:
        slots += sample_free_times(build_free_times(service, free_intervals), zone)
    return [describe_slot(slot, zone) for slot in sorted(slots, key=lambda slot: slot.start)]
