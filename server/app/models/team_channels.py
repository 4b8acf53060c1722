from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from app.models.base import TEXT_ARRAY_TYPE, WorkspaceRecord


class TeamChannel(WorkspaceRecord, table=True):
    __tablename__ = "team_channels"
    __table_args__ = (UniqueConstraint("workspace_id", "name"),)

    name: str
    archived: bool = False
    last_sequence: int = 0


class TeamMessage(WorkspaceRecord, table=True):
    __tablename__ = "team_messages"
    __table_args__ = (
        Index(None, "channel_id", "sequence", unique=True),
        UniqueConstraint("channel_id", "client_message_id"),
    )

    channel_id: UUID = Field(foreign_key="team_channels.id", ondelete="CASCADE")
    # Counts from 1 in each channel without gaps, in commit order, because it is assigned under the channel's row lock.
    sequence: int
    member_id: UUID = Field(foreign_key="members.id", index=True)
    client_message_id: UUID | None = None
    body: str = ""
    # Member ids.
    mentions: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY_TYPE)


class TeamChannelCursor(WorkspaceRecord, table=True):
    """A member's read position in a channel."""

    __tablename__ = "team_channel_cursors"
    __table_args__ = (UniqueConstraint("channel_id", "member_id"),)

    channel_id: UUID = Field(foreign_key="team_channels.id", ondelete="CASCADE")
    member_id: UUID = Field(foreign_key="members.id", index=True)
    last_read_sequence: int
