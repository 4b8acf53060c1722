"""Facebook Login for Business. A login configuration for WhatsApp makes the dialog run Embedded Signup."""

import json
from urllib.parse import urlencode

from app.core.settings import get_settings
from app.integrations.meta import accounts
from app.integrations.meta.accounts import MetaAccount
from app.integrations.meta.graph import iterate_edge
from app.integrations.meta.tokens import exchange_token, inspect_token, request_token
from app.models.connections import Platform

WHATSAPP_SCOPE = "whatsapp_business_management"


def get_configuration_id(platform: Platform) -> str | None:
    settings = get_settings()
    return {
        Platform.WHATSAPP: settings.meta_whatsapp_config_id,
        Platform.INSTAGRAM: settings.meta_instagram_config_id,
        Platform.MESSENGER: settings.meta_messenger_config_id,
    }[platform]


def build_authorization_url(platform: Platform, *, redirect_uri: str, state: str) -> str:
    settings = get_settings()
    params = {
        "client_id": settings.meta_app_id,
        "config_id": get_configuration_id(platform),
        "redirect_uri": redirect_uri,
        "response_type": "code",
        "override_default_response_type": "true",
        "state": state,
    }
    if platform == Platform.WHATSAPP:
        params["extras"] = json.dumps({"setup": {}})
    return f"{settings.meta_dialog_url}/{settings.meta_graph_version}/dialog/oauth?{urlencode(params)}"


def fetch_granted_phone_numbers(access_token: str) -> list[MetaAccount]:
    return [
        account
        for scope in inspect_token(access_token).get("granular_scopes", [])
        if scope["scope"] == WHATSAPP_SCOPE
        for business_account_id in scope.get("target_ids", [])
        for account in accounts.fetch_phone_numbers(business_account_id, access_token=access_token)
    ]


def fetch_granted_pages(access_token: str) -> list[MetaAccount]:
    # A Page token has no expiry only if it comes from a long-lived user token.
    long_lived_token = exchange_token(access_token)
    items = iterate_edge("me/accounts", access_token=long_lived_token, fields="id,name,access_token")
    return [accounts.parse_page(item, access_token=item["access_token"]) for item in items if "access_token" in item]


def fetch_granted_instagram_accounts(access_token: str) -> list[MetaAccount]:
    items = iterate_edge("me/assigned_instagram_accounts", access_token=access_token, fields=accounts.INSTAGRAM_FIELDS)
    return [accounts.parse_instagram_account(item, access_token=access_token) for item in items]


def exchange_code(platform: Platform, *, code: str, redirect_uri: str) -> list[MetaAccount]:
    """Return the accounts that the user shared in the dialog, each with its token."""
    fetch_accounts = {
        Platform.WHATSAPP: fetch_granted_phone_numbers,
        Platform.INSTAGRAM: fetch_granted_instagram_accounts,
        Platform.MESSENGER: fetch_granted_pages,
    }[platform]
    return fetch_accounts(request_token(code=code, redirect_uri=redirect_uri))
