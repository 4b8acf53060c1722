"""Reads one session with its bookings and waitlist."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case
from sqlalchemy.orm import aliased
from sqlmodel import col, func, select

from app.core.database import DatabaseSession
from app.core.wall_clock import get_local_date
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.models.sessions import Booking, Session, WaitlistEntry
from app.schemas.bookings import BookingRead, WaitlistEntryRead
from app.schemas.sessions import SessionDetail
from app.services.pagination import fetch_rows
from app.services.scheduling.session_queries import IS_ACTIVE_BOOKING, is_later_in_series, list_session_reads
from app.services.scoping import get_in_workspace, select_columns_in_workspace
from app.services.team.workspaces import get_time_zone

CustomerConversation = aliased(Conversation)
LATEST_CONVERSATION_ID = (
    select(CustomerConversation.id)
    .where(CustomerConversation.customer_id == Booking.customer_id)
    .order_by(col(CustomerConversation.last_message_at).desc())
    .limit(1)
    .scalar_subquery()
)
BOOKING_COLUMNS = [
    *(getattr(Booking, name) for name in BookingRead.model_fields if name in Booking.model_fields),
    case((col(Customer.deleted_at).is_(None), Customer.name)).label("customer_name"),
    Conversation.platform,
    func.coalesce(Booking.conversation_id, LATEST_CONVERSATION_ID).label("contact_conversation_id"),
]
WAITLIST_COLUMNS: list[Any] = [
    *(getattr(WaitlistEntry, name) for name in WaitlistEntryRead.model_fields if name in WaitlistEntry.model_fields),
    col(Customer.name).label("customer_name"),
]


def list_booking_reads(db: DatabaseSession, *conditions: ColumnElement[bool], workspace_id: UUID) -> list[BookingRead]:
    statement = (
        select_columns_in_workspace(Booking, workspace_id, *BOOKING_COLUMNS)
        .join(Customer, col(Customer.id) == Booking.customer_id)
        .outerjoin(Conversation, col(Conversation.id) == Booking.conversation_id)
        .where(*conditions)
        .order_by(col(Booking.created_at), col(Booking.id))
    )
    return [BookingRead.model_validate(row) for row in fetch_rows(db, statement)]


def get_booking_read(db: DatabaseSession, booking: Booking) -> BookingRead:
    return list_booking_reads(db, col(Booking.id) == booking.id, workspace_id=booking.workspace_id)[0]


def list_session_bookings(db: DatabaseSession, *, workspace_id: UUID, session_id: UUID) -> list[BookingRead]:
    get_in_workspace(db, Session, session_id, workspace_id=workspace_id)
    return list_booking_reads(db, col(Booking.session_id) == session_id, IS_ACTIVE_BOOKING, workspace_id=workspace_id)


def list_waitlist(db: DatabaseSession, session: Session, *, available_seat_count: int) -> list[WaitlistEntryRead]:
    statement = (
        select_columns_in_workspace(WaitlistEntry, session.workspace_id, *WAITLIST_COLUMNS)
        .join(Customer, col(Customer.id) == WaitlistEntry.customer_id)
        .where(col(WaitlistEntry.session_id) == session.id)
        .order_by(col(WaitlistEntry.created_at), col(WaitlistEntry.id))
    )
    return [
        WaitlistEntryRead(**row, fits=1 + row["guest_count"] <= available_seat_count)
        for row in fetch_rows(db, statement)
    ]


def list_weekdays(db: DatabaseSession, instants: Sequence[datetime], *, workspace_id: UUID) -> list[int]:
    zone = get_time_zone(db, workspace_id)
    return sorted({get_local_date(instant, zone).weekday() for instant in instants})


def count_following_bookings(db: DatabaseSession, session: Session, *, customer_ids: Sequence[UUID]) -> dict[UUID, int]:
    """Count the active bookings of each of customer_ids in the later scheduled sessions of the series."""
    if not session.series_id or not customer_ids:
        return {}
    statement = (
        select(Booking.customer_id, func.count())
        .join(Session, col(Session.id) == Booking.session_id)
        .where(is_later_in_series(session), IS_ACTIVE_BOOKING, col(Booking.customer_id).in_(customer_ids))
        .group_by(col(Booking.customer_id))
    )
    return dict(db.exec(statement).all())


def get_session_detail(db: DatabaseSession, *, workspace_id: UUID, session_id: UUID) -> SessionDetail:
    session = get_in_workspace(db, Session, session_id, workspace_id=workspace_id)
    [summary] = list_session_reads(db, col(Session.id) == session_id, workspace_id=workspace_id)
    following_starts = db.exec(select(Session.start).where(is_later_in_series(session))).all()
    bookings = list_session_bookings(db, workspace_id=workspace_id, session_id=session_id)
    customer_ids = [booking.customer_id for booking in bookings]
    return SessionDetail(
        **dict(summary),
        notes=session.notes,
        bookings=bookings,
        waitlist=list_waitlist(db, session, available_seat_count=summary.available_seat_count),
        following_count=len(following_starts),
        following_weekdays=list_weekdays(db, following_starts, workspace_id=workspace_id),
        following_booking_counts=count_following_bookings(db, session, customer_ids=customer_ids),
    )
