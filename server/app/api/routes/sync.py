from fastapi import APIRouter
from pydantic import AwareDatetime

from app.api.dependencies import CurrentMember, DatabaseSession
from app.schemas.sync import SyncRead
from app.services.inbox import sync

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("")
def list_changes(member: CurrentMember, db: DatabaseSession, since: AwareDatetime | None = None) -> SyncRead:
    """since is the timestamp of the previous response, never the client's clock."""
    return sync.list_changes(db, workspace_id=member.workspace_id, since=since)
