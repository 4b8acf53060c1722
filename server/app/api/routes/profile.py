from fastapi import APIRouter

from app.api.dependencies import CurrentMember, DatabaseSession
from app.schemas.members import CurrentMemberRead, CurrentMemberUpdate, PushTokenCreate
from app.services.team import members, team

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_current_member(member: CurrentMember) -> CurrentMemberRead:
    return CurrentMemberRead.model_validate(member)


@router.patch("")
def update_current_member(
    payload: CurrentMemberUpdate, member: CurrentMember, db: DatabaseSession
) -> CurrentMemberRead:
    return CurrentMemberRead.model_validate(members.update_current_member(db, member=member, payload=payload))


@router.delete("", status_code=204)
def leave_workspace(member: CurrentMember, db: DatabaseSession) -> None:
    team.remove_member(db, actor=member, member_id=member.id)


@router.post("/push-tokens", status_code=204)
def add_push_token(payload: PushTokenCreate, member: CurrentMember) -> None:
    members.add_push_token(member, payload.token)
