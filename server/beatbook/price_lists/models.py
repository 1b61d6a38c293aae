import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.idempotency import IdempotentRecord
from beatbook.media.models import format_media_url


class PriceList(IdempotentRecord):
    """Of several lists with one `effective_from`, the one created last is in force."""

    __tablename__ = "price_lists"
    __table_args__ = (Index(None, "effective_from", "created_at"),)

    version: Mapped[str]
    effective_from: Mapped[dt.date]
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"))
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())

    @property
    def pdf_url(self) -> str:
        return format_media_url(self.media_id)
