import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatbook.database import Base
from beatbook.users.models import OwnedRecord, map_user_name


class CoachingParticipant(Base):
    __tablename__ = "coaching_participants"

    coaching_call_id: Mapped[UUID] = mapped_column(
        ForeignKey("coaching_calls.id"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)

    user_name: Mapped[str] = map_user_name(user_id)


class CoachingCall(OwnedRecord):
    """`user_id` is the head who wrote the call."""

    __tablename__ = "coaching_calls"
    __table_args__ = (
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
        Index(None, "user_id", "date", "created_at", "id"),
        Index(None, "date", "created_at", "id"),
    )

    markets: Mapped[str]
    observations: Mapped[str]
    rating: Mapped[int]
    actions: Mapped[str]
    created_at: Mapped[dt.datetime]

    participants: Mapped[list[CoachingParticipant]] = relationship(
        order_by=CoachingParticipant.user_id, lazy="selectin"
    )

    @property
    def se_ids(self) -> list[UUID]:
        return [participant.user_id for participant in self.participants]

    @property
    def se_names(self) -> list[str]:
        return [participant.user_name for participant in self.participants]
