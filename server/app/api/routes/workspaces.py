from fastapi import APIRouter

from app.api.dependencies import CurrentMember, CurrentUser, DatabaseSession
from app.models.workspaces import Role
from app.schemas.base import Page
from app.schemas.workspaces import WorkspaceCreate, WorkspaceRead, WorkspaceSummary
from app.services import workspaces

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
