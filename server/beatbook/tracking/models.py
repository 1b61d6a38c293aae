import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, func, text
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.database import Base
from beatbook.users.models import OwnedRecord


class DutyStatus(StrEnum):
    ON = "ON"
    OFF = "OFF"


class DutySession(OwnedRecord):
    __tablename__ = "duty_sessions"
    __table_args__ = (
        CheckConstraint("end_at >= start_at", name="interval_ordered"),
        Index(
            "uq_duty_sessions_open", "user_id", unique=True, postgresql_where=text("end_at IS NULL")
        ),
        Index(None, "user_id", "date", "start_at"),
        Index(None, "date"),
    )

    start_at: Mapped[dt.datetime]
    # The effective end: the earliest of `reported_end_at`, the next session's start and 23:59.
    end_at: Mapped[dt.datetime | None]
    reported_end_at: Mapped[dt.datetime | None]
    flags: Mapped[list[str]] = mapped_column(server_default="{}")

    # `route_version` grows with every new ping batch and every changed end. `distance_km` is
    # current while `distance_version` equals it.
    distance_km: Mapped[float] = mapped_column(server_default="0")
    route_version: Mapped[int] = mapped_column(server_default="1")
    distance_version: Mapped[int] = mapped_column(server_default="0")

    # The newest status report. A ping captured after it overrides `is_location_reported_off`.
    is_location_reported_off: Mapped[bool] = mapped_column(server_default="false")
    location_reported_at: Mapped[dt.datetime | None]

    @property
    def status(self) -> DutyStatus:
        return DutyStatus.ON if self.end_at is None else DutyStatus.OFF


class LocationPing(Base):
    """Every uploaded ping, implausible ones included."""

    __tablename__ = "location_pings"
    __table_args__ = (
        Index("ix_location_pings_mocked", "session_id", postgresql_where=text("is_mocked")),
    )

    # The primary key serves both de-duplication and reading a session's route.
    session_id: Mapped[UUID] = mapped_column(ForeignKey("duty_sessions.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    captured_at: Mapped[dt.datetime]
    received_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    battery: Mapped[int | None] = mapped_column(SmallInteger)
    is_mocked: Mapped[bool] = mapped_column(server_default="false")


class LatestPosition(Base):
    """A user's newest usable ping. It is shown only while `session_id` is the open session."""

    __tablename__ = "latest_positions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("duty_sessions.id"))
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    captured_at: Mapped[dt.datetime]
    battery: Mapped[int | None] = mapped_column(SmallInteger)
    is_mocked: Mapped[bool] = mapped_column(server_default="false")


# Conditions for `DutySession` outer-joined to `LatestPosition` on IS_POSITION_OF_SESSION.
IS_POSITION_OF_SESSION = (LatestPosition.user_id == DutySession.user_id) & (
    LatestPosition.session_id == DutySession.id
)
IS_LOCATION_OFF = DutySession.is_location_reported_off & func.coalesce(
    LatestPosition.captured_at <= DutySession.location_reported_at, True
)
