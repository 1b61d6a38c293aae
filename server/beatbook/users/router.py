from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from beatbook.access import require_admin
from beatbook.auth.passwords import generate_password
from beatbook.auth.service import reset_password
from beatbook.database import DatabaseSession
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
def create_user(session: DatabaseSession, request: UserCreate) -> UserWithPassword:
    """Creates a login. Only this reply contains its generated password."""
    password = generate_password()
    user = service.create_user(session, request, password)
    return _attach_password(user, password)


@router.patch("/users/{user_id}")
def update_user(session: DatabaseSession, user_id: UUID, request: UserUpdate) -> UserRead:
    return UserRead.model_validate(service.update_user(session, user_id, request))


@router.post("/users/{user_id}/reset-password")
def reset_user_password(session: DatabaseSession, user_id: UUID) -> UserWithPassword:
    """Replaces the password with a generated one and revokes the user's logins."""
    user = get_record(session, User, user_id)
    password = reset_password(session, user)
    return _attach_password(user, password)
