"""Reads and edits one member's weekly blocks and dated exceptions."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlmodel import col, delete

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import ConflictError, ForbiddenError
from app.core.intervals import Interval, get_bounding_interval, is_covered
from app.models.roster import AvailabilityException, RosterBlock
from app.models.sessions import Session
from app.models.workspaces import Member
from app.schemas.roster import AvailabilityExceptionWrite, RosterBlockWrite, RosterDayCopy, RosterRead
from app.schemas.sessions import SessionRead
from app.services.events import publish_resource_change
from app.services.pagination import fetch_rows
from app.services.scheduling.availability import load_availabilities
from app.services.scheduling.schedule_locks import check_members_active, lock_members
from app.services.scheduling.session_queries import has_staff_member, is_future_session, list_session_reads
from app.services.scoping import get_in_workspace, select_columns_in_workspace, select_in_workspace

MAX_BLOCKS_PER_DAY = 12
MAX_EXCEPTION_COUNT = 200


class RosterBlockOverlapError(ConflictError):
    code = "roster_block_overlap"


class RosterLimitError(ConflictError):
    code = "roster_limit_reached"


def list_blocks(db: DatabaseSession, *, workspace_id: UUID, member_id: UUID) -> list[RosterBlock]:
    statement = select_in_workspace(RosterBlock, workspace_id).where(RosterBlock.member_id == member_id)
    return list(db.exec(statement.order_by(col(RosterBlock.weekday), col(RosterBlock.start_time))))


def list_exceptions(db: DatabaseSession, *, workspace_id: UUID, member_id: UUID) -> list[AvailabilityException]:
    statement = select_in_workspace(AvailabilityException, workspace_id).where(
        AvailabilityException.member_id == member_id, AvailabilityException.end > get_current_time()
    )
    return list(db.exec(statement.order_by(col(AvailabilityException.start))))


def list_affected_sessions(db: DatabaseSession, *, workspace_id: UUID, member_id: UUID) -> list[SessionRead]:
    statement = select_columns_in_workspace(Session, workspace_id, Session.id, Session.start, Session.end)
    rows = fetch_rows(db, statement.where(has_staff_member(member_id), is_future_session()))
    periods = {row["id"]: Interval(row["start"], row["end"]) for row in rows}
    if not periods:
        return []
    period = get_bounding_interval(periods.values())
    availability = load_availabilities(db, workspace_id=workspace_id, member_ids=[member_id], period=period)[member_id]
    bookable_intervals = availability.list_bookable_intervals(period)
    affected_ids = [session_id for session_id, item in periods.items() if not is_covered(item, bookable_intervals)]
    return list_session_reads(db, col(Session.id).in_(affected_ids), workspace_id=workspace_id) if affected_ids else []


def get_roster(db: DatabaseSession, *, viewer: Member, member_id: UUID) -> RosterRead:
    workspace_id = viewer.workspace_id
    get_in_workspace(db, Member, member_id, workspace_id=workspace_id)
    if member_id != viewer.id and not viewer.is_admin:
        raise ForbiddenError(f"role {viewer.role} can read only its own roster")
    return RosterRead.model_validate(
        {
            "blocks": list_blocks(db, workspace_id=workspace_id, member_id=member_id),
            "exceptions": list_exceptions(db, workspace_id=workspace_id, member_id=member_id),
            "affected_sessions": list_affected_sessions(db, workspace_id=workspace_id, member_id=member_id),
        }
    )


@contextmanager
def edit_roster(db: DatabaseSession, *, workspace_id: UUID, member_id: UUID) -> Iterator[None]:
    """Lock the member for the block, and make clients refetch what depends on the roster."""
    check_members_active(lock_members(db, [member_id], workspace_id=workspace_id))
    yield
    publish_resource_change(db, workspace_id, "roster", "sessions")


def check_block_fits(db: DatabaseSession, block: RosterBlock) -> None:
    blocks = list_blocks(db, workspace_id=block.workspace_id, member_id=block.member_id)
    other_blocks = [other for other in blocks if other.weekday == block.weekday and other.id != block.id]
    for other in other_blocks:
        if block.start_time < other.end_time and other.start_time < block.end_time:
            details = {"startTime": other.start_time, "endTime": other.end_time}
            raise RosterBlockOverlapError(f"startTime to endTime overlaps block {other.id}", details=details)
    if len(other_blocks) >= MAX_BLOCKS_PER_DAY:
        raise RosterLimitError(f"a weekday has at most {MAX_BLOCKS_PER_DAY} blocks")


def create_block(db: DatabaseSession, *, workspace_id: UUID, member_id: UUID, payload: RosterBlockWrite) -> None:
    with edit_roster(db, workspace_id=workspace_id, member_id=member_id):
        block = RosterBlock(workspace_id=workspace_id, member_id=member_id, **payload.model_dump())
        check_block_fits(db, block)
        db.add(block)


def update_block(db: DatabaseSession, *, workspace_id: UUID, block_id: UUID, payload: RosterBlockWrite) -> UUID:
    """Replace the block's fields and return its member_id."""
    member_id = get_in_workspace(db, RosterBlock, block_id, workspace_id=workspace_id).member_id
    with edit_roster(db, workspace_id=workspace_id, member_id=member_id):
        block = get_in_workspace(db, RosterBlock, block_id, workspace_id=workspace_id, lock=True)
        check_block_fits(db, block.sqlmodel_update(payload.model_dump()))
    return member_id


def delete_entry(
    db: DatabaseSession, model: type[RosterBlock | AvailabilityException], *, workspace_id: UUID, entry_id: UUID
) -> UUID:
    """Delete a block or an exception and return its member_id."""
    entry: RosterBlock | AvailabilityException = get_in_workspace(db, model, entry_id, workspace_id=workspace_id)
    with edit_roster(db, workspace_id=workspace_id, member_id=entry.member_id):
        db.exec(delete(model).where(col(model.id) == entry_id))
    return entry.member_id


def copy_day(db: DatabaseSession, *, workspace_id: UUID, member_id: UUID, payload: RosterDayCopy) -> None:
    """Replace the blocks of the target weekdays with copies of those of the source weekday."""
    target_weekdays = payload.target_weekdays - {payload.source_weekday}
    with edit_roster(db, workspace_id=workspace_id, member_id=member_id):
        for block in list_blocks(db, workspace_id=workspace_id, member_id=member_id):
            if block.weekday in target_weekdays:
                db.delete(block)
            elif block.weekday == payload.source_weekday:
                fields = block.model_dump(exclude={"id", "weekday", "created_at", "updated_at"})
                db.add_all(RosterBlock(weekday=weekday, **fields) for weekday in target_weekdays)


def check_exception_fits(db: DatabaseSession, exception: AvailabilityException) -> None:
    exceptions = list_exceptions(db, workspace_id=exception.workspace_id, member_id=exception.member_id)
    if sum(other.id != exception.id for other in exceptions) >= MAX_EXCEPTION_COUNT:
        raise RosterLimitError(f"a member has at most {MAX_EXCEPTION_COUNT} upcoming exceptions")


def create_exception(
    db: DatabaseSession, *, workspace_id: UUID, member_id: UUID, payload: AvailabilityExceptionWrite
) -> None:
    with edit_roster(db, workspace_id=workspace_id, member_id=member_id):
        exception = AvailabilityException(workspace_id=workspace_id, member_id=member_id, **payload.model_dump())
        check_exception_fits(db, exception)
        db.add(exception)


def update_exception(
    db: DatabaseSession, *, workspace_id: UUID, exception_id: UUID, payload: AvailabilityExceptionWrite
) -> UUID:
    """Replace the exception's fields and return its member_id."""
    member_id = get_in_workspace(db, AvailabilityException, exception_id, workspace_id=workspace_id).member_id
    with edit_roster(db, workspace_id=workspace_id, member_id=member_id):
        exception = get_in_workspace(db, AvailabilityException, exception_id, workspace_id=workspace_id, lock=True)
        check_exception_fits(db, exception.sqlmodel_update(payload.model_dump()))
    return member_id
