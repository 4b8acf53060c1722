from datetime import timedelta

from sqlmodel import col, delete, func

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.models.notifications import Notification
from app.models.workspaces import Member
from app.schemas.base import Page
from app.schemas.notifications import NotificationRead
from app.services.notifications.notifications import NOTIFICATION_COLUMNS
from app.services.pagination import PageRequest, fetch_page
from app.services.scoping import select_columns_in_workspace

RETENTION_PERIOD = timedelta(days=90)


def list_notifications(db: DatabaseSession, *, member: Member, page: PageRequest) -> Page[NotificationRead]:
    statement = select_columns_in_workspace(Notification, member.workspace_id, *NOTIFICATION_COLUMNS).where(
        col(Notification.member_id) == member.id
    )
    sort_columns = (Notification.created_at, Notification.id)
    rows, next_cursor = fetch_page(db, statement, page, sort_columns=sort_columns, descending=True)
    return Page(items=[NotificationRead.model_validate(row) for row in rows], next_cursor=next_cursor)


def count_unread_notifications(db: DatabaseSession, *, member: Member) -> int:
    statement = select_columns_in_workspace(Notification, member.workspace_id, func.count()).where(
        col(Notification.member_id) == member.id, ~col(Notification.read)
    )
    return db.scalar(statement) or 0


def delete_old_notifications() -> None:
    with open_transaction() as db:
        db.exec(delete(Notification).where(col(Notification.created_at) < get_current_time() - RETENTION_PERIOD))
