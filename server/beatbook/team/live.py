"""The live view of a team: who is on duty and where, and everyone's figures for today."""

import datetime as dt
from collections.abc import Sequence

from sqlalchemy import exists, func, select, true
from sqlalchemy.orm import Session

from beatbook.access import build_team_scope
from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_current_time, get_today
from beatbook.database import AnyRow, AnySelect
from beatbook.leave.queries import build_leave_filter
from beatbook.performance.activity import build_period_filter, select_activity
from beatbook.reports.models import DayReport
from beatbook.team.schemas import LiveMember, RosterEntry, RosterStatus, TeamLiveRead
from beatbook.tracking.models import (
    IS_LOCATION_OFF,
    IS_POSITION_OF_SESSION,
    DutySession,
    LatestPosition,
)
from beatbook.users.models import User
from beatbook.visits.models import Visit

STALE_POSITION_AGE = dt.timedelta(minutes=10)


def select_positions(caller: Caller) -> AnySelect:
    """Selects one row for each team member; `start_at` and the position are null off duty."""
    last_update_at = func.coalesce(LatestPosition.captured_at, DutySession.start_at)
    return (
        select(
            User.id.label("user_id"),
            DutySession.start_at,
            LatestPosition.lat,
            LatestPosition.lng,
            LatestPosition.battery,
            LatestPosition.captured_at.label("last_seen_at"),
            (last_update_at < func.now() - STALE_POSITION_AGE).label("is_stale"),
            IS_LOCATION_OFF.label("is_location_off"),
            Visit.id.label("visit_id"),
            Visit.customer_name,
        )
        .select_from(User)
        .outerjoin(DutySession, (DutySession.user_id == User.id) & DutySession.end_at.is_(None))
        .outerjoin(LatestPosition, IS_POSITION_OF_SESSION)
        .outerjoin(Visit, (Visit.session_id == DutySession.id) & Visit.check_out_at.is_(None))
        .where(build_team_scope(caller))
        .order_by(User.id)
    )


def select_day_figures(caller: Caller, date: dt.date) -> AnySelect:
    """Selects one row for each team member, with their figures for `date`."""
    duty = (
        select(
            func.min(DutySession.start_at).label("start_at"),
            func.max(DutySession.end_at).label("end_at"),
        )
        .where(build_period_filter(DutySession, date, date))
        .lateral()
    )
    non_visit_reason = select(DayReport.non_visit_reason).where(
        build_period_filter(DayReport, date, date), ~DayReport.is_superseded
    )
    return (
        select_activity(build_team_scope(caller), date, date)
        .join(duty, true())
        .add_columns(
            duty.c.start_at,
            duty.c.end_at,
            non_visit_reason.scalar_subquery().label("non_visit_reason"),
            exists().where(build_leave_filter(User.id, date)).label("is_on_leave"),
        )
    )


def _get_status(figures: AnyRow, position: AnyRow | None) -> RosterStatus:
    if position:
        return RosterStatus.IN_VISIT if position.visit_id else RosterStatus.ON_DUTY
    if figures.start_at:
        return RosterStatus.ENDED
    return RosterStatus.ON_LEAVE if figures.is_on_leave else RosterStatus.NOT_STARTED


def _build_roster_entry(figures: AnyRow, position: AnyRow | None) -> RosterEntry:
    fields = figures._asdict() | {"status": _get_status(figures, position)}
    if position:
        start_at = figures.start_at or position.start_at
        fields |= position._asdict() | {"start_at": start_at, "end_at": None}
    return RosterEntry.model_validate(fields)


def build_live_view(positions: Sequence[AnyRow], day_figures: Sequence[AnyRow]) -> TeamLiveRead:
    on_duty_positions = {position.user_id: position for position in positions if position.start_at}
    return TeamLiveRead(
        server_time=get_current_time(),
        members=[LiveMember.model_validate(position) for position in on_duty_positions.values()],
        roster=[
            _build_roster_entry(figures, on_duty_positions.get(figures.user_id))
            for figures in day_figures
        ],
    )


def load_live_view(session: Session, caller: Caller) -> TeamLiveRead:
    return build_live_view(
        session.execute(select_positions(caller)).all(),
        session.execute(select_day_figures(caller, get_today())).all(),
    )
