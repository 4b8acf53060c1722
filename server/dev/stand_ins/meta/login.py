"""The login dialog and the token endpoints."""

import os
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form, Header, Query, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import BaseModel

from app.core.clock import get_current_time
from app.core.settings import get_settings
from app.integrations.meta.graph import get_http_client
from app.models.connections import Platform
from dev.environment import META_APP_ID, META_CONFIG_IDS
from dev.stand_ins.meta.accounts import create_account
from dev.stand_ins.meta.errors import check_parameter
from dev.stand_ins.meta.payloads import GraphPayload
from dev.stand_ins.meta.state import Account, JsonObject, list_accounts, load_account
from dev.stand_ins.meta.tokens import SYSTEM_USER, decode_token, issue_token
from dev.templating import templates

CODE_LIFETIME = timedelta(seconds=30)
RENEWED_TOKEN_LIFETIME = timedelta(days=60)

router = APIRouter(prefix="/v{version}")


@dataclass(frozen=True)
class IssuedCode:
    access_token: str
    redirect_uri: str
    expires_at: datetime


issued_codes: dict[str, IssuedCode] = {}


class DialogQuery(BaseModel):
    client_id: str
    config_id: str
    redirect_uri: str
    state: str
    # Set by the browser preview, which cannot open a foyer:// URL.
    opener_origin: str | None = None


class DialogForm(BaseModel):
    account_ids: list[str] = []
    new_account_name: str = ""
    is_cancelled: bool = False


def resolve_platform(query: DialogQuery) -> Platform:
    platforms = {config_id: Platform(name) for name, config_id in META_CONFIG_IDS.items()}
    check_parameter(query.client_id == META_APP_ID and query.config_id in platforms, "Invalid client_id or config_id")
    is_allowed_uri = query.redirect_uri == f"{get_settings().public_base_url}/meta-logins/callback"
    check_parameter(is_allowed_uri, "redirect_uri is not one of the app's OAuth redirect URIs", code=191)
    return platforms[query.config_id]


def issue_code(query: DialogQuery, form: DialogForm, platform: Platform) -> str:
    accounts = [load_account(account_id) for account_id in form.account_ids]
    if form.new_account_name:
        phone = f"+65 6555 0{secrets.randbelow(1000):03d}"
        account = Account(platform=platform, name=form.new_account_name, phone=phone, is_registered=False)
        accounts.append(create_account(account))
    code = secrets.token_urlsafe()
    issued_codes[code] = IssuedCode(issue_token(accounts), query.redirect_uri, get_current_time() + CODE_LIFETIME)
    return code


@router.get("/dialog/oauth")
def render_dialog(request: Request, query: Annotated[DialogQuery, Query()]) -> Response:
    platform = resolve_platform(query)
    accounts = [account for account in list_accounts() if account.platform == platform]
    return templates.TemplateResponse(request, "meta_login.html", {"platform": platform, "accounts": accounts})


@router.post("/dialog/oauth")
def submit_dialog(
    request: Request, query: Annotated[DialogQuery, Query()], form: Annotated[DialogForm, Form()]
) -> Response:
    platform = resolve_platform(query)
    result = {"error": "access_denied"} if form.is_cancelled else {"code": issue_code(query, form, platform)}
    callback_query = urlencode({**result, "state": query.state})
    if query.opener_origin is None:
        return RedirectResponse(f"{query.redirect_uri}?{callback_query}", status_code=303)
    callback_response = get_http_client().get(f"{os.environ['LOOPBACK_API_URL']}/meta-logins/callback?{callback_query}")
    context = {"return_url": callback_response.headers["location"], "opener_origin": query.opener_origin}
    return templates.TemplateResponse(request, "meta_login_result.html", context)


def issue_exchanged_token(body: JsonObject) -> str:
    """Only a system user's token gets a later expiry."""
    grant = decode_token(body["fb_exchange_token"])
    is_renewal = grant.token_type == SYSTEM_USER and body.get("set_token_expires_in_60_days") == "true"
    expiry_seconds = (
        int((get_current_time() + RENEWED_TOKEN_LIFETIME).timestamp()) if is_renewal else grant.expiry_seconds
    )
    return issue_token(grant.accounts, token_type=grant.token_type, expiry_seconds=expiry_seconds)


@router.api_route("/oauth/access_token", methods=["GET", "POST"])
def exchange_token(request: GraphPayload) -> JsonObject:
    body = request.body
    credentials = (META_APP_ID, get_settings().meta_app_secret.get_secret_value())
    check_parameter((body.get("client_id"), body.get("client_secret")) == credentials, "Invalid client", code=101)
    if body.get("grant_type") == "fb_exchange_token":
        return {"access_token": issue_exchanged_token(body), "token_type": "bearer"}
    check_parameter(body.get("code") in issued_codes, "This authorization code has been used", subcode=36009)
    issued_code = issued_codes.pop(body["code"])
    check_parameter(issued_code.expires_at > get_current_time(), "This authorization code has expired", subcode=36007)
    check_parameter(issued_code.redirect_uri == body.get("redirect_uri"), "redirect_uri differs", subcode=36008)
    return {"access_token": issued_code.access_token, "token_type": "bearer"}


@router.get("/debug_token")
def debug_token(input_token: str, authorization: Annotated[str, Header()]) -> JsonObject:
    app_token = f"{META_APP_ID}|{get_settings().meta_app_secret.get_secret_value()}"
    check_parameter(authorization == f"Bearer {app_token}", "You must provide an app access token")
    grant = decode_token(input_token)
    target_ids = list(dict.fromkeys(filter(None, (account.business_account_id for account in grant.accounts))))
    scopes = ["whatsapp_business_management", "whatsapp_business_messaging"]
    granular_scopes = [{"scope": scope, "target_ids": target_ids} for scope in scopes]
    lifetime = {"type": grant.token_type, "expires_at": grant.expiry_seconds}
    return {"data": {"app_id": grant.app_id, "is_valid": True, "granular_scopes": granular_scopes, **lifetime}}
