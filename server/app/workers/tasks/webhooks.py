from uuid import UUID

from celery import shared_task

from app.core.task_queue import WEBHOOK_QUEUE
from app.services.inbound import contact_profiles, media_downloads, webhook_processing, webhook_queue
from app.workers.periodic import register_periodic_task


@shared_task(name="process_webhook_events")
def process_webhook_events(*thread_keys: str) -> None:
    for thread_key in thread_keys:
        webhook_processing.process_thread_events(int(thread_key))


@register_periodic_task(interval_seconds=3, queue=WEBHOOK_QUEUE)
def enqueue_due_webhook_events() -> None:
    webhook_queue.enqueue_due_events()


@register_periodic_task(interval_seconds=10 * 60)
def delete_expired_webhook_events() -> None:
    webhook_queue.delete_expired_events()


@shared_task(name="download_media")
def download_media(download_id: str) -> None:
    media_downloads.download_media(UUID(download_id))


@register_periodic_task(interval_seconds=10)
def enqueue_due_media_downloads() -> None:
    media_downloads.enqueue_due_downloads()


@shared_task(name="fetch_contact_profile")
def fetch_contact_profile(conversation_id: str) -> None:
    contact_profiles.fetch_contact_profile(UUID(conversation_id))
