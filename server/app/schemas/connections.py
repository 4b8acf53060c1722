from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.models.connections import ConnectionStatus, ErrorReason, Platform
from app.schemas.base import Schema

MetaId = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]+$", max_length=32)]
AccessToken = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[!-~]+$", max_length=2048)]


class ConnectionCreate(Schema):
    platform: Platform
    external_account_id: MetaId
    # Required for WhatsApp.
    business_account_id: MetaId | None = None
    access_token: AccessToken


class ConnectionRead(Schema):
    id: UUID
    platform: Platform
    external_account_id: str
    business_account_id: str | None
    name: str
    handle: str | None
    status: ConnectionStatus
    error_reason: ErrorReason | None
    # Set when the token expires within 14 days and only reconnecting can replace it.
    access_ends_at: datetime | None


class MetaLoginCreate(Schema):
    platform: Platform


class MetaLoginRead(Schema):
    authorization_url: str
    # The browser session ends when it reaches this URL.
    return_url: str


class MetaLoginResult(Schema):
    code: str = Field(min_length=1, max_length=4096)
    state: str = Field(min_length=1, max_length=1024)


class AccountOption(Schema):
    external_account_id: str
    name: str
    handle: str | None


class AccountOptionsRead(Schema):
    login_id: UUID
    accounts: list[AccountOption]


class AccountSelection(Schema):
    external_account_id: MetaId
