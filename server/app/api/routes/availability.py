from typing import Annotated

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentMember, DatabaseSession
from app.schemas.base import Page
from app.schemas.conflicts import OccurrenceRead, StaffAvailabilityQuery, StaffAvailabilityRead
from app.schemas.open_slots import FreeTimeBooking, OpenSlot, OpenSlotQuery
from app.schemas.sessions import SeriesPreview, SessionDetail
from app.services.scheduling import open_slots, schedule_conflicts, session_series
from app.services.scheduling.session_details import get_session_detail

router = APIRouter()


@router.get("/staff-availability", tags=["sessions"])
def list_staff_availability(
    query: Annotated[StaffAvailabilityQuery, Query()], member: CurrentMember, db: DatabaseSession
) -> Page[StaffAvailabilityRead]:
    """Lists every active member, with the reason why they cannot take a session from start to end."""
    return Page(items=schedule_conflicts.list_staff_availability(db, workspace_id=member.workspace_id, query=query))


@router.post("/series-previews", tags=["seriesPreviews"])
def preview_series(payload: SeriesPreview, member: CurrentMember, db: DatabaseSession) -> Page[OccurrenceRead]:
    """Lists the dates of a weekly series with their conflicts, and stores nothing."""
    return Page(items=session_series.preview_series(db, workspace_id=member.workspace_id, payload=payload))


@router.get("/open-slots", tags=["sessions"])
def list_open_slots(
    query: Annotated[OpenSlotQuery, Query()], member: CurrentMember, db: DatabaseSession
) -> Page[OpenSlot]:
    return Page(items=open_slots.list_open_slots(db, workspace_id=member.workspace_id, query=query))


@router.post("/open-slots/bookings", status_code=201, tags=["sessions"])
def book_free_time(payload: FreeTimeBooking, member: CurrentMember, db: DatabaseSession) -> SessionDetail:
    session = open_slots.book_free_time(db, member=member, payload=payload)
    return get_session_detail(db, workspace_id=member.workspace_id, session_id=session.id)
