"""Reads a message thread."""

from typing import Literal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, cast, func, select

from paperbark.core.context import AppContext
from paperbark.core.database import build_json_object, select_fields
from paperbark.core.pagination import decode_cursor, encode_cursor
from paperbark.documents.models import Document
from paperbark.memberships.models import Membership
from paperbark.messages.models import Message
from paperbark.messages.schemas import (
    MessageListQuery,
    MessageListResponse,
    MessageResponse,
    SequenceNumber,
    ThreadPositions,
)

_Position = tuple[Literal["before", "after"], SequenceNumber]
_POSITION_ADAPTER: TypeAdapter[_Position] = TypeAdapter(_Position)

_ATTACHED_DOCUMENT = select(
    build_json_object(
        id=Document.id,
        supplier=Document.supplier,
        file_name=Document.file_name,
        category=Document.category,
        # asyncpg stores the first and last possible dates as infinity, for which this is NULL.
        doc_date=func.to_char(Document.doc_date, "YYYY-MM-DD"),
        # A JSON number would be parsed as a float.
        total=cast(Document.total, Text),
        currency=Document.currency,
        mime_type=Document.mime_type,
        has_thumbnail=Document.thumbnail_key.is_not(None),
    )
).where(Document.id == Message.document_id)

SELECT_MESSAGES = select_fields(
    Message.id,
    Membership.firm_id,
    Membership.user_id,
    Message.sequence,
    Message.sender_role,
    Message.body,
    Message.document_id,
    _ATTACHED_DOCUMENT.label("document"),
    Message.sent_at,
    Message.read_at,
    Message.retain_until,
).join_from(Message, Membership)


async def list_messages(
    context: AppContext, membership_id: UUID, query: MessageListQuery
) -> MessageListResponse:
    [positions] = await context.database.fetch_all(
        ThreadPositions,
        select(
            Membership.latest_sequence,
            Membership.client_read_sequence,
            Membership.accountant_read_sequence,
        ).where(Membership.id == membership_id),
    )
    direction, sequence = _get_start_position(query, positions.latest_sequence)
    # The upper bound keeps the items consistent with latest_sequence during concurrent sends.
    statement = SELECT_MESSAGES.where(
        Message.membership_id == membership_id, Message.sequence <= positions.latest_sequence
    ).limit(query.limit + 1)
    if direction == "after":
        statement = statement.where(Message.sequence > sequence).order_by(Message.sequence)
    else:
        statement = statement.where(Message.sequence < sequence).order_by(Message.sequence.desc())

    messages = await context.database.fetch_all(MessageResponse, statement)
    next_cursor = None
    if len(messages) > query.limit:
        messages.pop()
        next_cursor = encode_cursor(_POSITION_ADAPTER, (direction, messages[-1].sequence))
    messages.sort(key=lambda message: message.sequence)
    return MessageListResponse(items=messages, next_cursor=next_cursor, **dict(positions))


def _get_start_position(query: MessageListQuery, latest_sequence: int) -> _Position:
    if query.cursor:
        return decode_cursor(_POSITION_ADAPTER, query.cursor)
    if query.after_sequence is not None:
        return ("after", query.after_sequence)
    return ("before", latest_sequence + 1)
