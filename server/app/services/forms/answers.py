"""Validates what a visitor entered. The error messages are shown to the visitor."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import col

from app.core.database import DatabaseSession
from app.core.phones import InvalidPhoneError, format_phone, parse_phone
from app.core.text import collapse_whitespace
from app.models.sessions import Session
from app.schemas.forms import Answer, FieldType, FormField
from app.services.forms.public_forms import PublicForm, list_offered_sessions
from app.services.scheduling.session_queries import USED_SEAT_COUNT, list_session_reads

MAX_NAME_LENGTH = 80
MAX_ANSWER_LENGTH = 1000
SESSION_UNAVAILABLE_MESSAGE = "That session is no longer available. Please choose another."
MISSING_ANSWER_MESSAGES = {
    FieldType.TEXT: "Fill in this field.",
    FieldType.PHONE: "Enter a phone number.",
    FieldType.CHOICE: "Choose one.",
    FieldType.SESSION_PICKER: "Choose a session.",
}


class InvalidAnswerError(ValueError):
    pass


class InvalidSubmissionError(ValueError):
    def __init__(self, messages_by_input: dict[str, str]) -> None:
        super().__init__(f"invalid inputs: {', '.join(messages_by_input)}")
        self.messages_by_input = messages_by_input


@dataclass
class ParsedSubmission:
    has_consented: bool
    name: str = ""
    phone: str = ""
    answers: list[Answer] = field(default_factory=list)
    session_id: UUID | None = None
    guest_count: int = 0


def build_session_full_message(available_seat_count: int) -> str:
    if available_seat_count == 0:
        return "Session full. Please choose another time."
    seat_text = "1 place is" if available_seat_count == 1 else f"{available_seat_count} places are"
    return f"Session full for your group: only {seat_text} left. Bring fewer guests or choose another time."


def parse_text(text: str, *, max_length: int) -> str:
    if len(text) > max_length:
        raise InvalidAnswerError(f"Use {max_length:,} characters or fewer.")
    return text


def parse_phone_answer(text: str, *, country: str) -> str:
    try:
        return parse_phone(parse_text(text, max_length=MAX_ANSWER_LENGTH), country)
    except InvalidPhoneError as error:
        raise InvalidAnswerError("Check this number. For another country, start with + and its code.") from error


def parse_guest_count(text: str, picker: FormField) -> int:
    if text not in ["", *map(str, range(picker.guest_limit + 1))]:
        raise InvalidAnswerError(f"Enter a number from 0 to {picker.guest_limit}.")
    return int(text or 0)


def parse_session_answer(db: DatabaseSession, form: PublicForm, text: str, *, guest_count: int) -> str:
    """Describe the session whose id is text. The booking checks the seats again, under the session's lock."""
    try:
        is_chosen = col(Session.id) == UUID(text)
    except ValueError as error:
        raise InvalidAnswerError(SESSION_UNAVAILABLE_MESSAGE) from error
    slot = next(iter(list_offered_sessions(db, form, is_chosen)), None)
    if slot is None:
        has_no_seat = col(Session.capacity) <= USED_SEAT_COUNT
        is_full = list_session_reads(db, is_chosen, has_no_seat, workspace_id=form.workspace_id)
        raise InvalidAnswerError(build_session_full_message(0) if is_full else SESSION_UNAVAILABLE_MESSAGE)
    if slot.available_seat_count is not None and slot.available_seat_count <= guest_count:
        raise InvalidAnswerError(build_session_full_message(slot.available_seat_count))
    return f"{slot.service_name}, {form.format_time_range(slot.start, slot.end)}"


def parse_answer(db: DatabaseSession, form: PublicForm, form_field: FormField, text: str, *, guest_count: int) -> str:
    if form_field.type == FieldType.SESSION_PICKER:
        return parse_session_answer(db, form, text, guest_count=guest_count)
    if form_field.type == FieldType.PHONE:
        return format_phone(parse_phone_answer(text, country=form.country))
    if form_field.type == FieldType.CHOICE and text not in form_field.options:
        raise InvalidAnswerError(MISSING_ANSWER_MESSAGES[FieldType.CHOICE])
    return parse_text(text, max_length=MAX_ANSWER_LENGTH)


def parse_submission(db: DatabaseSession, form: PublicForm, values: Mapping[str, str]) -> ParsedSubmission:
    """Raise InvalidSubmissionError with a message for every invalid input. values maps input names to text."""
    submission = ParsedSubmission(has_consented=values.get("consent") == "yes")
    messages_by_input = {}

    @contextmanager
    def read_input(input_name: str) -> Iterator[str]:
        try:
            yield values.get(input_name, "").strip()
        except InvalidAnswerError as error:
            messages_by_input[input_name] = str(error)

    with read_input("name") as text:
        if not any(character.isalnum() for character in text):
            raise InvalidAnswerError("Enter your name.")
        submission.name = parse_text(collapse_whitespace(text), max_length=MAX_NAME_LENGTH)
    with read_input("phone") as text:
        if not text:
            raise InvalidAnswerError("Enter your mobile number.")
        submission.phone = parse_phone_answer(text, country=form.country)
    if (picker := form.session_picker) and values.get(picker.input_name):
        with read_input("guests") as text:
            submission.guest_count = parse_guest_count(text, picker) if picker.guest_limit else 0
    for form_field in form.fields:
        with read_input(form_field.input_name) as text:
            if text:
                value = parse_answer(db, form, form_field, text, guest_count=submission.guest_count)
                submission.answers.append(Answer(label=form_field.label, value=value))
                if form_field is picker:
                    submission.session_id = UUID(text)
            elif form_field.required:
                raise InvalidAnswerError(MISSING_ANSWER_MESSAGES[form_field.type])
    if messages_by_input:
        raise InvalidSubmissionError(messages_by_input)
    return submission
