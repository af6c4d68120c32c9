import asyncio

import pytest

from paperbark.core.dates import get_current_time
from paperbark.retention.incomplete_documents import delete_incomplete_documents
from tests.support.api import get_error, get_invalid_fields
from tests.support.files import JPEG, OTHER_JPEG, create_image
from tests.support.server import list_stored_files, raise_unavailable, send_request_head


def create_distinct_images(count):
    return [create_image(size=(40 + index, 40)) for index in range(count)]


async def download_pages(client, document):
    path = f"/documents/{document['id']}/files"
    page_indexes = range(document["pageCount"])
    return [(await client.accountant.get(f"{path}/{index}")).content for index in page_indexes]


@pytest.fixture
def run_before_put(storage, monkeypatch):
    put_object = storage.put_object

    def register_callback(callback):
        async def put_after_callback(*arguments):
            await callback()
            await put_object(*arguments)

        monkeypatch.setattr(storage, "put_object", put_after_callback)

    return register_callback


async def test_last_page_completes_the_document(client):
    document = await client.upload_document(JPEG, OTHER_JPEG)

    assert (document["uploadState"], document["uploadedPageIndexes"]) == ("uploaded", [0, 1])
    assert document["sizeBytes"] == len(JPEG) + len(OTHER_JPEG)


async def test_incomplete_document_is_hidden_from_the_firm(client):
    document = await client.create_document(pageCount=2)

    await client.upload_page(document, 0)

    assert await client.accountant.list_items("/documents") == []
    assert (await client.accountant.get(f"/documents/{document['id']}/files/0")).status_code == 404


async def test_twenty_concurrent_pages_arrive_in_page_order(client):
    contents = create_distinct_images(20)
    document = await client.create_document(pageCount=20)

    await asyncio.gather(*(client.upload_page(document, *page) for page in enumerate(contents)))

    assert await download_pages(client, document) == contents


async def test_replay_of_equal_bytes_changes_nothing(client):
    document = await client.upload_document(JPEG)

    assert (await client.upload_page(document, 0, JPEG)).json() == document


async def test_replay_of_different_bytes_returns_409_and_keeps_the_page(client):
    document = await client.upload_document(JPEG)

    response = await client.upload_page(document, 0, OTHER_JPEG)

    assert get_error(response) == (409, "page_conflict")
    assert await download_pages(client, document) == [JPEG]


async def test_simultaneous_equal_last_pages_give_one_document_and_no_orphan(
    client, storage, run_before_put
):
    document = await client.create_document()
    run_before_put(asyncio.Barrier(6).wait)

    responses = await asyncio.gather(*(client.upload_page(document) for _ in range(6)))

    [stored_document] = await client.workspace.list_items("/documents")
    assert [response.json() for response in responses] == [stored_document] * 6
    assert sorted(path.name for path in list_stored_files(storage)) == ["file", "thumbnail"]


async def test_simultaneous_different_pages_keep_only_the_acknowledged_one(
    client, storage, run_before_put
):
    contents = create_distinct_images(6)
    document = await client.create_document()
    run_before_put(asyncio.Barrier(6).wait)

    responses = await asyncio.gather(*(client.upload_page(document, 0, item) for item in contents))

    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [200] + [409] * 5
    assert await download_pages(client, document) == [contents[statuses.index(200)]]
    assert sorted(path.name for path in list_stored_files(storage)) == ["file", "thumbnail"]


async def test_storage_outage_returns_503_and_records_no_page(client, storage, monkeypatch):
    document = await client.create_document()
    monkeypatch.setattr(storage, "put_object", raise_unavailable)

    response = await client.upload_page(document)

    assert get_error(response) == (503, "service_unavailable")
    assert (await client.create_document(id=document["id"]))["uploadedPageIndexes"] == []


async def test_removal_during_an_upload_keeps_the_document_from_the_firm(client, run_before_put):
    document = await client.create_document()
    run_before_put(lambda: client.accountant.delete("/membership"))

    response = await client.upload_page(document)

    assert get_error(response) == (403, "membership_required")
    assert await client.accountant.list_items("/documents") == []


async def test_account_deletion_and_cleanup_during_an_upload_leave_no_object(
    client, database, storage, run_before_put
):
    async def delete_account_and_run_cleanup():
        await client.api.delete("/me")
        await delete_incomplete_documents(database, storage, get_current_time())

    document = await client.create_document()
    run_before_put(delete_account_and_run_cleanup)

    await client.upload_page(document)

    assert list_stored_files(storage) == []


async def test_no_database_connection_is_held_while_storing(client, database, run_before_put):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(database.engine.pool.checkedout())

    run_before_put(record_connection_count)

    await client.upload_document()

    assert connection_counts == [0, 0]


async def test_stalled_uploads_do_not_block_another_client(client, other_client):
    path = f"/documents/{(await client.create_document())['id']}/files"
    content_type = "multipart/form-data; boundary=boundary"
    stalled_uploads = [
        asyncio.create_task(send_request_head(client.workspace, path, content_type, 1_000_000))
        for _ in range(20)
    ]

    await other_client.upload_document()

    were_still_pending = [upload.cancel() for upload in stalled_uploads]
    assert all(were_still_pending)


@pytest.mark.parametrize("page_index", [-1, 2, "first"])
async def test_invalid_page_index_returns_422(client, page_index):
    document = await client.create_document(pageCount=2)

    assert get_invalid_fields(await client.upload_page(document, page_index)) == ["pageIndex"]


async def test_form_without_a_file_returns_422(client):
    path = f"/documents/{(await client.create_document())['id']}/files"

    response = await client.workspace.request("POST", path, data={"pageIndex": 0, "file": "text"})

    assert get_invalid_fields(response) == ["file"]
