"""Changes existing bookings: guests, attendance, cancellation and moves."""

from collections.abc import Sequence
from uuid import UUID

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.models.customers import Customer
from app.models.sessions import AttendanceStatus, Booking, BookingStatus, Session
from app.models.workspaces import Member
from app.schemas.bookings import SeriesScope
from app.services.customers.customers import get_customer
from app.services.scheduling.bookings import list_active_bookings, reserve_seats
from app.services.scheduling.capacity import check_capacity
from app.services.scheduling.schedule_announcements import ScheduleChange, announce_booking_change
from app.services.scheduling.schedule_locks import check_not_cancelled, lock_sessions_in_scope
from app.services.scheduling.session_queries import publish_session_updates
from app.services.scheduling.waitlist import announce_freed_seats
from app.services.scoping import get_in_workspace, get_many_in_workspace


class BookingChangedError(ConflictError):
    """The booking was cancelled, or moved to another session, after the client read it."""

    code = "booking_changed"


class SessionNotStartedError(ConflictError):
    code = "session_not_started"


def get_booking_with_customer_lock(db: DatabaseSession, booking_id: UUID, *, workspace_id: UUID) -> Booking:
    """Return the booking. Its session_id is stable until commit, because a move needs the same customer lock."""
    booking = get_in_workspace(db, Booking, booking_id, workspace_id=workspace_id)
    get_in_workspace(db, Customer, booking.customer_id, workspace_id=workspace_id, lock=True)
    db.refresh(booking)
    return booking


def check_booking_active(booking: Booking, session: Session) -> None:
    check_not_cancelled(session)
    if booking.status != BookingStatus.BOOKED or booking.session_id != session.id:
        raise BookingChangedError(f"booking {booking.id} is not an active booking of session {session.id}")


def lock_active_booking(db: DatabaseSession, booking_id: UUID, *, workspace_id: UUID) -> tuple[Booking, Session]:
    booking = get_booking_with_customer_lock(db, booking_id, workspace_id=workspace_id)
    session = get_in_workspace(db, Session, booking.session_id, workspace_id=workspace_id, lock=True)
    db.refresh(booking)
    check_booking_active(booking, session)
    return booking, session


def set_guest_count(db: DatabaseSession, booking: Booking, session: Session, guest_count: int) -> None:
    if guest_count > booking.guest_count:
        check_capacity(db, [session], seat_count=guest_count - booking.guest_count)
    booking.guest_count = guest_count


def mark_bookings_cancelled(db: DatabaseSession, bookings: Sequence[Booking], *, actor_id: UUID) -> None:
    """Cancel bookings, which belong to one customer. The caller has locked their sessions."""
    for booking in bookings:
        booking.status = BookingStatus.CANCELLED
    announce_booking_change(db, ScheduleChange.BOOKING_CANCELLED, bookings, actor_id=actor_id)


def update_guest_count(db: DatabaseSession, *, workspace_id: UUID, booking_id: UUID, guest_count: int) -> Booking:
    booking, session = lock_active_booking(db, booking_id, workspace_id=workspace_id)
    with announce_freed_seats(db, [session]):
        set_guest_count(db, booking, session, guest_count)
    publish_session_updates(db, [session])
    return booking


def update_attendance(
    db: DatabaseSession, *, workspace_id: UUID, booking_id: UUID, attendance: AttendanceStatus | None
) -> Booking:
    booking, session = lock_active_booking(db, booking_id, workspace_id=workspace_id)
    if attendance == AttendanceStatus.NO_SHOW and get_current_time() < session.start:
        raise SessionNotStartedError(f"attendance cannot be noShow before session {session.id} starts")
    booking.attendance = attendance
    publish_session_updates(db, [session])
    return booking


def cancel_booking(db: DatabaseSession, *, member: Member, booking_id: UUID, scope: SeriesScope) -> Booking:
    """Cancel the booking and, for SeriesScope.FOLLOWING, the customer's later ones in the series. Idempotent."""
    booking = get_booking_with_customer_lock(db, booking_id, workspace_id=member.workspace_id)
    sessions = lock_sessions_in_scope(db, booking.session_id, scope, workspace_id=member.workspace_id)
    db.refresh(booking)
    if booking.status == BookingStatus.BOOKED:
        check_not_cancelled(sessions[0])
        bookings = list_active_bookings(db, sessions, customer_id=booking.customer_id)
        with announce_freed_seats(db, sessions):
            mark_bookings_cancelled(db, bookings, actor_id=member.id)
        publish_session_updates(db, sessions)
    return booking


def move_booking(db: DatabaseSession, *, member: Member, booking_id: UUID, session_id: UUID) -> Booking:
    """Move the booking to session_id, also out of a cancelled session. On failure it keeps its seats. Idempotent."""
    booking = get_booking_with_customer_lock(db, booking_id, workspace_id=member.workspace_id)
    # A deleted customer keeps the bookings of past and cancelled sessions.
    get_customer(db, booking.customer_id, workspace_id=member.workspace_id)
    session_ids = [booking.session_id, session_id]
    sessions = get_many_in_workspace(db, Session, session_ids, workspace_id=member.workspace_id, lock=True)
    db.refresh(booking)
    if booking.status != BookingStatus.BOOKED:
        raise BookingChangedError(f"booking {booking.id} is cancelled")
    if booking.session_id != session_id:
        target = db.get_one(Session, session_id)
        reserve_seats(db, [target], customer_id=booking.customer_id, guest_count=booking.guest_count)
        with announce_freed_seats(db, sessions):
            booking.sqlmodel_update({"session_id": session_id, "attendance": None})
        announce_booking_change(db, ScheduleChange.BOOKING_MOVED, [booking], actor_id=member.id)
        publish_session_updates(db, sessions)
    return booking
