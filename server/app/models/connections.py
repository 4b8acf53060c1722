from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import WorkspaceRecord, create_enum_type


class Platform(StrEnum):
    WHATSAPP = "whatsapp"
    INSTAGRAM = "instagram"
    MESSENGER = "messenger"


class ConnectionStatus(StrEnum):
    CONNECTED = "connected"
    ERROR = "error"
    DISCONNECTED = "disconnected"


class ErrorReason(StrEnum):
    """Why a connection has the error status. The app maps each to the user's words."""

    TOKEN_REJECTED = "token_rejected"
    ACCESS_REMOVED = "access_removed"
    ACCOUNT_DISABLED = "account_disabled"
    ACCOUNT_DELETED = "account_deleted"
    # The number was registered again, or its Business app moved to another phone.
    NUMBER_OFFBOARDED = "number_offboarded"


class ChannelConnection(WorkspaceRecord, table=True):
    """A Meta account of a workspace. Disconnecting keeps the row, so its conversations resume on reconnection."""

    __tablename__ = "channel_connections"
    __table_args__ = (
        UniqueConstraint("workspace_id", "platform", "external_account_id"),
        Index(None, "platform", "external_account_id", unique=True, postgresql_where=text("status != 'disconnected'")),
    )

    platform: Platform = Field(sa_type=create_enum_type(Platform))
    # The WhatsApp phone_number_id, Page id or Instagram account id: the routing key of webhooks.
    external_account_id: str
    business_account_id: str | None = None
    name: str
    # The phone number or @username that customers write to.
    handle: str | None = None
    status: ConnectionStatus = Field(default=ConnectionStatus.CONNECTED, sa_type=create_enum_type(ConnectionStatus))
    error_reason: ErrorReason | None = Field(default=None, sa_type=create_enum_type(ErrorReason))
    # The time of the last connecting or account event. An account event from before it is outdated.
    account_confirmed_at: datetime | None = None
    # The result of encrypt_secret; None while disconnected.
    access_token_ref: str | None = None
    # Set only while the token is about to expire and could not be renewed.
    access_ends_at: datetime | None = None
