"""The plan in force per user and date, as reusable SQL."""

import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Integer, Select, cast, func, literal, or_, select, true

from beatbook.plans.models import BeatPlan, BeatStop
from beatbook.users.models import User


def select_plans_in_force(
    user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> Select[UUID, dt.date, UUID]:
    """Selects `(user_id, date, plan_id)` for the users that match `user_filter` on `User`.

    Both dates are inclusive. A daily plan replaces the weekly one; a date with neither has no row.
    """
    day_offset = func.generate_series(0, (end_date - start_date).days, type_=Integer)
    dates = select((literal(start_date, Date) + day_offset).label("date")).subquery()
    weekday = cast(func.extract("isodow", dates.c.date), Integer)
    plan = (
        select(BeatPlan.id)
        .where(
            BeatPlan.user_id == User.id,
            or_(BeatPlan.date == dates.c.date, BeatPlan.weekday == weekday),
            BeatPlan.valid_from <= dates.c.date,
            or_(BeatPlan.valid_to.is_(None), BeatPlan.valid_to >= dates.c.date),
        )
        .order_by(BeatPlan.date.nulls_last(), BeatPlan.valid_from.desc())
        .limit(1)
        .correlate(User, dates)
        .lateral()
    )
    return (
        select(User.id.label("user_id"), dates.c.date, plan.c.id.label("plan_id"))
        .select_from(User)
        .join(dates, true())
        .join(plan, true())
        .where(user_filter)
    )


def select_planned_stops(
    user_filter: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> Select[UUID, dt.date, UUID, UUID, int]:
    """Selects `(user_id, date, stop_id, customer_id, seq)` of the plans in force."""
    plans = select_plans_in_force(user_filter, start_date, end_date).subquery()
    return select(
        plans.c.user_id,
        plans.c.date,
        BeatStop.id.label("stop_id"),
        BeatStop.customer_id,
        BeatStop.seq,
    ).join_from(plans, BeatStop, BeatStop.plan_id == plans.c.plan_id)
