from typing import Annotated
from uuid import UUID

from beatbook.customers.models import CustomerType
from beatbook.master_data import Blankable, Omissible, SearchQuery
from beatbook.wire import (
    AccuracyM,
    Code,
    Latitude,
    Longitude,
    Name,
    ShortText,
    Timestamp,
    WireModel,
    limit_text,
)

Phone = Annotated[str, limit_text(50)]


class TerritoryRead(WireModel):
    id: UUID
    name: str
    parent_id: UUID | None


class CustomerRead(WireModel):
    id: UUID
    code: str
    name: str
    type: CustomerType
    territory_id: UUID
    phone: str | None
    address: str | None
    lat: float | None
    lng: float | None
    active: bool
    is_pin_from_field: bool


class TerritoryCreate(WireModel):
    name: Name
    parent_id: UUID | None = None


class TerritoryUpdate(WireModel):
    name: Omissible[Name] = None
    parent_id: UUID | None = None


class CustomerDetails(WireModel):
    name: Name
    type: CustomerType
    territory_id: UUID
    phone: Blankable[Phone] = None
    address: Blankable[ShortText] = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class CustomerCreate(CustomerDetails):
    code: Code
    active: bool = True


class FieldCustomerCreate(CustomerDetails):
    id: UUID
    accuracy_m: AccuracyM | None = None
    created_at: Timestamp


class CustomerUpdate(WireModel):
    code: Omissible[Code] = None
    name: Omissible[Name] = None
    type: Omissible[CustomerType] = None
    territory_id: Omissible[UUID] = None
    phone: Blankable[Phone] = None
    address: Blankable[ShortText] = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    active: Omissible[bool] = None


class CustomerQuery(SearchQuery):
    type: CustomerType | None = None
    active: bool | None = None
    has_pin: bool | None = None
