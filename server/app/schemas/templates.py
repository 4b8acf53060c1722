from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from app.core.text import collapse_whitespace
from app.integrations.meta.templates import UnsupportedFeature
from app.schemas.base import Schema

MAX_PARAMETER_COUNT = 50


class TemplateParameterRead(Schema):
    key: str
    component: Literal["header", "body"]
    name: str


class LinkParameterRead(Schema):
    """A button whose URL is url_prefix followed by the value of key."""

    key: str
    label: str
    url_prefix: str


class TemplateRead(Schema):
    id: str
    name: str
    language: str
    header: str
    body: str
    footer: str
    buttons: list[str]
    parameters: list[TemplateParameterRead]
    link_parameters: list[LinkParameterRead]
    is_supported: bool
    unsupported_feature: UnsupportedFeature | None


class TemplateValue(Schema):
    key: str = Field(max_length=100)
    # WhatsApp refuses a parameter with a line break, a tab or five consecutive spaces.
    text: Annotated[str, StringConstraints(max_length=500), AfterValidator(collapse_whitespace)]


class TemplateMessageCreate(Schema):
    client_message_id: UUID
    name: str = Field(pattern=r"^[a-z0-9_]+$", max_length=512)
    language: str = Field(max_length=16)
    values: list[TemplateValue] = Field(default_factory=list, max_length=MAX_PARAMETER_COUNT)


class FirstMessageCreate(TemplateMessageCreate):
    connection_id: UUID
    # One of the customer's phones, in E.164.
    phone: str = Field(max_length=16)
