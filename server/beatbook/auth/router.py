from fastapi import APIRouter

from beatbook.auth import service
from beatbook.auth.dependencies import AccessTokenClaims
from beatbook.auth.schemas import (
    LoginRequest,
    LoginResponse,
    PasswordChangeRequest,
    RefreshTokenRequest,
    TokenPair,
)
from beatbook.database import DatabaseSession
from beatbook.errors import ApiError, RuleViolationError
from beatbook.users.models import User
from beatbook.wire import Acknowledgement

public_router = APIRouter(prefix="/auth", tags=["auth"])
router = APIRouter(prefix="/auth", tags=["auth"])


@public_router.post("/login")
def log_in(request: LoginRequest, session: DatabaseSession) -> LoginResponse:
    user = service.find_user(session, request.identifier)
    is_correct = service.check_password(session, user, request.identifier, request.password)
    if user is None or not is_correct:
        session.commit()  # The error would otherwise roll back the counted attempt.
        raise ApiError(401, "invalid_credentials", "identifier or password is wrong")
    return LoginResponse(
        **dict(service.create_login(session, user)), **dict(service.build_profile(user))
    )


@public_router.post("/refresh")
def refresh_tokens(request: RefreshTokenRequest, session: DatabaseSession) -> TokenPair:
    return service.refresh_login(session, request.refresh_token)


@public_router.post("/logout")
def log_out(request: RefreshTokenRequest, session: DatabaseSession) -> Acknowledgement:
    service.revoke_login(session, request.refresh_token)
    return Acknowledgement()


@router.post("/password")
def change_password(
    request: PasswordChangeRequest, claims: AccessTokenClaims, session: DatabaseSession
) -> Acknowledgement:
    user = session.get_one(User, claims.user_id)
    if not service.check_password(session, user, user.employee_code, request.current_password):
        session.commit()  # The error would otherwise roll back the counted attempt.
        raise RuleViolationError("wrong_password", "currentPassword is wrong")
    service.set_password(session, user, request.new_password, kept_login_id=claims.login_id)
    return Acknowledgement()
