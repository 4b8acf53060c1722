from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from app.core.modules import import_submodules
from app.schemas.base import EventSchema

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Return the app's OpenAPI document with the Socket.IO event payloads, listed under x-socket-events."""
    import_submodules("app.schemas")
    events = sorted(EventSchema.__subclasses__(), key=lambda event: event.event_name)
    references, definitions = models_json_schema(
        [(event, "serialization") for event in events], ref_template=REFERENCE_TEMPLATE
    )
    document = app.openapi()
    schemas = definitions["$defs"] | document["components"]["schemas"]
    return document | {
        "components": document["components"] | {"schemas": dict(sorted(schemas.items()))},
        "x-socket-events": {event.event_name: references[event, "serialization"] for event in events},
    }
