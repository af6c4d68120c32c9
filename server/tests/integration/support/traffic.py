"""Continuous uploads and messages that are retried with the same ids, as the app retries them."""

import asyncio
import itertools
from contextlib import asynccontextmanager
from uuid import uuid4

import httpx
from socketio.exceptions import SocketIOError

from tests.integration.support.polling import wait_until
from tests.support.files import create_image
from tests.support.sockets import SocketClient, SocketRefusedError

ACKNOWLEDGEMENTS_PER_STAGE = 5


class Traffic:
    def __init__(self, clients):
        """clients are one account routed to each process. Attempts alternate between them."""
        self.clients = clients
        self._is_running = True
        self.acknowledged_pages_by_document_id = {}
        self.acknowledged_messages = []
        self.failed_attempt_count = 0

    @asynccontextmanager
    async def run_in_background(self):
        operations = (self._upload_document, self._post_message, self._emit_message)
        async with asyncio.TaskGroup() as task_group:
            for operation in operations * 2:
                task_group.create_task(self._repeat_operation(operation))
            yield
            self._is_running = False

    async def wait_for_progress(self):
        documents, messages = self.acknowledged_pages_by_document_id, self.acknowledged_messages
        target_document_count = len(documents) + ACKNOWLEDGEMENTS_PER_STAGE
        target_message_count = len(messages) + ACKNOWLEDGEMENTS_PER_STAGE

        async def has_progressed():
            return len(documents) >= target_document_count and len(messages) >= target_message_count

        await wait_until(has_progressed)

    async def wait_for_failed_attempt(self):
        async def has_failed_attempt():
            return self.failed_attempt_count > 0

        await wait_until(has_failed_attempt)

    async def _repeat_operation(self, operation):
        clients = itertools.cycle(self.clients)
        while self._is_running:
            await self._retry_operation(operation, clients, str(uuid4()))

    async def _retry_operation(self, operation, clients, item_id):
        async def is_acknowledged():
            try:
                await operation(next(clients), item_id)
            except Exception as error:
                if not _is_retryable(error):
                    raise
                self.failed_attempt_count += 1
                return False
            return True

        await wait_until(is_acknowledged)

    async def _upload_document(self, client, document_id):
        pages = [create_image(comment=f"{document_id} {index}") for index in range(2)]
        document = await client.upload_document(*pages, id=document_id)
        assert document["uploadState"] == "uploaded"
        self.acknowledged_pages_by_document_id[document_id] = pages

    async def _post_message(self, client, message_id):
        self.acknowledged_messages.append(await client.accountant.send_message(id=message_id))

    async def _emit_message(self, client, message_id):
        socket = SocketClient()
        try:
            url = str(client.api.http_client.base_url)
            await socket.connect(url, {"token": client.api.token}, headers={})
            acknowledgement = await socket.send_message(client.firm_id, id=message_id)
        finally:
            await socket.disconnect()
        if acknowledgement["error"]:
            raise SocketRefusedError(acknowledgement["error"])
        self.acknowledged_messages.append(acknowledgement["message"])


def _is_retryable(error):
    """The app also retries a 500, but here it fails the test: an outage must give a 503."""
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.status_code == 503
    if isinstance(error, SocketRefusedError):
        return error.args[0]["code"] == "service_unavailable"
    return isinstance(error, httpx.TransportError | SocketIOError | TimeoutError)
