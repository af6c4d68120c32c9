from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI

from paperbark.api import api_router
from paperbark.core.context import AppContext, Services
from paperbark.core.error_handlers import register_error_handlers
from paperbark.core.middleware import BodyLimitMiddleware, ResponseMiddleware
from paperbark.core.settings import Settings
from paperbark.documents.http import MAX_UPLOAD_BODY_BYTES
from paperbark.realtime.handlers import register_socket_handlers

# Fits the longest ocrText even if every code point is escaped as a surrogate pair.
MAX_JSON_BODY_BYTES = 2 * 1024 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    context = AppContext(settings, services)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await context.socket_server.shutdown()
        await context.database.aclose()

    app = FastAPI(lifespan=manage_lifespan, openapi_url=None, redirect_slashes=False)
    app.state.context = context
    app.include_router(api_router)
    app.mount("/socket.io", socketio.ASGIApp(context.socket_server, socketio_path=None))
    app.add_middleware(BodyLimitMiddleware, get_max_body_bytes=_get_max_body_bytes)
    app.add_middleware(ResponseMiddleware)
    register_error_handlers(app)
    register_socket_handlers(context)
    return app


def _get_max_body_bytes(path: str) -> int:
    return MAX_UPLOAD_BODY_BYTES if path.endswith("/files") else MAX_JSON_BODY_BYTES
