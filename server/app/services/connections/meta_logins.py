"""Connects an account through Meta's login dialog.

The public callback only forwards the code to the app. The app submits it as a signed-in member, who must be the one
named in the state, so a login link that is sent to someone else connects nothing.
"""

from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID, uuid4

from pydantic import TypeAdapter

from app.core.errors import ApiError, ConflictError, NotFoundError, UnauthorizedError
from app.core.redis import build_redis_key, get_redis
from app.core.security import decode_token, decrypt_secret, encode_token, encrypt_secret
from app.core.settings import get_settings
from app.integrations.meta import login
from app.integrations.meta.accounts import MetaAccount
from app.models.connections import Platform
from app.models.workspaces import Member
from app.schemas.connections import AccountOption, AccountOptionsRead, ConnectionRead, MetaLoginRead, MetaLoginResult
from app.services.connections.connection_setup import connect_account
from app.services.connections.graph_errors import translate_graph_errors

APP_RETURN_URL = "foyer://meta-login"
STATE_PURPOSE = "meta-login"
# Embedded Signup includes creating a business profile and verifying a phone number.
STATE_LIFETIME = timedelta(hours=1)
SELECTION_LIFETIME = timedelta(minutes=10)

accounts_adapter = TypeAdapter(list[MetaAccount])


class LoginNotConfiguredError(ConflictError):
    code = "meta_login_not_configured"


class InvalidLoginError(ApiError):
    status_code = 422
    code = "meta_login_invalid"


def get_redirect_uri() -> str:
    return f"{get_settings().public_base_url}/meta-logins/callback"


def build_selection_key(member: Member, login_id: UUID) -> str:
    return build_redis_key(f"meta-login:{member.id}:{login_id}")


def start_login(member: Member, platform: Platform) -> MetaLoginRead:
    if login.get_configuration_id(platform) is None:
        raise LoginNotConfiguredError(f"META_{platform.upper()}_CONFIG_ID is not set")
    state = encode_token({"sub": str(member.id), "platform": platform}, purpose=STATE_PURPOSE, lifetime=STATE_LIFETIME)
    authorization_url = login.build_authorization_url(platform, redirect_uri=get_redirect_uri(), state=state)
    return MetaLoginRead(authorization_url=authorization_url, return_url=APP_RETURN_URL)


def build_return_url(*, code: str, state: str) -> str:
    """Return the app's URL. code is empty if the user cancelled the dialog."""
    return f"{APP_RETURN_URL}?{urlencode({'code': code, 'state': state})}"


def decode_state(state: str, member: Member) -> Platform:
    try:
        claims = decode_token(state, purpose=STATE_PURPOSE)
    except UnauthorizedError as error:
        raise InvalidLoginError("state is invalid or expired") from error
    if claims["sub"] != str(member.id):
        raise InvalidLoginError(f"state was not issued to member {member.id}")
    return Platform(claims["platform"])


def complete_login(member: Member, result: MetaLoginResult) -> AccountOptionsRead:
    """Exchange the code, and keep the shared accounts' tokens until member selects one."""
    platform = decode_state(result.state, member)
    with translate_graph_errors():
        accounts = login.exchange_code(platform, code=result.code, redirect_uri=get_redirect_uri())
    login_id = uuid4()
    ciphertext = encrypt_secret(accounts_adapter.dump_json(accounts).decode())
    get_redis().set(build_selection_key(member, login_id), ciphertext, ex=SELECTION_LIFETIME)
    return AccountOptionsRead(login_id=login_id, accounts=[AccountOption.model_validate(item) for item in accounts])


def connect_selected_account(member: Member, *, login_id: UUID, external_account_id: str) -> ConnectionRead:
    ciphertext = get_redis().get(build_selection_key(member, login_id))
    if not isinstance(ciphertext, bytes):
        raise InvalidLoginError(f"login {login_id} is unknown or expired")
    accounts = accounts_adapter.validate_json(decrypt_secret(ciphertext.decode()))
    account = next((item for item in accounts if item.external_account_id == external_account_id), None)
    if account is None:
        raise NotFoundError(f"account {external_account_id} was not shared in login {login_id}")
    return connect_account(account, workspace_id=member.workspace_id)
