from aiosmtplib import SMTPException
from celery import shared_task

from app.core.database import open_transaction
from app.services.accounts import auth_sessions, login
from app.workers.periodic import register_periodic_task


@shared_task(name="send_login_code", autoretry_for=(SMTPException,), retry_backoff=2, max_retries=3)
def send_login_code(email: str) -> None:
    login.send_login_code(email)


@register_periodic_task(interval_seconds=3600)
def delete_expired_credentials() -> None:
    with open_transaction() as db:
        auth_sessions.delete_expired_credentials(db)
