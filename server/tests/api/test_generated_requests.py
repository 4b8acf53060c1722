"""Sends every route a valid request, and a seeded sample of variants that differ from it in one value."""

import json
import random
import re
from urllib.parse import quote

import pytest

from app.models.workspaces import Role
from tests.generated_requests import build_request_schema, build_valid_value, list_variants
from tests.permissions.routes import OPERATIONS

VARIANT_COUNT = 8
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+_id)\}")
TEMPLATE_VALUES = {"values": [{"key": "body_1", "text": "Maya"}, {"key": "body_2", "text": "Friday"}]}
BODY_OVERRIDES = {
    "move_booking": {"sessionId": "{other_session_id}"},
    "send_template": TEMPLATE_VALUES,
    "start_conversation": TEMPLATE_VALUES,
}
SCHEMAS = {
    name: build_request_schema(operation)
    for name, operation in OPERATIONS.items()
    if "multipart/form-data" not in operation.get("requestBody", {}).get("content", {})
}


def build_valid_request(name):
    request = build_valid_value(SCHEMAS[name])
    if name in BODY_OVERRIDES:
        request["body"] |= BODY_OVERRIDES[name]
    return request


VARIANTS = {name: list_variants(build_valid_request(name), schema) for name, schema in SCHEMAS.items()}


def encode_value(value):
    return quote(str(value), safe="", errors="surrogatepass")


@pytest.fixture
def create_sender(create_workspace, create_member, create_client, create_record_ids):
    """Create a workspace with records, and return a function that sends a request as its owner."""

    def create_in_new_workspace(name):
        owner = create_member(workspace_id=create_workspace().id, role=Role.OWNER)
        client, record_ids, operation = create_client(owner), create_record_ids(owner), OPERATIONS[name]

        def send_request(template):
            request = json.loads(PLACEHOLDER_PATTERN.sub(lambda match: record_ids[match[1]], json.dumps(template)))
            path = operation["path"].format_map({key: encode_value(value) for key, value in request["path"].items()})
            query = "&".join(
                f"{key}={encode_value(value)}" for key, value in request["query"].items() if value is not None
            )
            content, headers = json.dumps(request["body"]), {"Content-Type": "application/json"}
            return client.request(operation["method"], f"{path}?{query}", content=content, headers=headers)

        return send_request

    return create_in_new_workspace


@pytest.mark.parametrize("name", SCHEMAS)
def test_generated_request_passes_validation(name, create_sender):
    response = create_sender(name)(build_valid_request(name))

    assert response.status_code != 500
    assert "validation_failed" not in response.text


@pytest.mark.parametrize("name", [name for name, variants in VARIANTS.items() if variants])
def test_no_variant_causes_an_internal_error(name, create_sender):
    variants = VARIANTS[name]
    send_request = None

    for variant in random.Random(name).sample(variants, min(VARIANT_COUNT, len(variants))):
        send_request = send_request or create_sender(name)
        response = send_request(variant)

        assert response.status_code != 500, ascii(variant)
        # After a successful write, the next variant would be refused as a duplicate or as stale.
        if response.is_success and response.request.method != "GET":
            send_request = None
