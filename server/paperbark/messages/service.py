"""Writes to a message thread, for REST and Socket.IO alike."""

from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from paperbark.core.context import AppContext
from paperbark.core.dates import get_current_time
from paperbark.core.errors import NotFoundError
from paperbark.documents.models import Document
from paperbark.documents.queries import is_uploaded_in
from paperbark.memberships.models import Membership
from paperbark.memberships.service import lock_active_membership, lock_membership
from paperbark.messages.history import SELECT_MESSAGES
from paperbark.messages.models import Message, SenderRole
from paperbark.messages.schemas import MessageCreate, MessageResponse
from paperbark.realtime.publisher import publish_to_membership
from paperbark.realtime.schemas import MessageReadEvent, ServerEvent
from paperbark.retention.policy import calculate_retain_until

_READ_SEQUENCE_ATTRIBUTES = {
    SenderRole.CLIENT: Membership.client_read_sequence.key,
    SenderRole.ACCOUNTANT: Membership.accountant_read_sequence.key,
}


async def send_message(
    context: AppContext, membership_id: UUID, sender_role: SenderRole, body: MessageCreate
) -> MessageResponse:
    async with context.database.begin() as session:
        # The row lock makes sequences gapless and commits them in order.
        membership = await lock_active_membership(session, membership_id)
        if body.document_id is not None:
            await _require_uploaded_document(session, membership_id, body.document_id)
        is_new = await _insert_message(session, membership, sender_role, body)
        statement = SELECT_MESSAGES.where(
            Message.id == body.id,
            Message.membership_id == membership_id,
            Message.sender_role == sender_role,
        )
        row = (await session.execute(statement)).mappings().first()

    if row is None:
        # The id belongs to a message of another sender.
        raise NotFoundError("Message")
    message = MessageResponse.model_validate(row)
    if is_new:
        await publish_to_membership(context, membership_id, ServerEvent.MESSAGE_NEW, message)
    return message


async def mark_messages_read(
    context: AppContext, membership_id: UUID, reader_role: SenderRole, sequence: int
) -> None:
    """Advance the reader's position to sequence, and set read_at on the other side's messages."""
    read_at = get_current_time()
    position_attribute = _READ_SEQUENCE_ATTRIBUTES[reader_role]
    async with context.database.begin() as session:
        membership = await lock_membership(session, membership_id)
        previous_sequence = getattr(membership, position_attribute)
        read_sequence = min(sequence, membership.latest_sequence)
        if read_sequence <= previous_sequence:
            return
        setattr(membership, position_attribute, read_sequence)
        await session.execute(
            update(Message)
            .where(
                Message.membership_id == membership_id,
                Message.sequence.between(previous_sequence + 1, read_sequence),
                Message.sender_role != reader_role,
            )
            .values(read_at=read_at, is_reminder_pending=False)
        )
    event = MessageReadEvent(
        firm_id=membership.firm_id, reader_role=reader_role, sequence=read_sequence, read_at=read_at
    )
    await publish_to_membership(context, membership_id, ServerEvent.MESSAGE_READ, event)


async def _require_uploaded_document(
    session: AsyncSession, membership_id: UUID, document_id: UUID
) -> None:
    document_exists = exists().where(Document.id == document_id, is_uploaded_in(membership_id))
    if not await session.scalar(select(document_exists)):
        raise NotFoundError("Document")


async def _insert_message(
    session: AsyncSession, membership: Membership, sender_role: SenderRole, body: MessageCreate
) -> bool:
    """Return False, and use no sequence number, if a message with this id exists."""
    sent_at = get_current_time()
    sequence = await session.scalar(
        insert(Message)
        .values(
            id=body.id,
            membership_id=membership.id,
            sequence=membership.latest_sequence + 1,
            sender_role=sender_role,
            body=body.body,
            document_id=body.document_id,
            sent_at=sent_at,
            retain_until=calculate_retain_until(sent_at),
            is_reminder_pending=sender_role is SenderRole.ACCOUNTANT,
        )
        .on_conflict_do_nothing(index_elements=[Message.id])
        .returning(Message.sequence)
    )
    if sequence is None:
        return False
    membership.latest_sequence = sequence
    return True
