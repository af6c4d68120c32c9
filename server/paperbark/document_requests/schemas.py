from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from paperbark.core.pagination import PageQuery
from paperbark.core.schemas import ApiModel, PatchModel, Sanitized, SanitizedOrNone
from paperbark.document_requests.models import DocumentRequestStatus

Title = Annotated[str, Field(min_length=1, max_length=200), Sanitized]
Note = Annotated[str | None, Field(max_length=2000), SanitizedOrNone]


class DocumentRequestCreate(ApiModel):
    title: Title
    note: Note = None
    due_date: date | None = None


class DocumentRequestUpdate(PatchModel):
    """An absent field is unchanged. Null clears note or dueDate."""

    title: Title = ""
    note: Note = None
    due_date: date | None = None
    status: DocumentRequestStatus = DocumentRequestStatus.OPEN


class DocumentRequestListQuery(PageQuery):
    status: DocumentRequestStatus | None = None


class DocumentRequestResponse(ApiModel):
    id: UUID
    firm_id: UUID
    user_id: UUID
    title: str
    note: str | None
    due_date: date | None
    status: DocumentRequestStatus
    document_count: int
    created_at: datetime
    fulfilled_at: datetime | None
