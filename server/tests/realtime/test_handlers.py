import asyncio

import pytest
import socketio

from paperbark.auth.models import UserSession
from paperbark.core.rate_limits import CallerRateLimiter
from paperbark.realtime import handlers
from tests.support.api import build_message_body
from tests.support.database import backdate_column
from tests.support.sockets import SocketRefusedError


@pytest.mark.parametrize("token", [None, "invalid", "\ud83d", 42])
async def test_connection_without_a_valid_token_is_refused(connect_socket, api, token):
    with pytest.raises(SocketRefusedError) as refusal:
        await connect_socket(api.with_token(token))

    assert refusal.value.args[0]["code"] == "unauthenticated"


async def test_connection_with_an_api_key_is_refused(connect_socket, firm):
    with pytest.raises(SocketRefusedError, match="unauthenticated"):
        await connect_socket(firm.api)


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/auth/session", "unauthenticated"), ("/me", "account_deleted")]
)
async def test_connection_with_an_ended_session_is_refused(
    connect_socket, user, path, expected_code
):
    await user.api.delete(path)

    with pytest.raises(SocketRefusedError, match=expected_code):
        await connect_socket(user.api)


async def test_connection_from_an_unknown_origin_is_refused(connect_socket, user):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(user.api, headers={"Origin": "https://other.example.com"})


async def test_join_without_membership_gets_an_error(connect_socket, firm, user):
    socket = await connect_socket(user.api)

    acknowledgement = await socket.call_event("join", {"firmId": firm.id})

    assert acknowledgement["error"]["code"] == "membership_required"


async def test_send_is_acknowledged_with_the_stored_message(socket, client):
    acknowledgement = await socket.send_message(client.firm_id)

    assert await client.accountant.list_items("/messages") == [acknowledgement["message"]]


async def test_retry_over_rest_returns_the_message_sent_over_the_socket(socket, client):
    body = build_message_body()
    acknowledgement = await socket.send_message(client.firm_id, **body)

    assert await client.workspace.send_message(**body) == acknowledgement["message"]


async def test_messages_sent_without_waiting_keep_their_order(socket, client):
    texts = [str(index) for index in range(15)]

    await asyncio.gather(*(socket.send_message(client.firm_id, text) for text in texts))

    assert await client.accountant.list_values("/messages", "body") == texts


async def test_send_after_the_session_ended_gets_an_error(socket, client, database):
    await backdate_column(database, UserSession.expires_at, days=91)

    assert (await socket.send_message(client.firm_id))["error"]["code"] == "unauthenticated"


async def test_send_after_removal_gets_an_error(socket, client):
    await client.accountant.delete("/membership")

    assert (await socket.send_message(client.firm_id))["error"]["code"] == "membership_required"


@pytest.mark.parametrize("event", ["join", "message:send"])
@pytest.mark.parametrize("payload", [None, "text", {"firmId": 7}, ({}, {}), b"bytes"])
async def test_malformed_event_gets_an_error(socket, event, payload):
    assert (await socket.call_event(event, payload))["error"]["code"] == "validation_failed"


async def test_nul_and_lone_surrogate_are_sanitized(socket, client):
    acknowledgement = await socket.send_message(client.firm_id, "a\x00b\ud83d")

    assert acknowledgement["message"]["body"] == "ab\ufffd"


async def test_event_above_the_rate_limit_gets_an_error(app, socket, client, monkeypatch):
    monkeypatch.setattr(app.state.context, "socket_rate_limiter", CallerRateLimiter(1))
    await socket.send_message(client.firm_id)

    assert (await socket.send_message(client.firm_id))["error"]["code"] == "rate_limited"


async def test_unexpected_exception_gets_an_error(socket, client, monkeypatch):
    monkeypatch.setattr(handlers, "send_message", None)

    assert (await socket.send_message(client.firm_id))["error"]["code"] == "internal_error"
