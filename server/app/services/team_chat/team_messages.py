from uuid import UUID

from sqlmodel import col

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.models.attachments import Attachment
from app.models.notifications import NotificationKind, TargetType
from app.models.team_channels import TeamChannel, TeamMessage
from app.models.workspaces import Member
from app.schemas.base import Page
from app.schemas.team_channels import ChannelMessageEvent, TeamMessageCreate, TeamMessageRead
from app.services.events import publish_to_workspace
from app.services.files.attachments import build_attachment_reads, link_attachments, select_attachments_json
from app.services.notifications.notifications import NotificationContent, notify_members
from app.services.pagination import PageRequest, Row, fetch_page, fetch_rows
from app.services.scoping import (
    get_in_workspace,
    get_many_in_workspace,
    select_columns_in_workspace,
    select_in_workspace,
)

READ_COLUMNS = [
    *(getattr(TeamMessage, name) for name in TeamMessageRead.model_fields if name != "attachments"),
    select_attachments_json(col(Attachment.team_message_id) == TeamMessage.id),
]


class ChannelArchivedError(ConflictError):
    code = "channel_archived"


def build_message_read(row: Row) -> TeamMessageRead:
    return TeamMessageRead.model_validate({**row, "attachments": build_attachment_reads(row)})


def get_message_read(db: DatabaseSession, message: TeamMessage) -> TeamMessageRead:
    statement = select_columns_in_workspace(TeamMessage, message.workspace_id, *READ_COLUMNS).filter_by(id=message.id)
    return build_message_read(fetch_rows(db, statement)[0])


def list_messages(
    db: DatabaseSession, *, workspace_id: UUID, channel_id: UUID, page: PageRequest
) -> Page[TeamMessageRead]:
    get_in_workspace(db, TeamChannel, channel_id, workspace_id=workspace_id)
    statement = select_columns_in_workspace(TeamMessage, workspace_id, *READ_COLUMNS).filter_by(channel_id=channel_id)
    rows, next_cursor = fetch_page(db, statement, page, sort_columns=[TeamMessage.sequence], descending=True)
    return Page(items=[build_message_read(row) for row in rows], next_cursor=next_cursor)


def notify_mentioned_members(
    db: DatabaseSession, *, author: Member, channel: TeamChannel, message: TeamMessageRead
) -> None:
    content = NotificationContent(
        kind=NotificationKind.MENTION,
        target_type=TargetType.TEAM_CHANNEL,
        target_id=channel.id,
        title=f"{author.name} in #{channel.name}",
        text=message.body,
    )
    notify_members(db, content, workspace_id=channel.workspace_id, member_ids=message.mentions, actor_id=author.id)


def insert_message(
    db: DatabaseSession, *, member: Member, channel: TeamChannel, payload: TeamMessageCreate
) -> TeamMessage:
    """The caller holds the channel row lock."""
    # A removed member is accepted and not notified, so a message written offline is never refused for it.
    mentioned_members = get_many_in_workspace(db, Member, payload.mentions, workspace_id=member.workspace_id)
    channel.last_sequence += 1
    message = TeamMessage(
        workspace_id=channel.workspace_id,
        channel_id=channel.id,
        sequence=channel.last_sequence,
        member_id=member.id,
        client_message_id=payload.client_message_id,
        body=payload.body,
        mentions=[str(mentioned_member.id) for mentioned_member in mentioned_members],
    )
    db.add(message)
    db.flush()
    link_attachments(db, member=member, attachment_ids=payload.attachment_ids, team_message_id=message.id)
    return message


def send_message(
    db: DatabaseSession, *, member: Member, channel_id: UUID, payload: TeamMessageCreate
) -> TeamMessageRead:
    channel = get_in_workspace(db, TeamChannel, channel_id, workspace_id=member.workspace_id, lock=True)
    statement = select_in_workspace(TeamMessage, member.workspace_id).filter_by(
        channel_id=channel.id, client_message_id=payload.client_message_id
    )
    if existing_message := db.exec(statement).first():
        return get_message_read(db, existing_message)
    if channel.archived:
        raise ChannelArchivedError(f"TeamChannel {channel.id} is archived")
    message = get_message_read(db, insert_message(db, member=member, channel=channel, payload=payload))
    publish_to_workspace(db, channel.workspace_id, ChannelMessageEvent(message=message))
    if message.mentions:
        notify_mentioned_members(db, author=member, channel=channel, message=message)
    return message
