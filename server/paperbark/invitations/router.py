from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from paperbark.auth.dependencies import CurrentSession
from paperbark.core.context import Context
from paperbark.core.locale import DEFAULT_LOCALE, Locale
from paperbark.core.openapi import describe_content
from paperbark.core.pagination import Page
from paperbark.invitations import service
from paperbark.invitations.link_page import render_link_page
from paperbark.invitations.schemas import InvitationResponse
from paperbark.memberships.schemas import MembershipResponse

router = APIRouter(tags=["Invitations"])

InvitationId = Annotated[UUID, Path(alias="invitationId")]


@router.get("/invitations")
async def list_invitations(context: Context, claims: CurrentSession) -> Page[InvitationResponse]:
    """Pending invitations, then recent expired and revoked ones, in one page."""
    return await service.list_invitations(context, claims.user_id)


@router.get("/invitations/{invitationId}")
async def get_invitation(
    context: Context, claims: CurrentSession, invitation_id: InvitationId
) -> InvitationResponse:
    """An unknown id and an invitation for another address give the same 404."""
    return await service.get_invitation(context, claims.user_id, invitation_id)


@router.post("/invitations/{invitationId}/accept")
async def accept_invitation(
    context: Context, claims: CurrentSession, invitation_id: InvitationId
) -> MembershipResponse:
    return await service.accept_invitation(context, claims.user_id, invitation_id)


@router.post("/invitations/{invitationId}/decline", status_code=204)
async def decline_invitation(
    context: Context, claims: CurrentSession, invitation_id: InvitationId
) -> None:
    await service.decline_invitation(context, claims.user_id, invitation_id)


@router.get("/invite/{invitationId}", **describe_content("text/html"))
async def get_invitation_link_page(
    invitation_id: InvitationId, locale: Locale = DEFAULT_LOCALE
) -> HTMLResponse:
    """The page that an invitation email links to. It reads no data, so it reveals none."""
    return HTMLResponse(render_link_page(invitation_id, locale))
