from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from beatbook.access import build_territory_scope, get_visible_record
from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_company_date, get_current_time
from beatbook.customers.models import Customer
from beatbook.errors import ApiError, ConflictError, RuleViolationError
from beatbook.flags import Flag, collect_flags
from beatbook.idempotency import create_once
from beatbook.orders.models import Order, OrderStatus
from beatbook.orders.pricing import price_lines
from beatbook.orders.schemas import OrderCancellation, OrderCreate
from beatbook.orders.timing import has_timing_anomaly, is_after_check_out
from beatbook.users.models import Role
from beatbook.visits.service import lock_own_visit


def _build_order(session: Session, caller: Caller, request: OrderCreate) -> Order:
    visit, _ = lock_own_visit(session, caller, request.visit_id)
    if visit.check_out_fingerprint is not None and is_after_check_out(visit, request.placed_at):
        raise RuleViolationError(
            "order_after_check_out",
            f"placedAt={request.placed_at} is after checkOutAt={visit.check_out_at}",
        )
    priced = price_lines(session, request)
    is_customer_active, is_customer_visible = session.execute(
        select(Customer.active, build_territory_scope(caller, Customer.territory_id)).where(
            Customer.id == visit.customer_id
        )
    ).one()
    return Order(
        user_id=caller.id,
        visit_id=visit.id,
        customer_id=visit.customer_id,
        date=get_company_date(request.placed_at),
        placed_at=request.placed_at,
        remarks=request.remarks or "",
        lines=priced.lines,
        total=sum(line.line_total for line in priced.lines),
        flags=collect_flags(
            {
                Flag.CUSTOMER_INACTIVE: not is_customer_active,
                Flag.CUSTOMER_REASSIGNED: not is_customer_visible,
                Flag.ITEM_INACTIVE: priced.has_inactive_item,
                Flag.PRICE_MISMATCH: priced.has_price_mismatch,
                Flag.TIMING_ANOMALY: has_timing_anomaly(
                    visit, request.placed_at, get_current_time()
                ),
            }
        ),
    )


def create_order(session: Session, caller: Caller, request: OrderCreate) -> Order:
    return create_once(
        session,
        Order,
        request.client_id,
        caller.id,
        request,
        lambda: _build_order(session, caller, request),
    )


def cancel_order(
    session: Session, caller: Caller, order_id: UUID, request: OrderCancellation
) -> Order:
    """Cancels the order. Of two users who cancel the same order, the first is recorded."""
    order = get_visible_record(session, caller, Order, order_id)
    session.refresh(order, with_for_update={"of": Order, "key_share": True})
    if order.status == OrderStatus.CANCELLED:
        is_replay = (order.cancelled_at, order.cancel_reason) == (
            request.cancelled_at,
            request.reason,
        )
        if order.cancelled_by_id == caller.id and not is_replay:
            raise ConflictError(
                "id_conflict", f"order id={order_id} was cancelled by a different request"
            )
        return order

    if caller.role == Role.SE and get_company_date(request.cancelled_at) != order.date:
        raise ApiError(
            403,
            "cancellation_window_closed",
            f"an executive can cancel this order only on date={order.date}",
        )
    order.status = OrderStatus.CANCELLED
    order.cancelled_at = request.cancelled_at
    order.cancellation_received_at = get_current_time()
    order.cancelled_by_id = caller.id
    order.cancel_reason = request.reason
    return order
