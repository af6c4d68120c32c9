import hashlib

import pytest

from tests.support.files import JPEG, OTHER_JPEG

FIELDS = {"supplier": "Café Rouge", "docDate": "2026-07-01", "total": "18.40"}
JPEG_SHA256 = hashlib.sha256(JPEG).hexdigest()


async def find_duplicate_ids(client, **query):
    return await client.workspace.list_values("/documents/duplicates", "id", **query)


@pytest.mark.parametrize(
    "query",
    [
        {"sha256": JPEG_SHA256},
        FIELDS,
        FIELDS | {"supplier": " CAFE  ROUGE", "total": "18.4"},
        FIELDS | {"sha256": JPEG_SHA256},
    ],
)
async def test_matching_document_is_listed_once(client, query):
    document = await client.upload_document(JPEG, **FIELDS)

    assert await find_duplicate_ids(client, **query) == [document["id"]]


@pytest.mark.parametrize(
    "query",
    [
        {},
        {"sha256": hashlib.sha256(OTHER_JPEG).hexdigest()},
        {"docDate": "2026-07-01", "total": "18.40"},
        FIELDS | {"supplier": "Café Noir"},
        FIELDS | {"docDate": "2026-07-02"},
        FIELDS | {"total": "18.41"},
    ],
)
async def test_partial_match_is_not_a_duplicate(client, query):
    await client.upload_document(JPEG, OTHER_JPEG, **FIELDS)

    assert await find_duplicate_ids(client, **query) == []


async def test_another_clients_document_is_not_a_duplicate(client, other_client):
    await other_client.upload_document(JPEG, **FIELDS)

    assert await find_duplicate_ids(client, sha256=JPEG_SHA256, **FIELDS) == []
