"""Locks for scheduling.

To avoid deadlocks, a transaction locks customers, members, rooms, sessions and conversations in that order, and the
rows of each table in id order.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select

from app.core.advisory_locks import acquire_advisory_lock, create_lock_key
from app.core.database import DatabaseSession
from app.core.errors import ConflictError, NotFoundError
from app.models.conversations import Conversation
from app.models.sessions import Booking, Session, SessionStatus
from app.models.workspaces import Member
from app.schemas.bookings import BookingCreate, SeriesScope
from app.services.customers.customers import get_customers
from app.services.scheduling.session_queries import IS_ACTIVE_BOOKING, is_later_in_series
from app.services.scoping import get_in_workspace, get_many_in_workspace, select_in_workspace


class SessionClosedError(ConflictError):
    code = "session_closed"

    def __init__(self, session: Session, reason: str) -> None:
        super().__init__(f"session {session.id} {reason}", details={"status": session.status.value})


def check_not_cancelled(session: Session) -> None:
    if session.status == SessionStatus.CANCELLED:
        raise SessionClosedError(session, "is cancelled")


def lock_attendees(db: DatabaseSession, payloads: Sequence[BookingCreate], *, workspace_id: UUID) -> None:
    """Resolve the ids of payloads, and lock the customers against a concurrent deletion or merge."""
    get_customers(db, [payload.customer_id for payload in payloads], workspace_id=workspace_id, lock=True)
    if conversation_ids := [payload.conversation_id for payload in payloads if payload.conversation_id]:
        get_many_in_workspace(db, Conversation, conversation_ids, workspace_id=workspace_id)


def lock_members(db: DatabaseSession, member_ids: Collection[UUID], *, workspace_id: UUID) -> list[Member]:
    """Lock members, so that their roster and their set of sessions stay as they are read."""
    return get_many_in_workspace(db, Member, member_ids, workspace_id=workspace_id, lock=True)


def check_members_active(members: Collection[Member]) -> None:
    for member in members:
        if member.removed_at is not None:
            raise NotFoundError(f"Member {member.id} is removed")


def lock_rooms(db: DatabaseSession, *, workspace_id: UUID) -> None:
    """Lock every room of the workspace, because the rooms of a series are unknown until its sessions are locked."""
    acquire_advisory_lock(db, create_lock_key("rooms", workspace_id))


def lock_sessions(db: DatabaseSession, *conditions: ColumnElement[bool], workspace_id: UUID) -> list[Session]:
    """Lock the matching sessions and return them in start order."""
    statement = select_in_workspace(Session, workspace_id).where(*conditions).order_by(col(Session.id))
    sessions = db.exec(statement.with_for_update(key_share=True).execution_options(populate_existing=True))
    return sorted(sessions, key=lambda session: session.start)


def lock_sessions_in_scope(
    db: DatabaseSession, session_id: UUID, scope: SeriesScope, *, workspace_id: UUID
) -> list[Session]:
    """Lock and return the session, then, for SeriesScope.FOLLOWING, the later scheduled sessions of its series."""
    if scope == SeriesScope.THIS:
        return [get_in_workspace(db, Session, session_id, workspace_id=workspace_id, lock=True)]
    session = get_in_workspace(db, Session, session_id, workspace_id=workspace_id)
    is_in_scope = or_(col(Session.id) == session_id, is_later_in_series(session))
    sessions = lock_sessions(db, is_in_scope, workspace_id=workspace_id)
    return [session, *(other for other in sessions if other.id != session_id)]


def lock_booking_conversations(
    db: DatabaseSession, sessions: Sequence[Session], payloads: Sequence[BookingCreate] = ()
) -> None:
    """Lock the conversations of payloads and of the bookings of sessions, which can all get a booking event."""
    is_in_sessions = col(Booking.session_id).in_([session.id for session in sessions])
    booked_ids = db.exec(select(Booking.conversation_id).where(is_in_sessions, IS_ACTIVE_BOOKING))
    if conversation_ids := [*filter(None, [*booked_ids, *(payload.conversation_id for payload in payloads)])]:
        get_many_in_workspace(db, Conversation, conversation_ids, workspace_id=sessions[0].workspace_id, lock=True)
