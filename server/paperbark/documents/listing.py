"""Lists a membership's uploaded documents, as models or as JSON that PostgreSQL serialises."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from paperbark.core.context import AppContext
from paperbark.core.database import AnySelect
from paperbark.core.json_rows import select_json_rows
from paperbark.core.pagination import Page, build_page_json, fetch_page, restrict_to_page
from paperbark.documents.models import Document
from paperbark.documents.queries import SELECT_DOCUMENTS, IdOrParameter, build_filter_conditions
from paperbark.documents.schemas import DocumentListQuery, DocumentResponse

_SORT_KEY = (Document.uploaded_at, Document.id)
_SELECT_JSON_ROWS = select_json_rows(DocumentResponse, SELECT_DOCUMENTS)


def _build_conditions(
    membership_id: IdOrParameter, query: DocumentListQuery
) -> list[ColumnElement[bool]]:
    conditions = build_filter_conditions(membership_id, query)
    if not query.search:
        return conditions
    # Selecting only ids is an index-only scan, so the table is read for the matches alone.
    page_ids = restrict_to_page(select(Document.id).where(*conditions), _SORT_KEY, query)
    return [Document.id.in_(page_ids.correlate(None))]


def _select_json_page(query: DocumentListQuery) -> AnySelect:
    conditions = _build_conditions(bindparam("membership_id"), query)
    return restrict_to_page(_SELECT_JSON_ROWS.where(*conditions), _SORT_KEY, query)


# The app opens the list with this query. Building a statement is a fifth of a request's time.
_DEFAULT_QUERY = DocumentListQuery()
_SELECT_DEFAULT_JSON_PAGE = _select_json_page(_DEFAULT_QUERY)


async def list_documents(
    context: AppContext, membership_id: UUID, query: DocumentListQuery
) -> Page[DocumentResponse]:
    statement = SELECT_DOCUMENTS.where(*_build_conditions(membership_id, query))
    return await fetch_page(context.database, DocumentResponse, statement, _SORT_KEY, query)


async def list_documents_as_json(
    context: AppContext, membership_id: UUID, query: DocumentListQuery
) -> str:
    """Return the JSON of list_documents, without decoding, validating and serialising each row."""
    statement = _SELECT_DEFAULT_JSON_PAGE if query == _DEFAULT_QUERY else _select_json_page(query)
    result = await context.database.execute(statement, {"membership_id": membership_id})
    return build_page_json(DocumentResponse, result.scalars().all(), _SORT_KEY, query)
