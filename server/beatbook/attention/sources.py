"""One statement per source of exceptions, all with the same columns."""

import datetime as dt
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Double,
    Integer,
    Numeric,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    cast,
    func,
    null,
    select,
    union_all,
)
from sqlalchemy.types import TypeEngine

from beatbook.attention.schemas import DerivedKind, RecordType
from beatbook.company_time import ONE_DAY, combine_company_time
from beatbook.customers.models import Customer
from beatbook.database import AnySelect
from beatbook.flags import Flag
from beatbook.orders.models import IS_ORDER_PLACED, Order
from beatbook.performance.activity import build_period_filter
from beatbook.settings import get_settings
from beatbook.team.missing_reports import select_missing_reports
from beatbook.tracking.models import DutySession, LocationPing
from beatbook.users.models import User
from beatbook.visits.models import Visit

# A visit shares these flags with its duty session, which is listed once for all of its visits.
SESSION_FLAGS = (Flag.AUTO_CLOSED, Flag.CLOCK_SKEW, Flag.OVERLAP)

COLUMN_TYPES: dict[str, TypeEngine[Any]] = {
    "kind": Text(),
    "record_type": Text(),
    "record_id": Uuid(),
    "user_id": Uuid(),
    "date": Date(),
    "occurred_at": DateTime(timezone=True),
    "customer_id": Uuid(),
    "check_in_lat": Double(),
    "check_in_lng": Double(),
    "distance_m": Double(),
    "reason": Text(),
    "order_total": Numeric(16, 2),
    "mocked_ping_count": Integer(),
}


def _select_columns(**values: SQLColumnExpression[Any] | str) -> AnySelect:
    """Selects every column of `COLUMN_TYPES`; one that is absent from `values` is null."""
    return select(
        *(cast(values.get(name, null()), type_).label(name) for name, type_ in COLUMN_TYPES.items())
    )


def _select_visit_flags(start_date: dt.date, end_date: dt.date) -> AnySelect:
    flag = func.unnest(Visit.flags).column_valued(joins_implicitly=True)
    return (
        _select_columns(
            record_type=RecordType.VISIT,
            record_id=Visit.id,
            kind=flag,
            user_id=Visit.user_id,
            date=Visit.date,
            occurred_at=Visit.check_in_at,
            customer_id=Visit.customer_id,
            check_in_lat=Visit.check_in_lat,
            check_in_lng=Visit.check_in_lng,
            distance_m=Visit.distance_from_customer_m,
            reason=Visit.off_site_reason,
        )
        .select_from(Visit)
        .where(
            build_period_filter(Visit, start_date, end_date),
            Visit.flags != [],
            flag.not_in(SESSION_FLAGS),
        )
    )


def _select_order_flags(start_date: dt.date, end_date: dt.date) -> AnySelect:
    return _select_columns(
        record_type=RecordType.ORDER,
        record_id=Order.id,
        kind=func.unnest(Order.flags),
        user_id=Order.user_id,
        date=Order.date,
        occurred_at=Order.placed_at,
        customer_id=Order.customer_id,
        order_total=Order.total,
    ).where(build_period_filter(Order, start_date, end_date), IS_ORDER_PLACED)


def _select_sessions(
    start_date: dt.date, end_date: dt.date, **values: SQLColumnExpression[Any] | str
) -> AnySelect:
    return _select_columns(
        record_type=RecordType.DUTY_SESSION,
        record_id=DutySession.id,
        user_id=DutySession.user_id,
        date=DutySession.date,
        occurred_at=DutySession.start_at,
        **values,
    ).where(build_period_filter(DutySession, start_date, end_date))


def _select_skewed_visit_sessions(start_date: dt.date, end_date: dt.date) -> AnySelect:
    """Selects the sessions whose clock was right at their start and wrong at a check-in."""
    visit_count = (
        select(func.count())
        .where(Visit.session_id == DutySession.id, Visit.flags.contains([Flag.CLOCK_SKEW]))
        .scalar_subquery()
    )
    return _select_sessions(start_date, end_date, kind=Flag.CLOCK_SKEW).where(
        visit_count > 0, ~DutySession.flags.contains([Flag.CLOCK_SKEW])
    )


def _select_mocked_routes(start_date: dt.date, end_date: dt.date) -> AnySelect:
    ping_count = (
        select(func.count())
        .where(LocationPing.session_id == DutySession.id, LocationPing.is_mocked)
        .scalar_subquery()
    )
    return _select_sessions(
        start_date, end_date, kind=DerivedKind.MOCKED_ROUTE, mocked_ping_count=ping_count
    ).where(ping_count > 0)


def _select_customers(
    kind: DerivedKind,
    user_id: SQLColumnExpression[Any],
    occurred_at: SQLColumnExpression[Any],
    start_date: dt.date,
) -> AnySelect:
    return _select_columns(
        kind=kind,
        record_type=RecordType.CUSTOMER,
        record_id=Customer.id,
        user_id=user_id,
        date=func.timezone(get_settings().company_time_zone.key, occurred_at),
        occurred_at=occurred_at,
        customer_id=Customer.id,
    ).where(user_id == User.id, occurred_at >= combine_company_time(start_date))


def _select_missing_reports(
    user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> AnySelect:
    days = select_missing_reports(user_filter & User.active, start_date, end_date).subquery()
    return _select_columns(
        kind=DerivedKind.MISSING_REPORT,
        record_type=RecordType.DAY,
        # A missing report has no row, so its review is keyed by a digest of the user and date.
        record_id=func.md5(func.concat(days.c.user_id, func.to_char(days.c.date, "YYYYMMDD"))),
        user_id=days.c.user_id,
        date=days.c.date,
    )


def build_exception_subquery(
    user_filter: ColumnElement[bool], start_date: dt.date, today: dt.date
) -> Subquery:
    """Returns the exceptions since `start_date` of the users that match `user_filter`."""
    new_outlets = _select_customers(
        DerivedKind.NEW_OUTLET, Customer.created_by_id, Customer.created_at, start_date
    )
    # The pin with which an outlet was added is reviewed as part of that outlet.
    field_pins = _select_customers(
        DerivedKind.FIELD_PIN, Customer.pin_captured_by_id, Customer.pin_captured_at, start_date
    ).where(
        Customer.is_pin_from_field,
        Customer.created_by_id.is_(None) | (Customer.pin_captured_at != Customer.created_at),
    )
    # A wrong clock can date a flagged record in the future.
    end_date = dt.date.max
    user_statements = [
        _select_visit_flags(start_date, end_date),
        _select_order_flags(start_date, end_date),
        _select_sessions(start_date, end_date, kind=func.unnest(DutySession.flags)),
        _select_skewed_visit_sessions(start_date, end_date),
        _select_mocked_routes(start_date, end_date),
        new_outlets,
        field_pins,
    ]
    return union_all(
        *(statement.where(user_filter) for statement in user_statements),
        _select_missing_reports(user_filter, start_date, today - ONE_DAY),
    ).subquery()
