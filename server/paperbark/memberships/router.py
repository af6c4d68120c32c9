from fastapi import APIRouter

from paperbark.auth.dependencies import CurrentSession
from paperbark.core.context import Context
from paperbark.core.pagination import Page
from paperbark.memberships import service
from paperbark.memberships.schemas import MembershipResponse

router = APIRouter(prefix="/memberships", tags=["Memberships"])


@router.get("")
async def list_memberships(context: Context, claims: CurrentSession) -> Page[MembershipResponse]:
    """Every active membership, oldest first, in one page."""
    return await service.list_memberships(context, claims.user_id)
