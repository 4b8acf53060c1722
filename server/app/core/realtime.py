"""Publishes Socket.IO events from API processes and workers. Delivery is best effort; clients resync."""

from functools import cache
from typing import Any
from uuid import UUID

import socketio
from pydantic import BaseModel

from app.core.database import DatabaseSession
from app.core.redis import REDIS_TIMEOUT_OPTIONS, build_redis_key, get_redis
from app.core.settings import get_settings

EVENT_CHANNEL = "socketio"
ACCESS_CHANGE_CHANNEL = "access-changes"


def get_workspace_room(workspace_id: UUID) -> str:
    return f"workspace:{workspace_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


@cache
def get_event_emitter() -> socketio.RedisManager:
    return socketio.RedisManager(
        get_settings().redis_url,
        channel=build_redis_key(EVENT_CHANNEL),
        write_only=True,
        redis_options=REDIS_TIMEOUT_OPTIONS,
    )


def emit_event(name: str, data: dict[str, Any], *, room: str) -> None:
    get_event_emitter().emit(name, data, room=room)


def publish_event(db: DatabaseSession, name: str, payload: BaseModel, *, room: str) -> None:
    """Emit the event to room after db commits."""
    data = payload.model_dump(mode="json", by_alias=True)
    db.call_after_commit(lambda: emit_event(name, data, room=room))


def publish_access_change(db: DatabaseSession) -> None:
    """After db commits, make every API process disconnect the sockets that have lost access."""
    db.call_after_commit(lambda: get_redis().publish(build_redis_key(ACCESS_CHANGE_CHANNEL), ""))
