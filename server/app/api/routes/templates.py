from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import DetachedMember, Pagination
from app.schemas.base import Page
from app.schemas.messages import MessageRead
from app.schemas.templates import FirstMessageCreate, TemplateMessageCreate, TemplateRead
from app.services.connections import templates

router = APIRouter()


@router.get("/connections/{connection_id}/templates", tags=["templates"])
def list_templates(connection_id: UUID, member: DetachedMember, page: Pagination) -> Page[TemplateRead]:
    return templates.list_templates(workspace_id=member.workspace_id, connection_id=connection_id, page=page)


@router.post("/conversations/{conversation_id}/template-messages", status_code=201, tags=["template-messages"])
def send_template(conversation_id: UUID, payload: TemplateMessageCreate, member: DetachedMember) -> MessageRead:
    return templates.send_template(member=member, conversation_id=conversation_id, payload=payload)


@router.post("/customers/{customer_id}/template-messages", status_code=201, tags=["template-messages"])
def start_conversation(customer_id: UUID, payload: FirstMessageCreate, member: DetachedMember) -> MessageRead:
    return templates.start_conversation(member=member, customer_id=customer_id, payload=payload)
