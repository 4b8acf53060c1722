from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.core.text import format_count
from app.models.notifications import NotificationKind
from app.models.sessions import Booking, Session, SessionStatus, WaitlistEntry
from app.models.workspaces import Member
from app.schemas.bookings import BookingCreate
from app.services.scheduling.bookings import check_not_booked, create_booking
from app.services.scheduling.capacity import count_available_seats
from app.services.scheduling.schedule_announcements import describe_sessions, notify_session_staff
from app.services.scheduling.schedule_locks import SessionClosedError, lock_attendees
from app.services.scheduling.session_details import list_waitlist
from app.services.scheduling.session_queries import publish_session_updates
from app.services.scoping import get_in_workspace

MAX_WAITLIST_LENGTH = 100


class WaitlistFullError(ConflictError):
    code = "waitlist_full"


def is_waitlist_open(session: Session) -> bool:
    return session.status == SessionStatus.SCHEDULED and session.end > get_current_time()


def add_waitlist_entry(db: DatabaseSession, *, workspace_id: UUID, session_id: UUID, payload: BookingCreate) -> None:
    """Append the customer. One who is already waiting keeps their position and gets the new guest count."""
    lock_attendees(db, [payload], workspace_id=workspace_id)
    session = get_in_workspace(db, Session, session_id, workspace_id=workspace_id, lock=True)
    if not is_waitlist_open(session):
        raise SessionClosedError(session, "is cancelled or has ended")
    check_not_booked(db, [session], customer_id=payload.customer_id)
    entries = db.exec(select(WaitlistEntry).where(WaitlistEntry.session_id == session_id)).all()
    if entry := next((entry for entry in entries if entry.customer_id == payload.customer_id), None):
        entry.sqlmodel_update(payload.model_dump(exclude_none=True))
    elif len(entries) >= MAX_WAITLIST_LENGTH:
        raise WaitlistFullError(f"the waitlist of session {session_id} has {MAX_WAITLIST_LENGTH} entries")
    else:
        db.add(WaitlistEntry(workspace_id=workspace_id, session_id=session_id, **payload.model_dump()))
    publish_session_updates(db, [session])


def remove_waitlist_entry(db: DatabaseSession, *, workspace_id: UUID, entry_id: UUID) -> None:
    session_id = get_in_workspace(db, WaitlistEntry, entry_id, workspace_id=workspace_id).session_id
    session = get_in_workspace(db, Session, session_id, workspace_id=workspace_id, lock=True)
    db.delete(get_in_workspace(db, WaitlistEntry, entry_id, workspace_id=workspace_id))
    publish_session_updates(db, [session])


def book_waitlist_entry(db: DatabaseSession, *, member: Member, entry_id: UUID) -> Booking:
    entry = get_in_workspace(db, WaitlistEntry, entry_id, workspace_id=member.workspace_id)
    payload = BookingCreate.model_validate(entry)
    return create_booking(
        db, workspace_id=member.workspace_id, session_id=entry.session_id, payload=payload, member_id=member.id
    )


@contextmanager
def announce_freed_seats(db: DatabaseSession, sessions: Sequence[Session]) -> Iterator[None]:
    """If the block frees seats in the locked sessions, notify their staff, in one notification, of who fits."""
    is_in_sessions = col(WaitlistEntry.session_id).in_([session.id for session in sessions])
    waitlisted_ids = set(db.exec(select(WaitlistEntry.session_id).where(is_in_sessions)))
    sessions = [session for session in sessions if session.id in waitlisted_ids and is_waitlist_open(session)]
    previous_counts = count_available_seats(db, sessions)
    yield
    seat_counts = count_available_seats(db, sessions)
    freed_sessions = []
    customer_names: dict[UUID, str] = {}
    for session in sessions:
        if seat_counts[session.id] <= previous_counts[session.id]:
            continue
        entries = list_waitlist(db, session, available_seat_count=seat_counts[session.id])
        if fitting_names := {entry.customer_id: entry.customer_name for entry in entries if entry.fits}:
            freed_sessions.append(session)
            customer_names |= fitting_names
    if not freed_sessions:
        return
    # Only the first customer is named, because deleting a customer deletes notifications by one customer_id.
    (customer_id, name), *others = customer_names.items()
    notify_session_staff(
        db,
        freed_sessions,
        kind=NotificationKind.BOOKING,
        title=f"A place opened for {name}" + (f" or {format_count(len(others), 'other')}" if others else ""),
        text=f"Waitlist · {describe_sessions(db, freed_sessions)}",
        customer_id=customer_id,
    )
