"""Resolves the ids under which a platform presents a contact to one conversation."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import bindparam, false, true, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from app.core.advisory_locks import acquire_advisory_lock, create_lock_key
from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.phones import list_equivalent_phones
from app.integrations.meta.events import Contact, MessageEvent
from app.models.connections import ChannelConnection
from app.models.conversations import Conversation
from app.models.webhooks import ContactAlias
from app.services.inbound.contact_links import find_erasure_time, link_matching_customer, unlink_deleted_customer
from app.services.inbound.duplicate_conversations import (
    has_other_user_id,
    link_conversations,
    lock_previous_conversations,
)
from app.services.inbound.webhook_queue import erase_contact_events, resume_deferred_events
from app.services.inbox.threads import lock_conversation, save_conversation_change
from app.services.scoping import is_in_array

SELECT_CONTACT_MATCHES = union_all(
    select(Conversation.external_thread_id, Conversation.id, true().label("is_routing_id")).where(
        Conversation.connection_id == bindparam("connection_id"), is_in_array(Conversation.external_thread_id, "ids")
    ),
    select(ContactAlias.external_id, ContactAlias.conversation_id, false()).where(
        ContactAlias.connection_id == bindparam("connection_id"), is_in_array(ContactAlias.external_id, "ids")
    ),
)
INSERT_ALIASES = insert(ContactAlias).on_conflict_do_nothing().returning(col(ContactAlias.external_id))


def list_contact_ids(contact: Contact) -> list[str]:
    """Return every id that can denote contact, the most reliable first: a phone can pass to another person."""
    phones = list_equivalent_phones(f"+{contact.phone}") if contact.phone else []
    return [*filter(None, [contact.user_id]), *(phone.removeprefix("+") for phone in phones)]


def lock_known_conversation(
    db: DatabaseSession, connection: ChannelConnection, contact_ids: list[str]
) -> Conversation | None:
    params = {"connection_id": connection.id, "ids": contact_ids}
    matches = db.connection().execute(SELECT_CONTACT_MATCHES, params).all()
    if not matches:
        return None
    # An id is both an alias and a routing id once its conversation is linked to another. The alias then wins.
    best_match = min(matches, key=lambda match: (contact_ids.index(match.external_thread_id), match.is_routing_id))
    return lock_conversation(db, best_match.id, workspace_id=connection.workspace_id)


def lock_contact_conversation(
    db: DatabaseSession, connection: ChannelConnection, contact: Contact
) -> Conversation | None:
    """Lock contact's conversation. If there is none, no other transaction can create it until this one ends."""
    contact_ids = list_contact_ids(contact)
    if conversation := lock_known_conversation(db, connection, contact_ids):
        return conversation
    for contact_id in sorted(contact_ids):
        acquire_advisory_lock(db, create_lock_key(connection.id, contact_id))
    return lock_known_conversation(db, connection, contact_ids)


def add_aliases(db: DatabaseSession, conversation: Conversation, contact_ids: list[str]) -> None:
    """Route contact_ids to conversation, except those that are already aliases, and link those that they routed to."""
    current_time = get_current_time()
    values = {
        "workspace_id": conversation.workspace_id,
        "connection_id": conversation.connection_id,
        "conversation_id": conversation.id,
        "created_at": current_time,
        "updated_at": current_time,
    }
    rows = [
        {**values, "id": uuid4(), "external_id": contact_id}
        for contact_id in contact_ids
        if contact_id != conversation.external_thread_id
    ]
    added_ids = db.connection().scalars(INSERT_ALIASES, rows).all() if rows else []
    if not added_ids:
        return
    resume_deferred_events(db, *added_ids)
    for previous in lock_previous_conversations(db, conversation):
        if previous.external_thread_id in added_ids and not has_other_user_id(db, previous, contact_ids):
            link_conversations(db, previous=previous, current=conversation)


def create_conversation(
    db: DatabaseSession, connection: ChannelConnection, contact: Contact, *, started_at: datetime
) -> Conversation:
    """The caller has found none with lock_contact_conversation."""
    if not contact.routing_id:
        raise ValueError("contact has neither phone nor user_id")
    conversation = Conversation(
        workspace_id=connection.workspace_id,
        connection_id=connection.id,
        platform=connection.platform,
        external_thread_id=contact.routing_id,
        contact_name=contact.name,
        contact_phone=f"+{contact.phone}" if contact.phone else None,
        contact_username=contact.username,
        last_message_at=started_at,
    )
    link_matching_customer(db, conversation)
    save_conversation_change(db, conversation)
    db.flush()
    add_aliases(db, conversation, list_contact_ids(contact))
    resume_deferred_events(db, contact.routing_id)
    return conversation


def get_or_create_whatsapp_conversation(
    db: DatabaseSession, *, connection: ChannelConnection, phone: str
) -> Conversation:
    """Return the locked conversation with phone, which is E.164."""
    contact = Contact(phone=phone.removeprefix("+"))
    conversation = lock_contact_conversation(db, connection, contact)
    if conversation is None:
        return create_conversation(db, connection, contact, started_at=get_current_time())
    if find_erasure_time(db, conversation):
        unlink_deleted_customer(db, conversation, phone=phone)
    return conversation


def is_routing_id_taken(db: DatabaseSession, conversation: Conversation, routing_id: str) -> bool:
    other_conversation_ids = select(Conversation.id).where(
        Conversation.connection_id == conversation.connection_id,
        Conversation.external_thread_id == routing_id,
        Conversation.id != conversation.id,
    )
    return db.exec(other_conversation_ids).first() is not None


def change_routing_id(db: DatabaseSession, conversation: Conversation, contact: Contact) -> None:
    """Address replies to contact and keep the previous id as an alias, unless contact has another conversation."""
    if is_routing_id_taken(db, conversation, contact.routing_id):
        return
    previous_id = conversation.external_thread_id
    conversation.external_thread_id = contact.routing_id
    conversation.contact_phone = f"+{contact.phone}" if contact.phone else None
    add_aliases(db, conversation, [previous_id, *list_contact_ids(contact)])
    link_matching_customer(db, conversation)
    save_conversation_change(db, conversation)


def update_contact(db: DatabaseSession, conversation: Conversation, event: MessageEvent) -> None:
    """Record what a message says about its contact. An older message only fills in what is missing.

    An erased conversation stays erased, unless the contact wrote the message after the erasure.
    """
    contact = event.contact
    if erased_at := find_erasure_time(db, conversation):
        if event.is_echo or event.timestamp <= erased_at:
            return
        unlink_deleted_customer(db, conversation, phone=None)
    contact_ids = list_contact_ids(contact)
    add_aliases(db, conversation, contact_ids)
    is_latest = conversation.last_inbound_at is None or event.timestamp >= conversation.last_inbound_at
    for field, value in {"contact_name": contact.name, "contact_username": contact.username}.items():
        stored_value = getattr(conversation, field)
        if value and value != stored_value and (is_latest or not stored_value):
            setattr(conversation, field, value)
            save_conversation_change(db, conversation)
    has_new_phone = contact.phone and f"+{contact.phone}" != conversation.contact_phone
    # A late message from an identity that the contact has since replaced does not contain the routing id.
    if has_new_phone and conversation.external_thread_id in contact_ids:
        change_routing_id(db, conversation, contact)


def erase_contact_identity(db: DatabaseSession, conversation: Conversation) -> None:
    """Erase everything about a locked conversation's contact except the id that routes their messages."""
    statement = delete(ContactAlias).where(col(ContactAlias.conversation_id) == conversation.id)
    alias_ids = db.connection().scalars(statement.returning(col(ContactAlias.external_id))).all()
    connection = db.get_one(ChannelConnection, conversation.connection_id)
    erase_contact_events(db, connection=connection, contact_ids=[conversation.external_thread_id, *alias_ids])
    conversation.sqlmodel_update({"contact_name": None, "contact_phone": None, "contact_username": None})
    save_conversation_change(db, conversation)
