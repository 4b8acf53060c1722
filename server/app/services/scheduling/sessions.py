"""Creates, cancels and completes sessions."""

from itertools import groupby
from uuid import UUID

from sqlmodel import col, select

from app.core.advisory_locks import acquire_advisory_lock, create_lock_key
from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.sessions import Session, SessionStatus
from app.models.workspaces import Member
from app.schemas.bookings import SeriesScope
from app.schemas.sessions import SessionCreate
from app.services.notifications.notifications import delete_session_alerts
from app.services.scheduling.bookings import add_bookings
from app.services.scheduling.schedule_announcements import ScheduleChange, announce_session_change
from app.services.scheduling.schedule_locks import (
    SessionClosedError,
    check_members_active,
    lock_attendees,
    lock_booking_conversations,
    lock_members,
    lock_rooms,
    lock_sessions,
    lock_sessions_in_scope,
)
from app.services.scheduling.session_queries import (
    IS_SCHEDULED,
    has_staff_member,
    is_future_session,
    publish_session_updates,
)
from app.services.scheduling.session_series import add_sessions, create_series, list_requested_periods
from app.services.scoping import select_in_workspace

COMPLETION_BATCH_SIZE = 500


def find_created_session(db: DatabaseSession, client_session_id: UUID, *, workspace_id: UUID) -> Session | None:
    """Return the session of an earlier request with client_session_id, waiting for one that is still in progress."""
    acquire_advisory_lock(db, create_lock_key("client-session", client_session_id))
    statement = select_in_workspace(Session, workspace_id).where(Session.client_session_id == client_session_id)
    return db.exec(statement).first()


def create_session(db: DatabaseSession, *, member: Member, payload: SessionCreate) -> Session:
    """Create a session, or every session of a series, with the bookings. Return the first session."""
    workspace_id = member.workspace_id
    if payload.client_session_id and (
        existing := find_created_session(db, payload.client_session_id, workspace_id=workspace_id)
    ):
        return existing
    periods = list_requested_periods(db, payload, workspace_id=workspace_id)
    lock_attendees(db, payload.bookings, workspace_id=workspace_id)
    check_members_active(lock_members(db, payload.staff_ids, workspace_id=workspace_id))
    if payload.location:
        lock_rooms(db, workspace_id=workspace_id)
    series_id = create_series(db, workspace_id=workspace_id) if payload.repeat else None
    sessions = add_sessions(db, periods, member=member, payload=payload, series_id=series_id)
    sessions[0].client_session_id = payload.client_session_id
    lock_booking_conversations(db, sessions, payload.bookings)
    for booking in payload.bookings:
        add_bookings(db, sessions, booking, member_id=member.id)
    publish_session_updates(db, sessions)
    return sessions[0]


def cancel_session(db: DatabaseSession, *, member: Member, session_id: UUID, scope: SeriesScope) -> None:
    """Cancel the scheduled sessions in scope. Idempotent."""
    sessions = lock_sessions_in_scope(db, session_id, scope, workspace_id=member.workspace_id)
    if sessions[0].status == SessionStatus.COMPLETED:
        raise SessionClosedError(sessions[0], "is completed")
    sessions = [session for session in sessions if session.status == SessionStatus.SCHEDULED]
    if not sessions:
        return
    for session in sessions:
        session.status = SessionStatus.CANCELLED
        session.version += 1
    lock_booking_conversations(db, sessions)
    announce_session_change(db, ScheduleChange.SESSION_CANCELLED, sessions, actor_id=member.id)
    delete_session_alerts(db, [session.id for session in sessions], workspace_id=member.workspace_id)
    publish_session_updates(db, sessions)


def unassign_member(db: DatabaseSession, *, workspace_id: UUID, member_id: UUID) -> None:
    """Remove the member from the staff of every session that has not started. The caller has locked the member."""
    sessions = lock_sessions(db, has_staff_member(member_id), is_future_session(), workspace_id=workspace_id)
    for session in sessions:
        session.staff_ids = [staff_id for staff_id in session.staff_ids if staff_id != member_id]
        session.version += 1
    publish_session_updates(db, sessions)


def complete_ended_sessions(db: DatabaseSession) -> None:
    statement = (
        select(Session)
        .where(IS_SCHEDULED, Session.end <= get_current_time())
        .order_by(col(Session.workspace_id))
        .limit(COMPLETION_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    sessions = db.exec(statement).all()
    for session in sessions:
        session.status = SessionStatus.COMPLETED
    for _, workspace_sessions in groupby(sessions, key=lambda session: session.workspace_id):
        publish_session_updates(db, list(workspace_sessions))
