"""Injects each fault once during uploads and messages, then compares the result with the
acknowledgements. The traffic must resume after the fault, and no process is restarted for that."""

from operator import itemgetter

import pytest
from sqlalchemy import text

from tests.integration.support.callers import route_client_to
from tests.integration.support.processes import wait_until_ready
from tests.integration.support.traffic import Traffic

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


@pytest.fixture(scope="module")
def faults(services, database, api_processes):
    async def kill_api_process(traffic):
        api_processes[1].popen.kill()
        await api_processes[1].wait_for_exit()
        await traffic.wait_for_failed_attempt()
        api_processes[1].start()

    async def restart_redis(traffic):
        async with services.stop_service("redis"):
            await traffic.wait_for_progress()

    async def restart_minio(traffic):
        async with services.stop_service("minio"):
            await traffic.wait_for_failed_attempt()

    async def drop_database_connections(traffic):
        # Repeated, so that connections end at different points of a transaction.
        for _ in range(3):
            await database.execute(TERMINATE_OTHER_CONNECTIONS)
            await database.engine.dispose()
            await traffic.wait_for_progress()

    injectors = (kill_api_process, restart_redis, restart_minio, drop_database_connections)
    return {injector.__name__: injector for injector in injectors}


@pytest.fixture(
    scope="module",
    params=["kill_api_process", "restart_redis", "restart_minio", "drop_database_connections"],
)
async def traffic(request, faults, accounts, second_api, api_processes):
    client = await accounts.create_client(await accounts.create_firm())
    traffic = Traffic([client, route_client_to(second_api, client)])
    async with traffic.run_in_background():
        await traffic.wait_for_progress()
        await faults[request.param](traffic)
        await wait_until_ready(*api_processes)
        await traffic.wait_for_progress()
    return traffic


@pytest.fixture
def accountant(traffic):
    return traffic.clients[0].accountant


async def test_firm_has_each_acknowledged_document_once(traffic, accountant):
    id_pages = await accountant.list_pages("/documents", "id")

    stored_ids = [document_id for id_page in id_pages for document_id in id_page]
    assert sorted(stored_ids) == sorted(traffic.acknowledged_pages_by_document_id)


async def test_acknowledged_pages_keep_their_bytes(traffic, accountant):
    for document_id, pages in traffic.acknowledged_pages_by_document_id.items():
        for page_index, expected_content in enumerate(pages):
            response = await accountant.get(f"/documents/{document_id}/files/{page_index}")

            assert response.content == expected_content


async def test_thread_has_each_acknowledged_message_once_in_order(traffic, accountant):
    expected_messages = sorted(traffic.acknowledged_messages, key=itemgetter("sequence"))

    id_pages = await accountant.list_pages("/messages", "id", afterSequence=0)

    stored_ids = [message_id for id_page in id_pages for message_id in id_page]
    assert stored_ids == [message["id"] for message in expected_messages]


async def test_acknowledged_sequences_have_no_gap(traffic):
    sequences = sorted(message["sequence"] for message in traffic.acknowledged_messages)

    assert sequences == list(range(1, len(sequences) + 1))
