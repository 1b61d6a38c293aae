import math
from typing import Any, ClassVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from beatbook.customers.models import Customer, CustomerType, Territory
from beatbook.customers.schemas import Phone
from beatbook.customers.territories import TERRITORIES_LOCK
from beatbook.exports.queries import select_customer_rows
from beatbook.imports.columns import Column, create_number_parser, parse_choice
from beatbook.imports.groups import GroupIndex
from beatbook.imports.importer import Importer, Values, find_differences
from beatbook.imports.numbers import parse_coordinate
from beatbook.imports.problems import InputError
from beatbook.wire import Code, Latitude, Longitude, Name, ShortText

PIN_COLUMNS = ("lat", "lng")
# About 1 mm. A spreadsheet drops the last digits of a coordinate, which must not move the pin.
PIN_TOLERANCE_DEGREES = 1e-8
OFFICE_PIN_ATTRIBUTES = {
    "is_pin_from_field": False,
    "pin_captured_by_id": None,
    "pin_captured_at": None,
}


def _is_pin_kept(record: Values, values: Values) -> bool:
    pairs = [(record[column], values.get(column, record[column])) for column in PIN_COLUMNS]
    if all(value is None for _, value in pairs):
        # An old spreadsheet without pins must not erase those captured in the field since.
        return bool(record["is_pin_from_field"])
    return all(
        None not in (stored, value)
        and math.isclose(stored, value, rel_tol=0, abs_tol=PIN_TOLERANCE_DEGREES)
        for stored, value in pairs
    )


class CustomerImporter(Importer):
    model = Customer
    group_model = Territory
    lock_key = TERRITORIES_LOCK
    columns: ClassVar[dict[str, Column]] = {
        "code": Column(Code),
        "name": Column(Name),
        "type": Column(CustomerType, parse_choice),
        "territory": Column(Name),
        "phone": Column(Phone, is_required=False),
        "address": Column(ShortText, is_required=False),
        "lat": Column(Latitude, create_number_parser(parse_coordinate), is_required=False),
        "lng": Column(Longitude, create_number_parser(parse_coordinate), is_required=False),
    }

    def __init__(self, session: Session) -> None:
        self.groups = GroupIndex()
        # A territory's name is matched at any depth of the tree.
        for territory_id, name in session.execute(select(Territory.id, Territory.name)):
            self.groups.add_group(territory_id, name)
        statement = select_customer_rows().add_columns(Customer.id, Customer.is_pin_from_field)
        self.records = [row._asdict() for row in session.execute(statement)]

    def find_changes(self, record: Values, values: Values) -> dict[str, Any]:
        if _is_pin_kept(record, values):
            values = {column: values[column] for column in values if column not in PIN_COLUMNS}
        return find_differences(record, values, ["type", "territory"])

    def build_attributes(self, record: Values, changes: Values) -> dict[str, Any]:
        attributes = dict(changes)
        if not changes.keys().isdisjoint(PIN_COLUMNS):
            pin = {column: changes.get(column, record.get(column)) for column in PIN_COLUMNS}
            empty_columns = [column for column, value in pin.items() if value is None]
            if len(empty_columns) == 1:
                message = "lat and lng must both be set or both be empty"
                raise InputError("incomplete_pin", message, column=empty_columns[0])
            attributes |= pin | OFFICE_PIN_ATTRIBUTES
        if territory := attributes.pop("territory", None):
            attributes["territory_id"] = self.groups.resolve_name("territory", territory)
        return attributes
