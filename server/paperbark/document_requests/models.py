from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from paperbark.core.models import Base, create_enum_type


class DocumentRequestStatus(StrEnum):
    OPEN = auto()
    FULFILLED = auto()
    CANCELLED = auto()


class DocumentRequest(Base):
    __tablename__ = "document_requests"
    __table_args__ = (
        # The target of the foreign key that keeps a document and its request in one membership.
        UniqueConstraint("id", "membership_id"),
        Index(None, "membership_id", "created_at", "id"),
        Index(None, "membership_id", "status", "created_at", "id"),
        Index(
            "ix_document_requests_reminder_pending",
            "membership_id",
            postgresql_where=text("is_reminder_pending"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    title: Mapped[str]
    note: Mapped[str | None]
    due_date: Mapped[date | None]
    status: Mapped[DocumentRequestStatus] = mapped_column(
        create_enum_type(DocumentRequestStatus), default=DocumentRequestStatus.OPEN
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    fulfilled_at: Mapped[datetime | None]
    retain_until: Mapped[date]
    is_reminder_pending: Mapped[bool] = mapped_column(server_default="false")
