from uuid import UUID

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.models.attachments import Attachment
from app.models.notifications import NotificationKind, TargetType
from app.models.team_channels import TeamChannel, TeamMessage
from app.models.workspaces import Member
from app.schemas.base import Page
from app.schemas.team_channels import ChannelMessageEvent, TeamMessageCreate, TeamMessageRead
from app.services.attachments import link_attachments, list_attachment_reads
from app.services.events import publish_to_workspace
from app.services.notifications import NotificationContent, notify_members
from app.services.pagination import PageRequest, Row, fetch_page
from app.services.scoping import (
    get_in_workspace,
    get_many_in_workspace,
    select_columns_in_workspace,
    select_in_workspace,
)

READ_COLUMNS = [getattr(TeamMessage, name) for name in TeamMessageRead.model_fields if name != "attachments"]


class ChannelArchivedError(ConflictError):
    code = "channel_archived"


def build_message_reads(db: DatabaseSession, rows: list[Row]) -> list[TeamMessageRead]:
    attachments = list_attachment_reads(db, [row["id"] for row in rows], link_column=Attachment.team_message_id)
    return [TeamMessageRead(**row, attachments=attachments[row["id"]]) for row in rows]


def list_messages(
    db: DatabaseSession, *, workspace_id: UUID, channel_id: UUID, page: PageRequest
) -> Page[TeamMessageRead]:
    get_in_workspace(db, TeamChannel, channel_id, workspace_id=workspace_id)
    statement = select_columns_in_workspace(TeamMessage, workspace_id, *READ_COLUMNS).filter_by(channel_id=channel_id)
    rows, next_cursor = fetch_page(db, statement, page, sort_columns=[TeamMessage.sequence], descending=True)
    return Page(items=build_message_reads(db, rows), next_cursor=next_cursor)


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
        return build_message_reads(db, [existing_message.model_dump()])[0]
    if channel.archived:
        raise ChannelArchivedError(f"TeamChannel {channel.id} is archived")
    row = insert_message(db, member=member, channel=channel, payload=payload).model_dump()
    message = build_message_reads(db, [row])[0]
    publish_to_workspace(db, channel.workspace_id, ChannelMessageEvent(message=message))
    if message.mentions:
        notify_mentioned_members(db, author=member, channel=channel, message=message)
    return message
