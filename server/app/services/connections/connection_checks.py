"""Makes Graph calls with a stored token, and notices when Meta no longer accepts it."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlmodel import col, select

from app.core.database import DatabaseSession, open_transaction
from app.integrations.meta.accounts import MetaAccount, subscribe_account
from app.models.connections import ChannelConnection, ConnectionStatus
from app.models.workspaces import Workspace
from app.services.connections.connections import get_access_token, mark_connection_error
from app.services.connections.graph_errors import MetaTokenRejectedError, translate_graph_errors
from app.services.connections.token_renewal import renew_expiring_token


@contextmanager
def use_access_token(connection: ChannelConnection) -> Iterator[str]:
    """Yield the token for Graph calls. A failure becomes an API error; a rejected token also sets the error status."""
    try:
        with translate_graph_errors():
            yield get_access_token(connection)
    except MetaTokenRejectedError:
        with open_transaction() as db:
            mark_connection_error(db, connection.id, access_token_ref=connection.access_token_ref)
        raise


def list_connected_ids(db: DatabaseSession) -> list[UUID]:
    statement = (
        select(ChannelConnection.id)
        .join(Workspace)
        .where(ChannelConnection.status == ConnectionStatus.CONNECTED, col(Workspace.deleted_at).is_(None))
    )
    return list(db.exec(statement))


def renew_subscription(connection: ChannelConnection) -> None:
    """Subscribe again. This verifies the token, and undoes Meta's unsubscribing after an hour of failed webhooks."""
    with use_access_token(connection) as access_token:
        fields = connection.model_dump(include={"platform", "external_account_id", "business_account_id", "name"})
        subscribe_account(MetaAccount(**fields, access_token=access_token))


def check_connection(connection_id: UUID) -> None:
    with open_transaction() as db:
        connection = db.get_one(ChannelConnection, connection_id)
    renew_subscription(connection)
    # These calls use the app's credentials, so their rejection says nothing about the connection's token.
    with translate_graph_errors():
        renew_expiring_token(connection)
