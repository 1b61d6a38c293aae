import datetime as dt
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, Numeric, func, text
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.database import Base


class Category(Base):
    """A category, or a sub-category when `parent_id` is set."""

    __tablename__ = "categories"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"), index=True)


class Item(Base):
    __tablename__ = "items"
    __table_args__ = (
        CheckConstraint("price >= 0", name="price_not_negative"),
        Index("uq_items_code", text("lower(code)"), unique=True),
        Index(None, "name", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str]
    name: Mapped[str]
    sub_category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"), index=True)
    unit: Mapped[str]
    price: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    active: Mapped[bool] = mapped_column(server_default="true")


class ItemPriceChange(Base):
    """Written by a trigger when `Item.price` changes."""

    __tablename__ = "item_price_changes"
    __table_args__ = (Index(None, "item_id", "changed_at"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    previous_price: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    changed_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
