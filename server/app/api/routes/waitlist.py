from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentMember, DatabaseSession
from app.schemas.bookings import BookingCreate, BookingRead
from app.schemas.sessions import SessionDetail
from app.services.scheduling import waitlist
from app.services.scheduling.session_details import get_booking_read, get_session_detail

router = APIRouter(tags=["sessions"])


@router.post("/sessions/{session_id}/waitlist", status_code=201)
def add_waitlist_entry(
    session_id: UUID, payload: BookingCreate, member: CurrentMember, db: DatabaseSession
) -> SessionDetail:
    waitlist.add_waitlist_entry(db, workspace_id=member.workspace_id, session_id=session_id, payload=payload)
    return get_session_detail(db, workspace_id=member.workspace_id, session_id=session_id)


@router.delete("/waitlist-entries/{entry_id}", status_code=204)
def remove_waitlist_entry(entry_id: UUID, member: CurrentMember, db: DatabaseSession) -> None:
    waitlist.remove_waitlist_entry(db, workspace_id=member.workspace_id, entry_id=entry_id)


@router.post("/waitlist-entries/{entry_id}/book", status_code=201)
def book_waitlist_entry(entry_id: UUID, member: CurrentMember, db: DatabaseSession) -> BookingRead:
    return get_booking_read(db, waitlist.book_waitlist_entry(db, member=member, entry_id=entry_id))
