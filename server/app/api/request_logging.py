import logging
import time
from uuid import uuid4

from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

logger = logging.getLogger(__name__)


class RequestLoggingMiddleware:
    """Gives each request an id, in its log records and the X-Request-Id header, and logs its outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message.get("headers", []), (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            # The route's name, not the URL, which can contain a search query or a signature.
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "name", None),
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra=fields)
