"""Duty sessions. A session's end only ever moves earlier, so arrival order does not matter."""

import datetime as dt
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller
from beatbook.company_time import (
    AUTO_CLOSE_TIME,
    MAX_CLOCK_SKEW,
    ONE_DAY,
    combine_company_time,
    get_company_date,
    get_current_time,
)
from beatbook.database import acquire_lock
from beatbook.errors import ConflictError, NotFoundError
from beatbook.flags import Flag, collect_flags, update_flags
from beatbook.idempotency import create_once
from beatbook.tracking.models import DutySession
from beatbook.tracking.schemas import DutySessionCreate, LocationStatus
from beatbook.visits.models import Visit
from beatbook.visits.timing import align_visit_with_session


def lock_own_duty_session(session: Session, caller: Caller, duty_session_id: UUID) -> DutySession:
    """Returns the session under a row lock, which also guards its visits and their orders."""
    duty_session = session.scalar(
        select(DutySession)
        .where(DutySession.id == duty_session_id, DutySession.user_id == caller.id)
        .with_for_update(of=DutySession, key_share=True)
    )
    if duty_session is None:
        raise NotFoundError("duty session", duty_session_id)
    return duty_session


def _get_auto_close_time(duty_session: DutySession) -> dt.datetime:
    return combine_company_time(duty_session.date, AUTO_CLOSE_TIME)


def _get_capture_order(duty_session: DutySession) -> dt.datetime:
    # Without the cap, one session dated next year would end every real session until then.
    return min(duty_session.start_at, duty_session.received_at)


def _limit_end(
    session: Session, duty_session: DutySession, end_at: dt.datetime, cause: Flag | None
) -> None:
    """Ends `duty_session` no later than `end_at`. `cause` is None for the user's own end."""
    if end_at >= _get_auto_close_time(duty_session):
        end_at, cause = _get_auto_close_time(duty_session), Flag.AUTO_CLOSED
    end_at = max(end_at, duty_session.start_at)
    current_end_at = duty_session.end_at
    if current_end_at and (end_at > current_end_at or (end_at == current_end_at and cause)):
        return

    duty_session.end_at = end_at
    duty_session.route_version += 1
    duty_session.flags = update_flags(
        duty_session.flags, {flag: flag == cause for flag in (Flag.AUTO_CLOSED, Flag.OVERLAP)}
    )
    for visit in session.scalars(select(Visit).where(Visit.session_id == duty_session.id)):
        align_visit_with_session(visit, duty_session)


def _resolve_overlaps(session: Session, new_session: DutySession) -> None:
    acquire_lock(session, f"duty:{new_session.user_id}")
    other_sessions = session.scalars(
        select(DutySession)
        .where(
            DutySession.user_id == new_session.user_id,
            or_(DutySession.date == new_session.date, DutySession.end_at.is_(None)),
        )
        .order_by(DutySession.id)
        .with_for_update(of=DutySession, key_share=True)
    ).all()
    for other_session in other_sessions:
        earlier, later = sorted([other_session, new_session], key=_get_capture_order)
        _limit_end(session, earlier, later.start_at, Flag.OVERLAP)
    # The previous open session must be closed in the database before the new one is inserted.
    session.flush()


def start_duty_session(
    session: Session, caller: Caller, request: DutySessionCreate, has_clock_skew: bool
) -> DutySession:
    def build_duty_session() -> DutySession:
        now = get_current_time()
        duty_session = DutySession(
            id=request.id,
            user_id=caller.id,
            date=get_company_date(request.start_at),
            start_at=request.start_at,
            received_at=now,
            route_version=1,
            flags=collect_flags({Flag.CLOCK_SKEW: has_clock_skew}),
        )
        _resolve_overlaps(session, duty_session)
        if _get_auto_close_time(duty_session) <= now:
            _limit_end(session, duty_session, now, Flag.AUTO_CLOSED)
        return duty_session

    return create_once(session, DutySession, request.id, caller.id, request, build_duty_session)


def end_duty_session(
    session: Session, caller: Caller, duty_session_id: UUID, end_at: dt.datetime
) -> DutySession:
    duty_session = lock_own_duty_session(session, caller, duty_session_id)
    if duty_session.reported_end_at is None:
        duty_session.reported_end_at = end_at
        _limit_end(session, duty_session, end_at, cause=None)
    elif duty_session.reported_end_at != end_at:
        raise ConflictError(
            "id_conflict", f"duty session id={duty_session_id} was ended with a different endAt"
        )
    return duty_session


def record_location_status(session: Session, caller: Caller, status: LocationStatus) -> None:
    duty_session = lock_own_duty_session(session, caller, status.session_id)
    if status.at > get_current_time() + MAX_CLOCK_SKEW:
        # Like a future-dated ping, such a report would outrank every later, correct one.
        return
    if duty_session.location_reported_at is None or duty_session.location_reported_at <= status.at:
        duty_session.location_reported_at = status.at
        duty_session.is_location_reported_off = status.is_location_off


def close_overdue_sessions(session: Session) -> None:
    """Closes every session still open after 23:59 of its date, with its open visit."""
    now = get_current_time()
    last_overdue_date = get_company_date(now)
    if now < combine_company_time(last_overdue_date, AUTO_CLOSE_TIME):
        last_overdue_date -= ONE_DAY
    overdue_sessions = session.scalars(
        select(DutySession)
        .where(DutySession.end_at.is_(None), DutySession.date <= last_overdue_date)
        .with_for_update(of=DutySession, key_share=True, skip_locked=True)
    ).all()
    for duty_session in overdue_sessions:
        _limit_end(session, duty_session, now, Flag.AUTO_CLOSED)
