"""A customer's booking history, and what deleting or merging a customer does to it."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, delete, func, select, union, update
from sqlmodel.sql.expression import SelectOfScalar

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.customers import Customer
from app.models.sessions import AttendanceStatus, Booking, BookingStatus, Session, WaitlistEntry
from app.schemas.base import Page
from app.schemas.sessions import BookingPeriod, CustomerBookingRead, CustomerBookingSummary
from app.services.pagination import PageRequest, fetch_page, fetch_rows
from app.services.scheduling.bookings import list_active_bookings
from app.services.scheduling.schedule_locks import lock_sessions
from app.services.scheduling.session_queries import (
    IS_ACTIVE_BOOKING,
    IS_SCHEDULED,
    is_future_session,
    list_session_reads,
    publish_session_updates,
)
from app.services.scheduling.waitlist import announce_freed_seats
from app.services.scoping import get_in_workspace, select_columns_in_workspace


def is_upcoming_booking() -> ColumnElement[bool]:
    return and_(IS_ACTIVE_BOOKING, IS_SCHEDULED, Session.end > get_current_time())


def list_customer_bookings(
    db: DatabaseSession, *, workspace_id: UUID, customer_id: UUID, period: BookingPeriod, page: PageRequest
) -> Page[CustomerBookingRead]:
    """List upcoming bookings from the soonest, or ended and cancelled ones from the latest."""
    get_in_workspace(db, Customer, customer_id, workspace_id=workspace_id)
    is_past = period == BookingPeriod.PAST
    columns = (Booking.id, Booking.session_id, Booking.guest_count, Booking.status, Booking.attendance, Session.start)
    statement = (
        select_columns_in_workspace(Booking, workspace_id, *columns)
        .join(Session)
        .where(col(Booking.customer_id) == customer_id, ~is_upcoming_booking() if is_past else is_upcoming_booking())
    )
    rows, next_cursor = fetch_page(db, statement, page, sort_columns=[Session.start, Booking.id], descending=is_past)
    is_listed = col(Session.id).in_([row["session_id"] for row in rows])
    sessions = {session.id: session for session in list_session_reads(db, is_listed, workspace_id=workspace_id)}
    items = [CustomerBookingRead.model_validate({**row, "session": sessions[row["session_id"]]}) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def get_booking_summary(db: DatabaseSession, *, workspace_id: UUID, customer_id: UUID) -> CustomerBookingSummary:
    upcoming = list_customer_bookings(
        db, workspace_id=workspace_id, customer_id=customer_id, period=BookingPeriod.UPCOMING, page=PageRequest(limit=1)
    )
    is_no_show = and_(IS_ACTIVE_BOOKING, Booking.attendance == AttendanceStatus.NO_SHOW)
    statement = select_columns_in_workspace(
        Booking,
        workspace_id,
        func.count().filter(is_upcoming_booking()).label("upcoming_count"),
        func.count().filter(~is_upcoming_booking()).label("past_count"),
        func.count().filter(is_no_show).label("no_show_count"),
    )
    [counts] = fetch_rows(db, statement.join(Session).where(col(Booking.customer_id) == customer_id))
    return CustomerBookingSummary(next_booking=next(iter(upcoming.items), None), **counts)


def select_booked_session_ids(customer_id: UUID) -> SelectOfScalar[UUID]:
    return select(Booking.session_id).where(Booking.customer_id == customer_id, IS_ACTIVE_BOOKING)


def select_waitlisted_session_ids(customer_id: UUID) -> SelectOfScalar[UUID]:
    return select(WaitlistEntry.session_id).where(WaitlistEntry.customer_id == customer_id)


def involves_customer(customer_id: UUID) -> ColumnElement[bool]:
    return col(Session.id).in_(
        union(select_booked_session_ids(customer_id), select_waitlisted_session_ids(customer_id))
    )


def cancel_future_bookings(db: DatabaseSession, customer: Customer) -> None:
    """Release a deleted customer's seats and waitlist entries. The caller has locked the customer."""
    sessions = lock_sessions(
        db, involves_customer(customer.id), is_future_session(), workspace_id=customer.workspace_id
    )
    db.exec(delete(WaitlistEntry).where(col(WaitlistEntry.customer_id) == customer.id))
    with announce_freed_seats(db, sessions):
        for booking in list_active_bookings(db, sessions, customer_id=customer.id):
            booking.status = BookingStatus.CANCELLED
    publish_session_updates(db, sessions)


def transfer_bookings(db: DatabaseSession, *, source: Customer, target: Customer) -> None:
    """Give target the bookings and waitlist entries of source. The caller has locked both customers.

    Where both booked one session, the booking with more guests stays and the other is cancelled.
    """
    sessions = lock_sessions(db, involves_customer(source.id), workspace_id=source.workspace_id)
    target_bookings = {item.session_id: item for item in list_active_bookings(db, sessions, customer_id=target.id)}
    with announce_freed_seats(db, sessions):
        for booking in list_active_bookings(db, sessions, customer_id=source.id):
            if duplicate := target_bookings.get(booking.session_id):
                cancelled, kept = sorted([booking, duplicate], key=lambda item: item.guest_count)
                cancelled.status = BookingStatus.CANCELLED
                kept.attendance = kept.attendance or cancelled.attendance
        db.exec(update(Booking).where(col(Booking.customer_id) == source.id).values(customer_id=target.id))

        is_source_entry = col(WaitlistEntry.customer_id) == source.id
        entry_session_id = col(WaitlistEntry.session_id)
        target_session_ids = db.exec(select_waitlisted_session_ids(target.id)).all()
        db.exec(delete(WaitlistEntry).where(is_source_entry, entry_session_id.in_(target_session_ids)))
        db.exec(update(WaitlistEntry).where(is_source_entry).values(customer_id=target.id))
        is_booked = entry_session_id.in_(select_booked_session_ids(target.id))
        db.exec(delete(WaitlistEntry).where(col(WaitlistEntry.customer_id) == target.id, is_booked))
    publish_session_updates(db, sessions)
