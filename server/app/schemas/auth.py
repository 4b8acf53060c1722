from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import Email, Name, Schema
from app.schemas.workspaces import WorkspaceSummary

MAX_PASSWORD_LENGTH = 200

NewPassword = Annotated[str, Field(min_length=10, max_length=MAX_PASSWORD_LENGTH)]


class AccountCreate(Schema):
    email: Email
    name: Name
    password: NewPassword | None = None


class PasswordLogin(Schema):
    email: Email
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class LoginCodeRequest(Schema):
    email: Email


class CodeLogin(Schema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$", min_length=6, max_length=6)


class RefreshTokenBody(Schema):
    refresh_token: str = Field(max_length=200)


class UserRead(Schema):
    id: UUID
    email: str
    name: str


class AccessTokenRead(Schema):
    token: str


class LoginRead(AccessTokenRead):
    refresh_token: str
    user: UserRead
    workspaces: list[WorkspaceSummary]


class PasswordStatus(Schema):
    has_password: bool
    requires_current_password: bool


class PasswordUpdate(Schema):
    current_password: str = Field(default="", max_length=MAX_PASSWORD_LENGTH)
    new_password: NewPassword
