"""Converts between a customer's details and the cells of a CSV row."""

import re
from collections import defaultdict

from pydantic import ValidationError

from app.core.phones import InvalidPhoneError, parse_phone, separate_country_code
from app.models.connections import Platform
from app.schemas.customer_imports import RowErrorCode
from app.schemas.customers import CustomerDetails
from app.services.customer_csv.formulas import escape_formulas, unescape_formulas
from app.services.pagination import Row

EXPORT_HEADER = ["Name", "Phones", "Handles", "Tags", "Notes", "Opted out"]
LIST_SEPARATOR_PATTERN = re.compile(r"[,;\r\n]")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
ERROR_CODES_BY_FIELD = {
    "name": RowErrorCode.NAME_INVALID,
    "phones": RowErrorCode.PHONES_INVALID,
    "handles": RowErrorCode.HANDLES_INVALID,
    "notes": RowErrorCode.NOTES_INVALID,
    "tags": RowErrorCode.TAGS_INVALID,
    "is_opted_out": RowErrorCode.OPT_OUT_INVALID,
}


class InvalidRowError(ValueError):
    def __init__(self, code: RowErrorCode, value: str = "") -> None:
        super().__init__(code)
        self.code = code
        self.value = value


def split_lists(cells: list[str]) -> list[str]:
    return [item.strip() for cell in cells for item in LIST_SEPARATOR_PATTERN.split(cell) if item.strip()]


def parse_phones(cells: list[str], country: str) -> list[str]:
    for cell in cells:
        if SCIENTIFIC_NOTATION_PATTERN.search(cell):
            raise InvalidRowError(RowErrorCode.PHONE_SCIENTIFIC_NOTATION, cell)
    phones = []
    # A slash without spaces can be part of one number, as in 030/123456.
    for text in split_lists([cell.replace(" / ", ",") for cell in cells]):
        try:
            phones.append(parse_phone(text, country))
        except InvalidPhoneError as error:
            raise InvalidRowError(RowErrorCode.PHONE_INVALID, text) from error
    return phones


def parse_handle(text: str) -> dict[str, str]:
    """Parse "instagram:maya.moves". Without a platform, text is an Instagram username."""
    platform, _, external_id = text.rpartition(":")
    return {"platform": platform.lower() or Platform.INSTAGRAM, "external_id": external_id}


def join_name(cells_by_field: dict[str | None, list[str]]) -> str:
    """Beside a last name, a Name column can hold either the full name or the first name."""
    name = "".join((cells_by_field["name"] or cells_by_field["first_name"])[:1]).strip()
    last_name = " ".join(cells_by_field["last_name"]).strip()
    if not name and not last_name:
        raise InvalidRowError(RowErrorCode.NAME_MISSING)
    is_full_name = cells_by_field["name"] and f" {last_name} " in f" {name} "
    return name if is_full_name else f"{name} {last_name}".strip()


def parse_row(cells: list[str], fields: list[str | None], *, country: str) -> CustomerDetails:
    """Return the details with phones in E.164, or raise InvalidRowError. fields names the column of each cell."""
    if extra_text := " ".join(cells[len(fields) :]).strip():
        raise InvalidRowError(RowErrorCode.TOO_MANY_CELLS, extra_text)
    cells_by_field: dict[str | None, list[str]] = defaultdict(list)
    for field, cell in zip(fields, cells, strict=False):
        if cell.strip():
            cells_by_field[field].append(unescape_formulas(cell))
    name = join_name(cells_by_field)
    values = {
        "name": name,
        "phones": parse_phones(cells_by_field["phones"], country),
        "handles": [parse_handle(text) for text in split_lists(cells_by_field["handles"])],
        "notes": "\n".join(cells_by_field["notes"]),
        "tags": split_lists(cells_by_field["tags"]),
        "is_opted_out": "".join(cells_by_field["is_opted_out"]).strip() or False,
    }
    try:
        return CustomerDetails.model_validate(values)
    except ValidationError as error:
        field = str(error.errors()[0]["loc"][0])
        invalid_text = ", ".join(cells_by_field[field]) or name
        raise InvalidRowError(ERROR_CODES_BY_FIELD[field], invalid_text) from error


def format_row(customer: Row) -> list[str]:
    """Return the cells under EXPORT_HEADER. Phones contain a space, so that a spreadsheet keeps them as text."""
    cells = [
        customer["name"],
        ", ".join(separate_country_code(phone) for phone in customer["phones"]),
        ", ".join(f"{handle['platform']}:{handle['external_id']}" for handle in customer["handles"]),
        ", ".join(customer["tags"]),
        customer["notes"],
        "yes" if customer["is_opted_out"] else "no",
    ]
    return [escape_formulas(cell) for cell in cells]
