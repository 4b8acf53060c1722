from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, computed_field

from app.core.phones import MAX_TYPED_PHONE_LENGTH, format_phone
from app.models.connections import Platform
from app.schemas.base import Name, Schema, VersionedUpdate

MAX_PHONE_COUNT = 10
MAX_HANDLE_COUNT = 10
MAX_TAG_COUNT = 20
MAX_NOTES_LENGTH = 5000


def normalize_handle(external_id: str) -> str:
    return external_id.removeprefix("@").lower()


TypedPhone = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TYPED_PHONE_LENGTH)]
# Commas and semicolons separate tags in the app and in CSV files.
Tag = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40, pattern=r"^[^,;\r\n]+$")]
Notes = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTES_LENGTH)]


class Handle(Schema):
    platform: Platform
    external_id: Annotated[
        str,
        StringConstraints(strip_whitespace=True, max_length=100, pattern=r"^@?[\w.-]+$"),
        AfterValidator(normalize_handle),
        Field(description="A username or the platform's id of the sender."),
    ]


class CustomerDetails(Schema):
    name: Name
    phones: list[TypedPhone] = Field(default=[], max_length=MAX_PHONE_COUNT)
    handles: list[Handle] = Field(default=[], max_length=MAX_HANDLE_COUNT)
    notes: Notes = ""
    tags: list[Tag] = Field(default=[], max_length=MAX_TAG_COUNT)
    is_opted_out: bool = False


class CustomerCreate(CustomerDetails):
    conversation_id: UUID | None = Field(default=None, description="A conversation to link to the new customer.")


class CustomerUpdate(VersionedUpdate):
    """An omitted or null field keeps its value."""

    name: Name | None = None
    phones: list[TypedPhone] | None = Field(default=None, max_length=MAX_PHONE_COUNT)
    handles: list[Handle] | None = Field(default=None, max_length=MAX_HANDLE_COUNT)
    notes: Notes | None = None
    tags: list[Tag] | None = Field(default=None, max_length=MAX_TAG_COUNT)
    is_opted_out: bool | None = None


class CustomerMerge(Schema):
    duplicate_id: UUID


class CustomerSummary(Schema):
    id: UUID
    name: str
    phones: list[str]
    tags: list[str]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def display_phones(self) -> list[str]:
        return [format_phone(phone) for phone in self.phones]


class CustomerRead(CustomerSummary):
    handles: list[Handle]
    notes: str
    is_opted_out: bool
    created_at: datetime
    version: int


class CustomerCount(Schema):
    count: int
