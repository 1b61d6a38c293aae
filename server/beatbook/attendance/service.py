import datetime as dt
from collections.abc import Sequence
from typing import Any, NamedTuple, TypeVar

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.orm import Session

from beatbook.attendance.schemas import AttendanceRead, AttendanceSession, AttendanceVisit
from beatbook.attendance.timeline import (
    compute_travel_distances_m,
    find_gaps,
    find_last_activity_time,
)
from beatbook.company_time import get_current_time
from beatbook.competitors.models import CompetitorRecord
from beatbook.feedback.models import Feedback
from beatbook.leave.models import LeaveRequest
from beatbook.leave.queries import build_leave_filter
from beatbook.orders.models import ORDER_SORT_KEY, Order
from beatbook.promotions.models import Promotion
from beatbook.reports.models import DayReport
from beatbook.tracking.distance import TrackPoint, is_future_dated, select_route_points
from beatbook.tracking.models import DutySession
from beatbook.tracking.tracks import load_tracks, refresh_distances
from beatbook.users.models import OwnedRecord, User
from beatbook.visits.models import Visit

RecordT = TypeVar("RecordT", bound=OwnedRecord)


class TrackedSession(NamedTuple):
    duty_session: DutySession
    ping_times: list[dt.datetime]
    route: list[TrackPoint]


def _load_tracked_sessions(
    session: Session, duty_sessions: Sequence[DutySession]
) -> list[TrackedSession]:
    tracks = load_tracks(session, [duty_session.id for duty_session in duty_sessions])
    return [
        TrackedSession(
            duty_session,
            [point.captured_at for point in tracks[duty_session.id] if not is_future_dated(point)],
            select_route_points(tracks[duty_session.id]),
        )
        for duty_session in duty_sessions
    ]


def _filter_visits(visits: Sequence[Visit], duty_session: DutySession) -> list[Visit]:
    return [visit for visit in visits if visit.session_id == duty_session.id]


def _describe_session(tracked: TrackedSession, visits: Sequence[Visit]) -> AttendanceSession:
    description = AttendanceSession.model_validate(tracked.duty_session)
    description.last_activity_at = find_last_activity_time(
        tracked.duty_session, tracked.ping_times, _filter_visits(visits, tracked.duty_session)
    )
    return description


def _describe_visits(
    visits: Sequence[Visit], tracked_sessions: list[TrackedSession]
) -> list[AttendanceVisit]:
    descriptions = {visit.id: AttendanceVisit.model_validate(visit) for visit in visits}
    for duty_session, _, route in tracked_sessions:
        session_visits = _filter_visits(visits, duty_session)
        distances_m = compute_travel_distances_m(route, session_visits)
        for visit, distance_m in zip(session_visits, distances_m, strict=True):
            descriptions[visit.id].travel_distance_m = round(distance_m)
    return list(descriptions.values())


def compute_duration_minutes(duty_sessions: Sequence[DutySession], now: dt.datetime) -> int:
    durations = [(each.end_at or max(now, each.start_at)) - each.start_at for each in duty_sessions]
    return sum(durations, dt.timedelta()) // dt.timedelta(minutes=1)


def load_attendance(session: Session, user: User, date: dt.date) -> AttendanceRead:
    def load_records(model: type[RecordT], *sort_key: SQLColumnExpression[Any]) -> list[RecordT]:
        statement = select(model).where(model.user_id == user.id, model.date == date)
        return list(session.scalars(statement.order_by(*sort_key, model.id)))

    now = get_current_time()
    refresh_distances(session, (DutySession.user_id == user.id) & (DutySession.date == date))
    duty_sessions = load_records(DutySession, DutySession.start_at)
    tracked_sessions = _load_tracked_sessions(session, duty_sessions)
    visits = load_records(Visit, Visit.check_in_at)
    reports = load_records(DayReport, DayReport.submitted_at)

    return AttendanceRead.model_validate(
        {
            "user_id": user.id,
            "user_name": user.name,
            "date": date,
            "start_at": duty_sessions[0].start_at if duty_sessions else None,
            "end_at": duty_sessions[-1].end_at if duty_sessions else None,
            "duration_minutes": compute_duration_minutes(duty_sessions, now),
            "distance_km": round(sum(each.distance_km for each in duty_sessions), 3),
            "visit_count": len(visits),
            "sessions": [_describe_session(tracked, visits) for tracked in tracked_sessions],
            "route": [point for tracked in tracked_sessions for point in tracked.route],
            "gaps": [
                gap
                for tracked in tracked_sessions
                for gap in find_gaps(tracked.duty_session, tracked.ping_times, now)
            ],
            "visits": _describe_visits(visits, tracked_sessions),
            "orders": load_records(Order, *ORDER_SORT_KEY),
            "feedback": load_records(Feedback, Feedback.created_at),
            "competitor_records": load_records(CompetitorRecord, CompetitorRecord.created_at),
            "promotions": load_records(Promotion, Promotion.created_at),
            "report": next((report for report in reports if not report.is_superseded), None),
            "leave": session.scalar(select(LeaveRequest).where(build_leave_filter(user.id, date))),
        }
    )
