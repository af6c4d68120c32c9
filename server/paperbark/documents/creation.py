"""The first step of an upload: the document's metadata."""

from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import Insert, insert

from paperbark.core.context import AppContext
from paperbark.core.dates import get_current_time
from paperbark.core.errors import NotFoundError
from paperbark.document_requests.models import DocumentRequest
from paperbark.documents.models import Document, DocumentText
from paperbark.documents.queries import SELECT_DOCUMENTS
from paperbark.documents.schemas import DEFAULT_CURRENCY, DocumentCreate, DocumentResponse
from paperbark.documents.search import build_search_text
from paperbark.retention.policy import calculate_retain_until


async def create_document(
    context: AppContext, membership_id: UUID, body: DocumentCreate
) -> DocumentResponse:
    async with context.database.limit_bulk_operations():
        await _store_metadata(context, membership_id, body)
    return await get_upload_status(context, membership_id, body.id)


async def get_upload_status(
    context: AppContext, membership_id: UUID, document_id: UUID
) -> DocumentResponse:
    """Return the document whether or not it is complete."""
    statement = SELECT_DOCUMENTS.where(
        Document.id == document_id, Document.membership_id == membership_id
    )
    async with context.database.limit_bulk_operations():
        document = await context.database.fetch_first(DocumentResponse, statement)
    if document is None:
        raise NotFoundError("Document")
    return document


async def _store_metadata(context: AppContext, membership_id: UUID, body: DocumentCreate) -> None:
    insert_document = _build_insert(membership_id, body).on_conflict_do_nothing()
    async with context.database.begin() as session:
        is_replay = await session.scalar(insert_document.returning(Document.id)) is None
        if is_replay:
            # Postpones the cleanup of an incomplete document whose upload is resuming.
            await session.execute(
                update(Document)
                .where(Document.id == body.id, Document.membership_id == membership_id)
                .values(last_attempt_at=func.now())
            )
        elif body.ocr_text:
            ciphertext = context.cipher.encrypt_text(body.ocr_text)
            session.add(DocumentText(document_id=body.id, encrypted_ocr_text=ciphertext))


def _build_insert(membership_id: UUID, body: DocumentCreate) -> Insert:
    created_at = get_current_time()
    # NULL for a request outside the membership: the link is dropped and the document arrives.
    own_request_id = select(DocumentRequest.id).where(
        DocumentRequest.id == body.request_id, DocumentRequest.membership_id == membership_id
    )
    return insert(Document).values(
        **body.model_dump(by_alias=False, exclude={"request_id", "currency", "ocr_text"}),
        membership_id=membership_id,
        request_id=own_request_id.scalar_subquery(),
        currency=body.currency or DEFAULT_CURRENCY,
        # Random, so a restarted upload shares no object with an attempt that is being cleaned up.
        storage_prefix=f"documents/{membership_id}/{uuid4()}/",
        search_text=build_search_text(body),
        created_at=created_at,
        retain_until=calculate_retain_until(created_at),
    )
