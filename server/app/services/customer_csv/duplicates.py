from collections import defaultdict
from uuid import UUID

from sqlalchemy import literal
from sqlmodel import any_, col

from app.core.database import DatabaseSession
from app.core.phones import list_equivalent_phones
from app.models.base import TEXT_ARRAY_TYPE
from app.models.customers import Customer
from app.schemas.customers import CustomerDetails
from app.services.customers.customer_matching import normalize_name, select_customer_columns
from app.services.pagination import fetch_rows


def exclude_duplicates(
    db: DatabaseSession, rows: list[CustomerDetails], *, workspace_id: UUID
) -> list[CustomerDetails]:
    """Return the rows that repeat neither a customer nor an earlier row.

    A row repeats one with the same name if they share a phone, or if the row has no phone to tell them apart.
    """
    names = [normalize_name(row.name) for row in rows]
    statement = select_customer_columns(workspace_id, Customer.normalized_name, Customer.phones).where(
        col(Customer.normalized_name) == any_(literal(names, TEXT_ARRAY_TYPE))
    )
    phones_by_name: dict[str, set[str]] = defaultdict(set)
    for customer in fetch_rows(db, statement):
        phones_by_name[customer["normalized_name"]].update(customer["phones"])
    new_rows = []
    for name, row in zip(names, rows, strict=True):
        phones = {form for phone in row.phones for form in list_equivalent_phones(phone)}
        if name in phones_by_name and (not phones or phones & phones_by_name[name]):
            continue
        phones_by_name[name].update(phones)
        new_rows.append(row)
    return new_rows
