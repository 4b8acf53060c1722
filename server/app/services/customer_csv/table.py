"""Splits a CSV file into its header and data rows."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from app.core.errors import ApiError
from app.core.search import normalize_text

MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024
MAX_IMPORT_ROW_COUNT = 50_000
MAX_HEADER_ROW_NUMBER = 20
DELIMITERS = ",;\t|"
# Matched against a header's letters, in lower case.
HEADER_PATTERNS = {
    "name": r"(full|customer|client|contact|display)?name|customer|client",
    "first_name": r"(first|given)name",
    "last_name": r"(last|family)name|surname",
    "phones": r"(home|work|mobile|cell|main)?(phones?|telephone|tel|mobile|cell|handphone|whatsapp)(numbers?|no|value)?"
    r"|contact(number|no)",
    "handles": r"handles?|instagram(handle|username)?",
    "tags": r"tags?|labels?",
    "notes": r"notes?|comments?|remarks?",
    "is_opted_out": r"opt(ed)?out",
}
NAME_FIELDS = {"name", "first_name", "last_name"}


class CsvFileError(ApiError):
    status_code = 422


class CsvEncodingError(CsvFileError):
    code = "csv_not_utf8"


class CsvHeaderError(CsvFileError):
    code = "csv_header_missing"


class CsvSyntaxError(CsvFileError):
    code = "csv_malformed"


class CsvSizeError(CsvFileError):
    code = "csv_too_large"


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_number: int
    cells: list[str]
    # The key of HEADER_PATTERNS for each cell; None for a column that is not imported.
    fields: list[str | None]


@dataclass(frozen=True)
class Table:
    header: Header
    cells_by_row_number: dict[int, list[str]]


def decode_file(content: bytes) -> str:
    if len(content) > MAX_IMPORT_FILE_BYTES:
        raise CsvSizeError(f"the file exceeds {MAX_IMPORT_FILE_BYTES} bytes")
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise CsvEncodingError(f"byte {error.start} is not UTF-8; save the file as CSV UTF-8") from error
    if "\0" in text:
        raise CsvEncodingError("the file contains a NUL character; save it as CSV UTF-8")
    return text


def read_rows(text: str, *, delimiter: str, strict: bool) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, cells
    except csv.Error as error:
        raise CsvSyntaxError(f"row {row_number + 1}: {error}", details={"rowNumber": row_number + 1}) from error


def find_field(header_cell: str) -> str | None:
    letters = re.sub(r"[^a-z]", "", normalize_text(header_cell))
    return next((field for field, pattern in HEADER_PATTERNS.items() if re.fullmatch(pattern, letters)), None)


def find_header(text: str) -> Header:
    """Return the row and delimiter that yield the most known columns, one of which must be a name."""
    candidates = [
        Header(delimiter, row_number, cells, [find_field(cell) for cell in cells])
        for delimiter in DELIMITERS
        for row_number, cells in islice(read_rows(text, delimiter=delimiter, strict=False), MAX_HEADER_ROW_NUMBER)
    ]
    headers = [header for header in candidates if NAME_FIELDS.intersection(header.fields)]
    if not headers:
        raise CsvHeaderError(f"none of the first {MAX_HEADER_ROW_NUMBER} rows has a Name column")
    return max(headers, key=lambda header: (len(list(filter(None, header.fields))), len(header.fields)))


def read_table(content: bytes) -> Table:
    """Skip the rows above the header, rows without a letter or digit, and repetitions of the header."""
    text = decode_file(content)
    header = find_header(text)
    data_rows = (
        (row_number, cells)
        for row_number, cells in read_rows(text, delimiter=header.delimiter, strict=True)
        if row_number > header.row_number and any(map(str.isalnum, "".join(cells))) and cells != header.cells
    )
    cells_by_row_number = dict(islice(data_rows, MAX_IMPORT_ROW_COUNT + 1))
    if len(cells_by_row_number) > MAX_IMPORT_ROW_COUNT:
        raise CsvSizeError(f"the file has more than {MAX_IMPORT_ROW_COUNT} rows")
    return Table(header, cells_by_row_number)
