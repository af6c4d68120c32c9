import asyncio
import json

import pytest

from tests.support.api import build_document_body, get_error, get_invalid_fields
from tests.support.database import dump_tables

TEXT_LIMITS = [("supplier", 200), ("note", 1000), ("fileName", 255), ("ocrText", 100_000)]


async def test_firm_receives_every_field_as_sent(client):
    fields = {
        "category": "invoice",
        "supplier": "Phở Sài Gòn",
        "supplierBusinessNumber": "51824753556",
        "docDate": "2026-07-01",
        "total": "148.50",
        "gstAmount": "13.50",
        "currency": "NZD",
        "note": "Line one\nLine two",
        "fileName": 'Reçu 收据 #4 100% "final".PDF',
        "ocrText": "TOTAL 148.50",
    }

    await client.upload_document(**fields)

    [document] = await client.accountant.list_items("/documents")
    assert {field: document[field] for field in fields} == fields


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("total", "12", "12.00"),
        ("total", "10000", "10000.00"),
        ("total", "0", "0.00"),
        ("total", "-79.5", "-79.50"),
        ("total", "", None),
        ("docDate", "", None),
        ("supplier", "  ", None),
        ("supplier", "Coastal\x00 Fuel", "Coastal Fuel"),
        ("currency", None, "AUD"),
        ("currency", "usd", "USD"),
        ("supplierBusinessNumber", "51 824 753 557", "51824753557"),
    ],
)
async def test_metadata_is_normalised_and_not_refused(client, field, value, expected):
    assert (await client.create_document(**{field: value}))[field] == expected


async def test_lone_surrogate_is_replaced(client):
    content = json.dumps(build_document_body(supplier="Cafe \ud83d"))
    headers = {"Content-Type": "application/json"}

    response = await client.workspace.request("POST", "/documents", headers, content=content)

    assert response.json()["supplier"] == "Cafe \ufffd"


@pytest.mark.parametrize(("field", "max_length"), TEXT_LIMITS)
async def test_text_limit_counts_code_points(client, field, max_length):
    document = await client.upload_document(**{field: "🧾" * max_length})

    detail = await client.workspace.get_json(f"/documents/{document['id']}")

    assert len(detail[field]) == max_length


@pytest.mark.parametrize(("field", "max_length"), TEXT_LIMITS)
async def test_text_above_its_limit_returns_422(client, field, max_length):
    body = build_document_body(**{field: "a" * (max_length + 1)})

    assert get_invalid_fields(await client.workspace.post("/documents", body)) == [field]


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"pageCount": 0}, "pageCount"),
        ({"pageCount": 21}, "pageCount"),
        ({"pageCount": 2, "mimeType": "application/pdf"}, "pageCount"),
        ({"total": "1.234"}, "total"),
        ({"total": "NaN"}, "total"),
        ({"total": "1e30"}, "total"),
        ({"docDate": "2026-02-30"}, "docDate"),
    ],
)
async def test_invalid_field_returns_422(client, fields, invalid_field):
    response = await client.workspace.post("/documents", build_document_body(**fields))

    assert get_invalid_fields(response) == [invalid_field]


async def test_concurrent_creates_return_one_document(client):
    body = build_document_body(ocrText="TOTAL 10.00")

    documents = await asyncio.gather(*(client.create_document(**body) for _ in range(10)))

    assert documents == [documents[0]] * 10


async def test_replay_reports_the_pages_already_stored(client):
    document = await client.create_document(pageCount=3)
    await client.upload_page(document, 2)
    await client.upload_page(document, 0)

    replay = await client.create_document(id=document["id"], pageCount=3)

    assert (replay["uploadState"], replay["uploadedPageIndexes"]) == ("uploading", [0, 2])


async def test_id_of_another_clients_document_returns_404(client, other_client):
    document = await client.upload_document()

    response = await other_client.workspace.post(
        "/documents", build_document_body(id=document["id"])
    )

    assert get_error(response) == (404, "not_found")


async def test_ocr_text_is_encrypted_in_the_database(client, database):
    await client.upload_document(ocrText="PRESCRIPTION 4417")

    assert "PRESCRIPTION" not in await dump_tables(database)
