from typing import Any

from sqlalchemy import DateTime, Subquery, case, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Bundle, Session, aliased

from beatbook.access import build_subordinate_scope, build_territory_scope
from beatbook.attention.models import AttentionReview
from beatbook.attention.schemas import (
    AttentionItem,
    AttentionQuery,
    AttentionSummary,
    KindCount,
    ReviewUpdate,
)
from beatbook.attention.sources import build_exception_subquery
from beatbook.auth.dependencies import Caller
from beatbook.company_time import ONE_DAY, get_today
from beatbook.customers.models import Customer
from beatbook.errors import NotFoundError
from beatbook.pagination import Page, get_page
from beatbook.users.models import User

# Bounds the work of every request, however long the history is.
LOOKBACK_DAY_COUNT = 30


def build_item_subquery(caller: Caller) -> Subquery:
    """Returns the exceptions of the caller's team, with the columns of `AttentionItem`."""
    today = get_today()
    exceptions = build_exception_subquery(
        build_subordinate_scope(caller), today - LOOKBACK_DAY_COUNT * ONE_DAY, today
    )
    reviewer = aliased(User)
    is_customer_visible = build_territory_scope(caller, Customer.territory_id)
    return (
        select(
            exceptions,
            User.name.label("user_name"),
            Customer.name.label("customer_name"),
            case((is_customer_visible, Customer.lat)).label("customer_lat"),
            case((is_customer_visible, Customer.lng)).label("customer_lng"),
            AttentionReview.reviewed_at,
            reviewer.name.label("reviewer_name"),
        )
        .join_from(exceptions, User, User.id == exceptions.c.user_id)
        .outerjoin(Customer, Customer.id == exceptions.c.customer_id)
        .outerjoin(
            AttentionReview,
            (AttentionReview.kind == exceptions.c.kind)
            & (AttentionReview.record_id == exceptions.c.record_id),
        )
        .outerjoin(reviewer, reviewer.id == AttentionReview.reviewer_id)
        .subquery()
    )


def list_items(session: Session, caller: Caller, query: AttentionQuery) -> Page[AttentionItem]:
    items = build_item_subquery(caller)
    item: Bundle[Any] = Bundle("item", *items.c)
    statement = select(item).where(items.c.reviewed_at.is_not(None) == query.is_reviewed)
    sort_time = func.coalesce(items.c.occurred_at, items.c.date, type_=DateTime(timezone=True))
    sort_key = [items.c.date, sort_time, items.c.record_id, items.c.kind]
    return get_page(session, statement, sort_key, query, AttentionItem)


def summarize_items(session: Session, caller: Caller) -> AttentionSummary:
    items = build_item_subquery(caller)
    rows = session.execute(
        select(items.c.kind, func.count())
        .where(items.c.reviewed_at.is_(None))
        .group_by(items.c.kind)
        .order_by(func.count().desc(), items.c.kind)
    )
    kinds = [KindCount(kind=kind, count=count) for kind, count in rows]
    return AttentionSummary(total_count=sum(each.count for each in kinds), kinds=kinds)


def _get_item(session: Session, caller: Caller, update: ReviewUpdate) -> AttentionItem:
    items = build_item_subquery(caller)
    row = session.execute(
        select(items).where(items.c.kind == update.kind, items.c.record_id == update.record_id)
    ).first()
    if row is None:
        raise NotFoundError(f"exception kind={update.kind}", update.record_id)
    return AttentionItem.model_validate(row)


def update_review(session: Session, caller: Caller, update: ReviewUpdate) -> AttentionItem:
    """Marks or unmarks an exception. Marking it again keeps the first reviewer."""
    item = _get_item(session, caller, update)
    key = {"kind": item.kind, "record_id": item.record_id}
    if update.is_reviewed:
        session.execute(
            insert(AttentionReview).values(**key, reviewer_id=caller.id).on_conflict_do_nothing()
        )
    else:
        session.execute(delete(AttentionReview).filter_by(**key))
    return _get_item(session, caller, update)
