from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from paperbark.core.context import AppContext
from paperbark.core.dates import get_current_time, get_sydney_date
from paperbark.document_requests.models import DocumentRequest
from paperbark.retention.policy import calculate_retain_until


@dataclass(frozen=True)
class DemoRequest:
    title: str
    note: str | None
    age_days: int
    due_in_days: int | None = None


def get_month_start(months_ago: int) -> date:
    today = get_sydney_date(get_current_time())
    year, month_index = divmod(today.year * 12 + today.month - 1 - months_ago, 12)
    return date(year, month_index + 1, 1)


def build_harbour_requests() -> dict[str, DemoRequest]:
    quarter = f"{get_month_start(3):%b}–{get_month_start(1):%b}"
    return {
        "bank": DemoRequest(
            f"{get_month_start(1):%B} bank statement",
            "Business account, all pages",
            age_days=7,
            due_in_days=-4,
        ),
        "fuel": DemoRequest(
            f"Fuel receipts, {quarter}",
            f"For your quarterly BAS. {get_month_start(3):%B} is still missing.",
            age_days=45,
            due_in_days=1,
        ),
        "insurance": DemoRequest(
            "Van insurance invoice",
            f"The renewal from {get_month_start(2):%B}",
            age_days=3,
            due_in_days=19,
        ),
        "tools": DemoRequest("Tool purchases over $300", "For depreciation", age_days=70),
        "phone": DemoRequest("Latest phone bill", None, age_days=21, due_in_days=-10),
    }


def build_ridgeline_requests() -> dict[str, DemoRequest]:
    return {"rates": DemoRequest("Council rates notice", "For the rental unit", age_days=6)}


async def seed_requests(
    context: AppContext, membership_id: UUID, requests: dict[str, DemoRequest]
) -> dict[str, UUID]:
    """Return the ids of the new requests, under the same keys."""
    rows = {key: _build_row(membership_id, request) for key, request in requests.items()}
    async with context.database.begin() as session:
        session.add_all(rows.values())
    return {key: row.id for key, row in rows.items()}


def _build_row(membership_id: UUID, request: DemoRequest) -> DocumentRequest:
    now = get_current_time()
    created_at = now - timedelta(days=request.age_days)
    row = DocumentRequest(
        membership_id=membership_id,
        title=request.title,
        note=request.note,
        created_at=created_at,
        retain_until=calculate_retain_until(created_at),
    )
    if request.due_in_days is not None:
        row.due_date = get_sydney_date(now) + timedelta(days=request.due_in_days)
    return row
