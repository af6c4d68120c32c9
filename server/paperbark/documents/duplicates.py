from uuid import UUID

from paperbark.core.context import AppContext
from paperbark.core.pagination import MAX_PAGE_SIZE, Page
from paperbark.documents.models import Document, DocumentPage
from paperbark.documents.queries import SELECT_DOCUMENTS, is_uploaded_in
from paperbark.documents.schemas import DocumentResponse, DuplicateQuery
from paperbark.documents.search import fold_text


async def find_duplicates(
    context: AppContext, membership_id: UUID, query: DuplicateQuery
) -> Page[DocumentResponse]:
    """List documents with an equal first file, then those with equal supplier, date and total."""
    candidates = (
        SELECT_DOCUMENTS.where(is_uploaded_in(membership_id))
        .order_by(Document.uploaded_at.desc())
        .limit(MAX_PAGE_SIZE)
    )
    matches: list[DocumentResponse] = []
    if query.sha256:
        statement = candidates.join(DocumentPage, DocumentPage.document_id == Document.id).where(
            DocumentPage.page_index == 0, DocumentPage.sha256 == query.sha256
        )
        matches += await context.database.fetch_all(DocumentResponse, statement)
    if query.supplier and query.doc_date and query.total is not None:
        statement = candidates.where(
            # effective_date is indexed, and equals doc_date wherever that is set.
            Document.effective_date == query.doc_date,
            Document.doc_date.is_not(None),
            Document.total == query.total,
        )
        matches += [
            document
            for document in await context.database.fetch_all(DocumentResponse, statement)
            if fold_text(document.supplier or "") == fold_text(query.supplier)
            and document not in matches
        ]
    return Page(items=matches)
