from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from dev.seed.accounts import seed_accounts
from dev.seed.documents import seed_document
from dev.seed.messages import seed_conversation
from dev.seed.purchases import load_purchases
from dev.seed.requests import build_harbour_requests, build_ridgeline_requests, seed_requests
from paperbark.core.context import AppContext
from paperbark.document_requests.models import DocumentRequestStatus
from paperbark.document_requests.schemas import DocumentRequestUpdate
from paperbark.document_requests.service import update_request
from paperbark.firms.models import Firm


async def seed_empty_database(context: AppContext) -> None:
    if (await context.database.execute(select(Firm.id).limit(1))).first():
        return
    memberships = await seed_accounts(context)
    await _seed_harbour_workspace(context, memberships.harbour_id)
    await seed_requests(context, memberships.ridgeline_id, build_ridgeline_requests())
    await _seed_documents(context, memberships.ridgeline_id, "ridgeline", request_ids={})


async def _seed_harbour_workspace(context: AppContext, membership_id: UUID) -> None:
    request_ids = await seed_requests(context, membership_id, build_harbour_requests())
    document_ids = await _seed_documents(context, membership_id, "harbour", request_ids)
    reopening = DocumentRequestUpdate(status=DocumentRequestStatus.OPEN)
    await update_request(context, membership_id, request_ids["fuel"], reopening)
    await seed_conversation(context, membership_id, receipt_id=document_ids[0])


async def _seed_documents(
    context: AppContext, membership_id: UUID, firm_key: str, request_ids: Mapping[str, UUID]
) -> list[UUID]:
    return [
        await seed_document(context, membership_id, purchase, request_ids)
        for purchase in load_purchases(firm_key)
    ]
