from datetime import datetime
from uuid import UUID

from app.models.workspaces import Role
from app.schemas.base import Email, Name, Schema
from app.schemas.members import AssignableRole


class InvitationCreate(Schema):
    email: Email
    role: AssignableRole


class InvitationRead(Schema):
    id: UUID
    email: str
    role: Role
    expires_at: datetime


class ReceivedInvitationRead(Schema):
    id: UUID
    role: Role
    workspace_name: str
    inviter_name: str


class InvitationAcceptance(Schema):
    name: Name
