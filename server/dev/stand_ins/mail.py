"""An SMTP server that keeps received mail in memory, with a page and a JSON route to read it."""

from collections import deque
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, Request, Response

from dev.templating import templates

MAX_MAIL_COUNT = 200


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    body: str


class SmtpSink:
    def __init__(self) -> None:
        self.mails: deque[ReceivedMail] = deque(maxlen=MAX_MAIL_COUNT)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.mails.appendleft(ReceivedMail(envelope.rcpt_tos[0], str(message["Subject"]), message.get_content()))
        return "250 OK"


smtp_sink = SmtpSink()
router = APIRouter(prefix="/mail")


@router.get("/")
def render_mail_page(request: Request) -> Response:
    return templates.TemplateResponse(request, "mail.html", {"mails": list(smtp_sink.mails)})


@router.get("/messages")
def list_mails(recipient: str) -> list[ReceivedMail]:
    """Return the mail sent to recipient, newest first."""
    return [mail for mail in list(smtp_sink.mails) if mail.recipient == recipient]
