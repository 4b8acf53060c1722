from datetime import UTC, datetime, timedelta
from typing import Annotated, ClassVar

from pydantic import AfterValidator, AwareDatetime, Field, ValidationInfo, field_validator

from app.schemas.base import Schema

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_SESSION_DURATION_HOURS = 24
MAX_SESSION_DURATION = timedelta(hours=MAX_SESSION_DURATION_HOURS)


def normalize_instant(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return value.astimezone(UTC)


Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Monday.")]


class Period(Schema):
    """start is inclusive and end is exclusive."""

    max_duration: ClassVar[timedelta] = MAX_SESSION_DURATION

    start: Instant
    end: Instant

    @field_validator("end")
    @classmethod
    def check_duration(cls, end: datetime, info: ValidationInfo) -> datetime:
        start = info.data.get("start")
        if start is not None and not start < end <= start + cls.max_duration:
            raise ValueError(f"must be after start, by at most {cls.max_duration // timedelta(hours=1)} hours")
        return end
