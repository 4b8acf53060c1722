"""The default templates and their values. Meta approves a template's text, so new wording needs a new name."""

from collections.abc import Mapping, Sequence
from itertools import groupby
from uuid import UUID
from zoneinfo import ZoneInfo

from app.core.text import collapse_whitespace
from app.core.wall_clock import format_local_time
from app.integrations.meta.templates import Template
from app.models.notices import NoticeKind
from app.models.sessions import Session

TEMPLATE_PREFIX = "foyer_"
MAX_LISTED_SESSION_COUNT = 4
MAX_SERVICES_LENGTH = 100
EXAMPLE_NAME = "Maya"
EXAMPLE_SESSIONS = "Reformer on Fri 15 Jan, 9:30"

TEMPLATE_BODIES = {
    NoticeKind.CONFIRMATION: "Hi {{1}}, your booking at {{2}} is confirmed: {{3}}. Reply here if anything changes.",
    NoticeKind.REMINDER: "Hi {{1}}, a reminder of your booking at {{2}}: {{3}}. Reply here if you can't make it.",
    NoticeKind.MOVE: "Hi {{1}}, your booking at {{2}} has moved. It is now {{3}}. Reply here if that doesn't suit you.",
    NoticeKind.CANCELLATION: "Hi {{1}}, we're sorry: {{2}} has had to cancel {{3}}. Reply here to book another time.",
}
TEMPLATES = {
    kind: Template(name=f"{TEMPLATE_PREFIX}booking_{kind}", language="en", body=body)
    for kind, body in TEMPLATE_BODIES.items()
}


def build_values(*, customer_name: str, business_name: str, sessions_text: str) -> dict[str, str]:
    texts = [collapse_whitespace(customer_name).partition(" ")[0], business_name, sessions_text]
    return {f"body_{position}": collapse_whitespace(text) for position, text in enumerate(texts, 1)}


def build_example_values(business_name: str) -> dict[str, str]:
    return build_values(customer_name=EXAMPLE_NAME, business_name=business_name, sessions_text=EXAMPLE_SESSIONS)


def format_sessions(sessions: Sequence[Session], service_names: Mapping[UUID, str], zone: ZoneInfo) -> str:
    """Describe sessions, which are in start order, by their services: a title can name another customer."""

    def format_services(session: Session) -> str:
        return " + ".join(service_names[service_id] for service_id in session.service_ids)[:MAX_SERVICES_LENGTH]

    text = "; ".join(
        f"{services} on {' and '.join(format_local_time(session.start, zone) for session in group)}"
        for services, group in groupby(sessions[:MAX_LISTED_SESSION_COUNT], key=format_services)
    )
    unlisted_count = len(sessions) - MAX_LISTED_SESSION_COUNT
    if unlisted_count > 0:
        text += f", plus {unlisted_count} more until {format_local_time(sessions[-1].start, zone)}"
    return text
