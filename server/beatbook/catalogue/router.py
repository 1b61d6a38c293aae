from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from beatbook.access import AdminCaller
from beatbook.catalogue import service
from beatbook.catalogue.models import Category, Item
from beatbook.catalogue.schemas import (
    CategoryCreate,
    CategoryRead,
    CategoryUpdate,
    ItemCreate,
    ItemQuery,
    ItemRead,
    ItemUpdate,
)
from beatbook.database import DatabaseSession
from beatbook.master_data import (
    CountedPage,
    SearchQuery,
    build_search_filter,
    get_page_by_name,
    get_record,
)

router = APIRouter(tags=["catalogue"])


@router.get("/categories")
def list_categories(
    session: DatabaseSession, query: Annotated[SearchQuery, Query()]
) -> CountedPage[CategoryRead]:
    statement = select(Category).where(build_search_filter(query.search, Category.name))
    return get_page_by_name(session, statement, query, CategoryRead)


@router.get("/categories/{category_id}")
def get_category(session: DatabaseSession, category_id: UUID) -> CategoryRead:
    return CategoryRead.model_validate(get_record(session, Category, category_id))


@router.post("/categories", status_code=201)
def create_category(
    session: DatabaseSession, caller: AdminCaller, request: CategoryCreate
) -> CategoryRead:
    return CategoryRead.model_validate(service.create_category(session, request))


@router.patch("/categories/{category_id}")
def update_category(
    session: DatabaseSession, caller: AdminCaller, category_id: UUID, request: CategoryUpdate
) -> CategoryRead:
    return CategoryRead.model_validate(service.update_category(session, category_id, request))


@router.get("/items")
def list_items(
    session: DatabaseSession, query: Annotated[ItemQuery, Query()]
) -> CountedPage[ItemRead]:
    return service.list_items(session, query)


@router.get("/items/{item_id}")
def get_item(session: DatabaseSession, item_id: UUID) -> ItemRead:
    return ItemRead.model_validate(get_record(session, Item, item_id))


@router.post("/items", status_code=201)
def create_item(session: DatabaseSession, caller: AdminCaller, request: ItemCreate) -> ItemRead:
    return ItemRead.model_validate(service.create_item(session, request))


@router.patch("/items/{item_id}")
def update_item(
    session: DatabaseSession, caller: AdminCaller, item_id: UUID, request: ItemUpdate
) -> ItemRead:
    return ItemRead.model_validate(service.update_item(session, item_id, request))
