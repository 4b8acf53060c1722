from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.models.customer_imports import ImportStatus
from app.schemas.base import Schema


class RowErrorCode(StrEnum):
    NAME_MISSING = "name_missing"
    NAME_INVALID = "name_invalid"
    NAME_REPEATED = "name_repeated"
    NAME_AMBIGUOUS = "name_ambiguous"
    PHONE_INVALID = "phone_invalid"
    PHONE_SCIENTIFIC_NOTATION = "phone_scientific_notation"
    PHONES_INVALID = "phones_invalid"
    HANDLES_INVALID = "handles_invalid"
    NOTES_INVALID = "notes_invalid"
    TAGS_INVALID = "tags_invalid"
    OPT_OUT_INVALID = "opt_out_invalid"
    TOO_MANY_CELLS = "too_many_cells"


class RowError(Schema):
    row_number: int = Field(description="The row as a spreadsheet numbers it.")
    code: RowErrorCode
    value: str


class SampleRow(Schema):
    name: str
    display_phones: list[str]
    tags: list[str]


class CustomerImportRead(Schema):
    id: UUID
    status: ImportStatus
    new_row_count: int
    processed_row_count: int
    created_customer_count: int


class CustomerImportPreview(CustomerImportRead):
    duplicate_row_count: int
    invalid_row_count: int
    row_errors: list[RowError] = Field(description="The first errors; invalidRowCount counts all of them.")
    sample_rows: list[SampleRow]
    ignored_columns: list[str]
