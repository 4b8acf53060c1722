"""Gives the bell feed all five kinds of notification, each dated like the event that it reports."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.models.notifications import Notification, NotificationKind, TargetType
from app.models.sessions import Booking, Session
from app.schemas.bookings import SeriesScope
from app.services.notifications.session_alerts import ALERT_LEAD_TIME, build_alert
from app.services.scheduling.booking_updates import cancel_booking
from app.services.scheduling.session_queries import has_staff_member, is_future_session
from dev.seed.team import SeededTeam

UNREAD_AGE = timedelta(hours=1)
AGES_BY_KIND = {
    NotificationKind.MENTION: timedelta(minutes=25),
    NotificationKind.BOOKING: timedelta(minutes=40),
    NotificationKind.CANCELLATION: timedelta(hours=3),
}


def cancel_next_booking(db: DatabaseSession, team: SeededTeam, customer: Customer) -> None:
    statement = select(Booking).join(Session).where(Booking.customer_id == customer.id, is_future_session())
    booking = db.exec(statement.order_by(col(Session.start)).limit(1)).one()
    cancel_booking(db, member=team.staff, booking_id=booking.id, scope=SeriesScope.THIS)


def add_latest_alert(db: DatabaseSession, team: SeededTeam) -> None:
    statement = select(Session).where(has_staff_member(team.owner.id), Session.start <= get_current_time())
    session = db.exec(statement.order_by(col(Session.start).desc()).limit(1)).one()
    alert = build_alert(session, alert_at=session.start - ALERT_LEAD_TIME, time_zone=ZoneInfo(team.workspace.time_zone))
    db.add(
        Notification(
            workspace_id=team.workspace.id,
            member_id=team.owner.id,
            kind=NotificationKind.SESSION_ALERT,
            target_type=TargetType.SESSION,
            target_id=session.id,
            title=alert.title,
            text=alert.text,
            created_at=alert.alert_at,
        )
    )


def seed_notifications(db: DatabaseSession, team: SeededTeam, customers: dict[str, Customer]) -> None:
    """Runs last, because it backdates the notifications that the other seeders caused."""
    cancel_next_booking(db, team, customers["Hana Sato"])
    add_latest_alert(db, team)
    # Message notifications are created when the transaction commits.
    db.commit()
    current_time = get_current_time()
    inbound_times = dict(db.exec(select(Conversation.id, Conversation.last_inbound_at)).all())
    for notification in db.exec(select(Notification)).all():
        if notification.kind in AGES_BY_KIND:
            notification.created_at = current_time - AGES_BY_KIND[notification.kind]
        elif inbound_time := inbound_times.get(notification.target_id):
            notification.created_at = inbound_time
        notification.read = current_time - notification.created_at > UNREAD_AGE
