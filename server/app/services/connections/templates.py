"""Lists a WhatsApp account's approved templates and sends them. Meta is the only store of templates."""

from typing import Any, NamedTuple
from uuid import UUID

from app.core.database import DatabaseSession, open_transaction
from app.core.errors import ApiError, ConflictError, InvalidFieldError
from app.integrations.meta import templates
from app.integrations.meta.templates import Template
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.models.workspaces import Member
from app.schemas.base import Page
from app.schemas.messages import MessageCreate, MessageRead
from app.schemas.templates import FirstMessageCreate, TemplateMessageCreate, TemplateRead
from app.services.connections.connection_checks import use_access_token
from app.services.customers.customers import get_customer
from app.services.inbound.contacts import get_or_create_whatsapp_conversation
from app.services.inbox.message_reads import get_message_read
from app.services.inbox.threads import find_client_message, lock_conversation, save_conversation_change
from app.services.outbound.sending import send_message
from app.services.pagination import PageRequest
from app.services.scoping import get_in_workspace

MAX_COMPONENT_LENGTHS = {"header": 60, "body": 1024}


class NotWhatsAppError(ConflictError):
    code = "not_whatsapp"


class TemplateUnavailableError(ConflictError):
    code = "template_unavailable"


class TemplateTooLongError(ApiError):
    status_code = 422
    code = "template_too_long"


class RenderedTemplate(NamedTuple):
    payload: MessageCreate
    send_object: dict[str, Any]


def get_whatsapp_connection(db: DatabaseSession, connection_id: UUID, *, workspace_id: UUID) -> ChannelConnection:
    connection = get_in_workspace(db, ChannelConnection, connection_id, workspace_id=workspace_id)
    if connection.platform != Platform.WHATSAPP:
        raise NotWhatsAppError(f"connection {connection.id} has platform {connection.platform}")
    return connection


def list_templates(*, workspace_id: UUID, connection_id: UUID, page: PageRequest) -> Page[TemplateRead]:
    with open_transaction() as db:
        connection = get_whatsapp_connection(db, connection_id, workspace_id=workspace_id)
    with use_access_token(connection) as access_token:
        items, next_cursor = templates.fetch_approved_page(
            str(connection.business_account_id), access_token=access_token, cursor=page.cursor, limit=page.limit
        )
    return Page(items=[TemplateRead.model_validate(item) for item in items], next_cursor=next_cursor)


def fetch_sendable_template(connection: ChannelConnection, *, name: str, language: str) -> Template:
    with use_access_token(connection) as access_token:
        matches = templates.search_templates(str(connection.business_account_id), access_token=access_token, name=name)
    template = next((item for item in matches if (item.name, item.language) == (name, language)), None)
    if template is None or template.status != templates.APPROVED_STATUS or not template.is_supported:
        raise TemplateUnavailableError(f"template {name} ({language}) is missing, not approved or not supported")
    return template


def prepare_template(connection: ChannelConnection, payload: TemplateMessageCreate) -> RenderedTemplate:
    template = fetch_sendable_template(connection, name=payload.name, language=payload.language)
    values = {value.key: value.text for value in payload.values}
    expected_keys = {parameter.key for parameter in template.parameters} | {
        link.key for link in template.link_parameters
    }
    if set(values) != expected_keys or not all(values.values()):
        raise InvalidFieldError("values", f"must have non-empty text for exactly these keys: {sorted(expected_keys)}")
    for component, max_length in MAX_COMPONENT_LENGTHS.items():
        if len(template.render_component(component, values)) > max_length:
            raise TemplateTooLongError(f"the rendered {component} exceeds {max_length} characters")
    message = MessageCreate(client_message_id=payload.client_message_id, body=template.render_text(values))
    return RenderedTemplate(message, template.build_send_object(values))


def queue_template(
    db: DatabaseSession, rendered: RenderedTemplate, *, conversation: Conversation, member: Member
) -> MessageRead:
    message = send_message(
        db, conversation=conversation, member=member, payload=rendered.payload, template=rendered.send_object
    )
    return get_message_read(db, message)


def send_template(*, member: Member, conversation_id: UUID, payload: TemplateMessageCreate) -> MessageRead:
    workspace_id = member.workspace_id
    with open_transaction() as db:
        conversation = get_in_workspace(db, Conversation, conversation_id, workspace_id=workspace_id)
        # A repeated request must succeed even if Meta is unreachable or has since paused the template.
        if existing_message := find_client_message(db, conversation, payload.client_message_id):
            return get_message_read(db, existing_message)
        connection = get_whatsapp_connection(db, conversation.connection_id, workspace_id=workspace_id)
    rendered = prepare_template(connection, payload)
    with open_transaction() as db:
        conversation = lock_conversation(db, conversation_id, workspace_id=workspace_id)
        return queue_template(db, rendered, conversation=conversation, member=member)


def open_customer_conversation(
    db: DatabaseSession, *, connection: ChannelConnection, customer: Customer, phone: str
) -> Conversation:
    """Return the locked conversation with phone. It keeps an existing link, since a parent and child share a phone."""
    conversation = get_or_create_whatsapp_conversation(db, connection=connection, phone=phone)
    if conversation.customer_id is None:
        conversation.customer_id = customer.id
        save_conversation_change(db, conversation)
    return conversation


def start_conversation(*, member: Member, customer_id: UUID, payload: FirstMessageCreate) -> MessageRead:
    workspace_id = member.workspace_id
    with open_transaction() as db:
        if payload.phone not in get_customer(db, customer_id, workspace_id=workspace_id).phones:
            raise InvalidFieldError("phone", f"must be a phone of customer {customer_id}")
        connection = get_whatsapp_connection(db, payload.connection_id, workspace_id=workspace_id)
    rendered = prepare_template(connection, payload)
    with open_transaction() as db:
        customer = get_customer(db, customer_id, workspace_id=workspace_id, lock=True)
        conversation = open_customer_conversation(db, connection=connection, customer=customer, phone=payload.phone)
        return queue_template(db, rendered, conversation=conversation, member=member)
