"""One executive's day along a beat, as unsaved rows."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass, field
from random import Random
from typing import NamedTuple
from uuid import UUID

import texts
from baskets import choose_basket
from beatbook.catalogue.models import Item
from beatbook.customers.models import Customer
from beatbook.orders.models import Order, OrderLine
from beatbook.reports.models import DayReport, ReportKind
from beatbook.tracking.models import DutySession
from beatbook.visits.models import StopSkip, Visit, VisitOutcome
from determinism import create_random, derive_id
from staff import Employee
from streets import get_pin, measure_distance_m, scatter_position
from track import Ping, Sampling, Track

LUNCH_STOP_INDEX = 7
SKIP_PROBABILITY = 0.07
SHOP_CLOSED_PROBABILITY = 0.04
# Any non-null value marks a check-out as the user's own.
CHECK_OUT_FINGERPRINT = b"demo"


class Stop(NamedTuple):
    id: UUID
    customer: Customer


@dataclass
class Workday:
    executive: Employee
    duty: DutySession
    report: DayReport | None = None
    pings: list[Ping] = field(default_factory=list)
    visits: list[Visit] = field(default_factory=list)
    orders: list[Order] = field(default_factory=list)
    skips: list[StopSkip] = field(default_factory=list)
    new_customers: list[Customer] = field(default_factory=list)


def build_order(random: Random, visit: Visit, basket: dict[Item, int]) -> Order:
    placed_at = visit.check_in_at + dt.timedelta(minutes=random.randint(4, 9))
    lines = [
        OrderLine(
            seq=seq,
            item_id=item.id,
            item_code=item.code,
            item_name=item.name,
            unit=item.unit,
            qty=qty,
            unit_price=item.price,
            line_total=qty * item.price,
        )
        for seq, (item, qty) in enumerate(basket.items(), 1)
    ]
    return Order(
        id=derive_id("order", visit.id),
        user_id=visit.user_id,
        date=visit.date,
        visit_id=visit.id,
        customer_id=visit.customer_id,
        placed_at=placed_at,
        received_at=placed_at,
        remarks=random.choice(texts.ORDER_REMARKS),
        total=sum(line.line_total for line in lines),
        flags=[],
        lines=lines,
    )


def build_report(duty: DutySession) -> DayReport:
    return DayReport(
        id=derive_id("report", duty.id),
        user_id=duty.user_id,
        date=duty.date,
        kind=ReportKind.EOD,
        notes=create_random("report", duty.id).choice(texts.REPORT_NOTES),
        submitted_at=duty.end_at,
        received_at=duty.end_at,
    )


def add_visit(day: Workday, track: Track, stop: Stop, items: Sequence[Item]) -> None:
    random, pin = track.random, get_pin(stop.customer)
    track.ride_to(scatter_position(random, pin, radius_m=18))
    track.wait_minutes(random.randint(2, 9))
    visit = Visit(
        id=derive_id("visit", day.duty.id, stop.id),
        user_id=day.duty.user_id,
        date=day.duty.date,
        session_id=day.duty.id,
        customer_id=stop.customer.id,
        stop_id=stop.id,
        check_in_at=track.time,
        received_at=track.time,
        check_in_lat=track.position.lat,
        check_in_lng=track.position.lng,
        accuracy_m=random.randint(6, 22),
        distance_from_customer_m=round(measure_distance_m(track.position, pin)),
        check_out_fingerprint=CHECK_OUT_FINGERPRINT,
        discussion="",
        flags=[],
    )
    strike_rate = create_random("strike rate", day.executive.code).uniform(0.6, 0.82)
    if random.random() < SHOP_CLOSED_PROBABILITY:
        visit.outcome = VisitOutcome.SHOP_CLOSED
        track.wait_minutes(2)
    else:
        if random.random() < strike_rate:
            visit.outcome = VisitOutcome.ORDER
            day.orders.append(
                build_order(random, visit, choose_basket(random, stop.customer, items))
            )
        else:
            visit.outcome = VisitOutcome.NO_ORDER
            visit.outcome_reason = random.choice(texts.NO_ORDER_REASONS)
        visit.discussion = random.choice(texts.DISCUSSIONS)
        track.wait_minutes(random.randint(12, 34))
    visit.check_out_at = track.time
    day.visits.append(visit)


def add_skip(day: Workday, track: Track, stop: Stop) -> None:
    day.skips.append(
        StopSkip(
            id=derive_id("skip", day.duty.id, stop.id),
            user_id=day.duty.user_id,
            date=day.duty.date,
            stop_id=stop.id,
            customer_id=stop.customer.id,
            reason=track.random.choice(texts.SKIP_REASONS),
            received_at=track.time,
        )
    )


def build_workday(
    executive: Employee,
    duty: DutySession,
    stops: Sequence[Stop],
    items: Sequence[Item],
    sampling: Sampling,
) -> Workday:
    """Works through `stops` from `duty.start_at`, then ends `duty` with a report."""
    random = create_random("workday", duty.id)
    day = Workday(executive, duty)
    home = scatter_position(create_random("home", executive.code), get_pin(stops[0].customer), 1500)
    track = Track(random, home, duty.start_at, sampling)
    for index, stop in enumerate(stops):
        if index == LUNCH_STOP_INDEX:
            track.wait_minutes(random.randint(35, 55))
        if index > 0 and random.random() < SKIP_PROBABILITY:
            add_skip(day, track, stop)
        else:
            add_visit(day, track, stop, items)
    track.ride_to(home)
    day.pings = track.pings
    duty.end_at = duty.reported_end_at = track.time
    day.report = build_report(duty)
    return day


def truncate_workday(day: Workday, cutoff_at: dt.datetime) -> None:
    """Reverts `day` to its state at `cutoff_at`, with the session open."""
    day.duty.end_at = day.duty.reported_end_at = day.report = None
    day.pings = [ping for ping in day.pings if ping.captured_at <= cutoff_at]
    day.orders = [order for order in day.orders if order.placed_at <= cutoff_at]
    day.skips = [skip for skip in day.skips if skip.received_at <= cutoff_at]
    day.visits = [visit for visit in day.visits if visit.check_in_at <= cutoff_at]
    for visit in day.visits:
        if visit.check_out_at and visit.check_out_at > cutoff_at:
            visit.check_out_at = visit.check_out_fingerprint = None
            visit.outcome = visit.outcome_reason = None
            visit.discussion = ""
