"""Maps Meta's error codes, from a send response or a failed status, to the reason that the team sees."""

from app.integrations.meta.graph import RATE_LIMIT_CODES, GraphError
from app.models.delivery import FailureCode

# Meta could not fetch a file's URL, which also happens while this server restarts.
URL_FETCH_SUBCODES = {2018008, 2018294}
# Codes and subcodes share this table because their ranges do not overlap.
ERROR_CODES_BY_FAILURE = {
    FailureCode.REPLY_WINDOW_CLOSED: {131047, 2018065, 2018278, 2534022},
    FailureCode.RECIPIENT_UNAVAILABLE: {
        *(130472, 131021, 131026, 131030, 131049, 131050, 131062),
        *(551, 1545041, 2018001, 2018108, 2534014),
    },
    FailureCode.CONTROLLED_BY_OTHER_APP: {2018300, 2534037},
    FailureCode.MEDIA_REJECTED: {131052, 131053, 2018047, 2018109, *URL_FETCH_SUBCODES},
    FailureCode.TEMPLATE_REJECTED: {132000, 132001, 132005, 132012, 132015, 132016, 132018},
    FailureCode.ACCOUNT_RESTRICTED: {368, 130497, 131031, 131042, 131048, 1893063, 2018028, 2534029},
    FailureCode.RATE_LIMITED: RATE_LIMIT_CODES,
}
FAILURES_BY_ERROR_CODE: dict[int | None, FailureCode] = {
    error_code: failure for failure, error_codes in ERROR_CODES_BY_FAILURE.items() for error_code in error_codes
}


def is_temporary_error(error: GraphError) -> bool:
    return error.is_retryable or error.subcode in URL_FETCH_SUBCODES


def classify_error(error: GraphError) -> FailureCode:
    if error.requires_reconnection:
        return FailureCode.CHANNEL_DISCONNECTED
    if failure := FAILURES_BY_ERROR_CODE.get(error.subcode) or FAILURES_BY_ERROR_CODE.get(error.code):
        return failure
    return FailureCode.PLATFORM_UNAVAILABLE if error.is_retryable else FailureCode.CONTENT_REJECTED


def classify_status_error(error_code: int | None) -> FailureCode:
    return classify_error(GraphError("failed status", status=200, code=error_code))
