"""Serves every stand-in from one process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from aiosmtpd.controller import Controller
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.settings import get_settings
from dev.stand_ins import accounts, drafts, emitter, mail, notices
from dev.stand_ins.meta.main import create_simulator


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    smtp_server = Controller(mail.smtp_sink, hostname="127.0.0.1", port=get_settings().smtp_port, ready_timeout=30)
    smtp_server.start()
    yield
    smtp_server.stop()


def create_app() -> FastAPI:
    app = FastAPI(lifespan=lifespan, openapi_url=None)
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    app.include_router(accounts.router)
    app.include_router(drafts.router)
    app.include_router(emitter.router)
    app.include_router(mail.router)
    app.include_router(notices.router)
    app.mount("/meta", create_simulator())
    app.mount("/socket.io", socketio.ASGIApp(emitter.socket_server))
    return app
