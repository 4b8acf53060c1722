import logging
from uuid import UUID

from celery import shared_task

from app.core.database import open_transaction
from app.core.errors import ApiError
from app.core.task_queue import enqueue_task
from app.services.notices import opt_out_replies, queue, sending, settings
from app.workers.periodic import register_periodic_task

logger = logging.getLogger(__name__)


@register_periodic_task(interval_seconds=30)
def enqueue_due_notices() -> None:
    with open_transaction() as db:
        for reply_id in opt_out_replies.list_pending_reply_ids(db):
            enqueue_task(db, "apply_opt_out_reply", str(reply_id))
        queue.queue_daytime_notices(db)
        for customer_id in queue.list_due_customer_ids(db):
            enqueue_task(db, "send_customer_notices", str(customer_id))


@shared_task(name="apply_opt_out_reply")
def apply_opt_out_reply(reply_id: str) -> None:
    with open_transaction() as db:
        opt_out_replies.apply_opt_out_reply(db, UUID(reply_id))


@shared_task(name="send_customer_notices")
def send_customer_notices(customer_id: str) -> None:
    with open_transaction() as db:
        sending.send_due_notices(db, UUID(customer_id))


@register_periodic_task(interval_seconds=5 * 60)
def enqueue_template_checks() -> None:
    with open_transaction() as db:
        for notice_settings in queue.list_active_settings(db):
            enqueue_task(db, "check_notice_templates", str(notice_settings.workspace_id))


@shared_task(name="check_notice_templates")
def check_notice_templates(workspace_id: str) -> None:
    try:
        settings.refresh_template_statuses(UUID(workspace_id))
    except ApiError as error:
        logger.warning("template check of workspace %s failed: %s", workspace_id, error.code)
