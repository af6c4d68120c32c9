"""Re-encrypts every encrypted column with the first of ENCRYPTION_KEYS."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import InstrumentedAttribute

from paperbark.core.database import Database
from paperbark.core.encryption import FieldCipher
from paperbark.documents.models import DocumentText
from paperbark.users.models import User

BATCH_SIZE = 500


async def rotate_encrypted_columns(database: Database, cipher: FieldCipher) -> int:
    """Return the number of values rewritten. Safe to interrupt, and to run beside the API."""
    tax_ref_count = await _rotate_column(database, cipher, User.id, User.encrypted_tax_ref)
    ocr_text_count = await _rotate_column(
        database, cipher, DocumentText.document_id, DocumentText.encrypted_ocr_text
    )
    return tax_ref_count + ocr_text_count


async def _rotate_column(
    database: Database,
    cipher: FieldCipher,
    id_column: InstrumentedAttribute[UUID],
    column: InstrumentedAttribute[bytes | None],
) -> int:
    first_batch = (
        select(id_column, column)
        .where(column.is_not(None))
        .order_by(id_column)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    batch = first_batch
    value_count = 0
    while True:
        async with database.begin() as session:
            changes = [
                {id_column.key: row_id, column.key: cipher.rotate_ciphertext(ciphertext)}
                for row_id, ciphertext in await session.execute(batch)
                if ciphertext
            ]
            if not changes:
                return value_count
            await session.execute(update(id_column.class_), changes)
        value_count += len(changes)
        batch = first_batch.where(id_column > changes[-1][id_column.key])
