from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Query, Request
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.core import database
from app.core.errors import ForbiddenError, UnauthorizedError
from app.models.accounts import User
from app.models.workspaces import Member, Role
from app.services.accounts import access, auth_sessions
from app.services.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest

bearer_scheme = HTTPBearer(auto_error=False)


async def open_request_transaction(request: Request) -> AsyncIterator[database.DatabaseSession]:
    """Wait for a connection in the event loop.

    Otherwise, requests waiting for the pool occupy every thread while requests that hold a connection wait for one.
    """
    async with request.app.state.pool_semaphore, contextmanager_in_threadpool(database.open_transaction()) as db:
        yield db


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[database.DatabaseSession, Depends(open_request_transaction, scope="function")]


async def get_auth_session_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return auth_sessions.get_auth_session_id(credentials.credentials)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]
WorkspaceId = Annotated[UUID, Header(alias="X-Workspace-Id")]


def get_current_user(auth_session_id: AuthSessionId, db: DatabaseSession) -> User:
    return access.get_user(db, auth_session_id=auth_session_id)


def get_current_member(auth_session_id: AuthSessionId, workspace_id: WorkspaceId, db: DatabaseSession) -> Member:
    return access.get_member(db, auth_session_id=auth_session_id, workspace_id=workspace_id)


def get_detached_member(auth_session_id: AuthSessionId, workspace_id: WorkspaceId) -> Member:
    with database.open_transaction() as db:
        return access.get_member(db, auth_session_id=auth_session_id, workspace_id=workspace_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentMember = Annotated[Member, Depends(get_current_member)]
# For routes that make a network call or process a file: it holds no connection, and the service opens transactions.
DetachedMember = Annotated[Member, Depends(get_detached_member)]


def check_admin_role(member: Member) -> Member:
    if not member.is_admin:
        raise ForbiddenError(f"role {member.role} is not owner or admin")
    return member


async def get_current_admin(member: CurrentMember) -> Member:
    return check_admin_role(member)


async def get_detached_admin(member: DetachedMember) -> Member:
    return check_admin_role(member)


async def get_current_owner(member: CurrentMember) -> Member:
    if member.role != Role.OWNER:
        raise ForbiddenError(f"role {member.role} is not owner")
    return member


CurrentAdmin = Annotated[Member, Depends(get_current_admin)]
DetachedAdmin = Annotated[Member, Depends(get_detached_admin)]
CurrentOwner = Annotated[Member, Depends(get_current_owner)]


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


Pagination = Annotated[PageRequest, Depends(get_page_request)]
ClientAddress = Annotated[str, Depends(get_client_address)]
