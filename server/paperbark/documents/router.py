from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from paperbark.auth.dependencies import OwnMembershipId
from paperbark.core.context import Context
from paperbark.core.errors import parse_input
from paperbark.core.openapi import describe_content, describe_query
from paperbark.core.pagination import Page
from paperbark.documents import (
    creation,
    downloads,
    duplicates,
    export,
    listing,
    page_upload,
    service,
)
from paperbark.documents.http import (
    UPLOAD_REQUEST_BODY,
    DocumentId,
    Filters,
    PageIndex,
    create_download_response,
    read_upload_form,
)
from paperbark.documents.models import MimeType
from paperbark.documents.schemas import (
    DocumentCreate,
    DocumentDetailResponse,
    DocumentListQuery,
    DocumentResponse,
    DocumentSummaryResponse,
    DuplicateQuery,
)

router = APIRouter(prefix="/firms/{firmId}/documents", tags=["Documents"])


@router.get("", response_model=Page[DocumentResponse], **describe_query(DocumentListQuery))
async def list_documents(
    context: Context, membership_id: OwnMembershipId, request: Request
) -> Response:
    """Uploaded documents, descending by `uploadedAt` and `id`."""
    # FastAPI inspects a Query model's annotations on every request: a tenth of this route's time.
    query = parse_input(DocumentListQuery, dict(request.query_params))
    page_json = await listing.list_documents_as_json(context, membership_id, query)
    return Response(page_json, media_type="application/json")


@router.post("", status_code=201)
async def create_document(
    context: Context, membership_id: OwnMembershipId, body: DocumentCreate
) -> DocumentResponse:
    """Start or resume an upload. `uploadedPageIndexes` lists the pages already stored."""
    return await creation.create_document(context, membership_id, body)


@router.get("/summary")
async def summarize_documents(
    context: Context, membership_id: OwnMembershipId, filters: Filters
) -> DocumentSummaryResponse:
    return await service.summarize_documents(context, membership_id, filters)


@router.get("/duplicates")
async def find_duplicates(
    context: Context, membership_id: OwnMembershipId, query: Annotated[DuplicateQuery, Query()]
) -> Page[DocumentResponse]:
    """Documents that match `sha256`, or all of `supplier`, `docDate` and `total`, in one page."""
    return await duplicates.find_duplicates(context, membership_id, query)


@router.get("/export", **describe_content("application/zip"))
async def export_documents(
    context: Context, membership_id: OwnMembershipId, filters: Filters
) -> Response:
    """A ZIP file of the matching documents' files and `summary.csv`."""
    return create_download_response(await export.open_export(context, membership_id, filters))


@router.get("/{documentId}")
async def get_document(
    context: Context, membership_id: OwnMembershipId, document_id: DocumentId
) -> DocumentDetailResponse:
    return await service.get_document(context, membership_id, document_id)


@router.post("/{documentId}/files", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_page(
    context: Context, membership_id: OwnMembershipId, document_id: DocumentId, request: Request
) -> DocumentResponse:
    """Store one page. A replay of equal bytes succeeds, and different bytes get 409."""
    async with read_upload_form(request) as form:
        return await page_upload.upload_page(context, membership_id, document_id, form)


@router.get("/{documentId}/files/{pageIndex}", **describe_content(*MimeType))
async def download_page(
    context: Context, membership_id: OwnMembershipId, document_id: DocumentId, page_index: PageIndex
) -> Response:
    download = await downloads.open_page(context, membership_id, document_id, page_index)
    return create_download_response(download)


@router.get("/{documentId}/thumbnail", **describe_content(MimeType.JPEG))
async def download_thumbnail(
    context: Context, membership_id: OwnMembershipId, document_id: DocumentId
) -> Response:
    """404 when `hasThumbnail` is false."""
    download = await downloads.open_thumbnail(context, membership_id, document_id)
    return create_download_response(download)
