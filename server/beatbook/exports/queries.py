"""The statements behind the exports. A column's label is its header in the file."""

import datetime as dt

from sqlalchemy import Integer, case, func, or_, select, true
from sqlalchemy.orm import aliased

from beatbook.access import build_user_scope
from beatbook.auth.dependencies import Caller
from beatbook.catalogue.models import Category, Item
from beatbook.company_time import ONE_DAY, combine_company_time
from beatbook.customers.models import Customer, Territory
from beatbook.database import AnySelect
from beatbook.orders.models import IS_ORDER_PLACED, Order, OrderLine, OrderStatus
from beatbook.users.models import User
from beatbook.visits.models import Visit

EMPLOYEE_COLUMNS = (User.employee_code, User.name.label("employee_name"))
CUSTOMER_COLUMNS = (Customer.code.label("customer_code"), Customer.name.label("customer_name"))


def select_customer_rows() -> AnySelect:
    return (
        select(
            Customer.code,
            Customer.name,
            func.initcap(Customer.type).label("type"),
            Territory.name.label("territory"),
            Customer.phone,
            Customer.address,
            Customer.lat,
            Customer.lng,
        )
        .join_from(Customer, Territory)
        .order_by(Customer.code)
    )


def select_item_rows() -> AnySelect:
    parent = aliased(Category)
    return (
        select(
            Item.code,
            Item.name,
            parent.name.label("category"),
            Category.name.label("sub_category"),
            Item.unit,
            Item.price,
        )
        .join_from(Item, Category)
        .join(parent, parent.id == Category.parent_id)
        .order_by(Item.code)
    )


def select_order_rows(caller: Caller, start_date: dt.date, end_date: dt.date) -> AnySelect:
    """Selects the lines of the orders that arrived, or whose cancellation arrived, in the range.

    The status is the one at the end of `end_date`, so a later cancellation does not change the
    export of an earlier range. `Order.flags` is left out because a late check-out can change it.
    """
    start_at = combine_company_time(start_date)
    end_at = combine_company_time(end_date + ONE_DAY)
    is_cancelled = Order.cancellation_received_at < end_at
    status = case((is_cancelled, OrderStatus.CANCELLED.value), else_=OrderStatus.PLACED.value)
    # ORDER BY keeps this an index lookup per order; a join may be planned as a scan of all lines.
    lines = (
        select(OrderLine).where(OrderLine.order_id == Order.id).order_by(OrderLine.seq).lateral()
    )
    return (
        select(
            Order.number.label("order_number"),
            status.label("status"),
            Order.received_at,
            Order.placed_at,
            *EMPLOYEE_COLUMNS,
            *CUSTOMER_COLUMNS,
            lines.c.item_code,
            lines.c.item_name,
            lines.c.unit,
            lines.c.qty,
            lines.c.unit_price,
            lines.c.line_total,
            Order.remarks,
            case((is_cancelled, Order.cancelled_at)).label("cancelled_at"),
            case((is_cancelled, Order.cancel_reason)).label("cancel_reason"),
        )
        .join_from(Order, lines, true())
        .join(User, User.id == Order.user_id)
        .join(Customer, Customer.id == Order.customer_id)
        .where(
            build_user_scope(caller, Order.user_id),
            or_(
                (Order.received_at >= start_at) & (Order.received_at < end_at),
                (Order.cancellation_received_at >= start_at) & is_cancelled,
            ),
        )
        .order_by(Order.number, lines.c.seq)
    )


def select_visit_rows(caller: Caller, start_date: dt.date, end_date: dt.date) -> AnySelect:
    order_value = select(func.sum(Order.total)).where(Order.visit_id == Visit.id, IS_ORDER_PLACED)
    duration_seconds = func.extract("epoch", Visit.check_out_at - Visit.check_in_at)
    return (
        select(
            Visit.date,
            *EMPLOYEE_COLUMNS,
            *CUSTOMER_COLUMNS,
            Visit.check_in_at,
            Visit.check_out_at,
            func.floor(duration_seconds / 60).cast(Integer).label("duration_minutes"),
            Visit.outcome,
            Visit.outcome_reason,
            order_value.scalar_subquery().label("order_value"),
            Visit.discussion,
            Visit.check_in_lat.label("lat"),
            Visit.check_in_lng.label("lng"),
            Visit.distance_from_customer_m.cast(Integer).label("distance_from_customer_m"),
            Visit.off_site_reason,
            func.array_to_string(Visit.flags, " ").label("flags"),
        )
        .join_from(Visit, User, User.id == Visit.user_id)
        .join(Customer, Customer.id == Visit.customer_id)
        .where(build_user_scope(caller, Visit.user_id), Visit.date.between(start_date, end_date))
        .order_by(Visit.date, User.employee_code, Visit.check_in_at, Visit.id)
    )
