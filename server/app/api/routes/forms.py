from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, DatabaseSession, Pagination
from app.models.forms import Form
from app.schemas.base import Page
from app.schemas.forms import FormDefinition, FormRead, FormSubmissionRead, FormUpdate
from app.services.forms import definitions
from app.services.scoping import get_in_workspace

router = APIRouter(prefix="/forms", tags=["forms"])


@router.get("")
def list_forms(admin: CurrentAdmin, db: DatabaseSession) -> Page[FormRead]:
    """Lists every form in one page: the active ones first, each group from the newest."""
    return Page(items=definitions.list_forms(db, workspace_id=admin.workspace_id))


@router.post("", status_code=201)
def create_form(payload: FormDefinition, admin: CurrentAdmin, db: DatabaseSession) -> FormRead:
    return definitions.create_form(db, workspace_id=admin.workspace_id, payload=payload)


@router.get("/{form_id}")
def get_form(form_id: UUID, admin: CurrentAdmin, db: DatabaseSession) -> FormRead:
    return definitions.get_form_read(db, get_in_workspace(db, Form, form_id, workspace_id=admin.workspace_id))


@router.put("/{form_id}")
def update_form(form_id: UUID, payload: FormUpdate, admin: CurrentAdmin, db: DatabaseSession) -> FormRead:
    return definitions.update_form(db, form_id, workspace_id=admin.workspace_id, payload=payload)


@router.delete("/{form_id}", status_code=204)
def delete_form(form_id: UUID, admin: CurrentAdmin, db: DatabaseSession) -> None:
    definitions.delete_form(db, form_id, workspace_id=admin.workspace_id)


@router.get("/{form_id}/submissions")
def list_form_submissions(
    form_id: UUID, page: Pagination, admin: CurrentAdmin, db: DatabaseSession
) -> Page[FormSubmissionRead]:
    return definitions.list_submissions(db, form_id, page, workspace_id=admin.workspace_id)
