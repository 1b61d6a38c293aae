"""The monthly attendance register: one row per person and day, then the person's total."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from beatbook.access import build_user_scope
from beatbook.attendance.service import compute_duration_minutes
from beatbook.auth.dependencies import Caller
from beatbook.company_time import (
    get_company_date,
    get_current_time,
    get_month_range,
    get_today,
    list_dates,
)
from beatbook.exports.writers import Table
from beatbook.flags import Flag
from beatbook.leave.models import LeaveRequest, LeaveType
from beatbook.leave.queries import build_leave_filter
from beatbook.performance.activity import build_period_filter
from beatbook.reports.models import DayReport, NonVisitReason, ReportKind
from beatbook.team.missing_reports import select_missing_reports
from beatbook.tracking.models import DutySession
from beatbook.tracking.tracks import refresh_distances
from beatbook.users.models import Role, User


class RegisterStatus(StrEnum):
    PRESENT = "PRESENT"
    LEAVE = "LEAVE"
    NON_VISIT = "NON_VISIT"
    ABSENT = "ABSENT"
    NO_DUTY = "NO_DUTY"
    TOTAL = "TOTAL"


class RegisterRow(NamedTuple):
    employee_code: str
    employee_name: str
    date: dt.date | None
    status: RegisterStatus
    hours: Decimal
    auto_closed_hours: Decimal
    distance_km: Decimal
    start_at: dt.datetime | None = None
    end_at: dt.datetime | None = None
    leave_type: LeaveType | None = None
    non_visit_reason: NonVisitReason | None = None
    flags: str | None = None


@dataclass
class RegisterDay:
    duty_sessions: list[DutySession] = field(default_factory=list)
    leave_type: LeaveType | None = None
    non_visit_reason: NonVisitReason | None = None
    is_report_missing: bool = False

    def get_status(self) -> RegisterStatus:
        if self.duty_sessions:
            return RegisterStatus.PRESENT
        if self.leave_type:
            return RegisterStatus.LEAVE
        if self.non_visit_reason:
            return RegisterStatus.NON_VISIT
        return RegisterStatus.ABSENT if self.is_report_missing else RegisterStatus.NO_DUTY


RegisterDays = defaultdict[tuple[UUID, dt.date], RegisterDay]


def _load_days(
    session: Session, user_filter: ColumnElement[bool], dates: Sequence[dt.date]
) -> RegisterDays:
    start_date, end_date = dates[0], dates[-1]
    days: RegisterDays = defaultdict(RegisterDay)

    duty_filter = build_period_filter(DutySession, start_date, end_date) & user_filter
    refresh_distances(session, duty_filter)
    duty_sessions = select(DutySession).where(duty_filter).order_by(DutySession.start_at)
    for duty_session in session.scalars(duty_sessions):
        days[duty_session.user_id, duty_session.date].duty_sessions.append(duty_session)

    for date in dates:
        leave = select(User.id, LeaveRequest.type).where(build_leave_filter(User.id, date))
        for user_id, leave_type in session.execute(leave.where(user_filter)):
            days[user_id, date].leave_type = leave_type

    reports = select(DayReport.user_id, DayReport.date, DayReport.non_visit_reason).where(
        build_period_filter(DayReport, start_date, end_date),
        user_filter,
        DayReport.kind == ReportKind.NON_VISIT,
        ~DayReport.is_superseded,
    )
    for user_id, date, reason in session.execute(reports):
        days[user_id, date].non_visit_reason = reason

    for user_id, date in session.execute(select_missing_reports(user_filter, start_date, end_date)):
        # Nobody is absent before the day has ended.
        days[user_id, date].is_report_missing = date < get_today()
    return days


def _compute_hours(duty_sessions: Sequence[DutySession]) -> Decimal:
    return round(Decimal(compute_duration_minutes(duty_sessions, get_current_time())) / 60, 2)


def _build_day_row(user: User, date: dt.date, day: RegisterDay) -> RegisterRow:
    sessions = day.duty_sessions
    return RegisterRow(
        employee_code=user.employee_code,
        employee_name=user.name,
        date=date,
        status=day.get_status(),
        hours=_compute_hours([each for each in sessions if Flag.AUTO_CLOSED not in each.flags]),
        auto_closed_hours=_compute_hours(
            [each for each in sessions if Flag.AUTO_CLOSED in each.flags]
        ),
        distance_km=round(Decimal(sum(each.distance_km for each in sessions)), 2),
        start_at=sessions[0].start_at if sessions else None,
        end_at=sessions[-1].end_at if sessions else None,
        leave_type=day.leave_type,
        non_visit_reason=day.non_visit_reason,
        flags=" ".join(sorted({flag for each in sessions for flag in each.flags})),
    )


def _build_total_row(user: User, day_rows: Sequence[RegisterRow]) -> RegisterRow:
    return RegisterRow(
        employee_code=user.employee_code,
        employee_name=user.name,
        date=None,
        status=RegisterStatus.TOTAL,
        hours=sum((row.hours for row in day_rows), Decimal()),
        auto_closed_hours=sum((row.auto_closed_hours for row in day_rows), Decimal()),
        distance_km=sum((row.distance_km for row in day_rows), Decimal()),
    )


def _is_listed(user: User, day_rows: Sequence[RegisterRow], end_date: dt.date) -> bool:
    """Lists the current field staff, and anyone else who has duty, leave or a report."""
    if user.active and user.role != Role.ADMIN and get_company_date(user.created_at) <= end_date:
        return True
    idle_statuses = (RegisterStatus.ABSENT, RegisterStatus.NO_DUTY)
    return any(row.status not in idle_statuses for row in day_rows)


def _build_rows(session: Session, caller: Caller, month: str) -> Iterator[RegisterRow]:
    start_date, last_date = get_month_range(month)
    end_date = min(last_date, get_today())
    dates = list_dates(start_date, end_date)
    if not dates:
        return
    user_filter = build_user_scope(caller, User.id)
    days = _load_days(session, user_filter, dates)
    for user in session.scalars(select(User).where(user_filter).order_by(User.employee_code)):
        day_rows = [_build_day_row(user, date, days[user.id, date]) for date in dates]
        if _is_listed(user, day_rows, end_date):
            yield from day_rows
            yield _build_total_row(user, day_rows)


def load_register(session: Session, caller: Caller, month: str) -> Table:
    return Table(RegisterRow._fields, list(_build_rows(session, caller, month)))
