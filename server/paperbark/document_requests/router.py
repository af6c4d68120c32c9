from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from paperbark.auth.dependencies import OwnMembershipId
from paperbark.core.context import Context
from paperbark.core.pagination import Page
from paperbark.document_requests import service
from paperbark.document_requests.schemas import DocumentRequestListQuery, DocumentRequestResponse

router = APIRouter(prefix="/firms/{firmId}/requests", tags=["Requests"])

RequestId = Annotated[UUID, Path(alias="requestId")]
ListQuery = Annotated[DocumentRequestListQuery, Query()]


@router.get("")
async def list_requests(
    context: Context, membership_id: OwnMembershipId, query: ListQuery
) -> Page[DocumentRequestResponse]:
    """Newest first. Without `status`, cancelled requests are included."""
    return await service.list_requests(context, membership_id, query)


@router.get("/{requestId}")
async def get_request(
    context: Context, membership_id: OwnMembershipId, request_id: RequestId
) -> DocumentRequestResponse:
    return await service.get_request(context, membership_id, request_id)
