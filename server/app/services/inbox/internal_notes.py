"""Private notes. A note is a message with the internal direction, and is never queued for delivery."""

from uuid import UUID

from app.core.database import DatabaseSession
from app.models.messages import Message, MessageKind
from app.models.workspaces import Member
from app.schemas.messages import InternalNoteCreate, MessageDetails
from app.services.inbox.conversation_notifications import notify_mentioned_members
from app.services.inbox.conversation_reads import get_conversation_read
from app.services.inbox.threads import add_internal_entry, find_client_message, lock_conversation
from app.services.scoping import get_many_in_workspace


def create_internal_note(
    db: DatabaseSession, *, member: Member, conversation_id: UUID, payload: InternalNoteCreate
) -> Message:
    conversation = lock_conversation(db, conversation_id, workspace_id=member.workspace_id)
    if existing_note := find_client_message(db, conversation, payload.client_message_id):
        return existing_note
    mentioned_ids = list(dict.fromkeys(payload.mentions))
    # A removed member is accepted and not notified, so a note written offline is never refused for it.
    get_many_in_workspace(db, Member, mentioned_ids, workspace_id=member.workspace_id)
    note = add_internal_entry(
        db,
        conversation=conversation,
        kind=MessageKind.INTERNAL_NOTE,
        body=payload.body,
        details=MessageDetails(mentions=mentioned_ids),
        member_id=member.id,
        client_message_id=payload.client_message_id,
    )
    if mentioned_ids:
        conversation_read = get_conversation_read(db, conversation_id, workspace_id=member.workspace_id)
        notify_mentioned_members(db, actor=member, conversation=conversation_read, member_ids=mentioned_ids, note=note)
    return note
