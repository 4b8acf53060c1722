"""Reads JSON whose shape Meta does not guarantee."""

import math
import re
from typing import Any

JsonObject = dict[str, Any]
# What reading an item of an unexpected shape raises. Pydantic's ValidationError is a ValueError.
SHAPE_ERRORS = (AttributeError, LookupError, TypeError, ValueError)
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def replace_unstorable_values(value: Any) -> Any:
    """Replace what PostgreSQL cannot store: NUL, unpaired surrogates and non-finite numbers."""
    match value:
        case str():
            return UNSTORABLE_CHARACTER_PATTERN.sub("\ufffd", value)
        case float() if not math.isfinite(value):
            return None
        case list():
            return [replace_unstorable_values(item) for item in value]
        case dict():
            return {key: replace_unstorable_values(item) for key, item in value.items()}
    return value


def get_object(parent: JsonObject, key: str) -> JsonObject:
    value = parent.get(key)
    return value if isinstance(value, dict) else {}


def get_string(parent: JsonObject, key: str) -> str | None:
    value = parent.get(key)
    return str(value) if value and isinstance(value, str | int) else None


def list_objects(parent: JsonObject, key: str) -> list[JsonObject]:
    values = parent.get(key)
    return [value for value in values if isinstance(value, dict)] if isinstance(values, list) else []
