"""Requests go to the first process, and remote_socket is connected to the second."""

from tests.integration.support.events import list_payloads, wait_for_payloads, wait_for_subscription


async def test_posted_message_reaches_socket_on_other_process(client, remote_socket):
    message = await client.accountant.send_message()

    assert await wait_for_payloads(remote_socket, "message:new") == [message]


async def test_emitted_message_reaches_socket_on_other_process(client, socket, remote_socket):
    acknowledgement = await socket.send_message(client.firm_id)

    assert await wait_for_payloads(remote_socket, "message:new") == [acknowledgement["message"]]


async def test_removal_is_announced_on_other_process(client, remote_socket):
    await client.accountant.delete("/membership")

    payloads = await wait_for_payloads(remote_socket, "membership:removed")
    assert payloads == [{"firmId": client.firm_id}]


async def test_read_position_reaches_socket_on_other_process(client, remote_socket):
    await client.workspace.send_message()

    await client.accountant.post("/messages/read", {"sequence": 1})

    [payload] = await wait_for_payloads(remote_socket, "message:read")
    assert payload["sequence"] == 1


async def test_removal_ends_delivery_on_other_process(accounts, client, remote_socket):
    await client.workspace.send_message()
    await client.accountant.delete("/membership")

    # A firm cannot message a removed client, but it can still read the thread.
    (await client.accountant.post("/messages/read", {"sequence": 1})).raise_for_status()
    await wait_for_subscription(remote_socket, accounts, client)

    assert await list_payloads(remote_socket, "message:read") == []


async def test_removal_ends_sending_on_other_process(client, remote_socket):
    await client.accountant.delete("/membership")

    acknowledgement = await remote_socket.send_message(client.firm_id)

    assert acknowledgement["error"]["code"] == "membership_required"


async def test_sign_out_disconnects_socket_on_other_process(client, remote_socket):
    await client.api.delete("/auth/session")

    assert await remote_socket.wait_for_disconnect() == "server disconnect"


async def test_socket_on_same_process_receives_message_during_redis_outage(
    services, client, socket
):
    async with services.stop_service("redis"):
        message = await client.accountant.send_message()

    assert await list_payloads(socket, "message:new") == [message]


async def test_event_after_redis_outage_reveals_missed_message(
    services, accounts, client, remote_socket
):
    async with services.stop_service("redis"):
        missed_message = await client.accountant.send_message()
    await wait_for_subscription(remote_socket, accounts, client)

    await client.accountant.send_message()
    [delivered_message] = await wait_for_payloads(remote_socket, "message:new")
    # The app makes this request when it sees a gap in the sequence.
    fetched_messages = await client.workspace.list_items("/messages", afterSequence=0)

    assert delivered_message["sequence"] == 2
    assert fetched_messages == [missed_message, delivered_message]
