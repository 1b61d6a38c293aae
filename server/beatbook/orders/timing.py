"""Compares an order's time with its visit, whichever of the order and the check-out came first."""

import datetime as dt

from sqlalchemy import select
from sqlalchemy.orm import Session, lazyload

from beatbook.company_time import MAX_CLOCK_SKEW
from beatbook.flags import Flag, update_flags
from beatbook.orders.models import Order
from beatbook.visits.models import Visit


def is_after_check_out(visit: Visit, placed_at: dt.datetime) -> bool:
    return visit.check_out_at is not None and placed_at > visit.check_out_at


def has_timing_anomaly(visit: Visit, placed_at: dt.datetime, received_at: dt.datetime) -> bool:
    is_in_range = visit.check_in_at <= placed_at <= received_at + MAX_CLOCK_SKEW
    return not is_in_range or is_after_check_out(visit, placed_at)


def align_orders_with_visit(session: Session, visit: Visit) -> None:
    """Updates the timing flag of the orders that arrived before the check-out of `visit`."""
    # Locked before the visit is flushed: a cancellation also locks its order first, and then the
    # customer's history version.
    statement = select(Order).where(Order.visit_id == visit.id).options(lazyload(Order.lines))
    with session.no_autoflush:
        orders = session.scalars(statement.with_for_update(of=Order, key_share=True)).all()
    for order in orders:
        is_anomalous = has_timing_anomaly(visit, order.placed_at, order.received_at)
        order.flags = update_flags(order.flags, {Flag.TIMING_ANOMALY: is_anomalous})
