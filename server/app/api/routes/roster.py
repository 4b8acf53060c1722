"""Every change returns the member's roster, with the future sessions that no longer fit it."""

from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, CurrentMember, DatabaseSession
from app.models.roster import AvailabilityException, RosterBlock
from app.schemas.roster import AvailabilityExceptionWrite, RosterBlockWrite, RosterDayCopy, RosterRead
from app.services.scheduling import roster

router = APIRouter(tags=["roster"])


@router.get("/members/{member_id}/roster", tags=["sessions"])
def get_roster(member_id: UUID, member: CurrentMember, db: DatabaseSession) -> RosterRead:
    return roster.get_roster(db, viewer=member, member_id=member_id)


@router.post("/members/{member_id}/roster", status_code=201)
def create_roster_block(
    member_id: UUID, payload: RosterBlockWrite, admin: CurrentAdmin, db: DatabaseSession
) -> RosterRead:
    roster.create_block(db, workspace_id=admin.workspace_id, member_id=member_id, payload=payload)
    return roster.get_roster(db, viewer=admin, member_id=member_id)


@router.post("/members/{member_id}/roster/copy")
def copy_roster_day(member_id: UUID, payload: RosterDayCopy, admin: CurrentAdmin, db: DatabaseSession) -> RosterRead:
    roster.copy_day(db, workspace_id=admin.workspace_id, member_id=member_id, payload=payload)
    return roster.get_roster(db, viewer=admin, member_id=member_id)


@router.put("/roster-blocks/{block_id}")
def update_roster_block(
    block_id: UUID, payload: RosterBlockWrite, admin: CurrentAdmin, db: DatabaseSession
) -> RosterRead:
    member_id = roster.update_block(db, workspace_id=admin.workspace_id, block_id=block_id, payload=payload)
    return roster.get_roster(db, viewer=admin, member_id=member_id)


@router.delete("/roster-blocks/{block_id}")
def delete_roster_block(block_id: UUID, admin: CurrentAdmin, db: DatabaseSession) -> RosterRead:
    member_id = roster.delete_entry(db, RosterBlock, workspace_id=admin.workspace_id, entry_id=block_id)
    return roster.get_roster(db, viewer=admin, member_id=member_id)


@router.post("/members/{member_id}/availability-exceptions", status_code=201)
def create_availability_exception(
    member_id: UUID, payload: AvailabilityExceptionWrite, admin: CurrentAdmin, db: DatabaseSession
) -> RosterRead:
    roster.create_exception(db, workspace_id=admin.workspace_id, member_id=member_id, payload=payload)
    return roster.get_roster(db, viewer=admin, member_id=member_id)


@router.put("/availability-exceptions/{exception_id}")
def update_availability_exception(
    exception_id: UUID, payload: AvailabilityExceptionWrite, admin: CurrentAdmin, db: DatabaseSession
) -> RosterRead:
    member_id = roster.update_exception(db, workspace_id=admin.workspace_id, exception_id=exception_id, payload=payload)
    return roster.get_roster(db, viewer=admin, member_id=member_id)


@router.delete("/availability-exceptions/{exception_id}")
def delete_availability_exception(exception_id: UUID, admin: CurrentAdmin, db: DatabaseSession) -> RosterRead:
    member_id = roster.delete_entry(db, AvailabilityException, workspace_id=admin.workspace_id, entry_id=exception_id)
    return roster.get_roster(db, viewer=admin, member_id=member_id)
