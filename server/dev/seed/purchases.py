"""A plumber's purchases, read from purchases.toml. Every business in it is invented."""

import tomllib
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

from paperbark.core.dates import get_current_time, get_sydney_date
from paperbark.documents.models import DocumentCategory


class Purchase(BaseModel):
    supplier: str
    age_days: int
    items: dict[str, Decimal]
    category: DocumentCategory = DocumentCategory.RECEIPT
    currency: str = "AUD"
    request_key: str | None = None
    pdf_file_name: str | None = None
    has_card_slip: bool = False
    note: str | None = None

    @property
    def purchase_date(self) -> date:
        return get_sydney_date(get_current_time()) - timedelta(days=self.age_days)

    @property
    def total(self) -> Decimal:
        return sum(self.items.values(), Decimal(0))

    @property
    def gst_amount(self) -> Decimal | None:
        return round(self.total / 11, 2) if self.currency == "AUD" else None


def load_purchases(firm_key: str) -> list[Purchase]:
    text = Path(__file__).with_name("purchases.toml").read_text("utf-8")
    entries = tomllib.loads(text, parse_float=Decimal)[firm_key]
    return [Purchase.model_validate(entry) for entry in entries]
