from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, func

from app.core.advisory_locks import acquire_advisory_lock, create_lock_key
from app.core.database import DatabaseSession
from app.core.errors import ConflictError, InvalidFieldError
from app.models.sessions import Service
from app.schemas.services import ServiceCreate, ServiceRead, ServiceUpdate
from app.services.events import publish_resource_change
from app.services.pagination import fetch_rows
from app.services.scoping import get_in_workspace, get_many_in_workspace, select_columns_in_workspace
from app.services.versions import increment_version

MAX_SERVICE_COUNT = 200
SERVICE_COLUMNS = [getattr(Service, name) for name in ServiceRead.model_fields]


class ServiceNameTakenError(ConflictError):
    code = "service_name_taken"


class ServiceLimitError(ConflictError):
    code = "service_limit_reached"


def list_services(db: DatabaseSession, *, workspace_id: UUID) -> list[ServiceRead]:
    statement = select_columns_in_workspace(Service, workspace_id, *SERVICE_COLUMNS)
    rows = fetch_rows(db, statement.order_by(func.lower(Service.name), col(Service.id)))
    return [ServiceRead.model_validate(row) for row in rows]


def list_public_services(db: DatabaseSession, *, workspace_id: UUID) -> list[ServiceRead]:
    services = list_services(db, workspace_id=workspace_id)
    return [service for service in services if service.is_public and not service.is_retired]


def check_services_active(db: DatabaseSession, service_ids: Collection[UUID], *, workspace_id: UUID) -> None:
    for service in get_many_in_workspace(db, Service, service_ids, workspace_id=workspace_id):
        if service.is_retired:
            raise InvalidFieldError("serviceIds", f"service {service.id} is retired")


def save_service(db: DatabaseSession, service: Service) -> Service:
    acquire_advisory_lock(db, create_lock_key("service-names", service.workspace_id))
    services = list_services(db, workspace_id=service.workspace_id)
    active_names = [other.name.casefold() for other in services if other.id != service.id and not other.is_retired]
    if not service.is_retired:
        if service.name.casefold() in active_names:
            raise ServiceNameTakenError(f"another active service is named {service.name!r}")
        if len(active_names) >= MAX_SERVICE_COUNT:
            raise ServiceLimitError(f"a workspace has at most {MAX_SERVICE_COUNT} active services")
    db.add(service)
    publish_resource_change(db, service.workspace_id, "services", "sessions")
    return service


def create_service(db: DatabaseSession, *, workspace_id: UUID, payload: ServiceCreate) -> Service:
    return save_service(db, Service(workspace_id=workspace_id, **payload.model_dump()))


def update_service(db: DatabaseSession, *, workspace_id: UUID, service_id: UUID, payload: ServiceUpdate) -> Service:
    service = get_in_workspace(db, Service, service_id, workspace_id=workspace_id, lock=True)
    increment_version(service, payload.version)
    return save_service(db, service.sqlmodel_update(payload.model_dump(exclude={"version"}, exclude_none=True)))
