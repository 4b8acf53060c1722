from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentAdmin, CurrentMember, DatabaseSession
from app.schemas.base import Page
from app.schemas.services import ServiceCreate, ServiceRead, ServiceUpdate
from app.services.scheduling import service_catalog

router = APIRouter(prefix="/services", tags=["services"])


@router.get("")
def list_services(member: CurrentMember, db: DatabaseSession) -> Page[ServiceRead]:
    """Lists every service in one page, including retired ones."""
    return Page(items=service_catalog.list_services(db, workspace_id=member.workspace_id))


@router.post("", status_code=201)
def create_service(payload: ServiceCreate, admin: CurrentAdmin, db: DatabaseSession) -> ServiceRead:
    service = service_catalog.create_service(db, workspace_id=admin.workspace_id, payload=payload)
    return ServiceRead.model_validate(service)


@router.patch("/{service_id}")
def update_service(service_id: UUID, payload: ServiceUpdate, admin: CurrentAdmin, db: DatabaseSession) -> ServiceRead:
    service = service_catalog.update_service(
        db, workspace_id=admin.workspace_id, service_id=service_id, payload=payload
    )
    return ServiceRead.model_validate(service)
