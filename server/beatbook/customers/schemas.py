from uuid import UUID

from beatbook.customers.models import CustomerType
from beatbook.wire import WireModel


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
