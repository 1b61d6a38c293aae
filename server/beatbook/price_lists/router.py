from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from beatbook.access import AdminCaller
from beatbook.database import DatabaseSession
from beatbook.pagination import Page, PageQuery, get_page
from beatbook.price_lists import service
from beatbook.price_lists.models import PriceList
from beatbook.price_lists.schemas import PriceListCreate, PriceListRead
from beatbook.wire import Acknowledgement

SORT_KEY = (PriceList.effective_from, PriceList.created_at, PriceList.id)

router = APIRouter(tags=["price lists"])


@router.post("/price-lists")
def create_price_list(
    session: DatabaseSession, caller: AdminCaller, request: PriceListCreate
) -> PriceListRead:
    return PriceListRead.model_validate(service.create_price_list(session, caller, request))


@router.get("/price-lists")
def list_price_lists(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[PageQuery, Query()]
) -> Page[PriceListRead]:
    return get_page(session, select(PriceList), SORT_KEY, query, PriceListRead)


@router.delete("/price-lists/{price_list_id}")
def withdraw_price_list(
    session: DatabaseSession, caller: AdminCaller, price_list_id: UUID
) -> Acknowledgement:
    service.withdraw_price_list(session, price_list_id)
    return Acknowledgement()
