"""The rows of the CSV file in an export."""

import re
import unicodedata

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
_BUSINESS_NUMBER_PATTERN = re.compile(r"([0-9]{2})([0-9]{3})([0-9]{3})([0-9]{3})")


def build_summary_row(document: DocumentResponse, file_names: list[str]) -> tuple[object, ...]:
    """Amounts are not escaped, so a refund stays a number that a spreadsheet can add."""
    return (
        document.doc_date,
        _escape_text(document.supplier),
        _format_business_number(document.supplier_business_number),
        document.category,
        document.total,
        document.gst_amount,
        document.currency,
        _escape_text(document.note),
        _escape_text(document.request_title),
        get_sydney_date(document.uploaded_at or document.created_at),
        _escape_text(document.file_name),
        " | ".join(file_names),
    )


def _format_business_number(digits: str | None) -> str | None:
    """Group the digits as an ABN is printed, or a spreadsheet shows them as 5.18E+10."""
    match = _BUSINESS_NUMBER_PATTERN.fullmatch(digits or "")
    return " ".join(match.groups()) if match else _escape_text(digits)


def _escape_text(text: str | None) -> str | None:
    """Even in quotes, a spreadsheet reads =A1 as a formula, 00123 as 123 and 7-11 as a date."""
    if not text:
        return text
    is_formula = unicodedata.normalize("NFKC", text).startswith(_FORMULA_PREFIXES)
    has_letter = any(char.isalpha() for char in text)
    return f"'{text}" if is_formula or not has_letter else text
