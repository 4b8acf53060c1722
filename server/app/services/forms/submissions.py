"""Turns a visitor's input into a submission, a customer and a booking, in one transaction."""

import json
from collections.abc import Mapping
from uuid import UUID

from sqlmodel import col

from app.core.advisory_locks import acquire_advisory_lock, create_lock_key
from app.core.database import DatabaseSession
from app.core.security import hash_secret
from app.models.customers import Customer
from app.models.forms import FormSubmission
from app.models.notifications import NotificationKind, TargetType
from app.models.sessions import Session
from app.schemas.bookings import BookingCreate
from app.schemas.customers import CustomerDetails
from app.services.customers.conversation_links import link_conversations_by_name_and_phone
from app.services.customers.customer_matching import find_customer_id_by_name_and_phone
from app.services.customers.customers import add_customer, get_customer
from app.services.events import publish_resource_change
from app.services.forms.answers import (
    SESSION_UNAVAILABLE_MESSAGE,
    InvalidSubmissionError,
    ParsedSubmission,
    build_session_full_message,
    parse_submission,
)
from app.services.forms.public_forms import PublicForm
from app.services.notifications.notifications import NotificationContent, notify_members
from app.services.scheduling.booking_updates import update_guest_count
from app.services.scheduling.bookings import AlreadyBookedError, create_booking, list_active_bookings
from app.services.scheduling.capacity import SessionFullError
from app.services.scheduling.schedule_locks import SessionClosedError
from app.services.scoping import select_in_workspace


def lock_existing_customer(db: DatabaseSession, parsed: ParsedSubmission, *, workspace_id: UUID) -> Customer | None:
    """If no customer has the name and phone, no other submission can create one until this transaction ends."""
    acquire_advisory_lock(db, create_lock_key("customer-phone", workspace_id, parsed.phone))
    customer_id = find_customer_id_by_name_and_phone(
        db, workspace_id=workspace_id, name=parsed.name, phone=parsed.phone
    )
    return get_customer(db, customer_id, workspace_id=workspace_id, lock=True) if customer_id else None


def create_or_extend_booking(db: DatabaseSession, submission: FormSubmission, *, session_id: UUID) -> None:
    """An existing booking gains any further guests, since the confirmation promises their seats. It never shrinks."""
    workspace_id, guest_count = submission.workspace_id, submission.guest_count
    payload = BookingCreate(customer_id=submission.customer_id, guest_count=guest_count)
    try:
        create_booking(db, workspace_id=workspace_id, session_id=session_id, payload=payload, member_id=None)
    except AlreadyBookedError:
        # An error would tell the visitor that this person is booked.
        submission.was_already_booked = True
        [booking] = list_active_bookings(db, [db.get_one(Session, session_id)], customer_id=submission.customer_id)
        if guest_count > booking.guest_count:
            update_guest_count(db, workspace_id=workspace_id, booking_id=booking.id, guest_count=guest_count)


def book_session(db: DatabaseSession, submission: FormSubmission, *, session_id: UUID, input_name: str) -> None:
    try:
        create_or_extend_booking(db, submission, session_id=session_id)
    except SessionFullError as error:
        available_seat_count = (error.details or {})["availableSeatCount"]
        raise InvalidSubmissionError({input_name: build_session_full_message(available_seat_count)}) from error
    except SessionClosedError as error:
        raise InvalidSubmissionError({input_name: SESSION_UNAVAILABLE_MESSAGE}) from error


def notify_admins(db: DatabaseSession, form: PublicForm, customer: Customer) -> None:
    content = NotificationContent(
        NotificationKind.SUBMISSION, TargetType.FORM, form.id, f"{customer.name} sent a form", form.title, customer.id
    )
    notify_members(db, content, workspace_id=form.workspace_id, member_ids=[], include_admins=True)


def submit_form(db: DatabaseSession, form: PublicForm, values: Mapping[str, str]) -> FormSubmission:
    """Store a submission, or return the earlier one with the same values. Roll back after InvalidSubmissionError.

    values includes a random token of the rendered page, so the same answers on a reloaded page count as new.
    """
    idempotency_key = hash_secret(json.dumps(sorted(values.items())))
    acquire_advisory_lock(db, create_lock_key("form-submission", form.id, idempotency_key))
    statement = select_in_workspace(FormSubmission, form.workspace_id).where(
        col(FormSubmission.form_id) == form.id, col(FormSubmission.idempotency_key) == idempotency_key
    )
    if earlier_submission := db.exec(statement).first():
        return earlier_submission

    parsed = parse_submission(db, form, values)
    # Anyone can type any name and phone, so an existing customer is left unchanged, including their opt-out.
    existing_customer = lock_existing_customer(db, parsed, workspace_id=form.workspace_id)
    details = CustomerDetails(name=parsed.name, phones=[parsed.phone], is_opted_out=not parsed.has_consented)
    customer = existing_customer or add_customer(db, workspace_id=form.workspace_id, details=details)
    submission = FormSubmission(
        workspace_id=form.workspace_id,
        form_id=form.id,
        customer_id=customer.id,
        idempotency_key=idempotency_key,
        name=parsed.name,
        phone=parsed.phone,
        has_consented=parsed.has_consented,
        answers=[answer.model_dump() for answer in parsed.answers],
        session_id=parsed.session_id,
        guest_count=parsed.guest_count,
    )
    if parsed.session_id and form.session_picker:
        book_session(db, submission, session_id=parsed.session_id, input_name=form.session_picker.input_name)
    if existing_customer is None:
        link_conversations_by_name_and_phone(db, customer)
    # A new booking has its own notification.
    if submission.session_id is None or submission.was_already_booked:
        notify_admins(db, form, customer)
    db.add(submission)
    publish_resource_change(db, form.workspace_id, "forms")
    return submission
