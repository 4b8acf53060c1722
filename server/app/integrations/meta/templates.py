"""Reads and creates WhatsApp message templates, and builds the template object of a send."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from app.integrations.meta.graph import call_graph, iterate_edge

TEMPLATE_FIELDS = "id,name,language,status,category,parameter_format,components"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")
STATIC_BUTTON_TYPES = {"QUICK_REPLY", "PHONE_NUMBER", "URL"}
APPROVED_STATUS = "APPROVED"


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
    # False if a send needs more than text parameters, such as a header image or a button value.
    is_supported: bool = True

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
            "components": [{"type": name, "parameters": items} for name, items in components.items()],
        }


def is_component_supported(component: dict[str, Any]) -> bool:
    if component["type"] == "BUTTONS":
        return all(
            button["type"] in STATIC_BUTTON_TYPES and "{{" not in button.get("url", "")
            for button in component["buttons"]
        )
    return component["type"] in ("BODY", "FOOTER") or (component["type"], component.get("format")) == ("HEADER", "TEXT")


def parse_template(item: dict[str, Any]) -> Template:
    components = {component["type"]: component for component in item.get("components", [])}
    return Template(
        id=item["id"],
        name=item["name"],
        language=item["language"],
        status=item["status"],
        header=components.get("HEADER", {}).get("text", ""),
        body=components.get("BODY", {}).get("text", ""),
        footer=components.get("FOOTER", {}).get("text", ""),
        buttons=[button.get("text", "") for button in components.get("BUTTONS", {}).get("buttons", [])],
        has_named_parameters=item.get("parameter_format") == "NAMED",
        is_supported=item.get("category") != "AUTHENTICATION" and all(map(is_component_supported, components.values())),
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
