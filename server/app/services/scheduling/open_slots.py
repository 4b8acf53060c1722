"""The times that can be offered to customers: sessions with available seats, and free bookable time."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.intervals import Interval, subtract_intervals
from app.models.sessions import Service, Session
from app.models.workspaces import Member
from app.schemas.bookings import BookingCreate
from app.schemas.open_slots import FreeTimeBooking, OpenSlot, OpenSlotQuery
from app.schemas.services import ServiceRead
from app.schemas.sessions import SessionCreate
from app.services.scheduling.availability import load_availabilities
from app.services.scheduling.schedule_conflicts import list_occupying_sessions
from app.services.scheduling.service_catalog import list_public_services
from app.services.scheduling.session_queries import (
    USED_SEAT_COUNT,
    has_staff_member,
    is_future_session,
    list_session_reads,
)
from app.services.scheduling.sessions import create_session
from app.services.scoping import get_in_workspace
from app.services.team.members import list_members

MAX_SESSION_COUNT = 200
FREE_TIME_STEP = timedelta(minutes=30)
FREE_TIME_ALIGNMENT = timedelta(minutes=15)


def list_bookable_sessions(
    db: DatabaseSession,
    *conditions: ColumnElement[bool],
    workspace_id: UUID,
    service_ids: Collection[UUID] | None = None,
    limit: int = MAX_SESSION_COUNT,
) -> list[OpenSlot]:
    """List future sessions that have seats and cover one of service_ids (None means any).

    A session with any private or retired service is omitted, because it may be a private appointment.
    """
    public_ids = [service.id for service in list_public_services(db, workspace_id=workspace_id)]
    session_service_ids = col(Session.service_ids)
    sessions = list_session_reads(
        db,
        *conditions,
        is_future_session(),
        session_service_ids.bool_op("<@")(public_ids),
        session_service_ids.bool_op("&&")(public_ids if service_ids is None else list(service_ids)),
        col(Session.capacity) > USED_SEAT_COUNT,
        workspace_id=workspace_id,
        limit=limit,
    )
    return [
        OpenSlot(
            session_id=session.id,
            service_name=" + ".join(service.name for service in session.services),
            colour=session.services[0].colour,
            **session.model_dump(include=set(OpenSlot.model_fields)),
        )
        for session in sessions
    ]


def list_free_intervals(db: DatabaseSession, *, workspace_id: UUID, period: Interval) -> dict[UUID, list[Interval]]:
    """Return each active member's bookable time in period that no session occupies."""
    member_ids = [member.id for member in list_members(db, workspace_id=workspace_id) if member.removed_at is None]
    availabilities = load_availabilities(db, workspace_id=workspace_id, member_ids=member_ids, period=period)
    sessions = list_occupying_sessions(db, workspace_id=workspace_id, periods=[period])
    return {
        member_id: subtract_intervals(
            availability.list_bookable_intervals(period),
            (Interval(row["start"], row["end"]) for row in sessions if member_id in row["staff_ids"]),
        )
        for member_id, availability in availabilities.items()
    }


def iterate_start_times(interval: Interval, duration: timedelta) -> Iterator[datetime]:
    """Yield the starts, from the first quarter hour of interval, at which duration fits."""
    hour_start = interval.start.replace(minute=0, second=0, microsecond=0)
    start = interval.start + (hour_start - interval.start) % FREE_TIME_ALIGNMENT
    while start + duration <= interval.end:
        yield start
        start += FREE_TIME_STEP


def build_free_times(service: ServiceRead, free_intervals: dict[UUID, list[Interval]]) -> list[OpenSlot]:
    duration = timedelta(minutes=service.duration_min)
    staff_ids_by_start = defaultdict(list)
    for member_id, intervals in free_intervals.items():
        for interval in intervals:
            for start in iterate_start_times(interval, duration):
                staff_ids_by_start[start].append(member_id)
    return [
        OpenSlot(
            session_id=None,
            service_ids=[service.id],
            service_name=service.name,
            colour=service.colour,
            start=start,
            end=start + duration,
            available_seat_count=None,
            staff_ids=staff_ids,
        )
        for start, staff_ids in sorted(staff_ids_by_start.items())
    ]


def list_open_slots(db: DatabaseSession, *, workspace_id: UUID, query: OpenSlotQuery) -> list[OpenSlot]:
    current_time = get_current_time()
    start = query.start or current_time
    period = Interval(max(start, current_time), start + timedelta(days=query.day_count))
    if period.end <= period.start:
        return []
    conditions = [col(Session.start) >= period.start, col(Session.start) < period.end]
    if query.staff_id is not None:
        conditions.append(has_staff_member(query.staff_id))
    if query.service_id is None:
        return list_bookable_sessions(db, *conditions, workspace_id=workspace_id)

    service = get_in_workspace(db, Service, query.service_id, workspace_id=workspace_id)
    if not service.is_public or service.is_retired:
        return []
    free_intervals = list_free_intervals(db, workspace_id=workspace_id, period=period)
    if query.staff_id is not None:
        free_intervals = {query.staff_id: free_intervals.get(query.staff_id, [])}
    sessions = list_bookable_sessions(db, *conditions, workspace_id=workspace_id, service_ids=[service.id])
    free_times = build_free_times(ServiceRead.model_validate(service), free_intervals)
    return sorted([*sessions, *free_times], key=lambda slot: slot.start)


def book_free_time(db: DatabaseSession, *, member: Member, payload: FreeTimeBooking) -> Session:
    """Create a session that the customer and their guests fill, so that it is not offered to anyone else."""
    service = get_in_workspace(db, Service, payload.service_id, workspace_id=member.workspace_id)
    # Not validated again: the fields are valid, and end may exceed the bound that a request has.
    session = SessionCreate.model_construct(
        title=service.name,
        service_ids=[service.id],
        start=payload.start,
        end=payload.start + timedelta(minutes=service.duration_min),
        staff_ids=[payload.staff_id],
        capacity=1 + payload.guest_count,
        client_session_id=payload.client_session_id,
        bookings=[BookingCreate(**payload.model_dump(include=set(BookingCreate.model_fields)))],
    )
    return create_session(db, member=member, payload=session)
