from datetime import UTC, datetime

import pytest
from sqlalchemy import func, update

from paperbark.documents import page_upload
from paperbark.documents.models import Document
from tests.support.api import get_invalid_fields
from tests.support.database import record_statements


async def list_suppliers(client, **query):
    return await client.workspace.list_values("/documents", "supplier", **query)


async def test_list_pages_newest_first(client):
    for supplier in "ABCDE":
        await client.upload_document(supplier=supplier)

    pages = await client.workspace.list_pages("/documents", "supplier", limit=2)

    assert pages == [["E", "D"], ["C", "B"], ["A"]]


async def test_order_follows_completion_and_not_creation(client):
    slow_document = await client.create_document(supplier="Slow")
    await client.upload_document(supplier="Fast")
    await client.upload_page(slow_document)

    assert await list_suppliers(client) == ["Slow", "Fast"]


async def test_equal_upload_times_are_paged_by_id(client, database):
    document_ids = [(await client.upload_document())["id"] for _ in range(3)]
    await database.execute(update(Document).values(uploaded_at=func.now()))

    pages = await client.workspace.list_pages("/documents", "id", limit=1)

    assert pages == [[document_id] for document_id in sorted(document_ids, reverse=True)]


@pytest.mark.parametrize(
    ("field", "value"), [("cursor", "not-a-cursor"), ("cursor", "é"), ("limit", 0), ("limit", 101)]
)
async def test_invalid_paging_parameter_returns_422(client, field, value):
    assert get_invalid_fields(await client.workspace.get("/documents", **{field: value})) == [field]


async def test_list_omits_ocr_text(client):
    await client.upload_document(ocrText="TOTAL 10.00")

    [document] = await client.workspace.list_items("/documents")

    assert "ocrText" not in document


async def test_list_takes_one_access_query_and_one_data_query(client, database):
    for _ in range(3):
        await client.upload_document(requestId=(await client.create_request())["id"])

    with record_statements(database) as statements:
        await client.workspace.list_items("/documents")

    assert len(statements) == 2


async def test_list_filters_by_category(client):
    await client.upload_document(supplier="Invoiced", category="invoice")
    await client.upload_document(category="receipt")

    assert await list_suppliers(client, category="invoice") == ["Invoiced"]


async def test_list_filters_by_request(client):
    request = await client.create_request("Tolls")
    await client.upload_document(requestId=request["id"])
    await client.upload_document()

    titles = await client.workspace.list_values(
        "/documents", "requestTitle", requestId=request["id"]
    )

    assert titles == ["Tolls"]


async def test_period_includes_its_first_and_last_day(client):
    for doc_date in ("2026-06-30", "2026-07-01", "2026-09-30", "2026-10-01"):
        await client.upload_document(supplier=doc_date, docDate=doc_date)

    suppliers = await list_suppliers(client, dateFrom="2026-07-01", dateTo="2026-09-30")

    assert suppliers == ["2026-09-30", "2026-07-01"]


async def test_period_uses_the_sydney_upload_date_without_a_document_date(client, monkeypatch):
    sydney_first_of_july = datetime(2026, 6, 30, 14, 30, tzinfo=UTC)
    monkeypatch.setattr(page_upload, "get_current_time", lambda: sydney_first_of_july)
    await client.upload_document(supplier="Undated")

    assert await list_suppliers(client, dateFrom="2026-07-01", dateTo="2026-07-01") == ["Undated"]


async def test_summary_adds_totals_per_currency(client):
    await client.upload_document(total="110.10", gstAmount="10.01")
    await client.upload_document(total="-11.00", gstAmount="-1.00")
    await client.upload_document(total="29.00", currency="USD")
    await client.upload_document(currency="NZD")

    assert await client.workspace.get_json("/documents/summary") == {
        "count": 4,
        "totals": [
            {"currency": "AUD", "total": "99.10", "gstAmount": "9.01"},
            {"currency": "USD", "total": "29.00", "gstAmount": "0.00"},
        ],
    }


async def test_summary_counts_only_own_uploaded_matches(client, other_client):
    await client.upload_document(supplier="Coastal Fuel")
    await client.upload_document(supplier="Ironbark Tools")
    await client.create_document(supplier="Coastal Fuel")
    await other_client.upload_document(supplier="Coastal Fuel")

    assert (await client.workspace.get_json("/documents/summary", search="fuel"))["count"] == 1
