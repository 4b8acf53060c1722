"""Records which notices are due. Whether one is still needed is decided when it is sent."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, exists, func, or_, select, update

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.integrations.meta.templates import APPROVED_STATUS
from app.models.connections import ChannelConnection, ConnectionStatus
from app.models.notices import CustomerNotice, NoticeKind, NoticeSettings, NoticeStatus, UnreachableReason
from app.models.sessions import Booking, BookingSource, Session
from app.models.workspaces import Workspace
from app.services.events import publish_resource_change
from app.services.notices.quiet_hours import get_reminder_horizon, is_quiet_time
from app.services.notices.unreached import UNREACHED_TAG
from app.services.scheduling.session_queries import IS_ACTIVE_BOOKING, is_future_session
from app.services.scoping import is_in_workspace, select_in_workspace
from app.services.team.workspaces import get_time_zone

# Changes within this time become one message, and a mistake can be undone before the customer hears of it.
BATCH_DELAY = timedelta(minutes=2)
# Staff who book from a conversation have this long to send their own confirmation.
MANUAL_CONFIRMATION_DELAY = timedelta(minutes=10)
# A reminder that would follow a booking or move sooner than this is omitted.
MIN_REMINDER_GAP = timedelta(hours=1)
# These end without a change to the customer, so the notice is queued again.
TEMPORARY_REASONS = (UnreachableReason.TEMPLATE_NOT_APPROVED, UnreachableReason.CHANNEL_DISCONNECTED)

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


def queue_reminders(db: DatabaseSession, settings: NoticeSettings, zone: ZoneInfo) -> None:
    """Queue one reminder per booking and start time, except for a booking that was made or moved recently."""
    current_time = get_current_time()
    lead_time = timedelta(hours=settings.reminder_lead_hours)
    horizon = get_reminder_horizon(current_time, lead_time, zone)
    cutoff_time = func.least(col(Session.start) - (lead_time + MIN_REMINDER_GAP), current_time - MIN_REMINDER_GAP)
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
        .where(Session.start < horizon, col(Booking.created_at) < cutoff_time)
        .where(IS_ACTIVE_BOOKING, ~is_already_informed)
    )
    values = {"workspace_id": settings.workspace_id, "kind": NoticeKind.REMINDER, "due_at": current_time}
    rows = [{**values, "booking_id": booking_id, "announced_start": start} for booking_id, start in db.exec(statement)]
    if rows:
        db.connection().execute(insert(CustomerNotice).on_conflict_do_nothing(), rows)


def requeue_blocked_notices(db: DatabaseSession, settings: NoticeSettings) -> None:
    """Queue the notices again that waited for an approval or a reconnection which has now happened."""
    if db.get_one(ChannelConnection, settings.connection_id).status != ConnectionStatus.CONNECTED:
        return
    approved_kinds = [kind for kind, status in settings.template_statuses.items() if status == APPROVED_STATUS]
    statement = update(CustomerNotice).where(
        is_in_workspace(CustomerNotice, settings.workspace_id),
        col(CustomerNotice.status) == NoticeStatus.UNREACHABLE,
        col(CustomerNotice.unreachable_reason).in_(TEMPORARY_REASONS),
        col(CustomerNotice.kind).in_(approved_kinds),
    )
    if db.exec(statement.values(status=NoticeStatus.PENDING, unreachable_reason=None)).rowcount:
        publish_resource_change(db, settings.workspace_id, UNREACHED_TAG)


def queue_daytime_notices(db: DatabaseSession) -> None:
    """Queue the notices that wait for the end of the quiet hours: reminders, and those that were blocked."""
    for settings in list_active_settings(db):
        zone = get_time_zone(db, settings.workspace_id)
        if is_quiet_time(get_current_time(), zone):
            continue
        requeue_blocked_notices(db, settings)
        if NoticeKind.REMINDER in settings.enabled_kinds:
            queue_reminders(db, settings, zone)


def list_due_customer_ids(db: DatabaseSession) -> list[UUID]:
    statement = select(Booking.customer_id).join(CustomerNotice).distinct()
    return list(db.exec(statement.where(IS_PENDING, CustomerNotice.due_at <= get_current_time())))
