"""Records which notices are due. Whether one is still needed is decided when it is sent."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, exists, or_, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.notices import CustomerNotice, NoticeKind, NoticeSettings, NoticeStatus
from app.models.sessions import Booking, BookingSource, Session
from app.models.workspaces import Workspace
from app.services.scheduling.session_queries import IS_ACTIVE_BOOKING, is_future_session
from app.services.scoping import is_in_workspace, select_in_workspace

# Changes within this time become one message, and a mistake can be undone before the customer hears of it.
BATCH_DELAY = timedelta(minutes=2)
# Staff who book from a conversation have this long to send their own confirmation.
MANUAL_CONFIRMATION_DELAY = timedelta(minutes=10)
# A reminder that would follow a booking or move sooner than this is omitted.
MIN_REMINDER_GAP = timedelta(hours=1)

IS_PENDING = col(CustomerNotice.status) == NoticeStatus.PENDING


def find_settings(db: DatabaseSession, workspace_id: UUID) -> NoticeSettings | None:
    return db.exec(select_in_workspace(NoticeSettings, workspace_id)).first()


def list_active_settings(db: DatabaseSession) -> list[NoticeSettings]:
    statement = select(NoticeSettings).join(Workspace).where(col(Workspace.deleted_at).is_(None))
    return [settings for settings in db.exec(statement) if settings.enabled_kinds]


def queue_notices(db: DatabaseSession, kind: NoticeKind, bookings: Sequence[Booking]) -> None:
    """Queue a notice for each of bookings, which share a workspace, if that workspace sends this kind."""
    settings = find_settings(db, bookings[0].workspace_id)
    if settings is None or kind not in settings.enabled_kinds:
        return
    is_manual = kind == NoticeKind.CONFIRMATION and bookings[0].source == BookingSource.CONVERSATION
    due_at = get_current_time() + (MANUAL_CONFIRMATION_DELAY if is_manual else BATCH_DELAY)
    db.add_all(
        CustomerNotice(workspace_id=booking.workspace_id, booking_id=booking.id, kind=kind, due_at=due_at)
        for booking in bookings
    )


def queue_reminders(db: DatabaseSession, settings: NoticeSettings) -> None:
    """Queue one reminder per booking and start time, except for a booking that was made or moved recently."""
    current_time = get_current_time()
    lead_time = timedelta(hours=settings.reminder_lead_hours)
    cutoff_time = col(Session.start) - (lead_time + MIN_REMINDER_GAP)
    is_reminder = col(CustomerNotice.kind) == NoticeKind.REMINDER
    is_already_informed = exists().where(
        col(CustomerNotice.booking_id) == Booking.id,
        or_(
            is_reminder & (col(CustomerNotice.announced_start) == Session.start),
            ~is_reminder & (col(CustomerNotice.created_at) > cutoff_time),
        ),
    )
    statement = (
        select(Booking.id, Session.start)
        .join(Session)
        .where(is_in_workspace(Session, settings.workspace_id), is_future_session())
        .where(Session.start <= current_time + lead_time, col(Booking.created_at) < cutoff_time)
        .where(IS_ACTIVE_BOOKING, ~is_already_informed)
    )
    values = {"workspace_id": settings.workspace_id, "kind": NoticeKind.REMINDER, "due_at": current_time}
    rows = [{**values, "booking_id": booking_id, "announced_start": start} for booking_id, start in db.exec(statement)]
    if rows:
        db.connection().execute(insert(CustomerNotice).on_conflict_do_nothing(), rows)


def queue_due_reminders(db: DatabaseSession) -> None:
    for settings in list_active_settings(db):
        if NoticeKind.REMINDER in settings.enabled_kinds:
            queue_reminders(db, settings)


def list_due_customer_ids(db: DatabaseSession) -> list[UUID]:
    statement = select(Booking.customer_id).join(CustomerNotice).distinct()
    return list(db.exec(statement.where(IS_PENDING, CustomerNotice.due_at <= get_current_time())))
