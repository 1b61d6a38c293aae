from uuid import UUID

from sqlalchemy import BigInteger, cast, func, select
from sqlalchemy.orm import Session

from beatbook.access import select_visible_customers
from beatbook.auth.dependencies import Caller
from beatbook.customers.models import Customer, Territory
from beatbook.customers.schemas import (
    CustomerCreate,
    CustomerQuery,
    CustomerRead,
    CustomerUpdate,
    FieldCustomerCreate,
)
from beatbook.database import acquire_lock
from beatbook.errors import InvalidFieldError, NotFoundError, translate_constraint_errors
from beatbook.idempotency import create_once
from beatbook.master_data import (
    CountedPage,
    DuplicateValueError,
    apply_changes,
    build_search_filter,
    get_page_by_name,
    get_record,
    get_referenced_record,
)
from beatbook.offline_access import get_recent_territory_ids

FIELD_CODE_PREFIX = "NEW-"


def list_customers(
    session: Session, caller: Caller, query: CustomerQuery
) -> CountedPage[CustomerRead]:
    statement = select_visible_customers(caller).where(
        build_search_filter(
            query.search, Customer.name, Customer.code, Customer.phone, Customer.address
        )
    )
    if query.type is not None:
        statement = statement.where(Customer.type == query.type)
    if query.active is not None:
        statement = statement.where(Customer.active == query.active)
    if query.has_pin is not None:
        statement = statement.where(Customer.lat.is_not(None) == query.has_pin)
    return get_page_by_name(session, statement, query, CustomerRead)


def _check_pin(customer: Customer) -> None:
    if (customer.lat is None) != (customer.lng is None):
        missing_name = "lat" if customer.lat is None else "lng"
        raise InvalidFieldError(missing_name, "lat and lng must both be set or both be null")


def _save_customer(session: Session, customer: Customer) -> Customer:
    _check_pin(customer)
    session.add(customer)
    duplicate_error = DuplicateValueError("code", customer.code)
    with translate_constraint_errors({"uq_customers_code": duplicate_error}):
        session.flush()
    return customer


def create_customer(session: Session, request: CustomerCreate) -> Customer:
    get_referenced_record(session, Territory, request.territory_id, "territoryId")
    return _save_customer(session, Customer(**request.model_dump()))


def update_customer(session: Session, customer_id: UUID, request: CustomerUpdate) -> Customer:
    customer = get_record(session, Customer, customer_id)
    if request.territory_id:
        get_referenced_record(session, Territory, request.territory_id, "territoryId")
    previous_pin = (customer.lat, customer.lng)
    apply_changes(customer, request.model_dump(exclude_unset=True))
    if (customer.lat, customer.lng) != previous_pin:
        customer.is_pin_from_field = False
        customer.pin_captured_by_id = None
        customer.pin_captured_at = None
    return _save_customer(session, customer)


def _generate_field_code(session: Session) -> str:
    """Returns the code after the highest `FIELD_CODE_PREFIX` code, imported ones included."""
    acquire_lock(session, "field_customer_code")
    digits = func.substring(func.upper(Customer.code), f"^{FIELD_CODE_PREFIX}([0-9]{{1,18}})$")
    last_number = session.scalar(select(func.max(cast(digits, BigInteger)))) or 0
    return f"{FIELD_CODE_PREFIX}{last_number + 1:04d}"


def create_field_customer(
    session: Session, caller: Caller, request: FieldCustomerCreate
) -> Customer:
    def build_customer() -> Customer:
        if request.territory_id not in get_recent_territory_ids(session, caller):
            raise NotFoundError("territory", request.territory_id)
        customer = Customer(
            **request.model_dump(exclude={"accuracy_m"}),
            code=_generate_field_code(session),
            created_by_id=caller.id,
        )
        _check_pin(customer)
        if customer.lat is not None:
            customer.is_pin_from_field = True
            customer.pin_captured_by_id = caller.id
            customer.pin_captured_at = request.created_at
        return customer

    return create_once(session, Customer, request.id, caller.id, request, build_customer)
