"""What differs between the kinds of import."""

import unicodedata
from abc import ABC, abstractmethod
from collections.abc import Collection, Mapping, Sequence
from typing import Any, ClassVar

from sqlalchemy.orm import Session

from beatbook.database import Base
from beatbook.imports.columns import Column
from beatbook.imports.groups import GroupIndex, normalize_name

Values = Mapping[str, Any]


class Importer(ABC):
    model: ClassVar[type[Base]]
    group_model: ClassVar[type[Base]]
    columns: ClassVar[dict[str, Column]]
    lock_key: ClassVar[str]

    groups: GroupIndex
    # The stored records, each with `id` and a value for every one of `columns`.
    records: Sequence[Values]

    @abstractmethod
    def __init__(self, session: Session) -> None:
        """Loads `groups` and `records`."""

    @abstractmethod
    def find_changes(self, record: Values, values: Values) -> dict[str, Any]:
        """Returns those of a row's `values` that differ from the stored `record`."""

    @abstractmethod
    def build_attributes(self, record: Values, changes: Values) -> dict[str, Any]:
        """Returns the attributes of `model` that store `changes`. A new `record` is empty."""


def _is_same_value(value: object, stored_value: object, is_group: bool) -> bool:
    if value == stored_value:
        return True
    if not (isinstance(value, str) and isinstance(stored_value, str)):
        return False
    if is_group:
        return normalize_name(value) == normalize_name(stored_value)
    return unicodedata.normalize("NFC", value) == unicodedata.normalize("NFC", stored_value)


def find_differences(
    record: Values, values: Values, group_columns: Collection[str]
) -> dict[str, Any]:
    """Compares `group_columns` by `normalize_name`, and other text by canonical equivalence."""
    return {
        column: value
        for column, value in values.items()
        if not _is_same_value(value, record[column], column in group_columns)
    }
