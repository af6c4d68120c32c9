"""Deletes the records of deleted accounts once their retention period and any hold have ended.

Every step is idempotent and objects go before rows, so the purge can be interrupted, or run twice
at once, without leaving an object that no row names.
"""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, or_, select

from paperbark.core.database import Database
from paperbark.core.storage import ObjectStorage
from paperbark.document_requests.models import DocumentRequest
from paperbark.documents.models import Document
from paperbark.memberships.models import Membership
from paperbark.messages.models import Message
from paperbark.retention.policy import get_earliest_australian_date
from paperbark.users.models import User

BATCH_SIZE = 100

_RetainedModel = type[Document] | type[Message] | type[DocumentRequest]


async def purge_expired_records(database: Database, storage: ObjectStorage, now: datetime) -> int:
    """Return the number of documents, messages and requests deleted."""
    today = get_earliest_australian_date(now)
    has_no_documents = ~exists().where(Document.request_id == DocumentRequest.id)
    message_count = await _purge_rows(database, Message, today)
    document_count = await _purge_documents(database, storage, today)
    request_count = await _purge_rows(database, DocumentRequest, today, has_no_documents)
    return message_count + document_count + request_count


def _select_expired_batch(model: _RetainedModel, today: date) -> Select[UUID]:
    return (
        select(model.id)
        .join(Membership, Membership.id == model.membership_id)
        .join(User, User.id == Membership.user_id)
        .where(
            User.deleted_at.is_not(None),
            model.retain_until < today,
            or_(Membership.retention_hold_until.is_(None), Membership.retention_hold_until < today),
        )
        .limit(BATCH_SIZE)
    )


async def _purge_documents(database: Database, storage: ObjectStorage, today: date) -> int:
    select_batch = _select_expired_batch(Document, today)
    document_count = 0
    while document_ids := (await database.execute(select_batch)).scalars().all():
        for document_id in document_ids:
            document_count += await _purge_document(database, storage, document_id, today)
    return document_count


async def _purge_document(
    database: Database, storage: ObjectStorage, document_id: UUID, today: date
) -> int:
    # Selected again, because the firm may have set a hold since the batch was read.
    statement = (
        _select_expired_batch(Document, today)
        .add_columns(Document.storage_prefix)
        .where(Document.id == document_id)
    )
    document = (await database.execute(statement)).first()
    if document is None:
        return 0
    await storage.delete_objects(document.storage_prefix)
    return (await database.execute(delete(Document).where(Document.id == document_id))).rowcount


async def _purge_rows(
    database: Database, model: _RetainedModel, today: date, *conditions: ColumnElement[bool]
) -> int:
    batch = (
        _select_expired_batch(model, today)
        .where(*conditions)
        .with_for_update(of=model, skip_locked=True)
    )
    delete_batch = delete(model).where(model.id.in_(batch))
    row_count = 0
    while batch_row_count := (await database.execute(delete_batch)).rowcount:
        row_count += batch_row_count
    return row_count
