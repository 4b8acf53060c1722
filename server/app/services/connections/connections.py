"""Stores a workspace's Meta accounts and their status."""

from uuid import UUID

from sqlmodel import col, update

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.core.security import decrypt_secret
from app.models.connections import ChannelConnection, ConnectionStatus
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


def mark_connection_error(db: DatabaseSession, connection_id: UUID, *, access_token_ref: str | None = None) -> None:
    """Set a connected account to error. With access_token_ref, a token that was replaced meanwhile changes nothing."""
    statement = (
        update(ChannelConnection)
        .where(col(ChannelConnection.id) == connection_id, col(ChannelConnection.status) == ConnectionStatus.CONNECTED)
        .values(status=ConnectionStatus.ERROR)
        .returning(col(ChannelConnection.workspace_id))
    )
    if access_token_ref is not None:
        statement = statement.where(col(ChannelConnection.access_token_ref) == access_token_ref)
    if workspace_id := db.connection().scalar(statement):
        publish_resource_change(db, workspace_id, CONNECTIONS_TAG)


def disconnect_connection(db: DatabaseSession, connection: ChannelConnection) -> None:
    """Erase the token and release the account for other workspaces. Its conversations stay readable."""
    connection.status = ConnectionStatus.DISCONNECTED
    connection.access_token_ref = None
    db.add(connection)
    publish_resource_change(db, connection.workspace_id, CONNECTIONS_TAG)
