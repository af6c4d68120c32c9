"""Handles Socket.IO connections and the events that clients emit."""

import logging
from typing import Any

from pydantic import ValidationError
from socketio import exceptions as socket_exceptions

from paperbark.auth.access import require_active_membership, require_active_session
from paperbark.auth.service import record_socket_id
from paperbark.auth.tokens import SessionClaims, decode_session_token
from paperbark.core.context import AppContext
from paperbark.core.errors import (
    ApiError,
    ErrorResponse,
    InternalError,
    UnauthenticatedError,
    parse_input,
)
from paperbark.messages.models import SenderRole
from paperbark.messages.service import send_message
from paperbark.realtime.publisher import get_room_name
from paperbark.realtime.schemas import (
    JoinAcknowledgement,
    JoinPayload,
    MessageSendAcknowledgement,
    MessageSendPayload,
    SocketAuth,
)

logger = logging.getLogger(__name__)


def register_socket_handlers(context: AppContext) -> None:
    """Each handler catches every exception, because one that raises sends no acknowledgement."""
    server = context.socket_server

    async def handle_connect(socket_id: str, _environ: object, auth: object) -> None:
        try:
            claims = decode_session_token(context.settings, _parse_token(auth))
            context.socket_rate_limiter.record_call(claims.user_id)
            await require_active_session(context.database, claims)
            await record_socket_id(context, claims.session_id, socket_id)
            await server.save_session(socket_id, {"claims": claims})
            await server.enter_room(socket_id, get_room_name(claims.session_id))
        except Exception as error:
            response = _create_error_response(error)
            raise socket_exceptions.ConnectionRefusedError(
                response.code, response.model_dump(mode="json")
            ) from error

    async def identify_sender(socket_id: str) -> SessionClaims:
        claims: SessionClaims = (await server.get_session(socket_id))["claims"]
        context.socket_rate_limiter.record_call(claims.user_id)
        return claims

    async def handle_join(socket_id: str, data: object = None, *_: object) -> dict[str, Any]:
        acknowledgement = JoinAcknowledgement()
        try:
            claims = await identify_sender(socket_id)
            payload = parse_input(JoinPayload, data)
            membership_id = await require_active_membership(
                context.database, claims, payload.firm_id
            )
            await server.enter_room(socket_id, get_room_name(claims.session_id, membership_id))
        except Exception as error:
            acknowledgement.error = _create_error_response(error)
        return acknowledgement.model_dump(mode="json")

    async def handle_message_send(
        socket_id: str, data: object = None, *_: object
    ) -> dict[str, Any]:
        acknowledgement = MessageSendAcknowledgement()
        try:
            claims = await identify_sender(socket_id)
            payload = parse_input(MessageSendPayload, data)
            membership_id = await require_active_membership(
                context.database, claims, payload.firm_id
            )
            acknowledgement.message = await send_message(
                context, membership_id, SenderRole.CLIENT, payload
            )
        except Exception as error:
            acknowledgement.error = _create_error_response(error)
        return acknowledgement.model_dump(mode="json")

    server.on("connect", handle_connect)
    server.on("join", handle_join)
    server.on("message:send", handle_message_send)


def _parse_token(auth: object) -> str:
    try:
        return SocketAuth.model_validate(auth).token
    except ValidationError as error:
        raise UnauthenticatedError("auth.token must be a session token") from error


def _create_error_response(error: Exception) -> ErrorResponse:
    if isinstance(error, ApiError):
        return error.to_response()
    logger.error("Unhandled exception in a socket handler", exc_info=error)
    return InternalError().to_response()
