import shutil
from contextlib import AsyncExitStack
from dataclasses import replace

import pytest

from dev.app import create_dev_services, create_dev_settings
from dev.database import delete_all_rows
from dev.emails import InMemoryEmailSender
from dev.storage import FileSystemObjectStorage
from paperbark.app import create_app
from paperbark.migrations.runner import upgrade_database
from tests.support.accounts import AccountFactory
from tests.support.database import create_temporary_database
from tests.support.server import serve_app
from tests.support.sockets import SocketClient


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return create_dev_settings(database_url, "https://api.example.com")


@pytest.fixture(scope="session")
def storage(tmp_path_factory):
    return FileSystemObjectStorage(tmp_path_factory.mktemp("objects"))


@pytest.fixture(scope="session")
def email_sender():
    return InMemoryEmailSender()


@pytest.fixture(scope="session")
def app(settings, storage, email_sender):
    return create_app(settings, create_dev_services(storage, email_sender))


@pytest.fixture(scope="session")
async def api(app):
    """An unauthenticated caller of the running application."""
    async with serve_app(app) as caller:
        yield caller


@pytest.fixture
async def start_api(settings, storage, email_sender):
    """Starts a second application on the same data, with some settings or services replaced."""
    async with AsyncExitStack() as stack:

        async def _start_api(service_overrides=None, **setting_overrides):
            services = create_dev_services(storage, email_sender)
            app = create_app(
                settings.model_copy(update=setting_overrides),
                replace(services, **service_overrides or {}),
            )
            return await stack.enter_async_context(serve_app(app))

        yield _start_api


@pytest.fixture
async def database(app, storage):
    """The application's database, emptied along with its storage. Tests really commit."""
    database = app.state.context.database
    await delete_all_rows(database)
    shutil.rmtree(storage.root_directory / "documents", ignore_errors=True)
    return database


@pytest.fixture
def accounts(api, database, email_sender):
    return AccountFactory(api, database, email_sender)


@pytest.fixture
async def firm(accounts):
    return await accounts.create_firm()


@pytest.fixture
async def user(accounts):
    """A signed-in user who belongs to no firm."""
    return await accounts.sign_in()


@pytest.fixture
async def client(accounts, firm):
    return await accounts.create_client(firm)


@pytest.fixture
async def other_client(accounts, firm):
    """A second client of the same firm."""
    return await accounts.create_client(firm)


@pytest.fixture
async def connect_socket():
    """Connects with a caller's token, and joins firm_id if it is given."""
    async with AsyncExitStack() as stack:

        async def _connect_socket(caller, firm_id=None, headers=None):
            socket = SocketClient()
            stack.push_async_callback(socket.disconnect)
            auth = {"token": caller.token} if caller.token else None
            await socket.connect(str(caller.http_client.base_url), auth, headers or {})
            if firm_id:
                assert await socket.call_event("join", {"firmId": firm_id}) == {"error": None}
            return socket

        yield _connect_socket


@pytest.fixture
async def socket(connect_socket, client):
    return await connect_socket(client.api, client.firm_id)
