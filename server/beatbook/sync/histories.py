"""Each customer's latest orders and visits, sent per changed bucket of customers."""

import datetime as dt
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Integer, Select, SQLColumnExpression, Subquery, func, or_, select, true
from sqlalchemy.orm import Session

from beatbook.access import build_territory_scope, build_user_scope, select_territory_ids
from beatbook.auth.dependencies import Caller
from beatbook.customers.models import Customer
from beatbook.orders.models import ORDER_SORT_KEY, Order
from beatbook.orders.schemas import OrderRead
from beatbook.plans.models import BeatPlan, BeatStop
from beatbook.sync.collections import build_recent_plan_filter
from beatbook.sync.digests import hash_row, select_checksum
from beatbook.sync.models import CustomerHistoryVersion
from beatbook.sync.schemas import CustomerHistory, HistoryBucket
from beatbook.users.models import User, UserTerritory
from beatbook.visits.models import VISIT_SORT_KEY, Visit
from beatbook.visits.schemas import VisitRead

BUCKET_COUNT = 64
HISTORY_LENGTH = 10


def _select_customers_with_history(caller: Caller, today: dt.date) -> Subquery:
    """Selects the visible customers in the caller's own territories or plans."""
    own_territory_ids = select_territory_ids(UserTerritory.user_id == caller.id)
    planned_ids = (
        select(BeatStop.customer_id).join(BeatPlan).where(build_recent_plan_filter(caller, today))
    )
    # LIMIT keeps this an index lookup per customer; a join is planned as a scan of all versions.
    history = (
        select(CustomerHistoryVersion.version)
        .where(CustomerHistoryVersion.customer_id == Customer.id)
        .limit(1)
        .lateral()
    )
    last_id_byte = func.get_byte(func.uuid_send(Customer.id), 15, type_=Integer)
    return (
        select(
            Customer.id,
            Customer.name,
            history.c.version,
            (last_id_byte % BUCKET_COUNT).label("bucket"),
        )
        .join_from(Customer, history, true())
        .where(
            build_territory_scope(caller, Customer.territory_id),
            or_(Customer.territory_id.in_(own_territory_ids), Customer.id.in_(planned_ids)),
        )
        .subquery()
    )


def select_bucket_checksums(caller: Caller, today: dt.date) -> Select[int, int]:
    customers = _select_customers_with_history(caller, today)
    # The visible users decide which records a history holds, and the names on them.
    users_checksum = select_checksum(
        select(User.id, User.name).where(build_user_scope(caller, User.id))
    )
    return select(customers.c.bucket, func.sum(hash_row(customers)) + users_checksum).group_by(
        customers.c.bucket
    )


def _select_latest(
    caller: Caller,
    customers: Subquery,
    model: type[Order] | type[Visit],
    sort_key: Sequence[SQLColumnExpression[Any]],
) -> Select[Any]:
    newest_first = [column.desc() for column in sort_key]
    latest = (
        select(model.id)
        .where(model.customer_id == customers.c.id, build_user_scope(caller, model.user_id))
        .order_by(*newest_first)
        .limit(HISTORY_LENGTH)
        .correlate(customers)
        .lateral()
    )
    record_ids = select(latest.c.id).join_from(customers, latest, true())
    return select(model).where(model.id.in_(record_ids)).order_by(*newest_first)


def load_buckets(
    session: Session, caller: Caller, today: dt.date, bucket_numbers: list[int]
) -> list[HistoryBucket]:
    all_customers = _select_customers_with_history(caller, today)
    statement = select(all_customers.c.id, all_customers.c.bucket).where(
        all_customers.c.bucket.in_(bucket_numbers)
    )
    bucket_by_customer_id = dict(session.execute(statement).all())
    histories = {
        customer_id: CustomerHistory(customer_id=customer_id, orders=[], visits=[])
        for customer_id in bucket_by_customer_id
    }
    customers = statement.subquery()
    for order in session.scalars(_select_latest(caller, customers, Order, ORDER_SORT_KEY)):
        histories[order.customer_id].orders.append(OrderRead.model_validate(order))
    for visit in session.scalars(_select_latest(caller, customers, Visit, VISIT_SORT_KEY)):
        histories[visit.customer_id].visits.append(VisitRead.model_validate(visit))

    buckets = {number: HistoryBucket(bucket=number, customers=[]) for number in bucket_numbers}
    for customer_id, history in histories.items():
        if history.orders or history.visits:
            buckets[bucket_by_customer_id[customer_id]].customers.append(history)
    return list(buckets.values())
