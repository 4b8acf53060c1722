from fastapi import APIRouter, Depends
from limits import RateLimitItemPerMinute

from app.api.dependencies import ClientAddress, DatabaseSession
from app.core.rate_limits import check_rate_limit
from app.core.settings import get_settings
from app.schemas.auth import AccessTokenRead, CodeLogin, LoginCodeRequest, LoginRead, PasswordLogin, RefreshTokenBody
from app.services.accounts import auth_sessions, login

router = APIRouter(prefix="/auth", tags=["auth"])


def check_address_rate_limit(address: ClientAddress) -> None:
    check_rate_limit(RateLimitItemPerMinute(get_settings().auth_requests_per_minute), action="login", key=address)


ADDRESS_RATE_LIMIT = [Depends(check_address_rate_limit)]


@router.post("/login", dependencies=ADDRESS_RATE_LIMIT)
def log_in_with_password(payload: PasswordLogin) -> LoginRead:
    return login.log_in_with_password(payload)


@router.post("/code/request", status_code=204, dependencies=ADDRESS_RATE_LIMIT)
def request_login_code(payload: LoginCodeRequest) -> None:
    login.request_login_code(payload.email)


@router.post("/code/verify", dependencies=ADDRESS_RATE_LIMIT)
def log_in_with_code(payload: CodeLogin) -> LoginRead:
    return login.log_in_with_code(payload)


@router.post("/refresh")
def refresh_access_token(payload: RefreshTokenBody, db: DatabaseSession) -> AccessTokenRead:
    return AccessTokenRead(token=auth_sessions.refresh_access_token(db, payload.refresh_token))


@router.post("/logout", status_code=204)
def log_out(payload: RefreshTokenBody, db: DatabaseSession) -> None:
    auth_sessions.revoke_auth_session(db, payload.refresh_token)
