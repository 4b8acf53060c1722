"""Serves the most frequent routes in one worker-thread call. CurrentMember and DatabaseSession take five."""

from asyncio import Semaphore
from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool

from app.api.dependencies import AuthSessionId, WorkspaceId
from app.core.database import DatabaseSession, open_transaction
from app.services import access

ResultT = TypeVar("ResultT")


class MemberKey(NamedTuple):
    id: UUID
    workspace_id: UUID


@dataclass(frozen=True)
class MemberRunner:
    auth_session_id: UUID
    workspace_id: UUID
    pool_semaphore: Semaphore

    async def run_service(self, service: Callable[[DatabaseSession, MemberKey], ResultT]) -> ResultT:
        """Authenticate the member and call service, in one transaction."""

        def run_in_transaction() -> ResultT:
            with open_transaction() as db:
                member_id = access.get_member_id(
                    db, auth_session_id=self.auth_session_id, workspace_id=self.workspace_id
                )
                return service(db, MemberKey(member_id, self.workspace_id))

        async with self.pool_semaphore:
            return await run_in_threadpool(run_in_transaction)


async def get_member_runner(
    auth_session_id: AuthSessionId, workspace_id: WorkspaceId, request: Request
) -> MemberRunner:
    return MemberRunner(auth_session_id, workspace_id, request.app.state.pool_semaphore)


CurrentRunner = Annotated[MemberRunner, Depends(get_member_runner)]
