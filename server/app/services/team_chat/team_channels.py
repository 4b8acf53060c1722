"""Team channels and each member's read position. Every member of a workspace is in all of its channels."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, func, select

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.models.attachments import Attachment
from app.models.team_channels import TeamChannel, TeamChannelCursor, TeamMessage
from app.models.workspaces import Member
from app.schemas.team_channels import ChannelReadEvent, TeamChannelRead, TeamChannelUpdate
from app.services.events import publish_resource_change, publish_to_member
from app.services.notifications.notifications import mark_target_read
from app.services.pagination import fetch_rows
from app.services.scoping import get_in_workspace, is_in_workspace, select_columns_in_workspace

DEFAULT_CHANNEL_NAME = "general"
MAX_CHANNEL_COUNT = 200
PREVIEW_LENGTH = 140
# Unread messages are counted among this many of the newest, which bounds the cost of the list.
UNREAD_WINDOW_SIZE = 200
RESOURCE_TAG = "teamChannels"


class ChannelNameTakenError(ConflictError):
    code = "channel_name_taken"


class ChannelLimitError(ConflictError):
    code = "channel_limit_reached"


def select_channel_rows(member: Member) -> Select[Any]:
    last_read_sequence = func.coalesce(TeamChannelCursor.last_read_sequence, 0)
    unread = aliased(TeamMessage)
    unread_count = select(func.count()).where(
        unread.channel_id == TeamChannel.id,
        unread.sequence > func.greatest(last_read_sequence, TeamChannel.last_sequence - UNREAD_WINDOW_SIZE),
        unread.member_id != member.id,
        unread.created_at >= member.created_at,
    )
    is_cursor = and_(TeamChannelCursor.channel_id == TeamChannel.id, TeamChannelCursor.member_id == member.id)
    is_last_message = and_(TeamMessage.channel_id == TeamChannel.id, TeamMessage.sequence == TeamChannel.last_sequence)
    is_first_attachment = and_(Attachment.team_message_id == TeamMessage.id, Attachment.position == 0)
    columns: tuple[Any, ...] = (
        *(TeamChannel.id, TeamChannel.name, TeamChannel.archived, TeamChannel.last_sequence),
        last_read_sequence.label("last_read_sequence"),
        unread_count.scalar_subquery().label("unread_count"),
        *(TeamMessage.member_id, TeamMessage.created_at),
        func.left(TeamMessage.body, PREVIEW_LENGTH).label("body"),
        col(Attachment.kind).label("attachment_kind"),
    )
    return (
        select_columns_in_workspace(TeamChannel, member.workspace_id, *columns)
        .outerjoin(TeamChannelCursor, is_cursor)
        .outerjoin(TeamMessage, is_last_message)
        .outerjoin(Attachment, is_first_attachment)
    )


def list_channels(db: DatabaseSession, *conditions: ColumnElement[bool], member: Member) -> list[TeamChannelRead]:
    rows = fetch_rows(db, select_channel_rows(member).where(*conditions).order_by(TeamChannel.name))
    return [TeamChannelRead.model_validate({**row, "last_message": row if row["member_id"] else None}) for row in rows]


def get_channel_read(db: DatabaseSession, *, member: Member, channel: TeamChannel) -> TeamChannelRead:
    return list_channels(db, col(TeamChannel.id) == channel.id, member=member)[0]


def save_channel(db: DatabaseSession, channel: TeamChannel) -> TeamChannel:
    name = channel.name
    db.add(channel)
    try:
        db.flush()
    except IntegrityError as error:
        raise ChannelNameTakenError(f"a channel named {name} exists, possibly archived") from error
    publish_resource_change(db, channel.workspace_id, RESOURCE_TAG)
    return channel


def create_default_channel(db: DatabaseSession, *, workspace_id: UUID) -> None:
    db.add(TeamChannel(workspace_id=workspace_id, name=DEFAULT_CHANNEL_NAME))


def create_channel(db: DatabaseSession, *, workspace_id: UUID, name: str) -> TeamChannel:
    if db.exec(select(func.count()).where(is_in_workspace(TeamChannel, workspace_id))).one() >= MAX_CHANNEL_COUNT:
        raise ChannelLimitError(f"a workspace can have {MAX_CHANNEL_COUNT} channels")
    return save_channel(db, TeamChannel(workspace_id=workspace_id, name=name))


def update_channel(
    db: DatabaseSession, *, workspace_id: UUID, channel_id: UUID, payload: TeamChannelUpdate
) -> TeamChannel:
    channel = get_in_workspace(db, TeamChannel, channel_id, workspace_id=workspace_id, lock=True)
    channel.sqlmodel_update(payload.model_dump(exclude_none=True))
    return save_channel(db, channel)


def mark_channel_read(db: DatabaseSession, *, member: Member, channel_id: UUID, last_read_sequence: int) -> None:
    """Advance member's cursor, which never moves back. Reaching the newest message clears member's mentions."""
    channel = get_in_workspace(db, TeamChannel, channel_id, workspace_id=member.workspace_id)
    sequence = min(last_read_sequence, channel.last_sequence)
    cursor = TeamChannelCursor(
        workspace_id=member.workspace_id, channel_id=channel.id, member_id=member.id, last_read_sequence=sequence
    )
    changes = {"last_read_sequence": func.greatest(TeamChannelCursor.last_read_sequence, sequence)}
    db.exec(
        insert(TeamChannelCursor)
        .values(cursor.model_dump())
        .on_conflict_do_update(index_elements=["channel_id", "member_id"], set_=changes)
    )
    if sequence == channel.last_sequence:
        mark_target_read(db, member=member, target_id=channel.id)
    publish_to_member(db, member.id, ChannelReadEvent(channel_id=channel.id, last_read_sequence=sequence))
