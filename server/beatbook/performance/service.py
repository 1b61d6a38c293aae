import datetime as dt
from collections import Counter
from decimal import Decimal

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select, true
from sqlalchemy.orm import Session

from beatbook.company_time import ONE_DAY, format_month, get_month_range, list_dates
from beatbook.errors import InvalidFieldError
from beatbook.orders.models import IS_ORDER_PLACED, Order, OrderLine
from beatbook.performance.activity import build_period_filter, select_activity
from beatbook.performance.schemas import DailyValue, Figures, MemberFigures, PerformanceRead
from beatbook.targets.models import Target
from beatbook.tracking.models import DutySession
from beatbook.tracking.tracks import refresh_distances
from beatbook.users.models import User
from beatbook.visits.models import Visit

MAX_PERIOD_DAY_COUNT = 31
MIN_TREND_DAY_COUNT = 7


def _prorate_target(
    column: SQLColumnExpression[Decimal | int], dates: list[dt.date], digit_count: int
) -> ColumnElement[Decimal]:
    """Returns the enclosing user's monthly targets in `column`, spread evenly over `dates`."""
    shares = {
        month: Decimal(day_count) / get_month_range(month)[1].day
        for month, day_count in Counter(map(format_month, dates)).items()
    }
    total = func.coalesce(func.sum(column * case(shares, value=Target.month)), 0)
    return (
        select(func.round(total, digit_count))
        .where(Target.user_id == User.id, Target.month.in_(shares))
        .scalar_subquery()
    )


def _load_members(
    session: Session, user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> list[MemberFigures]:
    dates = list_dates(start_date, end_date)
    is_counted_order = build_period_filter(Order, start_date, end_date) & IS_ORDER_PLACED
    order_line_count = select(func.count()).where(OrderLine.order_id == Order.id).scalar_subquery()
    line_count = select(func.coalesce(func.sum(order_line_count), 0)).where(is_counted_order)
    # A visit counts on its own date, which a changed clock can set apart from its order's.
    visit_order_count = select(func.count()).where(Order.visit_id == Visit.id, IS_ORDER_PLACED)
    productive_count = select(func.count()).where(
        build_period_filter(Visit, start_date, end_date), visit_order_count.scalar_subquery() > 0
    )
    distance_km = select(func.coalesce(func.sum(DutySession.distance_km), 0)).where(
        build_period_filter(DutySession, start_date, end_date)
    )
    rows = session.execute(
        select_activity(user_filter, start_date, end_date).add_columns(
            User.active,
            line_count.scalar_subquery().label("line_count"),
            productive_count.scalar_subquery().label("productive_visit_count"),
            distance_km.scalar_subquery().label("distance_km"),
            _prorate_target(Target.value_target, dates, 2).label("value_target"),
            _prorate_target(Target.visit_target, dates, 0).label("visit_target"),
        )
    )
    # A disabled user stays in the periods in which they worked.
    return [
        MemberFigures.model_validate(row)
        for row in rows
        if row.active or row.visit_count or row.order_count
    ]


def _load_trend(
    session: Session, user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> list[DailyValue]:
    first_date = min(start_date, end_date - (MIN_TREND_DAY_COUNT - 1) * ONE_DAY)
    user_days = (
        select(Order.date, func.sum(Order.total).label("order_value"))
        .where(build_period_filter(Order, first_date, end_date), IS_ORDER_PLACED)
        .group_by(Order.date)
        .lateral()
    )
    rows = session.execute(
        select(user_days.c.date, func.sum(user_days.c.order_value).label("order_value"))
        .join_from(User, user_days, true())
        .where(user_filter)
        .group_by(user_days.c.date)
    )
    values = {row.date: row.order_value for row in rows}
    return [
        DailyValue(date=date, order_value=values.get(date, Decimal(0)))
        for date in list_dates(first_date, end_date)
    ]


def _get_rank_key(member: MemberFigures) -> tuple[Decimal, Decimal]:
    achievement = member.order_value / member.value_target if member.value_target else Decimal(-1)
    return -achievement, -member.order_value


def _sum_figures(members: list[MemberFigures]) -> Figures:
    return Figures.model_validate(
        {name: sum(getattr(member, name) for member in members) for name in Figures.model_fields}
    )


def load_performance(
    session: Session, user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> PerformanceRead:
    """Returns the figures of the users that match `user_filter`. Both dates are inclusive."""
    if not 0 <= (end_date - start_date).days < MAX_PERIOD_DAY_COUNT:
        raise InvalidFieldError("to", f"must make a period of 1 to {MAX_PERIOD_DAY_COUNT} days")
    refresh_distances(
        session,
        DutySession.user_id.in_(select(User.id).where(user_filter))
        & DutySession.date.between(start_date, end_date),
    )
    members = _load_members(session, user_filter, start_date, end_date)
    return PerformanceRead(
        totals=_sum_figures(members),
        trend=_load_trend(session, user_filter, start_date, end_date),
        members=sorted(members, key=_get_rank_key),
    )
