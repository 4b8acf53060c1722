"""The Graph routes that describe accounts, senders and media, and subscribe the app."""

import re

from fastapi import APIRouter

from app.models.connections import Platform
from dev.stand_ins.meta.contacts import find_contact
from dev.stand_ins.meta.errors import check_parameter
from dev.stand_ins.meta.faults import apply_faults
from dev.stand_ins.meta.payloads import GraphPayload, build_page
from dev.stand_ins.meta.state import Account, Contact, JsonObject, build_media_url, edit_account
from dev.stand_ins.meta.tokens import CurrentGrant, issue_token

SUBSCRIBABLE_FIELDS = {
    Platform.WHATSAPP: ["messages"],
    Platform.MESSENGER: [
        *("messages", "message_echoes", "message_deliveries", "message_reads", "message_reactions"),
        *("message_edits", "messaging_postbacks", "messaging_referrals", "standby"),
    ],
    Platform.INSTAGRAM: [
        "messages",
        "message_reactions",
        "messaging_seen",
        "messaging_postbacks",
        "messaging_referral",
    ],
}

router = APIRouter(prefix="/v{version}")


def describe_account(account: Account) -> JsonObject:
    if account.platform == Platform.WHATSAPP:
        status = "CONNECTED" if account.is_registered else "PENDING"
        return {
            "id": account.id,
            "display_phone_number": account.phone,
            "verified_name": account.name,
            "status": status,
        }
    if account.platform == Platform.INSTAGRAM:
        return {"id": account.id, "name": account.name, "username": account.username}
    return {"id": account.id, "name": account.name, "category": "Gym/Physical Fitness Center"}


def describe_contact(account: Account, contact: Contact) -> JsonObject:
    apply_faults(account.id, "profile")
    if account.platform == Platform.INSTAGRAM:
        return {"id": contact.id, "name": contact.name, "username": contact.name.lower().replace(" ", ".")}
    first_name, _, last_name = contact.name.partition(" ")
    return {"id": contact.id, "name": contact.name, "first_name": first_name, "last_name": last_name}


@router.get("/app")
def get_app(grant: CurrentGrant) -> JsonObject:
    return {"id": grant.app_id, "name": "Simulated app"}


@router.get("/me/accounts")
def list_pages(request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    pages = [account for account in grant.accounts if account.platform == Platform.MESSENGER]
    return build_page([{**describe_account(page), "access_token": issue_token([page])} for page in pages], request)


@router.get("/me/assigned_instagram_accounts")
def list_instagram_accounts(request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    return build_page([describe_account(item) for item in grant.accounts if item.platform == "instagram"], request)


@router.get("/{node_id}/phone_numbers")
def list_phone_numbers(node_id: str, request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    accounts = grant.list_accounts_of(node_id)
    check_parameter(accounts[0].business_account_id == node_id, "Tried accessing nonexisting field (phone_numbers)")
    return build_page([describe_account(account) for account in accounts], request)


@router.post("/{node_id}/subscribed_apps")
def subscribe_app(node_id: str, request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    for granted_account in grant.list_accounts_of(node_id):
        with edit_account(granted_account.id) as account:
            default_fields = "messages" if account.business_account_id == node_id else ""
            account.subscribed_fields = request.body.get("subscribed_fields", default_fields).split(",")
            is_valid = set(account.subscribed_fields) <= set(SUBSCRIBABLE_FIELDS[account.platform])
            check_parameter(is_valid, "subscribed_fields is missing or has an unknown field")
    return {"success": True}


@router.post("/{node_id}/register")
def register_phone_number(node_id: str, request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    check_parameter(re.fullmatch(r"\d{6}", request.body.get("pin", "")), "pin must have 6 digits")
    with edit_account(grant.get_account(node_id).id) as account:
        account.is_registered = True
    return {"success": True}


@router.get("/{node_id}")
def get_node(node_id: str, request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    for account in grant.accounts:
        if media := account.media.get(node_id):
            url = build_media_url(account, media)
            return {"id": media.id, "url": url, "mime_type": media.mime_type, "file_size": media.size_bytes}
        if account.platform != Platform.WHATSAPP and (contact := find_contact(account, node_id)):
            return describe_contact(account, contact)
    node = describe_account(grant.get_account(node_id))
    field_names = request.body.get("fields", "id").split(",")
    check_parameter(set(field_names) <= set(node), "Tried accessing nonexisting field")
    return {name: node[name] for name in ["id", *field_names]}
