"""Confirms a submission. Its link can be forwarded, so a confirmation names no person."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from icalendar import Calendar, Event
from sqlmodel import col

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import NotFoundError
from app.models.forms import FormSubmission
from app.models.sessions import Booking, Session, SessionStatus
from app.services.forms.public_forms import PublicForm
from app.services.scheduling.service_catalog import list_public_services
from app.services.scheduling.session_queries import IS_ACTIVE_BOOKING, list_session_reads
from app.services.scoping import get_in_workspace, select_in_workspace


@dataclass(frozen=True)
class ConfirmedSession:
    submission_id: UUID
    service_name: str
    start: datetime
    end: datetime
    location: str
    guest_count: int
    is_cancelled: bool


def find_confirmed_session(db: DatabaseSession, form: PublicForm, submission_id: UUID) -> ConfirmedSession | None:
    """Return the current state of the session that a submission chose, or None if it chose none."""
    submission = get_in_workspace(db, FormSubmission, submission_id, workspace_id=form.workspace_id)
    if submission.form_id != form.id:
        raise NotFoundError(f"FormSubmission {submission_id} belongs to another form")
    if submission.session_id is None:
        return None
    [session] = list_session_reads(db, col(Session.id) == submission.session_id, workspace_id=form.workspace_id)
    active_bookings = select_in_workspace(Booking, form.workspace_id).where(
        col(Booking.session_id) == session.id, col(Booking.customer_id) == submission.customer_id, IS_ACTIVE_BOOKING
    )
    public_ids = {service.id for service in list_public_services(db, workspace_id=form.workspace_id)}
    return ConfirmedSession(
        submission_id=submission_id,
        service_name=" + ".join(service.name for service in session.services if service.id in public_ids) or "Session",
        start=session.start,
        end=session.end,
        location=session.location,
        guest_count=submission.guest_count,
        is_cancelled=session.status == SessionStatus.CANCELLED or db.exec(active_bookings).first() is None,
    )


def build_calendar_file(form: PublicForm, session: ConfirmedSession) -> bytes:
    event = Event()
    event.add("uid", str(session.submission_id))
    event.add("dtstamp", get_current_time())
    event.add("dtstart", session.start.astimezone(UTC))
    event.add("dtend", session.end.astimezone(UTC))
    event.add("summary", f"{session.service_name} at {form.business_name}")
    event.add("location", ", ".join(filter(None, [form.business_name, session.location])))
    event.add("status", "CANCELLED" if session.is_cancelled else "CONFIRMED")
    calendar = Calendar()
    calendar.add("prodid", "-//Foyer//Booking//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
