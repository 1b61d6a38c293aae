"""Write access for a phone that has not yet learnt of a reassignment. It grants no reads."""

import datetime as dt
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select, union
from sqlalchemy.orm import Session

from beatbook.access import build_membership, build_user_scope, select_visible_customers
from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_current_time
from beatbook.customers.models import (
    Customer,
    CustomerTerritoryChange,
    Territory,
    TerritoryParentChange,
)
from beatbook.errors import NotFoundError
from beatbook.users.models import Role, SupervisorChange, UserTerritory, UserTerritoryRemoval

REASSIGNMENT_GRACE_PERIOD = dt.timedelta(days=7)


class WritableCustomer(NamedTuple):
    customer: Customer
    is_reassigned: bool


def build_recent_user_scope(
    caller: Caller, user_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Like `build_user_scope`, with those who reported to `caller` within the grace period."""
    former_report_ids = select(SupervisorChange.user_id).where(
        SupervisorChange.previous_supervisor_id == caller.id,
        SupervisorChange.changed_at >= get_current_time() - REASSIGNMENT_GRACE_PERIOD,
    )
    return build_user_scope(caller, user_id) | build_membership(user_id, former_report_ids)


def get_recent_territory_ids(session: Session, caller: Caller) -> set[UUID]:
    """Returns the territories in the caller's scope now or within the grace period."""
    if caller.role == Role.ADMIN:
        return set(session.scalars(select(Territory.id)))
    cutoff = get_current_time() - REASSIGNMENT_GRACE_PERIOD
    assignments = union(
        select(UserTerritory.territory_id).where(
            build_recent_user_scope(caller, UserTerritory.user_id)
        ),
        select(UserTerritoryRemoval.territory_id).where(
            build_recent_user_scope(caller, UserTerritoryRemoval.user_id),
            UserTerritoryRemoval.changed_at >= cutoff,
        ),
    ).subquery()
    edges = union(
        select(Territory.id, Territory.parent_id),
        select(TerritoryParentChange.territory_id, TerritoryParentChange.previous_parent_id).where(
            TerritoryParentChange.changed_at >= cutoff
        ),
    ).subquery()
    tree = select(assignments.c.territory_id.label("id")).cte(recursive=True)
    tree = tree.union(select(edges.c.id).join(tree, edges.c.parent_id == tree.c.id))
    return set(session.scalars(select(tree.c.id)))


def get_writable_customer(session: Session, caller: Caller, customer_id: UUID) -> WritableCustomer:
    """Returns a customer that the caller sees, or saw within the grace period."""
    customer = session.scalar(select_visible_customers(caller).where(Customer.id == customer_id))
    if customer is not None:
        return WritableCustomer(customer, is_reassigned=False)

    customer = session.get(Customer, customer_id)
    if customer is not None:
        previous_territory_ids = session.scalars(
            select(CustomerTerritoryChange.previous_territory_id).where(
                CustomerTerritoryChange.customer_id == customer_id,
                CustomerTerritoryChange.changed_at
                >= get_current_time() - REASSIGNMENT_GRACE_PERIOD,
            )
        )
        territory_ids = {customer.territory_id, *previous_territory_ids}
        if territory_ids & get_recent_territory_ids(session, caller):
            return WritableCustomer(customer, is_reassigned=True)
    raise NotFoundError("customer", customer_id)
