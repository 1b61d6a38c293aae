import datetime as dt
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_today
from beatbook.database import acquire_lock
from beatbook.errors import (
    ConflictError,
    InvalidFieldError,
    RuleViolationError,
    translate_constraint_errors,
)
from beatbook.idempotency import create_once
from beatbook.reports.models import DayReport, ReportKind
from beatbook.reports.schemas import ReportCreate
from beatbook.visits.models import Visit


def _lock_day(session: Session, user_id: UUID, date: dt.date) -> None:
    """Keeps a check-in and a non-visit report for one date from missing each other."""
    acquire_lock(session, f"day:{user_id}:{date}")


def supersede_non_visit_report(session: Session, user_id: UUID, date: dt.date) -> None:
    _lock_day(session, user_id, date)
    session.execute(
        update(DayReport)
        .filter_by(user_id=user_id, date=date, kind=ReportKind.NON_VISIT, is_superseded=False)
        .values(is_superseded=True)
    )


def _check_non_visit_report(session: Session, caller: Caller, request: ReportCreate) -> None:
    if request.non_visit_reason is None:
        raise InvalidFieldError("nonVisitReason", "is required when kind is NON_VISIT")
    _lock_day(session, caller.id, request.date)
    has_visits = exists().where(Visit.user_id == caller.id, Visit.date == request.date)
    if session.scalar(select(has_visits)):
        raise ConflictError("report_has_visits", f"date={request.date} has visits")


def create_report(session: Session, caller: Caller, request: ReportCreate) -> DayReport:
    def build_report() -> DayReport:
        if request.date > get_today():
            raise RuleViolationError("report_date_in_future", f"date={request.date} is after today")
        is_non_visit = request.kind == ReportKind.NON_VISIT
        if is_non_visit:
            _check_non_visit_report(session, caller, request)
        return DayReport(
            user_id=caller.id,
            date=request.date,
            kind=request.kind,
            non_visit_reason=request.non_visit_reason if is_non_visit else None,
            notes=request.notes or "",
            submitted_at=request.submitted_at,
        )

    duplicate_error = ConflictError("report_exists", f"date={request.date} already has a report")
    with translate_constraint_errors({"uq_day_reports_in_force": duplicate_error}):
        return create_once(session, DayReport, request.id, caller.id, request, build_report)
