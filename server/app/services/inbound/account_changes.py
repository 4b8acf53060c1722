"""Applies what WhatsApp reports about a business account. It compares timestamps, so arrival order does not matter."""

from sqlmodel import col, or_, select

from app.core.database import DatabaseSession
from app.integrations.meta.account_updates import AccountUpdate
from app.models.connections import ChannelConnection, ConnectionStatus
from app.services.connections.connections import set_error_reason


def apply_account_update(db: DatabaseSession, business_account_id: str, update: AccountUpdate) -> None:
    confirmed_at = col(ChannelConnection.account_confirmed_at)
    statement = select(ChannelConnection).where(
        ChannelConnection.business_account_id == business_account_id,
        ChannelConnection.status != ConnectionStatus.DISCONNECTED,
        or_(confirmed_at.is_(None), confirmed_at <= update.timestamp),
    )
    for connection in db.exec(statement.with_for_update(key_share=True)).all():
        connection.account_confirmed_at = update.timestamp
        if not update.is_resolved:
            set_error_reason(db, connection, update.reason)
        elif connection.error_reason == update.reason:
            set_error_reason(db, connection, None)
