"""The HTTP client of Meta's Graph API, and the classification of its errors."""

from collections.abc import Iterator, Mapping
from functools import cache
from typing import Any

import httpx

from app.core.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 5
PAGE_SIZE = 100
MAX_PAGE_COUNT = 60

SERVICE_ERROR_CODES = {1, 2, 1200, 131000, 131016, 131057, 133004}
RATE_LIMIT_CODES = {4, 17, 32, 613, 80006, 80007, 130429, 131056}
AUTHORIZATION_CODES = {0, 3, 190, 131005, 131045, 133010}
AUTHORIZATION_SUBCODES = {2388339, 2534013, 2534041, 2534077}
PERMISSION_CODES = {10, *range(200, 300)}
# Messenger can return this subcode for a message that it did send.
POSSIBLY_SENT_SUBCODE = 1357046

NOT_RECEIVED_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout, httpx.ProxyError)


class GraphCallError(Exception):
    """Any failure of call_graph."""


class GraphUnreachableError(GraphCallError):
    """Meta certainly did not receive the request, so repeating it is safe."""


class GraphOutcomeUnknownError(GraphCallError):
    """Meta may have executed the request: the response was late, lost or unreadable."""


class GraphError(GraphCallError):
    """Meta refused the request. status is the HTTP status; code and subcode come from the error envelope."""

    def __init__(self, message: str, *, status: int, code: int | None = None, subcode: int | None = None) -> None:
        super().__init__(f"Graph API returned HTTP {status}, code {code}, subcode {subcode}: {message}")
        self.status = status
        self.code = code
        self.subcode = subcode

    @property
    def is_retryable(self) -> bool:
        return self.code in SERVICE_ERROR_CODES | RATE_LIMIT_CODES or self.status == httpx.codes.TOO_MANY_REQUESTS

    @property
    def requires_reconnection(self) -> bool:
        """Whether the token or account is unusable. A permission code with a subcode concerns one recipient."""
        is_permission_error = self.code in PERMISSION_CODES and self.subcode is None
        return is_permission_error or self.code in AUTHORIZATION_CODES or self.subcode in AUTHORIZATION_SUBCODES


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client()


def call_graph(
    method: str,
    path: str,
    *,
    access_token: str | None,
    params: Mapping[str, Any] | None = None,
    json: Mapping[str, Any] | None = None,
    data: Mapping[str, Any] | None = None,
    files: Mapping[str, Any] | None = None,
) -> dict[str, Any]:
    """Call path, which is relative to the configured API version, and return the JSON body."""
    settings = get_settings()
    try:
        response = get_http_client().request(
            method,
            f"{settings.meta_graph_url}/{settings.meta_graph_version}/{path.lstrip('/')}",
            headers={"Authorization": f"Bearer {access_token}"} if access_token else None,
            params=params,
            json=json,
            data=data,
            files=files,
            timeout=httpx.Timeout(settings.meta_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
        )
    except NOT_RECEIVED_ERRORS as error:
        raise GraphUnreachableError(f"{method} {path} could not connect: {type(error).__name__}") from error
    except httpx.RequestError as error:
        raise GraphOutcomeUnknownError(f"{method} {path} received no response: {type(error).__name__}") from error
    return parse_response(response, access_token=access_token)


def parse_response(response: httpx.Response, *, access_token: str | None) -> dict[str, Any]:
    try:
        body: dict[str, Any] = response.json()
    except ValueError as error:
        if response.is_client_error:
            raise GraphError("the body is not JSON", status=response.status_code) from error
        raise GraphOutcomeUnknownError(f"HTTP {response.status_code} response is not JSON") from error
    if response.is_success and "error" not in body:
        return body
    envelope = body.get("error", {})
    subcode = envelope.get("error_subcode")
    if subcode == POSSIBLY_SENT_SUBCODE:
        raise GraphOutcomeUnknownError(f"subcode {subcode} can accompany a message that was sent")
    message = envelope.get("message", "")
    if access_token:
        # Meta quotes a token that it cannot parse, and the message reaches API responses.
        message = message.replace(access_token, "(omitted)")
    raise GraphError(message, status=response.status_code, code=envelope.get("code"), subcode=subcode)


def iterate_edge(path: str, *, access_token: str, **params: Any) -> Iterator[dict[str, Any]]:
    """Yield the items of a paged edge, up to MAX_PAGE_COUNT pages. params are query parameters."""
    params["limit"] = PAGE_SIZE
    for _ in range(MAX_PAGE_COUNT):
        page = call_graph("GET", path, access_token=access_token, params=params)
        yield from page["data"]
        if "next" not in page.get("paging", {}):
            return
        params["after"] = page["paging"]["cursors"]["after"]
