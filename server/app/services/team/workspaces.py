from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.models.accounts import User
from app.models.workspaces import Member, Role, Workspace
from app.schemas.workspaces import WorkspaceCreate, WorkspaceSummary, WorkspaceUpdate
from app.services.events import publish_resource_change
from app.services.team_chat.team_channels import create_default_channel
from app.services.versions import increment_version


def get_workspace(db: DatabaseSession, workspace_id: UUID) -> Workspace:
    return db.get_one(Workspace, workspace_id)


def get_time_zone(db: DatabaseSession, workspace_id: UUID) -> ZoneInfo:
    return ZoneInfo(get_workspace(db, workspace_id).time_zone)


def begin_workspace_update(db: DatabaseSession, workspace_id: UUID, *, expected_version: int | None) -> Workspace:
    """Lock the workspace and increment its version, which the business details and the AI voice share."""
    workspace = db.get_one(Workspace, workspace_id, with_for_update={"key_share": True})
    increment_version(workspace, expected_version)
    publish_resource_change(db, workspace_id, "workspaces", "aiVoice")
    return workspace


def update_workspace(db: DatabaseSession, *, workspace_id: UUID, payload: WorkspaceUpdate) -> Workspace:
    workspace = begin_workspace_update(db, workspace_id, expected_version=payload.version)
    return workspace.sqlmodel_update(payload.model_dump(exclude={"version"}))


def list_user_workspaces(db: DatabaseSession, *, user_id: UUID) -> list[WorkspaceSummary]:
    rows = db.exec(
        select(Workspace.id, Workspace.name, Member.role)
        .join(Member)
        .where(Member.auth_user_id == user_id, col(Member.removed_at).is_(None), col(Workspace.deleted_at).is_(None))
        .order_by(Workspace.name)
    )
    return [WorkspaceSummary.model_validate(row) for row in rows]


def create_workspace(db: DatabaseSession, *, user: User, payload: WorkspaceCreate) -> Workspace:
    """Create a workspace with user as its owner."""
    workspace = Workspace(name=payload.name, time_zone=payload.time_zone, country=payload.country)
    db.add(workspace)
    db.flush()
    db.add(Member(workspace_id=workspace.id, auth_user_id=user.id, name=user.name, role=Role.OWNER))
    create_default_channel(db, workspace_id=workspace.id)
    return workspace
