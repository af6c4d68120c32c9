"""Text search that ignores case and accents. Stored text and search terms are folded alike."""

import re
import unicodedata

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import aliased

from paperbark.documents.models import Document
from paperbark.documents.schemas import DEFAULT_CURRENCY, DocumentCreate

# Letters whose stroke Unicode does not decompose, dashes, and quotes, which people omit or curl.
_CHARACTER_FOLDS = str.maketrans(
    "đðøł\u2010\u2013\u2014\u2212", "ddol----", "'\"\u02bc\u2018\u2019\u201c\u201d"
)
_DOLLAR_SIGN_PATTERN = re.compile(r"[a-z]{0,2}\$")
_AMOUNT_PATTERN = re.compile(r"-?[0-9][0-9,.]*")
_DECIMAL_COMMA_PATTERN = re.compile(r",[0-9]{1,2}$")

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
    # The app shows a foreign total with its currency code, so people search for both.
    foreign_currency = None if document.currency == DEFAULT_CURRENCY else document.currency
    parts = (document.supplier, document.note, document.file_name, foreign_currency, total)
    return fold_text(" ".join(part for part in parts if part))


def build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    terms = [term for term in fold_text(search).split() if not _DOLLAR_SIGN_PATTERN.fullmatch(term)]
    return [
        or_(*(_SEARCH_TEXT.contains(text, autoescape=True) for text in _expand_term(term)))
        for term in terms
    ]


def _expand_term(term: str) -> list[str]:
    """Add the stored spellings of a typed amount: "$1,264.90" is 1264.90 and "12,50" is 12.50."""
    amount = _DOLLAR_SIGN_PATTERN.sub("", term)
    if not _AMOUNT_PATTERN.fullmatch(amount):
        return [term]
    spellings = {term, amount.replace(",", "")}
    if _DECIMAL_COMMA_PATTERN.search(amount):
        spellings.add(amount.replace(".", "").replace(",", "."))
    return sorted(spellings)
