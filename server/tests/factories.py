"""Rows for test set-up. Keyword arguments override model columns; every factory commits."""

import datetime as dt
from decimal import Decimal
from itertools import count
from uuid import uuid4

from beatbook.auth.passwords import hash_password
from beatbook.catalogue.models import Category, Item
from beatbook.company_time import get_company_date, get_current_time, get_today
from beatbook.customers.models import Customer, CustomerType, Territory
from beatbook.leave.models import LeaveRequest, LeaveType
from beatbook.orders.models import Order, OrderLine
from beatbook.plans.models import BeatPlan, BeatStop, PlanKind
from beatbook.reports.models import DayReport, ReportKind
from beatbook.targets.models import Target
from beatbook.tracking.models import DutySession, LatestPosition, LocationPing
from beatbook.users.models import Role, User, UserTerritory
from beatbook.visits.models import Visit

PASSWORD = "correct-password"
PIN_LAT = 12.97
PIN_LNG = 77.59

_sequence = count(1)


def save_record(session, record):
    session.add(record)
    session.commit()
    return record


def _create_record(session, model, columns, **defaults):
    return save_record(session, model(**(defaults | columns)))


def create_territory(session, **columns):
    return _create_record(session, Territory, columns, name=f"Territory {next(_sequence)}")


def create_user(session, territories=(), password=PASSWORD, **columns):
    number = next(_sequence)
    return _create_record(
        session,
        User,
        columns,
        employee_code=f"U{number}",
        name=f"User {number}",
        role=Role.SE,
        password_hash=hash_password(password),
        territory_assignments=[UserTerritory(territory_id=each.id) for each in territories],
    )


def create_customer(session, territory, **columns):
    number = next(_sequence)
    return _create_record(
        session,
        Customer,
        columns,
        code=f"C{number}",
        name=f"Customer {number}",
        type=CustomerType.RETAILER,
        territory_id=territory.id,
        lat=PIN_LAT,
        lng=PIN_LNG,
    )


def create_category(session, **columns):
    return _create_record(session, Category, columns, name=f"Category {next(_sequence)}")


def create_item(session, **columns):
    if "sub_category_id" not in columns:
        parent = create_category(session)
        columns["sub_category_id"] = create_category(session, parent_id=parent.id).id
    number = next(_sequence)
    return _create_record(
        session,
        Item,
        columns,
        code=f"I{number}",
        name=f"Item {number}",
        unit="box",
        price=Decimal("120.50"),
    )


def create_plan(session, user, customers, **columns):
    """Creates a daily plan when `date` is given, otherwise a weekly one for today's weekday."""
    is_daily = "date" in columns
    return _create_record(
        session,
        BeatPlan,
        columns,
        user_id=user.id,
        kind=PlanKind.DAILY if is_daily else PlanKind.WEEKLY,
        weekday=None if is_daily else get_today().isoweekday(),
        valid_from=dt.date(2020, 1, 1),
        created_by_id=user.supervisor_id or user.id,
        stops=[BeatStop(customer_id=each.id, seq=seq) for seq, each in enumerate(customers, 1)],
    )


def create_target(session, user, **columns):
    return _create_record(
        session,
        Target,
        columns,
        user_id=user.id,
        month=f"{get_today():%Y-%m}",
        value_target=Decimal(10_000),
        visit_target=100,
    )


def create_duty_session(session, user, start_at=None, **columns):
    """The session is open unless `end_at` is given."""
    start_at = start_at or get_current_time()
    return _create_record(
        session,
        DutySession,
        columns,
        user_id=user.id,
        start_at=start_at,
        date=get_company_date(start_at),
        reported_end_at=columns.get("end_at"),
    )


def create_ping(session, duty_session, captured_at, **columns):
    """Stores a ping and makes it the user's latest position."""
    position = {"lat": PIN_LAT, "lng": PIN_LNG, "accuracy_m": 10, "captured_at": captured_at}
    position |= {"session_id": duty_session.id} | columns
    received_at = position.pop("received_at", captured_at)
    session.merge(LatestPosition(user_id=duty_session.user_id, **position))
    duty_session.route_version = DutySession.route_version + 1
    return save_record(session, LocationPing(id=uuid4(), received_at=received_at, **position))


def create_visit(session, duty_session, customer, check_in_at=None, **columns):
    """The visit lasts ten minutes; `check_out_at=None` leaves it open."""
    check_in_at = check_in_at or duty_session.start_at
    check_out_at = columns.pop("check_out_at", check_in_at + dt.timedelta(minutes=10))
    return _create_record(
        session,
        Visit,
        columns,
        user_id=duty_session.user_id,
        session_id=duty_session.id,
        customer_id=customer.id,
        date=get_company_date(check_in_at),
        check_in_at=check_in_at,
        check_in_lat=customer.lat,
        check_in_lng=customer.lng,
        distance_from_customer_m=0,
        check_out_at=check_out_at,
        check_out_fingerprint=b"own check-out" if check_out_at else None,
    )


def create_order(session, visit, quantities, placed_at=None, **columns):
    """`quantities` is a list of `(item, qty)`."""
    placed_at = placed_at or visit.check_in_at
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
        for seq, (item, qty) in enumerate(quantities, 1)
    ]
    return _create_record(
        session,
        Order,
        columns,
        user_id=visit.user_id,
        visit_id=visit.id,
        customer_id=visit.customer_id,
        date=get_company_date(placed_at),
        placed_at=placed_at,
        total=sum(line.line_total for line in lines),
        lines=lines,
    )


def create_report(session, user, **columns):
    return _create_record(
        session,
        DayReport,
        columns,
        user_id=user.id,
        date=get_today(),
        kind=ReportKind.EOD,
        submitted_at=get_current_time(),
    )


def create_leave_request(session, user, start_date, end_date, **columns):
    return _create_record(
        session,
        LeaveRequest,
        columns,
        user_id=user.id,
        approver_id=user.supervisor_id,
        start_date=start_date,
        end_date=end_date,
        type=LeaveType.CASUAL,
        reason="Family function",
    )
