from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatbook.access import get_visible_record
from beatbook.auth.dependencies import CurrentCaller
from beatbook.database import DatabaseSession
from beatbook.orders import service
from beatbook.orders.models import ORDER_SORT_KEY, Order
from beatbook.orders.schemas import OrderCancellation, OrderCreate, OrderRead
from beatbook.pagination import Page, get_page
from beatbook.record_lists import CustomerRecordQuery, select_records

router = APIRouter(tags=["orders"])


@router.post("/orders")
def create_order(
    request: OrderCreate, caller: CurrentCaller, session: DatabaseSession
) -> OrderRead:
    return OrderRead.model_validate(service.create_order(session, caller, request))


@router.get("/orders")
def list_orders(
    query: Annotated[CustomerRecordQuery, Query()], caller: CurrentCaller, session: DatabaseSession
) -> Page[OrderRead]:
    statement = select_records(session, caller, Order, query)
    return get_page(session, statement, ORDER_SORT_KEY, query, OrderRead)


@router.get("/orders/{id}")
def get_order(id: UUID, caller: CurrentCaller, session: DatabaseSession) -> OrderRead:
    return OrderRead.model_validate(get_visible_record(session, caller, Order, id))


@router.post("/orders/{id}/cancel")
def cancel_order(
    id: UUID, request: OrderCancellation, caller: CurrentCaller, session: DatabaseSession
) -> OrderRead:
    return OrderRead.model_validate(service.cancel_order(session, caller, id, request))
