"""Turns a customer's automatic messages off when they reply STOP, and on when they reply START.

Customers are locked before conversations, so the webhook's transaction only records the reply and a task applies it.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import false
from sqlmodel import col, or_, select

from app.core.database import DatabaseSession
from app.core.task_queue import enqueue_task
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.models.messages import Message, MessageKind
from app.models.notices import OptOutReply
from app.schemas.messages import MessageDetails
from app.services.customers.customer_matching import match_phone, select_customer_columns
from app.services.events import publish_resource_change
from app.services.inbox.threads import add_internal_entry, lock_conversation
from app.services.scoping import get_many_in_workspace

IS_OPTED_OUT_BY_KEYWORD = {"stop": True, "unsubscribe": True, "start": False}


def record_opt_out_reply(db: DatabaseSession, conversation: Conversation, message: Message) -> None:
    """Record an inbound message that is only a keyword. Any other message costs no query."""
    is_opted_out = IS_OPTED_OUT_BY_KEYWORD.get(message.body.strip().rstrip(".!").casefold())
    if is_opted_out is None:
        return
    values: dict[str, Any] = {"is_opted_out": is_opted_out, "sent_at": message.created_at, "is_pending": True}
    reply = db.exec(select(OptOutReply).where(OptOutReply.conversation_id == conversation.id)).first()
    if reply is None:
        reply = OptOutReply(workspace_id=conversation.workspace_id, conversation_id=conversation.id, **values)
    if reply.sent_at <= message.created_at:
        db.add(reply.sqlmodel_update(values))
        enqueue_task(db, "apply_opt_out_reply", str(reply.id))


def list_pending_reply_ids(db: DatabaseSession) -> list[UUID]:
    return list(db.exec(select(OptOutReply.id).where(col(OptOutReply.is_pending))))


def lock_recipients(db: DatabaseSession, conversation: Conversation) -> list[Customer]:
    """Lock the customers whose notices can arrive in conversation: a parent's phone also receives a child's."""
    has_phone = match_phone(conversation.contact_phone) if conversation.contact_phone else false()
    statement = select_customer_columns(conversation.workspace_id, Customer.id).where(
        or_(col(Customer.id) == conversation.customer_id, has_phone)
    )
    customers = get_many_in_workspace(
        db, Customer, db.scalars(statement), workspace_id=conversation.workspace_id, lock=True
    )
    return [customer for customer in customers if customer.deleted_at is None]


def apply_opt_out_reply(db: DatabaseSession, reply_id: UUID) -> None:
    reply = db.get(OptOutReply, reply_id)
    if reply is None:
        return
    customers = lock_recipients(db, db.get_one(Conversation, reply.conversation_id))
    conversation = lock_conversation(db, reply.conversation_id, workspace_id=reply.workspace_id)
    db.refresh(reply)
    if not reply.is_pending:
        return
    reply.is_pending = False
    changed_customers = [customer for customer in customers if customer.is_opted_out != reply.is_opted_out]
    if not changed_customers:
        return
    for customer in changed_customers:
        customer.is_opted_out = reply.is_opted_out
    add_internal_entry(
        db,
        conversation=conversation,
        kind=MessageKind.OPT_OUT_EVENT,
        body=f"The customer turned automatic messages {'off' if reply.is_opted_out else 'on'}",
        details=MessageDetails(),
        member_id=None,
    )
    publish_resource_change(db, reply.workspace_id, "customers")
