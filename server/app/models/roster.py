from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from app.models.base import WorkspaceRecord, create_enum_type


class AvailabilityExceptionKind(StrEnum):
    TIME_OFF = "timeOff"
    EXTRA = "extra"


class RosterBlock(WorkspaceRecord, table=True):
    """A weekly period in the workspace's wall-clock time. Lock the member before changing it."""

    __tablename__ = "roster_blocks"

    member_id: UUID = Field(foreign_key="members.id", index=True)
    # 0 is Monday.
    weekday: int
    # "HH:MM", which sorts as text. end_time can be "24:00".
    start_time: str
    end_time: str
    for_booking: bool
    for_rostering: bool


class AvailabilityException(WorkspaceRecord, table=True):
    """A dated period that overrides the weekly roster. Lock the member before changing it."""

    __tablename__ = "availability_exceptions"
    __table_args__ = (Index(None, "member_id", "end"),)

    member_id: UUID = Field(foreign_key="members.id")
    kind: AvailabilityExceptionKind = Field(sa_type=create_enum_type(AvailabilityExceptionKind))
    start: datetime
    end: datetime
    note: str = ""
