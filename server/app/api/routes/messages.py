from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentMember, DatabaseSession, Pagination
from app.api.runners import CurrentRunner
from app.schemas.messages import InternalNoteCreate, MessageCreate, MessagePage, MessageRead
from app.services.inbox import internal_notes, message_deletion, thread_pages
from app.services.inbox.message_reads import get_message_read
from app.services.inbox.threads import lock_conversation
from app.services.outbound import sending

router = APIRouter(prefix="/conversations/{conversation_id}", tags=["messages"])


@router.get("/messages")
async def list_messages(
    conversation_id: UUID,
    page: Pagination,
    runner: CurrentRunner,
    around: Annotated[UUID | None, Query(description="A message to center the page on.")] = None,
    after: Annotated[str | None, Query(max_length=1000, description="The newerCursor of a page.")] = None,
) -> MessagePage:
    return await runner.run_service(
        lambda db, member: thread_pages.list_messages(
            db, workspace_id=member.workspace_id, conversation_id=conversation_id, page=page, around=around, after=after
        )
    )


@router.post("/messages", status_code=201)
def send_message(
    conversation_id: UUID, payload: MessageCreate, member: CurrentMember, db: DatabaseSession
) -> MessageRead:
    conversation = lock_conversation(db, conversation_id, workspace_id=member.workspace_id)
    return get_message_read(db, sending.send_message(db, conversation=conversation, member=member, payload=payload))


@router.post("/messages/{message_id}/retry")
def retry_message(conversation_id: UUID, message_id: UUID, member: CurrentMember, db: DatabaseSession) -> MessageRead:
    conversation = lock_conversation(db, conversation_id, workspace_id=member.workspace_id)
    return get_message_read(db, sending.retry_failed_message(db, conversation=conversation, message_id=message_id))


@router.post("/messages/{message_id}/cancel")
def cancel_scheduled_message(
    conversation_id: UUID, message_id: UUID, member: CurrentMember, db: DatabaseSession
) -> MessageRead:
    conversation = lock_conversation(db, conversation_id, workspace_id=member.workspace_id)
    return get_message_read(db, sending.cancel_message(db, conversation=conversation, message_id=message_id))


@router.delete("/messages/{message_id}")
def delete_message(conversation_id: UUID, message_id: UUID, member: CurrentMember, db: DatabaseSession) -> MessageRead:
    """Deletes a note, or a failed message of which no part was delivered. Only its author or an admin can."""
    conversation = lock_conversation(db, conversation_id, workspace_id=member.workspace_id)
    message = message_deletion.delete_message(db, conversation=conversation, member=member, message_id=message_id)
    return get_message_read(db, message)


@router.post("/notes", status_code=201)
def create_internal_note(
    conversation_id: UUID, payload: InternalNoteCreate, member: CurrentMember, db: DatabaseSession
) -> MessageRead:
    note = internal_notes.create_internal_note(db, member=member, conversation_id=conversation_id, payload=payload)
    return get_message_read(db, note)
