"""Decides whether a due notice still tells the customer something true and new."""

from typing import NamedTuple

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.notices import CustomerNotice, NoticeKind, NoticeStatus
from app.models.sessions import AttendanceStatus, Booking, BookingStatus, Session, SessionStatus
from app.services.notices.manual_confirmations import has_manual_confirmation
from app.services.notices.queue import MIN_REMINDER_GAP


class DueNotice(NamedTuple):
    notice: CustomerNotice
    booking: Booking
    session: Session


def find_current_announcement(db: DatabaseSession, booking: Booking, session: Session) -> CustomerNotice | None:
    """Return the booking's latest sent notice, if it states the booking's present session and time."""
    statement = (
        select(CustomerNotice)
        .where(CustomerNotice.booking_id == booking.id, CustomerNotice.status == NoticeStatus.SENT)
        .order_by(col(CustomerNotice.updated_at).desc())
    )
    notice = db.exec(statement.limit(1)).first()
    if notice and (notice.announced_session_id, notice.announced_start) == (session.id, session.start):
        return notice
    return None


def is_notice_relevant(db: DatabaseSession, due_notice: DueNotice) -> bool:
    notice, booking, session = due_notice
    if booking.status != BookingStatus.BOOKED or session.start <= get_current_time():
        return False
    if (notice.kind == NoticeKind.CANCELLATION) != (session.status == SessionStatus.CANCELLED):
        return False
    if notice.kind == NoticeKind.CANCELLATION:
        return True
    # The customer has already arrived.
    if booking.attendance == AttendanceStatus.CHECKED_IN:
        return False
    announcement = find_current_announcement(db, booking, session)
    if notice.kind == NoticeKind.REMINDER:
        is_recently_announced = announcement and announcement.updated_at > get_current_time() - MIN_REMINDER_GAP
        return notice.announced_start == session.start and not is_recently_announced
    if notice.kind == NoticeKind.CONFIRMATION and has_manual_confirmation(db, booking, session):
        return False
    return announcement is None
