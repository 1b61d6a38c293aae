from typing import Annotated

from pydantic import StringConstraints

from beatbook.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from beatbook.users.schemas import UserRead
from beatbook.wire import WireModel, limit_text

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class LoginRequest(WireModel):
    identifier: Annotated[str, limit_text(254, min_length=1)]
    password: Password


class RefreshTokenRequest(WireModel):
    refresh_token: Annotated[str, limit_text(2000)]


class PasswordChangeRequest(WireModel):
    current_password: Password
    new_password: NewPassword


class TokenPair(WireModel):
    access_token: str
    refresh_token: str


class CompanyRead(WireModel):
    name: str
    time_zone: str
    currency: str


class Profile(WireModel):
    user: UserRead
    company: CompanyRead


class LoginResponse(Profile, TokenPair):
    pass
