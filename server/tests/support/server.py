import asyncio
import socket
from contextlib import asynccontextmanager

import httpx
import uvicorn

from paperbark.core.errors import ServiceUnavailableError
from tests.support.api import Caller


@asynccontextmanager
async def serve_app(app):
    """Serve app with uvicorn on a free loopback port, and yield an unauthenticated Caller."""
    # asyncio disables Nagle's algorithm only if the socket names the TCP protocol.
    listener = socket.socket(proto=socket.IPPROTO_TCP)
    listener.bind(("127.0.0.1", 0))
    listener.listen()
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=60))
    server_task = asyncio.create_task(server.serve([listener]))
    try:
        async with httpx.AsyncClient(base_url=base_url, timeout=30, trust_env=False) as client:
            yield Caller(client)
    finally:
        server.should_exit = True
        await server_task


async def send_request_head(caller, path, content_type, content_length):
    """Send a POST request's headers and none of its body, and return the response's status."""
    url = caller.http_client.base_url
    reader, writer = await asyncio.open_connection(url.host, url.port)
    writer.write(
        f"POST {caller.prefix}{path} HTTP/1.1\r\n"
        f"Host: {url.host}\r\n"
        f"Authorization: Bearer {caller.token}\r\n"
        f"Content-Type: {content_type}\r\n"
        f"Content-Length: {content_length}\r\n\r\n".encode()
    )
    try:
        status_line = await asyncio.wait_for(reader.readline(), timeout=10)
    finally:
        writer.close()
    return int(status_line.split()[1])


async def raise_unavailable(*_arguments):
    raise ServiceUnavailableError("Injected outage")


def list_stored_files(storage):
    return [path for path in storage.root_directory.rglob("*") if path.is_file()]
