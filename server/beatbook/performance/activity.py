"""Visit, order and plan counts per user over a date range, as reusable SQL."""

import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select, true

from beatbook.company_time import get_today
from beatbook.database import AnySelect
from beatbook.leave.queries import build_leave_filter
from beatbook.orders.models import IS_ORDER_PLACED, Order
from beatbook.plans.queries import select_planned_stops
from beatbook.users.models import OwnedRecord, User
from beatbook.visits.models import Visit


def build_period_filter(
    model: type[OwnedRecord], start_date: dt.date, end_date: dt.date
) -> ColumnElement[bool]:
    """Matches the rows of `model` that the enclosing `User` captured between both dates."""
    return (model.user_id == User.id) & model.date.between(start_date, end_date)


def _select_stop_counts(
    user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> Select[UUID, int, int]:
    stops = select_planned_stops(user_filter, start_date, end_date).subquery()
    # LIMIT keeps this an index lookup per stop; an EXISTS may be planned as a scan of all visits.
    visit = (
        select(Visit.id)
        .where(
            Visit.user_id == stops.c.user_id,
            Visit.date == stops.c.date,
            Visit.customer_id == stops.c.customer_id,
        )
        .limit(1)
        .lateral()
    )
    is_on_leave = exists().where(build_leave_filter(stops.c.user_id, stops.c.date))
    return (
        select(
            stops.c.user_id,
            func.count().label("planned_count"),
            func.count(visit.c.id).label("visited_count"),
        )
        .outerjoin_from(stops, visit, true())
        .where(visit.c.id.is_not(None) | ~is_on_leave)
        .group_by(stops.c.user_id)
    )


def select_activity(
    user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> AnySelect:
    """Selects one row for each `User` that matches `user_filter`. Both dates are inclusive.

    Cancelled orders are not counted, nor are unvisited stops on a date of approved leave.
    """
    visit_count = select(func.count()).where(build_period_filter(Visit, start_date, end_date))
    orders = (
        select(func.count().label("order_count"), func.sum(Order.total).label("order_value"))
        .where(build_period_filter(Order, start_date, end_date), IS_ORDER_PLACED)
        .lateral()
    )
    # A stop that is planned for a future date is not due yet.
    stops = _select_stop_counts(user_filter, start_date, min(end_date, get_today())).subquery()
    return (
        select(
            User.id.label("user_id"),
            User.name,
            visit_count.scalar_subquery().label("visit_count"),
            orders.c.order_count,
            func.coalesce(orders.c.order_value, 0).label("order_value"),
            func.coalesce(stops.c.planned_count, 0).label("planned_stop_count"),
            func.coalesce(stops.c.visited_count, 0).label("visited_stop_count"),
        )
        .join_from(User, orders, true())
        .outerjoin(stops, stops.c.user_id == User.id)
        .where(user_filter)
        .order_by(User.name, User.id)
    )
