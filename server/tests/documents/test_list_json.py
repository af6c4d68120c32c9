"""PostgreSQL serialises the client's list, so these tests compare it with the response model."""

from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import select, update

from paperbark.documents.listing import list_documents
from paperbark.documents.models import Document
from paperbark.documents.schemas import DocumentListQuery
from paperbark.memberships.models import Membership


@pytest.fixture
def serialize_model_page(app, database):
    async def _serialize_model_page(**query):
        membership_id = (await database.execute(select(Membership.id))).scalar_one()
        page = await list_documents(app.state.context, membership_id, DocumentListQuery(**query))
        return page.model_dump_json()

    return _serialize_model_page


@pytest.mark.parametrize(
    "values",
    [
        pytest.param({"supplier": None, "total": None, "thumbnail_key": None}, id="nulls"),
        pytest.param({"note": 'Phở "24" \\ </a>\n\t\x08\x1f\x7f\u2028 发票 🧾'}, id="escapes"),
        pytest.param({"total": Decimal("-999999999999999.90"), "gst_amount": 0}, id="money"),
        pytest.param({"doc_date": date.min, "retain_until": date.max}, id="date-limits"),
        pytest.param({"doc_date": date(26, 7, 1)}, id="two-digit-year"),
        pytest.param({"created_at": datetime(2026, 7, 1, 23, tzinfo=UTC)}, id="whole-second"),
        pytest.param({"created_at": datetime(2026, 7, 1, 0, 0, 0, 1200, UTC)}, id="microseconds"),
        pytest.param({"page_count": 2, "uploaded_page_indexes": [0, 1]}, id="array"),
    ],
)
async def test_item_equals_the_models_json(client, database, serialize_model_page, values):
    await client.upload_document(requestId=(await client.create_request())["id"])
    await database.execute(update(Document).values(values))

    response = await client.workspace.get("/documents")

    assert response.text == await serialize_model_page()


@pytest.mark.parametrize("document_count", [0, 2, 3])
async def test_page_equals_the_models_json(client, serialize_model_page, document_count):
    for _ in range(document_count):
        await client.upload_document()

    response = await client.workspace.get("/documents", limit=2)

    assert response.text == await serialize_model_page(limit=2)
