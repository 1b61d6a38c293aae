from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from beatbook.access import AdminCaller, get_visible_customer
from beatbook.auth.dependencies import CurrentCaller
from beatbook.customers import service, territories
from beatbook.customers.models import Territory
from beatbook.customers.schemas import (
    CustomerCreate,
    CustomerQuery,
    CustomerRead,
    CustomerUpdate,
    FieldCustomerCreate,
    TerritoryCreate,
    TerritoryRead,
    TerritoryUpdate,
)
from beatbook.database import DatabaseSession
from beatbook.master_data import (
    CountedPage,
    SearchQuery,
    build_search_filter,
    get_page_by_name,
    get_record,
)

router = APIRouter(tags=["customers"])


@router.get("/territories")
def list_territories(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[SearchQuery, Query()]
) -> CountedPage[TerritoryRead]:
    statement = select(Territory).where(build_search_filter(query.search, Territory.name))
    return get_page_by_name(session, statement, query, TerritoryRead)


@router.get("/territories/{territory_id}")
def get_territory(
    session: DatabaseSession, caller: AdminCaller, territory_id: UUID
) -> TerritoryRead:
    return TerritoryRead.model_validate(get_record(session, Territory, territory_id))


@router.post("/territories", status_code=201)
def create_territory(
    session: DatabaseSession, caller: AdminCaller, request: TerritoryCreate
) -> TerritoryRead:
    return TerritoryRead.model_validate(territories.create_territory(session, request))


@router.patch("/territories/{territory_id}")
def update_territory(
    session: DatabaseSession, caller: AdminCaller, territory_id: UUID, request: TerritoryUpdate
) -> TerritoryRead:
    territory = territories.update_territory(session, territory_id, request)
    return TerritoryRead.model_validate(territory)


@router.get("/customers")
def list_customers(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[CustomerQuery, Query()]
) -> CountedPage[CustomerRead]:
    return service.list_customers(session, caller, query)


@router.get("/customers/{customer_id}")
def get_customer(
    session: DatabaseSession, caller: CurrentCaller, customer_id: UUID
) -> CustomerRead:
    return CustomerRead.model_validate(get_visible_customer(session, caller, customer_id))


@router.post("/customers", status_code=201)
def create_customer(
    session: DatabaseSession, caller: AdminCaller, request: CustomerCreate
) -> CustomerRead:
    return CustomerRead.model_validate(service.create_customer(session, request))


@router.patch("/customers/{customer_id}")
def update_customer(
    session: DatabaseSession, caller: AdminCaller, customer_id: UUID, request: CustomerUpdate
) -> CustomerRead:
    return CustomerRead.model_validate(service.update_customer(session, customer_id, request))


@router.post("/field-customers")
def create_field_customer(
    session: DatabaseSession, caller: CurrentCaller, request: FieldCustomerCreate
) -> CustomerRead:
    """Stores an outlet that was added on a phone, under a generated code. Idempotent by `id`."""
    return CustomerRead.model_validate(service.create_field_customer(session, caller, request))
