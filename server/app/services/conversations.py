"""Archives, assigns and links conversations."""

from uuid import UUID

from app.core.database import DatabaseSession
from app.core.errors import NotFoundError
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.models.workspaces import Member
from app.schemas.conversations import ConversationRead, ConversationTypingEvent, ConversationUpdate
from app.services.conversation_notifications import notify_assignee
from app.services.conversation_reads import get_conversation_read
from app.services.events import publish_resource_change, publish_to_workspace
from app.services.scoping import get_in_workspace
from app.services.threads import lock_conversation, save_conversation_change


def check_active_member(db: DatabaseSession, member_id: UUID, *, workspace_id: UUID) -> None:
    if get_in_workspace(db, Member, member_id, workspace_id=workspace_id).removed_at:
        raise NotFoundError(f"Member {member_id} was removed from this workspace")


def lock_active_customer(db: DatabaseSession, customer_id: UUID, *, workspace_id: UUID) -> None:
    """Keep the customer from being deleted or merged before the link to it commits."""
    if get_in_workspace(db, Customer, customer_id, workspace_id=workspace_id, lock=True).deleted_at:
        raise NotFoundError(f"Customer {customer_id} was deleted")


def update_conversation(
    db: DatabaseSession, *, member: Member, conversation_id: UUID, payload: ConversationUpdate
) -> ConversationRead:
    workspace_id = member.workspace_id
    if payload.assignee_id:
        check_active_member(db, payload.assignee_id, workspace_id=workspace_id)
    if payload.customer_id:
        lock_active_customer(db, payload.customer_id, workspace_id=workspace_id)
    conversation = lock_conversation(db, conversation_id, workspace_id=workspace_id)
    previous_assignee_id = conversation.assignee_id

    conversation.status = payload.status or conversation.status
    conversation.sqlmodel_update(payload.model_dump(include={"assignee_id", "customer_id"}, exclude_unset=True))
    save_conversation_change(db, conversation)
    if "customer_id" in payload.model_fields_set:
        publish_resource_change(db, workspace_id, "customers")

    result = get_conversation_read(db, conversation_id, workspace_id=workspace_id)
    if payload.assignee_id and payload.assignee_id != previous_assignee_id:
        notify_assignee(db, actor=member, conversation=result, assignee_id=payload.assignee_id)
    return result


def publish_typing(db: DatabaseSession, *, member: Member, conversation_id: UUID) -> None:
    get_in_workspace(db, Conversation, conversation_id, workspace_id=member.workspace_id)
    event = ConversationTypingEvent(conversation_id=conversation_id, member_id=member.id)
    publish_to_workspace(db, member.workspace_id, event)
