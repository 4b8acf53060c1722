"""Decides whether a due notice still tells the customer something true and new."""

from typing import NamedTuple

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.messages import Direction, Message, MessageStatus
from app.models.notices import CustomerNotice, NoticeKind, NoticeStatus
from app.models.sessions import Booking, BookingSource, BookingStatus, Session, SessionStatus


class DueNotice(NamedTuple):
    notice: CustomerNotice
    booking: Booking
    session: Session


def has_manual_confirmation(db: DatabaseSession, booking: Booking) -> bool:
    """Whether a member has written in the booking's conversation since booking from it."""
    if booking.source != BookingSource.CONVERSATION:
        return False
    statement = select(Message.id).where(
        Message.conversation_id == booking.conversation_id,
        Message.created_at >= booking.created_at,
        Message.direction == Direction.OUT,
        Message.status != MessageStatus.FAILED,
        col(Message.sender_member_id).is_not(None),
        col(Message.scheduled_at).is_(None),
    )
    return db.exec(statement.limit(1)).first() is not None


def is_current_time_announced(db: DatabaseSession, booking: Booking, session: Session) -> bool:
    """Whether the booking's latest message already states its present session and time."""
    statement = (
        select(CustomerNotice)
        .where(CustomerNotice.booking_id == booking.id, CustomerNotice.status == NoticeStatus.SENT)
        .order_by(col(CustomerNotice.updated_at).desc())
    )
    notice = db.exec(statement.limit(1)).first()
    return notice is not None and (notice.announced_session_id, notice.announced_start) == (session.id, session.start)


def is_notice_relevant(db: DatabaseSession, due_notice: DueNotice) -> bool:
    notice, booking, session = due_notice
    if booking.status != BookingStatus.BOOKED or session.start <= get_current_time():
        return False
    if (notice.kind == NoticeKind.CANCELLATION) != (session.status == SessionStatus.CANCELLED):
        return False
    match notice.kind:
        case NoticeKind.CONFIRMATION:
            return not has_manual_confirmation(db, booking)
        case NoticeKind.MOVE:
            return not is_current_time_announced(db, booking, session)
        case NoticeKind.REMINDER:
            return notice.announced_start == session.start
        case NoticeKind.CANCELLATION:
            return True
