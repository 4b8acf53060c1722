from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, CurrentMember, CurrentOwner, DatabaseSession
from app.schemas.base import Page
from app.schemas.members import MemberRead, MemberUpdate
from app.services.team import members, team

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
def list_members(member: CurrentMember, db: DatabaseSession) -> Page[MemberRead]:
    """Lists the whole team in one page, including removed members, whose names appear in history."""
    return Page(items=members.list_members(db, workspace_id=member.workspace_id))


@router.patch("/{member_id}", status_code=204)
def change_member_role(member_id: UUID, payload: MemberUpdate, member: CurrentAdmin, db: DatabaseSession) -> None:
    team.change_role(db, actor=member, member_id=member_id, role=payload.role)


@router.delete("/{member_id}", status_code=204)
def remove_member(member_id: UUID, member: CurrentAdmin, db: DatabaseSession) -> None:
    team.remove_member(db, actor=member, member_id=member_id)


@router.post("/{member_id}/ownership", status_code=204, tags=["profile"])
def transfer_ownership(member_id: UUID, member: CurrentOwner, db: DatabaseSession) -> None:
    """Makes the member the owner, and the current owner an admin."""
    team.transfer_ownership(db, actor=member, member_id=member_id)
