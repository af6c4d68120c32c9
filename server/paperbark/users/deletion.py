from uuid import UUID

from sqlalchemy import case, delete, update

from paperbark.auth.codes import hash_email
from paperbark.auth.models import SignInCode, UserSession
from paperbark.core.context import AppContext
from paperbark.core.dates import get_current_time
from paperbark.core.locale import DEFAULT_LOCALE
from paperbark.invitations.models import Invitation, InvitationStatus
from paperbark.memberships.models import Membership, MembershipStatus
from paperbark.realtime.publisher import disconnect_sockets
from paperbark.users.models import User
from paperbark.users.service import lock_active_user


async def delete_account(context: AppContext, user_id: UUID) -> None:
    """Erase the profile and sign-in identity. Documents and messages stay with each firm."""
    status_after_deletion = case(
        (Invitation.status == InvitationStatus.PENDING, InvitationStatus.REVOKED.value),
        else_=Invitation.status,
    )
    async with context.database.begin() as session:
        user = await lock_active_user(session, user_id)
        email_hash = hash_email(context.settings, str(user.email))
        await session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))
        socket_ids = await session.scalars(
            delete(UserSession)
            .where(UserSession.user_id == user_id)
            .returning(UserSession.socket_id)
        )
        await session.execute(
            update(Invitation)
            .where(Invitation.email == user.email)
            .values(email=None, status=status_after_deletion)
        )
        await session.execute(
            update(Membership)
            .where(Membership.user_id == user_id)
            .values(status=MembershipStatus.REMOVED)
        )
        _erase_profile(user)
    await disconnect_sockets(context, socket_ids)


def _erase_profile(user: User) -> None:
    user.email = None
    user.full_name = ""
    user.phone = None
    user.address = None
    user.encrypted_tax_ref = None
    user.business_number = None
    user.locale = DEFAULT_LOCALE
    user.notifications_enabled = False
    user.deleted_at = get_current_time()
