"""The status rules of parts and their messages. Callers hold the conversation's row lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.models.conversations import Conversation
from app.models.delivery import FailureCode, MessagePart, PartStatus
from app.models.messages import Message, MessageStatus
from app.services.inbox.threads import save_message_change
from app.services.scoping import get_in_workspace

ACCEPTED_STATUSES = (PartStatus.SENT, PartStatus.DELIVERED, PartStatus.READ)
RECEIVED_STATUSES = (PartStatus.DELIVERED, PartStatus.READ)
SELECT_PARTS = select(MessagePart).filter_by(message_id=bindparam("message_id")).order_by(col(MessagePart.position))


def get_progress(status: PartStatus) -> int:
    return ACCEPTED_STATUSES.index(status) + 1 if status in ACCEPTED_STATUSES else 0


def list_parts(db: DatabaseSession, message_id: UUID) -> Sequence[MessagePart]:
    return db.exec(SELECT_PARTS, params={"message_id": message_id}).all()


def get_message_status(parts: Sequence[MessagePart]) -> MessageStatus:
    """A message is failed if any part is, and otherwise has the status of its least advanced part."""
    if any(part.status == PartStatus.FAILED for part in parts):
        return MessageStatus.FAILED
    status = min((part.status for part in parts), key=get_progress)
    return MessageStatus(status) if status in ACCEPTED_STATUSES else MessageStatus.QUEUED


def is_undelivered(part: MessagePart) -> bool:
    """An unconfirmed part has failed, but may have been delivered."""
    return part.status == PartStatus.FAILED and part.failure_code != FailureCode.UNCONFIRMED


def update_message_status(db: DatabaseSession, conversation: Conversation, message_id: UUID) -> None:
    parts = list_parts(db, message_id)
    message = get_in_workspace(db, Message, message_id, workspace_id=conversation.workspace_id)
    message.status = get_message_status(parts)
    message.failure_code = next((part.failure_code for part in parts if part.failure_code), None)
    message.is_undelivered = all(map(is_undelivered, parts))
    message.external_id = parts[0].external_id
    if db.is_modified(message):
        save_message_change(db, conversation=conversation, message=message)


def advance_part(part: MessagePart, status: PartStatus) -> None:
    """Raise part to an accepted status. It never lowers one."""
    if get_progress(status) > get_progress(part.status):
        part.sqlmodel_update({"status": status, "failure_code": None, "due_at": None})


def fail_part(db: DatabaseSession, conversation: Conversation, part: MessagePart, failure_code: FailureCode) -> None:
    """Fail part and the unsent parts of its message, so that a retry sends them in their order."""
    part.sqlmodel_update({"status": PartStatus.FAILED, "failure_code": failure_code, "due_at": None})
    for other_part in list_parts(db, part.message_id):
        if other_part.status == PartStatus.PENDING and other_part.position > part.position:
            other_part.sqlmodel_update(
                {"status": PartStatus.FAILED, "failure_code": FailureCode.PARTLY_SENT, "due_at": None}
            )
    update_message_status(db, conversation, part.message_id)
