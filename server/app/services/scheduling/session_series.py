"""Expands a weekly recurrence into its dates."""

from uuid import UUID
from zoneinfo import ZoneInfo

from app.core.database import DatabaseSession
from app.core.errors import InvalidFieldError
from app.core.intervals import Interval
from app.core.wall_clock import get_local_date, shift_by_days
from app.models.workspaces import Member
from app.schemas.conflicts import OccurrenceRead
from app.schemas.sessions import MAX_OCCURRENCE_COUNT, Recurrence, SeriesPreview
from app.services.scheduling.schedule_conflicts import Reservation, find_conflicts
from app.services.scoping import get_many_in_workspace
from app.services.team.workspaces import get_time_zone

DAYS_PER_WEEK = 7


def list_occurrences(first: Interval, recurrence: Recurrence | None, zone: ZoneInfo) -> list[Interval]:
    if recurrence is None:
        return [first]
    count = recurrence.count or 0
    if recurrence.end_date is not None:
        count = (recurrence.end_date - get_local_date(first.start, zone)).days // DAYS_PER_WEEK + 1
    if not 1 <= count <= MAX_OCCURRENCE_COUNT:
        raise InvalidFieldError("repeat.endDate", f"must give from 1 to {MAX_OCCURRENCE_COUNT} weekly dates")
    return [shift_by_days(first, index * DAYS_PER_WEEK, zone) for index in range(count)]


def preview_series(db: DatabaseSession, *, workspace_id: UUID, payload: SeriesPreview) -> list[OccurrenceRead]:
    get_many_in_workspace(db, Member, payload.staff_ids, workspace_id=workspace_id)
    zone = get_time_zone(db, workspace_id)
    periods = list_occurrences(Interval(payload.start, payload.end), payload.repeat, zone)
    reservations = [Reservation(period, payload.staff_ids, payload.location) for period in periods]
    return [
        OccurrenceRead(date=get_local_date(start, zone), start=start, end=end, conflicts=conflicts)
        for (start, end), conflicts in zip(
            periods, find_conflicts(db, reservations, workspace_id=workspace_id), strict=True
        )
    ]
