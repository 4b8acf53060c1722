from app.services.notifications import notification_feed, session_alerts, waiting_emails
from app.workers.periodic import register_periodic_task


@register_periodic_task(interval_seconds=20)
def send_session_alerts() -> None:
    session_alerts.send_due_alerts()


@register_periodic_task(interval_seconds=60)
def send_waiting_emails() -> None:
    waiting_emails.send_due_emails()


@register_periodic_task(interval_seconds=3600)
def delete_old_notifications() -> None:
    notification_feed.delete_old_notifications()
