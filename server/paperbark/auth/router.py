from fastapi import APIRouter

from paperbark.auth import service
from paperbark.auth.dependencies import CurrentSession, SignInRateLimit
from paperbark.auth.schemas import SignInCodeRequest, SignInResponse, SignInVerifyRequest
from paperbark.core.context import Context

router = APIRouter(prefix="/auth", tags=["Sign-in"])


@router.post("/code", status_code=204, dependencies=[SignInRateLimit])
async def request_sign_in_code(context: Context, body: SignInCodeRequest) -> None:
    """Email a 6-digit code, which replaces any earlier code for the address."""
    await service.request_sign_in_code(context, body)


@router.post("/verify", dependencies=[SignInRateLimit])
async def verify_sign_in_code(context: Context, body: SignInVerifyRequest) -> SignInResponse:
    """After five wrong codes the response is 429 until the code expires or is replaced."""
    return await service.verify_sign_in_code(context, body)


@router.delete("/session", status_code=204)
async def revoke_session(context: Context, claims: CurrentSession) -> None:
    await service.revoke_session(context, claims.session_id)
