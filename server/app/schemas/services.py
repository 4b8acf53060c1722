from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import Name, Schema, VersionedUpdate

DurationMinutes = Annotated[int, Field(ge=5, le=720)]
Colour = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]


class ServiceCreate(Schema):
    name: Name
    duration_min: DurationMinutes
    colour: Colour
    is_public: bool = False


class ServiceUpdate(VersionedUpdate):
    """An omitted or null field keeps its value."""

    name: Name | None = None
    duration_min: DurationMinutes | None = None
    colour: Colour | None = None
    is_public: bool | None = None
    is_retired: bool | None = None


class ServiceSummary(Schema):
    id: UUID
    name: str
    colour: str


class ServiceRead(ServiceSummary):
    duration_min: int
    is_public: bool
    is_retired: bool
    version: int
