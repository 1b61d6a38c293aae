from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.media.models import PhotoRecord


class PromotionType(StrEnum):
    RETAILER_MEET = "RETAILER_MEET"
    CLUSTER_MEET = "CLUSTER_MEET"
    OTHER = "OTHER"


class Promotion(PhotoRecord):
    __tablename__ = "promotions"
    __table_args__ = (
        Index(None, "user_id", "date", "created_at", "id"),
        Index(None, "date", "created_at", "id"),
    )

    type: Mapped[PromotionType]
    place: Mapped[str]
    attendees: Mapped[int]
    notes: Mapped[str] = mapped_column(server_default="")
