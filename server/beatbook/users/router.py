from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query

from beatbook.access import require_admin
from beatbook.auth.passwords import generate_password
from beatbook.auth.service import reset_password
from beatbook.database import DatabaseSession
from beatbook.mail.account_mails import AccountEvent, schedule_account_mail
from beatbook.master_data import CountedPage, get_record
from beatbook.users import service
from beatbook.users.models import User
from beatbook.users.schemas import UserCreate, UserQuery, UserRead, UserUpdate, UserWithPassword

router = APIRouter(tags=["users"], dependencies=[Depends(require_admin)])


def _attach_password(user: User, password: str) -> UserWithPassword:
    return UserWithPassword(**UserRead.model_validate(user).model_dump(), initial_password=password)


@router.get("/users")
def list_users(
    session: DatabaseSession, query: Annotated[UserQuery, Query()]
) -> CountedPage[UserRead]:
    return service.list_users(session, query)


@router.get("/users/{user_id}")
def get_user(session: DatabaseSession, user_id: UUID) -> UserRead:
    return UserRead.model_validate(get_record(session, User, user_id))


@router.post("/users", status_code=201)
def create_user(
    session: DatabaseSession, tasks: BackgroundTasks, request: UserCreate
) -> UserWithPassword:
    """Creates a login. Only this reply contains its generated password."""
    password = generate_password()
    user = service.create_user(session, request, password)
    if user.active:
        schedule_account_mail(session, tasks, user, AccountEvent.CREATED)
    return _attach_password(user, password)


@router.patch("/users/{user_id}")
def update_user(
    session: DatabaseSession, tasks: BackgroundTasks, user_id: UUID, request: UserUpdate
) -> UserRead:
    user = service.lock_user(session, user_id)
    was_active = user.active
    service.update_user(session, user, request)
    if was_active and not user.active:
        schedule_account_mail(session, tasks, user, AccountEvent.DISABLED)
    return UserRead.model_validate(user)


@router.post("/users/{user_id}/reset-password")
def reset_user_password(
    session: DatabaseSession, tasks: BackgroundTasks, user_id: UUID
) -> UserWithPassword:
    """Replaces the password with a generated one and revokes the user's logins."""
    user = get_record(session, User, user_id)
    password = reset_password(session, user)
    schedule_account_mail(session, tasks, user, AccountEvent.PASSWORD_RESET)
    return _attach_password(user, password)
