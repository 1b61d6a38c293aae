from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from beatbook.company_time import get_month_range
from beatbook.orders.models import IS_ORDER_PLACED, Order
from beatbook.ratios import compute_ratio
from beatbook.summary.schemas import MonthTotals, SummaryRead
from beatbook.targets.models import Target
from beatbook.visits.models import Visit

_SELECT_TOTALS = select(
    func.coalesce(func.sum(Order.total), 0).label("order_value"),
    func.count(Order.id).label("order_count"),
    select(func.count())
    .where(
        Visit.user_id == bindparam("user_id"),
        Visit.date.between(bindparam("start_date"), bindparam("end_date")),
    )
    .label("visit_count"),
).where(
    Order.user_id == bindparam("user_id"),
    Order.date.between(bindparam("start_date"), bindparam("end_date")),
    IS_ORDER_PLACED,
)


def compute_month_totals(session: Session, user_id: UUID, month: str) -> MonthTotals:
    start_date, end_date = get_month_range(month)
    parameters = {"user_id": user_id, "start_date": start_date, "end_date": end_date}
    return MonthTotals(month=month, **session.execute(_SELECT_TOTALS, parameters).one()._asdict())


def compute_summary(session: Session, user_id: UUID, month: str) -> SummaryRead:
    totals = compute_month_totals(session, user_id, month)
    target = session.scalar(select(Target).filter_by(user_id=user_id, month=month))
    value_target = target.value_target if target else None
    return SummaryRead(
        **dict(totals),
        user_id=user_id,
        value_target=value_target,
        visit_target=target.visit_target if target else None,
        achievement_percent=compute_ratio(100 * totals.order_value, value_target),
    )
