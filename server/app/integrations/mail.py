import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from app.core.settings import get_settings
from app.core.text import collapse_whitespace

SMTP_TIMEOUT_SECONDS = 20


def send_mail(*, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text email. Raises aiosmtplib.SMTPException if the server does not accept it."""
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    # A subject can contain user text, and a header must not contain a line break.
    message["Subject"] = collapse_whitespace(subject)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].rpartition("@")[2])
    message.set_content(body)
    asyncio.run(
        aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )
