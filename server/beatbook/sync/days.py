"""The caller's own visits, orders and skipped stops, sent per changed date."""

import datetime as dt

from sqlalchemy import Select, func, select, union_all
from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller
from beatbook.company_time import ONE_DAY, list_dates
from beatbook.orders.models import ORDER_SORT_KEY, Order
from beatbook.orders.schemas import OrderRead
from beatbook.sync.collections import RECENT_PERIOD
from beatbook.sync.digests import hash_row
from beatbook.sync.schemas import SyncDay
from beatbook.visits.models import VISIT_SORT_KEY, StopSkip, Visit
from beatbook.visits.schemas import StopSkipRead, VisitRead


def list_sync_dates(today: dt.date) -> list[dt.date]:
    """Includes tomorrow, for records from a phone whose clock runs ahead."""
    return list_dates(today - RECENT_PERIOD, today + ONE_DAY)


def select_day_checksums(caller: Caller, today: dt.date) -> Select[dt.date, int]:
    dates = list_sync_dates(today)
    sources = [
        select(model)
        .where(model.user_id == caller.id, model.date.between(dates[0], dates[-1]))
        .subquery()
        for model in (Visit, Order, StopSkip)
    ]
    hashes = union_all(
        *(select(rows.c.date, hash_row(rows).label("row_hash")) for rows in sources)
    ).subquery()
    return select(hashes.c.date, func.sum(hashes.c.row_hash)).group_by(hashes.c.date)


def load_days(session: Session, caller: Caller, dates: list[dt.date]) -> list[SyncDay]:
    days = {date: SyncDay(date=date, visits=[], orders=[], stop_skips=[]) for date in dates}
    visits = select(Visit).where(Visit.user_id == caller.id, Visit.date.in_(dates))
    for visit in session.scalars(visits.order_by(*VISIT_SORT_KEY)):
        days[visit.date].visits.append(VisitRead.model_validate(visit))
    orders = select(Order).where(Order.user_id == caller.id, Order.date.in_(dates))
    for order in session.scalars(orders.order_by(*ORDER_SORT_KEY)):
        days[order.date].orders.append(OrderRead.model_validate(order))
    skips = select(StopSkip).where(StopSkip.user_id == caller.id, StopSkip.date.in_(dates))
    for skip in session.scalars(skips.order_by(StopSkip.received_at)):
        days[skip.date].stop_skips.append(StopSkipRead.model_validate(skip))
    return list(days.values())
