"""Pure ASGI middleware, which leaves request and response bodies streaming."""

import asyncio
import logging
import time
from collections.abc import Callable
from uuid import uuid4

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from paperbark.core.error_handlers import render_api_error
from paperbark.core.errors import InternalError
from paperbark.core.logging import request_id_variable

logger = logging.getLogger(__name__)

BODY_IDLE_TIMEOUT_SECONDS = 60
_SECURITY_HEADERS = [
    (b"strict-transport-security", b"max-age=63072000; includeSubDomains"),
    (b"x-content-type-options", b"nosniff"),
    (b"cache-control", b"no-store"),
    (b"referrer-policy", b"no-referrer"),
    (
        b"content-security-policy",
        b"default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    ),
]


class ResponseMiddleware:
    """Adds the request id and security headers, renders unhandled errors, and logs the request."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        request_id_variable.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                request_id_header = (b"x-request-id", request_id.encode())
                message["headers"] = [*message["headers"], *_SECURITY_HEADERS, request_id_header]
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception:
            if status_code is not None:
                # The server must abort the connection, or a truncated body would look complete.
                raise
            logger.exception("Unhandled exception")
            await render_api_error(InternalError())(scope, receive, send_with_headers)
        finally:
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request completed", extra=fields)


class BodyLimitMiddleware:
    """Fails the read of a request body that is too large (413) or has stalled (408)."""

    def __init__(self, app: ASGIApp, get_max_body_bytes: Callable[[str], int]) -> None:
        self._app = app
        self._get_max_body_bytes = get_max_body_bytes
        self._chunk_lock = asyncio.Lock()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        received_bytes = 0
        has_more_body = True

        def check_size(size_bytes: int) -> None:
            max_bytes = self._get_max_body_bytes(scope["path"])
            if size_bytes > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")

        async def receive_within_limits() -> Message:
            nonlocal received_bytes, has_more_body
            if not has_more_body:
                return await receive()
            if received_bytes == 0:
                check_size(int(Headers(scope=scope).get("content-length", 0)))
            try:
                async with asyncio.timeout(BODY_IDLE_TIMEOUT_SECONDS):
                    message = await receive()
            except TimeoutError as error:
                raise HTTPException(408, "Timed out reading the request body") from error
            has_more_body = message.get("more_body", False)
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            if has_more_body:
                await self._throttle_chunk()
            return message

        await self._app(scope, receive_within_limits, send)

    async def _throttle_chunk(self) -> None:
        """Pass at most one chunk of all large bodies per event loop iteration.

        Otherwise each step of a short request waits for a chunk of every upload to be parsed.
        """
        async with self._chunk_lock:
            await asyncio.sleep(0)
