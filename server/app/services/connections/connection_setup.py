"""Connects a Meta account to a workspace. No transaction is open during a Graph call."""

import secrets
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.errors import ApiError, ConflictError, InvalidFieldError
from app.core.security import encrypt_secret
from app.core.settings import get_settings
from app.integrations.meta import accounts
from app.integrations.meta.accounts import MetaAccount
from app.models.connections import ChannelConnection, ConnectionStatus, Platform
from app.schemas.connections import ConnectionCreate, ConnectionRead
from app.services.connections.connections import CONNECTIONS_TAG
from app.services.connections.graph_errors import MetaRefusedError, translate_graph_errors
from app.services.events import publish_resource_change


class AccountInUseError(ConflictError):
    code = "account_in_use"


class ForeignAppTokenError(ApiError):
    status_code = 422
    code = "meta_app_mismatch"


def connect_with_token(*, workspace_id: UUID, payload: ConnectionCreate) -> ConnectionRead:
    if payload.platform == Platform.WHATSAPP and payload.business_account_id is None:
        raise InvalidFieldError("businessAccountId", "is required for platform whatsapp")
    with translate_graph_errors():
        app_id = accounts.fetch_token_app_id(payload.access_token)
        if app_id != get_settings().meta_app_id:
            raise ForeignAppTokenError(f"accessToken was issued for Meta app {app_id}, whose webhooks go elsewhere")
        account = accounts.fetch_account(
            payload.platform,
            payload.external_account_id,
            business_account_id=payload.business_account_id,
            access_token=payload.access_token,
        )
    if account is None:
        raise MetaRefusedError(f"accessToken does not give access to account {payload.external_account_id}")
    return connect_account(account, workspace_id=workspace_id)


def connect_account(account: MetaAccount, *, workspace_id: UUID) -> ConnectionRead:
    with open_transaction() as db:
        check_account_available(db, account, workspace_id=workspace_id)
    with translate_graph_errors():
        accounts.subscribe_account(account)
        if account.requires_registration:
            # The PIN is not kept: the number's owner can replace it in WhatsApp Manager without knowing it.
            accounts.register_phone_number(account, pin=f"{secrets.randbelow(10**6):06d}")
    with open_transaction() as db:
        return save_connection(db, account, workspace_id=workspace_id)


def check_account_available(db: DatabaseSession, account: MetaAccount, *, workspace_id: UUID) -> None:
    statement = select(ChannelConnection.id).where(
        ChannelConnection.platform == account.platform,
        ChannelConnection.external_account_id == account.external_account_id,
        ChannelConnection.status != ConnectionStatus.DISCONNECTED,
        ChannelConnection.workspace_id != workspace_id,
    )
    if db.exec(statement).first():
        raise AccountInUseError(f"account {account.external_account_id} is connected to another workspace")


def save_connection(db: DatabaseSession, account: MetaAccount, *, workspace_id: UUID) -> ConnectionRead:
    """Insert the connection, or update the row that the workspace's conversations already refer to."""
    key = {
        "workspace_id": workspace_id,
        "platform": account.platform,
        "external_account_id": account.external_account_id,
    }
    values = {
        "business_account_id": account.business_account_id,
        "name": account.name,
        "handle": account.handle,
        "status": ConnectionStatus.CONNECTED,
        "error_reason": None,
        "account_confirmed_at": get_current_time(),
        "access_ends_at": None,
        "access_token_ref": encrypt_secret(account.access_token),
        "updated_at": get_current_time(),
    }
    statement = (
        insert(ChannelConnection)
        .values(key | values)
        .on_conflict_do_update(index_elements=list(key), set_=values)
        .returning(*(col(getattr(ChannelConnection, name)) for name in ConnectionRead.model_fields))
    )
    try:
        row = db.connection().execute(statement).one()
    except IntegrityError as error:
        raise AccountInUseError(f"another workspace connected account {account.external_account_id}") from error
    publish_resource_change(db, workspace_id, CONNECTIONS_TAG)
    return ConnectionRead.model_validate(row)
