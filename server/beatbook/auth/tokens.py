import datetime as dt
from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt

from beatbook.auth.models import Login
from beatbook.company_time import get_current_time
from beatbook.errors import ApiError
from beatbook.settings import get_settings
from beatbook.users.models import User

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
VERIFIED_TOKEN_CACHE_SIZE = 16_384


class TokenClaims(NamedTuple):
    user_id: UUID
    login_id: UUID
    expires_at: dt.datetime


class InvalidAccessTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_token", "the access token is missing, invalid or expired")


class InvalidRefreshTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401, "invalid_refresh_token", "the refresh token is invalid, expired or revoked"
        )


@cache
def _get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def _encode_token(login: Login, audience: str, expires_at: dt.datetime, **claims: str) -> str:
    payload = {"sub": str(login.user_id), "sid": str(login.id), "aud": audience, "exp": expires_at}
    return jwt.encode(payload | claims, _get_signing_key(), ALGORITHM)


def _decode_token(token: str, audience: str) -> TokenClaims:
    payload = jwt.decode(
        token,
        _get_signing_key(),
        [ALGORITHM],
        audience=audience,
        options={"require": ["sub", "sid", "exp"]},
    )
    expires_at = dt.datetime.fromtimestamp(payload["exp"], dt.UTC)
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), expires_at)


def create_access_token(user: User, login: Login) -> str:
    lifetime = dt.timedelta(seconds=get_settings().access_token_lifetime_seconds)
    expires_at = get_current_time() + lifetime
    return _encode_token(
        login, ACCESS_AUDIENCE, expires_at, role=user.role, authId=str(user.auth_id)
    )


def create_refresh_token(login: Login) -> str:
    return _encode_token(login, REFRESH_AUDIENCE, login.expires_at)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_access_token(token: str) -> TokenClaims:
    """Cached, because verifying a token costs about as much as storing a ping."""
    try:
        return _decode_token(token, ACCESS_AUDIENCE)
    except (jwt.InvalidTokenError, ValueError):
        raise InvalidAccessTokenError from None


def decode_access_token(token: str) -> TokenClaims:
    claims = _verify_access_token(token)
    if claims.expires_at <= get_current_time():
        raise InvalidAccessTokenError
    return claims


def decode_refresh_token(token: str) -> TokenClaims:
    try:
        return _decode_token(token, REFRESH_AUDIENCE)
    except (jwt.InvalidTokenError, ValueError):
        raise InvalidRefreshTokenError from None
