import logging
from http import HTTPStatus

import kombu.exceptions
import redis
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.core.errors import ApiError, InvalidFieldError, RateLimitedError
from app.schemas.base import ErrorRead

logger = logging.getLogger(__name__)


def create_error_response(status_code: int, error: ErrorRead) -> JSONResponse:
    return JSONResponse(error.model_dump(mode="json", by_alias=True, exclude_none=True), status_code)


def create_too_large_response(message: str) -> JSONResponse:
    return create_error_response(413, ErrorRead(code="body_too_large", message=message))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        field_errors = error.field_errors if isinstance(error, InvalidFieldError) else None
        body = ErrorRead(code=error.code, message=error.message, field_errors=field_errors, details=error.details)
        response = create_error_response(error.status_code, body)
        if isinstance(error, RateLimitedError):
            response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {".".join(map(str, item["loc"][1:] or item["loc"])): item["msg"] for item in error.errors()}
        message = f"invalid fields: {', '.join(field_errors)}"
        return create_error_response(
            422, ErrorRead(code="validation_failed", message=message, field_errors=field_errors)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return create_too_large_response("the request body exceeds the size limit of this route")
        code = HTTPStatus(error.status_code).name.lower()
        response = create_error_response(error.status_code, ErrorRead(code=code, message=error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(sqlalchemy.exc.DataError)
    async def handle_unstorable_value(request: Request, error: Exception) -> JSONResponse:
        message = "a value contains a NUL character or is out of range"
        return create_error_response(422, ErrorRead(code="validation_failed", message=message))

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    @app.exception_handler(redis.RedisError)
    @app.exception_handler(kombu.exceptions.OperationalError)
    async def handle_dependency_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("dependency is unavailable", exc_info=error)
        name = "PostgreSQL" if isinstance(error, sqlalchemy.exc.SQLAlchemyError) else "Redis"
        return create_error_response(503, ErrorRead(code="unavailable", message=f"{name} did not complete the request"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(500, ErrorRead(code="internal_error", message="unexpected server error"))
