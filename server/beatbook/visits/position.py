"""Compares a check-in position with the customer's pin."""

from typing import NamedTuple

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller
from beatbook.customers.models import Customer, CustomerPinChange
from beatbook.errors import RuleViolationError
from beatbook.flags import Flag
from beatbook.offline_access import REASSIGNMENT_GRACE_PERIOD
from beatbook.tracking.distance import compute_distance_m
from beatbook.visits.schemas import CheckIn

OFF_SITE_DISTANCE_M = 300
MAX_PIN_ACCURACY_M = 50


class PositionCheck(NamedTuple):
    distance_m: float | None
    flags: tuple[Flag, ...] = ()


def capture_missing_pin(
    session: Session, caller: Caller, customer: Customer, request: CheckIn
) -> None:
    """Gives a customer without a pin the position of an accurate, unmocked check-in."""
    is_accurate = request.accuracy_m is not None and request.accuracy_m <= MAX_PIN_ACCURACY_M
    if (
        customer.lat is None
        and request.check_in_lat is not None
        and is_accurate
        and not request.mocked
    ):
        session.execute(
            update(Customer)
            .where(Customer.id == customer.id, Customer.lat.is_(None))
            .values(
                lat=request.check_in_lat,
                lng=request.check_in_lng,
                is_pin_from_field=True,
                pin_captured_by_id=caller.id,
                pin_captured_at=request.check_in_at,
            )
        )
        session.refresh(customer)


def _measure_distance_m(request: CheckIn, lat: float | None, lng: float | None) -> float | None:
    if request.check_in_lat is None or request.check_in_lng is None or lat is None or lng is None:
        return None
    return round(compute_distance_m(request.check_in_lat, request.check_in_lng, lat, lng))


def _is_off_site(distance_m: float | None) -> bool:
    return distance_m is not None and distance_m > OFF_SITE_DISTANCE_M


def _matches_previous_pin(session: Session, customer: Customer, request: CheckIn) -> bool:
    """Returns True when a pin that the phone may still have held needed no reason."""
    previous_pins = session.execute(
        select(CustomerPinChange.previous_lat, CustomerPinChange.previous_lng).where(
            CustomerPinChange.customer_id == customer.id,
            CustomerPinChange.changed_at >= request.check_in_at - REASSIGNMENT_GRACE_PERIOD,
        )
    )
    return any(not _is_off_site(_measure_distance_m(request, *pin)) for pin in previous_pins)


def _require_reason(request: CheckIn, cause: str) -> None:
    if not request.off_site_reason:
        message = f"offSiteReason is required because {cause}"
        raise RuleViolationError("off_site_reason_required", message, {"offSiteReason": message})


def check_position(session: Session, customer: Customer, request: CheckIn) -> PositionCheck:
    if request.check_in_lat is None:
        _require_reason(request, "the check-in has no position")
        return PositionCheck(None, (Flag.NO_POSITION,))

    distance_m = _measure_distance_m(request, customer.lat, customer.lng)
    if not _is_off_site(distance_m):
        return PositionCheck(distance_m)
    if not request.off_site_reason and _matches_previous_pin(session, customer, request):
        return PositionCheck(distance_m, (Flag.OFF_SITE, Flag.PIN_MOVED))
    _require_reason(request, f"distance_m={distance_m} exceeds {OFF_SITE_DISTANCE_M}")
    return PositionCheck(distance_m, (Flag.OFF_SITE,))
