"""Finds the customer that a sender, form submission or imported row refers to."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlmodel import col, or_

from app.core.database import DatabaseSession
from app.core.phones import list_equivalent_phones
from app.core.search import normalize_text
from app.core.text import collapse_whitespace
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.schemas.customers import CustomerDetails, normalize_handle
from app.services.pagination import fetch_rows
from app.services.scoping import select_columns_in_workspace


def normalize_name(name: str) -> str:
    """Phone keyboards replace a straight apostrophe with a typographic one."""
    return collapse_whitespace(normalize_text(name).replace("’", "'"))


def select_customer_columns(workspace_id: UUID, *columns: Any) -> Select[Any]:
    """Select columns of the workspace's customers that are not deleted."""
    return select_columns_in_workspace(Customer, workspace_id, *columns).where(col(Customer.deleted_at).is_(None))


def select_detail_columns(workspace_id: UUID) -> Select[Any]:
    return select_customer_columns(workspace_id, *(getattr(Customer, name) for name in CustomerDetails.model_fields))


def match_phone(phone: str) -> ColumnElement[bool]:
    return col(Customer.phones).bool_op("&&")(list_equivalent_phones(phone))


def match_handle(platform: Platform, external_id: str) -> ColumnElement[bool]:
    return col(Customer.handles).contains([{"platform": platform, "external_id": normalize_handle(external_id)}])


def find_matching_customer_id(
    db: DatabaseSession,
    *,
    workspace_id: UUID,
    platform: Platform,
    external_id: str,
    phone: str | None,
    username: str | None,
) -> UUID | None:
    """Return the one customer that fits a sender, or None if there are none or several.

    A linked conversation of the same sender takes precedence over handles, and handles over phone, which is E.164.
    """
    customer_ids = select_customer_columns(workspace_id, Customer.id)
    connection_ids = select_columns_in_workspace(ChannelConnection, workspace_id, ChannelConnection.id).filter_by(
        platform=platform
    )
    handle_conditions = [match_handle(platform, handle) for handle in (external_id, username) if handle]
    statements = [
        customer_ids.join(Conversation)
        # Conversations are indexed by connection and sender, so naming the connections avoids a scan of the inbox.
        .where(col(Conversation.connection_id).in_(connection_ids), col(Conversation.external_thread_id) == external_id)
        .distinct(),
        customer_ids.where(or_(*handle_conditions)),
        *([customer_ids.where(match_phone(phone))] if phone else []),
    ]
    for statement in statements:
        if rows := fetch_rows(db, statement):
            return rows[0]["id"] if len(rows) == 1 else None
    return None


def find_customer_id_by_name_and_phone(
    db: DatabaseSession, *, workspace_id: UUID, name: str, phone: str
) -> UUID | None:
    """Return the oldest customer with both, ignoring the case and accents of name."""
    statement = (
        select_customer_columns(workspace_id, Customer.id)
        .where(col(Customer.normalized_name) == normalize_name(name), match_phone(phone))
        .order_by(col(Customer.created_at))
    )
    rows = fetch_rows(db, statement)
    return rows[0]["id"] if rows else None
