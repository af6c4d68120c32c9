from fastapi import APIRouter

from paperbark.core.context import Context
from paperbark.core.pagination import Page
from paperbark.document_requests import service
from paperbark.document_requests.router import ListQuery, RequestId
from paperbark.document_requests.schemas import (
    DocumentRequestCreate,
    DocumentRequestResponse,
    DocumentRequestUpdate,
)
from paperbark.firms.dependencies import ClientMembershipId

router = APIRouter(prefix="/accountant/clients/{userId}/requests", tags=["Accountant"])


@router.get("")
async def list_client_requests(
    context: Context, membership_id: ClientMembershipId, query: ListQuery
) -> Page[DocumentRequestResponse]:
    return await service.list_requests(context, membership_id, query)


@router.post("", status_code=201)
async def create_request(
    context: Context, membership_id: ClientMembershipId, body: DocumentRequestCreate
) -> DocumentRequestResponse:
    return await service.create_request(context, membership_id, body)


@router.patch("/{requestId}")
async def update_request(
    context: Context,
    membership_id: ClientMembershipId,
    request_id: RequestId,
    body: DocumentRequestUpdate,
) -> DocumentRequestResponse:
    """Edit a request, or set `status` to reopen, cancel or close it."""
    return await service.update_request(context, membership_id, request_id, body)
