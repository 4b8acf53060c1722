"""WhatsApp message templates: listing, creation, review and the checks of a send."""

import re
from datetime import timedelta

from fastapi import APIRouter

from app.core.clock import get_current_time
from dev.stand_ins.meta.errors import SimulatedGraphError, check_parameter
from dev.stand_ins.meta.faults import apply_faults
from dev.stand_ins.meta.payloads import GraphPayload, build_page
from dev.stand_ins.meta.state import Account, JsonObject, Template, edit_account
from dev.stand_ins.meta.tokens import CurrentGrant

PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")
FORBIDDEN_PARAMETER_PATTERN = re.compile(r"[\n\t]| {5}")
MAX_BODY_LENGTH = 1024
REVIEW_DURATION = timedelta(seconds=10)

router = APIRouter()


def build_sample_templates() -> list[Template]:
    follow_up = "Hi {{1}}, sorry we missed you. Do you still need help with {{2}}? Reply here and we will pick it up."
    opening = "Hi {{first_name}}, a spot has opened in {{class_name}}. Would you like it?"
    return [
        Template(name="follow_up", components=[{"type": "BODY", "text": follow_up}]),
        Template(
            name="spot_available",
            parameter_format="NAMED",
            components=[
                {"type": "HEADER", "format": "TEXT", "text": "Good news for {{day}}"},
                {"type": "BODY", "text": opening},
                {"type": "BUTTONS", "buttons": [{"type": "QUICK_REPLY", "text": "Yes please"}]},
            ],
        ),
        Template(name="say_hello", components=[{"type": "BODY", "text": "Hello! Is now a good time to chat?"}]),
        Template(
            name="invoice_ready",
            components=[
                {"type": "BODY", "text": "Hi {{1}}, your invoice is ready."},
                {
                    "type": "BUTTONS",
                    "buttons": [{"type": "URL", "text": "Pay now", "url": "https://oak.example/pay/{{1}}"}],
                },
            ],
        ),
        Template(
            name="timetable",
            components=[{"type": "HEADER", "format": "IMAGE"}, {"type": "BODY", "text": "Here is our new timetable."}],
        ),
        Template(name="new_term", status="REJECTED", components=[{"type": "BODY", "text": "New term, new you."}]),
    ]


def review_templates(account_id: str, status: str, *, min_age: timedelta = timedelta.min) -> None:
    with edit_account(account_id) as account:
        for template in account.templates:
            if template.status == "PENDING" and get_current_time() - template.created_at >= min_age:
                template.status = status


def find_template(account: Account, name: str, language: str) -> Template | None:
    return next((item for item in account.templates if (item.name, item.language) == (name, language)), None)


def render_component(template: Template, text: str, parameters: list[JsonObject]) -> str:
    is_named = template.parameter_format == "NAMED"
    values = {
        parameter.get("parameter_name") if is_named else str(index): parameter.get("text", "")
        for index, parameter in enumerate(parameters, 1)
    }
    check_parameter(set(values) == set(PLACEHOLDER_PATTERN.findall(text)), "Parameters do not match", code=132000)
    for value in values.values():
        check_parameter(value and not FORBIDDEN_PARAMETER_PATTERN.search(value), "Invalid parameter", code=132018)
    rendered_text = PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], text)
    check_parameter(len(rendered_text) <= MAX_BODY_LENGTH, "Hydrated text is too long", code=132005)
    return rendered_text


def check_link_parameters(template: Template, sent_components: list[JsonObject]) -> None:
    buttons = [button for component in template.components for button in component.get("buttons", [])]
    expected_indexes = {index for index, button in enumerate(buttons) if "{{" in button.get("url", "")}
    sent_indexes = {int(component["index"]) for component in sent_components if component.get("sub_type") == "url"}
    check_parameter(sent_indexes == expected_indexes, "A URL button requires a parameter", code=131008)


def render_sent_template(account: Account, content: JsonObject) -> str:
    template = find_template(account, content.get("name", ""), content.get("language", {}).get("code", ""))
    if template is None or template.status != "APPROVED":
        raise SimulatedGraphError(132001, "Template name does not exist in the translation", status=404)
    check_link_parameters(template, content.get("components", []))
    parameters = {component["type"].upper(): component["parameters"] for component in content.get("components", [])}
    return "\n\n".join(
        render_component(template, component["text"], parameters.get(component["type"], []))
        for component in template.components
        if "text" in component
    )


@router.get("/v{version}/{node_id}/message_templates")
def list_templates(node_id: str, request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    account = grant.get_account(node_id)
    apply_faults(account.id, "template")
    if not account.is_manual:
        review_templates(account.id, "APPROVED", min_age=REVIEW_DURATION)
    with edit_account(account.id) as account:
        items = [
            template.model_dump(exclude={"created_at"})
            for template in account.templates
            if request.body.get("name", "") in template.name
            and request.body.get("status", template.status) == template.status
        ]
    return build_page(items, request)


@router.post("/v{version}/{node_id}/message_templates")
def create_template(node_id: str, request: GraphPayload, grant: CurrentGrant) -> JsonObject:
    account_id = grant.get_account(node_id).id
    apply_faults(account_id, "template")
    template = Template.model_validate({**request.body, "status": "PENDING"})
    check_parameter(re.fullmatch(r"[a-z0-9_]{1,512}", template.name), "name takes lowercase letters and underscores")
    for component in template.components:
        text = component.get("text", "")
        check_parameter("example" in component or "{{" not in text, "example is required", subcode=2388043)
        is_enclosed = not text.startswith("{{") and not text.rstrip(".").endswith("}}")
        check_parameter(is_enclosed, "A variable cannot start or end the template", subcode=2388299)
    with edit_account(account_id) as account:
        is_new = find_template(account, template.name, template.language) is None
        check_parameter(is_new, "Content in this language already exists", subcode=2388024)
        account.templates.append(template)
    return template.model_dump(include={"id", "status", "category"})
