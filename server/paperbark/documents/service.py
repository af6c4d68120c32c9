"""Reads a membership's uploaded documents."""

from uuid import UUID

from sqlalchemy import func, select

from paperbark.core.context import AppContext
from paperbark.core.errors import NotFoundError
from paperbark.core.pagination import Page
from paperbark.documents.listing import list_documents
from paperbark.documents.models import Document, DocumentText
from paperbark.documents.queries import (
    SELECT_DOCUMENTS,
    build_filter_conditions,
    is_uploaded_in,
)
from paperbark.documents.schemas import (
    CurrencyTotal,
    DocumentDetailResponse,
    DocumentFilters,
    DocumentListQuery,
    DocumentResponse,
    DocumentSummaryResponse,
)


async def list_document_details(
    context: AppContext, membership_id: UUID, query: DocumentListQuery
) -> Page[DocumentDetailResponse]:
    page = await list_documents(context, membership_id, query)
    return Page(items=await _add_ocr_text(context, page.items), next_cursor=page.next_cursor)


async def get_document(
    context: AppContext, membership_id: UUID, document_id: UUID
) -> DocumentDetailResponse:
    statement = SELECT_DOCUMENTS.where(Document.id == document_id, is_uploaded_in(membership_id))
    document = await context.database.fetch_first(DocumentResponse, statement)
    if document is None:
        raise NotFoundError("Document")
    [detail] = await _add_ocr_text(context, [document])
    return detail


async def summarize_documents(
    context: AppContext, membership_id: UUID, filters: DocumentFilters
) -> DocumentSummaryResponse:
    statement = (
        select(
            Document.currency,
            func.count().label("document_count"),
            func.sum(Document.total).label("total"),
            func.round(func.coalesce(func.sum(Document.gst_amount), 0), 2).label("gst_amount"),
        )
        .where(*build_filter_conditions(membership_id, filters))
        .group_by(Document.currency)
        .order_by(func.count().desc(), Document.currency)
    )
    rows = (await context.database.execute(statement)).all()
    return DocumentSummaryResponse(
        count=sum(row.document_count for row in rows),
        totals=[
            CurrencyTotal.model_validate(row, from_attributes=True)
            for row in rows
            if row.total is not None
        ],
    )


async def _add_ocr_text(
    context: AppContext, documents: list[DocumentResponse]
) -> list[DocumentDetailResponse]:
    rows = await context.database.execute(
        select(DocumentText.document_id, DocumentText.encrypted_ocr_text).where(
            DocumentText.document_id.in_([document.id for document in documents])
        )
    )
    texts = {row.document_id: context.cipher.decrypt_text(row.encrypted_ocr_text) for row in rows}
    return [
        DocumentDetailResponse(**dict(document), ocr_text=texts.get(document.id))
        for document in documents
    ]
