from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from paperbark.auth.access import require_active_membership, require_active_session
from paperbark.auth.tokens import SessionClaims, decode_session_token
from paperbark.core.context import AppContext, Context

_Credentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="SessionToken", auto_error=False)),
]


def _identify_caller(context: AppContext, credentials: _Credentials) -> SessionClaims:
    claims = decode_session_token(context.settings, credentials.credentials if credentials else "")
    context.user_rate_limiter.record_call(claims.user_id)
    return claims


async def get_current_session(context: Context, credentials: _Credentials) -> SessionClaims:
    claims = _identify_caller(context, credentials)
    await require_active_session(context.database, claims)
    return claims


async def get_own_membership_id(
    context: Context, credentials: _Credentials, firm_id: Annotated[UUID, Path(alias="firmId")]
) -> UUID:
    claims = _identify_caller(context, credentials)
    return await require_active_membership(context.database, claims, firm_id)


def limit_sign_in_rate(context: Context, request: Request) -> None:
    """Synchronous, so that FastAPI runs slowapi's blocking Redis calls in a thread."""
    context.enforce_sign_in_rate_limit(request)


SignInRateLimit = Depends(limit_sign_in_rate)
CurrentSession = Annotated[SessionClaims, Depends(get_current_session)]
OwnMembershipId = Annotated[UUID, Depends(get_own_membership_id)]
