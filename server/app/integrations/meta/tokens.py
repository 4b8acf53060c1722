"""Obtains, inspects and renews access tokens, with the credentials of Foyer's Meta app."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from app.core.settings import get_settings
from app.integrations.meta.graph import call_graph


@dataclass(frozen=True)
class TokenLifetime:
    # None if the token never expires.
    expires_at: datetime | None
    # A server can renew a system user's token. Any other needs its user to sign in again.
    is_renewable: bool


def request_token(**fields: str) -> str:
    """Call the token endpoint by POST, which keeps the app secret out of logged URLs."""
    settings = get_settings()
    data = {"client_id": settings.meta_app_id, "client_secret": settings.meta_app_secret.get_secret_value(), **fields}
    return str(call_graph("POST", "oauth/access_token", access_token=None, data=data)["access_token"])


def exchange_token(access_token: str, **fields: str) -> str:
    return request_token(grant_type="fb_exchange_token", fb_exchange_token=access_token, **fields)


def renew_system_user_token(access_token: str) -> str:
    """Return a token for the next 60 days. access_token stays valid until its own expiry."""
    return exchange_token(access_token, set_token_expires_in_60_days="true")


def inspect_token(access_token: str) -> Any:
    settings = get_settings()
    app_token = f"{settings.meta_app_id}|{settings.meta_app_secret.get_secret_value()}"
    return call_graph("GET", "debug_token", access_token=app_token, params={"input_token": access_token})["data"]


def fetch_token_lifetime(access_token: str) -> TokenLifetime:
    token_data = inspect_token(access_token)
    expiry_seconds = token_data.get("expires_at")
    return TokenLifetime(
        expires_at=datetime.fromtimestamp(expiry_seconds, UTC) if expiry_seconds else None,
        is_renewable=token_data.get("type") == "SYSTEM_USER",
    )
