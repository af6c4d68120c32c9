import pytest


@pytest.mark.parametrize(
    ("fields", "search"),
    [
        ({"supplier": "Northside Hardware"}, "HARDW"),
        ({"supplier": "Northside Hardware"}, " hardware  north "),
        ({"supplier": "Café Rouge"}, "cafe"),
        ({"supplier": "Cafe Rouge"}, "café"),
        ({"supplier": "Phở Đà Nẵng"}, "pho da nang"),
        ({"supplier": "金龙五金店"}, "五金"),
        ({"supplier": "Joe's Plumbing"}, "joe\u2019s"),
        ({"supplier": "Joe's Plumbing"}, "joes"),
        ({"supplier": "7-Eleven"}, "7\u2013Eleven"),
        ({"note": '12" blade'}, "12\u201d"),
        ({"note": "Van service"}, "service"),
        ({"note": "100% business"}, "100%"),
        ({"fileName": "toll_statement.pdf"}, "toll_"),
        ({"fileName": "a\\b/c.pdf"}, "a\\b/c"),
        ({"total": "1264.9"}, "1264.90"),
        ({"total": "1264.90"}, "$1,264.90"),
        ({"total": "1264.90"}, "$ 1,264"),
        ({"total": "12.50"}, "12,50"),
        ({"total": "1264.90"}, "1.264,90"),
        ({"total": "92.15"}, "AU$92.15"),
        ({"total": "20.00", "currency": "USD"}, "USD 20.00"),
        ({"total": "-79.00"}, "-$79"),
        ({"total": "-79.00"}, "$\u221279"),
        ({"supplier": "Coastal Fuel", "total": "92.15"}, "fuel 92"),
    ],
)
async def test_search_finds_the_document(client, fields, search):
    document = await client.upload_document(**fields)
    await client.upload_document(supplier="Unrelated", total="3.33")

    assert await client.workspace.list_values("/documents", "id", search=search) == [document["id"]]


@pytest.mark.parametrize("search", ["%", "_", "c_astal", "' OR 1=1 --"])
async def test_search_treats_sql_syntax_as_text(client, search):
    await client.upload_document(supplier="Coastal Fuel")

    assert await client.workspace.list_items("/documents", search=search) == []


async def test_search_requires_every_word(client):
    await client.upload_document(supplier="Coastal Fuel")

    assert await client.workspace.list_items("/documents", search="coastal tools") == []


async def test_search_ignores_ocr_text(client):
    await client.upload_document(ocrText="Diesel")

    assert await client.workspace.list_items("/documents", search="diesel") == []


@pytest.mark.parametrize("search", ["", " ", "\x00"])
async def test_blank_search_matches_everything(client, search):
    await client.upload_document()

    assert len(await client.workspace.list_items("/documents", search=search)) == 1


async def test_search_finds_text_that_is_too_long_for_the_index(client):
    # Distinct three-byte characters, so that PostgreSQL cannot compress the text.
    long_text = "".join(chr(0x4E00 + index * 19) for index in range(990))
    document = await client.upload_document(note=f"{long_text} ladder")
    await client.upload_document(note=f"{long_text} drill")

    document_ids = await client.workspace.list_values("/documents", "id", search="ladder")

    assert document_ids == [document["id"]]


async def test_search_results_continue_on_the_next_page(client):
    for supplier in ("Fuel 1", "Cafe", "Fuel 2", "Fuel 3"):
        await client.upload_document(supplier=supplier)

    pages = await client.workspace.list_pages("/documents", "supplier", search="fuel", limit=2)

    assert pages == [["Fuel 3", "Fuel 2"], ["Fuel 1"]]
