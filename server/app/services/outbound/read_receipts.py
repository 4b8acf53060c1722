"""Tells the customer that their messages were read, once a member replies.

Opening a conversation sends nothing, so that staff can read a message and leave it for later.
"""

import logging
from uuid import UUID

from sqlmodel import col

from app.core.database import DatabaseSession, open_transaction
from app.core.task_queue import enqueue_task
from app.integrations.meta import senders
from app.integrations.meta.graph import GraphCallError
from app.models.connections import ChannelConnection
from app.models.conversations import Conversation
from app.models.messages import Direction, Message
from app.services.connections.connections import ChannelDisconnectedError, get_access_token
from app.services.inbox.thread_changes import find_last_message

logger = logging.getLogger(__name__)


def enqueue_read_receipt(db: DatabaseSession, reply: Message) -> None:
    enqueue_task(db, "send_read_receipt", str(reply.id))


def send_read_receipt(reply_id: UUID) -> None:
    """Acknowledge the messages before the reply. A failure is not retried, since the next receipt covers them too."""
    with open_transaction() as db:
        reply = db.get_one(Message, reply_id)
        conversation = db.get_one(Conversation, reply.conversation_id)
        connection = db.get_one(ChannelConnection, conversation.connection_id)
        is_answered = (col(Message.direction) == Direction.IN) & (col(Message.sequence) < reply.sequence)
        row = find_last_message(db, conversation, is_answered)
        external_id = db.get_one(Message, row["id"]).external_id if row else None
    if external_id is None:
        return
    try:
        account = senders.Account(connection.platform, connection.external_account_id, get_access_token(connection))
        senders.send_read_receipt(account, recipient_id=conversation.external_thread_id, message_id=external_id)
    except (ChannelDisconnectedError, GraphCallError) as error:
        logger.warning("read receipt for reply %s failed: %s", reply_id, error)
