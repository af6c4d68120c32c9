from uuid import UUID, uuid4

from sqlalchemy import update

from dev.seed.requests import get_month_start
from dev.seed.timestamps import get_past_time
from paperbark.core.context import AppContext
from paperbark.messages.models import Message, SenderRole
from paperbark.messages.schemas import MessageCreate
from paperbark.messages.service import mark_messages_read, send_message

ACCOUNTANT = SenderRole.ACCOUNTANT
CLIENT = SenderRole.CLIENT


async def seed_conversation(context: AppContext, membership_id: UUID, receipt_id: UUID) -> None:
    async def add_message(
        days_ago: int,
        sydney_time: str,
        sender_role: SenderRole,
        text: str,
        document_id: UUID | None = None,
    ) -> None:
        body = MessageCreate(id=uuid4(), body=text, document_id=document_id)
        message = await send_message(context, membership_id, sender_role, body)
        await mark_messages_read(context, membership_id, sender_role, message.sequence)
        sent_at = get_past_time(days_ago, sydney_time)
        await context.database.execute(
            update(Message).where(Message.id == message.id).values(sent_at=sent_at)
        )

    statement = f"{get_month_start(1):%B} bank statement"
    await add_message(10, "14:05", ACCOUNTANT, "Thanks for the drill receipt, Sam. All sorted.")
    await add_message(10, "14:26", CLIENT, "Too easy, thanks Mia.")
    await add_message(
        1, "15:40", ACCOUNTANT, f"We've started your BAS. Could you send the {statement}?"
    )
    await add_message(1, "16:05", CLIENT, "Will do tonight.")
    await add_message(0, "09:16", CLIENT, "Can I claim all of this one?", receipt_id)
    await add_message(
        0, "09:38", ACCOUNTANT, "Yes, it's all for the job, including the $13.50 GST."
    )
    await add_message(
        0, "09:40", ACCOUNTANT, "Once the statement and fuel receipts are in, we can lodge."
    )
