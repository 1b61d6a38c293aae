import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.idempotency import IdempotentRecord
from beatbook.users.models import map_user_name


class LeaveType(StrEnum):
    CASUAL = "CASUAL"
    SICK = "SICK"
    EARNED = "EARNED"


class LeaveStatus(StrEnum):
    PENDING = "PENDING"
    APPROVED = "APPROVED"
    REJECTED = "REJECTED"
    CANCELLED = "CANCELLED"


class LeaveRequest(IdempotentRecord):
    __tablename__ = "leave_requests"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="range_ordered"),
        ExcludeConstraint(
            (column("user_id"), "="),
            (text("daterange(start_date, end_date, '[]')"), "&&"),
            where=text("status IN ('PENDING', 'APPROVED')"),
            name="ex_leave_requests_overlap",
        ),
        Index(None, "user_id", "end_date"),
        Index(None, "end_date"),
        Index(None, "start_date", "id"),
        Index(None, "approver_id", postgresql_where=text("status = 'PENDING'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null while any administrator other than the requester may decide.
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    type: Mapped[LeaveType]
    reason: Mapped[str]
    status: Mapped[LeaveStatus] = mapped_column(default=LeaveStatus.PENDING)
    comment: Mapped[str | None]
    decided_at: Mapped[dt.datetime | None]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())

    user_name: Mapped[str] = map_user_name(user_id)
    approver_name: Mapped[str | None] = map_user_name(approver_id)
