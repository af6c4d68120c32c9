"""Fails one user's uploads on demand, to exercise the app's upload queue."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from paperbark.auth.tokens import decode_session_token
from paperbark.core.context import AppContext
from paperbark.core.error_handlers import render_api_error
from paperbark.core.errors import ApiError, InternalError
from paperbark.users.service import get_user

_UPLOAD_PATH_PATTERN = re.compile(r"/firms/[^/]+/documents(/[^/]+/files)?")


class FaultMode(StrEnum):
    # Responds with 500 and stores nothing.
    SERVER_ERROR = auto()
    # Never responds and stores nothing.
    TIMEOUT = auto()
    # Commits the request, then closes the connection before the response body.
    DROP_RESPONSE = auto()


@dataclass
class UploadFault:
    mode: FaultMode
    remaining_count: int


class UploadFaultMiddleware:
    def __init__(
        self, app: ASGIApp, context: AppContext, faults_by_email: dict[str, UploadFault]
    ) -> None:
        self._app = app
        self._context = context
        self._faults_by_email = faults_by_email

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_headers_only(message: Message) -> None:
            # uvicorn closes the connection when an application leaves a response unfinished.
            if message["type"] == "http.response.start":
                await send(message)

        match await self._take_fault_mode(scope):
            case None:
                await self._app(scope, receive, send)
            case FaultMode.SERVER_ERROR:
                while (await receive()).get("more_body"):
                    pass
                await render_api_error(InternalError())(scope, receive, send)
            case FaultMode.TIMEOUT:
                while (await receive())["type"] != "http.disconnect":
                    pass
            case FaultMode.DROP_RESPONSE:
                await self._app(scope, receive, send_headers_only)

    async def _take_fault_mode(self, scope: Scope) -> FaultMode | None:
        is_upload = scope.get("method") == "POST" and _UPLOAD_PATH_PATTERN.fullmatch(scope["path"])
        if not (is_upload and self._faults_by_email):
            return None
        fault = self._faults_by_email.get(await self._get_caller_email(scope))
        if fault is None or fault.remaining_count == 0:
            return None
        fault.remaining_count -= 1
        return fault.mode

    async def _get_caller_email(self, scope: Scope) -> str:
        token = Headers(scope=scope).get("authorization", "").removeprefix("Bearer ")
        try:
            claims = decode_session_token(self._context.settings, token)
            return (await get_user(self._context, claims.user_id)).email
        except ApiError:
            return ""
