"""The exceptions of a normal week, most of which appear under "Needs attention"."""

import datetime as dt
from collections.abc import Callable

import texts
from beatbook.company_time import AUTO_CLOSE_TIME, combine_company_time
from beatbook.customers.models import Customer, CustomerType
from beatbook.flags import Flag
from beatbook.orders.models import OrderStatus
from determinism import create_random, derive_id
from staff import ARJUN, DEEPA, IRFAN, KAVYA, PRIYA, ROHIT, SNEHA, Employee
from streets import Position, offset_position
from workday import Workday

TRACKING_GAP = dt.timedelta(minutes=26)


def move_check_in_off_site(day: Workday) -> None:
    random, visit = create_random("off site", day.duty.id), day.visits[len(day.visits) // 2]
    distance_m = random.randint(380, 900)
    position = Position(visit.check_in_lat or 0, visit.check_in_lng or 0)
    visit.check_in_lat, visit.check_in_lng = offset_position(position, distance_m, 0)
    visit.distance_from_customer_m = distance_m
    visit.off_site_reason = random.choice(texts.OFF_SITE_REASONS)
    visit.flags = [Flag.OFF_SITE.value]


def remove_check_in_position(day: Workday) -> None:
    visit = day.visits[-1]
    visit.check_in_lat = visit.check_in_lng = visit.accuracy_m = None
    visit.distance_from_customer_m = None
    visit.off_site_reason = "No GPS signal in the basement"
    visit.flags = [Flag.NO_POSITION.value]


def flag_mocked_check_in(day: Workday) -> None:
    day.visits[-1].flags = [Flag.MOCKED_LOCATION.value]


def flag_mocked_pings(day: Workday) -> None:
    day.pings[-6:] = [ping._replace(is_mocked=True) for ping in day.pings[-6:]]


def flag_moved_pin(day: Workday) -> None:
    day.visits[-1].flags = [Flag.PIN_MOVED.value]


def flag_clock_skew(day: Workday) -> None:
    day.duty.flags = [Flag.CLOCK_SKEW.value]


def remove_report(day: Workday) -> None:
    day.report = None


def leave_duty_open(day: Workday) -> None:
    day.duty.end_at = combine_company_time(day.duty.date, AUTO_CLOSE_TIME)
    day.duty.reported_end_at = day.report = None
    day.duty.flags = [Flag.AUTO_CLOSED.value]


def add_tracking_gap(day: Workday) -> None:
    start_at = day.pings[len(day.pings) // 3].captured_at
    day.pings = [
        ping for ping in day.pings if not start_at < ping.captured_at < start_at + TRACKING_GAP
    ]


def apply_outdated_price(day: Workday) -> None:
    for order in day.orders[:1]:
        line = order.lines[0]
        line.unit_price = round(line.unit_price * 95 / 100, 2)
        line.line_total = line.qty * line.unit_price
        order.total = sum((each.line_total for each in order.lines[1:]), line.line_total)
        order.flags = [Flag.PRICE_MISMATCH.value]


def cancel_order(day: Workday) -> None:
    for order in day.orders[-1:]:
        order.status = OrderStatus.CANCELLED
        order.cancelled_at = order.placed_at + dt.timedelta(minutes=3)
        order.cancellation_received_at = order.cancelled_at
        order.cancelled_by_id = order.user_id
        order.cancel_reason = "The owner found stock in the godown"


def add_new_outlet(day: Workday) -> None:
    date, ping = day.duty.date, day.pings[len(day.pings) // 2]
    day.new_customers.append(
        Customer(
            id=derive_id("new outlet", day.duty.id),
            code=f"N{date:%y%m%d}",
            name=texts.NEW_OUTLET_NAMES[date.isocalendar().week % len(texts.NEW_OUTLET_NAMES)],
            type=CustomerType.RETAILER,
            territory_id=derive_id("territories", day.executive.territory),
            lat=ping.lat,
            lng=ping.lng,
            is_pin_from_field=True,
            pin_captured_by_id=day.executive.id,
            pin_captured_at=ping.captured_at,
            created_by_id=day.executive.id,
            created_at=ping.captured_at,
        )
    )


# Keyed by ISO weekday and executive.
ANOMALIES: dict[tuple[int, Employee], Callable[[Workday], None]] = {
    (1, IRFAN): move_check_in_off_site,
    (1, KAVYA): add_tracking_gap,
    (1, ROHIT): flag_moved_pin,
    (2, DEEPA): apply_outdated_price,
    (2, ROHIT): remove_report,
    (3, PRIYA): flag_clock_skew,
    (3, KAVYA): cancel_order,
    (3, SNEHA): flag_mocked_pings,
    (4, IRFAN): leave_duty_open,
    (4, SNEHA): move_check_in_off_site,
    (5, ARJUN): add_new_outlet,
    (5, PRIYA): remove_check_in_position,
    (6, IRFAN): flag_mocked_check_in,
    (6, KAVYA): move_check_in_off_site,
    (7, DEEPA): remove_report,
    (7, KAVYA): add_tracking_gap,
}


def apply_anomaly(day: Workday) -> None:
    if anomaly := ANOMALIES.get((day.duty.date.isoweekday(), day.executive)):
        anomaly(day)
