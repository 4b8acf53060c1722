"""Expands a weekly recurrence into its dates, and stores them as sessions."""

from collections.abc import Sequence
from itertools import count, islice
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import select

from app.core.database import DatabaseSession
from app.core.errors import InvalidFieldError
from app.core.intervals import Interval
from app.core.wall_clock import get_local_date, shift_by_days
from app.models.sessions import Session, SessionSeries, SessionStatus
from app.models.workspaces import Member
from app.schemas.conflicts import OccurrenceRead
from app.schemas.sessions import MAX_OCCURRENCE_COUNT, Recurrence, SeriesPreview, SessionFields, SessionWrite
from app.services.scheduling.schedule_conflicts import Reservation, check_conflicts, find_conflicts
from app.services.scheduling.service_catalog import check_services_active
from app.services.scheduling.session_queries import is_later_in_series
from app.services.scoping import get_many_in_workspace
from app.services.team.workspaces import get_time_zone

DAYS_PER_WEEK = 7
# The fields that the sessions of a series have in common.
SHARED_FIELD_NAMES = set(SessionFields.model_fields) - {"start", "end"}


def list_occurrences(first: Interval, recurrence: Recurrence | None, zone: ZoneInfo) -> list[Interval]:
    if recurrence is None:
        return [first]
    first_date = get_local_date(first.start, zone)
    weekdays = {first_date.weekday(), *recurrence.weekdays}
    all_offsets = (offset for offset in count() if (first_date.weekday() + offset) % DAYS_PER_WEEK in weekdays)
    day_offsets = list(islice(all_offsets, recurrence.count or MAX_OCCURRENCE_COUNT + 1))
    if recurrence.end_date is not None:
        day_offsets = [offset for offset in day_offsets if offset <= (recurrence.end_date - first_date).days]
    if not 1 <= len(day_offsets) <= MAX_OCCURRENCE_COUNT:
        raise InvalidFieldError("repeat.endDate", f"must give from 1 to {MAX_OCCURRENCE_COUNT} dates")
    return [shift_by_days(first, offset, zone) for offset in day_offsets]


def list_requested_periods(db: DatabaseSession, payload: SessionWrite, *, workspace_id: UUID) -> list[Interval]:
    zone = get_time_zone(db, workspace_id)
    occurrences = list_occurrences(Interval(payload.start, payload.end), payload.repeat, zone)
    periods = [period for period in occurrences if get_local_date(period.start, zone) not in payload.skipped_dates]
    if not periods:
        raise InvalidFieldError("skippedDates", "must leave at least one date")
    return periods


def create_series(db: DatabaseSession, *, workspace_id: UUID) -> UUID:
    series = SessionSeries(workspace_id=workspace_id)
    db.add(series)
    db.flush()
    return series.id


def add_sessions(
    db: DatabaseSession, periods: Sequence[Interval], *, member: Member, payload: SessionWrite, series_id: UUID | None
) -> list[Session]:
    """Check and store a session with the fields of payload for each period. The caller has locked staff and rooms."""
    check_services_active(db, payload.service_ids, workspace_id=member.workspace_id)
    reservations = [Reservation(period, payload.staff_ids, payload.location) for period in periods]
    check_conflicts(db, reservations, member=member, payload=payload)
    fields = {**payload.model_dump(include=SHARED_FIELD_NAMES), "series_id": series_id}
    sessions = [Session(workspace_id=member.workspace_id, start=start, end=end, **fields) for start, end in periods]
    db.add_all(sessions)
    db.flush()
    return sessions


def repeat_session(db: DatabaseSession, session: Session, *, member: Member, payload: SessionWrite) -> list[Session]:
    """Add the later dates of payload.repeat, without bookings, to the locked session's series or to a new one."""
    following_id = db.exec(select(Session.id).where(is_later_in_series(session))).first()
    if following_id or session.status != SessionStatus.SCHEDULED:
        raise InvalidFieldError("repeat", "requires a scheduled session without following sessions")
    periods = list_requested_periods(db, payload, workspace_id=session.workspace_id)
    later_periods = [period for period in periods if period.start > payload.start]
    if not later_periods:
        return []
    session.series_id = session.series_id or create_series(db, workspace_id=session.workspace_id)
    session.version += 1
    return add_sessions(db, later_periods, member=member, payload=payload, series_id=session.series_id)


def preview_series(db: DatabaseSession, *, workspace_id: UUID, payload: SeriesPreview) -> list[OccurrenceRead]:
    get_many_in_workspace(db, Member, payload.staff_ids, workspace_id=workspace_id)
    zone = get_time_zone(db, workspace_id)
    periods = list_occurrences(Interval(payload.start, payload.end), payload.repeat, zone)
    reservations = [Reservation(period, payload.staff_ids, payload.location, payload.session_id) for period in periods]
    return [
        OccurrenceRead(date=get_local_date(start, zone), start=start, end=end, conflicts=conflicts)
        for (start, end), conflicts in zip(
            periods, find_conflicts(db, reservations, workspace_id=workspace_id), strict=True
        )
    ]
