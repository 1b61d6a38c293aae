from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from beatbook.access import get_own_record
from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_company_date
from beatbook.errors import ConflictError, NotFoundError, translate_constraint_errors
from beatbook.flags import Flag, collect_flags
from beatbook.idempotency import check_fingerprint, compute_fingerprint, create_once
from beatbook.offline_access import get_writable_customer
from beatbook.orders.timing import align_orders_with_visit
from beatbook.plans.models import BeatPlan, BeatStop
from beatbook.reports.service import supersede_non_visit_report
from beatbook.tracking.models import DutySession
from beatbook.tracking.service import lock_own_duty_session
from beatbook.visits.models import StopSkip, Visit
from beatbook.visits.position import capture_missing_pin, check_position
from beatbook.visits.schemas import CheckIn, CheckOut, StopSkipCreate
from beatbook.visits.timing import align_visit_with_session


def lock_own_visit(session: Session, caller: Caller, visit_id: UUID) -> tuple[Visit, DutySession]:
    visit = get_own_record(session, caller, Visit, visit_id)
    duty_session = lock_own_duty_session(session, caller, visit.session_id)
    # The visit may have been ended while this transaction waited for the lock.
    session.refresh(visit)
    return visit, duty_session


def _get_own_stop(session: Session, caller: Caller, stop_id: UUID) -> BeatStop:
    """Finds the stop in any version of the caller's plans, since the phone's may be outdated."""
    stop = session.scalar(
        select(BeatStop).join(BeatPlan).where(BeatStop.id == stop_id, BeatPlan.user_id == caller.id)
    )
    if stop is None:
        raise NotFoundError("stop", stop_id)
    return stop


def _build_visit(session: Session, caller: Caller, request: CheckIn, has_clock_skew: bool) -> Visit:
    duty_session = lock_own_duty_session(session, caller, request.session_id)
    customer, is_reassigned = get_writable_customer(session, caller, request.customer_id)
    stop = _get_own_stop(session, caller, request.stop_id) if request.stop_id else None
    if not is_reassigned:
        capture_missing_pin(session, caller, customer, request)
    position = check_position(session, customer, request)
    conditions = {
        Flag.CLOCK_SKEW: has_clock_skew,
        Flag.CUSTOMER_INACTIVE: not customer.active,
        Flag.CUSTOMER_REASSIGNED: is_reassigned,
        Flag.MOCKED_LOCATION: bool(request.mocked),
    }
    visit = Visit(
        user_id=caller.id,
        session_id=duty_session.id,
        customer_id=customer.id,
        stop_id=stop.id if stop else None,
        date=get_company_date(request.check_in_at),
        check_in_at=request.check_in_at,
        check_in_lat=request.check_in_lat,
        check_in_lng=request.check_in_lng,
        accuracy_m=request.accuracy_m,
        distance_from_customer_m=position.distance_m,
        off_site_reason=request.off_site_reason or None,
        flags=collect_flags(conditions | dict.fromkeys(position.flags, True)),
    )
    align_visit_with_session(visit, duty_session)
    supersede_non_visit_report(session, caller.id, visit.date)
    return visit


def check_in(session: Session, caller: Caller, request: CheckIn, has_clock_skew: bool) -> Visit:
    open_visit_error = ConflictError(
        "visit_already_open", f"duty session id={request.session_id} already has an open visit"
    )
    with translate_constraint_errors({"uq_visits_open": open_visit_error}):
        return create_once(
            session,
            Visit,
            request.id,
            caller.id,
            request,
            lambda: _build_visit(session, caller, request, has_clock_skew),
        )


def check_out(session: Session, caller: Caller, visit_id: UUID, request: CheckOut) -> Visit:
    visit, duty_session = lock_own_visit(session, caller, visit_id)
    fingerprint = compute_fingerprint(caller.id, request)
    if visit.check_out_fingerprint is not None:
        check_fingerprint(visit_id, visit.check_out_fingerprint, fingerprint)
        return visit

    visit.check_out_fingerprint = fingerprint
    visit.check_out_at = request.check_out_at
    visit.discussion = request.discussion or ""
    visit.outcome = request.outcome
    visit.outcome_reason = request.outcome_reason or None
    align_visit_with_session(visit, duty_session)
    align_orders_with_visit(session, visit)
    return visit


def save_discussion(session: Session, caller: Caller, visit_id: UUID, discussion: str) -> Visit:
    """Stores the note of a visit that has no check-out of its own, which would carry the note."""
    visit, _ = lock_own_visit(session, caller, visit_id)
    if visit.check_out_fingerprint is None:
        visit.discussion = discussion
    return visit


def skip_stop(session: Session, caller: Caller, request: StopSkipCreate) -> StopSkip:
    def build_stop_skip() -> StopSkip:
        stop = _get_own_stop(session, caller, request.stop_id)
        return StopSkip(
            user_id=caller.id,
            stop_id=stop.id,
            customer_id=stop.customer_id,
            date=request.date,
            reason=request.reason,
        )

    return create_once(session, StopSkip, request.id, caller.id, request, build_stop_skip)
