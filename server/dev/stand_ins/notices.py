"""Lets end-to-end tests skip the delay of automatic messages."""

from uuid import UUID

from fastapi import APIRouter
from sqlmodel import update

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.core.task_queue import enqueue_task
from app.models.notices import CustomerNotice
from app.services.scoping import is_in_workspace

router = APIRouter(prefix="/notices")


@router.post("/{workspace_id}/due", status_code=204)
def make_notices_due(workspace_id: UUID) -> None:
    statement = update(CustomerNotice).where(is_in_workspace(CustomerNotice, workspace_id))
    with open_transaction() as db:
        db.exec(statement.values(due_at=get_current_time()))
        enqueue_task(db, "enqueue_due_notices")
