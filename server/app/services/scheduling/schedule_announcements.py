"""Reports scheduling changes in the bell feed and in conversations. A change to a series is reported once."""

from collections import defaultdict
from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlmodel import col

from app.core.database import DatabaseSession
from app.core.text import format_count
from app.core.wall_clock import format_local_time
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.models.notices import NoticeKind
from app.models.notifications import NotificationKind, TargetType
from app.models.sessions import Booking, Session
from app.services.inbox.threads import add_booking_event
from app.services.notices.queue import queue_notices
from app.services.notifications.notifications import NotificationContent, notify_members
from app.services.scheduling.session_queries import IS_ACTIVE_BOOKING
from app.services.scoping import select_in_workspace
from app.services.team.workspaces import get_time_zone


class ScheduleChange(StrEnum):
    BOOKED = "booked"
    BOOKING_MOVED = "bookingMoved"
    BOOKING_CANCELLED = "bookingCancelled"
    SESSION_MOVED = "sessionMoved"
    SESSION_CANCELLED = "sessionCancelled"


BOOKING_NOTIFICATIONS = {
    ScheduleChange.BOOKED: (NotificationKind.BOOKING, "{name} booked"),
    ScheduleChange.BOOKING_MOVED: (NotificationKind.BOOKING, "{name} moved a booking"),
    ScheduleChange.BOOKING_CANCELLED: (NotificationKind.CANCELLATION, "{name} cancelled"),
}
SESSION_NOTIFICATIONS = {
    ScheduleChange.SESSION_MOVED: (NotificationKind.BOOKING, "Session moved"),
    ScheduleChange.SESSION_CANCELLED: (NotificationKind.CANCELLATION, "Session cancelled"),
}
NOTICE_KINDS = {
    ScheduleChange.BOOKED: NoticeKind.CONFIRMATION,
    ScheduleChange.BOOKING_MOVED: NoticeKind.MOVE,
    ScheduleChange.SESSION_MOVED: NoticeKind.MOVE,
    ScheduleChange.SESSION_CANCELLED: NoticeKind.CANCELLATION,
}
THREAD_LABELS = {
    ScheduleChange.BOOKED: "Booked",
    ScheduleChange.BOOKING_MOVED: "Booking moved",
    ScheduleChange.BOOKING_CANCELLED: "Booking cancelled",
    ScheduleChange.SESSION_MOVED: "Session moved",
    ScheduleChange.SESSION_CANCELLED: "Session cancelled",
}


def describe_sessions(db: DatabaseSession, sessions: Sequence[Session], *, guest_count: int = 0) -> str:
    first = sessions[0]
    text = f"{first.title}, {format_local_time(first.start, get_time_zone(db, first.workspace_id))}"
    if len(sessions) > 1:
        text += f" and {format_count(len(sessions) - 1, 'more date')}"
    return f"{text} · +{format_count(guest_count, 'guest')}" if guest_count else text


def notify_session_staff(
    db: DatabaseSession,
    sessions: Sequence[Session],
    *,
    kind: NotificationKind,
    title: str,
    text: str,
    customer_id: UUID | None = None,
    actor_id: UUID | None = None,
) -> None:
    """Notify the admins and the staff of sessions. The notification opens the first session."""
    notify_members(
        db,
        NotificationContent(kind, TargetType.SESSION, sessions[0].id, title, text, customer_id),
        workspace_id=sessions[0].workspace_id,
        member_ids={member_id for session in sessions for member_id in session.staff_ids},
        include_admins=True,
        actor_id=actor_id,
    )


def get_booked_sessions(db: DatabaseSession, bookings: Sequence[Booking]) -> list[Session]:
    sessions = [db.get_one(Session, booking.session_id) for booking in bookings]
    return sorted(sessions, key=lambda session: session.start)


def announce_to_conversation(
    db: DatabaseSession, change: ScheduleChange, bookings: Sequence[Booking], *, actor_id: UUID | None
) -> None:
    """Queue the notice of a change to one customer's bookings, and record it in the conversation they came from."""
    if change in NOTICE_KINDS:
        queue_notices(db, NOTICE_KINDS[change], bookings)
    conversation_id = next((booking.conversation_id for booking in bookings if booking.conversation_id), None)
    if conversation_id is None:
        return
    customer = db.get_one(Customer, bookings[0].customer_id)
    label = THREAD_LABELS[change]
    if db.get_one(Conversation, conversation_id).customer_id != customer.id:
        label += f" for {customer.name}"
    sessions = get_booked_sessions(db, bookings)
    add_booking_event(
        db,
        conversation_id=conversation_id,
        workspace_id=customer.workspace_id,
        text=f"{label}: {describe_sessions(db, sessions, guest_count=bookings[0].guest_count)}",
        session_id=sessions[0].id,
        member_id=actor_id,
    )


def announce_booking_change(
    db: DatabaseSession, change: ScheduleChange, bookings: Sequence[Booking], *, actor_id: UUID | None
) -> None:
    """Announce a change to bookings, which belong to one customer and are in start order."""
    customer = db.get_one(Customer, bookings[0].customer_id)
    sessions = get_booked_sessions(db, bookings)
    kind, title = BOOKING_NOTIFICATIONS[change]
    announce_to_conversation(db, change, bookings, actor_id=actor_id)
    notify_session_staff(
        db,
        sessions,
        kind=kind,
        title=title.format(name=customer.name),
        text=describe_sessions(db, sessions, guest_count=bookings[0].guest_count),
        customer_id=customer.id,
        actor_id=actor_id,
    )


def announce_session_change(
    db: DatabaseSession, change: ScheduleChange, sessions: Sequence[Session], *, actor_id: UUID
) -> None:
    """The caller has called lock_booking_conversations."""
    statement = (
        select_in_workspace(Booking, sessions[0].workspace_id)
        .join(Session)
        .where(col(Session.id).in_([session.id for session in sessions]), IS_ACTIVE_BOOKING)
        .order_by(col(Session.start))
    )
    bookings_by_customer = defaultdict(list)
    for booking in db.exec(statement):
        bookings_by_customer[booking.customer_id].append(booking)
    for bookings in bookings_by_customer.values():
        announce_to_conversation(db, change, bookings, actor_id=actor_id)
    kind, title = SESSION_NOTIFICATIONS[change]
    notify_session_staff(db, sessions, kind=kind, title=title, text=describe_sessions(db, sessions), actor_id=actor_id)
