"""Configures logging. JSON logs contain no exception messages, because those can quote tokens or message text."""

import logging
import traceback
from typing import Any

import structlog
from structlog.typing import EventDict, Processor

from app.core.settings import get_settings

# At INFO, the first two log URLs with their query strings, and the others log a line for every task.
QUIET_LOGGER_NAMES = ("httpx", "uvicorn.access", "celery.app.trace", "celery.worker.strategy", "celery.beat")


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Return the type, code and stack of error and of its causes."""
    frames = traceback.extract_tb(error.__traceback__)
    cause = error.__cause__ or error.__context__
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "code": str(getattr(error, "sqlstate", None) or getattr(error, "code", "")),
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
        "cause": describe_exception(cause) if cause else None,
    }


def replace_exception_info(logger: object, method_name: str, event: EventDict) -> EventDict:
    exception_info = event.pop("exc_info", None)
    if exception_info and exception_info[1]:
        event["exception"] = describe_exception(exception_info[1])
    return event


def redact_task_exception(record: logging.LogRecord) -> bool:
    """Remove the exception text that Celery formats into its failure and retry messages."""
    if isinstance(record.args, dict) and "exc" in record.args:
        record.args = {**record.args, "exc": "(omitted)"}
    return True


def create_formatter() -> logging.Formatter:
    renderers: list[Processor] = [replace_exception_info, structlog.processors.JSONRenderer()]
    if get_settings().log_format == "text":
        renderers = [structlog.dev.ConsoleRenderer(colors=False, exception_formatter=structlog.dev.plain_traceback)]
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(allow=("method", "route", "status", "duration_ms")),
            structlog.processors.TimeStamper(fmt="iso"),
        ],
        processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *renderers],
    )


def configure_logging() -> None:
    """Send the records of the application, uvicorn and Celery to standard error."""
    settings = get_settings()
    handler = logging.StreamHandler()
    handler.setFormatter(create_formatter())
    if settings.log_format == "json":
        handler.addFilter(redact_task_exception)
    logging.basicConfig(handlers=[handler], level=settings.log_level, force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    for name in QUIET_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
