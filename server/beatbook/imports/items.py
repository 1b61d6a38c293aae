from typing import Any, ClassVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from beatbook.catalogue.models import Category, Item
from beatbook.catalogue.schemas import Unit
from beatbook.catalogue.service import CATALOGUE_LOCK
from beatbook.exports.queries import select_item_rows
from beatbook.imports.columns import Column, create_number_parser
from beatbook.imports.groups import GroupIndex
from beatbook.imports.importer import Importer, Values, find_differences
from beatbook.imports.numbers import parse_price
from beatbook.wire import Code, Name, Price

GROUP_COLUMNS = ("category", "sub_category")


class ItemImporter(Importer):
    model = Item
    group_model = Category
    lock_key = CATALOGUE_LOCK
    columns: ClassVar[dict[str, Column]] = {
        "code": Column(Code),
        "name": Column(Name),
        "category": Column(Name),
        "sub_category": Column(Name),
        "unit": Column(Unit),
        "price": Column(Price, create_number_parser(parse_price)),
    }

    def __init__(self, session: Session) -> None:
        self.groups = GroupIndex()
        for category in session.scalars(select(Category)):
            self.groups.add_group(category.id, category.name, category.parent_id)
        statement = select_item_rows().add_columns(Item.id)
        self.records = [row._asdict() for row in session.execute(statement)]

    def find_changes(self, record: Values, values: Values) -> dict[str, Any]:
        return find_differences(record, values, GROUP_COLUMNS)

    def build_attributes(self, record: Values, changes: Values) -> dict[str, Any]:
        attributes = {column: changes[column] for column in changes if column not in GROUP_COLUMNS}
        if not changes.keys().isdisjoint(GROUP_COLUMNS):
            category, sub_category = ({**record, **changes}[column] for column in GROUP_COLUMNS)
            parent_id = self.groups.resolve_name("category", category)
            attributes["sub_category_id"] = self.groups.resolve_name(
                "sub_category", sub_category, parent_id, label=f"{category} / {sub_category}"
            )
        return attributes
