from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from paperbark.core.context import AppContext
from paperbark.core.errors import NotFoundError
from paperbark.documents.file_names import build_page_file_name, get_file_stem
from paperbark.documents.models import Document, DocumentPage, MimeType
from paperbark.documents.queries import is_uploaded_in


@dataclass(frozen=True)
class Download:
    chunks: AsyncIterator[bytes]
    media_type: str
    file_name: str
    size_bytes: int | None = None


async def open_page(
    context: AppContext, membership_id: UUID, document_id: UUID, page_index: int
) -> Download:
    statement = (
        select(DocumentPage, Document.file_name, Document.supplier, Document.page_count)
        .join_from(DocumentPage, Document)
        .where(
            is_uploaded_in(membership_id),
            Document.id == document_id,
            DocumentPage.page_index == page_index,
        )
    )
    page = (await context.database.execute(statement)).first()
    if page is None:
        raise NotFoundError("Page")
    title = get_file_stem(page.file_name) or page.supplier or "document"
    return Download(
        chunks=await context.storage.open_object(page.storage_key),
        media_type=page.mime_type,
        file_name=build_page_file_name(title, page_index, page.page_count, page.mime_type),
        size_bytes=page.size_bytes,
    )


async def open_thumbnail(context: AppContext, membership_id: UUID, document_id: UUID) -> Download:
    statement = select(Document.thumbnail_key).where(
        is_uploaded_in(membership_id), Document.id == document_id
    )
    thumbnail_key = (await context.database.execute(statement)).scalar()
    if thumbnail_key is None:
        raise NotFoundError("Thumbnail")
    chunks = await context.storage.open_object(thumbnail_key)
    return Download(chunks, MimeType.JPEG, "thumbnail.jpg")
