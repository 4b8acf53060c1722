"""Edits a session, or a session and the following ones of its series."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.intervals import Interval
from app.core.wall_clock import get_local_date, shift_by_days
from app.models.sessions import Booking, BookingStatus, Session, SessionStatus
from app.models.workspaces import Member
from app.schemas.bookings import BookingChanges, SeriesScope
from app.schemas.sessions import SessionUpdate
from app.services.scheduling.booking_updates import check_booking_active, mark_bookings_cancelled, set_guest_count
from app.services.scheduling.bookings import add_bookings
from app.services.scheduling.capacity import CapacityBelowBookingsError, check_capacity
from app.services.scheduling.schedule_announcements import ScheduleChange, announce_session_change
from app.services.scheduling.schedule_conflicts import Reservation, check_conflicts
from app.services.scheduling.schedule_locks import (
    check_members_active,
    check_not_cancelled,
    lock_attendees,
    lock_booking_conversations,
    lock_members,
    lock_rooms,
    lock_sessions_in_scope,
)
from app.services.scheduling.service_catalog import check_services_active
from app.services.scheduling.session_queries import publish_session_updates
from app.services.scheduling.session_series import SHARED_FIELD_NAMES, repeat_session
from app.services.scheduling.waitlist import announce_freed_seats
from app.services.scoping import get_many_in_workspace
from app.services.team.members import list_members
from app.services.team.workspaces import get_time_zone
from app.services.versions import check_version


@dataclass(frozen=True)
class SessionEdit:
    session: Session
    period: Interval
    fields: dict[str, Any]

    @property
    def is_moved(self) -> bool:
        return self.period != (self.session.start, self.session.end)

    def build_reservation(self) -> Reservation:
        """Return what to check again: everything if the time changes, otherwise added staff and a changed room."""
        staff_ids = self.fields.get("staff_ids", self.session.staff_ids)
        location = self.fields.get("location", self.session.location)
        if not self.is_moved:
            staff_ids = [staff_id for staff_id in staff_ids if staff_id not in self.session.staff_ids]
            location = "" if location.casefold() == self.session.location.casefold() else location
        return Reservation(self.period, staff_ids, location, self.session.id)

    def apply_to_session(self) -> None:
        self.session.sqlmodel_update({**self.fields, **self.period._asdict(), "version": self.session.version + 1})
        if self.session.end > get_current_time():
            self.session.status = SessionStatus.SCHEDULED


def plan_edits(sessions: Sequence[Session], payload: SessionUpdate, zone: ZoneInfo) -> list[SessionEdit]:
    """Apply what payload changes in the first session to each one, so that the others keep their own differences."""
    first = sessions[0]
    values = payload.model_dump(include=SHARED_FIELD_NAMES)
    fields = {name: value for name, value in values.items() if value != getattr(first, name)}
    first_edit = SessionEdit(first, Interval(payload.start, payload.end), fields)
    if not fields and not first_edit.is_moved:
        return []
    edits = [first_edit]
    for session in sessions[1:]:
        period = Interval(session.start, session.end)
        if first_edit.is_moved:
            day_count = (get_local_date(session.start, zone) - get_local_date(first.start, zone)).days
            period = shift_by_days(first_edit.period, day_count, zone)
        edits.append(SessionEdit(session, period, fields))
    return [edit for edit in edits if get_local_date(edit.period.start, zone) not in payload.skipped_dates]


def lock_staff(db: DatabaseSession, payload: SessionUpdate, *, workspace_id: UUID) -> list[Member]:
    member_ids = set(payload.staff_ids)
    if payload.scope == SeriesScope.FOLLOWING:
        # Later sessions can have other staff, and cannot be read reliably before the members are locked.
        member_ids |= {member.id for member in list_members(db, workspace_id=workspace_id)}
    return lock_members(db, member_ids, workspace_id=workspace_id)


def change_existing_bookings(db: DatabaseSession, session: Session, changes: BookingChanges, *, member: Member) -> None:
    """Apply the changes that free seats before those that use seats."""
    guest_counts = {change.booking_id: change.guest_count for change in changes.update}
    bookings = get_many_in_workspace(db, Booking, [*changes.cancel, *guest_counts], workspace_id=member.workspace_id)
    for booking in bookings:
        if booking.id in changes.cancel and booking.status == BookingStatus.BOOKED:
            check_booking_active(booking, session)
            mark_bookings_cancelled(db, [booking], actor_id=member.id)
    updated_bookings = [booking for booking in bookings if booking.id not in changes.cancel]
    for booking in sorted(updated_bookings, key=lambda item: guest_counts[item.id] - item.guest_count):
        check_booking_active(booking, session)
        set_guest_count(db, booking, session, guest_counts[booking.id])


def update_session(db: DatabaseSession, *, member: Member, session_id: UUID, payload: SessionUpdate) -> None:
    workspace_id = member.workspace_id
    lock_attendees(db, payload.booking_changes.add, workspace_id=workspace_id)
    members = lock_staff(db, payload, workspace_id=workspace_id)
    if payload.location or payload.scope == SeriesScope.FOLLOWING:
        lock_rooms(db, workspace_id=workspace_id)
    sessions = lock_sessions_in_scope(db, session_id, payload.scope, workspace_id=workspace_id)
    session = sessions[0]
    check_version(session, payload.version)
    check_not_cancelled(session)
    check_services_active(db, set(payload.service_ids) - set(session.service_ids), workspace_id=workspace_id)
    check_members_active([item for item in members if item.id in set(payload.staff_ids) - set(session.staff_ids)])

    edits = plan_edits(sessions, payload, get_time_zone(db, workspace_id))
    reservations = [edit.build_reservation() for edit in edits]
    moved_sessions = [edit.session for edit in edits if edit.period.start != edit.session.start]
    lock_booking_conversations(db, sessions, payload.booking_changes.add)
    with announce_freed_seats(db, sessions):
        for edit in edits:
            edit.apply_to_session()
        # Checked after the edits are applied, so that the edited sessions are also compared with each other.
        if reservations:
            check_conflicts(db, reservations, member=member, payload=payload)
        change_existing_bookings(db, session, payload.booking_changes, member=member)
        # Announced here, so that it reaches neither the customers that this save removes nor those that it adds.
        if moved_sessions:
            announce_session_change(db, ScheduleChange.SESSION_MOVED, moved_sessions, actor_id=member.id)
        for booking in payload.booking_changes.add:
            add_bookings(db, [session], booking, member_id=member.id)
        check_capacity(db, sessions, seat_count=0, error_class=CapacityBelowBookingsError)
    added_sessions = repeat_session(db, session, member=member, payload=payload) if payload.repeat else []
    publish_session_updates(db, [*sessions, *added_sessions])
