"""The rows of the CSV file in an export."""

from paperbark.core.dates import get_sydney_date
from paperbark.documents.schemas import DocumentResponse

SUMMARY_HEADER = (
    "Date",
    "Supplier",
    "Supplier ABN",
    "Category",
    "Total",
    "GST",
    "Currency",
    "Note",
    "Request",
    "Sent",
    "Original file name",
    "Files",
)
_FORMULA_PREFIXES = ("=", "+", "-", "@")


def build_summary_row(document: DocumentResponse, file_names: list[str]) -> tuple[object, ...]:
    """Amounts are not escaped, so a refund stays a number that a spreadsheet can add."""
    return (
        document.doc_date,
        _escape_formula(document.supplier),
        _escape_formula(document.supplier_business_number),
        document.category,
        document.total,
        document.gst_amount,
        document.currency,
        _escape_formula(document.note),
        _escape_formula(document.request_title),
        get_sydney_date(document.uploaded_at or document.created_at),
        _escape_formula(document.file_name),
        " | ".join(file_names),
    )


def _escape_formula(text: str | None) -> str | None:
    return f"'{text}" if text and text.startswith(_FORMULA_PREFIXES) else text
