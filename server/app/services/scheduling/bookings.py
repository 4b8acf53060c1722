"""Creates bookings."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.models.notifications import Notification
from app.models.sessions import Booking, BookingSource, Session, SessionStatus, WaitlistEntry
from app.schemas.bookings import BookingCreate, SeriesBookingRead, SeriesScope
from app.services.notifications.notifications import mark_notifications_read
from app.services.scheduling.capacity import check_capacity, count_available_seats
from app.services.scheduling.schedule_announcements import ScheduleChange, announce_booking_change
from app.services.scheduling.schedule_locks import (
    SessionClosedError,
    check_not_cancelled,
    lock_attendees,
    lock_sessions_in_scope,
)
from app.services.scheduling.session_queries import IS_ACTIVE_BOOKING, publish_session_updates
from app.services.scoping import get_in_workspace


class AlreadyBookedError(ConflictError):
    code = "already_booked"


def list_active_bookings(db: DatabaseSession, sessions: Sequence[Session], *, customer_id: UUID) -> list[Booking]:
    """Return the customer's bookings of sessions, in start order."""
    is_in_sessions = col(Session.id).in_([session.id for session in sessions])
    statement = select(Booking).join(Session).where(is_in_sessions, Booking.customer_id == customer_id)
    statement = statement.where(IS_ACTIVE_BOOKING).order_by(col(Session.start))
    return list(db.exec(statement.execution_options(populate_existing=True)))


def check_not_booked(db: DatabaseSession, sessions: Sequence[Session], *, customer_id: UUID) -> None:
    if bookings := list_active_bookings(db, sessions, customer_id=customer_id):
        message = f"customer {customer_id} already has a booking of session {bookings[0].session_id}"
        raise AlreadyBookedError(message, details={"bookingId": bookings[0].id, "customerId": customer_id})


def leave_waitlists(db: DatabaseSession, sessions: Sequence[Session], *, customer_id: UUID) -> None:
    """Delete the customer's entries, and clear the notifications that seats were freed for them."""
    is_in_sessions = col(WaitlistEntry.session_id).in_([session.id for session in sessions])
    statement = delete(WaitlistEntry).where(is_in_sessions, col(WaitlistEntry.customer_id) == customer_id)
    if session_ids := db.exec(statement.returning(col(WaitlistEntry.session_id))).scalars().all():
        mark_notifications_read(
            db,
            col(Notification.target_id).in_(session_ids),
            col(Notification.customer_id) == customer_id,
            workspace_id=sessions[0].workspace_id,
        )


def reserve_seats(db: DatabaseSession, sessions: Sequence[Session], *, customer_id: UUID, guest_count: int) -> None:
    """Check that the customer can join each of the locked sessions, and remove them from the waitlists."""
    for session in sessions:
        check_not_cancelled(session)
    check_not_booked(db, sessions, customer_id=customer_id)
    check_capacity(db, sessions, seat_count=1 + guest_count)
    leave_waitlists(db, sessions, customer_id=customer_id)


def get_booking_source(payload: BookingCreate, member_id: UUID | None) -> BookingSource:
    if member_id is None:
        return BookingSource.FORM
    return BookingSource.CONVERSATION if payload.conversation_id else BookingSource.STAFF


def add_bookings(
    db: DatabaseSession, sessions: Sequence[Session], payload: BookingCreate, *, member_id: UUID | None
) -> list[Booking]:
    """Book one customer into all of sessions or none. The caller has locked the customer and the sessions."""
    reserve_seats(db, sessions, customer_id=payload.customer_id, guest_count=payload.guest_count)
    bookings = [
        Booking(
            workspace_id=session.workspace_id,
            session_id=session.id,
            source=get_booking_source(payload, member_id),
            booked_by_id=member_id,
            **payload.model_dump(),
        )
        for session in sessions
    ]
    db.add_all(bookings)
    db.flush()
    announce_booking_change(db, ScheduleChange.BOOKED, bookings, actor_id=member_id)
    return bookings


def create_booking(
    db: DatabaseSession, *, workspace_id: UUID, session_id: UUID, payload: BookingCreate, member_id: UUID | None
) -> Booking:
    """Book a session. member_id is None for a public form, which cannot book a session that has started."""
    lock_attendees(db, [payload], workspace_id=workspace_id)
    session = get_in_workspace(db, Session, session_id, workspace_id=workspace_id, lock=True)
    if member_id is None and session.start <= get_current_time():
        raise SessionClosedError(session, "has started")
    [booking] = add_bookings(db, [session], payload, member_id=member_id)
    publish_session_updates(db, [session])
    return booking


def book_remaining_sessions(
    db: DatabaseSession, *, workspace_id: UUID, session_id: UUID, payload: BookingCreate, member_id: UUID
) -> SeriesBookingRead:
    """Book the scheduled sessions with seats, from session_id to the end of its series. Raise if there is none."""
    lock_attendees(db, [payload], workspace_id=workspace_id)
    sessions_in_scope = lock_sessions_in_scope(db, session_id, SeriesScope.FOLLOWING, workspace_id=workspace_id)
    sessions = [session for session in sessions_in_scope if session.status == SessionStatus.SCHEDULED]
    if not sessions:
        raise SessionClosedError(sessions_in_scope[0], "is not scheduled, and neither is a later one of its series")
    booked_ids = {booking.session_id for booking in list_active_bookings(db, sessions, customer_id=payload.customer_id)}
    unbooked = [session for session in sessions if session.id not in booked_ids]
    seat_counts = count_available_seats(db, unbooked)
    bookable = [session for session in unbooked if seat_counts[session.id] >= 1 + payload.guest_count]
    # With nothing bookable, add_bookings raises the reason: SessionFullError, or else AlreadyBookedError.
    add_bookings(db, bookable or unbooked or sessions, payload, member_id=member_id)
    publish_session_updates(db, bookable)
    return SeriesBookingRead(
        booked_count=len(bookable),
        already_booked_count=len(booked_ids),
        full_session_starts=[session.start for session in unbooked if session not in bookable],
    )
