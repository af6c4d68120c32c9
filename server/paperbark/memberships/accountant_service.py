"""A firm's view of its memberships, which includes removed and deleted clients."""

from datetime import date
from uuid import UUID

from sqlalchemy import case, select, update

from paperbark.core.context import AppContext
from paperbark.core.errors import NotFoundError
from paperbark.core.pagination import Page, PageQuery, fetch_page
from paperbark.invitations.models import Invitation, InvitationStatus
from paperbark.memberships.models import Membership, MembershipStatus
from paperbark.memberships.schemas import ClientDetailResponse, ClientResponse
from paperbark.memberships.service import MEMBERSHIP_COLUMNS
from paperbark.realtime.publisher import publish_to_user
from paperbark.realtime.schemas import MembershipRemovedEvent, ServerEvent
from paperbark.users.models import User
from paperbark.users.service import find_client_profile

_SELECT_CLIENTS = select(
    *MEMBERSHIP_COLUMNS,
    Membership.client_display_name,
    Membership.retention_hold_until,
    case((Membership.status == MembershipStatus.ACTIVE, User.email)).label("email"),
    User.deleted_at.label("account_deleted_at"),
).join_from(Membership, User)


async def get_membership_id(context: AppContext, firm_id: UUID, user_id: UUID) -> UUID:
    statement = select(Membership.id).where(
        Membership.firm_id == firm_id, Membership.user_id == user_id
    )
    membership_id: UUID | None = (await context.database.execute(statement)).scalar()
    if membership_id is None:
        raise NotFoundError("Client")
    return membership_id


async def list_clients(
    context: AppContext, firm_id: UUID, query: PageQuery
) -> Page[ClientResponse]:
    statement = _SELECT_CLIENTS.where(Membership.firm_id == firm_id)
    sort_key = (Membership.joined_at, Membership.id)
    return await fetch_page(context.database, ClientResponse, statement, sort_key, query)


async def get_client(context: AppContext, membership_id: UUID) -> ClientDetailResponse:
    statement = _SELECT_CLIENTS.where(Membership.id == membership_id)
    client = await context.database.fetch_first(ClientDetailResponse, statement)
    if client is None:
        raise NotFoundError("Client")
    if client.status is MembershipStatus.ACTIVE:
        client.profile = await find_client_profile(context, client.user_id)
    return client


async def remove_membership(context: AppContext, membership_id: UUID) -> None:
    async with context.database.begin() as session:
        membership = await session.get_one(Membership, membership_id)
        # Accepting an invitation takes the same lock.
        user = await session.get_one(User, membership.user_id, with_for_update={"key_share": True})
        # A pending invitation would let the removed client rejoin.
        await session.execute(
            update(Invitation)
            .where(
                Invitation.firm_id == membership.firm_id,
                Invitation.email == user.email,
                Invitation.status == InvitationStatus.PENDING,
            )
            .values(status=InvitationStatus.REVOKED)
        )
        await session.execute(
            update(Membership)
            .where(Membership.id == membership_id)
            .values(status=MembershipStatus.REMOVED)
        )
    event = MembershipRemovedEvent(firm_id=membership.firm_id)
    await publish_to_user(context, user.email, ServerEvent.MEMBERSHIP_REMOVED, event)


async def set_retention_hold(
    context: AppContext, membership_id: UUID, hold_until: date | None
) -> ClientResponse:
    await context.database.execute(
        update(Membership)
        .where(Membership.id == membership_id)
        .values(retention_hold_until=hold_until)
    )
    result = await context.database.execute(_SELECT_CLIENTS.where(Membership.id == membership_id))
    return ClientResponse.model_validate(result.mappings().one())
