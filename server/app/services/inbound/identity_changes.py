"""Follows a WhatsApp contact to a new number or user id."""

from sqlmodel import col, delete

from app.core.database import DatabaseSession
from app.integrations.meta.events import Contact, IdentityChangeEvent
from app.models.connections import ChannelConnection
from app.models.conversations import Conversation
from app.models.webhooks import ContactAlias
from app.services.inbound.contacts import (
    add_aliases,
    change_routing_id,
    is_routing_id_taken,
    list_contact_ids,
    lock_contact_conversation,
    lock_known_conversation,
)
from app.services.inbound.duplicate_conversations import link_conversations, lock_previous_conversations
from app.services.inbound.webhook_queue import Deferral
from app.services.inbox.threads import save_conversation_change


def readdress_conversation(
    db: DatabaseSession, *, previous: Conversation, current: Conversation, new_user_id: str | None
) -> None:
    """A reply in previous must not go to the old number, and current has the new one as its routing id."""
    if new_user_id and not is_routing_id_taken(db, previous, new_user_id):
        previous.sqlmodel_update({"external_thread_id": new_user_id, "contact_phone": current.contact_phone})
        save_conversation_change(db, previous)


def apply_identity_change(
    db: DatabaseSession, connection: ChannelConnection, event: IdentityChangeEvent
) -> Deferral | None:
    previous_ids, new_ids = list_contact_ids(event.contact), list_contact_ids(event.new_contact)
    previous = lock_contact_conversation(db, connection, event.contact)
    current = lock_known_conversation(db, connection, new_ids) or previous
    if current is None:
        return Deferral(previous_ids[0]) if previous_ids else None
    previous_phone = event.contact.phone or (previous or current).external_thread_id
    add_aliases(db, previous or current, previous_ids)
    change_routing_id(db, current, event.new_contact)
    if previous and previous.id != current.id:
        # The new identity started a conversation before the change was reported.
        link_conversations(db, previous=previous, current=current)
        readdress_conversation(db, previous=previous, current=current, new_user_id=event.new_contact.user_id)
    # The previous number can be reassigned, and its next owner's messages do not belong in this conversation.
    released_ids = {*filter(str.isdigit, list_contact_ids(Contact(phone=previous_phone)))} - {*new_ids}
    for linked in lock_previous_conversations(db, current):
        if linked.external_thread_id in released_ids:
            readdress_conversation(db, previous=linked, current=current, new_user_id=event.new_contact.user_id)
    is_released = col(ContactAlias.external_id).in_(released_ids)
    db.exec(delete(ContactAlias).where(col(ContactAlias.conversation_id) == current.id, is_released))
    return None
