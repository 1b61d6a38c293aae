"""Which users and customers a caller may see. Every read starts from these scopes."""

from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, any_, func, or_, select, true
from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller, CurrentCaller
from beatbook.customers.models import Customer, Territory
from beatbook.errors import ForbiddenError, NotFoundError
from beatbook.users.models import OwnedRecord, Role, User, UserTerritory

RecordT = TypeVar("RecordT", bound=OwnedRecord)


async def require_admin(caller: CurrentCaller) -> Caller:
    if caller.role != Role.ADMIN:
        raise ForbiddenError(f"role={caller.role} is not ADMIN")
    return caller


def check_supervisor(caller: Caller) -> None:
    if caller.role == Role.SE:
        raise ForbiddenError(f"role={caller.role} is not HEAD or ADMIN")


async def require_supervisor(caller: CurrentCaller) -> Caller:
    check_supervisor(caller)
    return caller


AdminCaller = Annotated[Caller, Depends(require_admin)]
SupervisorCaller = Annotated[Caller, Depends(require_supervisor)]


def build_membership(column: SQLColumnExpression[UUID], ids: Select[UUID]) -> ColumnElement[bool]:
    # Unlike IN, = ANY(ARRAY(...)) is evaluated once and then drives an index on `column`.
    return column == any_(func.array(ids.correlate(None).scalar_subquery()))


def build_user_scope(caller: Caller, user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Returns the condition that the column `user_id` names a user whom `caller` may see."""
    if caller.role == Role.ADMIN:
        return true()
    if caller.role == Role.SE:
        return user_id == caller.id
    user_ids = select(User.id).where(or_(User.id == caller.id, User.supervisor_id == caller.id))
    return build_membership(user_id, user_ids)


def select_visible_users(caller: Caller) -> Select[User]:
    return select(User).where(build_user_scope(caller, User.id))


def build_team_scope(caller: Caller) -> ColumnElement[bool]:
    """Returns the condition on `User` for the caller's team: visible, active, not the caller."""
    return build_subordinate_scope(caller) & User.active


def build_subordinate_scope(caller: Caller) -> ColumnElement[bool]:
    """Like `build_team_scope`, but includes disabled users, whose past work still counts."""
    return build_user_scope(caller, User.id) & (User.id != caller.id)


def select_territory_ids(assignment_filter: ColumnElement[bool]) -> Select[UUID]:
    """Selects the territories of the matching `UserTerritory` rows, with their descendants."""
    tree = (
        select(UserTerritory.territory_id.label("id")).where(assignment_filter).cte(recursive=True)
    )
    tree = tree.union(select(Territory.id).join(tree, Territory.parent_id == tree.c.id))
    return select(tree.c.id)


def build_territory_scope(
    caller: Caller, territory_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Returns the condition that the column `territory_id` is a territory that `caller` sees."""
    if caller.role == Role.ADMIN:
        return true()
    territory_ids = select_territory_ids(build_user_scope(caller, UserTerritory.user_id))
    return build_membership(territory_id, territory_ids)


def select_visible_customers(caller: Caller) -> Select[Customer]:
    return select(Customer).where(build_territory_scope(caller, Customer.territory_id))


def get_visible_user(session: Session, caller: Caller, user_id: UUID) -> User:
    user = session.scalar(select_visible_users(caller).where(User.id == user_id))
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def get_visible_customer(session: Session, caller: Caller, customer_id: UUID) -> Customer:
    customer = session.scalar(select_visible_customers(caller).where(Customer.id == customer_id))
    if customer is None:
        raise NotFoundError("customer", customer_id)
    return customer


def get_visible_record(
    session: Session, caller: Caller, model: type[RecordT], record_id: UUID
) -> RecordT:
    record = session.scalar(
        select(model).where(model.id == record_id, build_user_scope(caller, model.user_id))
    )
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def get_own_record(
    session: Session, caller: Caller, model: type[RecordT], record_id: UUID
) -> RecordT:
    record = session.scalar(select(model).where(model.id == record_id, model.user_id == caller.id))
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record
