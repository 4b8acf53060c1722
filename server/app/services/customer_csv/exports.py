import csv
import io
from uuid import UUID

from sqlmodel import col, func

from app.core.database import DatabaseSession
from app.models.customers import Customer
from app.schemas.customers import CustomerDetails
from app.services.customer_csv.rows import EXPORT_HEADER, format_row
from app.services.customers.customer_matching import select_customer_columns
from app.services.pagination import Row, fetch_rows


def list_export_rows(db: DatabaseSession, *, workspace_id: UUID) -> list[Row]:
    columns = [getattr(Customer, name) for name in CustomerDetails.model_fields]
    statement = select_customer_columns(workspace_id, *columns)
    # An imported row without a phone is a duplicate of any earlier row with its name, so it comes first.
    ordering = (col(Customer.normalized_name), func.cardinality(Customer.phones), col(Customer.id))
    return fetch_rows(db, statement.order_by(*ordering))


def encode_csv(customers: list[Row]) -> bytes:
    """Excel reads the file as UTF-8 only if it has a byte-order mark."""
    output = io.StringIO(newline="")
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows([EXPORT_HEADER, *map(format_row, customers)])
    return output.getvalue().encode("utf-8-sig")
