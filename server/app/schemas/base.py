from typing import Annotated, Any, ClassVar, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]


class Schema(BaseModel):
    """A request, response or event body, with camelCase JSON names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class VersionedUpdate(Schema):
    version: int | None = Field(default=None, ge=1, description="The version that was read. Omit it to overwrite.")


class EventSchema(Schema):
    """The payload of a Socket.IO event. Every subclass is listed in the OpenAPI file under its event_name."""

    event_name: ClassVar[str]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorRead(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
    details: dict[str, Any] | None = None


class ResourceChangeEvent(EventSchema):
    """Tells clients to refetch the routes whose OpenAPI tag is in tags."""

    event_name = "resource:change"

    tags: list[str]
