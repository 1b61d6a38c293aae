import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from beatbook.leave.models import LeaveStatus, LeaveType
from beatbook.pagination import PageQuery
from beatbook.wire import BoundedDate, RequiredShortText, ShortText, WireModel

MAX_LEAVE_DAY_COUNT = 366


class LeaveRequestCreate(WireModel):
    id: UUID
    start_date: BoundedDate = Field(alias="from")
    end_date: BoundedDate = Field(alias="to")
    type: LeaveType
    reason: RequiredShortText

    @field_validator("end_date")
    @classmethod
    def check_day_count(cls, end_date: dt.date, info: ValidationInfo) -> dt.date:
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if not 1 <= day_count <= MAX_LEAVE_DAY_COUNT:
            raise ValueError(f"day_count={day_count} is outside 1..{MAX_LEAVE_DAY_COUNT}")
        return end_date


class LeaveDecision(WireModel):
    status: Literal[LeaveStatus.APPROVED, LeaveStatus.REJECTED]
    comment: ShortText | None = None


class LeaveQuery(PageQuery):
    user_id: UUID | None = None
    status: LeaveStatus | None = None


class ApprovalQuery(PageQuery):
    is_decided: bool = False


class ApprovalCount(WireModel):
    pending_count: int


class LeaveRequestRead(WireModel):
    id: UUID
    user_id: UUID
    user_name: str
    approver_id: UUID | None
    approver_name: str | None
    start_date: dt.date = Field(alias="from")
    end_date: dt.date = Field(alias="to")
    type: LeaveType
    reason: str
    status: LeaveStatus
    comment: str | None
    decided_at: dt.datetime | None
    created_at: dt.datetime
