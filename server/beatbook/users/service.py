from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from beatbook.auth.passwords import hash_password
from beatbook.auth.service import find_user
from beatbook.customers.models import Territory
from beatbook.database import acquire_lock
from beatbook.errors import ConflictError, InvalidFieldError
from beatbook.master_data import (
    CountedPage,
    DuplicateValueError,
    apply_changes,
    build_search_filter,
    get_page_by_name,
    get_record,
)
from beatbook.users.models import Role, User, UserTerritory
from beatbook.users.schemas import USER_READ_OPTIONS, UserCreate, UserQuery, UserRead, UserUpdate
from beatbook.users.supervision import (
    assign_supervisor,
    can_supervise,
    get_supervisor,
    transfer_team,
)

# Serialises writes, because the uniqueness, cycle and last-administrator checks span rows.
USERS_LOCK = "users"
COLUMN_FIELDS = {"employee_code", "name", "role", "email", "active"}


def list_users(session: Session, query: UserQuery) -> CountedPage[UserRead]:
    statement = select(User).where(
        build_search_filter(query.search, User.name, User.employee_code, User.email)
    )
    if query.role is not None:
        statement = statement.where(User.role == query.role)
    if query.active is not None:
        statement = statement.where(User.active == query.active)
    if query.supervisor_id is not None:
        statement = statement.where(User.supervisor_id == query.supervisor_id)
    return get_page_by_name(session, statement.options(*USER_READ_OPTIONS), query, UserRead)


def _check_identifiers(
    session: Session, request: UserCreate | UserUpdate, user_id: UUID | None = None
) -> None:
    """Codes and e-mails share one namespace, because sign-in accepts either."""
    for wire_name, identifier in {
        "employeeCode": request.employee_code,
        "email": request.email,
    }.items():
        if identifier and (owner := find_user(session, identifier)) and owner.id != user_id:
            raise DuplicateValueError(wire_name, identifier)


def _assign_territories(session: Session, user: User, territory_ids: set[UUID]) -> None:
    known_ids = session.scalars(select(Territory.id).where(Territory.id.in_(territory_ids)))
    if unknown_ids := territory_ids.difference(known_ids):
        raise InvalidFieldError("territoryIds", f"Territory id={min(unknown_ids)} does not exist")
    # An assignment that stays keeps its row, since a deleted row is recorded as a removal.
    assignments = {each.territory_id: each for each in user.territory_assignments}
    user.territory_assignments = [
        assignments.get(territory_id) or UserTerritory(territory_id=territory_id)
        for territory_id in sorted(territory_ids)
    ]


def _check_admin_remains(session: Session, user: User) -> None:
    if not session.scalar(select(exists().where(User.role == Role.ADMIN, User.active))):
        raise ConflictError("last_admin", f"user id={user.id} is the last active ADMIN")


def create_user(session: Session, request: UserCreate, initial_password: str) -> User:
    password_hash = hash_password(initial_password)
    acquire_lock(session, USERS_LOCK)
    _check_identifiers(session, request)
    user = User(
        **request.model_dump(include=COLUMN_FIELDS),
        supervisor=get_supervisor(session, request.supervisor_id, "supervisorId"),
        password_hash=password_hash,
        must_change_password=True,
    )
    _assign_territories(session, user, request.territory_ids)
    session.add(user)
    session.flush()
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    acquire_lock(session, USERS_LOCK)
    return get_record(session, User, user_id)


def update_user(session: Session, user: User, request: UserUpdate) -> None:
    """`user` must come from `lock_user`."""
    _check_identifiers(session, request, user.id)
    apply_changes(user, request.model_dump(include=COLUMN_FIELDS, exclude_unset=True))
    _check_admin_remains(session, user)
    if request.territory_ids is not None:
        _assign_territories(session, user, request.territory_ids)
    if "supervisor_id" in request.model_fields_set:
        supervisor = get_supervisor(session, request.supervisor_id, "supervisorId")
        assign_supervisor(session, user, supervisor)
    if not can_supervise(user):
        successor = user.supervisor
        if "successor_id" in request.model_fields_set:
            successor = get_supervisor(session, request.successor_id, "successorId")
        transfer_team(session, user, successor)
    session.flush()
