import asyncio

import socketio

from tests.support.api import build_message_body

TIMEOUT_SECONDS = 10


class SocketRefusedError(Exception):
    """Has the `data` of the server's refusal as its argument."""


class SocketClient:
    """A real Socket.IO client that records the events it receives."""

    def __init__(self):
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._events = []
        self._client.on("*", lambda event, payload: self._events.append((event, payload)))
        self._disconnect_reasons = asyncio.Queue()
        self._client.on("disconnect", self._disconnect_reasons.put_nowait)

    async def connect(self, url, auth, headers):
        refusal = asyncio.get_running_loop().create_future()
        self._client.on("connect", lambda: refusal.set_result(None))
        self._client.on("connect_error", refusal.set_result)
        await self._client.connect(url, headers, auth, transports=["websocket"], wait=False)
        if error := await asyncio.wait_for(refusal, TIMEOUT_SECONDS):
            raise SocketRefusedError(error["data"])

    async def call_event(self, event, payload=None):
        return await self._client.call(event, payload, timeout=TIMEOUT_SECONDS)

    async def send_message(self, firm_id, body="Hello", **fields):
        payload = build_message_body(body, firmId=firm_id, **fields)
        return await self.call_event("message:send", payload)

    async def get_events(self):
        """Every event so far. Frames arrive in order, so one round trip flushes earlier events."""
        await self.call_event("join")
        return self._events

    async def wait_for_disconnect(self):
        return await asyncio.wait_for(self._disconnect_reasons.get(), TIMEOUT_SECONDS)

    async def disconnect(self):
        await self._client.disconnect()
