from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col

from app.api.dependencies import CurrentMember, DatabaseSession, Pagination
from app.models.notifications import Notification
from app.schemas.base import Page
from app.schemas.notifications import NotificationRead, SessionAlertRead, UnreadNotificationCount
from app.services.notifications import notification_feed, notifications, session_alerts
from app.services.scoping import get_in_workspace

router = APIRouter()


@router.get("/notifications", tags=["notifications"])
def list_notifications(page: Pagination, member: CurrentMember, db: DatabaseSession) -> Page[NotificationRead]:
    return notification_feed.list_notifications(db, member=member, page=page)


@router.get("/notifications/unread-count", tags=["notifications"])
def count_unread_notifications(member: CurrentMember, db: DatabaseSession) -> UnreadNotificationCount:
    return UnreadNotificationCount(count=notification_feed.count_unread_notifications(db, member=member))


@router.post("/notifications/read", status_code=204, tags=["notifications"])
def mark_all_notifications_read(member: CurrentMember, db: DatabaseSession) -> None:
    notifications.mark_own_notifications_read(db, member=member)


@router.post("/notifications/{notification_id}/read", status_code=204, tags=["notifications"])
def mark_notification_read(notification_id: UUID, member: CurrentMember, db: DatabaseSession) -> None:
    notification = get_in_workspace(db, Notification, notification_id, workspace_id=member.workspace_id)
    notifications.mark_own_notifications_read(db, col(Notification.id) == notification.id, member=member)


@router.get("/session-alerts", tags=["sessionAlerts"])
def list_session_alerts(member: CurrentMember, db: DatabaseSession) -> Page[SessionAlertRead]:
    """Lists the member's next alerts, which the app schedules as local notifications."""
    return Page(items=session_alerts.list_upcoming_alerts(db, member=member))
