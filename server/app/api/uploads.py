"""Receives a multipart upload after authentication. FastAPI would read a declared UploadFile before it."""

from typing import IO, Protocol, TypeVar
from urllib.parse import unquote

from anyio import CapacityLimiter, to_thread
from fastapi import Request
from limits import RateLimitItemPerMinute
from starlette.datastructures import UploadFile

from app.core.errors import InvalidFieldError
from app.core.rate_limits import check_rate_limit
from app.models.workspaces import Member
from app.services.media.files import FileTooLargeError

ResultT_co = TypeVar("ResultT_co", covariant=True)

UPLOAD_RATE_LIMIT = RateLimitItemPerMinute(120)
FILE_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": {"type": "string", "format": "binary"}}}
UPLOAD_OPENAPI_BODY = {"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": FILE_SCHEMA}}}}

# Uploads that wait for a converter must not occupy the threads of other requests. Further ones wait in the event loop.
processing_limiter = CapacityLimiter(8)


class UploadHandler(Protocol[ResultT_co]):
    def __call__(self, *, member: Member, file: IO[bytes], name: str) -> ResultT_co: ...


async def process_upload(
    request: Request, handler: UploadHandler[ResultT_co], *, member: Member, max_size_bytes: int
) -> ResultT_co:
    """Spool the form field "file" to disk, and pass it to handler in a thread."""
    await to_thread.run_sync(lambda: check_rate_limit(UPLOAD_RATE_LIMIT, action="upload", key=str(member.id)))
    async with request.form(max_files=1, max_fields=0) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile) or not upload.size:
            raise InvalidFieldError("file", "must be a file that is not empty")
        if upload.size > max_size_bytes:
            raise FileTooLargeError(f"file has {upload.size} bytes; the limit is {max_size_bytes}")
        # React Native's FormData percent-encodes the file name.
        name = unquote(upload.filename or "")
        return await to_thread.run_sync(
            lambda: handler(member=member, file=upload.file, name=name), limiter=processing_limiter
        )
