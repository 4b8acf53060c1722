from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, CurrentMember, DatabaseSession, Pagination
from app.schemas.base import Page
from app.schemas.team_channels import (
    TeamChannelCreate,
    TeamChannelCursorUpdate,
    TeamChannelRead,
    TeamChannelUpdate,
    TeamMessageCreate,
    TeamMessageRead,
)
from app.services.team_chat import team_channels, team_messages

router = APIRouter(prefix="/team-channels")


@router.get("", tags=["teamChannels"])
def list_team_channels(member: CurrentMember, db: DatabaseSession) -> Page[TeamChannelRead]:
    """Lists every channel by name in one page, including archived ones."""
    return Page(items=team_channels.list_channels(db, member=member))


@router.post("", status_code=201, tags=["teamChannels"])
def create_team_channel(payload: TeamChannelCreate, member: CurrentAdmin, db: DatabaseSession) -> TeamChannelRead:
    channel = team_channels.create_channel(db, workspace_id=member.workspace_id, name=payload.name)
    return team_channels.get_channel_read(db, member=member, channel=channel)


@router.patch("/{channel_id}", tags=["teamChannels"])
def update_team_channel(
    channel_id: UUID, payload: TeamChannelUpdate, member: CurrentAdmin, db: DatabaseSession
) -> TeamChannelRead:
    """Renames, archives or restores a channel."""
    channel = team_channels.update_channel(db, workspace_id=member.workspace_id, channel_id=channel_id, payload=payload)
    return team_channels.get_channel_read(db, member=member, channel=channel)


@router.put("/{channel_id}/read-cursor", status_code=204, tags=["teamMessages"])
def mark_team_channel_read(
    channel_id: UUID, payload: TeamChannelCursorUpdate, member: CurrentMember, db: DatabaseSession
) -> None:
    team_channels.mark_channel_read(
        db, member=member, channel_id=channel_id, last_read_sequence=payload.last_read_sequence
    )


@router.get("/{channel_id}/messages", tags=["teamMessages"])
def list_team_messages(
    channel_id: UUID, page: Pagination, member: CurrentMember, db: DatabaseSession
) -> Page[TeamMessageRead]:
    """Lists messages newest first."""
    return team_messages.list_messages(db, workspace_id=member.workspace_id, channel_id=channel_id, page=page)


@router.post("/{channel_id}/messages", status_code=201, tags=["teamMessages"])
def send_team_message(
    channel_id: UUID, payload: TeamMessageCreate, member: CurrentMember, db: DatabaseSession
) -> TeamMessageRead:
    return team_messages.send_message(db, member=member, channel_id=channel_id, payload=payload)
