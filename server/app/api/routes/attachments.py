from uuid import UUID

from fastapi import APIRouter, Request

from app.api.dependencies import CurrentMember, DatabaseSession, DetachedMember
from app.api.uploads import UPLOAD_OPENAPI_BODY, process_upload
from app.models.attachments import Attachment
from app.schemas.attachments import MAX_ATTACHMENT_BYTES, AttachmentRead, PlatformFileRules
from app.schemas.base import Page
from app.services.files.attachment_files import store_upload
from app.services.files.attachments import build_attachment_read
from app.services.files.file_rules import FILE_RULES
from app.services.scoping import get_in_workspace

router = APIRouter()


@router.post("/attachments", status_code=201, tags=["uploads"], openapi_extra=UPLOAD_OPENAPI_BODY)
async def upload_attachment(request: Request, member: DetachedMember) -> AttachmentRead:
    """Stores one file of at most 25 MB. Its id can be sent once, by the same member, within 7 days."""
    attachment = await process_upload(request, store_upload, member=member, max_size_bytes=MAX_ATTACHMENT_BYTES)
    return build_attachment_read(attachment.model_dump())


@router.get("/attachments/{attachment_id}", tags=["attachments"])
def get_attachment(attachment_id: UUID, member: CurrentMember, db: DatabaseSession) -> AttachmentRead:
    """Returns the attachment with newly signed URLs."""
    attachment = get_in_workspace(db, Attachment, attachment_id, workspace_id=member.workspace_id)
    return build_attachment_read(attachment.model_dump())


@router.get("/file-rules", tags=["fileRules"])
def list_file_rules(member: CurrentMember) -> Page[PlatformFileRules]:
    """Lists the file types and sizes that each platform accepts."""
    return Page(items=[PlatformFileRules(platform=platform, rules=rules) for platform, rules in FILE_RULES.items()])
