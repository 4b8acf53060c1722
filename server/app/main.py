import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.api.body_limits import BodyLimitMiddleware
from app.api.error_handlers import add_error_handlers
from app.api.request_logging import RequestLoggingMiddleware
from app.api.sockets import SocketServer
from app.core.logs import configure_logging
from app.core.modules import import_submodules
from app.core.settings import get_settings
from app.schemas.base import ErrorRead


def create_http_app() -> FastAPI:
    """Create the app with the router of every module in app.api.routes. It needs no settings."""
    app = FastAPI(
        title="Foyer",
        version="0.1.0",
        lifespan=lifespan,
        # The served documentation pages load scripts from a CDN; openapi.json is committed instead.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorRead}},
    )
    add_error_handlers(app)
    for module in import_submodules("app.api.routes"):
        app.include_router(module.router)
    return app


def create_app() -> FastAPI:
    """Create the ASGI app. Serve it with: uvicorn --factory app.main:create_app"""
    settings = get_settings()
    configure_logging()
    app = create_http_app()
    app.state.pool_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.socket_server = SocketServer()
    app.mount("/socket.io", socketio.ASGIApp(app.state.socket_server.server))
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware, allow_origin_regex=settings.cors_origin_regex, allow_methods=["*"], allow_headers=["*"]
        )
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A full collection would otherwise pause a request to traverse every object of the imported modules.
    gc.freeze()
    access_watcher = asyncio.create_task(app.state.socket_server.watch_access_changes())
    yield
    access_watcher.cancel()
