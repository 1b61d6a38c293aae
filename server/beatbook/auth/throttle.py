"""Limits password attempts per account, across all workers."""

import datetime as dt
import hashlib

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from beatbook.auth.models import PasswordThrottle
from beatbook.company_time import get_current_time
from beatbook.errors import ApiError

MAX_ATTEMPT_COUNT = 10
THROTTLE_WINDOW = dt.timedelta(minutes=15)


def _compute_key(account: str) -> bytes:
    return hashlib.sha256(account.encode()).digest()


def count_attempt(session: Session, account: str) -> None:
    """Counts one attempt. The row lock makes concurrent attempts on `account` run in turn."""
    now = get_current_time()
    is_expired = PasswordThrottle.expires_at <= now
    attempt_count = session.scalars(
        insert(PasswordThrottle)
        .values(key=_compute_key(account), attempt_count=1, expires_at=now + THROTTLE_WINDOW)
        .on_conflict_do_update(
            index_elements=[PasswordThrottle.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=PasswordThrottle.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + THROTTLE_WINDOW), else_=PasswordThrottle.expires_at
                ),
            },
        )
        .returning(PasswordThrottle.attempt_count)
    ).one()
    if attempt_count > MAX_ATTEMPT_COUNT:
        raise ApiError(
            429,
            "too_many_attempts",
            f"{MAX_ATTEMPT_COUNT} wrong passwords within {THROTTLE_WINDOW}; retry later",
        )


def clear_attempts(session: Session, account: str) -> None:
    session.execute(delete(PasswordThrottle).where(PasswordThrottle.key == _compute_key(account)))
