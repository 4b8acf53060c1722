from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.models.notices import NoticeKind, UnreachableReason
from app.schemas.base import Schema

TemplateStatus = Literal["notSubmitted", "pending", "approved", "rejected", "paused"]


class NoticeSettingsUpdate(Schema):
    connection_id: UUID
    enabled_kinds: list[NoticeKind] = Field(max_length=len(NoticeKind))
    reminder_lead_hours: int = Field(ge=1, le=72)


class NoticeTemplateRead(Schema):
    kind: NoticeKind
    status: TemplateStatus
    example_text: str


class NoticeSettingsRead(Schema):
    connection_id: UUID | None
    enabled_kinds: list[NoticeKind]
    reminder_lead_hours: int
    templates: list[NoticeTemplateRead]


class UnreachedCustomerRead(Schema):
    customer_id: UUID
    customer_name: str
    session_id: UUID
    session_title: str
    session_start: datetime
    kind: NoticeKind
    reason: UnreachableReason
    # Set when a message exists, which can be retried in its thread.
    conversation_id: UUID | None
