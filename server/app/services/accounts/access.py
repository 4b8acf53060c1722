"""Decides which user and member an auth session acts as."""

from collections.abc import Collection
from typing import NoReturn
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.core.errors import NotFoundError, UnauthorizedError
from app.models.accounts import AuthSession, User
from app.models.workspaces import Member, Workspace

SELECT_ACTIVE_MEMBERS = (
    select(AuthSession.id, Member)
    .join(Member, col(Member.auth_user_id) == AuthSession.user_id)
    .join(Workspace, col(Workspace.id) == Member.workspace_id)
    .where(col(Member.removed_at).is_(None), col(Workspace.deleted_at).is_(None))
)
# Built once, because it runs on every request.
SELECT_CURRENT_MEMBER = SELECT_ACTIVE_MEMBERS.where(
    col(AuthSession.id) == bindparam("auth_session_id"), col(Workspace.id) == bindparam("workspace_id")
)
SELECT_CURRENT_MEMBER_ID = SELECT_CURRENT_MEMBER.with_only_columns(col(Member.id))


class WorkspaceNotFoundError(NotFoundError):
    code = "workspace_not_found"


def get_user(db: DatabaseSession, *, auth_session_id: UUID) -> User:
    user = db.exec(select(User).join(AuthSession).where(AuthSession.id == auth_session_id)).first()
    if user is None:
        raise UnauthorizedError("the auth session of the access token is revoked")
    return user


def refuse_access(db: DatabaseSession, *, auth_session_id: UUID, workspace_id: UUID) -> NoReturn:
    user = get_user(db, auth_session_id=auth_session_id)
    raise WorkspaceNotFoundError(f"user {user.id} is not a member of workspace {workspace_id}")


def get_member(db: DatabaseSession, *, auth_session_id: UUID, workspace_id: UUID) -> Member:
    params = {"auth_session_id": auth_session_id, "workspace_id": workspace_id}
    row = db.exec(SELECT_CURRENT_MEMBER, params=params).first()
    return row[1] if row else refuse_access(db, **params)


def get_member_id(db: DatabaseSession, *, auth_session_id: UUID, workspace_id: UUID) -> UUID:
    """Make the check of get_member without loading the entity."""
    params = {"auth_session_id": auth_session_id, "workspace_id": workspace_id}
    return db.connection().scalar(SELECT_CURRENT_MEMBER_ID, params) or refuse_access(db, **params)


def list_grants(db: DatabaseSession, *, auth_session_ids: Collection[UUID]) -> set[tuple[UUID, UUID]]:
    """Return the (auth_session_id, member_id) pairs that currently have access."""
    rows = db.exec(SELECT_ACTIVE_MEMBERS.where(col(AuthSession.id).in_(auth_session_ids)))
    return {(auth_session_id, member.id) for auth_session_id, member in rows}
