from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentMember, DatabaseSession, Pagination
from app.schemas.base import Page
from app.schemas.bookings import Cancellation
from app.schemas.sessions import SessionCreate, SessionDetail, SessionListQuery, SessionRead, SessionUpdate
from app.services.scheduling import session_queries, session_updates, sessions
from app.services.scheduling.session_details import get_session_detail

router = APIRouter(tags=["sessions"])


@router.get("/sessions")
def list_sessions(
    query: Annotated[SessionListQuery, Query()], member: CurrentMember, db: DatabaseSession
) -> Page[SessionRead]:
    """Lists the sessions that overlap a range of at most 62 days, in start order."""
    return session_queries.list_sessions(db, workspace_id=member.workspace_id, query=query)


@router.post("/sessions", status_code=201)
def create_session(payload: SessionCreate, member: CurrentMember, db: DatabaseSession) -> SessionDetail:
    """Creates a session, or a weekly series whose first session it returns."""
    session = sessions.create_session(db, member=member, payload=payload)
    return get_session_detail(db, workspace_id=member.workspace_id, session_id=session.id)


@router.get("/sessions/{session_id}")
def get_session(session_id: UUID, member: CurrentMember, db: DatabaseSession) -> SessionDetail:
    return get_session_detail(db, workspace_id=member.workspace_id, session_id=session_id)


@router.put("/sessions/{session_id}")
def update_session(
    session_id: UUID, payload: SessionUpdate, member: CurrentMember, db: DatabaseSession
) -> SessionDetail:
    """With scope "following", later sessions get the fields that changed. bookingChanges applies to this one only.

    repeat adds later dates to a scheduled session that has no following sessions.
    """
    session_updates.update_session(db, member=member, session_id=session_id, payload=payload)
    return get_session_detail(db, workspace_id=member.workspace_id, session_id=session_id)


@router.post("/sessions/{session_id}/cancel")
def cancel_session(
    session_id: UUID, payload: Cancellation, member: CurrentMember, db: DatabaseSession
) -> SessionDetail:
    sessions.cancel_session(db, member=member, session_id=session_id, scope=payload.scope)
    return get_session_detail(db, workspace_id=member.workspace_id, session_id=session_id)


@router.get("/members/{member_id}/sessions")
def list_member_sessions(
    member_id: UUID, page: Pagination, member: CurrentMember, db: DatabaseSession
) -> Page[SessionRead]:
    """Lists the member's scheduled sessions that have not started."""
    return session_queries.list_member_sessions(db, workspace_id=member.workspace_id, member_id=member_id, page=page)
