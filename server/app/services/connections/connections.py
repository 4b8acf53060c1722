"""Stores a workspace's Meta accounts and their status."""

from uuid import UUID

from sqlmodel import col

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.core.security import decrypt_secret
from app.core.task_queue import enqueue_task
from app.models.connections import ChannelConnection, ConnectionStatus, ErrorReason
from app.services.events import publish_resource_change
from app.services.scoping import select_in_workspace

CONNECTIONS_TAG = "connections"


class ChannelDisconnectedError(ConflictError):
    code = "channel_disconnected"


def list_connections(db: DatabaseSession, *, workspace_id: UUID) -> list[ChannelConnection]:
    """Return the workspace's connections, disconnected ones included, oldest first."""
    statement = select_in_workspace(ChannelConnection, workspace_id)
    return list(db.exec(statement.order_by(col(ChannelConnection.created_at), col(ChannelConnection.id))))


def get_access_token(connection: ChannelConnection) -> str:
    if connection.access_token_ref is None:
        raise ChannelDisconnectedError(f"connection {connection.id} is disconnected")
    return decrypt_secret(connection.access_token_ref)


def enqueue_connection_mail(db: DatabaseSession, connection_id: UUID) -> None:
    enqueue_task(db, "send_connection_mail", str(connection_id))


def set_error_reason(db: DatabaseSession, connection: ChannelConnection, reason: ErrorReason | None) -> None:
    """Set a locked connection to error, or back to connected if reason is None."""
    if reason and connection.status == ConnectionStatus.CONNECTED:
        enqueue_connection_mail(db, connection.id)
    connection.status = ConnectionStatus.ERROR if reason else ConnectionStatus.CONNECTED
    connection.error_reason = reason
    publish_resource_change(db, connection.workspace_id, CONNECTIONS_TAG)


def mark_connection_error(db: DatabaseSession, connection_id: UUID, *, access_token_ref: str | None = None) -> None:
    """Record that Meta rejected the token. With access_token_ref, one that was replaced meanwhile changes nothing."""
    connection = db.get_one(
        ChannelConnection, connection_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if connection.status == ConnectionStatus.CONNECTED and access_token_ref in (None, connection.access_token_ref):
        set_error_reason(db, connection, ErrorReason.TOKEN_REJECTED)


def disconnect_connection(db: DatabaseSession, connection: ChannelConnection) -> None:
    """Erase the token and release the account for other workspaces. Its conversations stay readable."""
    connection.status = ConnectionStatus.DISCONNECTED
    connection.sqlmodel_update({"access_token_ref": None, "access_ends_at": None, "error_reason": None})
    db.add(connection)
    publish_resource_change(db, connection.workspace_id, CONNECTIONS_TAG)
