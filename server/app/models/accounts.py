from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.models.base import Record


class User(Record, table=True):
    __tablename__ = "users"

    email: str = Field(unique=True)
    name: str
    password_hash: str | None = None


class AuthSession(Record, table=True):
    """One sign-in on one device. Deleting the row revokes its refresh token and its access tokens."""

    __tablename__ = "auth_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    refresh_token_hash: str = Field(unique=True)
    expires_at: datetime
    is_code_login: bool = False


class LoginCode(Record, table=True):
    __tablename__ = "login_codes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", unique=True)
    code_hash: str
    expires_at: datetime
    attempt_count: int = 0
