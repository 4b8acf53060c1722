"""Links unknown conversations to a customer who gained their phone, by the rule that matches a new sender."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col

from app.core.database import DatabaseSession
from app.core.phones import list_equivalent_phones
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.services.customers.customer_matching import normalize_name
from app.services.inbound.contact_links import find_contact_customer_id
from app.services.inbox.threads import lock_conversation, save_conversation_change
from app.services.pagination import Row, fetch_rows
from app.services.scoping import is_in_array, select_columns_in_workspace


def list_unknown_conversations(db: DatabaseSession, phones: Collection[str], *, workspace_id: UUID) -> list[Row]:
    """Return the id, contact_name and external_thread_id of the unlinked conversations with one of phones."""
    connection_ids = select_columns_in_workspace(ChannelConnection, workspace_id, ChannelConnection.id).filter_by(
        platform=Platform.WHATSAPP
    )
    columns = (Conversation.id, Conversation.contact_name, Conversation.external_thread_id)
    # Unlike contact_phone, the routing id is indexed.
    statement = select_columns_in_workspace(Conversation, workspace_id, *columns).where(
        col(Conversation.connection_id).in_(connection_ids),
        is_in_array(Conversation.external_thread_id, "routing_ids"),
        col(Conversation.customer_id).is_(None),
    )
    routing_ids = [form.removeprefix("+") for phone in phones for form in list_equivalent_phones(phone)]
    return fetch_rows(db, statement.order_by(col(Conversation.id)), routing_ids=routing_ids)


def link_conversation(db: DatabaseSession, conversation_id: UUID, customer: Customer) -> None:
    """Link the conversation if it is still unknown and matches only customer, whose row lock the caller holds."""
    conversation = lock_conversation(db, conversation_id, workspace_id=customer.workspace_id)
    if conversation.customer_id is None and find_contact_customer_id(db, conversation) == customer.id:
        conversation.customer_id = customer.id
        save_conversation_change(db, conversation)


def link_conversations_by_phone(db: DatabaseSession, customer: Customer, phones: Collection[str]) -> None:
    for conversation in list_unknown_conversations(db, phones, workspace_id=customer.workspace_id):
        link_conversation(db, conversation["id"], customer)


def link_conversations_by_name_and_phone(db: DatabaseSession, customer: Customer) -> None:
    """For unverified details. Requiring the sender's name keeps a stranger from renaming a conversation."""
    for conversation in list_unknown_conversations(db, customer.phones, workspace_id=customer.workspace_id):
        if normalize_name(conversation["contact_name"] or "") == customer.normalized_name:
            link_conversation(db, conversation["id"], customer)
