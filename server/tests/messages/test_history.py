import pytest


@pytest.fixture(autouse=True)
async def send_five_messages(client):
    for _ in range(5):
        await client.workspace.send_message()


async def test_cursor_pages_from_the_newest_page_to_older_messages(client):
    pages = await client.workspace.list_pages("/messages", "sequence", limit=2)

    assert pages == [[4, 5], [2, 3], [1]]


async def test_cursor_pages_forward_from_after_sequence(client):
    pages = await client.workspace.list_pages("/messages", "sequence", limit=2, afterSequence=0)

    assert pages == [[1, 2], [3, 4], [5]]


async def test_empty_catch_up_still_reports_the_positions(client):
    await client.accountant.post("/messages/read", {"sequence": 3})

    assert await client.workspace.get_json("/messages", afterSequence=5) == {
        "items": [],
        "nextCursor": None,
        "latestSequence": 5,
        "clientReadSequence": 0,
        "accountantReadSequence": 3,
    }
