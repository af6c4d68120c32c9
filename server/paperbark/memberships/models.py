from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from paperbark.core.models import Base, create_enum_type


class MembershipStatus(StrEnum):
    ACTIVE = auto()
    REMOVED = auto()


class Membership(Base):
    """One client at one firm. Its id scopes every request, document and message."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("user_id", "firm_id"),
        Index(None, "firm_id", "joined_at", "id"),
        CheckConstraint(
            "greatest(client_read_sequence, accountant_read_sequence) <= latest_sequence",
            name="read_sequences_in_range",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[MembershipStatus] = mapped_column(
        create_enum_type(MembershipStatus), default=MembershipStatus.ACTIVE
    )
    client_display_name: Mapped[str]
    joined_at: Mapped[datetime] = mapped_column(server_default=func.now())
    retention_hold_until: Mapped[date | None]
    latest_sequence: Mapped[int] = mapped_column(server_default="0")
    client_read_sequence: Mapped[int] = mapped_column(server_default="0")
    accountant_read_sequence: Mapped[int] = mapped_column(server_default="0")
