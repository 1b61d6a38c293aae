import datetime as dt
from uuid import UUID

from beatbook.orders.models import OrderStatus
from beatbook.wire import Money, WireModel


class OrderLineRead(WireModel):
    item_id: UUID
    item_code: str
    item_name: str
    unit: str
    qty: int
    unit_price: Money
    line_total: Money


class OrderRead(WireModel):
    id: UUID
    client_id: UUID
    number: int
    visit_id: UUID
    customer_id: UUID
    customer_name: str
    user_id: UUID
    user_name: str
    date: dt.date
    placed_at: dt.datetime
    received_at: dt.datetime
    remarks: str
    total: Money
    status: OrderStatus
    cancelled_at: dt.datetime | None
    cancel_reason: str | None
    flags: list[str]
    lines: list[OrderLineRead]
