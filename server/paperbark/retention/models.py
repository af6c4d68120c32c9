from sqlalchemy.orm import Mapped, mapped_column

from paperbark.core.models import Base


class PendingObjectDeletion(Base):
    """The storage prefix of a deleted incomplete document, until its objects are deleted too."""

    __tablename__ = "pending_object_deletions"

    storage_prefix: Mapped[str] = mapped_column(primary_key=True)
