"""Streams the filtered documents and a CSV summary as one ZIP file, in bounded memory."""

import codecs
import csv
import stat
import tempfile
from collections import defaultdict
from collections.abc import AsyncIterable, AsyncIterator
from datetime import datetime
from typing import IO
from uuid import UUID

from sqlalchemy import select
from stream_zip import ZIP_AUTO, AsyncMemberFile, async_stream_zip

from paperbark.core.context import AppContext
from paperbark.core.dates import SYDNEY_TIME_ZONE, get_current_time, get_sydney_date
from paperbark.core.pagination import MAX_PAGE_SIZE
from paperbark.core.storage import CHUNK_SIZE_BYTES
from paperbark.documents.downloads import Download
from paperbark.documents.export_summary import SUMMARY_HEADER, build_summary_row
from paperbark.documents.file_names import build_page_file_name, get_file_stem
from paperbark.documents.listing import list_documents
from paperbark.documents.models import DocumentPage
from paperbark.documents.schemas import DocumentFilters, DocumentListQuery, DocumentResponse


async def open_export(
    context: AppContext, membership_id: UUID, filters: DocumentFilters
) -> Download:
    # Once streaming starts, a failure can only abort the connection. This one is a clear 503.
    await context.storage.check_availability()
    members = _generate_members(context, membership_id, filters)
    return Download(
        chunks=aiter(async_stream_zip(members, chunk_size=CHUNK_SIZE_BYTES)),
        media_type="application/zip",
        file_name=f"paperbark-documents-{get_sydney_date(get_current_time())}.zip",
    )


async def _generate_members(
    context: AppContext, membership_id: UUID, filters: DocumentFilters
) -> AsyncIterator[AsyncMemberFile]:
    with tempfile.TemporaryFile() as summary_file:
        # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
        summary_text = codecs.getwriter("utf-8-sig")(summary_file)
        summary_writer = csv.writer(summary_text, quoting=csv.QUOTE_ALL)
        summary_writer.writerow(SUMMARY_HEADER)
        document_number = 0
        async for document, pages in _generate_documents(context, membership_id, filters):
            document_number += 1
            file_names = [_build_file_name(document_number, document, page) for page in pages]
            summary_writer.writerow(build_summary_row(document, file_names))
            for file_name, page in zip(file_names, pages, strict=True):
                chunks = await context.storage.open_object(page.storage_key)
                yield _build_member(file_name, document.created_at, page.size_bytes, chunks)

        size_bytes = summary_file.tell()
        chunks = _read_chunks(summary_file)
        yield _build_member("summary.csv", get_current_time(), size_bytes, chunks)


async def _generate_documents(
    context: AppContext, membership_id: UUID, filters: DocumentFilters
) -> AsyncIterator[tuple[DocumentResponse, list[DocumentPage]]]:
    query = DocumentListQuery(**dict(filters), limit=MAX_PAGE_SIZE)
    while True:
        batch = await list_documents(context, membership_id, query)
        pages = await _fetch_pages(context, [document.id for document in batch.items])
        for document in batch.items:
            yield document, pages[document.id]
        if batch.next_cursor is None:
            return
        query.cursor = batch.next_cursor


async def _fetch_pages(
    context: AppContext, document_ids: list[UUID]
) -> dict[UUID, list[DocumentPage]]:
    statement = (
        select(DocumentPage)
        .where(DocumentPage.document_id.in_(document_ids))
        .order_by(DocumentPage.page_index)
    )
    pages_by_document_id = defaultdict(list)
    async with context.database.begin() as session:
        for page in await session.scalars(statement):
            pages_by_document_id[page.document_id].append(page)
    return pages_by_document_id


def _build_file_name(document_number: int, document: DocumentResponse, page: DocumentPage) -> str:
    """document_number makes the name unique, and sorts the files like the summary's rows."""
    document_date = document.doc_date or get_sydney_date(document.created_at)
    label = document.supplier or get_file_stem(document.file_name) or document.category
    title = f"{document_number:04d} {document_date} {label}"
    return build_page_file_name(title, page.page_index, document.page_count, page.mime_type)


def _build_member(
    file_name: str, modified_at: datetime, size_bytes: int, chunks: AsyncIterable[bytes]
) -> AsyncMemberFile:
    # Level 0, because images and PDFs are already compressed.
    method = ZIP_AUTO(size_bytes, level=0)
    return file_name, modified_at.astimezone(SYDNEY_TIME_ZONE), stat.S_IFREG | 0o644, method, chunks


async def _read_chunks(file: IO[bytes]) -> AsyncIterator[bytes]:
    file.seek(0)
    while chunk := file.read(CHUNK_SIZE_BYTES):
        yield chunk
