"""The bundled stickers and each workspace's uploads. Each has a GIF and, for WhatsApp, a WebP."""

from dataclasses import fields
from datetime import timedelta
from functools import cache
from pathlib import Path, PurePosixPath
from typing import IO
from uuid import UUID

from sqlmodel import col, delete, func, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from app.integrations.storage import get_storage
from app.models.attachments import Sticker
from app.models.connections import Platform
from app.models.workspaces import Member, Workspace
from app.schemas.attachments import StickerRead
from app.services.events import publish_resource_change
from app.services.files.sticker_urls import build_sticker_path, build_sticker_url, parse_sticker_key
from app.services.media.file_types import sanitize_name
from app.services.media.files import FileContent, StickerFiles
from app.services.media.preparation import prepare_sticker
from app.services.scoping import get_in_workspace, is_in_workspace, select_in_workspace

BUNDLED_DIRECTORY = Path(__file__).parents[2] / "assets" / "stickers"
MAX_UPLOADED_STICKER_COUNT = 100
UPLOAD_TIMEOUT = timedelta(hours=1)
IS_LISTED = col(Sticker.removed_at).is_(None) & ~col(Sticker.is_pending)


class StickerLimitError(ConflictError):
    code = "sticker_limit_reached"


@cache
def list_bundled_keys() -> list[str]:
    return sorted(path.stem for path in BUNDLED_DIRECTORY.glob("*.gif"))


def build_storage_key(workspace_id: UUID, key: str | UUID, extension: str) -> str:
    return f"{workspace_id}/stickers/{key}.{extension}"


def can_remove_sticker(member: Member, sticker: Sticker) -> bool:
    return member.is_admin or sticker.uploader_member_id == member.id


def build_sticker_read(member: Member, sticker: Sticker) -> StickerRead:
    url = build_sticker_url(sticker.id)
    return StickerRead(id=sticker.id, name=sticker.name, url=url, is_removable=can_remove_sticker(member, sticker))


def list_stickers(db: DatabaseSession, *, member: Member) -> list[StickerRead]:
    """Return the workspace's uploads, newest first, and then the bundled stickers."""
    statement = select_in_workspace(Sticker, member.workspace_id).where(IS_LISTED)
    uploads = db.exec(statement.order_by(col(Sticker.created_at).desc()))
    return [
        *(build_sticker_read(member, sticker) for sticker in uploads),
        *(
            StickerRead(name=key.replace("-", " ").capitalize(), url=build_sticker_url(key))
            for key in list_bundled_keys()
        ),
    ]


def create_sticker(*, member: Member, file: IO[bytes], name: str) -> StickerRead:
    with open_transaction() as db:
        count = db.exec(select(func.count()).where(is_in_workspace(Sticker, member.workspace_id), IS_LISTED)).one()
    if count >= MAX_UPLOADED_STICKER_COUNT:
        raise StickerLimitError(f"a workspace can have {MAX_UPLOADED_STICKER_COUNT} uploaded stickers")
    sticker_files = prepare_sticker(file)
    # The row is committed before its files, so that delete_interrupted_stickers finds those of a failed upload.
    sticker = Sticker(
        workspace_id=member.workspace_id,
        uploader_member_id=member.id,
        name=PurePosixPath(sanitize_name(name)).stem,
        is_pending=True,
    )
    with open_transaction() as db:
        db.add(sticker)
    for extension, output in vars(sticker_files).items():
        with output:
            get_storage().write_file(build_storage_key(member.workspace_id, sticker.id, extension), output)
    with open_transaction() as db:
        sticker.is_pending = False
        db.add(sticker)
        publish_resource_change(db, member.workspace_id, "stickers")
    return build_sticker_read(member, sticker)


def delete_interrupted_stickers() -> None:
    statement = select(Sticker).where(col(Sticker.is_pending), Sticker.created_at < get_current_time() - UPLOAD_TIMEOUT)
    with open_transaction() as db:
        stickers = db.exec(statement).all()
    for sticker in stickers:
        for field in fields(StickerFiles):
            get_storage().delete_file(build_storage_key(sticker.workspace_id, sticker.id, field.name))
        with open_transaction() as db:
            db.exec(delete(Sticker).where(col(Sticker.id) == sticker.id))


def remove_sticker(db: DatabaseSession, *, member: Member, sticker_id: UUID) -> None:
    sticker = get_in_workspace(db, Sticker, sticker_id, workspace_id=member.workspace_id)
    if not can_remove_sticker(member, sticker):
        raise ForbiddenError("only an owner, an admin or the uploader can remove a sticker")
    sticker.removed_at = get_current_time()
    publish_resource_change(db, member.workspace_id, "stickers")


def check_gif_url(db: DatabaseSession, *, workspace_id: UUID, gif_url: str) -> None:
    """Raise unless gif_url has the path of a bundled sticker or of one of the workspace's.

    Since the message was queued on a phone, the sticker can have been removed and PUBLIC_BASE_URL can have changed.
    """
    sticker_ids = db.exec(select(Sticker.id).where(is_in_workspace(Sticker, workspace_id)))
    if not gif_url.endswith(tuple(map(build_sticker_path, [*list_bundled_keys(), *map(str, sticker_ids)]))):
        raise InvalidFieldError("gifUrl", "must be the url of an item of GET /stickers")


def read_sticker_file(*, workspace_id: UUID, gif_url: str, platform: Platform) -> FileContent:
    """Return the file that platform accepts for a gif_url that passed check_gif_url."""
    key = parse_sticker_key(gif_url)
    extension = "webp" if platform == Platform.WHATSAPP else "gif"
    if key in list_bundled_keys():
        content = (BUNDLED_DIRECTORY / f"{key}.{extension}").read_bytes()
    else:
        content = get_storage().read_file(build_storage_key(workspace_id, key, extension))
    return FileContent(content=content, mime=f"image/{extension}", name=f"sticker.{extension}")


def get_served_storage_key(key: str) -> str:
    """Return the storage key of an uploaded sticker's GIF. Its random id is the credential of its URL."""
    try:
        sticker_id = UUID(key)
    except ValueError as error:
        raise NotFoundError("key is not a bundled sticker or a sticker id") from error
    statement = select(Workspace.id).join(Sticker).where(Sticker.id == sticker_id, col(Workspace.deleted_at).is_(None))
    with open_transaction() as db:
        workspace_id = db.exec(statement).first()
    if workspace_id is None:
        raise NotFoundError(f"Sticker {sticker_id} does not exist")
    return build_storage_key(workspace_id, sticker_id, "gif")
