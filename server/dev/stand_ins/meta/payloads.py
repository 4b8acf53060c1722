"""Reads a Graph request, which can be JSON, a form or a multipart upload."""

import json
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from dev.stand_ins.meta.errors import check_parameter
from dev.stand_ins.meta.state import JsonObject

JSON_FORM_FIELDS = {"message", "recipient", "reply_to"}


@dataclass(frozen=True)
class Upload:
    content: bytes
    mime_type: str
    filename: str


@dataclass(frozen=True)
class GraphRequest:
    body: JsonObject
    upload: Upload | None = None


async def parse_graph_request(request: Request) -> GraphRequest:
    body: JsonObject = dict(request.query_params)
    if request.headers.get("content-type") == "application/json":
        return GraphRequest(body | await request.json())
    upload = None
    async with request.form() as form:
        for name, value in form.items():
            if isinstance(value, str):
                body[name] = json.loads(value) if name in JSON_FORM_FIELDS else value
            else:
                upload = Upload(await value.read(), value.content_type or "", value.filename or "")
    return GraphRequest(body, upload)


GraphPayload = Annotated[GraphRequest, Depends(parse_graph_request)]


def build_page(items: list[JsonObject], request: GraphRequest) -> JsonObject:
    """Return the page of items that the request's limit and after parameters select."""
    cursor = request.body.get("after", "0")
    check_parameter(cursor.isdecimal(), "after is not a valid cursor")
    start_index = int(cursor)
    end_index = start_index + int(request.body.get("limit", 25))
    paging: JsonObject = {"cursors": {"before": str(start_index), "after": str(end_index)}}
    if end_index < len(items):
        paging["next"] = f"https://graph.example/?after={end_index}"
    return {"data": items[start_index:end_index], "paging": paging}
