from uuid import UUID

from celery import shared_task

from app.core.database import open_transaction
from app.services.customer_csv import imports
from app.workers.periodic import register_periodic_task


@shared_task(name="import_customer_batch")
def import_customer_batch(import_id: str) -> None:
    imports.import_next_batch(UUID(import_id))


@register_periodic_task(interval_seconds=30)
def maintain_customer_imports() -> None:
    with open_transaction() as db:
        imports.resume_stalled_imports(db)
        imports.delete_expired_imports(db)
