from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlmodel import Field

from app.models.base import JSON_TYPE, WorkspaceRecord, create_enum_type


class ImportStatus(StrEnum):
    PREVIEW = "preview"
    RUNNING = "running"
    COMPLETED = "completed"


class CustomerImport(WorkspaceRecord, table=True):
    __tablename__ = "customer_imports"

    status: ImportStatus = Field(default=ImportStatus.PREVIEW, sa_type=create_enum_type(ImportStatus))
    # The rows that the preview classified as new.
    new_row_count: int
    processed_row_count: int = 0
    created_customer_count: int = 0


class CustomerImportBatch(WorkspaceRecord, table=True):
    """Rows that wait to be imported. The transaction that imports them deletes the batch."""

    __tablename__ = "customer_import_batches"

    import_id: UUID = Field(foreign_key="customer_imports.id", ondelete="CASCADE", index=True)
    position: int
    # Dumped schemas.customers.CustomerDetails values, with phones in E.164.
    rows: list[dict[str, Any]] = Field(sa_type=JSON_TYPE)
