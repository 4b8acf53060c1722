from uuid import UUID

from pydantic import Field

from app.schemas.base import Name, Schema
from app.schemas.messages import MessageBody


class CannedResponseWrite(Schema):
    title: Name
    body: MessageBody = Field(min_length=1, max_length=2000)


class CannedResponseRead(Schema):
    id: UUID
    title: str
    body: str
