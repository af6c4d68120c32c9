"""The firm's side of an invitation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from paperbark.core.context import AppContext
from paperbark.core.dates import get_current_time
from paperbark.core.errors import InvitationUnavailableError, NotFoundError
from paperbark.core.locale import DEFAULT_LOCALE
from paperbark.core.pagination import Page, PageQuery, fetch_page
from paperbark.invitations.link_page import build_link_page_url
from paperbark.invitations.models import PENDING_INDEX_PREDICATE, Invitation, InvitationStatus
from paperbark.invitations.queries import SELECT_INVITATIONS
from paperbark.invitations.schemas import InvitationCreate, SentInvitationResponse
from paperbark.invitations.service import publish_invitation_change
from paperbark.notifications.emails import build_invitation_email
from paperbark.users.service import find_user_locale

INVITATION_LIFETIME = timedelta(days=30)


async def create_invitation(
    context: AppContext, firm_id: UUID, body: InvitationCreate
) -> SentInvitationResponse:
    now = get_current_time()
    values = {
        "client_display_name": body.client_display_name,
        "sent_at": now,
        "expires_at": now + INVITATION_LIFETIME,
    }
    upsert = (
        insert(Invitation)
        .values(firm_id=firm_id, email=body.email, **values)
        .on_conflict_do_update(
            index_elements=[Invitation.firm_id, Invitation.email],
            index_where=PENDING_INDEX_PREDICATE,
            set_=values,
        )
        .returning(Invitation)
    )
    async with context.database.begin() as session:
        invitation = (await session.scalars(upsert)).one()
    await publish_invitation_change(context, invitation)
    [response] = await context.database.fetch_all(
        SentInvitationResponse, SELECT_INVITATIONS.where(Invitation.id == invitation.id)
    )
    await _send_invitation_email(context, body, response)
    return response


async def list_sent_invitations(
    context: AppContext, firm_id: UUID, query: PageQuery
) -> Page[SentInvitationResponse]:
    statement = SELECT_INVITATIONS.where(Invitation.firm_id == firm_id)
    sort_key = (Invitation.sent_at, Invitation.id)
    return await fetch_page(context.database, SentInvitationResponse, statement, sort_key, query)


async def revoke_invitation(context: AppContext, firm_id: UUID, invitation_id: UUID) -> None:
    async with context.database.begin() as session:
        invitation = await session.get(Invitation, invitation_id, with_for_update=True)
        if invitation is None or invitation.firm_id != firm_id:
            raise NotFoundError("Invitation")
        if invitation.status not in (InvitationStatus.PENDING, InvitationStatus.REVOKED):
            raise InvitationUnavailableError(f"The invitation's status is {invitation.status}")
        invitation.status = InvitationStatus.REVOKED
    await publish_invitation_change(context, invitation)


async def _send_invitation_email(
    context: AppContext, body: InvitationCreate, invitation: SentInvitationResponse
) -> None:
    locale = await find_user_locale(context.database, body.email) or body.locale or DEFAULT_LOCALE
    email = build_invitation_email(
        body.email,
        locale,
        firm_name=invitation.firm.name,
        link=build_link_page_url(context.settings, invitation.id, locale),
        lifetime_days=INVITATION_LIFETIME.days,
    )
    await context.email_sender.send_email(email)
