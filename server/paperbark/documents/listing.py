"""Lists a membership's uploaded documents, as models or as JSON that PostgreSQL serialises."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from paperbark.core.context import AppContext
from paperbark.core.database import AnySelect
from paperbark.core.json_rows import select_json_rows
from paperbark.core.pagination import (
    Page,
    build_page_json,
    build_page_parameters,
    fetch_page,
    restrict_to_page,
)
from paperbark.documents.models import Document
from paperbark.documents.queries import SELECT_DOCUMENTS, IdOrParameter, build_filter_conditions
from paperbark.documents.schemas import DocumentFilters, DocumentListQuery, DocumentResponse

_SORT_KEY = (Document.uploaded_at, Document.id)
_SELECT_JSON_ROWS = select_json_rows(DocumentResponse, SELECT_DOCUMENTS)


def _build_conditions(
    membership_id: IdOrParameter, filters: DocumentFilters
) -> list[ColumnElement[bool]]:
    conditions = build_filter_conditions(membership_id, filters)
    if not filters.search:
        return conditions
    # Selecting only ids is an index-only scan, so the table is read for the matches alone.
    page_ids = restrict_to_page(select(Document.id).where(*conditions), _SORT_KEY)
    return [Document.id.in_(page_ids.correlate(None))]


def _select_json_page(filters: DocumentFilters) -> AnySelect:
    conditions = _build_conditions(bindparam("membership_id"), filters)
    return restrict_to_page(_SELECT_JSON_ROWS.where(*conditions), _SORT_KEY)


# Most requests have no filter, and building a statement is a quarter of a request's time.
_SELECT_UNFILTERED_JSON_PAGE = _select_json_page(DocumentFilters())


async def list_documents(
    context: AppContext, membership_id: UUID, query: DocumentListQuery
) -> Page[DocumentResponse]:
    statement = SELECT_DOCUMENTS.where(*_build_conditions(membership_id, query))
    return await fetch_page(context.database, DocumentResponse, statement, _SORT_KEY, query)


async def list_documents_as_json(
    context: AppContext, membership_id: UUID, query: DocumentListQuery
) -> str:
    """Return the JSON of list_documents, without decoding, validating and serialising each row."""
    has_filter = any(getattr(query, name) for name in DocumentFilters.model_fields)
    statement = _select_json_page(query) if has_filter else _SELECT_UNFILTERED_JSON_PAGE
    parameters = {"membership_id": membership_id, **build_page_parameters(query)}
    result = await context.database.execute(statement, parameters)
    return build_page_json(DocumentResponse, result.scalars().all(), _SORT_KEY, query)
