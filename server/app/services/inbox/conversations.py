"""Archives, assigns and links conversations."""

from uuid import UUID

from app.core.database import DatabaseSession
from app.models.conversations import Conversation
from app.models.workspaces import Member
from app.schemas.conversations import ConversationRead, ConversationTypingEvent, ConversationUpdate
from app.services.customers.customers import get_customer
from app.services.events import publish_resource_change, publish_to_workspace
from app.services.inbox.conversation_notifications import notify_assignee
from app.services.inbox.conversation_reads import get_conversation_read
from app.services.inbox.threads import lock_conversation, save_conversation_change
from app.services.scheduling.schedule_locks import check_members_active, lock_members
from app.services.scoping import get_in_workspace


def update_conversation(
    db: DatabaseSession, *, member: Member, conversation_id: UUID, payload: ConversationUpdate
) -> ConversationRead:
    workspace_id = member.workspace_id
    # The locks keep the customer from being deleted, and the assignee from being removed, before this commits.
    if payload.customer_id:
        get_customer(db, payload.customer_id, workspace_id=workspace_id, lock=True)
    if payload.assignee_id:
        check_members_active(lock_members(db, [payload.assignee_id], workspace_id=workspace_id))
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
