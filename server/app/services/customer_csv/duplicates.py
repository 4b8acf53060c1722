"""Decides which rows of a file are new people. Only namesakes are compared, since a family can share a phone."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import literal
from sqlmodel import any_, col

from app.core.database import DatabaseSession
from app.core.phones import list_equivalent_phones
from app.models.base import TEXT_ARRAY_TYPE
from app.models.customers import Customer
from app.schemas.customer_imports import RowErrorCode
from app.schemas.customers import CustomerDetails
from app.services.customers.customer_matching import normalize_name, select_detail_columns
from app.services.pagination import fetch_rows

Key = tuple[str, ...]


@dataclass(frozen=True)
class Identity:
    """Two identities that share a key are one person."""

    name: str
    # "phone" and the platforms of the handles. Namesakes with different identifiers of one type are different people.
    identifier_types: frozenset[str]
    keys: frozenset[Key]


@dataclass
class RowClassification:
    """The rows that are in neither collection are duplicates."""

    new_rows: list[CustomerDetails] = field(default_factory=list)
    error_codes_by_row_number: dict[int, RowErrorCode] = field(default_factory=dict)


def build_identity(details: CustomerDetails) -> Identity:
    """The keys are the name with each phone and handle or, if there is none, the name with the tags and notes."""
    name = normalize_name(details.name)
    identifiers: list[Key] = [("phone", form) for phone in details.phones for form in list_equivalent_phones(phone)]
    identifiers += [(handle.platform, handle.external_id) for handle in details.handles]
    keys = identifiers or [("text", normalize_name(details.notes), *sorted(set(map(normalize_name, details.tags))))]
    return Identity(name, frozenset(key[0] for key in identifiers), frozenset((name, *key) for key in keys))


def collect_keys(identities: Iterable[Identity]) -> set[Key]:
    return {key for identity in identities for key in identity.keys}


def list_namesakes(db: DatabaseSession, rows: Iterable[CustomerDetails], *, workspace_id: UUID) -> list[Identity]:
    names = literal([normalize_name(row.name) for row in rows], TEXT_ARRAY_TYPE)
    statement = select_detail_columns(workspace_id).where(col(Customer.normalized_name) == any_(names))
    return [build_identity(CustomerDetails.model_validate(customer)) for customer in fetch_rows(db, statement)]


def exclude_existing_customers(
    db: DatabaseSession, rows: Collection[CustomerDetails], *, workspace_id: UUID
) -> list[CustomerDetails]:
    customer_keys = collect_keys(list_namesakes(db, rows, workspace_id=workspace_id))
    return [row for row in rows if customer_keys.isdisjoint(build_identity(row).keys)]


def classify_rows(
    db: DatabaseSession, rows_by_number: dict[int, CustomerDetails], *, workspace_id: UUID
) -> RowClassification:
    identities = {row_number: build_identity(row) for row_number, row in rows_by_number.items()}
    customers = list_namesakes(db, rows_by_number.values(), workspace_id=workspace_id)
    customer_keys, file_keys = collect_keys(customers), collect_keys(identities.values())
    # A customer whom no row matches may be one of the rows, with details that changed since.
    unmatched_types_by_name = defaultdict(set)
    for customer in customers:
        if file_keys.isdisjoint(customer.keys):
            unmatched_types_by_name[customer.name].add(customer.identifier_types)

    classification = RowClassification()
    earlier_keys: set[Key] = set()
    for row_number, identity in identities.items():
        if not earlier_keys.isdisjoint(identity.keys):
            if not identity.identifier_types:
                classification.error_codes_by_row_number[row_number] = RowErrorCode.NAME_REPEATED
        elif customer_keys.isdisjoint(identity.keys):
            if any(map(identity.identifier_types.isdisjoint, unmatched_types_by_name[identity.name])):
                classification.error_codes_by_row_number[row_number] = RowErrorCode.NAME_AMBIGUOUS
            else:
                classification.new_rows.append(rows_by_number[row_number])
        earlier_keys |= identity.keys
    return classification
