from fastapi import APIRouter

from app.api.dependencies import CurrentMember, DatabaseSession
from app.schemas.members import CurrentMemberRead, CurrentMemberUpdate
from app.services import members

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_current_member(member: CurrentMember) -> CurrentMemberRead:
    return CurrentMemberRead.model_validate(member)


@router.patch("")
def update_current_member(
    payload: CurrentMemberUpdate, member: CurrentMember, db: DatabaseSession
) -> CurrentMemberRead:
    return CurrentMemberRead.model_validate(members.update_current_member(db, member=member, payload=payload))
