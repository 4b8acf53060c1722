from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from app.models.base import JSON_TYPE, WorkspaceRecord


class Form(WorkspaceRecord, table=True):
    __tablename__ = "forms"

    title: str
    description: str = ""
    # Dumped schemas.forms.FormField values. The fixed Name and Phone fields are not among them.
    fields: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSON_TYPE)
    public_slug: str = Field(unique=True)
    active: bool = True
    version: int = 1


class FormSubmission(WorkspaceRecord, table=True):
    __tablename__ = "form_submissions"
    __table_args__ = (UniqueConstraint("form_id", "idempotency_key"), Index(None, "form_id", "created_at", "id"))

    form_id: UUID = Field(foreign_key="forms.id", ondelete="CASCADE")
    customer_id: UUID = Field(foreign_key="customers.id", index=True)
    idempotency_key: str
    name: str
    phone: str
    has_consented: bool
    # Dumped schemas.forms.Answer values. Each copies its label, so it stays readable after the form changes.
    answers: list[dict[str, str]] = Field(default_factory=list, sa_type=JSON_TYPE)
    session_id: UUID | None = Field(default=None, foreign_key="sessions.id", index=True)
    guest_count: int = 0
    # The customer had a booking of the session, which the submission could only add guests to.
    was_already_booked: bool = False
