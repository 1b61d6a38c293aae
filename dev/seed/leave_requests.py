"""Leave in every status, relative to today."""

import datetime as dt
from typing import NamedTuple

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from beatbook.company_time import ONE_DAY, combine_company_time
from beatbook.leave.models import LeaveRequest, LeaveStatus, LeaveType
from determinism import derive_id
from staff import ARJUN, DEEPA, EXECUTIVES, FARAH, KAVYA, PRIYA, SNEHA, Employee, TodayState

PENDING_CYCLE_DAYS = 14


class Leave(NamedTuple):
    employee: Employee
    start_offset_days: int
    day_count: int
    type: LeaveType
    reason: str
    status: LeaveStatus = LeaveStatus.PENDING
    comment: str | None = None


PAST_LEAVE = [
    Leave(KAVYA, -44, 2, LeaveType.SICK, "Viral fever", LeaveStatus.APPROVED, "Get well soon."),
    Leave(
        KAVYA,
        -27,
        3,
        LeaveType.EARNED,
        "Trip to Coorg",
        LeaveStatus.REJECTED,
        "Stock audit that week. Please pick other dates.",
    ),
    Leave(KAVYA, -16, 1, LeaveType.CASUAL, "Bank work", LeaveStatus.CANCELLED),
    Leave(DEEPA, -20, 3, LeaveType.EARNED, "Sister's wedding in Karwar", LeaveStatus.APPROVED),
]
PENDING_LEAVE = [
    Leave(ARJUN, 4, 2, LeaveType.CASUAL, "Temple festival at home in Udupi"),
    Leave(PRIYA, 9, 4, LeaveType.EARNED, "Visiting parents in Kochi"),
    Leave(KAVYA, 24, 1, LeaveType.CASUAL, "Cousin's engagement"),
    Leave(SNEHA, 6, 1, LeaveType.SICK, "Dental surgery"),
    Leave(FARAH, 12, 2, LeaveType.EARNED, "Moving house"),
]


def add_leave(session: Session, leave: Leave, today: dt.date, period: object) -> None:
    """Adds `leave` once per `period`, unless it overlaps a request that exists."""
    start_date = today + leave.start_offset_days * ONE_DAY
    created_at = combine_company_time(min(start_date, today) - ONE_DAY, dt.time(17, 40))
    is_decided = leave.status in (LeaveStatus.APPROVED, LeaveStatus.REJECTED)
    session.execute(
        insert(LeaveRequest)
        .values(
            id=derive_id("leave", leave.employee.code, leave.reason, period),
            user_id=leave.employee.id,
            approver_id=leave.employee.supervisor_id,
            start_date=start_date,
            end_date=start_date + (leave.day_count - 1) * ONE_DAY,
            type=leave.type,
            reason=leave.reason,
            status=leave.status,
            comment=leave.comment,
            decided_at=created_at + dt.timedelta(hours=1) if is_decided else None,
            created_at=created_at,
        )
        .on_conflict_do_nothing()
    )


def add_past_leave(session: Session, today: dt.date) -> None:
    for leave in PAST_LEAVE:
        add_leave(session, leave, today, period="past")


def add_current_leave(session: Session, today: dt.date) -> None:
    for leave in PENDING_LEAVE:
        add_leave(session, leave, today, period=today.toordinal() // PENDING_CYCLE_DAYS)
    for executive in EXECUTIVES:
        if executive.today_state is TodayState.ON_LEAVE:
            leave = Leave(
                executive, 0, 1, LeaveType.CASUAL, "Family function", LeaveStatus.APPROVED
            )
            add_leave(session, leave, today, period=today)
