from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from paperbark.core.models import Base, create_enum_type

MAX_BODY_LENGTH = 2000


class SenderRole(StrEnum):
    CLIENT = auto()
    ACCOUNTANT = auto()


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("membership_id", "sequence"),
        CheckConstraint(f"char_length(body) BETWEEN 1 AND {MAX_BODY_LENGTH}", name="body_length"),
        Index(None, "document_id", postgresql_where=text("document_id IS NOT NULL")),
        Index(
            "ix_messages_reminder_pending",
            "membership_id",
            postgresql_where=text("is_reminder_pending"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    sequence: Mapped[int]
    sender_role: Mapped[SenderRole] = mapped_column(create_enum_type(SenderRole))
    body: Mapped[str]
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL")
    )
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    retain_until: Mapped[date]
    is_reminder_pending: Mapped[bool] = mapped_column(server_default="false")
