"""Uploads and downloads, with each platform's documented types and sizes."""

import os
from typing import Annotated

import httpx
from fastapi import APIRouter, Header, Response

from app.core.settings import get_settings
from app.integrations.meta.graph import get_http_client
from app.models.connections import Platform
from dev.stand_ins.meta.errors import SimulatedGraphError, check_parameter
from dev.stand_ins.meta.faults import apply_faults
from dev.stand_ins.meta.payloads import GraphPayload, Upload
from dev.stand_ins.meta.state import JsonObject, MediaFile, edit_account, get_state_path, load_account, store_media
from dev.stand_ins.meta.tokens import CurrentGrant, get_grant

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
WHATSAPP_DOCUMENT_TYPES = ("text/plain", "application/pdf", "application/msword", "application/vnd.")
# Message type -> (MIME type prefixes, maximum size in bytes).
MEDIA_LIMITS: dict[Platform, dict[str, tuple[tuple[str, ...], int]]] = {
    Platform.WHATSAPP: {
        "image": (("image/jpeg", "image/png"), 5 * MEGABYTE),
        "sticker": (("image/webp",), 500 * KILOBYTE),
        "video": (("video/mp4", "video/3gpp"), 16 * MEGABYTE),
        "audio": (("audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg"), 16 * MEGABYTE),
        "document": (WHATSAPP_DOCUMENT_TYPES, 100 * MEGABYTE),
    },
    Platform.MESSENGER: {
        "image": (("image/",), 25 * MEGABYTE),
        "video": (("video/",), 25 * MEGABYTE),
        "audio": (("audio/",), 25 * MEGABYTE),
        "file": (("",), 25 * MEGABYTE),
    },
    Platform.INSTAGRAM: {
        "image": (("image/jpeg", "image/png", "image/gif"), 8 * MEGABYTE),
        "video": (("video/mp4", "video/ogg", "video/x-msvideo", "video/quicktime", "video/webm"), 25 * MEGABYTE),
        "audio": (("audio/aac", "audio/mp4", "audio/x-m4a", "audio/wav", "audio/x-wav"), 25 * MEGABYTE),
        "file": (("application/pdf",), 25 * MEGABYTE),
    },
}

router = APIRouter()


def get_media_type(platform: Platform, mime_type: str) -> str | None:
    return next(
        (name for name, (prefixes, _) in MEDIA_LIMITS[platform].items() if mime_type.startswith(prefixes)), None
    )


def check_media(platform: Platform, media_type: str | None, media: MediaFile) -> None:
    prefixes, max_size_bytes = MEDIA_LIMITS[platform].get(media_type or "", ((), 0))
    is_type_valid = media.mime_type.startswith(prefixes)
    message = f"{media.mime_type} of {media.size_bytes} bytes is not accepted as {media_type}"
    if platform == Platform.WHATSAPP:
        check_parameter(is_type_valid and media.size_bytes <= max_size_bytes, message, code=131053)
    check_parameter(is_type_valid, message, subcode=2018047)
    check_parameter(media.size_bytes <= max_size_bytes, message, subcode=2018109)


def fetch_upload(url: str) -> Upload:
    """Download a file as Meta does. The simulator contacts only the local API."""
    base_url = get_settings().public_base_url
    check_parameter(url.startswith(f"{base_url}/"), "Failed to fetch the file from the URL", subcode=2018008)
    try:
        response = get_http_client().get(os.environ["LOOPBACK_API_URL"] + url.removeprefix(base_url), timeout=30)
        response.raise_for_status()
    except httpx.HTTPError as error:
        raise SimulatedGraphError(100, "Failed to fetch the file from the URL", subcode=2018008) from error
    return Upload(response.content, response.headers["content-type"], response.url.path.rpartition("/")[2])


def store_upload(account_id: str, media_type: str | None, upload: Upload | None) -> MediaFile:
    if upload is None:
        raise SimulatedGraphError(100, "A file is required")
    with edit_account(account_id) as account:
        media = store_media(account, upload.content, mime_type=upload.mime_type, filename=upload.filename)
        check_media(account.platform, media_type or get_media_type(account.platform, upload.mime_type), media)
    return media


def resolve_attachment(account_id: str, attachment: JsonObject, upload: Upload | None) -> MediaFile:
    """Return the file of a Messenger or Instagram attachment, given by id, URL or upload."""
    payload = attachment.get("payload") or {}
    if "attachment_id" in payload:
        return get_uploaded_media(account_id, attachment["type"], payload["attachment_id"])
    return store_upload(account_id, attachment["type"], fetch_upload(payload["url"]) if "url" in payload else upload)


def get_uploaded_media(account_id: str, media_type: str, media_id: str) -> MediaFile:
    account = load_account(account_id)
    check_parameter(media_id in account.media, f"{media_id} is not a media id of this account")
    check_media(account.platform, media_type, account.media[media_id])
    return account.media[media_id]


@router.post("/v{version}/{node_id}/media")
def upload_whatsapp_media(node_id: str, request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    account = grant.get_account(node_id)
    apply_faults(account.id, "upload")
    check_parameter(request.body.get("messaging_product") == "whatsapp", "messaging_product is required")
    return {"id": store_upload(account.id, None, request.upload).id}


@router.post("/v{version}/{node_id}/message_attachments")
def upload_attachment(node_id: str, request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    account = grant.get_account(node_id)
    apply_faults(account.id, "upload")
    return {"attachment_id": resolve_attachment(account.id, request.body["message"]["attachment"], request.upload).id}


@router.get("/media/{account_id}/{media_id}")
def download_media(account_id: str, media_id: str, authorization: Annotated[str, Header()] = "") -> Response:
    if load_account(account_id).platform == Platform.WHATSAPP:
        get_grant(authorization).get_account(account_id)
    apply_faults(account_id, "download")
    return create_media_response(account_id, media_id)


def create_media_response(account_id: str, media_id: str) -> Response:
    media = load_account(account_id).media.get(media_id)
    if media is None:
        return Response(status_code=404)
    return Response(get_state_path(f"{media.id}.bin").read_bytes(), media_type=media.mime_type)
