from fastapi import APIRouter

from paperbark.core.context import Context
from paperbark.firms.dependencies import ClientMembershipId
from paperbark.messages import history, service
from paperbark.messages.models import SenderRole
from paperbark.messages.router import ListQuery
from paperbark.messages.schemas import (
    MessageCreate,
    MessageListResponse,
    MessageReadUpdate,
    MessageResponse,
)

router = APIRouter(prefix="/accountant/clients/{userId}/messages", tags=["Accountant"])


@router.get("")
async def list_client_messages(
    context: Context, membership_id: ClientMembershipId, query: ListQuery
) -> MessageListResponse:
    return await history.list_messages(context, membership_id, query)


@router.post("", status_code=201)
async def send_message_to_client(
    context: Context, membership_id: ClientMembershipId, body: MessageCreate
) -> MessageResponse:
    return await service.send_message(context, membership_id, SenderRole.ACCOUNTANT, body)


@router.post("/read", status_code=204)
async def mark_client_messages_read(
    context: Context, membership_id: ClientMembershipId, body: MessageReadUpdate
) -> None:
    await service.mark_messages_read(context, membership_id, SenderRole.ACCOUNTANT, body.sequence)
