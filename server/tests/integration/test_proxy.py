"""The sign-in limit counts by client address, so it shows which address the server sees."""

import pytest

from tests.integration.support.callers import create_http_client
from tests.integration.support.processes import wait_until_ready
from tests.support.api import create_email_address

PROXY_ADDRESS = "127.0.0.2"


@pytest.fixture(scope="module")
async def processes(deployment):
    proxied_deployment = deployment.with_environment(
        FORWARDED_ALLOW_IPS=PROXY_ADDRESS, SIGN_IN_REQUESTS_PER_IP_PER_HOUR="1"
    )
    processes = [proxied_deployment.start_api(), proxied_deployment.start_api()]
    await wait_until_ready(*processes)
    yield processes
    for process in processes:
        process.stop()


async def request_code(process, forwarded_for, peer_address=PROXY_ADDRESS):
    async with create_http_client(process, peer_address) as http_client:
        return await http_client.post(
            "/auth/code",
            json={"email": create_email_address()},
            headers={"X-Forwarded-For": forwarded_for},
        )


async def exhaust_limit(process, forwarded_for, peer_address=PROXY_ADDRESS):
    (await request_code(process, forwarded_for, peer_address)).raise_for_status()


async def test_clients_behind_proxy_have_separate_limits(processes):
    await exhaust_limit(processes[0], "192.0.2.1")

    response = await request_code(processes[0], "192.0.2.2")

    assert response.status_code == 204


async def test_processes_share_limit_of_one_address(processes):
    await exhaust_limit(processes[0], "192.0.2.3")

    response = await request_code(processes[1], "192.0.2.3")

    assert response.status_code == 429


async def test_only_address_appended_by_proxy_is_counted(processes):
    await exhaust_limit(processes[0], "192.0.2.4")

    response = await request_code(processes[0], "192.0.2.5, 192.0.2.4")

    assert response.status_code == 429


async def test_forwarded_address_from_other_peer_is_ignored(processes):
    await exhaust_limit(processes[0], "192.0.2.6", peer_address="127.0.0.1")

    response = await request_code(processes[0], "192.0.2.7", peer_address="127.0.0.1")

    assert response.status_code == 429
