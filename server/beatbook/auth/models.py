import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.database import Base


class Login(Base):
    """One sign-in. Its refresh tokens are valid while this row exists."""

    __tablename__ = "logins"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[dt.datetime] = mapped_column(index=True)


class PasswordThrottle(Base):
    __tablename__ = "password_throttles"

    # A digest, because an unknown identifier can be a password typed into the wrong field.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[dt.datetime] = mapped_column(index=True)
