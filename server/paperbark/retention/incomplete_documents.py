"""Deletes documents whose upload was abandoned.

Unlike the purge, this deletes the row first. A phone can resume an upload at any time, and must not
complete a document whose earlier pages are being deleted.
"""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, insert, or_, select

from paperbark.core.database import Database
from paperbark.core.storage import ObjectStorage
from paperbark.documents.models import Document
from paperbark.memberships.models import Membership
from paperbark.retention.models import PendingObjectDeletion
from paperbark.users.models import User

INCOMPLETE_DOCUMENT_LIFETIME = timedelta(days=30)
BATCH_SIZE = 100


async def delete_incomplete_documents(
    database: Database, storage: ObjectStorage, now: datetime
) -> int:
    """Return the number of documents deleted."""
    document_count = await _delete_rows(database, now)
    await _delete_pending_objects(database, storage)
    return document_count


async def _delete_rows(database: Database, now: datetime) -> int:
    is_account_deleted = exists().where(
        Membership.id == Document.membership_id,
        User.id == Membership.user_id,
        User.deleted_at.is_not(None),
    )
    is_abandoned = Document.last_attempt_at < now - INCOMPLETE_DOCUMENT_LIFETIME
    deleted_documents = (
        delete(Document)
        .where(Document.uploaded_at.is_(None), or_(is_abandoned, is_account_deleted))
        .returning(Document.storage_prefix)
        .cte()
    )
    record_prefixes = insert(PendingObjectDeletion).from_select(
        [PendingObjectDeletion.storage_prefix], select(deleted_documents)
    )
    result = await database.execute(record_prefixes.execution_options(preserve_rowcount=True))
    return result.rowcount


async def _delete_pending_objects(database: Database, storage: ObjectStorage) -> None:
    prefix_column = PendingObjectDeletion.storage_prefix
    select_batch = select(prefix_column).limit(BATCH_SIZE)
    while prefixes := (await database.execute(select_batch)).scalars().all():
        for prefix in prefixes:
            await storage.delete_objects(prefix)
        await database.execute(delete(PendingObjectDeletion).where(prefix_column.in_(prefixes)))
