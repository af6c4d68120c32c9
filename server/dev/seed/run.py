from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import delete, select

from dev.database import delete_all_rows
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
from paperbark.firms.service import create_firm

# Seeding takes many transactions. This firm exists from before the first until after the last.
MARKER_FIRM_NAME = "Seeding in progress"


async def seed_empty_database(context: AppContext) -> None:
    """Seed a database that has no firms, or whose previous seeding was interrupted."""
    database = context.database
    firm_names = (await database.execute(select(Firm.name))).scalars().all()
    if MARKER_FIRM_NAME in firm_names:
        await delete_all_rows(database)
    elif firm_names:
        return
    marker_id = await create_firm(database, MARKER_FIRM_NAME)
    await _seed_demo_data(context)
    await database.execute(delete(Firm).where(Firm.id == marker_id))


async def _seed_demo_data(context: AppContext) -> None:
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
