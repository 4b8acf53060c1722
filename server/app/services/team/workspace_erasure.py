from datetime import timedelta
from uuid import UUID

from sqlalchemy import Table, tuple_
from sqlmodel import SQLModel, col, delete, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.errors import InvalidFieldError
from app.core.realtime import publish_access_change
from app.core.search import tokenize_text
from app.integrations.storage import get_storage
from app.models.workspaces import Workspace
from app.services.connections.connections import disconnect_connection, list_connections
from app.services.team.workspaces import get_workspace

# Lets requests and tasks that started before the deletion finish writing.
ERASURE_DELAY = timedelta(hours=1)
ERASURE_BATCH_SIZE = 2000


def delete_workspace(db: DatabaseSession, *, workspace_id: UUID, confirmation_name: str) -> None:
    workspace = get_workspace(db, workspace_id)
    # Tokens ignore case, accents and the punctuation that a phone's keyboard substitutes.
    if tokenize_text(confirmation_name) != tokenize_text(workspace.name):
        raise InvalidFieldError("confirmationName", "must be the name of the workspace")
    workspace.deleted_at = get_current_time()
    for connection in list_connections(db, workspace_id=workspace_id):
        disconnect_connection(db, connection)
    publish_access_change(db)


def list_workspace_tables() -> list[Table]:
    """Return the tables with a workspace_id column, each before the tables that it references."""
    return [table for table in reversed(SQLModel.metadata.sorted_tables) if "workspace_id" in table.columns]


def erase_workspace(workspace_id: UUID) -> None:
    """Delete in batches, and the workspace row last, so that the next run resumes an interrupted erasure."""
    with open_transaction() as db:
        for table in list_workspace_tables():
            batch = select(*table.primary_key).where(table.c.workspace_id == workspace_id).limit(ERASURE_BATCH_SIZE)
            while db.exec(delete(table).where(tuple_(*table.primary_key).in_(batch))).rowcount:
                db.commit()
    get_storage().delete_prefix(f"{workspace_id}/")
    with open_transaction() as db:
        db.exec(delete(Workspace).where(col(Workspace.id) == workspace_id))


def erase_deleted_workspaces() -> None:
    with open_transaction() as db:
        workspace_ids = db.exec(
            select(Workspace.id).where(col(Workspace.deleted_at) < get_current_time() - ERASURE_DELAY)
        ).all()
    for workspace_id in workspace_ids:
        erase_workspace(workspace_id)
