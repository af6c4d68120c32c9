from typing import Annotated

from fastapi import APIRouter, Query

from paperbark.auth.dependencies import OwnMembershipId
from paperbark.core.context import Context
from paperbark.messages import history, service
from paperbark.messages.models import SenderRole
from paperbark.messages.schemas import (
    MessageCreate,
    MessageListQuery,
    MessageListResponse,
    MessageReadUpdate,
    MessageResponse,
)

router = APIRouter(prefix="/firms/{firmId}/messages", tags=["Messages"])

ListQuery = Annotated[MessageListQuery, Query()]


@router.get("")
async def list_messages(
    context: Context, membership_id: OwnMembershipId, query: ListQuery
) -> MessageListResponse:
    """The newest page, or with `afterSequence` the page that follows that sequence.

    Items ascend by `sequence`. `nextCursor` continues in the same direction: to older messages
    from the newest page, and to newer messages from `afterSequence`.
    """
    return await history.list_messages(context, membership_id, query)


@router.post("", status_code=201)
async def send_message(
    context: Context, membership_id: OwnMembershipId, body: MessageCreate
) -> MessageResponse:
    return await service.send_message(context, membership_id, SenderRole.CLIENT, body)


@router.post("/read", status_code=204)
async def mark_messages_read(
    context: Context, membership_id: OwnMembershipId, body: MessageReadUpdate
) -> None:
    await service.mark_messages_read(context, membership_id, SenderRole.CLIENT, body.sequence)
