"""Changes to a customer that also affect conversations, bookings, submissions or notifications.

Rows are locked in the order that schedule_locks.py sets: customers, then sessions, then conversations.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import CompoundSelect, union
from sqlmodel import col, delete, or_, select, update

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import ConflictError, InvalidFieldError
from app.models.conversations import Conversation
from app.models.customers import UNKNOWN_CUSTOMER_NAME, Customer
from app.models.forms import FormSubmission
from app.models.messages import Message, MessageKind
from app.models.notifications import Notification
from app.models.sessions import Booking
from app.schemas.customers import CustomerCreate, CustomerDetails, CustomerUpdate
from app.services.customers.conversation_links import link_conversations_by_phone
from app.services.customers.customers import add_customer, dump_details, get_customer, get_customers, normalize_customer
from app.services.events import publish_resource_change
from app.services.inbound.contacts import erase_contact_identity
from app.services.inbox.threads import lock_conversation, save_conversation_change, save_message_change
from app.services.notifications.notifications import delete_notifications
from app.services.outbound.delivery import cancel_scheduled_message
from app.services.scheduling.customer_bookings import cancel_future_bookings, transfer_bookings
from app.services.scoping import get_many_in_workspace
from app.services.versions import increment_version

# The OpenAPI tags of the routes that show a customer.
AFFECTED_TAGS = ("customers", "conversations", "sessions", "forms")


class MergeLimitError(ConflictError):
    code = "merge_exceeds_limits"


def lock_involved_conversations(db: DatabaseSession, customers: Sequence[Customer]) -> list[Conversation]:
    """Lock the conversations that are linked to customers, and those in which their bookings were made."""
    customer_ids = [customer.id for customer in customers]
    statement: CompoundSelect[Any] = union(
        select(Conversation.id).where(col(Conversation.customer_id).in_(customer_ids)),
        select(Booking.conversation_id).where(col(Booking.customer_id).in_(customer_ids)),
    )
    conversation_ids = filter(None, db.scalars(statement))
    return get_many_in_workspace(db, Conversation, conversation_ids, workspace_id=customers[0].workspace_id, lock=True)


def rename_in_booking_events(db: DatabaseSession, conversation: Conversation, *, old_name: str, new_name: str) -> None:
    """A booking made in another person's conversation, such as a parent's, is recorded as "Booked for <name>:".

    The line follows every change of name, so that a deletion finds it by the current one.
    """
    if old_name == new_name:
        return
    mention = f" for {old_name}:"
    statement = select(Message).where(
        Message.conversation_id == conversation.id,
        Message.kind == MessageKind.BOOKING_EVENT,
        col(Message.body).contains(mention, autoescape=True),
    )
    for message in db.exec(statement).all():
        message.body = message.body.replace(mention, f" for {new_name}:", 1)
        save_message_change(db, conversation=conversation, message=message)


def create_customer(db: DatabaseSession, *, workspace_id: UUID, payload: CustomerCreate) -> Customer:
    customer = add_customer(db, workspace_id=workspace_id, details=payload)
    if payload.conversation_id is not None:
        conversation = lock_conversation(db, payload.conversation_id, workspace_id=workspace_id)
        conversation.customer_id = customer.id
        save_conversation_change(db, conversation)
    link_conversations_by_phone(db, customer, customer.phones)
    return customer


def update_customer(db: DatabaseSession, customer_id: UUID, *, workspace_id: UUID, payload: CustomerUpdate) -> Customer:
    customer = get_customer(db, customer_id, workspace_id=workspace_id, lock=True)
    increment_version(customer, payload.version)
    old_name, old_phones = customer.name, set(customer.phones)
    normalize_customer(customer.sqlmodel_update(dump_details(db, payload, workspace_id=workspace_id)))
    for conversation in lock_involved_conversations(db, [customer]):
        rename_in_booking_events(db, conversation, old_name=old_name, new_name=customer.name)
        save_conversation_change(db, conversation)
    link_conversations_by_phone(db, customer, set(customer.phones) - old_phones)
    publish_resource_change(db, workspace_id, "customers", "sessions")
    return customer


def erase_details(customer: Customer) -> None:
    customer.sqlmodel_update(CustomerDetails(name=UNKNOWN_CUSTOMER_NAME, is_opted_out=True).model_dump())
    customer.sqlmodel_update({"normalized_name": "", "search_tokens": [], "deleted_at": get_current_time()})


def cancel_scheduled_messages(db: DatabaseSession, conversation: Conversation) -> None:
    is_waiting = col(Message.scheduled_at).is_not(None) & col(Message.deleted_at).is_(None)
    for message in db.exec(select(Message).where(Message.conversation_id == conversation.id, is_waiting)).all():
        cancel_scheduled_message(db, conversation=conversation, message=message)


def delete_customer(db: DatabaseSession, customer_id: UUID, *, workspace_id: UUID) -> None:
    """Erase the customer and every copy of their details. Their conversations keep the messages and the routing id."""
    customer = get_customer(db, customer_id, workspace_id=workspace_id, lock=True)
    name = customer.name
    cancel_future_bookings(db, customer)
    erase_details(customer)

    linked_ids = []
    for conversation in lock_involved_conversations(db, [customer]):
        rename_in_booking_events(db, conversation, old_name=name, new_name=UNKNOWN_CUSTOMER_NAME)
        if conversation.customer_id == customer.id:
            cancel_scheduled_messages(db, conversation)
            erase_contact_identity(db, conversation)
            linked_ids.append(conversation.id)

    db.exec(delete(FormSubmission).where(col(FormSubmission.customer_id) == customer.id))
    # A notification from before a conversation was linked has the sender's name but no customer_id.
    names_customer = or_(col(Notification.customer_id) == customer.id, col(Notification.target_id).in_(linked_ids))
    delete_notifications(db, names_customer, workspace_id=workspace_id)
    publish_resource_change(db, workspace_id, *AFFECTED_TAGS)


def combine_details(target: Customer, source: Customer) -> None:
    target.phones = [*target.phones, *source.phones]
    target.handles = [*target.handles, *source.handles]
    target.tags = [*target.tags, *source.tags]
    target.notes = "\n\n".join(dict.fromkeys(filter(None, [target.notes, source.notes])))
    target.is_opted_out = target.is_opted_out or source.is_opted_out
    try:
        CustomerDetails.model_validate(normalize_customer(target))
    except ValidationError as error:
        raise MergeLimitError(f"the combined {error.errors()[0]['loc'][0]} exceed the limit of one customer") from error


def merge_customers(db: DatabaseSession, *, workspace_id: UUID, target_id: UUID, source_id: UUID) -> Customer:
    """Move everything of the source customer to the target, which keeps its name, and delete the source."""
    if source_id == target_id:
        raise InvalidFieldError("duplicateId", "must differ from the customer in the path")
    customers = get_customers(db, [target_id, source_id], workspace_id=workspace_id, lock=True)
    target, source = sorted(customers, key=lambda customer: customer.id == source_id)
    combine_details(target, source)
    increment_version(target, expected_version=None)
    transfer_bookings(db, source=source, target=target)
    for conversation in lock_involved_conversations(db, customers):
        rename_in_booking_events(db, conversation, old_name=source.name, new_name=target.name)
        if conversation.customer_id == source_id:
            conversation.customer_id = target_id
        save_conversation_change(db, conversation)
    for model in (FormSubmission, Notification):
        db.exec(update(model).where(col(model.customer_id) == source_id).values(customer_id=target_id))
    erase_details(source)
    publish_resource_change(db, workspace_id, *AFFECTED_TAGS)
    return target
