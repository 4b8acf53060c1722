"""Serves file content without a bearer token, since image views, players and Meta fetch these URLs."""

from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Header, Query, Response
from fastapi.responses import FileResponse

from app.integrations.storage import get_storage
from app.models.attachments import AttachmentKind, FileVariant
from app.services.files import stickers
from app.services.files.attachment_files import VARIANT_MIME_TYPES, get_served_attachment
from app.services.files.file_urls import PERIOD_SECONDS, check_file_url

router = APIRouter(tags=["public"])

SAFETY_HEADERS = {"X-Content-Type-Options": "nosniff", "Content-Security-Policy": "default-src 'none'; sandbox"}
STICKER_HEADERS = {**SAFETY_HEADERS, "Content-Type": "image/gif", "Cache-Control": "private, max-age=604800"}


@router.get("/files/{attachment_id}/{variant}", response_class=Response)
def download_file(
    attachment_id: UUID,
    variant: FileVariant,
    expires: int,
    signature: Annotated[str, Query(max_length=64)],
    byte_range: Annotated[str | None, Header(alias="Range", max_length=200)] = None,
) -> Response:
    check_file_url(attachment_id, variant, expires=expires, signature=signature)
    attachment = get_served_attachment(attachment_id)
    disposition = "attachment" if attachment.kind == AttachmentKind.DOCUMENT else "inline"
    headers = {
        **SAFETY_HEADERS,
        "Content-Type": VARIANT_MIME_TYPES.get(variant, attachment.mime),
        "Content-Disposition": f"{disposition}; filename*=UTF-8''{quote(attachment.name, safe='')}",
        "Cache-Control": f"private, max-age={PERIOD_SECONDS}",
    }
    return get_storage().create_response(attachment.get_storage_key(variant), headers=headers, byte_range=byte_range)


@router.get("/sticker-files/{key}.gif", response_class=Response)
def download_sticker(key: str) -> Response:
    if key in stickers.list_bundled_keys():
        return FileResponse(stickers.BUNDLED_DIRECTORY / f"{key}.gif", headers=STICKER_HEADERS)
    return get_storage().create_response(stickers.get_served_storage_key(key), headers=STICKER_HEADERS, byte_range=None)
