"""Turns a customer's due notices into one message per kind, in the transaction that marks them as sent."""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.integrations.meta.templates import APPROVED_STATUS
from app.models.connections import ChannelConnection, ConnectionStatus
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.models.forms import FormSubmission
from app.models.messages import Message
from app.models.notices import CustomerNotice, NoticeKind, NoticeSettings, NoticeStatus, UnreachableReason
from app.models.sessions import Booking, Session
from app.models.workspaces import Workspace
from app.schemas.messages import MessageCreate
from app.services.events import publish_resource_change
from app.services.inbound.contacts import get_or_create_whatsapp_conversation
from app.services.inbox.threads import lock_conversation
from app.services.notices import wording
from app.services.notices.queue import BATCH_DELAY, IS_PENDING, find_settings
from app.services.notices.relevance import DueNotice, is_notice_relevant
from app.services.notices.unreached import UNREACHED_TAG
from app.services.outbound.reply_windows import WindowState, get_window_state
from app.services.outbound.sending import send_message
from app.services.scheduling.service_catalog import list_services


def list_pending_notices(db: DatabaseSession, customer: Customer, kind: NoticeKind) -> list[DueNotice]:
    """If a notice of kind is due, return it with those that are due shortly after, in start order."""
    current_time = get_current_time()
    statement = (
        select(CustomerNotice, Booking, Session)
        .select_from(CustomerNotice)
        .join(Booking)
        .join(Session)
        .where(Booking.customer_id == customer.id, CustomerNotice.kind == kind, IS_PENDING)
        .where(CustomerNotice.due_at <= current_time + BATCH_DELAY)
        .order_by(col(Session.start))
    )
    items = [DueNotice(*row) for row in db.exec(statement)]
    return items if any(item.notice.due_at <= current_time for item in items) else []


def list_connected_conversations(db: DatabaseSession, customer: Customer) -> Sequence[Conversation]:
    statement = (
        select(Conversation)
        .join(ChannelConnection)
        .where(Conversation.customer_id == customer.id, ChannelConnection.status == ConnectionStatus.CONNECTED)
    )
    return db.exec(statement.order_by(col(Conversation.last_message_at).desc())).all()


def find_template_conversation(db: DatabaseSession, customer: Customer, connection_id: UUID) -> Conversation | None:
    for conversation in list_connected_conversations(db, customer):
        # A number that staff removed from the record may belong to someone else by now.
        is_current_number = not customer.phones or conversation.contact_phone in (None, *customer.phones)
        if conversation.connection_id == connection_id and is_current_number:
            return conversation
    return None


def open_template_conversation(
    db: DatabaseSession, customer: Customer, settings: NoticeSettings, kind: NoticeKind
) -> Conversation | UnreachableReason:
    """Return the locked WhatsApp conversation for kind's template, or the reason why it cannot be sent."""
    connection = db.get_one(ChannelConnection, settings.connection_id)
    if connection.status != ConnectionStatus.CONNECTED:
        return UnreachableReason.CHANNEL_DISCONNECTED
    conversation = find_template_conversation(db, customer, connection.id)
    if conversation is None and not customer.phones:
        return UnreachableReason.NO_PHONE
    if settings.template_statuses.get(kind) != APPROVED_STATUS:
        return UnreachableReason.TEMPLATE_NOT_APPROVED
    if conversation:
        return lock_conversation(db, conversation.id, workspace_id=customer.workspace_id)
    return get_or_create_whatsapp_conversation(db, connection=connection, phone=customer.phones[0])


def build_template_values(db: DatabaseSession, customer: Customer, items: Sequence[DueNotice]) -> dict[str, str]:
    workspace = db.get_one(Workspace, customer.workspace_id)
    service_names = {service.id: service.name for service in list_services(db, workspace_id=workspace.id)}
    sessions = list({item.session.id: item.session for item in items}.values())
    sessions_text = wording.format_sessions(sessions, service_names, ZoneInfo(workspace.time_zone))
    return wording.build_values(customer_name=customer.name, business_name=workspace.name, sessions_text=sessions_text)


def has_declined_consent(db: DatabaseSession, customer: Customer, items: Sequence[DueNotice]) -> bool:
    """Return whether the latest form submission for these sessions withheld consent. A form never edits the record."""
    statement = (
        select(FormSubmission.has_consented)
        .where(FormSubmission.customer_id == customer.id)
        .where(col(FormSubmission.session_id).in_([item.session.id for item in items]))
        .order_by(col(FormSubmission.created_at).desc())
    )
    return db.exec(statement.limit(1)).first() is False


def send_notice_message(
    db: DatabaseSession, customer: Customer, settings: NoticeSettings, items: Sequence[DueNotice]
) -> Message | UnreachableReason:
    """Send the template on WhatsApp, or else its text in a conversation whose reply window is open."""
    if customer.is_opted_out or has_declined_consent(db, customer, items):
        return UnreachableReason.OPTED_OUT
    notice = items[0].notice
    template = wording.TEMPLATES[notice.kind]
    values = build_template_values(db, customer, items)
    payload = MessageCreate(client_message_id=notice.id, body=template.render_text(values))
    target = open_template_conversation(db, customer, settings, notice.kind)
    if isinstance(target, Conversation):
        send_object = template.build_send_object(values)
        return send_message(db, conversation=target, member=None, payload=payload, template=send_object)
    for conversation in list_connected_conversations(db, customer):
        if get_window_state(conversation, is_automated=True) == WindowState.OPEN:
            lock_conversation(db, conversation.id, workspace_id=customer.workspace_id)
            return send_message(db, conversation=conversation, member=None, payload=payload)
    return target


def record_outcome(items: Sequence[DueNotice], outcome: Message | UnreachableReason) -> None:
    for notice, _, session in items:
        notice.sqlmodel_update({"announced_session_id": session.id, "announced_start": session.start})
        if isinstance(outcome, Message):
            notice.sqlmodel_update({"status": NoticeStatus.SENT, "message_id": outcome.id})
        else:
            notice.sqlmodel_update({"status": NoticeStatus.UNREACHABLE, "unreachable_reason": outcome})


def send_due_notices(db: DatabaseSession, customer_id: UUID) -> None:
    """The customer's row lock makes concurrent calls send each notice once."""
    customer = db.get_one(Customer, customer_id, with_for_update={"key_share": True})
    settings = find_settings(db, customer.workspace_id)
    is_deleted = customer.deleted_at or db.get_one(Workspace, customer.workspace_id).deleted_at
    enabled_kinds = settings.enabled_kinds if settings and not is_deleted else []
    for kind in NoticeKind:
        items = []
        for item in list_pending_notices(db, customer, kind):
            if kind in enabled_kinds and is_notice_relevant(db, item):
                items.append(item)
            else:
                item.notice.status = NoticeStatus.SKIPPED
        if settings and items:
            record_outcome(items, send_notice_message(db, customer, settings, items))
            publish_resource_change(db, customer.workspace_id, UNREACHED_TAG)
