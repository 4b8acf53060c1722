from aiosmtplib import SMTPException
from celery import shared_task

from app.services import login


@shared_task(name="send_login_code", autoretry_for=(SMTPException,), retry_backoff=2, max_retries=3)
def send_login_code(email: str) -> None:
    login.send_login_code(email)
