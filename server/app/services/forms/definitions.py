"""The forms of a workspace and their submissions, as admins see them."""

import secrets
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select

from app.core.database import DatabaseSession
from app.core.errors import ConflictError, InvalidFieldError
from app.core.settings import get_settings
from app.models.forms import Form, FormSubmission
from app.models.notifications import Notification
from app.models.sessions import Service
from app.schemas.base import Page
from app.schemas.forms import FormDefinition, FormRead, FormSubmissionRead, FormUpdate
from app.services.events import publish_resource_change
from app.services.notifications.notifications import delete_notifications
from app.services.pagination import PageRequest, fetch_page, fetch_rows
from app.services.scoping import get_in_workspace, get_many_in_workspace, select_columns_in_workspace
from app.services.versions import increment_version

MAX_FORM_COUNT = 100
SLUG_BYTE_COUNT = 8
PUBLIC_PATH_PREFIX = "/f"
FORM_COLUMNS = [getattr(Form, name) for name in FormRead.model_fields if name in Form.model_fields]
SUBMISSION_COLUMNS = [getattr(FormSubmission, name) for name in FormSubmissionRead.model_fields]
SUBMISSION_COUNT = select(func.count()).where(FormSubmission.form_id == Form.id).label("submission_count")


class FormLimitError(ConflictError):
    code = "form_limit_reached"


def list_forms(db: DatabaseSession, *conditions: ColumnElement[bool], workspace_id: UUID) -> list[FormRead]:
    statement = select_columns_in_workspace(Form, workspace_id, *FORM_COLUMNS, SUBMISSION_COUNT).where(*conditions)
    base_url = get_settings().public_base_url + PUBLIC_PATH_PREFIX
    return [
        FormRead(**row, public_url=f"{base_url}/{row['public_slug']}")
        for row in fetch_rows(db, statement.order_by(col(Form.active).desc(), col(Form.created_at).desc()))
    ]


def get_form_read(db: DatabaseSession, form: Form) -> FormRead:
    return list_forms(db, col(Form.id) == form.id, workspace_id=form.workspace_id)[0]


def check_services_public(db: DatabaseSession, form: Form, payload: FormDefinition) -> None:
    """Check the services that payload adds. One that became private later stays listed, but is not offered."""
    saved_ids = {UUID(service_id) for field in form.fields for service_id in field["service_ids"]}
    for index, field in enumerate(payload.fields):
        added_ids = set(field.service_ids) - saved_ids
        for service in get_many_in_workspace(db, Service, added_ids, workspace_id=form.workspace_id):
            if not service.is_public or service.is_retired:
                raise InvalidFieldError(f"fields.{index}.serviceIds", f"service {service.id} is private or retired")


def save_form(db: DatabaseSession, form: Form, payload: FormDefinition) -> FormRead:
    check_services_public(db, form, payload)
    db.add(form.sqlmodel_update(payload.model_dump(mode="json", exclude={"version"})))
    publish_resource_change(db, form.workspace_id, "forms")
    return get_form_read(db, form)


def create_form(db: DatabaseSession, *, workspace_id: UUID, payload: FormDefinition) -> FormRead:
    if len(fetch_rows(db, select_columns_in_workspace(Form, workspace_id, Form.id))) >= MAX_FORM_COUNT:
        raise FormLimitError(f"a workspace has at most {MAX_FORM_COUNT} forms")
    form = Form(workspace_id=workspace_id, title=payload.title, public_slug=secrets.token_hex(SLUG_BYTE_COUNT))
    return save_form(db, form, payload)


def update_form(db: DatabaseSession, form_id: UUID, *, workspace_id: UUID, payload: FormUpdate) -> FormRead:
    form = get_in_workspace(db, Form, form_id, workspace_id=workspace_id, lock=True)
    increment_version(form, payload.version)
    return save_form(db, form, payload)


def delete_form(db: DatabaseSession, form_id: UUID, *, workspace_id: UUID) -> None:
    """Delete the form and its submissions. The customers and bookings that they created stay."""
    db.delete(get_in_workspace(db, Form, form_id, workspace_id=workspace_id, lock=True))
    delete_notifications(db, col(Notification.target_id) == form_id, workspace_id=workspace_id)
    publish_resource_change(db, workspace_id, "forms")


def list_submissions(
    db: DatabaseSession, form_id: UUID, page: PageRequest, *, workspace_id: UUID
) -> Page[FormSubmissionRead]:
    get_in_workspace(db, Form, form_id, workspace_id=workspace_id)
    statement = select_columns_in_workspace(FormSubmission, workspace_id, *SUBMISSION_COLUMNS).where(
        col(FormSubmission.form_id) == form_id
    )
    sort_columns = (FormSubmission.created_at, FormSubmission.id)
    rows, next_cursor = fetch_page(db, statement, page, sort_columns=sort_columns, descending=True)
    return Page(items=[FormSubmissionRead.model_validate(row) for row in rows], next_cursor=next_cursor)
