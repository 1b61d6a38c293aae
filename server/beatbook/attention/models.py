import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.database import Base


class AttentionReview(Base):
    """Marks the exception `kind` on the record `record_id` as reviewed."""

    __tablename__ = "attention_reviews"

    kind: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    reviewer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
