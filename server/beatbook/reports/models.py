import datetime as dt
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.users.models import OwnedRecord


class ReportKind(StrEnum):
    EOD = "EOD"
    NON_VISIT = "NON_VISIT"


class NonVisitReason(StrEnum):
    TRAINING = "TRAINING"
    LEAVE = "LEAVE"
    OFFICE = "OFFICE"
    OTHER = "OTHER"


class DayReport(OwnedRecord):
    __tablename__ = "day_reports"
    __table_args__ = (
        Index(
            "uq_day_reports_in_force",
            "user_id",
            "date",
            unique=True,
            postgresql_where=text("NOT is_superseded"),
        ),
        Index(None, "user_id", "date", "submitted_at", "id"),
        Index(None, "date", "submitted_at", "id"),
    )

    kind: Mapped[ReportKind]
    non_visit_reason: Mapped[NonVisitReason | None]
    notes: Mapped[str] = mapped_column(server_default="")
    submitted_at: Mapped[dt.datetime]
    is_superseded: Mapped[bool] = mapped_column(server_default="false")
