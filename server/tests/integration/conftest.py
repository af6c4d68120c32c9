"""Replaces the in-process application of tests/conftest.py with two production processes."""

from contextlib import aclosing

import pytest

from paperbark.core.database import Database
from tests.integration.support.callers import MailpitAccountFactory, create_http_client
from tests.integration.support.deployment import create_deployment
from tests.integration.support.events import wait_for_subscription
from tests.integration.support.processes import wait_until_ready
from tests.integration.support.services import load_services
from tests.support.api import Caller


@pytest.fixture(scope="session")
def services():
    try:
        return load_services()
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def deployment(services, database_url):
    with create_deployment(services, database_url) as deployment:
        yield deployment


@pytest.fixture(scope="session")
async def api_processes(deployment):
    processes = [deployment.start_api(), deployment.start_api()]
    await wait_until_ready(*processes)
    return processes


@pytest.fixture(scope="session")
async def api(api_processes):
    """An unauthenticated caller of the first process. Accounts call this process too."""
    async with create_http_client(api_processes[0]) as http_client:
        yield Caller(http_client)


@pytest.fixture(scope="session")
async def second_api(api_processes):
    async with create_http_client(api_processes[1]) as http_client:
        yield Caller(http_client)


@pytest.fixture(scope="session")
async def database(database_url):
    async with aclosing(Database(database_url)) as database:
        yield database


@pytest.fixture(scope="session")
def accounts(api, database, services):
    return MailpitAccountFactory(api, database, email_sender=None, services=services)


@pytest.fixture
async def remote_socket(connect_socket, second_api, accounts, client):
    """The client's socket on the second process."""
    socket = await connect_socket(client.api.with_server(second_api), client.firm_id)
    await wait_for_subscription(socket, accounts, client)
    return socket
