"""Recognizes a confirmation that staff sent themselves. They can edit the composer's text, so its content decides."""

import re

from sqlmodel import select

from app.core.database import DatabaseSession
from app.core.wall_clock import format_time_of_day
from app.models.messages import Direction, Message, MessageStatus
from app.models.sessions import Booking, BookingSource, Session
from app.services.inbox.thread_changes import IS_AUTOMATIC_MESSAGE, IS_EXCHANGED_MESSAGE
from app.services.team.workspaces import get_time_zone

KEYWORD_PATTERN = r"\b(booked|confirmed)\b"
QUALIFIER_PATTERN = r"(\b(not|never|cannot|fully|be|if|once|until)|n['\u2019]t)\b"
# A sentence that negates the keyword, makes it conditional or asks it. A false match costs only a second confirmation.
UNCERTAIN_PATTERN = rf"{QUALIFIER_PATTERN}[^.!?\n]*{KEYWORD_PATTERN}|{KEYWORD_PATTERN}[^.!\n]*\?"


def list_confirmation_patterns(db: DatabaseSession, session: Session) -> list[str]:
    """Return what a confirmation of session contains. formatConfirmation in the app must match all of them."""
    zone = get_time_zone(db, session.workspace_id)
    start = session.start.astimezone(zone)
    date_pattern = rf"\b0?{start.day} {start:%b}"
    if session.series_id:
        date_pattern += rf"|\b{start:%A}s\b"
    return [KEYWORD_PATTERN, date_pattern, rf"\b0?{format_time_of_day(start, zone)}"]


def is_confirmation(body: str, patterns: list[str]) -> bool:
    if re.search(UNCERTAIN_PATTERN, body, re.IGNORECASE):
        return False
    return all(re.search(pattern, body, re.IGNORECASE) for pattern in patterns)


def has_manual_confirmation(db: DatabaseSession, booking: Booking, session: Session) -> bool:
    """Whether staff have stated the booking's present date and time in its conversation since booking from it."""
    if booking.source != BookingSource.CONVERSATION:
        return False
    statement = select(Message.body).where(
        Message.conversation_id == booking.conversation_id,
        # WhatsApp messages are dated in whole seconds.
        Message.created_at >= booking.created_at.replace(microsecond=0),
        Message.direction == Direction.OUT,
        Message.status != MessageStatus.FAILED,
        IS_EXCHANGED_MESSAGE,
        ~IS_AUTOMATIC_MESSAGE,
    )
    patterns = list_confirmation_patterns(db, session)
    return any(is_confirmation(body, patterns) for body in db.exec(statement))
