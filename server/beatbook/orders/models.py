import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatbook.customers.models import map_customer_name
from beatbook.database import Base
from beatbook.users.models import OwnedRecord


class OrderStatus(StrEnum):
    PLACED = "PLACED"
    CANCELLED = "CANCELLED"


class OrderLine(Base):
    """Keeps the item's code, name and unit as sold."""

    __tablename__ = "order_lines"
    __table_args__ = (CheckConstraint("qty BETWEEN 1 AND 9999", name="qty_range"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    seq: Mapped[int] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    item_code: Mapped[str]
    item_name: Mapped[str]
    unit: Mapped[str]
    qty: Mapped[int]
    unit_price: Mapped[Decimal]
    line_total: Mapped[Decimal]


class Order(OwnedRecord):
    """`id` is the `clientId` that the phone generated."""

    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "user_id", "date", "placed_at", "number"),
        Index(None, "customer_id", "date", "placed_at", "number"),
        Index(None, "customer_id", "user_id", "date", "placed_at", "number"),
        Index(None, "date", "placed_at", "number"),
        Index(None, "received_at"),
        Index(
            None,
            "cancellation_received_at",
            postgresql_where=text("cancellation_received_at IS NOT NULL"),
        ),
    )

    number: Mapped[int] = mapped_column(BigInteger, Identity(start=1001), unique=True)
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), index=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    placed_at: Mapped[dt.datetime]
    remarks: Mapped[str] = mapped_column(server_default="")
    total: Mapped[Decimal]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PLACED)
    cancelled_at: Mapped[dt.datetime | None]
    cancellation_received_at: Mapped[dt.datetime | None]
    cancelled_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancel_reason: Mapped[str | None]
    flags: Mapped[list[str]] = mapped_column(server_default="{}")

    lines: Mapped[list[OrderLine]] = relationship(order_by=OrderLine.seq, lazy="selectin")
    customer_name: Mapped[str] = map_customer_name(customer_id)

    @property
    def client_id(self) -> UUID:
        return self.id


IS_ORDER_PLACED = Order.status == OrderStatus.PLACED
# A phone uploads first in, first out, so `number` breaks a `placed_at` tie in capture order.
ORDER_SORT_KEY = (Order.date, Order.placed_at, Order.number)
