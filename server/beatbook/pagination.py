"""Keyset pagination: a page costs the same wherever it lies in the history."""

import base64
import datetime as dt
from collections.abc import Sequence
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import Session

from beatbook.errors import InvalidFieldError
from beatbook.wire import Timestamp, WireModel, limit_text

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_CURSOR_LENGTH = 2000

ItemT = TypeVar("ItemT", bound=WireModel)


class Page(WireModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(WireModel):
    """Base class of a list route's query parameters."""

    cursor: Annotated[str, limit_text(MAX_CURSOR_LENGTH)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


_CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    dt.datetime: Timestamp,
}


@cache
def _get_cursor_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    value_types = tuple(_CURSOR_VALUE_TYPES.get(key_type, key_type) for key_type in key_types)
    tuple_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(tuple_type)


def _decode_cursor(cursor: str, key_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return _get_cursor_adapter(key_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError("cursor", "is not a nextCursor value of this list") from None


def get_page(
    session: Session,
    statement: Select[Any],
    sort_key: Sequence[SQLColumnExpression[Any]],
    query: PageQuery,
    schema: type[ItemT],
    *,
    descending: bool = True,
) -> Page[ItemT]:
    """Returns one page of the entity that `statement` selects.

    `sort_key` holds typed, non-null expressions and ends with a unique one.
    """
    columns: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if query.cursor:
        key_types = tuple(column.type.python_type for column in columns)
        key, last_key = tuple_(*sort_key), _decode_cursor(query.cursor, key_types)
        statement = statement.where(key < last_key if descending else key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    rows = session.execute(
        statement.add_columns(*columns).order_by(*ordering).limit(query.limit + 1)
    ).all()

    next_cursor = None
    if len(rows) > query.limit:
        last_row = tuple(rows[query.limit - 1])
        next_cursor = base64.urlsafe_b64encode(to_json(last_row[1:])).decode()
    items = [schema.model_validate(row[0]) for row in rows[: query.limit]]
    return Page(items=items, next_cursor=next_cursor)
