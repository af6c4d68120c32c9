"""Parameters and responses that the client's and the accountant's document routes share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import Path, Query, Request
from fastapi.responses import StreamingResponse
from starlette.exceptions import HTTPException
from starlette.formparsers import MultiPartParser

from paperbark.core.errors import FileTooLargeError, parse_input
from paperbark.documents.downloads import Download
from paperbark.documents.file_inspection import MAX_FILE_BYTES
from paperbark.documents.models import MAX_PAGE_COUNT
from paperbark.documents.schemas import DocumentFilters, PageUploadForm

# The file, and room for the multipart boundaries, part headers and pageIndex.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 16 * 1024
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": PageUploadForm.model_json_schema()}},
}

# Every upload in progress holds this much in memory before it moves to a temporary file.
MultiPartParser.spool_max_size = 256 * 1024

DocumentId = Annotated[UUID, Path(alias="documentId")]
PageIndex = Annotated[int, Path(alias="pageIndex", ge=0, lt=MAX_PAGE_COUNT)]
Filters = Annotated[DocumentFilters, Query()]


@asynccontextmanager
async def read_upload_form(request: Request) -> AsyncIterator[PageUploadForm]:
    """Parse the body inside the route. FastAPI would read a Form parameter before authorisation."""
    try:
        form_data = await request.form(max_files=1, max_fields=4)
    except HTTPException as error:
        if error.status_code == 413:
            raise FileTooLargeError(MAX_FILE_BYTES) from error
        raise
    try:
        yield parse_input(PageUploadForm, dict(form_data))
    finally:
        await form_data.close()


def create_download_response(download: Download) -> StreamingResponse:
    encoded_name = quote(download.file_name, safe="")
    if encoded_name == download.file_name:
        headers = {"Content-Disposition": f'attachment; filename="{encoded_name}"'}
    else:
        headers = {"Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}"}
    if download.size_bytes is not None:
        headers["Content-Length"] = str(download.size_bytes)
    return StreamingResponse(download.chunks, media_type=download.media_type, headers=headers)
