import asyncio

import pytest

from paperbark.auth.models import UserSession
from paperbark.realtime import publisher
from tests.support.database import backdate_column
from tests.support.server import raise_unavailable


async def test_message_from_the_firm_reaches_a_joined_socket(socket, client):
    message = await client.accountant.send_message()

    assert await socket.get_events() == [("message:new", message)]


async def test_own_message_reaches_a_second_session(accounts, connect_socket, client):
    second_session = await accounts.sign_in(client.email)
    socket = await connect_socket(second_session.api, client.firm_id)

    message = await client.workspace.send_message()

    assert await socket.get_events() == [("message:new", message)]


async def test_replayed_message_is_published_once(socket, client):
    message = await client.accountant.send_message()

    await client.accountant.send_message(id=message["id"])

    assert len(await socket.get_events()) == 1


async def test_read_position_is_published(connect_socket, client):
    await client.workspace.send_message()
    socket = await connect_socket(client.api, client.firm_id)

    await client.accountant.post("/messages/read", {"sequence": 1})

    [read_at] = await client.workspace.list_values("/messages", "readAt")
    position = {"firmId": client.firm_id, "readerRole": "accountant", "sequence": 1}
    assert await socket.get_events() == [("message:read", position | {"readAt": read_at})]


def build_request_event(request):
    return "request:changed", {"firmId": request["firmId"], "requestId": request["id"]}


async def test_request_creation_is_published(socket, client):
    request = await client.create_request()

    assert await socket.get_events() == [build_request_event(request)]


async def test_request_fulfilment_is_published(connect_socket, client):
    request = await client.create_request()
    socket = await connect_socket(client.api, client.firm_id)

    await client.upload_document(requestId=request["id"])

    assert await socket.get_events() == [build_request_event(request)]


async def test_request_reopening_is_published(connect_socket, client):
    request = await client.create_request()
    await client.upload_document(requestId=request["id"])
    socket = await connect_socket(client.api, client.firm_id)

    await client.accountant.patch(f"/requests/{request['id']}", {"status": "open"})

    assert await socket.get_events() == [build_request_event(request)]


async def test_invitation_arrives_without_a_join(connect_socket, firm, user):
    socket = await connect_socket(user.api)

    invitation = await firm.invite_client(user.email)

    event = ("invitation:changed", {"firmId": firm.id, "invitationId": invitation["id"]})
    assert await socket.get_events() == [event]


async def test_invitation_revocation_arrives_without_a_join(connect_socket, firm, user):
    invitation = await firm.invite_client(user.email)
    socket = await connect_socket(user.api)

    await firm.api.delete(f"/accountant/invitations/{invitation['id']}")

    event = ("invitation:changed", {"firmId": firm.id, "invitationId": invitation["id"]})
    assert await socket.get_events() == [event]


async def test_removal_is_the_only_firm_event_without_a_join(connect_socket, client):
    socket = await connect_socket(client.api)

    await client.accountant.send_message()
    await client.accountant.delete("/membership")

    assert await socket.get_events() == [("membership:removed", {"firmId": client.firm_id})]


async def test_second_client_of_the_firm_receives_nothing(socket, firm, other_client):
    await other_client.accountant.send_message()
    await other_client.workspace.post("/messages/read", {"sequence": 1})
    await other_client.create_request()
    await firm.invite_client(other_client.email)
    await other_client.accountant.delete("/membership")

    assert await socket.get_events() == []


async def test_event_for_a_client_without_sessions_is_not_broadcast(socket, other_client):
    await other_client.api.delete("/auth/session")

    await other_client.accountant.send_message()

    assert await socket.get_events() == []


async def test_removed_client_receives_nothing_after_the_notice(connect_socket, client):
    await client.workspace.send_message()
    socket = await connect_socket(client.api, client.firm_id)

    await client.accountant.delete("/membership")
    (await client.accountant.post("/messages/read", {"sequence": 1})).raise_for_status()

    assert [event for event, _ in await socket.get_events()] == ["membership:removed"]


@pytest.mark.parametrize("path", ["/auth/session", "/me"])
async def test_sign_out_and_deletion_disconnect_the_socket(socket, client, path):
    await client.api.delete(path)

    assert await socket.wait_for_disconnect() == "server disconnect"


@pytest.mark.parametrize("path", ["/auth/session", "/me"])
async def test_sign_out_and_deletion_end_delivery_even_if_the_disconnect_is_lost(
    app, connect_socket, firm, client, monkeypatch, path
):
    monkeypatch.setattr(app.state.context.socket_server, "disconnect", raise_unavailable)
    await client.workspace.send_message()
    socket = await connect_socket(client.api, client.firm_id)

    await client.api.delete(path)
    (await client.accountant.post("/messages/read", {"sequence": 1})).raise_for_status()
    await firm.invite_client(client.email)

    assert await socket.get_events() == []


async def test_session_expiry_ends_delivery(socket, client, database):
    await backdate_column(database, UserSession.expires_at, days=91)

    await client.accountant.send_message()

    assert await socket.get_events() == []


async def test_stalled_emit_does_not_fail_the_send(app, client, monkeypatch):
    monkeypatch.setattr(publisher, "EMIT_TIMEOUT_SECONDS", 0.01)
    socket_server = app.state.context.socket_server
    monkeypatch.setattr(socket_server, "emit", lambda *_, **__: asyncio.Event().wait())

    message = await client.accountant.send_message()

    assert await client.workspace.list_items("/messages") == [message]
