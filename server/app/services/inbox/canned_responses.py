from uuid import UUID

from sqlalchemy import func

from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.models.canned_responses import CannedResponse
from app.schemas.canned_responses import CannedResponseRead, CannedResponseUpdate, CannedResponseWrite
from app.services.events import publish_resource_change
from app.services.pagination import fetch_rows
from app.services.scoping import get_in_workspace, select_columns_in_workspace
from app.services.versions import increment_version

MAX_CANNED_RESPONSE_COUNT = 100
RESOURCE_TAG = "cannedResponses"


class CannedResponseLimitError(ConflictError):
    code = "canned_response_limit_reached"


def list_canned_responses(db: DatabaseSession, *, workspace_id: UUID) -> list[CannedResponseRead]:
    columns = (CannedResponse.id, CannedResponse.title, CannedResponse.body, CannedResponse.version)
    statement = select_columns_in_workspace(CannedResponse, workspace_id, *columns)
    rows = fetch_rows(db, statement.order_by(func.lower(CannedResponse.title)))
    return [CannedResponseRead.model_validate(row) for row in rows]


def create_canned_response(db: DatabaseSession, *, workspace_id: UUID, payload: CannedResponseWrite) -> CannedResponse:
    if len(list_canned_responses(db, workspace_id=workspace_id)) >= MAX_CANNED_RESPONSE_COUNT:
        raise CannedResponseLimitError(f"a workspace can have {MAX_CANNED_RESPONSE_COUNT} canned responses")
    response = CannedResponse(workspace_id=workspace_id, **payload.model_dump())
    db.add(response)
    publish_resource_change(db, workspace_id, RESOURCE_TAG)
    return response


def update_canned_response(
    db: DatabaseSession, *, workspace_id: UUID, response_id: UUID, payload: CannedResponseUpdate
) -> CannedResponse:
    response = get_in_workspace(db, CannedResponse, response_id, workspace_id=workspace_id, lock=True)
    increment_version(response, payload.version)
    response.sqlmodel_update(payload.model_dump(exclude={"version"}))
    publish_resource_change(db, workspace_id, RESOURCE_TAG)
    return response


def delete_canned_response(db: DatabaseSession, *, workspace_id: UUID, response_id: UUID) -> None:
    db.delete(get_in_workspace(db, CannedResponse, response_id, workspace_id=workspace_id, lock=True))
    publish_resource_change(db, workspace_id, RESOURCE_TAG)
