from fastapi import APIRouter

from paperbark.auth.dependencies import CurrentSession
from paperbark.core.context import Context
from paperbark.users import deletion, service
from paperbark.users.schemas import UserResponse, UserUpdate

router = APIRouter(prefix="/me", tags=["Profile"])


@router.get("")
async def get_user(context: Context, claims: CurrentSession) -> UserResponse:
    return await service.get_user(context, claims.user_id)


@router.patch("")
async def update_user(context: Context, claims: CurrentSession, body: UserUpdate) -> UserResponse:
    return await service.update_user(context, claims.user_id, body)


@router.delete("", status_code=204)
async def delete_account(context: Context, claims: CurrentSession) -> None:
    """Afterwards every token of the user gets 401 `account_deleted`."""
    await deletion.delete_account(context, claims.user_id)
