from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from app.core.phones import format_phone
from app.core.text import collapse_whitespace
from app.schemas.base import Name, Schema, VersionedUpdate
from app.schemas.bookings import GuestCount

# A browser rewrites line breaks in a submitted value, which would then match no option.
Option = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80), AfterValidator(collapse_whitespace)
]


class FieldType(StrEnum):
    TEXT = "text"
    PHONE = "phone"
    CHOICE = "choice"
    SESSION_PICKER = "sessionPicker"


class FormField(Schema):
    key: str = Field(pattern=r"^[A-Za-z0-9_-]+$", max_length=40)
    label: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=150)]
    type: FieldType
    required: bool = False
    options: list[Option] = Field(default=[], max_length=20)
    allow_guests: bool = False
    max_guests: GuestCount = 0
    service_ids: list[UUID] = Field(default=[], max_length=200, description="The services that a picker offers.")

    @model_validator(mode="after")
    def check_type_settings(self) -> Self:
        if self.type == FieldType.CHOICE and not 0 < len(self.options) == len(set(self.options)):
            raise ValueError("a choice field needs at least one option, and no repeated option")
        if self.type == FieldType.SESSION_PICKER and not self.service_ids:
            raise ValueError("a sessionPicker field needs at least one id in serviceIds")
        return self

    @property
    def input_name(self) -> str:
        return f"field-{self.key}"

    @property
    def guest_limit(self) -> int:
        return self.max_guests if self.allow_guests else 0


def check_field_list(fields: list[FormField]) -> list[FormField]:
    if len({field.key for field in fields}) < len(fields):
        raise ValueError("each field needs a different key")
    if sum(field.type == FieldType.SESSION_PICKER for field in fields) > 1:
        raise ValueError("a form has at most one sessionPicker field")
    return fields


class FormDefinition(Schema):
    title: Name
    description: Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)] = ""
    fields: Annotated[list[FormField], Field(max_length=20), AfterValidator(check_field_list)] = Field(default=[])
    active: bool = True


class FormUpdate(FormDefinition, VersionedUpdate):
    pass


class FormRead(Schema):
    id: UUID
    title: str
    description: str
    fields: list[FormField]
    active: bool
    public_slug: str
    public_url: str
    submission_count: int
    version: int


class Answer(Schema):
    label: str
    value: str


class FormSubmissionRead(Schema):
    id: UUID
    customer_id: UUID
    name: str
    phone: Annotated[str, AfterValidator(format_phone), Field(description="Formatted for display.")]
    has_consented: bool
    answers: list[Answer]
    session_id: UUID | None
    guest_count: int
    was_already_booked: bool
    created_at: datetime
