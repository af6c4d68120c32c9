import httpx
import pytest

from tests.integration.support.callers import create_http_client, route_client_to
from tests.integration.support.polling import wait_until
from tests.integration.support.processes import wait_until_ready
from tests.support.api import Caller
from tests.support.files import JPEG


@pytest.fixture
async def process(deployment):
    process = deployment.start_api()
    await wait_until_ready(process)
    return process


@pytest.fixture
async def routed_client(process, client):
    async with create_http_client(process) as http_client:
        yield route_client_to(Caller(http_client), client)


async def test_upload_in_progress_completes_after_sigterm(process, routed_client):
    document = await routed_client.create_document()
    form = httpx.Request("POST", process.url, data={"pageIndex": 0}, files={"file": JPEG})

    async def is_refusing_connections():
        return not await process.is_ready()

    async def send_body_around_sigterm():
        yield form.read()[:100]
        # The server has read the earlier request's headers by the time it answers this one.
        await wait_until_ready(process)
        process.popen.terminate()
        await wait_until(is_refusing_connections)
        yield form.read()[100:]

    response = await routed_client.workspace.request(
        "POST",
        f"/documents/{document['id']}/files",
        headers=dict(form.headers),
        content=send_body_around_sigterm(),
    )

    assert response.json()["uploadState"] == "uploaded"


async def test_open_socket_does_not_block_shutdown(process, routed_client, connect_socket):
    await connect_socket(routed_client.api, routed_client.firm_id)

    process.popen.terminate()
    await process.wait_for_exit()

    # uvicorn logs an error when it has to cancel tasks at the end of the grace period.
    assert {record["level"] for record in process.read_log_records()} == {"INFO"}
