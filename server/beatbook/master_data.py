"""Parts shared by the records that administrators maintain: users, customers and the catalogue."""

from collections.abc import Mapping
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import BeforeValidator
from sqlalchemy import ColumnElement, Select, Text, and_, func, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from beatbook.database import Base
from beatbook.errors import ConflictError, InvalidFieldError, NotFoundError
from beatbook.pagination import ItemT, Page, PageQuery, get_page
from beatbook.wire import SearchText

ValueT = TypeVar("ValueT")
RecordT = TypeVar("RecordT", bound=Base)


def _reject_null(value: object) -> object:
    if value is None:
        raise ValueError("may be omitted, but must not be null")
    return value


def _convert_blank_to_null(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


# A field of a PATCH request whose column is NOT NULL.
Omissible = Annotated[ValueT | None, BeforeValidator(_reject_null)]
# An optional text field that stores a blank string as NULL.
Blankable = Annotated[ValueT | None, BeforeValidator(_convert_blank_to_null)]


class DuplicateValueError(ConflictError):
    def __init__(self, wire_name: str, value: str) -> None:
        message = f"{wire_name}={value!r} is already in use"
        super().__init__("duplicate_value", message, {wire_name: message})


class SearchQuery(PageQuery):
    search: SearchText = ""


class CountedPage(Page[ItemT], Generic[ItemT]):
    total_count: int


def build_search_filter(search: str, *columns: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    """Returns the condition that every word of `search` occurs in one of `columns`."""
    word_filters = (
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in search.split()
    )
    return and_(true(), *word_filters)


def get_page_by_name(
    session: Session, statement: Select[Any], query: PageQuery, schema: type[ItemT]
) -> CountedPage[ItemT]:
    """Returns one page, in case-insensitive order of the selected `name` column."""
    columns = statement.selected_columns
    sort_key = [func.lower(columns.name, type_=Text), columns.id]
    page = get_page(session, statement, sort_key, query, schema, descending=False)
    total_count = session.scalars(select(func.count()).select_from(statement.subquery())).one()
    return CountedPage(items=page.items, next_cursor=page.next_cursor, total_count=total_count)


def get_record(session: Session, model: type[RecordT], record_id: UUID) -> RecordT:
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def get_referenced_record(
    session: Session, model: type[RecordT], record_id: UUID, wire_name: str
) -> RecordT:
    """Returns the record that the request field `wire_name` refers to."""
    record = session.get(model, record_id)
    if record is None:
        raise InvalidFieldError(wire_name, f"{model.__name__} id={record_id} does not exist")
    return record


def apply_changes(record: Base, changes: Mapping[str, object]) -> None:
    for attribute_name, value in changes.items():
        setattr(record, attribute_name, value)


def is_in_subtree(
    session: Session, parent_column: InstrumentedAttribute[Any], node_id: UUID, root_id: UUID
) -> bool:
    """Returns whether `node_id` is `root_id` or one of its descendants by `parent_column`."""
    id_column = parent_column.table.c.id
    subtree = select(id_column).where(id_column == root_id).cte(recursive=True)
    subtree = subtree.union(select(id_column).join(subtree, parent_column == subtree.c.id))
    return session.scalar(select(subtree.c.id).where(subtree.c.id == node_id)) is not None
