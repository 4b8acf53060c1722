"""Builds a valid request for a route from the OpenAPI document, and variants of it with one invalid or extreme value.

A request is {"path": ..., "query": ..., "body": ...}. Its record ids are placeholders such as "{session_id}".
"""

import json
from copy import deepcopy
from datetime import timedelta
from functools import reduce
from operator import getitem
from uuid import uuid4

from pydantic.alias_generators import to_snake

from app.core.clock import get_current_time
from app.services.pagination import encode_cursor
from tests.permissions.routes import OPENAPI_DOCUMENT
from tests.scheduling import get_monday_date, get_monday_time

# The values of the fields whose rules the OpenAPI document does not state, by field name.
VALID_VALUES = {
    **dict.fromkeys(["after", "count", "cursor", "gifUrl"]),
    **dict.fromkeys(["businessAccountId", "code", "externalAccountId"], "123456"),
    **dict.fromkeys(["phone", "phones"], "+6585550117"),
    **dict.fromkeys(["clientMessageId", "clientSessionId", "login_id", "submission_id"], str(uuid4())),
    **dict.fromkeys(["assigneeId", "mentions", "staffId", "staffIds"], "{member_id}"),
    **dict.fromkeys(["around", "lastReadMessageId", "replyToMessageId", "scrollMessageId"], "{message_id}"),
    "cancel": "{booking_id}",
    "colour": "#17CBE8",
    "confirmationName": "Oak Studio",
    "country": "SG",
    "end": get_monday_time("11:00").isoformat(),
    "endDate": get_monday_date(2).isoformat(),
    "endTime": "12:00",
    "language": "en",
    "newPassword": uuid4().hex,
    "scheduledAt": (get_current_time() + timedelta(hours=12)).isoformat(),
    "start": get_monday_time("10:00").isoformat(),
    "startTime": "09:00",
    "timeZone": "Asia/Singapore",
    "version": 1,
}
VALID_TEXTS_BY_FORMAT = {
    "date": get_monday_date(1).isoformat(),
    "date-time": get_current_time().isoformat(),
    "email": "lee@test.example",
}
EXTREME_DATES = ["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31"]
EXTREME_INSTANTS = [f"{date}T{time}" for date in EXTREME_DATES for time in ("00:00:00+14:00", "23:59:59-12:00")]
INVALID_TEXTS = ["", " ", "a\x00b", "\ud800", "'; --", "<b>{x}%s\\", "🙂" * 3, "İ" * 40, "a" * 5000]
INVALID_CURSORS = [
    encode_cursor(values)
    for value in [*EXTREME_INSTANTS[::7], "a\x00b"]
    for values in ([value, str(uuid4())], [value, 1], [EXTREME_INSTANTS[2], 10**30], [10**30])
]


def resolve_schema(schema):
    """Follow a reference, and select the first option of a union."""
    if "$ref" in schema:
        return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_request_schema(operation):
    def build_parameter_schema(location):
        parameters = [item for item in operation.get("parameters", []) if item["in"] == location]
        return {"type": "object", "properties": {item["name"]: item["schema"] for item in parameters}}

    body = operation.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema", {})
    properties = {"path": build_parameter_schema("path"), "query": build_parameter_schema("query"), "body": body}
    return {"type": "object", "properties": properties}


def build_valid_value(schema, name=""):
    """Every optional field is present, and every array has one item."""
    schema = resolve_schema(schema)
    match schema:
        case {"type": "object", "properties": properties}:
            return {key: build_valid_value(value, key) for key, value in properties.items()}
        case {"type": "array", "items": items}:
            return [build_valid_value(items, name)]
        case _ if name in VALID_VALUES:
            return VALID_VALUES[name]
        case {"enum": [first_value, *_]}:
            return first_value
        case {"type": "string", "format": "uuid"}:
            return f"{{{to_snake(name).removesuffix('s')}}}"
        case {"type": "string"}:
            return VALID_TEXTS_BY_FORMAT.get(schema.get("format"), "follow_up")
        case {"type": "integer"}:
            return int(schema.get("minimum", 0)) + 1
        case {"type": "boolean"}:
            return True
    return None


def list_extreme_values(schema, name):
    match schema:
        case {"type": "array"}:
            return [[], [None]]
        case {"format": "date"}:
            return EXTREME_DATES
        case {"format": "date-time"}:
            return [*EXTREME_INSTANTS, "2027-03-14T02:30:00"]
        case {"format": "uuid"}:
            return [str(uuid4())]
        case {"type": "string"} if "enum" not in schema:
            return INVALID_TEXTS + (INVALID_CURSORS if name in ("after", "cursor") else [])
        case {"type": "integer"}:
            return [-1, 2**31, 10**30, *(int(schema[bound]) for bound in ("minimum", "maximum") if bound in schema)]
        case {"type": "boolean"}:
            return [False]
    return schema.get("enum", [])[1:]


def iterate_replacements(schema, keys=()):
    """Yield the keys of every value below schema, with each value to put there."""
    schema = resolve_schema(schema)
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child in children.items():
        yield from iterate_replacements(child, (*keys, key))
    if len(keys) > 1:
        yield from ((keys, value) for value in [None, *list_extreme_values(schema, keys[-1])])


def replace_value(request, keys, value):
    variant = deepcopy(request)
    reduce(getitem, keys[:-1], variant)[keys[-1]] = value
    return variant


def list_variants(request, schema):
    variants = [replace_value(request, keys, value) for keys, value in iterate_replacements(schema)]
    # start and end move together, since a period is refused if only one of them does.
    text, date = json.dumps(request), get_monday_date().isoformat()
    if date in text:
        variants += [json.loads(text.replace(date, extreme_date)) for extreme_date in EXTREME_DATES]
    return variants
