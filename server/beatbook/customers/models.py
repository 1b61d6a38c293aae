import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    SQLColumnExpression,
    func,
    select,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column

from beatbook.database import Base
from beatbook.idempotency import IdempotentRecord


class CustomerType(StrEnum):
    RETAILER = "RETAILER"
    DISTRIBUTOR = "DISTRIBUTOR"
    DEALER = "DEALER"


class Territory(Base):
    __tablename__ = "territories"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"), index=True)


class TerritoryParentChange(Base):
    """Written by a trigger when `Territory.parent_id` changes."""

    __tablename__ = "territory_parent_changes"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id", ondelete="CASCADE"))
    previous_parent_id: Mapped[UUID | None]
    changed_at: Mapped[dt.datetime] = mapped_column(server_default=func.now(), index=True)


class Customer(IdempotentRecord):
    __tablename__ = "customers"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="pin_complete"),
        Index("uq_customers_code", text("lower(code)"), unique=True),
        Index(None, "name", "id"),
        Index(None, "created_at", postgresql_where=text("created_by_id IS NOT NULL")),
        Index(None, "pin_captured_at", postgresql_where=text("is_pin_from_field")),
    )

    code: Mapped[str]
    name: Mapped[str]
    type: Mapped[CustomerType]
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id"), index=True)
    phone: Mapped[str | None]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    active: Mapped[bool] = mapped_column(server_default="true")
    is_pin_from_field: Mapped[bool] = mapped_column(server_default="false")
    pin_captured_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    pin_captured_at: Mapped[dt.datetime | None]
    # Set only for a customer that was added in the field.
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


class CustomerTerritoryChange(Base):
    """Written by a trigger when `Customer.territory_id` changes."""

    __tablename__ = "customer_territory_changes"
    __table_args__ = (Index(None, "customer_id", "changed_at"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    previous_territory_id: Mapped[UUID]
    changed_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


class CustomerPinChange(Base):
    """Written by a trigger when a customer's coordinates change."""

    __tablename__ = "customer_pin_changes"
    __table_args__ = (Index(None, "customer_id", "changed_at"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    previous_lat: Mapped[float | None]
    previous_lng: Mapped[float | None]
    changed_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


def map_customer_name(customer_id: SQLColumnExpression[Any]) -> Mapped[Any]:
    """Maps the name of the customer `customer_id` as a read-only column that loads with its row."""
    return column_property(
        select(Customer.name)
        .where(Customer.id == customer_id)
        .correlate_except(Customer)
        .scalar_subquery()
    )
