"""Serves the most frequent routes in one worker-thread call. CurrentMember and DatabaseSession take five."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool

from app.api.dependencies import AuthSessionId, WorkspaceId, acquire_pool_slot
from app.core.database import DatabaseSession, open_transaction
from app.models.workspaces import Member
from app.services import access

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class MemberRunner:
    auth_session_id: UUID
    workspace_id: UUID

    async def run_service(self, service: Callable[[DatabaseSession, Member], ResultT]) -> ResultT:
        """Authenticate the member and call service, in one transaction."""

        def run_in_transaction() -> ResultT:
            with open_transaction() as db:
                member = access.get_member(db, auth_session_id=self.auth_session_id, workspace_id=self.workspace_id)
                return service(db, member)

        return await run_in_threadpool(run_in_transaction)


async def get_member_runner(
    auth_session_id: AuthSessionId,
    workspace_id: WorkspaceId,
    _slot: Annotated[None, Depends(acquire_pool_slot, scope="function")],
) -> MemberRunner:
    return MemberRunner(auth_session_id, workspace_id)


CurrentRunner = Annotated[MemberRunner, Depends(get_member_runner)]
