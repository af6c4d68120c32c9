import asyncio

import pytest

from tests.support.api import build_message_body, get_error, get_invalid_fields


async def get_unread_count(client):
    [unread_count] = await client.api.list_values("/memberships", "unreadMessageCount")
    return unread_count


async def test_both_sides_read_the_same_thread(client):
    messages = [await client.workspace.send_message(), await client.accountant.send_message()]

    assert [message["senderRole"] for message in messages] == ["client", "accountant"]
    assert await client.workspace.list_items("/messages") == messages
    assert await client.accountant.list_items("/messages") == messages


async def test_fifty_concurrent_sends_get_consecutive_sequences(client):
    senders = [client.workspace, client.accountant] * 25

    messages = await asyncio.gather(*(sender.send_message() for sender in senders))

    assert sorted(message["sequence"] for message in messages) == list(range(1, 51))


async def test_concurrent_replays_store_one_message(client):
    body = build_message_body()

    replays = await asyncio.gather(*(client.workspace.send_message(**body) for _ in range(6)))

    assert replays == await client.workspace.list_items("/messages") * 6


async def test_replay_uses_no_sequence_number(client):
    body = build_message_body()

    await asyncio.gather(*(client.workspace.send_message(**body) for _ in range(6)))

    assert (await client.workspace.send_message())["sequence"] == 2


async def test_equal_text_with_a_new_id_is_a_second_message(client):
    await client.workspace.send_message("Thanks")
    await client.workspace.send_message("Thanks")

    assert await client.workspace.list_values("/messages", "body") == ["Thanks", "Thanks"]


async def test_id_of_another_clients_message_returns_404(client, other_client):
    message = await client.workspace.send_message()

    response = await other_client.workspace.post("/messages", build_message_body(id=message["id"]))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("text", ["", " \n\t\u3000", "\x00", pytest.param("a" * 2001, id="long")])
async def test_empty_or_long_body_returns_422(client, text):
    response = await client.workspace.post("/messages", build_message_body(text))

    assert get_invalid_fields(response) == ["body"]


async def test_body_limit_counts_code_points(client):
    assert (await client.workspace.send_message("🧾" * 2000))["body"] == "🧾" * 2000


async def test_attached_document_is_embedded(client):
    document = await client.upload_document(supplier="Fuel", total="148.50", docDate="2026-07-01")

    preview = (await client.workspace.send_message(documentId=document["id"]))["document"]

    assert preview["total"] == "148.50"
    assert preview == {field: document[field] for field in preview}


async def test_attached_document_with_the_last_possible_date_keeps_the_thread_readable(client):
    document = await client.upload_document(docDate="9999-12-31")

    await client.workspace.post("/messages", build_message_body(documentId=document["id"]))

    assert await client.accountant.list_values("/messages", "documentId") == [document["id"]]


async def test_another_clients_document_cannot_be_attached(client, other_client):
    body = build_message_body(documentId=(await other_client.upload_document())["id"])

    assert get_error(await client.workspace.post("/messages", body)) == (404, "not_found")


async def test_incomplete_document_cannot_be_attached(client):
    body = build_message_body(documentId=(await client.create_document())["id"])

    assert get_error(await client.workspace.post("/messages", body)) == (404, "not_found")


async def test_firm_cannot_message_a_removed_client(client):
    await client.accountant.delete("/membership")

    response = await client.accountant.post("/messages", build_message_body())

    assert get_error(response) == (403, "membership_required")


async def test_reading_marks_the_other_sides_messages_up_to_the_sequence(client):
    for sender in (client.accountant, client.workspace, client.accountant):
        await sender.send_message()

    await client.workspace.post("/messages/read", {"sequence": 2})

    read_times = await client.workspace.list_values("/messages", "readAt")
    assert [read_at is not None for read_at in read_times] == [True, False, False]


async def test_unread_count_has_only_unread_messages_from_the_firm(client):
    for sender in (client.accountant, client.workspace, client.accountant, client.accountant):
        await sender.send_message()

    await client.workspace.post("/messages/read", {"sequence": 1})

    assert await get_unread_count(client) == 2


async def test_read_position_never_moves_back(client):
    await client.accountant.send_message()
    await client.workspace.post("/messages/read", {"sequence": 1})

    await client.workspace.post("/messages/read", {"sequence": 0})

    assert await get_unread_count(client) == 0


async def test_reading_ahead_does_not_mark_later_messages(client):
    await client.accountant.send_message()
    await client.workspace.post("/messages/read", {"sequence": 99})

    await client.accountant.send_message()

    assert await get_unread_count(client) == 1
