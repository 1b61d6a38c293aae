from uuid import UUID

from beatbook.wire import Money, WireModel


class CategoryRead(WireModel):
    id: UUID
    name: str
    parent_id: UUID | None


class ItemRead(WireModel):
    id: UUID
    code: str
    name: str
    sub_category_id: UUID
    unit: str
    price: Money
    active: bool
