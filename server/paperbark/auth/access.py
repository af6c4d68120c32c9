"""The checks that every client route and socket event passes. Each costs one query."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select

from paperbark.auth.models import UserSession
from paperbark.auth.tokens import SessionClaims
from paperbark.core.database import Database
from paperbark.core.errors import AccountDeletedError, MembershipRequiredError, UnauthenticatedError
from paperbark.memberships.models import Membership, MembershipStatus
from paperbark.users.models import User

_SELECT_ACCESS = (
    select(
        User.deleted_at, UserSession.id.label("session_id"), Membership.id.label("membership_id")
    )
    .select_from(User)
    .outerjoin(
        UserSession,
        and_(
            UserSession.user_id == User.id,
            UserSession.id == bindparam("session_id"),
            UserSession.expires_at > func.now(),
        ),
    )
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == User.id,
            Membership.firm_id == bindparam("firm_id"),
            Membership.status == MembershipStatus.ACTIVE,
        ),
    )
    .where(User.id == bindparam("user_id"))
)


async def require_active_session(database: Database, claims: SessionClaims) -> None:
    await _check_access(database, claims, firm_id=None)


async def require_active_membership(
    database: Database, claims: SessionClaims, firm_id: UUID
) -> UUID:
    """Return the id of the user's membership of firm_id, which scopes all further queries."""
    membership_id = await _check_access(database, claims, firm_id)
    if membership_id is None:
        raise MembershipRequiredError
    return membership_id


async def _check_access(
    database: Database, claims: SessionClaims, firm_id: UUID | None
) -> UUID | None:
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id, "firm_id": firm_id}
    access = (await database.execute(_SELECT_ACCESS, parameters)).first()
    if access is not None and access.deleted_at is not None:
        raise AccountDeletedError
    if access is None or access.session_id is None:
        raise UnauthenticatedError("The session has expired or was revoked")
    membership_id: UUID | None = access.membership_id
    return membership_id
