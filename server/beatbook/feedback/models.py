from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from beatbook.catalogue.models import Item
from beatbook.customers.models import map_customer_name
from beatbook.media.models import PhotoRecord


class FeedbackKind(StrEnum):
    COMPLAINT = "COMPLAINT"
    FEEDBACK = "FEEDBACK"


class Feedback(PhotoRecord):
    __tablename__ = "feedback"
    __table_args__ = (
        Index(None, "user_id", "date", "created_at", "id"),
        Index(None, "customer_id", "date", "created_at", "id"),
        Index(None, "date", "created_at", "id"),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id"))
    kind: Mapped[FeedbackKind]
    text: Mapped[str]

    customer_name: Mapped[str] = map_customer_name(customer_id)
    item_name: Mapped[str | None] = column_property(
        select(Item.name).where(Item.id == item_id).correlate_except(Item).scalar_subquery()
    )
