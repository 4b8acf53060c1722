"""Signed, expiring URLs of attachment files."""

import hmac
from uuid import UUID

from app.core.clock import get_current_time
from app.core.errors import ForbiddenError
from app.core.security import derive_key
from app.core.settings import get_settings
from app.models.attachments import Attachment, FileVariant

# A URL is the same throughout one period, so that HTTP caches work, and stays valid for the following period.
PERIOD_SECONDS = 60 * 60


class InvalidFileUrlError(ForbiddenError):
    code = "file_url_invalid"


def create_signature(attachment_id: UUID, variant: FileVariant, expires: int) -> str:
    return hmac.digest(derive_key("file-url"), f"{attachment_id}/{variant}/{expires}".encode(), "sha256").hex()


def build_file_url(attachment_id: UUID, variant: FileVariant) -> str:
    expires = (int(get_current_time().timestamp()) // PERIOD_SECONDS + 2) * PERIOD_SECONDS
    signature = create_signature(attachment_id, variant, expires)
    return f"{get_settings().public_base_url}/files/{attachment_id}/{variant}?expires={expires}&signature={signature}"


def build_public_url(attachment: Attachment) -> str:
    """Return a URL from which a platform can fetch attachment for at least PERIOD_SECONDS."""
    return build_file_url(attachment.id, FileVariant.ORIGINAL)


def check_file_url(attachment_id: UUID, variant: FileVariant, *, expires: int, signature: str) -> None:
    if not hmac.compare_digest(signature.encode(), create_signature(attachment_id, variant, expires).encode()):
        raise InvalidFileUrlError("signature does not match the URL")
    if expires <= get_current_time().timestamp():
        raise InvalidFileUrlError("the URL has expired; GET /attachments/{id} returns a new one")
