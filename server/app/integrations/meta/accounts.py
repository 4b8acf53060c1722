"""Looks up the accounts that a token can use, and subscribes Foyer's Meta app to their webhooks."""

from dataclasses import dataclass, field
from typing import Any

from app.integrations.meta.graph import call_graph, iterate_edge
from app.models.connections import Platform

PAGE_FIELDS = "id,name,category"
INSTAGRAM_FIELDS = "id,username"
WEBHOOK_FIELDS = {
    Platform.MESSENGER: (
        "messages,message_echoes,message_deliveries,message_reads,message_reactions,message_edits,"
        "messaging_postbacks,messaging_referrals,standby"
    ),
    Platform.INSTAGRAM: "messages,message_reactions,messaging_seen,messaging_postbacks,messaging_referral",
}


@dataclass(frozen=True)
class MetaAccount:
    platform: Platform
    external_account_id: str
    name: str
    access_token: str = field(repr=False)
    handle: str | None = None
    business_account_id: str | None = None
    requires_registration: bool = False


def fetch_token_app_id(access_token: str) -> str:
    return str(call_graph("GET", "app", access_token=access_token)["id"])


def fetch_phone_numbers(business_account_id: str, *, access_token: str) -> list[MetaAccount]:
    fields = "id,display_phone_number,verified_name,status"
    return [
        MetaAccount(
            platform=Platform.WHATSAPP,
            external_account_id=item["id"],
            name=item.get("verified_name") or item["display_phone_number"],
            handle=item["display_phone_number"],
            business_account_id=business_account_id,
            access_token=access_token,
            requires_registration=item.get("status") == "PENDING",
        )
        for item in iterate_edge(f"{business_account_id}/phone_numbers", access_token=access_token, fields=fields)
    ]


def parse_page(item: dict[str, Any], *, access_token: str) -> MetaAccount:
    return MetaAccount(Platform.MESSENGER, item["id"], item["name"], access_token)


def parse_instagram_account(item: dict[str, Any], *, access_token: str) -> MetaAccount:
    return MetaAccount(Platform.INSTAGRAM, item["id"], item["username"], access_token, f"@{item['username']}")


def fetch_account(
    platform: Platform, external_account_id: str, *, business_account_id: str | None, access_token: str
) -> MetaAccount | None:
    """Return the account, or None if access_token belongs to another one."""
    if platform == Platform.WHATSAPP:
        accounts = fetch_phone_numbers(str(business_account_id), access_token=access_token)
    elif platform == Platform.MESSENGER:
        # Only a Page has a category, so Meta refuses this request for a user's token.
        item = call_graph("GET", "me", access_token=access_token, params={"fields": PAGE_FIELDS})
        accounts = [parse_page(item, access_token=access_token)]
    else:
        item = call_graph("GET", external_account_id, access_token=access_token, params={"fields": INSTAGRAM_FIELDS})
        accounts = [parse_instagram_account(item, access_token=access_token)]
    return next((account for account in accounts if account.external_account_id == external_account_id), None)


def subscribe_account(account: MetaAccount) -> None:
    """Subscribe to the account's webhooks. WhatsApp's fields are chosen in the app's dashboard, not per account."""
    node_id = account.business_account_id or account.external_account_id
    fields = WEBHOOK_FIELDS.get(account.platform)
    data = {"subscribed_fields": fields} if fields else None
    call_graph("POST", f"{node_id}/subscribed_apps", access_token=account.access_token, data=data)


def register_phone_number(account: MetaAccount, *, pin: str) -> None:
    body = {"messaging_product": "whatsapp", "pin": pin}
    call_graph("POST", f"{account.external_account_id}/register", access_token=account.access_token, json=body)
