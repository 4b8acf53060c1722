from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.schemas.base import Name, Schema, VersionedUpdate


class CannedResponseWrite(Schema):
    title: Name
    body: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]


class CannedResponseUpdate(CannedResponseWrite, VersionedUpdate):
    pass


class CannedResponseRead(Schema):
    id: UUID
    title: str
    body: str
    version: int
