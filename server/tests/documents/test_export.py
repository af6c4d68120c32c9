import codecs
import csv
import io
import zipfile

import httpx
import pytest

from paperbark.documents import export
from tests.support.api import get_error
from tests.support.files import JPEG, OTHER_JPEG
from tests.support.server import raise_unavailable


async def download_export(caller, **query):
    response = (await caller.get("/documents/export", **query)).raise_for_status()
    return zipfile.ZipFile(io.BytesIO(response.content))


def read_summary(archive):
    summary_text = archive.read("summary.csv").decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(summary_text, newline="")))


async def test_export_has_every_page_under_the_name_in_the_summary(client):
    await client.upload_document(JPEG, OTHER_JPEG, supplier="Tools; Hire")

    archive = await download_export(client.workspace)

    [row] = read_summary(archive)
    assert [archive.read(name) for name in row["Files"].split(" | ")] == [JPEG, OTHER_JPEG]


async def test_summary_keeps_commas_quotes_line_breaks_and_scripts(client):
    note = 'Lunch, "team"\n午餐'
    await client.upload_document(supplier="Phở 88", docDate="2026-07-01", total="18.4", note=note)

    [row] = read_summary(await download_export(client.workspace))

    expected = {"Date": "2026-07-01", "Supplier": "Phở 88", "Total": "18.40", "Note": note}
    assert {column: row[column] for column in expected} == expected


async def test_summary_has_one_byte_order_mark_for_excel(client):
    await client.upload_document()

    summary = (await download_export(client.workspace)).read("summary.csv")

    assert summary.rfind(codecs.BOM_UTF8) == 0


@pytest.mark.parametrize(
    "text", ["=A1", "+A1", "-A1", "@SUM(A1)", "\uff1dA1", "00123", "7-11", "1/2"]
)
async def test_text_that_resembles_a_formula_number_or_date_stays_text(client, text):
    request = await client.create_request(text)
    await client.upload_document(
        supplier=text, note=f"\t{text}", fileName=text, requestId=request["id"]
    )

    [row] = read_summary(await download_export(client.workspace))

    text_columns = ("Supplier", "Note", "Request", "Original file name")
    assert {row[column] for column in text_columns} == {f"'{text}"}


@pytest.mark.parametrize(
    ("business_number", "expected"),
    [("51824753556", "51 824 753 556"), ("004085616", "'004085616")],
)
async def test_business_number_stays_text(client, business_number, expected):
    await client.upload_document(supplierBusinessNumber=business_number)

    assert read_summary(await download_export(client.workspace))[0]["Supplier ABN"] == expected


async def test_refund_stays_a_number(client):
    await client.upload_document(total="-79.00")

    assert read_summary(await download_export(client.workspace))[0]["Total"] == "-79.00"


async def test_equal_documents_get_distinct_names_across_batches(client, monkeypatch):
    monkeypatch.setattr(export, "MAX_PAGE_SIZE", 2)
    for _ in range(3):
        await client.upload_document(supplier="Fuel", docDate="2026-07-01")

    archive = await download_export(client.workspace)

    assert archive.namelist() == [
        "0001 2026-07-01 Fuel.jpg",
        "0002 2026-07-01 Fuel.jpg",
        "0003 2026-07-01 Fuel.jpg",
        "summary.csv",
    ]


async def test_export_has_only_own_matching_documents(client, other_client):
    await client.upload_document(supplier="Included", category="invoice")
    await client.upload_document(category="receipt")
    await other_client.upload_document(category="invoice")

    archive = await download_export(client.accountant, category="invoice")

    assert [row["Supplier"] for row in read_summary(archive)] == ["Included"]


async def test_export_of_no_documents_has_only_the_summary(client):
    assert (await download_export(client.workspace)).namelist() == ["summary.csv"]


async def test_storage_outage_before_the_export_returns_503(client, storage, monkeypatch):
    monkeypatch.setattr(storage, "check_availability", raise_unavailable)

    response = await client.workspace.get("/documents/export")

    assert get_error(response) == (503, "service_unavailable")


async def test_storage_outage_during_the_export_aborts_the_download(client, storage, monkeypatch):
    await client.upload_document()
    monkeypatch.setattr(storage, "open_object", raise_unavailable)

    with pytest.raises(httpx.RemoteProtocolError):
        await client.workspace.get("/documents/export")
