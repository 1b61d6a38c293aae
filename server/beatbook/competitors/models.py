from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.customers.models import map_customer_name
from beatbook.media.models import PhotoRecord


class CompetitorRecord(PhotoRecord):
    __tablename__ = "competitor_records"
    __table_args__ = (
        Index(None, "user_id", "date", "created_at", "id"),
        Index(None, "customer_id", "date", "created_at", "id"),
        Index(None, "date", "created_at", "id"),
    )

    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    brand: Mapped[str]
    product: Mapped[str]
    price: Mapped[Decimal | None]
    scheme: Mapped[str | None]
    notes: Mapped[str] = mapped_column(server_default="")

    customer_name: Mapped[str | None] = map_customer_name(customer_id)
