import io
from collections.abc import Mapping
from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy import update

from dev.seed.accounts import SAMPLE_BUSINESS_NUMBER
from dev.seed.paperwork import render_files
from dev.seed.purchases import Purchase
from dev.seed.timestamps import get_past_time
from paperbark.core.context import AppContext
from paperbark.documents.creation import create_document
from paperbark.documents.models import Document, MimeType
from paperbark.documents.page_upload import upload_page
from paperbark.documents.schemas import DocumentCreate, PageUploadForm
from paperbark.retention.policy import calculate_retain_until


async def seed_document(
    context: AppContext, membership_id: UUID, purchase: Purchase, request_ids: Mapping[str, UUID]
) -> UUID:
    """Upload the purchase through the real services, then backdate it."""
    files = render_files(purchase)
    body = DocumentCreate(
        id=uuid4(),
        category=purchase.category,
        mime_type=MimeType.PDF if purchase.pdf_file_name else MimeType.JPEG,
        page_count=len(files),
        request_id=request_ids[purchase.request_key] if purchase.request_key else None,
        file_name=purchase.pdf_file_name,
        supplier=purchase.supplier,
        supplier_business_number=SAMPLE_BUSINESS_NUMBER,
        doc_date=purchase.purchase_date,
        total=purchase.total,
        gst_amount=purchase.gst_amount,
        currency=purchase.currency,
        note=purchase.note,
    )
    await create_document(context, membership_id, body)
    for page_index, content in enumerate(files):
        form = PageUploadForm(page_index=page_index, file=UploadFile(io.BytesIO(content)))
        await upload_page(context, membership_id, body.id, form)

    uploaded_at = get_past_time(purchase.age_days - 2, "09:14")
    await context.database.execute(
        update(Document)
        .where(Document.id == body.id)
        .values(
            created_at=uploaded_at,
            uploaded_at=uploaded_at,
            retain_until=calculate_retain_until(uploaded_at),
        )
    )
    return body.id
