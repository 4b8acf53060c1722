from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from app.models.base import WorkspaceRecord, create_enum_type
from app.models.workspaces import Role


class Invitation(WorkspaceRecord, table=True):
    """A pending offer of membership. Accepting, declining or revoking it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("email", "workspace_id"),)

    email: str
    role: Role = Field(sa_type=create_enum_type(Role))
    inviter_id: UUID = Field(foreign_key="members.id", index=True)
    expires_at: datetime
