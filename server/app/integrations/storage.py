"""Private file storage. Every key starts with the id of its workspace and a slash."""

import shutil
from contextlib import suppress
from functools import cache
from pathlib import Path
from typing import IO, Protocol

from starlette.responses import FileResponse, Response

from app.core.errors import NotFoundError
from app.core.settings import get_settings


class Storage(Protocol):
    def write_file(self, key: str, file: IO[bytes]) -> None:
        """Store file from its current position."""

    def read_file(self, key: str) -> bytes:
        """Return the content of key, or raise NotFoundError."""

    def create_response(self, key: str, *, headers: dict[str, str], byte_range: str | None) -> Response:
        """Stream key, or the part that the Range header byte_range selects. Raise NotFoundError if key is missing."""

    def delete_file(self, key: str) -> None:
        """Delete key, which may be missing."""

    def delete_prefix(self, prefix: str) -> None:
        """Delete every key below prefix, which ends with a slash."""


class DirectoryStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_existing_path(self, key: str) -> Path:
        path = self.directory / key
        if not path.is_file():
            raise NotFoundError(f"storage key {key} does not exist")
        return path

    def write_file(self, key: str, file: IO[bytes]) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as output:
            shutil.copyfileobj(file, output)

    def read_file(self, key: str) -> bytes:
        return self.get_existing_path(key).read_bytes()

    def create_response(self, key: str, *, headers: dict[str, str], byte_range: str | None) -> Response:
        # FileResponse reads the Range header from the request itself.
        return FileResponse(self.get_existing_path(key), headers=headers)

    def delete_file(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)

    def delete_prefix(self, prefix: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.directory / prefix)


@cache
def get_storage() -> Storage:
    settings = get_settings()
    if settings.s3_bucket is None:
        return DirectoryStorage(settings.storage_directory)
    # Imported here because boto3 adds start-up time and memory to every process.
    from app.integrations.s3_storage import S3Storage

    return S3Storage(settings.s3_bucket)
