"""Sends requests generated from the OpenAPI document, with real record ids and hostile values."""

import json
import re
from urllib.parse import quote

import pytest
from hypothesis import Phase, given, settings
from hypothesis import strategies as st

from tests.permissions.routes import OPENAPI_DOCUMENT, OPERATIONS

EXAMPLE_COUNT = 25
MAX_ITEM_COUNT = 2
HOSTILE_TEXTS = ["", " ", "a\x00b", "\ud800", "'; --", "<b>", "{x}", "%s", "🙂" * 3, "a" * 5000]
HOSTILE_NUMBERS = [-1, 2**31, 10**30, 1e308]
TEXTS_BY_FORMAT = {
    "date": ["0001-01-01", "2027-03-14", "2040-01-01", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+14:00",
        "2027-03-14T02:30:00",
        "2028-03-14T02:00:00Z",
        "2028-03-14T03:00:00Z",
        "9999-12-31T23:59:59-12:00",
    ],
    "email": ["lee@test.example", "é@test.example"],
}
PLAUSIBLE_TEXTS = ["Maya", "+6585550117", "09:00", "17:00", "#17CBE8", "123456", "Asia/Singapore", "SG"]


def build_id_strategy(name, record_ids):
    """Prefer the id of the record that the field name refers to."""
    stem = re.sub(r"_?ids?$", "", name, flags=re.IGNORECASE).lower()
    matching_ids = [value for key, value in record_ids.items() if stem.endswith(key.removesuffix("_id"))]
    return st.sampled_from(matching_ids or [record_ids["member_id"], record_ids["customer_id"]])


def build_strategy(schema, name, record_ids):
    if "$ref" in schema:
        schema = OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if "anyOf" in schema:
        return st.one_of([build_strategy(option, name, record_ids) for option in schema["anyOf"]])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    match schema.get("type"), schema.get("format"):
        case "object", _:
            fields = {
                key: build_strategy(value, key, record_ids) for key, value in schema.get("properties", {}).items()
            }
            required_fields = {key: fields.pop(key) for key in schema.get("required", [])}
            return st.fixed_dictionaries(required_fields, optional=fields)
        case "array", _:
            return st.lists(
                build_strategy(schema["items"], name, record_ids),
                min_size=schema.get("minItems", 0),
                max_size=MAX_ITEM_COUNT,
            )
        case "string", "uuid":
            return build_id_strategy(name, record_ids)
        case "string", text_format:
            return st.sampled_from(TEXTS_BY_FORMAT.get(text_format, PLAUSIBLE_TEXTS + HOSTILE_TEXTS))
        case "integer" | "number", _:
            return st.sampled_from([1, 0, 2, 5, 60, *HOSTILE_NUMBERS])
        case "boolean", _:
            return st.booleans()
        case _:
            return st.none()


def encode_value(value):
    return quote(str(value), safe="", errors="surrogatepass")


def build_request_strategy(operation, record_ids):
    def build_parameters(location):
        parameters = [item for item in operation.get("parameters", []) if item["in"] == location]
        properties = {item["name"]: item["schema"] for item in parameters}
        required_names = [item["name"] for item in parameters if item["required"]]
        return build_strategy({"type": "object", "properties": properties, "required": required_names}, "", record_ids)

    def build_request(path_values, query_values, body):
        path = operation["path"].format_map({key: encode_value(value) for key, value in path_values.items()})
        query = "&".join(f"{key}={encode_value(value)}" for key, value in query_values.items() if value is not None)
        return {"method": operation["method"], "url": f"{path}?{query}", "content": json.dumps(body)}

    body_schema = operation.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema", {})
    return st.builds(
        build_request, build_parameters("path"), build_parameters("query"), build_strategy(body_schema, "", record_ids)
    )


@pytest.mark.parametrize("name", OPERATIONS)
def test_no_request_causes_an_internal_error(name, owner_client, owner, create_record_ids):
    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate])
    @given(build_request_strategy(OPERATIONS[name], create_record_ids(owner)))
    def check_response(request):
        response = owner_client.request(**request, headers={"Content-Type": "application/json"})

        assert response.status_code != 500

    check_response()
