import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatbook.database import Base


class PlanKind(StrEnum):
    DAILY = "DAILY"
    WEEKLY = "WEEKLY"


class BeatStop(Base):
    __tablename__ = "beat_stops"
    __table_args__ = (UniqueConstraint("plan_id", "customer_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("beat_plans.id"))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    seq: Mapped[int]


class BeatPlan(Base):
    """One immutable version of a plan, valid from `valid_from` to `valid_to` inclusive.

    A version replaced on its first day has `valid_to < valid_from`. It is in force on no date,
    and is kept because an offline phone can still refer to its stops.
    """

    __tablename__ = "beat_plans"
    __table_args__ = (
        CheckConstraint(
            "(kind = 'DAILY' AND date IS NOT NULL AND weekday IS NULL)"
            " OR (kind = 'WEEKLY' AND date IS NULL AND weekday IS NOT NULL"
            " AND weekday BETWEEN 1 AND 7)",
            name="schedule_matches_kind",
        ),
        Index(None, "user_id", "date"),
        Index(None, "user_id", "weekday", "valid_from"),
        Index(
            "uq_beat_plans_open_daily",
            "user_id",
            "date",
            unique=True,
            postgresql_where=text("valid_to IS NULL"),
        ),
        Index(
            "uq_beat_plans_open_weekly",
            "user_id",
            "weekday",
            unique=True,
            postgresql_where=text("valid_to IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[PlanKind]
    date: Mapped[dt.date | None]
    weekday: Mapped[int | None]
    valid_from: Mapped[dt.date]
    valid_to: Mapped[dt.date | None]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())

    stops: Mapped[list[BeatStop]] = relationship(order_by=BeatStop.seq, lazy="selectin")
