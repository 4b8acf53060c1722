"""Links a conversation to the customer that its contact matches."""

from datetime import datetime
from uuid import UUID

from app.core.database import DatabaseSession
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.services.customers.customer_matching import find_matching_customer_id
from app.services.inbox.threads import save_conversation_change


def find_contact_customer_id(db: DatabaseSession, conversation: Conversation) -> UUID | None:
    return find_matching_customer_id(
        db,
        workspace_id=conversation.workspace_id,
        platform=conversation.platform,
        external_id=conversation.external_thread_id,
        phone=conversation.contact_phone,
        username=conversation.contact_username,
    )


def link_matching_customer(db: DatabaseSession, conversation: Conversation) -> None:
    conversation.customer_id = conversation.customer_id or find_contact_customer_id(db, conversation)


def find_erasure_time(db: DatabaseSession, conversation: Conversation) -> datetime | None:
    """Return when the linked customer was deleted, or None if there is no such customer."""
    # The deletion empties search_tokens, which saves the query for other conversations.
    if conversation.customer_id is None or conversation.search_tokens:
        return None
    return db.get_one(Customer, conversation.customer_id).deleted_at


def unlink_deleted_customer(db: DatabaseSession, conversation: Conversation, *, phone: str | None) -> None:
    """Treat the contact of an erased conversation as a new sender with phone, which is E.164."""
    conversation.sqlmodel_update({"customer_id": None, "contact_phone": phone})
    link_matching_customer(db, conversation)
    save_conversation_change(db, conversation)
