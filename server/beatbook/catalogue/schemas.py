from typing import Annotated
from uuid import UUID

from beatbook.master_data import Omissible, SearchQuery
from beatbook.wire import Code, Money, Name, Price, WireModel, limit_text

Unit = Annotated[str, limit_text(50, min_length=1)]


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


class CategoryCreate(WireModel):
    name: Name
    parent_id: UUID | None = None


class CategoryUpdate(WireModel):
    name: Omissible[Name] = None
    parent_id: UUID | None = None


class ItemCreate(WireModel):
    code: Code
    name: Name
    sub_category_id: UUID
    unit: Unit
    price: Price
    active: bool = True


class ItemUpdate(WireModel):
    code: Omissible[Code] = None
    name: Omissible[Name] = None
    sub_category_id: Omissible[UUID] = None
    unit: Omissible[Unit] = None
    price: Omissible[Price] = None
    active: Omissible[bool] = None


class ItemQuery(SearchQuery):
    active: bool | None = None
