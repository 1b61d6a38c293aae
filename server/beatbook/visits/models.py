import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.customers.models import map_customer_name
from beatbook.users.models import OwnedRecord


class VisitOutcome(StrEnum):
    ORDER = "ORDER"
    NO_ORDER = "NO_ORDER"
    SHOP_CLOSED = "SHOP_CLOSED"


class Visit(OwnedRecord):
    __tablename__ = "visits"
    __table_args__ = (
        Index(
            "uq_visits_open",
            "session_id",
            unique=True,
            postgresql_where=text("check_out_at IS NULL"),
        ),
        Index(None, "user_id", "date", "check_in_at", "id"),
        Index(None, "customer_id", "date", "check_in_at", "id"),
        Index(None, "customer_id", "user_id", "date", "check_in_at", "id"),
        Index(None, "date", "check_in_at", "id"),
    )

    session_id: Mapped[UUID] = mapped_column(ForeignKey("duty_sessions.id"), index=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    stop_id: Mapped[UUID | None] = mapped_column(ForeignKey("beat_stops.id"))
    check_in_at: Mapped[dt.datetime]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    distance_from_customer_m: Mapped[float | None]
    off_site_reason: Mapped[str | None]
    check_out_at: Mapped[dt.datetime | None]
    # Null until the user's own check-out arrives, also when the end of duty set `check_out_at`.
    check_out_fingerprint: Mapped[bytes | None]
    discussion: Mapped[str] = mapped_column(server_default="")
    outcome: Mapped[VisitOutcome | None]
    outcome_reason: Mapped[str | None]
    flags: Mapped[list[str]] = mapped_column(server_default="{}")

    customer_name: Mapped[str] = map_customer_name(customer_id)


class StopSkip(OwnedRecord):
    __tablename__ = "stop_skips"
    __table_args__ = (Index(None, "user_id", "date", "customer_id"),)

    stop_id: Mapped[UUID] = mapped_column(ForeignKey("beat_stops.id"))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    reason: Mapped[str]


VISIT_SORT_KEY = (Visit.date, Visit.check_in_at, Visit.id)
