from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from app.api.dependencies import CurrentAdmin, DatabaseSession, DetachedAdmin
from app.core.database import open_transaction
from app.models.customer_imports import CustomerImport
from app.schemas.customer_imports import CustomerImportPreview, CustomerImportRead
from app.services.customer_csv import exports, imports, previews
from app.services.scoping import get_in_workspace

router = APIRouter(tags=["customerCsv"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.post("/customer-imports", status_code=201)
def create_customer_import(file: UploadFile, member: DetachedAdmin) -> CustomerImportPreview:
    """Previews a UTF-8 CSV file. No customer is created until the import is started."""
    return previews.create_preview(file.file.read(), workspace_id=member.workspace_id)


@router.post("/customer-imports/{import_id}/start", status_code=202)
def start_customer_import(import_id: UUID, member: CurrentAdmin, db: DatabaseSession) -> CustomerImportRead:
    return CustomerImportRead.model_validate(imports.start_import(db, import_id, workspace_id=member.workspace_id))


@router.get("/customer-imports/{import_id}")
def get_customer_import(import_id: UUID, member: CurrentAdmin, db: DatabaseSession) -> CustomerImportRead:
    customer_import = get_in_workspace(db, CustomerImport, import_id, workspace_id=member.workspace_id)
    return CustomerImportRead.model_validate(customer_import)


@router.post("/customer-exports", response_class=CsvResponse)
def export_customers(member: DetachedAdmin) -> CsvResponse:
    with open_transaction() as db:
        rows = exports.list_export_rows(db, workspace_id=member.workspace_id)
    return CsvResponse(
        exports.encode_csv(rows), headers={"Content-Disposition": 'attachment; filename="customers.csv"'}
    )
