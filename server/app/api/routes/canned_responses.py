from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentMember, DatabaseSession
from app.schemas.base import Page
from app.schemas.canned_responses import CannedResponseRead, CannedResponseUpdate, CannedResponseWrite
from app.services.inbox import canned_responses

router = APIRouter(prefix="/canned-responses", tags=[canned_responses.RESOURCE_TAG])


@router.get("")
def list_canned_responses(member: CurrentMember, db: DatabaseSession) -> Page[CannedResponseRead]:
    """Lists every saved reply in one page, by title."""
    return Page(items=canned_responses.list_canned_responses(db, workspace_id=member.workspace_id))


@router.post("", status_code=201)
def create_canned_response(
    payload: CannedResponseWrite, member: CurrentMember, db: DatabaseSession
) -> CannedResponseRead:
    response = canned_responses.create_canned_response(db, workspace_id=member.workspace_id, payload=payload)
    return CannedResponseRead.model_validate(response)


@router.put("/{response_id}")
def update_canned_response(
    response_id: UUID, payload: CannedResponseUpdate, member: CurrentMember, db: DatabaseSession
) -> CannedResponseRead:
    response = canned_responses.update_canned_response(
        db, workspace_id=member.workspace_id, response_id=response_id, payload=payload
    )
    return CannedResponseRead.model_validate(response)


@router.delete("/{response_id}", status_code=204)
def delete_canned_response(response_id: UUID, member: CurrentMember, db: DatabaseSession) -> None:
    canned_responses.delete_canned_response(db, workspace_id=member.workspace_id, response_id=response_id)
