"""Socket.IO event names and payloads. The payloads are published in the OpenAPI document."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from paperbark.core.errors import ErrorResponse
from paperbark.core.schemas import ApiModel, Sanitized
from paperbark.messages.models import SenderRole
from paperbark.messages.schemas import MessageCreate, MessageResponse


class ServerEvent(StrEnum):
    MESSAGE_NEW = "message:new"
    MESSAGE_READ = "message:read"
    REQUEST_CHANGED = "request:changed"
    INVITATION_CHANGED = "invitation:changed"
    MEMBERSHIP_REMOVED = "membership:removed"


class SocketAuth(ApiModel):
    """The `auth` of a connection. A refusal has an ErrorResponse as its `data`."""

    token: Annotated[str, Sanitized]


class JoinPayload(ApiModel):
    """`join`, from the client."""

    firm_id: UUID


class JoinAcknowledgement(ApiModel):
    error: ErrorResponse | None = None


class MessageSendPayload(MessageCreate):
    """`message:send`, from the client."""

    firm_id: UUID


class MessageSendAcknowledgement(ApiModel):
    """Exactly one field is not null."""

    message: MessageResponse | None = None
    error: ErrorResponse | None = None


class MessageReadEvent(ApiModel):
    """`message:read`: readerRole has read the thread up to and including sequence."""

    firm_id: UUID
    reader_role: SenderRole
    sequence: int
    read_at: datetime


class RequestChangedEvent(ApiModel):
    """`request:changed`: a request was created or edited, or received a document."""

    firm_id: UUID
    request_id: UUID


class InvitationChangedEvent(ApiModel):
    """`invitation:changed`, delivered without a `join`."""

    firm_id: UUID
    invitation_id: UUID


class MembershipRemovedEvent(ApiModel):
    """`membership:removed`, delivered without a `join`."""

    firm_id: UUID


CLIENT_PAYLOAD_TYPES = (SocketAuth, JoinPayload, MessageSendPayload)
SERVER_PAYLOAD_TYPES = (
    JoinAcknowledgement,
    MessageSendAcknowledgement,
    MessageResponse,
    MessageReadEvent,
    RequestChangedEvent,
    InvitationChangedEvent,
    MembershipRemovedEvent,
)
