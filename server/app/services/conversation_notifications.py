"""The bell notifications that point to a conversation."""

from collections.abc import Collection
from uuid import UUID

from app.core.database import DatabaseSession
from app.models.messages import MessageKind
from app.models.notifications import NotificationKind, TargetType
from app.models.workspaces import Member
from app.schemas.attachments import AttachmentKind
from app.schemas.conversations import ConversationRead
from app.schemas.messages import MessagePreview
from app.services.notifications import NotificationContent, notify_members

CONTENT_LABELS = {
    AttachmentKind.IMAGE: "Photo",
    AttachmentKind.VIDEO: "Video",
    AttachmentKind.AUDIO: "Voice message",
    AttachmentKind.DOCUMENT: "File",
    AttachmentKind.STICKER: "Sticker",
    MessageKind.LOCATION: "Location",
    MessageKind.CONTACT_CARD: "Contact card",
    MessageKind.STORY_MENTION: "Mentioned you in a story",
    MessageKind.STORY_REPLY: "Replied to your story",
}


def get_content_label(message: MessagePreview) -> str:
    """Describe a message that has no body."""
    return CONTENT_LABELS.get(message.attachment_kind or message.kind, "Message")


def build_content(conversation: ConversationRead, kind: NotificationKind, text: str) -> NotificationContent:
    return NotificationContent(
        kind=kind,
        target_type=TargetType.CONVERSATION,
        target_id=conversation.id,
        title=conversation.display_name,
        text=text,
        customer_id=conversation.customer_id,
    )


def notify_inbound_message(
    db: DatabaseSession, *, workspace_id: UUID, conversation: ConversationRead, message: MessagePreview
) -> None:
    content = build_content(conversation, NotificationKind.MESSAGE, message.body or get_content_label(message))
    member_ids = [conversation.assignee_id] if conversation.assignee_id else None
    notify_members(db, content, workspace_id=workspace_id, member_ids=member_ids)


def notify_assignee(db: DatabaseSession, *, actor: Member, conversation: ConversationRead, assignee_id: UUID) -> None:
    content = build_content(conversation, NotificationKind.MESSAGE, f"{actor.name} assigned this conversation to you")
    notify_members(db, content, workspace_id=actor.workspace_id, member_ids=[assignee_id], actor_id=actor.id)


def notify_mentioned_members(
    db: DatabaseSession, *, actor: Member, conversation: ConversationRead, member_ids: Collection[UUID], body: str
) -> None:
    content = build_content(conversation, NotificationKind.MENTION, f"{actor.name} mentioned you: {body}")
    notify_members(db, content, workspace_id=actor.workspace_id, member_ids=member_ids, actor_id=actor.id)
