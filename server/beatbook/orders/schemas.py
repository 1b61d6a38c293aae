import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from beatbook.orders.models import OrderStatus
from beatbook.wire import Money, Price, RequiredShortText, ShortText, Timestamp, WireModel

MAX_LINE_COUNT = 200
MAX_QUANTITY = 9999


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


class OrderLineCreate(WireModel):
    item_id: UUID
    qty: Annotated[int, Field(ge=1, le=MAX_QUANTITY, strict=True)]
    unit_price: Price


class OrderCreate(WireModel):
    client_id: UUID
    visit_id: UUID
    placed_at: Timestamp
    remarks: ShortText | None = None
    lines: Annotated[list[OrderLineCreate], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class OrderCancellation(WireModel):
    cancelled_at: Timestamp
    reason: RequiredShortText
