from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentAdmin, CurrentMember, DatabaseSession, Pagination
from app.core.phones import MAX_TYPED_PHONE_LENGTH
from app.schemas.base import Page
from app.schemas.customers import (
    CustomerCount,
    CustomerCreate,
    CustomerMerge,
    CustomerRead,
    CustomerSummary,
    CustomerUpdate,
)
from app.services.customers import customer_changes, customers

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("")
def list_customers(
    member: CurrentMember,
    db: DatabaseSession,
    page: Pagination,
    q: Annotated[str, Query(max_length=200)] = "",
    phone: Annotated[str | None, Query(max_length=MAX_TYPED_PHONE_LENGTH)] = None,
) -> Page[CustomerSummary]:
    """Lists customers by name. q matches names, tags, handles and parts of phones; phone matches a whole number."""
    return customers.list_customers(db, page, workspace_id=member.workspace_id, query=q, phone=phone)


@router.get("/count")
def count_customers(member: CurrentMember, db: DatabaseSession) -> CustomerCount:
    return CustomerCount(count=customers.count_customers(db, workspace_id=member.workspace_id))


@router.post("", status_code=201)
def create_customer(payload: CustomerCreate, member: CurrentMember, db: DatabaseSession) -> CustomerRead:
    customer = customer_changes.create_customer(db, workspace_id=member.workspace_id, payload=payload)
    return CustomerRead.model_validate(customer)


@router.get("/{customer_id}")
def get_customer(customer_id: UUID, member: CurrentMember, db: DatabaseSession) -> CustomerRead:
    return CustomerRead.model_validate(customers.get_customer(db, customer_id, workspace_id=member.workspace_id))


@router.patch("/{customer_id}")
def update_customer(
    customer_id: UUID, payload: CustomerUpdate, member: CurrentMember, db: DatabaseSession
) -> CustomerRead:
    customer = customer_changes.update_customer(db, customer_id, workspace_id=member.workspace_id, payload=payload)
    return CustomerRead.model_validate(customer)


@router.delete("/{customer_id}", status_code=204)
def delete_customer(customer_id: UUID, member: CurrentMember, db: DatabaseSession) -> None:
    """Erases the customer's details and cancels their future bookings. Their messages stay."""
    customer_changes.delete_customer(db, customer_id, workspace_id=member.workspace_id)


@router.post("/{customer_id}/merge")
def merge_customers(
    customer_id: UUID, payload: CustomerMerge, admin: CurrentAdmin, db: DatabaseSession
) -> CustomerRead:
    """Moves the duplicate's details and history to this customer, and deletes the duplicate."""
    customer = customer_changes.merge_customers(
        db, workspace_id=admin.workspace_id, target_id=customer_id, source_id=payload.duplicate_id
    )
    return CustomerRead.model_validate(customer)
