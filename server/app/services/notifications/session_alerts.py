"""Alerts a session's staff, or the admins if it has none, shortly before it starts."""

import math
from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, exists, func, or_, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.text import format_count
from app.core.wall_clock import format_time_of_day
from app.models.notifications import NotificationKind, SessionAlert, TargetType
from app.models.sessions import Session
from app.models.workspaces import Member, Workspace
from app.schemas.notifications import SessionAlertRead
from app.schemas.periods import MAX_SESSION_DURATION
from app.services.notifications.notifications import NotificationContent, delete_session_alerts, notify_members
from app.services.scheduling.session_queries import IS_SCHEDULED, has_staff_member, is_future_session
from app.services.scoping import select_in_workspace
from app.services.team.workspaces import get_time_zone

ALERT_LEAD_TIME = timedelta(minutes=30)
# iOS keeps at most 64 scheduled local notifications.
MAX_UPCOMING_ALERT_COUNT = 50


def build_alert(session: Session, *, alert_at: datetime, time_zone: ZoneInfo) -> SessionAlertRead:
    minute_count = math.ceil((session.start - alert_at) / timedelta(minutes=1))
    return SessionAlertRead(
        session_id=session.id,
        alert_at=alert_at,
        title=f"{session.title} starts in {format_count(minute_count, 'minute')}",
        text=" · ".join(filter(None, [format_time_of_day(session.start, time_zone), session.location])),
    )


def list_upcoming_alerts(db: DatabaseSession, *, member: Member) -> list[SessionAlertRead]:
    is_recipient = has_staff_member(member.id)
    if member.is_admin:
        is_recipient = or_(is_recipient, func.cardinality(Session.staff_ids) == 0)
    sessions = db.exec(
        select_in_workspace(Session, member.workspace_id)
        .where(IS_SCHEDULED, is_recipient, Session.start > get_current_time() + ALERT_LEAD_TIME)
        .order_by(col(Session.start))
        .limit(MAX_UPCOMING_ALERT_COUNT)
    )
    time_zone = get_time_zone(db, member.workspace_id)
    return [build_alert(session, alert_at=session.start - ALERT_LEAD_TIME, time_zone=time_zone) for session in sessions]


def claim_due_session(db: DatabaseSession) -> Session | None:
    latest_start = get_current_time() + ALERT_LEAD_TIME
    is_alerted = exists().where(
        col(SessionAlert.session_id) == Session.id, col(SessionAlert.session_start) == Session.start
    )
    return db.exec(
        select(Session)
        .join(Workspace)
        # The bound on end selects the partial index of scheduled sessions.
        .where(is_future_session(), Session.start <= latest_start, Session.end <= latest_start + MAX_SESSION_DURATION)
        .where(~is_alerted, col(Workspace.deleted_at).is_(None))
        .limit(1)
        .with_for_update(of=Session, key_share=True, skip_locked=True)
    ).first()


def send_alert(db: DatabaseSession, session: Session) -> None:
    """Send the alert for the session's current start, replacing the alert for a previous start."""
    record = {
        "id": uuid4(),
        "workspace_id": session.workspace_id,
        "session_id": session.id,
        "session_start": session.start,
    }
    if db.scalar(insert(SessionAlert).values(record).on_conflict_do_nothing().returning(col(SessionAlert.id))) is None:
        return
    delete_session_alerts(db, [session.id], workspace_id=session.workspace_id)
    alert = build_alert(session, alert_at=get_current_time(), time_zone=get_time_zone(db, session.workspace_id))
    notify_members(
        db,
        NotificationContent(
            NotificationKind.SESSION_ALERT, TargetType.SESSION, session.id, title=alert.title, text=alert.text
        ),
        workspace_id=session.workspace_id,
        member_ids=session.staff_ids,
        include_admins=not session.staff_ids,
    )


def send_due_alerts() -> None:
    with open_transaction() as db:
        while session := claim_due_session(db):
            send_alert(db, session)
            db.commit()
