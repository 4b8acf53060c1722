from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

import phonenumbers
from pydantic import AfterValidator

from app.models.workspaces import Role
from app.schemas.base import Name, Schema, VersionedUpdate

get_time_zone_names = cache(available_timezones)


def check_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Asia/Singapore")
    return time_zone


def check_country(country: str) -> str:
    if country not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError("must be the ISO 3166-1 alpha-2 code of a region with a calling code, such as SG")
    return country


TimeZone = Annotated[str, AfterValidator(check_time_zone)]
Country = Annotated[str, AfterValidator(check_country)]


class WorkspaceCreate(Schema):
    name: Name
    time_zone: TimeZone
    country: Country


class WorkspaceUpdate(WorkspaceCreate, VersionedUpdate):
    pass


class WorkspaceSummary(Schema):
    id: UUID
    name: str
    role: Role


class WorkspaceRead(Schema):
    id: UUID
    name: str
    time_zone: str
    country: str
    ai_voice: str
    created_at: datetime
    version: int


class WorkspaceDeletion(Schema):
    confirmation_name: Name
