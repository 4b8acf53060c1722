"""The capacity rule. The caller of each function holds the row locks of the sessions.

Seats are summed in a statement after the locking one. A subquery of the locking statement reads the snapshot from
before the wait, and oversells.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.models.sessions import Session
from app.services.scheduling.session_queries import USED_SEAT_COUNT


class CapacityError(ConflictError):
    def __init__(self, session: Session, *, available_seat_count: int) -> None:
        used_seat_count = session.capacity - available_seat_count
        details = {
            "sessionId": session.id,
            "start": session.start,
            "usedSeatCount": used_seat_count,
            "availableSeatCount": max(available_seat_count, 0),
        }
        message = f"session {session.id} has capacity {session.capacity} and {used_seat_count} used seats"
        super().__init__(message, details=details)


class SessionFullError(CapacityError):
    code = "session_full"


class CapacityBelowBookingsError(CapacityError):
    code = "capacity_below_bookings"


def count_available_seats(db: DatabaseSession, sessions: Sequence[Session]) -> dict[UUID, int]:
    statement = select(Session.id, USED_SEAT_COUNT).where(col(Session.id).in_([session.id for session in sessions]))
    used_seat_counts = dict(db.exec(statement).all())
    return {session.id: session.capacity - used_seat_counts[session.id] for session in sessions}


def check_capacity(
    db: DatabaseSession,
    sessions: Sequence[Session],
    *,
    seat_count: int,
    error_class: type[CapacityError] = SessionFullError,
) -> None:
    """Raise error_class unless each of sessions has seat_count available seats."""
    available_seat_counts = count_available_seats(db, sessions)
    for session in sessions:
        if seat_count > available_seat_counts[session.id]:
            raise error_class(session, available_seat_count=available_seat_counts[session.id])
