"""Sends events to sockets, after the transaction that caused them has committed.

Room names contain the session id, and each event reads its recipients from PostgreSQL. Sign-out,
expiry, removal and deletion therefore end delivery on every process, even while Redis is down.
"""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import Select, func, select

from paperbark.auth.models import UserSession
from paperbark.core.context import AppContext
from paperbark.core.errors import ServiceUnavailableError
from paperbark.core.schemas import ApiModel
from paperbark.memberships.models import Membership, MembershipStatus
from paperbark.realtime.schemas import ServerEvent
from paperbark.users.models import User

logger = logging.getLogger(__name__)

EMIT_TIMEOUT_SECONDS = 2

_SELECT_ACTIVE_SESSION_IDS = select(UserSession.id).where(UserSession.expires_at > func.now())


def get_room_name(session_id: UUID, membership_id: UUID | None = None) -> str:
    session_room = f"session:{session_id}"
    return f"{session_room}:membership:{membership_id}" if membership_id else session_room


async def publish_to_user(
    context: AppContext, email: str | None, event: ServerEvent, payload: ApiModel
) -> None:
    """Send to every socket of the user with this address. A deleted user's address is None."""
    if email is not None:
        recipients = _SELECT_ACTIVE_SESSION_IDS.join(User).where(User.email == email)
        await _emit_event(context, recipients, None, event, payload)


async def publish_to_membership(
    context: AppContext, membership_id: UUID, event: ServerEvent, payload: ApiModel
) -> None:
    """Send to the sockets that joined the membership, provided that it is still active."""
    recipients = _SELECT_ACTIVE_SESSION_IDS.join(
        Membership, Membership.user_id == UserSession.user_id
    ).where(Membership.id == membership_id, Membership.status == MembershipStatus.ACTIVE)
    await _emit_event(context, recipients, membership_id, event, payload)


async def disconnect_sockets(context: AppContext, socket_ids: Iterable[str | None]) -> None:
    """Close the sockets of deleted sessions, which prompts each app to check its session."""
    with _tolerate_delivery_failure():
        for socket_id in filter(None, socket_ids):
            async with asyncio.timeout(EMIT_TIMEOUT_SECONDS):
                await context.socket_server.disconnect(socket_id)


async def _emit_event(
    context: AppContext,
    recipients: Select[UUID],
    membership_id: UUID | None,
    event: ServerEvent,
    payload: ApiModel,
) -> None:
    with _tolerate_delivery_failure():
        session_ids = (await context.database.execute(recipients)).scalars()
        rooms = [get_room_name(session_id, membership_id) for session_id in session_ids]
        # python-socketio treats an empty list as a broadcast to every socket.
        if rooms:
            async with asyncio.timeout(EMIT_TIMEOUT_SECONDS):
                await context.socket_server.emit(event, payload.model_dump(mode="json"), to=rooms)


@contextmanager
def _tolerate_delivery_failure() -> Iterator[None]:
    """The write is committed, so its caller must not see a failure. The app refetches."""
    try:
        yield
    except (TimeoutError, ServiceUnavailableError):
        logger.warning("Socket delivery failed", exc_info=True)
