from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.periods import Period


class ConflictKind(StrEnum):
    NOT_ROSTERED = "notRostered"
    ROSTERING_ONLY = "rosteringOnly"
    TIME_OFF = "timeOff"
    STAFF_OVERLAP = "staffOverlap"
    ROOM_OVERLAP = "roomOverlap"


class OverlappingSession(Schema):
    id: UUID
    title: str
    start: datetime
    end: datetime


class ScheduleConflict(Schema):
    kind: ConflictKind
    date: date
    member_id: UUID | None = Field(default=None, description="Null for roomOverlap.")
    session: OverlappingSession | None = Field(default=None, description="Set for staffOverlap and roomOverlap.")


class OccurrenceRead(Schema):
    date: date
    start: datetime
    end: datetime
    conflicts: list[ScheduleConflict]


class StaffAvailabilityQuery(Period):
    session_id: UUID | None = Field(default=None, description="The session being edited, which is not an overlap.")


class StaffAvailabilityRead(Schema):
    member_id: UUID
    name: str
    is_bookable: bool = Field(description="True also with a staffOverlap, which an admin can override.")
    conflict: ScheduleConflict | None
