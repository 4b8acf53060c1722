"""Imports previewed rows, one batch per transaction, so that an interrupted import resumes where it stopped."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlmodel import col, delete, insert, select

from app.core.advisory_locks import acquire_advisory_lock, create_lock_key
from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.phones import list_equivalent_phones
from app.core.task_queue import enqueue_task
from app.models.customer_imports import CustomerImport, CustomerImportBatch, ImportStatus
from app.models.customers import Customer
from app.schemas.customers import CustomerDetails
from app.services.customer_csv.duplicates import exclude_existing_customers
from app.services.customers.conversation_links import link_conversation, list_unknown_conversations
from app.services.customers.customer_matching import select_customer_columns
from app.services.customers.customers import normalize_customer
from app.services.events import publish_resource_change
from app.services.pagination import fetch_rows
from app.services.scoping import get_in_workspace

STALL_TIMEOUT = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(hours=24)


def start_import(db: DatabaseSession, import_id: UUID, *, workspace_id: UUID) -> CustomerImport:
    customer_import = get_in_workspace(db, CustomerImport, import_id, workspace_id=workspace_id, lock=True)
    if customer_import.status == ImportStatus.PREVIEW:
        customer_import.status = ImportStatus.RUNNING
        enqueue_task(db, "import_customer_batch", str(import_id))
    return customer_import


def insert_batch(db: DatabaseSession, customer_import: CustomerImport, batch: CustomerImportBatch) -> int:
    """Return the number of customers created. Duplicates are checked again, since the preview can be stale."""
    acquire_advisory_lock(db, create_lock_key("customer-import", batch.workspace_id))
    rows = [CustomerDetails.model_validate(row) for row in batch.rows]
    # link_imported_customers finds the import's customers by created_at.
    shared_values: dict[str, Any] = {"workspace_id": batch.workspace_id, "created_at": customer_import.created_at}
    values = [
        normalize_customer(Customer(**shared_values, **row.model_dump(mode="json"))).model_dump()
        for row in exclude_existing_customers(db, rows, workspace_id=batch.workspace_id)
    ]
    if values:
        db.connection().execute(insert(Customer), values)
    return len(values)


def import_next_batch(import_id: UUID) -> None:
    """Import one batch and enqueue the next, so that a large import does not occupy a worker."""
    with open_transaction() as db:
        customer_import = db.exec(
            select(CustomerImport)
            .where(CustomerImport.id == import_id, CustomerImport.status == ImportStatus.RUNNING)
            .with_for_update(skip_locked=True)
        ).first()
        if customer_import is None:
            return
        batches = select(CustomerImportBatch).where(CustomerImportBatch.import_id == import_id)
        batch = db.exec(batches.order_by(col(CustomerImportBatch.position)).limit(1)).first()
        if batch:
            customer_import.created_customer_count += insert_batch(db, customer_import, batch)
            customer_import.processed_row_count += len(batch.rows)
            db.delete(batch)
            enqueue_task(db, "import_customer_batch", str(import_id))
            return
    # The import is running until this has finished, so resume_stalled_imports repeats it after an interruption.
    link_imported_customers(customer_import)
    complete_import(customer_import)


def link_imported_customers(customer_import: CustomerImport) -> None:
    """Link unknown conversations, one per transaction. It follows the last batch, so it sees every shared phone."""
    workspace_id = customer_import.workspace_id
    with open_transaction() as db:
        statement = select_customer_columns(workspace_id, Customer.id, Customer.phones)
        customer_ids_by_phone = {
            form: customer["id"]
            for customer in fetch_rows(db, statement.filter_by(created_at=customer_import.created_at))
            for phone in customer["phones"]
            for form in list_equivalent_phones(phone)
        }
        conversations = list_unknown_conversations(db, customer_ids_by_phone, workspace_id=workspace_id)
    for conversation in conversations:
        customer_id = customer_ids_by_phone[f"+{conversation['external_thread_id']}"]
        with open_transaction() as db:
            customer = get_in_workspace(db, Customer, customer_id, workspace_id=workspace_id, lock=True)
            link_conversation(db, conversation["id"], customer)


def complete_import(customer_import: CustomerImport) -> None:
    with open_transaction() as db:
        db.get_one(CustomerImport, customer_import.id).status = ImportStatus.COMPLETED
        publish_resource_change(db, customer_import.workspace_id, "customers")


def resume_stalled_imports(db: DatabaseSession) -> None:
    statement = select(CustomerImport.id).where(
        CustomerImport.status == ImportStatus.RUNNING, CustomerImport.updated_at < get_current_time() - STALL_TIMEOUT
    )
    for import_id in db.exec(statement):
        enqueue_task(db, "import_customer_batch", str(import_id))


def delete_expired_imports(db: DatabaseSession) -> None:
    """An unconfirmed preview holds personal data, so it is not kept."""
    db.exec(
        delete(CustomerImport).where(
            col(CustomerImport.status) != ImportStatus.RUNNING,
            col(CustomerImport.updated_at) < get_current_time() - RETENTION_PERIOD,
        )
    )
