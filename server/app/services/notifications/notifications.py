"""Creates and clears the entries of the bell feed."""

from collections.abc import Collection, Iterable
from dataclasses import asdict, dataclass, fields, replace
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, or_, update

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.notifications import UNREAD_MESSAGE_CONDITION, Notification, NotificationKind, TargetType
from app.models.workspaces import ADMIN_ROLES, Member
from app.schemas.base import ResourceChangeEvent
from app.schemas.notifications import NotificationNewEvent, NotificationRead
from app.services.events import publish_to_member
from app.services.pagination import fetch_rows
from app.services.scoping import WORKSPACE_ID, is_in_workspace, select_columns_in_workspace

MAX_TEXT_LENGTH = 200
NOTIFICATION_COLUMNS = [getattr(Notification, name) for name in NotificationRead.model_fields]


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    target_type: TargetType
    target_id: UUID
    title: str
    text: str
    customer_id: UUID | None = None
    message_id: UUID | None = None


SELECT_ACTIVE_MEMBERS = (
    select_columns_in_workspace(Member, WORKSPACE_ID, Member.id, Member.role, Member.muted_notification_kinds)
    .where(col(Member.removed_at).is_(None))
    .order_by(col(Member.id))
)
INSERT_NOTIFICATIONS = insert(Notification)
REPLACED_COLUMN_NAMES = [*(field.name for field in fields(NotificationContent)), "created_at", "updated_at"]
UPSERT_NOTIFICATIONS = INSERT_NOTIFICATIONS.on_conflict_do_update(
    index_elements=["target_id", "member_id"],
    index_where=UNREAD_MESSAGE_CONDITION,
    set_={name: INSERT_NOTIFICATIONS.excluded[name] for name in REPLACED_COLUMN_NAMES},
).returning(col(Notification.member_id), *NOTIFICATION_COLUMNS)


def notify_members(
    db: DatabaseSession,
    content: NotificationContent,
    *,
    workspace_id: UUID,
    member_ids: Collection[UUID] | None,
    include_admins: bool = False,
    actor_id: UUID | None = None,
) -> None:
    """Notify member_ids (None means every member), except actor_id, removed members and those who muted the kind.

    A message notification replaces the member's unread one for the same conversation.
    """
    recipient_ids = [
        member["id"]
        for member in fetch_rows(db, SELECT_ACTIVE_MEMBERS, workspace_id=workspace_id)
        if (member_ids is None or member["id"] in member_ids or (include_admins and member["role"] in ADMIN_ROLES))
        and member["id"] != actor_id
        and content.kind not in member["muted_notification_kinds"]
    ]
    if not recipient_ids:
        return
    current_time = get_current_time()
    content = replace(content, text=content.text[:MAX_TEXT_LENGTH])
    values = {**asdict(content), "read": False, "created_at": current_time, "updated_at": current_time}
    rows = [
        {**values, "id": uuid4(), "workspace_id": workspace_id, "member_id": member_id} for member_id in recipient_ids
    ]
    for row in db.connection().execute(UPSERT_NOTIFICATIONS, rows):
        publish_to_member(db, row.member_id, NotificationNewEvent(notification=NotificationRead.model_validate(row)))


def publish_feed_changes(db: DatabaseSession, member_ids: Iterable[UUID]) -> None:
    for member_id in set(member_ids):
        publish_to_member(db, member_id, ResourceChangeEvent(tags=["notifications"]))


def mark_notifications_read(db: DatabaseSession, *conditions: ColumnElement[bool], workspace_id: UUID) -> None:
    statement = (
        update(Notification)
        .where(is_in_workspace(Notification, workspace_id), ~col(Notification.read), *conditions)
        .values(read=True)
        .returning(col(Notification.member_id))
    )
    publish_feed_changes(db, db.connection().scalars(statement))


def mark_own_notifications_read(db: DatabaseSession, *conditions: ColumnElement[bool], member: Member) -> None:
    mark_notifications_read(db, col(Notification.member_id) == member.id, *conditions, workspace_id=member.workspace_id)


def mark_target_read(db: DatabaseSession, *, member: Member, target_id: UUID) -> None:
    """Clear member's notifications for a target that member has opened, and everyone's message notifications for it."""
    is_cleared = or_(col(Notification.member_id) == member.id, col(Notification.kind) == NotificationKind.MESSAGE)
    mark_notifications_read(db, col(Notification.target_id) == target_id, is_cleared, workspace_id=member.workspace_id)


def delete_notifications(db: DatabaseSession, *conditions: ColumnElement[bool], workspace_id: UUID) -> None:
    statement = (
        delete(Notification)
        .where(is_in_workspace(Notification, workspace_id), *conditions)
        .returning(col(Notification.member_id))
    )
    publish_feed_changes(db, db.connection().scalars(statement))


def delete_session_alerts(db: DatabaseSession, session_ids: Collection[UUID], *, workspace_id: UUID) -> None:
    is_alert = col(Notification.kind) == NotificationKind.SESSION_ALERT
    delete_notifications(db, is_alert, col(Notification.target_id).in_(session_ids), workspace_id=workspace_id)
