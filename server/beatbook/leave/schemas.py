import datetime as dt
from uuid import UUID

from pydantic import Field

from beatbook.leave.models import LeaveStatus, LeaveType
from beatbook.wire import WireModel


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
