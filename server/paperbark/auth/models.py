from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from paperbark.core.models import Base


class SignInCode(Base):
    """The current code of one address, and the count of codes sent to it in the current window."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
    request_count: Mapped[int]
    window_ends_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # The Socket.IO id of the latest connection, by which any process can disconnect it.
    socket_id: Mapped[str | None]
