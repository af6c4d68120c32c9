"""The second step of an upload: one file per page.

Objects are stored before the row that names them, so a recorded page always has its file. Keys
contain the content hash, so concurrent attempts never overwrite each other with different bytes.
"""

import io
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from paperbark.core.context import AppContext
from paperbark.core.dates import get_current_time, get_sydney_date
from paperbark.core.errors import (
    FieldError,
    NotFoundError,
    PageConflictError,
    UnsupportedFileTypeError,
    ValidationFailedError,
)
from paperbark.core.schemas import ApiModel
from paperbark.document_requests.service import fulfil_open_request, publish_request_change
from paperbark.documents.creation import get_upload_status
from paperbark.documents.file_inspection import InspectedFile, inspect_file
from paperbark.documents.models import Document, DocumentPage, MimeType
from paperbark.documents.schemas import DocumentResponse, PageUploadForm
from paperbark.documents.thumbnails import ThumbnailResult, create_thumbnail
from paperbark.memberships.service import lock_membership, require_active_status

# Reading a HEIC header loads the whole file, and hashing competes with the event loop for the CPU.
_inspection_limiter = CapacityLimiter(1)


class _UploadTarget(ApiModel):
    document_id: UUID
    membership_id: UUID
    page_count: int
    storage_prefix: str
    stored_sha256: str | None


class _PageUpload:
    def __init__(self, target: _UploadTarget, page_index: int, file: InspectedFile) -> None:
        self.target = target
        self.page_index = page_index
        self.file = file
        self.storage_prefix = f"{target.storage_prefix}{page_index}-{file.sha256}/"
        self.file_key = f"{self.storage_prefix}file"
        self.thumbnail_key = f"{self.storage_prefix}thumbnail"


async def upload_page(
    context: AppContext, membership_id: UUID, document_id: UUID, form: PageUploadForm
) -> DocumentResponse:
    target = await _get_target(context, membership_id, document_id, form.page_index)
    file = await to_thread.run_sync(inspect_file, form.file.file, limiter=_inspection_limiter)
    if file.mime_type is MimeType.PDF and target.page_count > 1:
        raise UnsupportedFileTypeError(f"file is a PDF, but pageCount is {target.page_count}")

    upload = _PageUpload(target, form.page_index, file)
    if target.stored_sha256 is not None:
        _require_equal_content(upload, target.stored_sha256)
    else:
        thumbnail = await _store_objects(context, upload)
        try:
            await _commit_page(context, upload, thumbnail)
        except (PageConflictError, NotFoundError):
            # After any other error the commit may have succeeded, so the objects must stay.
            await context.storage.delete_objects(upload.storage_prefix)
            raise
    return await get_upload_status(context, membership_id, document_id)


async def _get_target(
    context: AppContext, membership_id: UUID, document_id: UUID, page_index: int
) -> _UploadTarget:
    is_page = and_(DocumentPage.document_id == Document.id, DocumentPage.page_index == page_index)
    statement = (
        select(
            Document.id.label("document_id"),
            Document.membership_id,
            Document.page_count,
            Document.storage_prefix,
            DocumentPage.sha256.label("stored_sha256"),
        )
        .outerjoin(DocumentPage, is_page)
        .where(Document.id == document_id, Document.membership_id == membership_id)
    )
    async with context.database.limit_bulk_operations():
        target = await context.database.fetch_first(_UploadTarget, statement)
    if target is None:
        raise NotFoundError("Document")
    if page_index >= target.page_count:
        message = f"pageIndex {page_index} is out of range for pageCount {target.page_count}"
        field_error = FieldError(field="pageIndex", code="out_of_range", message=message)
        raise ValidationFailedError([field_error])
    return target


def _require_equal_content(upload: _PageUpload, stored_sha256: str) -> None:
    if upload.file.sha256 != stored_sha256:
        raise PageConflictError(f"pageIndex {upload.page_index} already has different content")


async def _store_objects(context: AppContext, upload: _PageUpload) -> ThumbnailResult:
    await context.storage.put_object(upload.file_key, upload.file.content, upload.file.mime_type)
    thumbnail = await create_thumbnail(upload.file) if upload.page_index == 0 else ThumbnailResult()
    if thumbnail.jpeg:
        content = io.BytesIO(thumbnail.jpeg)
        await context.storage.put_object(upload.thumbnail_key, content, MimeType.JPEG)
    return thumbnail


async def _commit_page(
    context: AppContext, upload: _PageUpload, thumbnail: ThumbnailResult
) -> None:
    """Record the page. The last one completes the document and fulfils its request."""
    target = upload.target
    async with context.database.limit_bulk_operations(), context.database.begin() as session:
        membership = await lock_membership(session, target.membership_id)
        document = await session.get(Document, target.document_id, with_for_update=True)
        # Before the status check, so that the caller deletes objects that no cleanup would find.
        if document is None or document.storage_prefix != target.storage_prefix:
            raise NotFoundError("Document")
        require_active_status(membership)
        if stored_page := await session.get(DocumentPage, (document.id, upload.page_index)):
            _require_equal_content(upload, stored_page.sha256)
            return
        _add_page(session, document, upload, thumbnail)
        changed_request_id = document.request_id if document.uploaded_at else None
        if changed_request_id:
            await fulfil_open_request(session, changed_request_id)
    if changed_request_id:
        await publish_request_change(context, membership, changed_request_id)


def _add_page(
    session: AsyncSession, document: Document, upload: _PageUpload, thumbnail: ThumbnailResult
) -> None:
    session.add(
        DocumentPage(
            document_id=document.id,
            page_index=upload.page_index,
            storage_key=upload.file_key,
            mime_type=upload.file.mime_type,
            size_bytes=upload.file.size_bytes,
            sha256=upload.file.sha256,
        )
    )
    document.size_bytes += upload.file.size_bytes
    document.uploaded_page_indexes = sorted([*document.uploaded_page_indexes, upload.page_index])
    if upload.page_index == 0:
        document.mime_type = upload.file.mime_type
        document.thumbnail_key = upload.thumbnail_key if thumbnail.jpeg else None
        document.is_password_protected = thumbnail.is_password_protected
    if len(document.uploaded_page_indexes) == document.page_count:
        document.uploaded_at = get_current_time()
        document.effective_date = document.doc_date or get_sydney_date(document.uploaded_at)
