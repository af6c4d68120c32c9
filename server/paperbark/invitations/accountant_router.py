from typing import Annotated

from fastapi import APIRouter, Query

from paperbark.core.context import Context
from paperbark.core.pagination import Page, PageQuery
from paperbark.firms.dependencies import CurrentFirmId
from paperbark.invitations import accountant_service
from paperbark.invitations.router import InvitationId
from paperbark.invitations.schemas import InvitationCreate, SentInvitationResponse

router = APIRouter(prefix="/accountant/invitations", tags=["Accountant"])


@router.post("", status_code=201)
async def create_invitation(
    context: Context, firm_id: CurrentFirmId, body: InvitationCreate
) -> SentInvitationResponse:
    """Invite an address by email. Inviting it again renews and resends its pending invitation."""
    return await accountant_service.create_invitation(context, firm_id, body)


@router.get("")
async def list_sent_invitations(
    context: Context, firm_id: CurrentFirmId, query: Annotated[PageQuery, Query()]
) -> Page[SentInvitationResponse]:
    return await accountant_service.list_sent_invitations(context, firm_id, query)


@router.delete("/{invitationId}", status_code=204)
async def revoke_invitation(
    context: Context, firm_id: CurrentFirmId, invitation_id: InvitationId
) -> None:
    await accountant_service.revoke_invitation(context, firm_id, invitation_id)
