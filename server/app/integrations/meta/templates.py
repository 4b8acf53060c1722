"""Reads and creates WhatsApp message templates, and builds the template object of a send."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from urllib.parse import quote

from app.integrations.meta.graph import call_graph, iterate_edge

TEMPLATE_FIELDS = "id,name,language,status,category,parameter_format,components"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")
SUPPORTED_BUTTON_TYPES = {"QUICK_REPLY", "PHONE_NUMBER", "URL"}
MEDIA_HEADER_FORMATS = {"IMAGE", "VIDEO", "GIF", "DOCUMENT"}
# The delimiters of a URL and existing escapes stay, so that a pasted path or query keeps its meaning.
URL_SAFE_CHARACTERS = "/?&=#%+"
APPROVED_STATUS = "APPROVED"


class UnsupportedFeature(StrEnum):
    MEDIA_HEADER = "mediaHeader"
    ONE_TIME_CODE = "oneTimeCode"
    # A location header, carousel, offer, or a button such as a coupon, catalog or flow.
    OTHER = "other"


@dataclass(frozen=True)
class LinkParameter:
    """The placeholder at the end of the url of the button at index."""

    index: int
    name: str
    label: str
    url_prefix: str

    @property
    def key(self) -> str:
        return f"button_{self.index}"

    def encode_value(self, values: Mapping[str, str]) -> str:
        return quote(values[self.key], safe=URL_SAFE_CHARACTERS)

    def build_component(self, values: Mapping[str, str]) -> dict[str, Any]:
        name_field = {} if self.name.isdecimal() else {"parameter_name": self.name}
        parameter = {"type": "text", "text": self.encode_value(values), **name_field}
        return {"type": "button", "sub_type": "url", "index": str(self.index), "parameters": [parameter]}


@dataclass(frozen=True)
class TemplateParameter:
    component: str
    name: str

    @property
    def key(self) -> str:
        """Unique in a template, whose header and body are numbered separately."""
        return f"{self.component}_{self.name}"


@dataclass(frozen=True)
class Template:
    name: str
    language: str
    body: str
    header: str = ""
    footer: str = ""
    buttons: list[str] = field(default_factory=list)
    id: str = ""
    status: str = APPROVED_STATUS
    has_named_parameters: bool = False
    link_parameters: list[LinkParameter] = field(default_factory=list)
    unsupported_feature: UnsupportedFeature | None = None

    @property
    def is_supported(self) -> bool:
        return self.unsupported_feature is None

    @property
    def parameters(self) -> list[TemplateParameter]:
        """The parameters in the order that a send lists them."""
        parameters = []
        for component, text in (("header", self.header), ("body", self.body)):
            names = list(dict.fromkeys(PLACEHOLDER_PATTERN.findall(text)))
            if not self.has_named_parameters:
                names.sort(key=lambda name: (len(name), name))
            parameters += [TemplateParameter(component, name) for name in names]
        return parameters

    def render_component(self, component: str, values: Mapping[str, str]) -> str:
        text = self.header if component == "header" else self.body
        return PLACEHOLDER_PATTERN.sub(lambda match: values[TemplateParameter(component, match[1]).key], text)

    def render_text(self, values: Mapping[str, str]) -> str:
        """Return the text that the customer reads. values maps each parameter's key to its text."""
        sections = [self.render_component("header", values), self.render_component("body", values), self.footer]
        sections += [f"{link.label}: {link.url_prefix}{link.encode_value(values)}" for link in self.link_parameters]
        return "\n\n".join(filter(None, sections))

    def build_send_object(self, values: Mapping[str, str]) -> dict[str, Any]:
        components: dict[str, list[dict[str, str]]] = {}
        for parameter in self.parameters:
            name_field = {"parameter_name": parameter.name} if self.has_named_parameters else {}
            item = {"type": "text", "text": values[parameter.key], **name_field}
            components.setdefault(parameter.component, []).append(item)
        return {
            "name": self.name,
            "language": {"code": self.language},
            "components": [
                *({"type": name, "parameters": items} for name, items in components.items()),
                *(link.build_component(values) for link in self.link_parameters),
            ],
        }


def is_component_supported(component: dict[str, Any]) -> bool:
    if component["type"] == "BUTTONS":
        return all(button["type"] in SUPPORTED_BUTTON_TYPES for button in component["buttons"])
    return component["type"] in ("BODY", "FOOTER") or (component["type"], component.get("format")) == ("HEADER", "TEXT")


def find_unsupported_feature(category: str | None, components: dict[str, Any]) -> UnsupportedFeature | None:
    if category == "AUTHENTICATION":
        return UnsupportedFeature.ONE_TIME_CODE
    if components.get("HEADER", {}).get("format") in MEDIA_HEADER_FORMATS:
        return UnsupportedFeature.MEDIA_HEADER
    return None if all(map(is_component_supported, components.values())) else UnsupportedFeature.OTHER


def parse_link_parameters(buttons: list[dict[str, Any]]) -> list[LinkParameter]:
    return [
        LinkParameter(index, name=match[1], label=button["text"], url_prefix=button["url"][: match.start()])
        for index, button in enumerate(buttons)
        if (match := PLACEHOLDER_PATTERN.search(button.get("url", "")))
    ]


def parse_template(item: dict[str, Any]) -> Template:
    components = {component["type"]: component for component in item.get("components", [])}
    buttons = components.get("BUTTONS", {}).get("buttons", [])
    return Template(
        id=item["id"],
        name=item["name"],
        language=item["language"],
        status=item["status"],
        header=components.get("HEADER", {}).get("text", ""),
        body=components.get("BODY", {}).get("text", ""),
        footer=components.get("FOOTER", {}).get("text", ""),
        buttons=[button.get("text", "") for button in buttons],
        has_named_parameters=item.get("parameter_format") == "NAMED",
        link_parameters=parse_link_parameters(buttons),
        unsupported_feature=find_unsupported_feature(item.get("category"), components),
    )


def fetch_approved_page(
    business_account_id: str, *, access_token: str, cursor: str | None, limit: int
) -> tuple[list[Template], str | None]:
    params = {"fields": TEMPLATE_FIELDS, "status": APPROVED_STATUS, "limit": limit} | (
        {"after": cursor} if cursor else {}
    )
    page = call_graph("GET", f"{business_account_id}/message_templates", access_token=access_token, params=params)
    paging = page.get("paging", {})
    return [parse_template(item) for item in page["data"]], paging["cursors"]["after"] if "next" in paging else None


def search_templates(business_account_id: str, *, access_token: str, name: str) -> list[Template]:
    """Return the templates, of any status and language, whose name contains name."""
    path = f"{business_account_id}/message_templates"
    items = iterate_edge(path, access_token=access_token, fields=TEMPLATE_FIELDS, name=name)
    return [parse_template(item) for item in items]


def create_template(
    business_account_id: str, template: Template, *, access_token: str, example_values: list[str]
) -> str:
    """Submit a utility template with only a body for review, and return its status."""
    component = {"type": "BODY", "text": template.body, "example": {"body_text": [example_values]}}
    body = {"name": template.name, "language": template.language, "category": "UTILITY", "components": [component]}
    response = call_graph("POST", f"{business_account_id}/message_templates", access_token=access_token, json=body)
    return str(response["status"])
