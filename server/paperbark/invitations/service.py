"""The addressee's side of an invitation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from paperbark.core.context import AppContext
from paperbark.core.dates import get_current_time
from paperbark.core.errors import InvitationUnavailableError, NotFoundError
from paperbark.core.pagination import Page
from paperbark.invitations.models import Invitation, InvitationStatus
from paperbark.invitations.queries import CURRENT_STATUS, SELECT_INVITATIONS
from paperbark.invitations.schemas import InvitationResponse
from paperbark.memberships.models import Membership, MembershipStatus
from paperbark.memberships.schemas import MembershipResponse
from paperbark.memberships.service import find_active_membership
from paperbark.realtime.publisher import publish_to_user
from paperbark.realtime.schemas import InvitationChangedEvent, ServerEvent
from paperbark.users.models import User
from paperbark.users.service import lock_active_user

LISTING_PERIOD_AFTER_EXPIRY = timedelta(days=30)

_SELECT_RECEIVED_INVITATIONS = SELECT_INVITATIONS.join(User, User.email == Invitation.email)


async def list_invitations(context: AppContext, user_id: UUID) -> Page[InvitationResponse]:
    """List pending invitations, and unavailable ones that explain why a workspace is missing."""
    other_invitation = aliased(Invitation)
    is_superseded = exists().where(
        other_invitation.firm_id == Invitation.firm_id,
        other_invitation.email == Invitation.email,
        other_invitation.sent_at > Invitation.sent_at,
    )
    is_member = exists().where(
        Membership.firm_id == Invitation.firm_id,
        Membership.user_id == user_id,
        Membership.status == MembershipStatus.ACTIVE,
    )
    explains_missing_workspace = and_(
        CURRENT_STATUS.in_([InvitationStatus.EXPIRED, InvitationStatus.REVOKED]),
        Invitation.expires_at > func.now() - LISTING_PERIOD_AFTER_EXPIRY,
        ~is_superseded,
        ~is_member,
    )
    is_pending = CURRENT_STATUS == InvitationStatus.PENDING
    statement = _SELECT_RECEIVED_INVITATIONS.where(
        User.id == user_id, or_(is_pending, explains_missing_workspace)
    ).order_by(is_pending.desc(), Invitation.sent_at.desc())
    return Page(items=await context.database.fetch_all(InvitationResponse, statement))


async def get_invitation(
    context: AppContext, user_id: UUID, invitation_id: UUID
) -> InvitationResponse:
    statement = _SELECT_RECEIVED_INVITATIONS.where(
        User.id == user_id, Invitation.id == invitation_id
    )
    invitation = await context.database.fetch_first(InvitationResponse, statement)
    if invitation is None:
        raise NotFoundError("Invitation")
    return invitation


async def accept_invitation(
    context: AppContext, user_id: UUID, invitation_id: UUID
) -> MembershipResponse:
    async with context.database.begin() as session:
        user = await lock_active_user(session, user_id)
        invitation = await _lock_received_invitation(session, user, invitation_id)
        # A replay changes nothing, so it cannot restore a membership that the firm removed.
        if invitation.status is not InvitationStatus.ACCEPTED:
            _require_pending(invitation)
            invitation.status = InvitationStatus.ACCEPTED
            user.full_name = user.full_name or invitation.client_display_name
            await _activate_membership(session, user_id, invitation)
    membership = await find_active_membership(context, user_id, invitation.firm_id)
    if membership is None:
        raise InvitationUnavailableError("The membership from this invitation was removed")
    await publish_invitation_change(context, invitation)
    return membership


async def decline_invitation(context: AppContext, user_id: UUID, invitation_id: UUID) -> None:
    async with context.database.begin() as session:
        user = await lock_active_user(session, user_id)
        invitation = await _lock_received_invitation(session, user, invitation_id)
        if invitation.status is not InvitationStatus.DECLINED:
            _require_pending(invitation)
            invitation.status = InvitationStatus.DECLINED
    await publish_invitation_change(context, invitation)


async def publish_invitation_change(context: AppContext, invitation: Invitation) -> None:
    event = InvitationChangedEvent(firm_id=invitation.firm_id, invitation_id=invitation.id)
    await publish_to_user(context, invitation.email, ServerEvent.INVITATION_CHANGED, event)


async def _lock_received_invitation(
    session: AsyncSession, user: User, invitation_id: UUID
) -> Invitation:
    invitation = await session.scalar(
        select(Invitation)
        .where(Invitation.id == invitation_id, Invitation.email == user.email)
        .with_for_update()
    )
    if invitation is None:
        raise NotFoundError("Invitation")
    return invitation


def _require_pending(invitation: Invitation) -> None:
    if invitation.status is not InvitationStatus.PENDING:
        raise InvitationUnavailableError(f"The invitation's status is {invitation.status}")
    if invitation.expires_at <= get_current_time():
        raise InvitationUnavailableError("The invitation has expired")


async def _activate_membership(
    session: AsyncSession, user_id: UUID, invitation: Invitation
) -> None:
    """A returning client gets the same membership back, with its documents and messages."""
    values = {
        "status": MembershipStatus.ACTIVE,
        "client_display_name": invitation.client_display_name,
    }
    await session.execute(
        insert(Membership)
        .values(user_id=user_id, firm_id=invitation.firm_id, **values)
        .on_conflict_do_update(index_elements=[Membership.user_id, Membership.firm_id], set_=values)
    )
