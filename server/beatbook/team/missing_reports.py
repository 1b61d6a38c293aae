import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, Select, except_, exists, select, union
from sqlalchemy.orm import Session

from beatbook.access import build_team_scope, get_visible_user
from beatbook.auth.dependencies import Caller
from beatbook.company_time import ONE_DAY, get_today
from beatbook.leave.queries import build_leave_filter
from beatbook.performance.activity import build_period_filter
from beatbook.plans.models import BeatStop
from beatbook.plans.queries import select_plans_in_force
from beatbook.reports.models import DayReport
from beatbook.team.schemas import MissingReport, MissingReportQuery
from beatbook.tracking.models import DutySession
from beatbook.users.models import User

DEFAULT_DAY_COUNT = 7


def select_missing_reports(
    user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> Select[UUID, dt.date]:
    """Selects `(user_id, date)` where a report is due and none is in force.

    A report is due for a date on duty, and for a date with planned stops and no approved leave.
    """
    plans = select_plans_in_force(user_filter, start_date, end_date).subquery()
    planned_days = select(plans.c.user_id, plans.c.date).where(
        exists().where(BeatStop.plan_id == plans.c.plan_id),
        ~exists().where(build_leave_filter(plans.c.user_id, plans.c.date)),
    )
    duty_days = select(DutySession.user_id, DutySession.date).where(
        build_period_filter(DutySession, start_date, end_date), user_filter
    )
    reported_days = select(DayReport.user_id, DayReport.date).where(
        build_period_filter(DayReport, start_date, end_date), user_filter, ~DayReport.is_superseded
    )
    days = except_(union(planned_days, duty_days), reported_days).subquery()
    return select(days.c.user_id, days.c.date)


def list_missing_reports(
    session: Session, caller: Caller, query: MissingReportQuery
) -> list[MissingReport]:
    user_filter = build_team_scope(caller)
    if query.user_id:
        user_filter = User.id == get_visible_user(session, caller, query.user_id).id
    today = get_today()
    start_date = query.date or today - DEFAULT_DAY_COUNT * ONE_DAY
    end_date = min(query.date or today - ONE_DAY, today)
    days = select_missing_reports(user_filter, start_date, end_date).subquery()
    rows = session.execute(
        select(days.c.user_id, days.c.date, User.name.label("user_name"))
        .join_from(days, User, User.id == days.c.user_id)
        .order_by(days.c.date.desc(), User.name, User.id)
    )
    return [MissingReport.model_validate(row) for row in rows]
