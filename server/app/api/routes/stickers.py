from uuid import UUID

from fastapi import APIRouter, Request

from app.api.dependencies import CurrentMember, DatabaseSession, DetachedMember
from app.api.uploads import UPLOAD_OPENAPI_BODY, process_upload
from app.schemas.attachments import MAX_STICKER_UPLOAD_BYTES, StickerList, StickerRead
from app.services.files import stickers

router = APIRouter(prefix="/stickers", tags=["stickers"])


@router.get("")
def list_stickers(member: CurrentMember, db: DatabaseSession) -> StickerList:
    return StickerList(items=stickers.list_stickers(db, member=member))


@router.post("", status_code=201, openapi_extra=UPLOAD_OPENAPI_BODY)
async def upload_sticker(request: Request, member: DetachedMember) -> StickerRead:
    """Converts a GIF or another image of at most 8 MB to a sticker of the workspace."""
    return await process_upload(
        request, stickers.create_sticker, member=member, max_size_bytes=MAX_STICKER_UPLOAD_BYTES
    )


@router.delete("/{sticker_id}", status_code=204)
def remove_sticker(sticker_id: UUID, member: CurrentMember, db: DatabaseSession) -> None:
    """Removes the sticker from the list. Messages that contain it still show it."""
    stickers.remove_sticker(db, member=member, sticker_id=sticker_id)
