"""The filters that lists of dated records share: `userId`, `from`, `to` and `customerId`."""

from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Select, select, true
from sqlalchemy.orm import Session

from beatbook.access import build_user_scope, get_visible_user
from beatbook.auth.dependencies import Caller
from beatbook.pagination import PageQuery
from beatbook.users.models import OwnedRecord
from beatbook.wire import BoundedDate


class RecordQuery(PageQuery):
    user_id: UUID | None = None
    start_date: BoundedDate | None = Field(default=None, alias="from")
    end_date: BoundedDate | None = Field(default=None, alias="to")


class CustomerRecordQuery(RecordQuery):
    customer_id: UUID | None = None


def build_date_filter(model: type[OwnedRecord], query: RecordQuery) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = true()
    if query.start_date:
        condition &= model.date >= query.start_date
    if query.end_date:
        condition &= model.date <= query.end_date
    return condition


def select_records(
    session: Session, caller: Caller, model: type[OwnedRecord], query: RecordQuery
) -> Select[Any]:
    """Selects the rows of `model` that `caller` may read and `query` matches."""
    statement = select(model).where(build_date_filter(model, query))
    if query.user_id:
        user = get_visible_user(session, caller, query.user_id)
        statement = statement.where(model.user_id == user.id)
    else:
        statement = statement.where(build_user_scope(caller, model.user_id))
    if isinstance(query, CustomerRecordQuery) and query.customer_id:
        statement = statement.filter_by(customer_id=query.customer_id)
    return statement
