from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from paperbark.core.context import Context
from paperbark.firms.service import authenticate_api_key
from paperbark.memberships.accountant_service import get_membership_id

_Credentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="FirmApiKey", auto_error=False)),
]


async def get_current_firm_id(context: Context, credentials: _Credentials) -> UUID:
    key = credentials.credentials if credentials else ""
    firm_id = await authenticate_api_key(context.database, key)
    context.firm_rate_limiter.record_call(firm_id)
    return firm_id


CurrentFirmId = Annotated[UUID, Depends(get_current_firm_id)]


async def get_client_membership_id(
    context: Context, firm_id: CurrentFirmId, user_id: Annotated[UUID, Path(alias="userId")]
) -> UUID:
    return await get_membership_id(context, firm_id, user_id)


ClientMembershipId = Annotated[UUID, Depends(get_client_membership_id)]
