from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from app.api.dependencies import CurrentMember, DatabaseSession, Pagination
from app.api.runners import CurrentRunner
from app.models.connections import Platform
from app.models.conversations import ConversationStatus
from app.schemas.base import Page
from app.schemas.conversations import (
    ConversationListItem,
    ConversationRead,
    ConversationReadMark,
    ConversationUpdate,
    InboxSummary,
    ReadCursorRead,
    ReadCursorUpdate,
    ReadPositionRead,
)
from app.services.inbox import conversation_reads, conversations, inbox, read_state
from app.services.inbox.inbox import ConversationFilters

router = APIRouter(prefix="/conversations", tags=["conversations"])


async def get_conversation_filters(
    q: Annotated[str, Query(max_length=200)] = "",
    platform: Platform | None = None,
    status: ConversationStatus | None = None,
    assignee: Literal["me", "unassigned"] | UUID | None = None,
    customer_id: Annotated[UUID | None, Query(alias="customerId")] = None,
    unread: bool = False,
    needs_reply: Annotated[bool, Query(alias="needsReply")] = False,
) -> ConversationFilters:
    return ConversationFilters(q, platform, status, assignee, customer_id, unread, needs_reply)


Filters = Annotated[ConversationFilters, Depends(get_conversation_filters)]


@router.get("")
async def list_conversations(filters: Filters, page: Pagination, runner: CurrentRunner) -> Page[ConversationListItem]:
    """Lists conversations by their last message, newest first. q searches names, phones and message text."""
    return await runner.run_service(
        lambda db, member: inbox.list_conversations(
            db, workspace_id=member.workspace_id, member_id=member.id, filters=filters, page=page
        )
    )


@router.get("/summary")
def get_inbox_summary(member: CurrentMember, db: DatabaseSession) -> InboxSummary:
    return inbox.get_inbox_summary(db, workspace_id=member.workspace_id)


@router.get("/{conversation_id}")
def get_conversation(conversation_id: UUID, member: CurrentMember, db: DatabaseSession) -> ConversationRead:
    return conversation_reads.get_conversation_read(db, conversation_id, workspace_id=member.workspace_id)


@router.patch("/{conversation_id}")
def update_conversation(
    conversation_id: UUID, payload: ConversationUpdate, member: CurrentMember, db: DatabaseSession
) -> ConversationRead:
    return conversations.update_conversation(db, member=member, conversation_id=conversation_id, payload=payload)


@router.post("/{conversation_id}/read")
def mark_conversation_read(
    conversation_id: UUID, payload: ConversationReadMark, member: CurrentMember, db: DatabaseSession
) -> ConversationRead:
    message_id = payload.last_read_message_id
    return read_state.mark_read(db, member=member, conversation_id=conversation_id, message_id=message_id)


@router.post("/{conversation_id}/unread")
def mark_conversation_unread(conversation_id: UUID, member: CurrentMember, db: DatabaseSession) -> ConversationRead:
    return read_state.mark_unread(db, member=member, conversation_id=conversation_id)


@router.get("/{conversation_id}/read-cursor")
def get_read_cursor(conversation_id: UUID, member: CurrentMember, db: DatabaseSession) -> ReadPositionRead:
    return read_state.get_read_position(db, member=member, conversation_id=conversation_id)


@router.put("/{conversation_id}/read-cursor")
def update_read_cursor(
    conversation_id: UUID, payload: ReadCursorUpdate, member: CurrentMember, db: DatabaseSession
) -> ReadCursorRead:
    return read_state.update_read_cursor(db, member=member, conversation_id=conversation_id, payload=payload)


@router.post("/{conversation_id}/typing", status_code=204)
def report_typing(conversation_id: UUID, member: CurrentMember, db: DatabaseSession) -> None:
    """Publishes conversation:typing to the team. Nothing is stored or sent to the customer."""
    conversations.publish_typing(db, member=member, conversation_id=conversation_id)
