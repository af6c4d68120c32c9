import asyncio
from datetime import datetime

import pytest

from paperbark.core.errors import ServiceUnavailableError
from paperbark.retention import purge
from tests.support.server import list_stored_files, raise_unavailable

# Records created on this leap day have a retainUntil of 1 March 2033.
CREATED_AT = "2028-02-29T12:00+11:00"
LONG_AFTER_RETENTION = "2034-01-01T00:00Z"
PATHS = ("/documents", "/messages", "/requests")


@pytest.fixture
def set_creation_time(monkeypatch):
    def set_time(text):
        for module in ("documents.creation", "messages.service", "document_requests.service"):
            target = f"paperbark.{module}.get_current_time"
            monkeypatch.setattr(target, lambda: datetime.fromisoformat(text))

    return set_time


@pytest.fixture
def run_purge(database, storage):
    return lambda now: purge.purge_expired_records(database, storage, datetime.fromisoformat(now))


@pytest.fixture(autouse=True)
async def create_records(client, set_creation_time):
    set_creation_time(CREATED_AT)
    request = await client.create_request()
    document = await client.upload_document(requestId=request["id"], ocrText="TOTAL 10.00")
    await client.workspace.send_message(documentId=document["id"])


async def count_records(client):
    return [len(await client.accountant.list_items(path)) for path in PATHS]


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [
        pytest.param("2033-02-28T12:00+11:00", 1, id="day-before"),
        pytest.param("2033-03-01T12:00+11:00", 1, id="day-of"),
        pytest.param("2033-03-01T23:59+08:00", 1, id="day-after-in-sydney-but-not-perth"),
        pytest.param("2033-03-02T00:00+06:30", 0, id="day-after-everywhere"),
    ],
)
async def test_records_are_purged_once_retain_until_has_ended(
    client, run_purge, now, expected_count
):
    await client.api.delete("/me")

    await run_purge(now)

    assert await count_records(client) == [expected_count] * 3


async def test_purge_deletes_the_objects(client, storage, run_purge):
    await client.api.delete("/me")

    await run_purge(LONG_AFTER_RETENTION)

    assert list_stored_files(storage) == []


async def test_active_clients_old_records_are_kept(client, other_client, run_purge):
    await other_client.api.delete("/me")

    await run_purge(LONG_AFTER_RETENTION)

    assert await count_records(client) == [1, 1, 1]


async def test_removed_clients_old_records_are_kept(client, run_purge):
    await client.accountant.delete("/membership")

    await run_purge(LONG_AFTER_RETENTION)

    assert await count_records(client) == [1, 1, 1]


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2035-06-30T12:00+10:00", 1), ("2035-07-01T12:00+10:00", 0)]
)
async def test_hold_postpones_the_purge_until_it_has_ended(client, run_purge, now, expected_count):
    await client.api.delete("/me")
    await client.accountant.put("/retention-hold", {"retentionHoldUntil": "2035-06-30"})

    await run_purge(now)

    assert await count_records(client) == [expected_count] * 3


async def test_hold_set_during_a_purge_keeps_the_remaining_documents(
    client, storage, run_purge, monkeypatch
):
    delete_objects = storage.delete_objects

    async def delete_objects_and_set_hold(prefix):
        await delete_objects(prefix)
        await client.accountant.put("/retention-hold", {"retentionHoldUntil": "2099-01-01"})

    await client.upload_document()
    await client.upload_document()
    await client.api.delete("/me")
    monkeypatch.setattr(storage, "delete_objects", delete_objects_and_set_hold)

    await run_purge(LONG_AFTER_RETENTION)

    assert len(await client.accountant.list_items("/documents")) == 2


async def test_hold_does_not_cover_another_firms_records(accounts, client, run_purge):
    held_client = await accounts.create_client(await accounts.create_firm(), client.email)
    await held_client.accountant.put("/retention-hold", {"retentionHoldUntil": "2099-01-01"})
    await client.api.delete("/me")

    await run_purge(LONG_AFTER_RETENTION)

    assert await count_records(client) == [0, 0, 0]


async def test_newer_records_outlive_the_records_they_refer_to(
    client, set_creation_time, run_purge
):
    [old_document] = await client.workspace.list_items("/documents")
    set_creation_time("2030-01-01T00:00Z")
    await client.upload_document(requestId=old_document["requestId"])
    await client.workspace.send_message(documentId=old_document["id"])
    await client.api.delete("/me")

    await run_purge(LONG_AFTER_RETENTION)

    assert await client.accountant.list_values("/messages", "document") == [None]
    assert await client.accountant.list_values("/documents", "requestTitle") == ["Fuel receipts"]


async def test_two_concurrent_purges_delete_each_record_once(client, run_purge, monkeypatch):
    monkeypatch.setattr(purge, "BATCH_SIZE", 2)
    for _ in range(4):
        await client.upload_document()
        await client.workspace.send_message()
    await client.api.delete("/me")

    counts = await asyncio.gather(run_purge(LONG_AFTER_RETENTION), run_purge(LONG_AFTER_RETENTION))

    assert sum(counts) == 11
    assert await count_records(client) == [0, 0, 0]


@pytest.fixture
async def interrupted_purge(client, storage, run_purge):
    """A purge of three documents during which the storage failed after the first."""
    await client.upload_document()
    await client.upload_document()
    await client.api.delete("/me")
    implementations = iter([storage.delete_objects, raise_unavailable])
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(storage, "delete_objects", lambda prefix: next(implementations)(prefix))
        with pytest.raises(ServiceUnavailableError):
            await run_purge(LONG_AFTER_RETENTION)


@pytest.mark.usefixtures("interrupted_purge")
async def test_storage_failure_keeps_a_row_for_every_remaining_object(client, storage):
    page_files = [path for path in list_stored_files(storage) if path.name == "file"]

    assert len(await client.accountant.list_items("/documents")) == len(page_files) == 2


@pytest.mark.usefixtures("interrupted_purge")
async def test_next_run_finishes_an_interrupted_purge(client, storage, run_purge):
    await run_purge(LONG_AFTER_RETENTION)

    assert await count_records(client) == [0, 0, 0]
    assert list_stored_files(storage) == []
