import pytest

from tests.integration.support.processes import wait_until_ready
from tests.support.api import build_message_body, create_email_address, get_error


@pytest.fixture(autouse=True)
async def wait_for_recovery(api_processes):
    yield
    await wait_until_ready(*api_processes)


@pytest.mark.parametrize(("service_name", "dependency"), [("redis", "redis"), ("minio", "storage")])
async def test_ready_names_unresponsive_dependency(services, api, service_name, dependency):
    async with services.pause_service(service_name):
        response = await api.get("/ready")

    assert response.status_code == 503
    assert response.json()["message"] == f"Unavailable dependencies: {dependency}"


async def test_health_succeeds_without_dependencies(services, api):
    async with services.pause_service("redis"), services.pause_service("minio"):
        response = await api.get("/health")

    assert response.status_code == 200


async def test_message_is_stored_while_redis_is_unresponsive(services, client):
    async with services.pause_service("redis"):
        response = await client.accountant.post("/messages", build_message_body())

    assert response.status_code == 201


async def test_sign_in_succeeds_while_redis_is_unresponsive(services, accounts):
    async with services.pause_service("redis"):
        user = await accounts.sign_in()

    assert (await user.api.get_json("/me"))["email"] == user.email


async def test_upload_times_out_with_503_while_storage_is_unresponsive(services, client):
    document = await client.create_document()

    async with services.pause_service("minio"):
        response = await client.upload_page(document)

    assert get_error(response) == (503, "service_unavailable")


async def test_code_request_times_out_with_503_while_smtp_is_unresponsive(services, api):
    async with services.pause_service("mailpit"):
        response = await api.post("/auth/code", {"email": create_email_address()})

    assert get_error(response) == (503, "service_unavailable")
