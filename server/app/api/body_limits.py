from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from app.api.error_handlers import create_too_large_response
from app.schemas.attachments import MEGABYTE

DEFAULT_MAX_BODY_BYTES = MEGABYTE
# Upload limits include room for the multipart envelope.
MAX_BODY_BYTES_BY_PATH = {
    "/attachments": 26 * MEGABYTE,
    "/customer-imports": 6 * MEGABYTE,
    "/stickers": 9 * MEGABYTE,
    "/webhooks/meta": 5 * MEGABYTE,
}


class BodyLimitMiddleware:
    """Refuses a request body above the limit of its path, before reading it if Content-Length is present."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_body_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        if int(Headers(scope=scope).get("content-length", 0)) > max_body_bytes:
            await create_too_large_response(f"Content-Length exceeds {max_body_bytes} bytes")(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, max_body_bytes)(scope, receive, send)
