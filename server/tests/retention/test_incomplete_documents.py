import pytest

from paperbark.core.dates import get_current_time
from paperbark.core.errors import ServiceUnavailableError
from paperbark.documents.models import Document
from paperbark.retention.incomplete_documents import delete_incomplete_documents
from tests.support.database import backdate_column
from tests.support.files import JPEG, OTHER_JPEG
from tests.support.server import list_stored_files, raise_unavailable


@pytest.fixture(autouse=True)
async def document(client):
    """A document with the first of its two pages."""
    document = await client.create_document(pageCount=2)
    await client.upload_page(document, 0, JPEG)
    return document


@pytest.fixture
def run_cleanup(database, storage):
    async def _run_cleanup(after_days=0):
        await backdate_column(database, Document.last_attempt_at, days=after_days)
        return await delete_incomplete_documents(database, storage, get_current_time())

    return _run_cleanup


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 0), (31, 1)])
async def test_incomplete_document_is_deleted_after_30_days(run_cleanup, age_days, expected_count):
    assert await run_cleanup(after_days=age_days) == expected_count


async def test_cleanup_deletes_the_objects(storage, run_cleanup):
    await run_cleanup(after_days=31)

    assert list_stored_files(storage) == []


async def test_complete_document_is_kept(client, document, run_cleanup):
    await client.upload_page(document, 1)

    assert await run_cleanup(after_days=31) == 0


async def test_resumed_upload_is_kept(client, document, database, run_cleanup):
    await backdate_column(database, Document.last_attempt_at, days=31)
    await client.create_document(id=document["id"], pageCount=2)

    assert await run_cleanup() == 0


async def test_deleted_accounts_incomplete_document_is_deleted_at_once(client, run_cleanup):
    await client.api.delete("/me")

    assert await run_cleanup() == 1


async def test_job_that_outlives_the_cleanup_starts_again(client, document, run_cleanup):
    await run_cleanup(after_days=31)

    replay = await client.create_document(id=document["id"], pageCount=2)

    assert replay["uploadedPageIndexes"] == []


async def test_late_object_deletion_skips_the_restarted_upload(
    client, document, storage, run_cleanup
):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(storage, "delete_objects", raise_unavailable)
        with pytest.raises(ServiceUnavailableError):
            await run_cleanup(after_days=31)
    await client.upload_document(JPEG, OTHER_JPEG, id=document["id"])

    await run_cleanup()

    assert (await client.accountant.get(f"/documents/{document['id']}/files/0")).content == JPEG
    assert sorted(path.name for path in list_stored_files(storage)) == ["file", "file", "thumbnail"]
