from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from paperbark.core.context import AppContext
from paperbark.core.errors import MembershipRequiredError
from paperbark.core.pagination import Page
from paperbark.firms.models import Firm
from paperbark.firms.service import FIRM_COLUMN
from paperbark.memberships.models import Membership, MembershipStatus
from paperbark.memberships.schemas import MembershipResponse
from paperbark.messages.models import Message, SenderRole

MEMBERSHIP_COLUMNS = (
    Membership.id,
    Membership.firm_id,
    Membership.user_id,
    Membership.status,
    Membership.joined_at,
)
_UNREAD_MESSAGE_COUNT = select(func.count()).where(
    Message.membership_id == Membership.id,
    Message.sequence > Membership.client_read_sequence,
    Message.sender_role == SenderRole.ACCOUNTANT,
)
_SELECT_ACTIVE_MEMBERSHIPS = (
    select(*MEMBERSHIP_COLUMNS, FIRM_COLUMN, _UNREAD_MESSAGE_COUNT.label("unread_message_count"))
    .join_from(Membership, Firm)
    .where(Membership.status == MembershipStatus.ACTIVE)
    .order_by(Membership.joined_at, Membership.id)
)


async def list_memberships(context: AppContext, user_id: UUID) -> Page[MembershipResponse]:
    statement = _SELECT_ACTIVE_MEMBERSHIPS.where(Membership.user_id == user_id)
    return Page(items=await context.database.fetch_all(MembershipResponse, statement))


async def find_active_membership(
    context: AppContext, user_id: UUID, firm_id: UUID
) -> MembershipResponse | None:
    statement = _SELECT_ACTIVE_MEMBERSHIPS.where(
        Membership.user_id == user_id, Membership.firm_id == firm_id
    )
    return await context.database.fetch_first(MembershipResponse, statement)


async def lock_membership(session: AsyncSession, membership_id: UUID) -> Membership:
    """Serialise the transaction with the membership's other writes and with its removal."""
    return await session.get_one(Membership, membership_id, with_for_update={"key_share": True})


async def lock_active_membership(session: AsyncSession, membership_id: UUID) -> Membership:
    membership = await lock_membership(session, membership_id)
    require_active_status(membership)
    return membership


def require_active_status(membership: Membership) -> None:
    if membership.status is not MembershipStatus.ACTIVE:
        raise MembershipRequiredError
