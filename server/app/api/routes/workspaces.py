from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, CurrentMember, CurrentOwner, CurrentUser, DatabaseSession
from app.models.workspaces import Role
from app.schemas.base import Page
from app.schemas.workspaces import WorkspaceCreate, WorkspaceDeletion, WorkspaceRead, WorkspaceSummary, WorkspaceUpdate
from app.services.team import workspace_erasure, workspaces

router = APIRouter(prefix="/workspaces", tags=["workspaces"])


@router.get("")
def list_workspaces(user: CurrentUser, db: DatabaseSession) -> Page[WorkspaceSummary]:
    return Page(items=workspaces.list_user_workspaces(db, user_id=user.id))


@router.post("", status_code=201)
def create_workspace(payload: WorkspaceCreate, user: CurrentUser, db: DatabaseSession) -> WorkspaceSummary:
    workspace = workspaces.create_workspace(db, user=user, payload=payload)
    return WorkspaceSummary(id=workspace.id, name=workspace.name, role=Role.OWNER)


@router.get("/current")
def get_current_workspace(member: CurrentMember, db: DatabaseSession) -> WorkspaceRead:
    return WorkspaceRead.model_validate(workspaces.get_workspace(db, member.workspace_id))


@router.put("/current")
def update_workspace(payload: WorkspaceUpdate, member: CurrentAdmin, db: DatabaseSession) -> WorkspaceRead:
    return WorkspaceRead.model_validate(
        workspaces.update_workspace(db, workspace_id=member.workspace_id, payload=payload)
    )


@router.post("/current/deletion", status_code=204)
def delete_workspace(payload: WorkspaceDeletion, member: CurrentOwner, db: DatabaseSession) -> None:
    """Ends access and webhooks at once. A periodic task erases the data."""
    workspace_erasure.delete_workspace(
        db, workspace_id=member.workspace_id, confirmation_name=payload.confirmation_name
    )
