"""Serves the most frequent routes in one worker-thread call. CurrentMember and DatabaseSession take five."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool

from app.api.dependencies import AuthSessionId, WorkspaceId
from app.core.database import DatabaseSession, open_transaction
from app.services.accounts import access

ResultT = TypeVar("ResultT")


class MemberKey(NamedTuple):
    id: UUID
    workspace_id: UUID


async def run_in_transaction(request: Request, service: Callable[[DatabaseSession], ResultT]) -> ResultT:
    """Wait for a connection as the DatabaseSession dependency does, then call service and commit."""

    def call_service() -> ResultT:
        with open_transaction() as db:
            return service(db)

    async with request.app.state.pool_semaphore:
        return await run_in_threadpool(call_service)


@dataclass(frozen=True)
class MemberRunner:
    request: Request
    auth_session_id: UUID
    workspace_id: UUID

    async def run_service(self, service: Callable[[DatabaseSession, MemberKey], ResultT]) -> ResultT:
        """Authenticate the member and call service, in one transaction."""

        def call_as_member(db: DatabaseSession) -> ResultT:
            member_id = access.get_member_id(db, auth_session_id=self.auth_session_id, workspace_id=self.workspace_id)
            return service(db, MemberKey(member_id, self.workspace_id))

        return await run_in_transaction(self.request, call_as_member)


async def get_member_runner(
    request: Request, auth_session_id: AuthSessionId, workspace_id: WorkspaceId
) -> MemberRunner:
    return MemberRunner(request, auth_session_id, workspace_id)


CurrentRunner = Annotated[MemberRunner, Depends(get_member_runner)]
