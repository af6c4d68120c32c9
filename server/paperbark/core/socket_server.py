from collections.abc import Awaitable, Callable, Mapping
from typing import Any, Protocol

import socketio

MAX_SOCKET_FRAME_BYTES = 256 * 1024

# Receives the Origin header and the WSGI-style environment of the handshake.
OriginCheck = Callable[[str | None, Mapping[str, Any]], bool]


class SocketServer(Protocol):
    """The methods of socketio.AsyncServer that are used here. The library has no annotations."""

    def on(self, event: str, handler: Callable[..., Awaitable[object]]) -> object: ...

    async def emit(self, event: str, data: object, to: list[str]) -> None: ...

    async def enter_room(self, sid: str, room: str) -> None: ...

    async def save_session(self, sid: str, session: dict[str, Any]) -> None: ...

    async def get_session(self, sid: str) -> dict[str, Any]: ...

    async def disconnect(self, sid: str) -> None: ...

    async def shutdown(self) -> None: ...


def create_socket_server(
    manager: socketio.AsyncManager, is_origin_allowed: OriginCheck
) -> SocketServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        transports=["websocket"],
        cors_allowed_origins=is_origin_allowed,
        max_http_buffer_size=MAX_SOCKET_FRAME_BYTES,
        # One socket's events run in turn, so messages are stored in the order they were sent.
        async_handlers=False,
    )
