import logging
from uuid import UUID

from aiosmtplib import SMTPException
from celery import shared_task

from app.core.database import open_transaction
from app.core.errors import ApiError
from app.core.task_queue import enqueue_task
from app.services.connections import connection_checks, connection_mails
from app.workers.periodic import register_periodic_task

logger = logging.getLogger(__name__)


@register_periodic_task(interval_seconds=30 * 60)
def check_connections() -> None:
    with open_transaction() as db:
        for connection_id in connection_checks.list_connected_ids(db):
            enqueue_task(db, "check_connection", str(connection_id))


@shared_task(name="check_connection")
def check_connection(connection_id: str) -> None:
    try:
        connection_checks.check_connection(UUID(connection_id))
    except ApiError as error:
        logger.warning("check of connection %s failed: %s", connection_id, error.code)


@shared_task(name="send_connection_mail", autoretry_for=(SMTPException,), retry_backoff=10, max_retries=5)
def send_connection_mail(connection_id: str) -> None:
    connection_mails.send_connection_mail(UUID(connection_id))
