from functools import cache
from typing import Any

from celery import Celery

from app.core.database import DatabaseSession
from app.core.redis import REDIS_TIMEOUT_OPTIONS, build_redis_key
from app.core.settings import get_settings

DEFAULT_QUEUE = "default"
WEBHOOK_QUEUE = "webhooks"


@cache
def get_celery_app() -> Celery:
    celery_app = Celery("foyer", broker=get_settings().redis_url)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": build_redis_key(""),
            "max_retries": 1,
            # With it, kombu 5.7 crashes a worker that loses Redis while it holds an unacknowledged task.
            "ack_emulation": False,
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_queues={DEFAULT_QUEUE: {}, WEBHOOK_QUEUE: {"exchange": WEBHOOK_QUEUE, "routing_key": WEBHOOK_QUEUE}},
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
    )
    return celery_app


def send_task(name: str, *args: str, queue: str = DEFAULT_QUEUE) -> None:
    get_celery_app().send_task(name, args=args, queue=queue)


def count_queued_tasks(queue: str) -> int:
    with get_celery_app().connection_for_read() as connection:
        channel: Any = connection.default_channel
        return int(channel.queue_declare(queue).message_count)


def enqueue_task(db: DatabaseSession, name: str, *args: str, queue: str = DEFAULT_QUEUE) -> None:
    """Send the task after db commits. The broker can lose it, so work that must happen also needs a periodic task."""
    db.call_after_commit(lambda: send_task(name, *args, queue=queue))
