import csv
import io
from uuid import UUID

from sqlmodel import col

from app.core.database import DatabaseSession
from app.models.customers import Customer
from app.services.customer_csv.rows import EXPORT_HEADER, format_row
from app.services.customers.customer_matching import select_detail_columns
from app.services.pagination import Row, fetch_rows


def list_export_rows(db: DatabaseSession, *, workspace_id: UUID) -> list[Row]:
    statement = select_detail_columns(workspace_id).order_by(col(Customer.normalized_name), col(Customer.id))
    return fetch_rows(db, statement)


def encode_csv(customers: list[Row]) -> bytes:
    """Excel reads the file as UTF-8 only if it has a byte-order mark."""
    output = io.StringIO(newline="")
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows([EXPORT_HEADER, *map(format_row, customers)])
    return output.getvalue().encode("utf-8-sig")
