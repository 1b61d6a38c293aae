"""Turns a bearer token into the caller, with role and status read from the database."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Connection, bindparam, select
from sqlalchemy.orm import Session

from beatbook.auth.tokens import InvalidAccessTokenError, TokenClaims, decode_access_token
from beatbook.database import DatabaseSession
from beatbook.errors import ApiError
from beatbook.users.models import Role, User


@dataclass(frozen=True)
class Caller:
    id: UUID
    role: Role


class DisabledAccountError(ApiError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(403, "disabled", f"user id={user_id} is disabled")


_SELECT_ROLE_AND_STATUS = select(User.role, User.active).where(User.id == bindparam("user_id"))


def _load_caller(connection: Session | Connection, user_id: UUID) -> Caller:
    row = connection.execute(_SELECT_ROLE_AND_STATUS, {"user_id": user_id}).first()
    if row is None:
        raise InvalidAccessTokenError
    if not row.active:
        raise DisabledAccountError(user_id)
    return Caller(user_id, row.role)


def authenticate_token(connection: Session | Connection, access_token: str) -> Caller:
    """Raises `ApiError` when `access_token` is invalid or expired, or its user is disabled."""
    return _load_caller(connection, decode_access_token(access_token).user_id)


async def get_token_claims(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> TokenClaims:
    if credentials is None:
        raise InvalidAccessTokenError
    return decode_access_token(credentials.credentials)


AccessTokenClaims = Annotated[TokenClaims, Depends(get_token_claims)]


def get_caller(claims: AccessTokenClaims, session: DatabaseSession) -> Caller:
    return _load_caller(session, claims.user_id)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
