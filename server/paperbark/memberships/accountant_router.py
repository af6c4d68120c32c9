from typing import Annotated

from fastapi import APIRouter, Query

from paperbark.core.context import Context
from paperbark.core.pagination import Page, PageQuery
from paperbark.firms.dependencies import ClientMembershipId, CurrentFirmId
from paperbark.memberships import accountant_service
from paperbark.memberships.schemas import ClientDetailResponse, ClientResponse, RetentionHoldUpdate

router = APIRouter(prefix="/accountant/clients", tags=["Accountant"])


@router.get("")
async def list_clients(
    context: Context, firm_id: CurrentFirmId, query: Annotated[PageQuery, Query()]
) -> Page[ClientResponse]:
    return await accountant_service.list_clients(context, firm_id, query)


@router.get("/{userId}")
async def get_client(context: Context, membership_id: ClientMembershipId) -> ClientDetailResponse:
    return await accountant_service.get_client(context, membership_id)


@router.delete("/{userId}/membership", status_code=204)
async def remove_membership(context: Context, membership_id: ClientMembershipId) -> None:
    await accountant_service.remove_membership(context, membership_id)


@router.put("/{userId}/retention-hold")
async def set_retention_hold(
    context: Context, membership_id: ClientMembershipId, body: RetentionHoldUpdate
) -> ClientResponse:
    """Keep a deleted client's records until the end of that date. Null lifts the hold."""
    return await accountant_service.set_retention_hold(
        context, membership_id, body.retention_hold_until
    )
