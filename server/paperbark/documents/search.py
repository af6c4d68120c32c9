"""Text search that ignores case and accents. Stored text and search terms are folded alike."""

import re
import unicodedata

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import aliased

from paperbark.documents.models import Document
from paperbark.documents.schemas import DocumentCreate

# Letters whose stroke Unicode does not decompose, and apostrophes, which people omit or curl.
_CHARACTER_FOLDS = str.maketrans("đøł", "dol", "'\u2018\u2019")
_AMOUNT_PATTERN = re.compile(r"-?\$?[0-9][0-9,.]*")
_DECIMAL_COMMA_PATTERN = re.compile(r",(?=[0-9]{1,2}$)")

# The subquery runs only for a long text. Naming search_text directly would read the table for all.
_SAME_DOCUMENT = aliased(Document)
_SEARCH_TEXT = func.coalesce(
    Document.short_search_text,
    select(_SAME_DOCUMENT.search_text).where(_SAME_DOCUMENT.id == Document.id).scalar_subquery(),
)


def fold_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    base_text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    return " ".join(base_text.translate(_CHARACTER_FOLDS).split())


def build_search_text(document: DocumentCreate) -> str:
    total = None if document.total is None else f"{document.total:.2f}"
    parts = (document.supplier, document.note, document.file_name, total)
    return fold_text(" ".join(part for part in parts if part))


def build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    terms = [term for term in fold_text(search).split() if term != "$"]
    return [
        or_(*(_SEARCH_TEXT.contains(text, autoescape=True) for text in _expand_term(term)))
        for term in terms
    ]


def _expand_term(term: str) -> list[str]:
    """Add the stored spellings of a typed amount: "$1,264.90" is 1264.90 and "12,50" is 12.50."""
    if not _AMOUNT_PATTERN.fullmatch(term):
        return [term]
    amount = term.replace("$", "")
    decimal_comma_amount = _DECIMAL_COMMA_PATTERN.sub(".", amount)
    return sorted({term, amount.replace(",", ""), decimal_comma_amount.replace(",", "")})
