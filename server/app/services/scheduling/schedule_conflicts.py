"""Finds staff who are unavailable or already in a session, and rooms that are in use."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, or_

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.core.intervals import Interval, get_bounding_interval, merge_intervals
from app.core.wall_clock import get_local_date
from app.models.sessions import Session
from app.models.workspaces import Member
from app.schemas.conflicts import (
    ConflictKind,
    OverlappingSession,
    ScheduleConflict,
    StaffAvailabilityQuery,
    StaffAvailabilityRead,
)
from app.schemas.sessions import SessionWrite
from app.services.pagination import Row, fetch_rows
from app.services.scheduling.availability import Availability, load_availabilities
from app.services.scheduling.session_queries import IS_NOT_CANCELLED, overlaps_period
from app.services.scoping import select_columns_in_workspace
from app.services.team.members import list_members
from app.services.team.workspaces import get_time_zone

UNAVAILABLE_KINDS = {ConflictKind.NOT_ROSTERED, ConflictKind.ROSTERING_ONLY, ConflictKind.TIME_OFF}


class StaffUnavailableError(ConflictError):
    code = "staff_unavailable"


class StaffOverlapError(ConflictError):
    code = "staff_overlap"


class RoomConflictError(ConflictError):
    code = "room_conflict"


@dataclass(frozen=True)
class Reservation:
    """The staff and the room to check for a period. The session with session_id does not conflict with itself."""

    period: Interval
    staff_ids: Sequence[UUID]
    location: str = ""
    session_id: UUID | None = None


def list_occupying_sessions(db: DatabaseSession, *, workspace_id: UUID, periods: Sequence[Interval]) -> list[Row]:
    columns = (Session.id, Session.title, Session.start, Session.end, Session.staff_ids, Session.location)
    statement = select_columns_in_workspace(Session, workspace_id, *columns)
    overlaps_any = or_(*map(overlaps_period, merge_intervals(periods)))
    return fetch_rows(db, statement.where(overlaps_any, IS_NOT_CANCELLED).order_by(col(Session.start)))


def iterate_conflicts(
    reservation: Reservation, availabilities: dict[UUID, Availability], sessions: Sequence[Row], zone: ZoneInfo
) -> Iterator[ScheduleConflict]:
    local_date = get_local_date(reservation.period.start, zone)
    for member_id in reservation.staff_ids:
        if reason := availabilities[member_id].find_unavailability_reason(reservation.period):
            yield ScheduleConflict(kind=reason, date=local_date, member_id=member_id)
    for row in sessions:
        if row["id"] == reservation.session_id or not reservation.period.overlaps(Interval(row["start"], row["end"])):
            continue
        session = OverlappingSession.model_validate(row)
        for member_id in reservation.staff_ids:
            if member_id in row["staff_ids"]:
                yield ScheduleConflict(
                    kind=ConflictKind.STAFF_OVERLAP, date=local_date, member_id=member_id, session=session
                )
        if reservation.location and reservation.location.casefold() == row["location"].casefold():
            yield ScheduleConflict(kind=ConflictKind.ROOM_OVERLAP, date=local_date, session=session)


def find_conflicts(
    db: DatabaseSession, reservations: Sequence[Reservation], *, workspace_id: UUID
) -> list[list[ScheduleConflict]]:
    """Return the conflicts of each reservation, with unavailability before overlaps."""
    periods = [reservation.period for reservation in reservations]
    member_ids = {member_id for reservation in reservations for member_id in reservation.staff_ids}
    availabilities = load_availabilities(
        db, workspace_id=workspace_id, member_ids=member_ids, period=get_bounding_interval(periods)
    )
    sessions = list_occupying_sessions(db, workspace_id=workspace_id, periods=periods)
    zone = get_time_zone(db, workspace_id)
    return [list(iterate_conflicts(item, availabilities, sessions, zone)) for item in reservations]


def check_conflicts(
    db: DatabaseSession, reservations: Sequence[Reservation], *, member: Member, payload: SessionWrite
) -> None:
    """Raise for the most severe conflict that payload does not override. The caller has locked staff and rooms."""
    conflicts = [item for group in find_conflicts(db, reservations, workspace_id=member.workspace_id) for item in group]
    kinds = {conflict.kind for conflict in conflicts}
    details = {
        "conflicts": [conflict.model_dump(mode="json", by_alias=True) for conflict in conflicts],
        "canOverrideOverlap": member.is_admin,
    }
    if kinds & UNAVAILABLE_KINDS:
        raise StaffUnavailableError("a member of staffIds is not bookable from start to end", details=details)
    if ConflictKind.STAFF_OVERLAP in kinds and not (payload.override_overlap and member.is_admin):
        message = "a member of staffIds has an overlapping session; an owner or admin can set overrideOverlap"
        raise StaffOverlapError(message, details=details)
    if ConflictKind.ROOM_OVERLAP in kinds and not payload.override_room_conflict:
        raise RoomConflictError("location has an overlapping session; set overrideRoomConflict", details=details)


def list_staff_availability(
    db: DatabaseSession, *, workspace_id: UUID, query: StaffAvailabilityQuery
) -> list[StaffAvailabilityRead]:
    members = [member for member in list_members(db, workspace_id=workspace_id) if member.removed_at is None]
    period = Interval(query.start, query.end)
    reservations = [Reservation(period, [member.id], session_id=query.session_id) for member in members]
    return [
        StaffAvailabilityRead(
            member_id=member.id,
            name=member.name,
            is_bookable=not any(conflict.kind in UNAVAILABLE_KINDS for conflict in conflicts),
            conflict=conflicts[0] if conflicts else None,
        )
        for member, conflicts in zip(members, find_conflicts(db, reservations, workspace_id=workspace_id), strict=True)
    ]
