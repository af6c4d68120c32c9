from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from paperbark.core.models import Base, create_enum_type

PENDING_INDEX_PREDICATE = text("status = 'pending'")


class InvitationStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    REVOKED = auto()
    # Never stored: a pending invitation reads as expired once expires_at has passed.
    EXPIRED = auto()


class Invitation(Base):
    __tablename__ = "invitations"
    __table_args__ = (
        Index(None, "firm_id", "email", unique=True, postgresql_where=PENDING_INDEX_PREDICATE),
        Index(None, "firm_id", "sent_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id"))
    # Erased when the account with this address is deleted.
    email: Mapped[str | None] = mapped_column(index=True)
    client_display_name: Mapped[str]
    status: Mapped[InvitationStatus] = mapped_column(
        create_enum_type(InvitationStatus), default=InvitationStatus.PENDING
    )
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
