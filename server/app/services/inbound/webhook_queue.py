"""Stores webhook events and decides when they are due. webhook_processing applies them."""

import hashlib
import json
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, or_, select, update

from app.core.advisory_locks import create_lock_key
from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.errors import ApiError
from app.core.task_queue import WEBHOOK_QUEUE, count_queued_tasks, enqueue_task
from app.integrations.meta.envelopes import WebhookItem, split_webhook
from app.integrations.meta.json_values import SHAPE_ERRORS
from app.models.connections import ChannelConnection
from app.models.webhooks import WebhookEvent
from app.services.scoping import is_in_array

# Meta repeats a webhook for up to 7 days.
RETENTION = timedelta(days=7)
MAX_THREADS_PER_TASK = 20
MAX_THREADS_PER_SWEEP = 2000
# With a longer queue, most due events have a task in it, and a sweep would add to the backlog by repeating them.
MAX_QUEUED_TASKS_FOR_SWEEP = 100
DELETION_BATCH_SIZE = 5000

INSERT_EVENTS = insert(WebhookEvent).on_conflict_do_nothing().returning(col(WebhookEvent.thread_key))
RESUME_EVENTS = (
    update(WebhookEvent)
    .where(is_in_array(WebhookEvent.awaited_id, "awaited_ids"))
    .values(due_at=bindparam("current_time"))
    .returning(col(WebhookEvent.thread_key))
)


@dataclass(frozen=True)
class Deferral:
    """Asks for an event to be applied again once the message or contact with awaited_id exists, or at due_at."""

    awaited_id: str
    due_at: datetime | None = None


def enqueue_threads(db: DatabaseSession, thread_keys: Iterable[int]) -> None:
    keys = [str(key) for key in dict.fromkeys(thread_keys)]
    for index in range(0, len(keys), MAX_THREADS_PER_TASK):
        enqueue_task(db, "process_webhook_events", *keys[index : index + MAX_THREADS_PER_TASK], queue=WEBHOOK_QUEUE)


def build_event_row(item: WebhookItem, received_at: datetime) -> dict[str, Any]:
    payload = json.dumps(item.payload, sort_keys=True)
    return {
        "id": uuid4(),
        "created_at": received_at,
        "due_at": received_at,
        "digest": hashlib.sha256(f"{item.platform}/{item.account_id}/{payload}".encode()).digest(),
        "platform": item.platform,
        "account_id": item.account_id,
        "thread_key": create_lock_key(item.platform, item.account_id, item.contact_id),
        "payload": payload,
    }


def store_webhook(db: DatabaseSession, body: bytes) -> None:
    """Store each item of an authenticated body, except those that were received before."""
    try:
        items = list(split_webhook(json.loads(body.decode(errors="replace"))))
    except (*SHAPE_ERRORS, RecursionError) as error:
        raise ApiError("the body is not a JSON object") from error
    if not items:
        return
    received_at = get_current_time()
    enqueue_threads(db, db.connection().scalars(INSERT_EVENTS, [build_event_row(item, received_at) for item in items]))


def resume_deferred_events(db: DatabaseSession, *awaited_ids: str) -> None:
    """Make the events that await these message or contact ids due. The caller holds the conversation's lock."""
    params = {"awaited_ids": list(awaited_ids), "current_time": get_current_time()}
    enqueue_threads(db, db.connection().scalars(RESUME_EVENTS, params))


def enqueue_due_events() -> None:
    """Enqueue the events whose retry is due, or whose task the broker or a worker lost."""
    if count_queued_tasks(WEBHOOK_QUEUE) > MAX_QUEUED_TASKS_FOR_SWEEP:
        return
    statement = select(WebhookEvent.thread_key).where(col(WebhookEvent.due_at) <= get_current_time())
    with open_transaction() as db:
        enqueue_threads(db, db.exec(statement.distinct().limit(MAX_THREADS_PER_SWEEP)))


def erase_contact_events(db: DatabaseSession, *, connection: ChannelConnection, contact_ids: Iterable[str]) -> None:
    """Erase the payloads of a contact's deferred and failing events. One that has just arrived is still applied."""
    thread_keys = [
        create_lock_key(connection.platform, connection.external_account_id, contact_id) for contact_id in contact_ids
    ]
    db.exec(
        update(WebhookEvent)
        .where(col(WebhookEvent.thread_key).in_(thread_keys), col(WebhookEvent.payload).is_not(None))
        .where(or_(col(WebhookEvent.due_at).is_(None), col(WebhookEvent.attempt_count) > 0))
        .values(payload=None, due_at=None, awaited_id=None)
    )


def delete_expired_events() -> None:
    """Delete the events older than RETENTION, except those that are still due."""
    expired_ids = (
        select(WebhookEvent.id)
        .where(WebhookEvent.created_at < get_current_time() - RETENTION, col(WebhookEvent.due_at).is_(None))
        .limit(DELETION_BATCH_SIZE)
    )
    deleted_count = DELETION_BATCH_SIZE
    while deleted_count == DELETION_BATCH_SIZE:
        with open_transaction() as db:
            deleted_count = db.exec(delete(WebhookEvent).where(col(WebhookEvent.id).in_(expired_ids))).rowcount
