from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert

from paperbark.auth.codes import consume_sign_in_code, send_sign_in_code
from paperbark.auth.models import UserSession
from paperbark.auth.schemas import SignInCodeRequest, SignInResponse, SignInVerifyRequest
from paperbark.auth.tokens import SessionClaims, encode_session_token
from paperbark.core.context import AppContext
from paperbark.core.database import Database
from paperbark.core.dates import get_current_time
from paperbark.core.locale import DEFAULT_LOCALE, Locale
from paperbark.realtime.publisher import disconnect_sockets
from paperbark.users.models import User
from paperbark.users.service import build_user_response, find_user_locale

SESSION_LIFETIME = timedelta(days=90)


async def request_sign_in_code(context: AppContext, body: SignInCodeRequest) -> None:
    locale = body.locale or await find_user_locale(context.database, body.email) or DEFAULT_LOCALE
    await send_sign_in_code(context, body.email, locale)


async def verify_sign_in_code(context: AppContext, body: SignInVerifyRequest) -> SignInResponse:
    await consume_sign_in_code(context, body.email, body.code)
    return await create_session(context, body.email, body.locale or DEFAULT_LOCALE)


async def create_session(context: AppContext, email: str, locale: Locale) -> SignInResponse:
    """Start a session for a verified address, creating its user with locale if there is none."""
    expires_at = get_current_time() + SESSION_LIFETIME
    upsert_user = (
        insert(User)
        .values(email=email, locale=locale)
        # DO NOTHING would return no row for an existing user.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    async with context.database.begin() as session:
        user = (await session.scalars(upsert_user)).one()
        claims = SessionClaims(user_id=user.id, session_id=uuid4())
        session.add(UserSession(id=claims.session_id, user_id=user.id, expires_at=expires_at))
    return SignInResponse(
        token=encode_session_token(context.settings, claims, expires_at),
        user=build_user_response(context.cipher, user),
    )


async def record_socket_id(context: AppContext, session_id: UUID, socket_id: str) -> None:
    await context.database.execute(
        update(UserSession).where(UserSession.id == session_id).values(socket_id=socket_id)
    )


async def revoke_session(context: AppContext, session_id: UUID) -> None:
    result = await context.database.execute(
        delete(UserSession).where(UserSession.id == session_id).returning(UserSession.socket_id)
    )
    await disconnect_sockets(context, result.scalars())


async def delete_expired_sessions(database: Database) -> int:
    statement = delete(UserSession).where(UserSession.expires_at < func.now())
    return (await database.execute(statement)).rowcount
