import datetime as dt
from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.orm import Session

from beatbook.auth.dependencies import DisabledAccountError
from beatbook.auth.models import Login, PasswordThrottle
from beatbook.auth.passwords import generate_password, hash_password, verify_password
from beatbook.auth.schemas import CompanyRead, Profile, TokenPair
from beatbook.auth.throttle import clear_attempts, count_attempt
from beatbook.auth.tokens import (
    InvalidRefreshTokenError,
    create_access_token,
    create_refresh_token,
    decode_refresh_token,
)
from beatbook.company_time import get_current_time
from beatbook.settings import get_settings
from beatbook.users.models import User
from beatbook.users.schemas import UserRead


def find_user(session: Session, identifier: str) -> User | None:
    """Matches the employee code or the e-mail case-insensitively; the code takes precedence."""
    is_code_match = func.lower(User.employee_code) == func.lower(identifier)
    is_email_match = func.lower(User.email) == func.lower(identifier)
    return session.scalar(
        select(User).where(or_(is_code_match, is_email_match)).order_by(is_code_match.desc())
    )


def check_password(session: Session, user: User | None, identifier: str, password: str) -> bool:
    """Verifies `password` under the throttle. An unknown `identifier` is throttled alike."""
    account = str(user.id) if user else f"unknown:{identifier.lower()}"
    count_attempt(session, account)
    if user:
        # A password change may have committed while `count_attempt` waited for its lock.
        session.refresh(user)
    if not verify_password(password, user.password_hash if user else None):
        return False
    clear_attempts(session, account)
    return True


def _issue_tokens(session: Session, user: User, login: Login) -> TokenPair:
    if not user.active:
        raise DisabledAccountError(user.id)
    lifetime = dt.timedelta(days=get_settings().refresh_token_lifetime_days)
    login.expires_at = get_current_time() + lifetime
    session.add(login)
    session.flush()
    return TokenPair(
        access_token=create_access_token(user, login), refresh_token=create_refresh_token(login)
    )


def create_login(session: Session, user: User) -> TokenPair:
    return _issue_tokens(session, user, Login(user_id=user.id))


def refresh_login(session: Session, refresh_token: str) -> TokenPair:
    """Extends the login. `refresh_token` stays valid, because this reply can be lost."""
    login = session.get(Login, decode_refresh_token(refresh_token).login_id, with_for_update=True)
    if login is None:
        raise InvalidRefreshTokenError
    return _issue_tokens(session, session.get_one(User, login.user_id), login)


def revoke_login(session: Session, refresh_token: str) -> None:
    session.execute(delete(Login).where(Login.id == decode_refresh_token(refresh_token).login_id))


def set_password(
    session: Session, user: User, password: str, kept_login_id: UUID | None = None
) -> None:
    """Stores `password` and revokes every login of `user` other than `kept_login_id`."""
    clear_attempts(session, str(user.id))
    user.password_hash = hash_password(password)
    user.must_change_password = False
    session.execute(delete(Login).where(Login.user_id == user.id, Login.id != kept_login_id))


def reset_password(session: Session, user: User) -> str:
    """Returns a generated password, which the app prompts `user` to replace."""
    password = generate_password()
    set_password(session, user, password)
    user.must_change_password = True
    return password


def build_profile(user: User) -> Profile:
    settings = get_settings()
    company = CompanyRead(
        name=settings.company_name,
        time_zone=settings.company_time_zone.key,
        currency=settings.company_currency,
    )
    return Profile(user=UserRead.model_validate(user), company=company)


def delete_expired_rows(session: Session) -> None:
    now = get_current_time()
    session.execute(delete(PasswordThrottle).where(PasswordThrottle.expires_at < now))
    session.execute(delete(Login).where(Login.expires_at < now))
