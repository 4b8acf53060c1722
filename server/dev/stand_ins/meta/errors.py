import secrets

from fastapi import Request
from fastapi.responses import JSONResponse


class SimulatedGraphError(Exception):
    def __init__(self, code: int, message: str, *, subcode: int | None = None, status: int = 400) -> None:
        super().__init__(message)
        self.code = code
        self.subcode = subcode
        self.status = status


async def render_graph_error(request: Request, error: SimulatedGraphError) -> JSONResponse:
    envelope = {
        "message": f"(#{error.code}) {error}",
        "type": "OAuthException",
        "code": error.code,
        "fbtrace_id": secrets.token_urlsafe(12),
    }
    if error.subcode is not None:
        envelope["error_subcode"] = error.subcode
    return JSONResponse({"error": envelope}, error.status)


def check_parameter(is_valid: object, message: str, *, code: int = 100, subcode: int | None = None) -> None:
    if not is_valid:
        raise SimulatedGraphError(code, message, subcode=subcode)
