from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Integer,
    Numeric,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from paperbark.core.models import Base, create_enum_type

MAX_PAGE_COUNT = 20


class DocumentCategory(StrEnum):
    RECEIPT = auto()
    INVOICE = auto()
    STATEMENT = auto()
    OTHER = auto()


class MimeType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"
    HEIC = "image/heic"


class Document(Base):
    """A document is complete, and visible to the firm, once uploaded_at is set."""

    __tablename__ = "documents"
    __table_args__ = (
        ForeignKeyConstraint(
            ["request_id", "membership_id"],
            ["document_requests.id", "document_requests.membership_id"],
        ),
        CheckConstraint(f"page_count BETWEEN 1 AND {MAX_PAGE_COUNT}", name="page_count_in_range"),
        CheckConstraint(
            "(uploaded_at IS NOT NULL) = (cardinality(uploaded_page_indexes) = page_count)",
            name="uploaded_has_all_pages",
        ),
        # A client's rows are scattered over the table. This index holds them together, with every
        # column that a search, a period filter or the summary reads.
        Index(
            None,
            "membership_id",
            "uploaded_at",
            "id",
            "effective_date",
            postgresql_include=["category", "currency", "total", "gst_amount", "short_search_text"],
        ),
        Index(None, "membership_id", "category", "uploaded_at", "id"),
        Index(None, "membership_id", "effective_date"),
        Index(
            None, "request_id", "uploaded_at", "id", postgresql_where=text("request_id IS NOT NULL")
        ),
        Index(None, "last_attempt_at", postgresql_where=text("uploaded_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    request_id: Mapped[UUID | None]
    category: Mapped[DocumentCategory] = mapped_column(create_enum_type(DocumentCategory))
    mime_type: Mapped[MimeType] = mapped_column(create_enum_type(MimeType))
    page_count: Mapped[int]
    uploaded_page_indexes: Mapped[list[int]] = mapped_column(
        ARRAY(Integer, dimensions=1), server_default="{}"
    )
    size_bytes: Mapped[int] = mapped_column(server_default="0")
    # Every object of the document is under this prefix, including any that a crash left behind.
    storage_prefix: Mapped[str]
    thumbnail_key: Mapped[str | None]
    is_password_protected: Mapped[bool] = mapped_column(server_default="false")
    file_name: Mapped[str | None]
    supplier: Mapped[str | None]
    supplier_business_number: Mapped[str | None]
    doc_date: Mapped[date | None]
    total: Mapped[Decimal | None] = mapped_column(Numeric(17, 2))
    gst_amount: Mapped[Decimal | None] = mapped_column(Numeric(17, 2))
    currency: Mapped[str]
    note: Mapped[str | None]
    search_text: Mapped[str]
    # NULL where search_text does not fit in an index entry, which PostgreSQL limits to 2,704 bytes.
    short_search_text: Mapped[str | None] = mapped_column(
        Computed("CASE WHEN octet_length(search_text) <= 2000 THEN search_text END", persisted=True)
    )
    # doc_date, or else the Sydney date of uploaded_at. Period filters compare this column.
    effective_date: Mapped[date | None]
    created_at: Mapped[datetime]
    last_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    uploaded_at: Mapped[datetime | None]
    retain_until: Mapped[date]


class DocumentPage(Base):
    __tablename__ = "document_pages"

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    page_index: Mapped[int] = mapped_column(primary_key=True)
    storage_key: Mapped[str]
    mime_type: Mapped[MimeType] = mapped_column(create_enum_type(MimeType))
    size_bytes: Mapped[int]
    sha256: Mapped[str] = mapped_column(index=True)


class DocumentText(Base):
    """Recognised text, in its own table so that lists and searches read narrow rows."""

    __tablename__ = "document_texts"

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    encrypted_ocr_text: Mapped[bytes]
