"""Plan editing. An edit closes the open version as of yesterday, so past dates never change."""

import datetime as dt
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from beatbook.access import build_territory_scope, get_visible_user
from beatbook.auth.dependencies import Caller
from beatbook.company_time import ONE_DAY, get_today
from beatbook.customers.models import Customer, Territory
from beatbook.database import acquire_lock
from beatbook.errors import RuleViolationError
from beatbook.plans.models import BeatPlan, BeatStop
from beatbook.plans.schemas import PlanRead, PlanWrite, ScheduleRead
from beatbook.users.models import User

# A schedule includes daily plans this far back, as sources to copy from.
SCHEDULE_HISTORY = dt.timedelta(days=14)


def _select_open_plans(user: User) -> Select[BeatPlan]:
    return select(BeatPlan).where(BeatPlan.user_id == user.id, BeatPlan.valid_to.is_(None))


def _select_plannable_territory_ids(caller: Caller, user: User) -> Select[UUID]:
    """Selects the territories that both `caller` and the plan's `user` may see."""
    return select(Territory.id).where(
        build_territory_scope(caller, Territory.id),
        build_territory_scope(Caller(user.id, user.role), Territory.id),
    )


def _check_customers(
    session: Session, caller: Caller, user: User, customer_ids: list[UUID]
) -> None:
    plannable_ids = session.scalars(
        select(Customer.id).where(
            Customer.id.in_(customer_ids),
            Customer.active,
            Customer.territory_id.in_(_select_plannable_territory_ids(caller, user)),
        )
    )
    if refused_ids := set(customer_ids) - set(plannable_ids):
        raise RuleViolationError(
            "customer_not_plannable",
            f"customer id={min(refused_ids)} is not an active customer in the territories of"
            f" user id={user.id}",
        )


def _lock_open_plan(
    session: Session, user: User, date: dt.date | None, weekday: int | None
) -> BeatPlan | None:
    if date is not None and date < get_today():
        raise RuleViolationError("plan_date_in_past", f"date={date} is before today")
    acquire_lock(session, f"beat_plans:{user.id}")
    return session.scalar(_select_open_plans(user).filter_by(date=date, weekday=weekday))


def save_plan(session: Session, caller: Caller, request: PlanWrite) -> BeatPlan:
    user = get_visible_user(session, caller, request.user_id)
    _check_customers(session, caller, user, request.customer_ids)
    open_plan = _lock_open_plan(session, user, request.date, request.weekday)
    today = get_today()
    if open_plan is not None:
        if [stop.customer_id for stop in open_plan.stops] == request.customer_ids:
            return open_plan
        open_plan.valid_to = today - ONE_DAY
        session.flush()

    plan = BeatPlan(
        user_id=user.id,
        kind=request.kind,
        date=request.date,
        weekday=request.weekday,
        valid_from=today,
        created_by_id=caller.id,
        stops=[
            BeatStop(customer_id=customer_id, seq=seq)
            for seq, customer_id in enumerate(request.customer_ids, start=1)
        ],
    )
    session.add(plan)
    session.flush()
    return plan


def remove_daily_plan(session: Session, caller: Caller, user_id: UUID, date: dt.date) -> None:
    user = get_visible_user(session, caller, user_id)
    if open_plan := _lock_open_plan(session, user, date, weekday=None):
        open_plan.valid_to = get_today() - ONE_DAY


def get_schedule(session: Session, caller: Caller, user_id: UUID) -> ScheduleRead:
    user = get_visible_user(session, caller, user_id)
    plans = session.scalars(
        _select_open_plans(user)
        .where(or_(BeatPlan.date.is_(None), BeatPlan.date >= get_today() - SCHEDULE_HISTORY))
        .order_by(BeatPlan.weekday, BeatPlan.date)
    )
    return ScheduleRead(
        plans=[PlanRead.model_validate(plan) for plan in plans],
        territory_ids=list(session.scalars(_select_plannable_territory_ids(caller, user))),
    )
