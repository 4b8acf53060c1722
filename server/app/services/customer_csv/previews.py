from uuid import UUID

from app.core.database import DatabaseSession, open_transaction
from app.core.phones import format_phone
from app.models.customer_imports import CustomerImport, CustomerImportBatch
from app.schemas.customer_imports import CustomerImportPreview, RowError, RowErrorCode, SampleRow
from app.schemas.customers import CustomerDetails
from app.services.customer_csv.duplicates import classify_rows
from app.services.customer_csv.rows import InvalidRowError, parse_row
from app.services.customer_csv.table import Table, read_table
from app.services.team.workspaces import get_workspace

BATCH_SIZE = 500
SAMPLE_ROW_COUNT = 5
MAX_LISTED_COUNT = 100
MAX_QUOTED_LENGTH = 60


def build_row_error(row_number: int, code: RowErrorCode, value: str) -> RowError:
    return RowError(row_number=row_number, code=code, value=value[:MAX_QUOTED_LENGTH])


def parse_rows(table: Table, *, country: str) -> tuple[dict[int, CustomerDetails], list[RowError]]:
    rows_by_number, errors = {}, []
    for row_number, cells in table.cells_by_row_number.items():
        try:
            rows_by_number[row_number] = parse_row(cells, table.header.fields, country=country)
        except InvalidRowError as error:
            errors.append(build_row_error(row_number, error.code, error.value))
    return rows_by_number, errors


def list_ignored_columns(table: Table) -> list[str]:
    columns = zip(table.header.cells, table.header.fields, strict=True)
    return [cell.strip()[:MAX_QUOTED_LENGTH] for cell, field in columns if field is None and cell.strip()]


def store_import(db: DatabaseSession, rows: list[CustomerDetails], *, workspace_id: UUID) -> CustomerImport:
    customer_import = CustomerImport(workspace_id=workspace_id, new_row_count=len(rows))
    db.add(customer_import)
    db.flush()
    for index in range(0, len(rows), BATCH_SIZE):
        dumped_rows = [row.model_dump(mode="json") for row in rows[index : index + BATCH_SIZE]]
        db.add(
            CustomerImportBatch(
                workspace_id=workspace_id, import_id=customer_import.id, position=index, rows=dumped_rows
            )
        )
    return customer_import


def create_preview(content: bytes, *, workspace_id: UUID) -> CustomerImportPreview:
    """Validate a file and store its new rows, creating no customer. It holds no connection while it parses."""
    with open_transaction() as db:
        country = get_workspace(db, workspace_id).country
    table = read_table(content)
    rows_by_number, errors = parse_rows(table, country=country)
    with open_transaction() as db:
        classification = classify_rows(db, rows_by_number, workspace_id=workspace_id)
        new_rows = classification.new_rows
        customer_import = store_import(db, new_rows, workspace_id=workspace_id)
    for row_number, code in classification.error_codes_by_row_number.items():
        errors.append(build_row_error(row_number, code, rows_by_number[row_number].name))
    return CustomerImportPreview(
        **customer_import.model_dump(),
        duplicate_row_count=len(table.cells_by_row_number) - len(new_rows) - len(errors),
        invalid_row_count=len(errors),
        row_errors=sorted(errors, key=lambda error: error.row_number)[:MAX_LISTED_COUNT],
        sample_rows=[
            SampleRow(name=row.name, display_phones=[format_phone(phone) for phone in row.phones], tags=row.tags)
            for row in new_rows[:SAMPLE_ROW_COUNT]
        ],
        ignored_columns=list_ignored_columns(table)[:MAX_LISTED_COUNT],
    )
