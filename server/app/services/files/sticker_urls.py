"""The URLs of stickers. A sticker's key is the stem of its file name: a slug if it is bundled, otherwise its id."""

from pathlib import PurePosixPath
from uuid import UUID

from app.core.settings import get_settings


def build_sticker_path(key: str | UUID) -> str:
    return f"/sticker-files/{key}.gif"


def build_sticker_url(key: str | UUID) -> str:
    return get_settings().public_base_url + build_sticker_path(key)


def parse_sticker_key(gif_url: str) -> str:
    return PurePosixPath(gif_url).stem


def rebase_sticker_url(gif_url: str) -> str:
    """Return gif_url with the current PUBLIC_BASE_URL, which can have changed since it was stored."""
    return build_sticker_url(parse_sticker_key(gif_url))
