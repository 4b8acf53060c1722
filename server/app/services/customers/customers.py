from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlmodel import col, func, or_

from app.core.database import DatabaseSession
from app.core.errors import InvalidFieldError, NotFoundError
from app.core.phones import InvalidPhoneError, normalize_phone_query, parse_phone, tokenize_phone
from app.core.search import match_search_query, tokenize_text
from app.models.customers import Customer
from app.schemas.base import Page
from app.schemas.customers import CustomerDetails, CustomerSummary, CustomerUpdate
from app.services.customers.customer_matching import match_phone, normalize_name, select_customer_columns
from app.services.events import publish_resource_change
from app.services.pagination import PageRequest, fetch_page, fetch_rows
from app.services.scoping import get_many_in_workspace, select_columns_in_workspace
from app.services.team.workspaces import get_workspace


def get_customers(
    db: DatabaseSession, customer_ids: Iterable[UUID], *, workspace_id: UUID, lock: bool = False
) -> list[Customer]:
    """Like get_many_in_workspace, but a deleted customer also raises NotFoundError."""
    customers = get_many_in_workspace(db, Customer, customer_ids, workspace_id=workspace_id, lock=lock)
    for customer in customers:
        if customer.deleted_at is not None:
            raise NotFoundError(f"Customer {customer.id} is deleted")
    return customers


def get_customer(db: DatabaseSession, customer_id: UUID, *, workspace_id: UUID, lock: bool = False) -> Customer:
    return get_customers(db, [customer_id], workspace_id=workspace_id, lock=lock)[0]


def parse_phone_field(db: DatabaseSession, text: str, *, workspace_id: UUID, field: str) -> str:
    try:
        return parse_phone(text, get_workspace(db, workspace_id).country)
    except InvalidPhoneError as error:
        raise InvalidFieldError(field, str(error)) from error


def list_customers(
    db: DatabaseSession, page: PageRequest, *, workspace_id: UUID, query: str, phone: str | None
) -> Page[CustomerSummary]:
    sort_columns = (Customer.normalized_name, Customer.id)
    statement = select_customer_columns(workspace_id, Customer.name, Customer.phones, Customer.tags, *sort_columns)
    if query.strip():
        terms = {query, normalize_phone_query(query) or query}
        statement = statement.where(or_(*(match_search_query(Customer.search_tokens, term) for term in terms)))
    if phone is not None:
        statement = statement.where(match_phone(parse_phone_field(db, phone, workspace_id=workspace_id, field="phone")))
    rows, next_cursor = fetch_page(db, statement, page, sort_columns=sort_columns, descending=False)
    return Page(items=[CustomerSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


def count_customers(db: DatabaseSession, *, workspace_id: UUID) -> int:
    rows = fetch_rows(db, select_customer_columns(workspace_id, func.count().label("customer_count")))
    return int(rows[0]["customer_count"])


def count_deleted_customers(db: DatabaseSession, *, workspace_id: UUID) -> int:
    statement = select_columns_in_workspace(Customer, workspace_id, func.count().label("customer_count"))
    return int(fetch_rows(db, statement.where(col(Customer.deleted_at).is_not(None)))[0]["customer_count"])


def normalize_customer(customer: Customer) -> Customer:
    """Remove repeated list values and recompute the derived columns. Call it after changing any detail."""
    tags_by_key: dict[str, str] = {}
    for tag in customer.tags:
        tags_by_key.setdefault(tag.casefold(), tag)
    customer.tags = list(tags_by_key.values())
    customer.phones = list(dict.fromkeys(customer.phones))
    customer.handles = list({(item["platform"], item["external_id"]): item for item in customer.handles}.values())
    customer.normalized_name = normalize_name(customer.name)
    searchable_text = " ".join([customer.name, *customer.tags, *(item["external_id"] for item in customer.handles)])
    phone_tokens = [token for phone in customer.phones for token in tokenize_phone(phone)]
    customer.search_tokens = tokenize_text(searchable_text) + phone_tokens
    return customer


def dump_details(
    db: DatabaseSession, payload: CustomerDetails | CustomerUpdate, *, workspace_id: UUID
) -> dict[str, Any]:
    """Return the column values that payload sets, with phones in E.164."""
    values = payload.model_dump(mode="json", include=set(CustomerDetails.model_fields), exclude_none=True)
    if payload.phones is not None:
        values["phones"] = [
            parse_phone_field(db, phone, workspace_id=workspace_id, field=f"phones.{index}")
            for index, phone in enumerate(payload.phones)
        ]
    return values


def add_customer(db: DatabaseSession, *, workspace_id: UUID, details: CustomerDetails) -> Customer:
    values = dump_details(db, details, workspace_id=workspace_id)
    customer = normalize_customer(Customer(workspace_id=workspace_id, **values))
    db.add(customer)
    db.flush()
    publish_resource_change(db, workspace_id, "customers")
    return customer
