from uuid import UUID

from celery import shared_task

from app.services.outbound import delivery_queue, part_sending, read_receipts
from app.workers.periodic import register_periodic_task


@shared_task(name="deliver_messages")
def deliver_messages(conversation_id: str) -> None:
    part_sending.send_due_parts(UUID(conversation_id))


@shared_task(name="send_read_receipt")
def send_read_receipt(reply_id: str) -> None:
    read_receipts.send_read_receipt(UUID(reply_id))


@register_periodic_task(interval_seconds=2)
def enqueue_due_deliveries() -> None:
    delivery_queue.enqueue_due_deliveries()
