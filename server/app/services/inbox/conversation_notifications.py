"""The bell notifications that point to a conversation."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, update

from app.core.database import DatabaseSession
from app.models.messages import Message, MessageKind
from app.models.notifications import Notification, NotificationKind, TargetType
from app.models.workspaces import Member
from app.schemas.attachments import AttachmentKind
from app.schemas.conversations import ConversationRead
from app.schemas.messages import MessagePreview
from app.services.inbox.message_reads import MAX_PREVIEW_LENGTH
from app.services.notifications.notifications import NotificationContent, notify_members, publish_feed_changes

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
DEFAULT_CONTENT_LABEL = "Message"


def get_content_label(message: MessagePreview) -> str:
    """Describe a message that has no body."""
    return CONTENT_LABELS.get(message.attachment_kind or message.kind, DEFAULT_CONTENT_LABEL)


def build_content(
    conversation: ConversationRead, kind: NotificationKind, text: str, message_id: UUID | None = None
) -> NotificationContent:
    return NotificationContent(
        kind=kind,
        target_type=TargetType.CONVERSATION,
        target_id=conversation.id,
        title=conversation.display_name,
        text=text,
        customer_id=conversation.customer_id,
        message_id=message_id,
    )


def notify_inbound_message(
    db: DatabaseSession, *, workspace_id: UUID, conversation: ConversationRead, message: MessagePreview
) -> None:
    content = build_content(
        conversation, NotificationKind.MESSAGE, message.body or get_content_label(message), message.id
    )
    member_ids = [conversation.assignee_id] if conversation.assignee_id else None
    notify_members(db, content, workspace_id=workspace_id, member_ids=member_ids)


def match_message_notifications(message: Message) -> ColumnElement[bool]:
    """Only target_id is indexed."""
    return (col(Notification.target_id) == message.conversation_id) & (col(Notification.message_id) == message.id)


def replace_notified_body(db: DatabaseSession, message: Message, body: str) -> None:
    text = body[:MAX_PREVIEW_LENGTH] or DEFAULT_CONTENT_LABEL
    statement = update(Notification).where(match_message_notifications(message)).values(text=text)
    publish_feed_changes(db, db.connection().scalars(statement.returning(col(Notification.member_id))))


def notify_assignee(db: DatabaseSession, *, actor: Member, conversation: ConversationRead, assignee_id: UUID) -> None:
    content = build_content(conversation, NotificationKind.MESSAGE, f"{actor.name} assigned this conversation to you")
    notify_members(db, content, workspace_id=actor.workspace_id, member_ids=[assignee_id], actor_id=actor.id)


def notify_mentioned_members(
    db: DatabaseSession, *, actor: Member, conversation: ConversationRead, member_ids: Collection[UUID], note: Message
) -> None:
    content = build_content(conversation, NotificationKind.MENTION, f"{actor.name} mentioned you: {note.body}", note.id)
    notify_members(db, content, workspace_id=actor.workspace_id, member_ids=member_ids, actor_id=actor.id)
