"""Creates, cancels and completes sessions."""

from itertools import groupby
from uuid import UUID

from sqlmodel import col, select

from app.core.advisory_locks import acquire_advisory_lock, create_lock_key
from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import InvalidFieldError
from app.core.intervals import Interval
from app.core.wall_clock import get_local_date
from app.models.sessions import Session, SessionSeries, SessionStatus
from app.models.workspaces import Member
from app.schemas.bookings import SeriesScope
from app.schemas.sessions import SessionCreate, SessionFields
from app.services.notifications.notifications import delete_session_alerts
from app.services.scheduling.bookings import add_bookings
from app.services.scheduling.schedule_announcements import ScheduleChange, announce_session_change
from app.services.scheduling.schedule_conflicts import Reservation, check_conflicts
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
from app.services.scheduling.service_catalog import check_services_active
from app.services.scheduling.session_queries import (
    IS_SCHEDULED,
    has_staff_member,
    is_future_session,
    publish_session_updates,
)
from app.services.scheduling.session_series import list_occurrences
from app.services.scoping import select_in_workspace
from app.services.team.workspaces import get_time_zone

COMPLETION_BATCH_SIZE = 500
# The fields that the sessions of a series have in common.
SHARED_FIELD_NAMES = set(SessionFields.model_fields) - {"start", "end"}


def find_created_session(db: DatabaseSession, client_session_id: UUID, *, workspace_id: UUID) -> Session | None:
    """Return the session of an earlier request with client_session_id, waiting for one that is still in progress."""
    acquire_advisory_lock(db, create_lock_key("client-session", client_session_id))
    statement = select_in_workspace(Session, workspace_id).where(Session.client_session_id == client_session_id)
    return db.exec(statement).first()


def list_requested_periods(db: DatabaseSession, payload: SessionCreate, *, workspace_id: UUID) -> list[Interval]:
    zone = get_time_zone(db, workspace_id)
    occurrences = list_occurrences(Interval(payload.start, payload.end), payload.repeat, zone)
    periods = [period for period in occurrences if get_local_date(period.start, zone) not in payload.skipped_dates]
    if not periods:
        raise InvalidFieldError("skippedDates", "must leave at least one date")
    return periods


def create_session(db: DatabaseSession, *, member: Member, payload: SessionCreate) -> Session:
    """Create a session, or every session of a series, with the bookings. Return the first session."""
    workspace_id = member.workspace_id
    if payload.client_session_id and (
        existing := find_created_session(db, payload.client_session_id, workspace_id=workspace_id)
    ):
        return existing
    check_services_active(db, payload.service_ids, workspace_id=workspace_id)
    periods = list_requested_periods(db, payload, workspace_id=workspace_id)
    lock_attendees(db, payload.bookings, workspace_id=workspace_id)
    check_members_active(lock_members(db, payload.staff_ids, workspace_id=workspace_id))
    if payload.location:
        lock_rooms(db, workspace_id=workspace_id)
    reservations = [Reservation(period, payload.staff_ids, payload.location) for period in periods]
    check_conflicts(db, reservations, member=member, payload=payload)

    fields = payload.model_dump(include=SHARED_FIELD_NAMES)
    if payload.repeat is not None:
        series = SessionSeries(workspace_id=workspace_id)
        db.add(series)
        db.flush()
        fields["series_id"] = series.id
    sessions = [Session(workspace_id=workspace_id, start=start, end=end, **fields) for start, end in periods]
    sessions[0].client_session_id = payload.client_session_id
    db.add_all(sessions)
    db.flush()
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
