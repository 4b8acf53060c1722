from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, CurrentMember, DatabaseSession, DetachedAdmin, Pagination
from app.models.sessions import Session
from app.schemas.base import Page
from app.schemas.notices import NoticeSettingsRead, NoticeSettingsUpdate, UnreachedCustomerRead
from app.services.notices import settings, unreached
from app.services.scoping import get_in_workspace

router = APIRouter()


@router.get("/notice-settings", tags=[settings.SETTINGS_TAG])
def get_notice_settings(member: CurrentAdmin, db: DatabaseSession) -> NoticeSettingsRead:
    return settings.get_settings_read(db, member.workspace_id)


@router.put("/notice-settings", tags=[settings.SETTINGS_TAG])
def update_notice_settings(payload: NoticeSettingsUpdate, member: DetachedAdmin) -> NoticeSettingsRead:
    return settings.update_settings(member.workspace_id, payload)


@router.post("/notice-settings/template-checks", status_code=204, tags=[settings.SETTINGS_TAG])
def check_notice_templates(member: DetachedAdmin) -> None:
    settings.refresh_template_statuses(member.workspace_id)


@router.get("/unreached-customers", tags=[unreached.UNREACHED_TAG])
def list_unreached_customers(
    page: Pagination, member: CurrentMember, db: DatabaseSession
) -> Page[UnreachedCustomerRead]:
    return unreached.list_unreached_customers(db, page, workspace_id=member.workspace_id)


@router.get("/sessions/{session_id}/unreached-customers", tags=[unreached.UNREACHED_TAG])
def list_unreached_attendees(
    session_id: UUID, page: Pagination, member: CurrentMember, db: DatabaseSession
) -> Page[UnreachedCustomerRead]:
    session = get_in_workspace(db, Session, session_id, workspace_id=member.workspace_id)
    return unreached.list_unreached_customers(db, page, workspace_id=member.workspace_id, session_id=session.id)
