"""A Socket.IO server that emits the events typed into its page, for working on the app's realtime handling."""

import json
from typing import Annotated, Any

import socketio
from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, Json

from dev.environment import SERVER_DIRECTORY
from dev.templating import templates

socket_server = socketio.AsyncServer(async_mode="asgi", cors_allowed_origins="*")
router = APIRouter(prefix="/emitter")


class EventForm(BaseModel):
    name: str
    payload: Json[Any]


@router.get("/")
def render_emitter_page(request: Request) -> Response:
    event_names = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["x-socket-events"]
    return templates.TemplateResponse(request, "emitter.html", {"event_names": event_names})


@router.post("/")
async def emit_event(form: Annotated[EventForm, Form()]) -> Response:
    await socket_server.emit(form.name, form.payload)
    return RedirectResponse("/emitter/", status_code=303)
