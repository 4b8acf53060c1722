from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from app.api.client_constants import CLIENT_CONSTANTS
from app.core.modules import import_submodules
from app.schemas.base import EventSchema

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Return the app's OpenAPI document with the Socket.IO events (x-socket-events) and the limits (x-constants)."""
    import_submodules("app.schemas")
    events = sorted(EventSchema.__subclasses__(), key=lambda event: event.event_name)
    references, definitions = models_json_schema(
        [(event, "serialization") for event in events], ref_template=REFERENCE_TEMPLATE
    )
    document = app.openapi()
    schemas = definitions["$defs"] | document["components"]["schemas"]
    return document | {
        "components": document["components"] | {"schemas": dict(sorted(schemas.items()))},
        "x-constants": CLIENT_CONSTANTS,
        "x-socket-events": {event.event_name: references[event, "serialization"] for event in events},
    }
