from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from paperbark.core.context import AppContext
from paperbark.core.database import select_fields
from paperbark.core.dates import get_current_time
from paperbark.core.errors import NotFoundError
from paperbark.core.pagination import Page, fetch_page
from paperbark.document_requests.models import DocumentRequest, DocumentRequestStatus
from paperbark.document_requests.schemas import (
    DocumentRequestCreate,
    DocumentRequestListQuery,
    DocumentRequestResponse,
    DocumentRequestUpdate,
)
from paperbark.documents.models import Document
from paperbark.memberships.models import Membership
from paperbark.memberships.service import lock_active_membership
from paperbark.realtime.publisher import publish_to_membership
from paperbark.realtime.schemas import RequestChangedEvent, ServerEvent
from paperbark.retention.policy import calculate_retain_until

_DOCUMENT_COUNT = select(func.count()).where(
    Document.request_id == DocumentRequest.id, Document.uploaded_at.is_not(None)
)
_SELECT_REQUESTS = select_fields(
    DocumentRequest.id,
    Membership.firm_id,
    Membership.user_id,
    DocumentRequest.title,
    DocumentRequest.note,
    DocumentRequest.due_date,
    DocumentRequest.status,
    _DOCUMENT_COUNT.label("document_count"),
    DocumentRequest.created_at,
    DocumentRequest.fulfilled_at,
).join_from(DocumentRequest, Membership)


async def list_requests(
    context: AppContext, membership_id: UUID, query: DocumentRequestListQuery
) -> Page[DocumentRequestResponse]:
    statement = _SELECT_REQUESTS.where(DocumentRequest.membership_id == membership_id)
    if query.status:
        statement = statement.where(DocumentRequest.status == query.status)
    sort_key = (DocumentRequest.created_at, DocumentRequest.id)
    return await fetch_page(context.database, DocumentRequestResponse, statement, sort_key, query)


async def get_request(
    context: AppContext, membership_id: UUID, request_id: UUID
) -> DocumentRequestResponse:
    statement = _SELECT_REQUESTS.where(
        DocumentRequest.membership_id == membership_id, DocumentRequest.id == request_id
    )
    request = await context.database.fetch_first(DocumentRequestResponse, statement)
    if request is None:
        raise NotFoundError("Request")
    return request


async def create_request(
    context: AppContext, membership_id: UUID, body: DocumentRequestCreate
) -> DocumentRequestResponse:
    request = DocumentRequest(
        membership_id=membership_id,
        title=body.title,
        note=body.note,
        due_date=body.due_date,
        retain_until=calculate_retain_until(get_current_time()),
        is_reminder_pending=True,
    )
    async with context.database.begin() as session:
        membership = await lock_active_membership(session, membership_id)
        session.add(request)
        await session.flush()
        # A read that failed after the commit would return 503, and the retry would be a duplicate.
        result = await session.execute(_SELECT_REQUESTS.where(DocumentRequest.id == request.id))
    await publish_request_change(context, membership, request.id)
    return DocumentRequestResponse.model_validate(result.mappings().one())


async def update_request(
    context: AppContext, membership_id: UUID, request_id: UUID, body: DocumentRequestUpdate
) -> DocumentRequestResponse:
    async with context.database.begin() as session:
        membership = await lock_active_membership(session, membership_id)
        request = await session.get(DocumentRequest, request_id)
        if request is None or request.membership_id != membership_id:
            raise NotFoundError("Request")
        for attribute_name, value in body.get_changes().items():
            setattr(request, attribute_name, value)
        if request.status is DocumentRequestStatus.FULFILLED:
            request.fulfilled_at = request.fulfilled_at or get_current_time()
        else:
            request.fulfilled_at = None
    await publish_request_change(context, membership, request_id)
    return await get_request(context, membership_id, request_id)


async def fulfil_open_request(session: AsyncSession, request_id: UUID) -> None:
    await session.execute(
        update(DocumentRequest)
        .where(
            DocumentRequest.id == request_id, DocumentRequest.status == DocumentRequestStatus.OPEN
        )
        .values(status=DocumentRequestStatus.FULFILLED, fulfilled_at=func.now())
    )


async def publish_request_change(
    context: AppContext, membership: Membership, request_id: UUID
) -> None:
    event = RequestChangedEvent(firm_id=membership.firm_id, request_id=request_id)
    await publish_to_membership(context, membership.id, ServerEvent.REQUEST_CHANGED, event)
