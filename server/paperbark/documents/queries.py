from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, case, select

from paperbark.core.database import select_fields
from paperbark.document_requests.models import DocumentRequest
from paperbark.documents.models import Document
from paperbark.documents.schemas import DocumentFilters, UploadState
from paperbark.documents.search import build_search_conditions
from paperbark.memberships.models import Membership

IdOrParameter = UUID | BindParameter[UUID]

_UPLOAD_STATE = case(
    (Document.uploaded_at.is_(None), UploadState.UPLOADING.value), else_=UploadState.UPLOADED.value
)
_REQUEST_TITLE = (
    select(DocumentRequest.title)
    .where(DocumentRequest.id == Document.request_id)
    .correlate(Document)
)

SELECT_DOCUMENTS = select_fields(
    Document.id,
    Membership.firm_id,
    Membership.user_id,
    Document.request_id,
    _REQUEST_TITLE.label("request_title"),
    Document.category,
    Document.mime_type,
    Document.page_count,
    Document.size_bytes,
    Document.file_name,
    Document.supplier,
    Document.supplier_business_number,
    Document.doc_date,
    Document.total,
    Document.gst_amount,
    Document.currency,
    Document.note,
    Document.thumbnail_key.is_not(None).label("has_thumbnail"),
    Document.is_password_protected,
    _UPLOAD_STATE.label("upload_state"),
    Document.uploaded_page_indexes,
    Document.created_at,
    Document.uploaded_at,
    Document.retain_until,
).join_from(Document, Membership)


def is_uploaded_in(membership_id: IdOrParameter) -> ColumnElement[bool]:
    return and_(Document.membership_id == membership_id, Document.uploaded_at.is_not(None))


def build_filter_conditions(
    membership_id: IdOrParameter, filters: DocumentFilters
) -> list[ColumnElement[bool]]:
    """The conditions that the list, the summary and the export share."""
    conditions = [is_uploaded_in(membership_id)]
    if filters.category:
        conditions.append(Document.category == filters.category)
    if filters.request_id:
        conditions.append(Document.request_id == filters.request_id)
    if filters.date_from:
        conditions.append(Document.effective_date >= filters.date_from)
    if filters.date_to:
        conditions.append(Document.effective_date <= filters.date_to)
    if filters.search:
        conditions.extend(build_search_conditions(filters.search))
    return conditions
