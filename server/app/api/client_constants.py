"""The limits that the app needs and that no schema keyword expresses.

The OpenAPI file lists them under x-constants, and `npm run generate:api` exports each from generated/constants.js.
"""

from app.schemas.periods import MAX_SESSION_DURATION_HOURS
from app.schemas.roster import MAX_EXCEPTION_DURATION_DAYS
from app.services.connections.templates import MAX_COMPONENT_LENGTHS
from app.services.customer_csv.table import MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT

CLIENT_CONSTANTS: dict[str, int] = {
    "MAX_EXCEPTION_DURATION_DAYS": MAX_EXCEPTION_DURATION_DAYS,
    "MAX_IMPORT_FILE_BYTES": MAX_IMPORT_FILE_BYTES,
    "MAX_IMPORT_ROW_COUNT": MAX_IMPORT_ROW_COUNT,
    "MAX_SESSION_DURATION_HOURS": MAX_SESSION_DURATION_HOURS,
    "MAX_TEMPLATE_BODY_LENGTH": MAX_COMPONENT_LENGTHS["body"],
    "MAX_TEMPLATE_HEADER_LENGTH": MAX_COMPONENT_LENGTHS["header"],
}
