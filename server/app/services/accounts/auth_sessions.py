import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import UnauthorizedError
from app.core.realtime import publish_access_change
from app.core.security import decode_token, encode_token, hash_secret
from app.models.accounts import AuthSession, LoginCode, User
from app.schemas.auth import LoginRead, UserRead
from app.services.team import workspaces

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_IDLE_LIFETIME = timedelta(days=60)


def create_access_token(auth_session: AuthSession) -> str:
    claims = {"sub": str(auth_session.user_id), "sid": str(auth_session.id)}
    return encode_token(claims, purpose="access", lifetime=ACCESS_TOKEN_LIFETIME)


def get_auth_session_id(access_token: str) -> UUID:
    return UUID(decode_token(access_token, purpose="access")["sid"])


def create_auth_session(db: DatabaseSession, user: User, *, is_code_login: bool = False) -> LoginRead:
    refresh_token = secrets.token_urlsafe(32)
    auth_session = AuthSession(
        user_id=user.id,
        refresh_token_hash=hash_secret(refresh_token),
        expires_at=get_current_time() + REFRESH_TOKEN_IDLE_LIFETIME,
        is_code_login=is_code_login,
    )
    db.add(auth_session)
    return LoginRead(
        token=create_access_token(auth_session),
        refresh_token=refresh_token,
        user=UserRead.model_validate(user),
        workspaces=workspaces.list_user_workspaces(db, user_id=user.id),
    )


def refresh_access_token(db: DatabaseSession, refresh_token: str) -> str:
    """Extend the auth session. The refresh token is not rotated, so a lost response does not sign the user out."""
    current_time = get_current_time()
    auth_session = db.exec(
        select(AuthSession)
        .where(AuthSession.refresh_token_hash == hash_secret(refresh_token), AuthSession.expires_at > current_time)
        .with_for_update()
    ).first()
    if auth_session is None:
        raise UnauthorizedError("refreshToken is unknown, revoked or expired")
    auth_session.expires_at = current_time + REFRESH_TOKEN_IDLE_LIFETIME
    return create_access_token(auth_session)


def revoke_auth_session(db: DatabaseSession, refresh_token: str) -> None:
    result = db.exec(delete(AuthSession).where(col(AuthSession.refresh_token_hash) == hash_secret(refresh_token)))
    if result.rowcount:
        publish_access_change(db)


def revoke_other_auth_sessions(db: DatabaseSession, auth_session: AuthSession) -> None:
    db.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == auth_session.user_id, col(AuthSession.id) != auth_session.id
        )
    )
    publish_access_change(db)


def delete_expired_credentials(db: DatabaseSession) -> None:
    current_time = get_current_time()
    db.exec(delete(AuthSession).where(col(AuthSession.expires_at) < current_time))
    db.exec(delete(LoginCode).where(col(LoginCode.expires_at) < current_time))
