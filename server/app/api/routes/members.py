from fastapi import APIRouter

from app.api.dependencies import CurrentMember, DatabaseSession
from app.schemas.base import Page
from app.schemas.members import MemberRead
from app.services import members

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
def list_members(member: CurrentMember, db: DatabaseSession) -> Page[MemberRead]:
    """Lists the whole team in one page, including removed members, whose names appear in history."""
    return Page(items=members.list_members(db, workspace_id=member.workspace_id))
