"""Turns the failure of a Graph call that a user waits for into an API error."""

from collections.abc import Iterator
from contextlib import contextmanager

from app.core.errors import ApiError
from app.integrations.meta.graph import GraphCallError, GraphError


class MetaUnavailableError(ApiError):
    status_code = 503
    code = "meta_unavailable"


class MetaTokenRejectedError(ApiError):
    status_code = 422
    code = "meta_token_rejected"


class MetaRefusedError(ApiError):
    status_code = 422
    code = "meta_refused"


@contextmanager
def translate_graph_errors() -> Iterator[None]:
    try:
        yield
    except GraphCallError as error:
        if not isinstance(error, GraphError) or error.is_retryable:
            raise MetaUnavailableError(str(error)) from error
        if error.requires_reconnection:
            raise MetaTokenRejectedError(str(error)) from error
        raise MetaRefusedError(str(error)) from error
