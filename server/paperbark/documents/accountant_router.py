from typing import Annotated

from fastapi import APIRouter, Query, Response

from paperbark.core.context import Context
from paperbark.core.openapi import describe_content
from paperbark.core.pagination import Page
from paperbark.documents import downloads, export, service
from paperbark.documents.http import (
    DocumentId,
    Filters,
    PageIndex,
    create_download_response,
)
from paperbark.documents.models import MimeType
from paperbark.documents.schemas import DocumentDetailResponse, DocumentListQuery
from paperbark.firms.dependencies import ClientMembershipId

router = APIRouter(prefix="/accountant/clients/{userId}/documents", tags=["Accountant"])


@router.get("")
async def list_client_documents(
    context: Context,
    membership_id: ClientMembershipId,
    query: Annotated[DocumentListQuery, Query()],
) -> Page[DocumentDetailResponse]:
    """Complete documents, newest first, also after removal or account deletion."""
    return await service.list_document_details(context, membership_id, query)


@router.get("/export", **describe_content("application/zip"))
async def export_client_documents(
    context: Context, membership_id: ClientMembershipId, filters: Filters
) -> Response:
    return create_download_response(await export.open_export(context, membership_id, filters))


@router.get("/{documentId}")
async def get_client_document(
    context: Context, membership_id: ClientMembershipId, document_id: DocumentId
) -> DocumentDetailResponse:
    return await service.get_document(context, membership_id, document_id)


@router.get("/{documentId}/files/{pageIndex}", **describe_content(*MimeType))
async def download_client_page(
    context: Context,
    membership_id: ClientMembershipId,
    document_id: DocumentId,
    page_index: PageIndex,
) -> Response:
    download = await downloads.open_page(context, membership_id, document_id, page_index)
    return create_download_response(download)


@router.get("/{documentId}/thumbnail", **describe_content(MimeType.JPEG))
async def download_client_thumbnail(
    context: Context, membership_id: ClientMembershipId, document_id: DocumentId
) -> Response:
    download = await downloads.open_thumbnail(context, membership_id, document_id)
    return create_download_response(download)
