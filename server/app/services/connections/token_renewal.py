"""Renews an expiring token, and warns the admins if it cannot be renewed."""

import logging
from datetime import datetime, timedelta

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.core.security import encrypt_secret
from app.integrations.meta import tokens
from app.integrations.meta.graph import GraphCallError
from app.models.connections import ChannelConnection
from app.services.connections.connections import CONNECTIONS_TAG, enqueue_connection_mail, get_access_token
from app.services.events import publish_resource_change

logger = logging.getLogger(__name__)

# Renewal starts well before the warning, so that a temporary failure alarms nobody.
RENEWAL_PERIOD = timedelta(days=30)
WARNING_PERIOD = timedelta(days=14)


def expires_within(lifetime: tokens.TokenLifetime, period: timedelta) -> bool:
    return lifetime.expires_at is not None and lifetime.expires_at < get_current_time() + period


def save_token_state(connection: ChannelConnection, *, renewed_token: str | None, ends_at: datetime | None) -> None:
    """Change nothing if the account was reconnected or disconnected since connection was read."""
    with open_transaction() as db:
        stored_connection = db.get_one(ChannelConnection, connection.id, with_for_update={"key_share": True})
        if stored_connection.access_token_ref != connection.access_token_ref:
            return
        if renewed_token:
            stored_connection.access_token_ref = encrypt_secret(renewed_token)
        if ends_at and stored_connection.access_ends_at is None:
            enqueue_connection_mail(db, connection.id)
        if ends_at != stored_connection.access_ends_at:
            stored_connection.access_ends_at = ends_at
            publish_resource_change(db, connection.workspace_id, CONNECTIONS_TAG)


def renew_expiring_token(connection: ChannelConnection) -> None:
    access_token = get_access_token(connection)
    lifetime = tokens.fetch_token_lifetime(access_token)
    renewed_token = None
    if lifetime.is_renewable and expires_within(lifetime, RENEWAL_PERIOD):
        try:
            renewed_token = tokens.renew_system_user_token(access_token)
            lifetime = tokens.fetch_token_lifetime(renewed_token)
        except GraphCallError as error:
            logger.warning("token renewal of connection %s failed: %s", connection.id, type(error).__name__)
    ends_at = lifetime.expires_at if expires_within(lifetime, WARNING_PERIOD) else None
    save_token_state(connection, renewed_token=renewed_token, ends_at=ends_at)
