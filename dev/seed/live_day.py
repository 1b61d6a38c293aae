"""Today's open duty sessions, and their end once the date has changed."""

import datetime as dt
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from baskets import load_items
from beatbook.company_time import AUTO_CLOSE_TIME, combine_company_time, get_company_date
from beatbook.flags import Flag
from beatbook.reports.models import DayReport
from beatbook.tracking.models import DutySession, LatestPosition, LocationPing
from beatbook.visits.models import Visit
from determinism import create_random, derive_id
from history import (
    build_duty,
    choose_start_time,
    load_leave_dates,
    load_recorded_dates,
    load_stops,
    save_workdays,
)
from staff import EXECUTIVES, Employee, TodayState
from track import APP_SAMPLING
from workday import CHECK_OUT_FINGERPRINT, build_report, build_workday, truncate_workday

MIN_DUTY_DURATION = dt.timedelta(hours=2, minutes=20)
MAX_DUTY_DURATION = dt.timedelta(hours=4)
LAST_PING_AGES = {
    TodayState.MOVING: dt.timedelta(0),
    TodayState.STALE: dt.timedelta(minutes=25),
    TodayState.LOCATION_OFF: dt.timedelta(minutes=6),
}


def derive_live_duty_id(user_id: UUID, date: dt.date) -> UUID:
    return derive_id("live duty", user_id, date)


def choose_live_start_time(executive: Employee, now: dt.datetime) -> dt.datetime:
    """Returns a start on today's date that leaves the beat part-way done at `now`."""
    today = get_company_date(now)
    stagger = dt.timedelta(minutes=create_random("stagger", executive.code, today).randint(0, 45))
    duration = now - choose_start_time(executive, today)
    duration = min(max(duration, MIN_DUTY_DURATION + stagger), MAX_DUTY_DURATION - stagger)
    return max(now - duration, combine_company_time(today))


def start_live_days(session: Session, now: dt.datetime) -> None:
    today = get_company_date(now)
    stops, items = load_stops(session, today, today), load_items(session)
    unavailable = load_recorded_dates(session) | load_leave_dates(session)
    on_duty_ids = set(session.scalars(select(DutySession.user_id).filter_by(end_at=None)))
    for executive in EXECUTIVES:
        key = (executive.id, today)
        ping_age = LAST_PING_AGES.get(executive.today_state)
        if (
            ping_age is None
            or key in unavailable
            or key not in stops
            or executive.id in on_duty_ids
        ):
            continue
        duty = build_duty(
            derive_live_duty_id(*key), executive, today, choose_live_start_time(executive, now)
        )
        day = build_workday(executive, duty, stops[key], items, APP_SAMPLING)
        cutoff_at = max(duty.start_at, now - ping_age)
        truncate_workday(day, cutoff_at)
        if executive.today_state is TodayState.LOCATION_OFF:
            duty.is_location_reported_off = True
            duty.location_reported_at = cutoff_at
        save_workdays(session, [day])
        session.merge(
            LatestPosition(user_id=executive.id, session_id=duty.id, **day.pings[-1]._asdict())
        )


def end_live_day(session: Session, duty: DutySession) -> None:
    """Ends `duty` at its last activity, as a late upload from the phone would."""
    activity_times = [
        session.scalar(select(func.max(column)).filter_by(session_id=duty.id))
        for column in (LocationPing.captured_at, Visit.check_in_at)
    ]
    last_activity_at = max(filter(None, [duty.start_at, *activity_times]))
    duty.end_at = duty.reported_end_at = min(
        last_activity_at, combine_company_time(duty.date, AUTO_CLOSE_TIME)
    )
    duty.flags = []
    duty.route_version += 1
    session.execute(
        update(Visit)
        .filter_by(session_id=duty.id, check_out_fingerprint=None)
        .values(check_out_at=duty.end_at, check_out_fingerprint=CHECK_OUT_FINGERPRINT, flags=[])
    )
    if not session.scalar(select(DayReport.id).filter_by(user_id=duty.user_id, date=duty.date)):
        session.add(build_report(duty))


def end_past_live_days(session: Session, today: dt.date) -> None:
    statement = select(DutySession).where(DutySession.date < today).filter_by(reported_end_at=None)
    for duty in session.scalars(statement).all():
        is_seeded = duty.id == derive_live_duty_id(duty.user_id, duty.date)
        if is_seeded and (duty.end_at is None or Flag.AUTO_CLOSED in duty.flags):
            end_live_day(session, duty)
