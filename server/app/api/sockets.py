import asyncio
import logging
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import socketio
from pydantic import ValidationError
from redis.asyncio import Redis
from starlette.concurrency import run_in_threadpool

from app.core import realtime
from app.core.database import open_transaction
from app.core.errors import ApiError
from app.core.redis import build_redis_key
from app.core.settings import get_settings
from app.models.workspaces import Member
from app.schemas.base import Schema
from app.services.accounts import access, auth_sessions

logger = logging.getLogger(__name__)

ACCESS_CHECK_INTERVAL_SECONDS = 30
ACCESS_CHECK_RETRY_SECONDS = 2
MAX_PACKET_BYTES = 10_000


class SocketCredentials(Schema):
    token: str
    workspace_id: UUID


@dataclass(frozen=True)
class SocketGrant:
    auth_session_id: UUID
    member_id: UUID


def authenticate_socket(credentials: SocketCredentials) -> tuple[UUID, Member]:
    auth_session_id = auth_sessions.get_auth_session_id(credentials.token)
    with open_transaction() as db:
        member = access.get_member(db, auth_session_id=auth_session_id, workspace_id=credentials.workspace_id)
    return auth_session_id, member


def list_revoked_socket_ids(grants: dict[str, SocketGrant]) -> list[str]:
    with open_transaction() as db:
        active = access.list_grants(db, auth_session_ids={grant.auth_session_id for grant in grants.values()})
    return [socket_id for socket_id, grant in grants.items() if (grant.auth_session_id, grant.member_id) not in active]


class SocketServer:
    """Joins each authenticated socket to its workspace and member rooms, and disconnects it when access ends."""

    def __init__(self) -> None:
        manager = socketio.AsyncRedisManager(get_settings().redis_url, channel=build_redis_key(realtime.EVENT_CHANNEL))
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=manager,
            # WebSocket alone needs no sticky sessions. Any origin is safe, since the credential is not a cookie.
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_PACKET_BYTES,
        )
        self.server.on("connect", self.handle_connect)
        self.server.on("disconnect", self.handle_disconnect)
        self.grants: dict[str, SocketGrant] = {}

    async def handle_connect(self, socket_id: str, environ: Any, auth: Any = None) -> None:
        try:
            credentials = SocketCredentials.model_validate(auth)
            auth_session_id, member = await run_in_threadpool(authenticate_socket, credentials)
        except ValidationError as error:
            raise socketio.exceptions.ConnectionRefusedError("unauthorized") from error
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        except Exception as error:
            logger.exception("socket authentication failed")
            raise socketio.exceptions.ConnectionRefusedError("unavailable") from error
        await self.server.enter_room(socket_id, realtime.get_workspace_room(member.workspace_id))
        await self.server.enter_room(socket_id, realtime.get_member_room(member.id))
        self.grants[socket_id] = SocketGrant(auth_session_id, member.id)

    async def handle_disconnect(self, socket_id: str, reason: str) -> None:
        self.grants.pop(socket_id, None)

    async def disconnect_revoked_sockets(self) -> None:
        if self.grants:
            for socket_id in await run_in_threadpool(list_revoked_socket_ids, dict(self.grants)):
                self.grants.pop(socket_id, None)
                await self.server.disconnect(socket_id, ignore_queue=True)

    async def watch_access_changes(self) -> None:
        """Check access on each published change, and periodically because Redis can drop a message."""
        while True:
            try:
                async with Redis.from_url(get_settings().redis_url) as redis, redis.pubsub() as subscription:
                    await subscription.subscribe(build_redis_key(realtime.ACCESS_CHANGE_CHANNEL))
                    while True:
                        await subscription.get_message(timeout=ACCESS_CHECK_INTERVAL_SECONDS)
                        await self.disconnect_revoked_sockets()
            except Exception:
                logger.exception("socket access check failed; retrying in %d s", ACCESS_CHECK_RETRY_SECONDS)
                await asyncio.sleep(ACCESS_CHECK_RETRY_SECONDS)
