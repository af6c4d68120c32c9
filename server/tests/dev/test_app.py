from dataclasses import replace

import httpx
import pytest

from dev.app import create_dev_app
from tests.support.api import build_document_body, create_email_address
from tests.support.server import serve_app


@pytest.fixture(scope="module")
async def dev_api(settings, storage):
    async with serve_app(create_dev_app(settings, storage)) as caller:
        yield caller


@pytest.fixture
def dev_client(dev_api, client):
    return replace(client, workspace=client.workspace.with_server(dev_api))


@pytest.fixture
def set_fault(dev_api, client):
    return lambda mode, count=1: dev_api.post(
        "/dev/upload-faults", {"email": client.email, "mode": mode, "count": count}
    )


async def get_create_status(workspace):
    return (await workspace.post("/documents", build_document_body())).status_code


async def test_emails_route_lists_the_newest_email_first(dev_api):
    address = create_email_address()
    await dev_api.post("/auth/code", {"email": address})
    await dev_api.post("/auth/code", {"email": address, "locale": "vi"})

    subjects = await dev_api.list_values("/dev/emails", "subject", to=address.upper())

    assert ["là mã" in subject for subject in subjects] == [True, False]


async def test_dev_routes_refuse_a_client_that_is_not_on_loopback(dev_api):
    headers = {"X-Forwarded-For": "192.168.1.20"}

    response = await dev_api.request("GET", "/dev/emails?to=sam@example.com", headers)

    assert response.status_code == 404


async def test_production_application_has_no_dev_routes(api):
    assert (await api.get("/dev/emails", to="sam@example.com")).status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8082", True), ("http://localhost.example.com", False)],
)
async def test_cors_allows_only_localhost(dev_api, origin, is_allowed):
    response = await dev_api.request("GET", "/health", {"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


async def test_server_error_fault_lasts_for_its_count(dev_client, set_fault):
    await set_fault("server_error", count=2)

    assert [await get_create_status(dev_client.workspace) for _ in range(3)] == [500, 500, 201]


async def test_count_of_zero_clears_the_fault(dev_client, set_fault):
    await set_fault("server_error", count=5)

    await set_fault("server_error", count=0)

    assert await get_create_status(dev_client.workspace) == 201


async def test_fault_does_not_affect_other_users(dev_api, other_client, set_fault):
    await set_fault("server_error")

    assert await get_create_status(other_client.workspace.with_server(dev_api)) == 201


async def test_timeout_fault_never_responds(dev_client, set_fault):
    await set_fault("timeout")

    with pytest.raises(httpx.ReadTimeout):
        await dev_client.workspace.request("POST", "/documents", json={}, timeout=0.5)


async def test_dropped_response_follows_the_commit(dev_client, set_fault):
    document = await dev_client.create_document()
    await set_fault("drop_response")

    with pytest.raises(httpx.RemoteProtocolError):
        await dev_client.upload_page(document)

    assert await dev_client.accountant.list_values("/documents", "id") == [document["id"]]
