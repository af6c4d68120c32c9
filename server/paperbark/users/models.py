from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from paperbark.core.locale import DEFAULT_LOCALE, Locale
from paperbark.core.models import Base, create_enum_type


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("deleted_at IS NOT NULL OR email IS NOT NULL", name="active_has_email"),
        CheckConstraint(
            "deleted_at IS NULL OR (full_name = '' AND "
            "num_nonnulls(email, phone, address, encrypted_tax_ref, business_number) = 0)",
            name="deleted_has_no_profile",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    full_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    address: Mapped[str | None]
    encrypted_tax_ref: Mapped[bytes | None]
    business_number: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(create_enum_type(Locale), default=DEFAULT_LOCALE)
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    deleted_at: Mapped[datetime | None]
