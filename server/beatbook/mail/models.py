import datetime as dt

from sqlalchemy import Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.database import Base


class QueuedMail(Base):
    """A mail that the SMTP server has not accepted yet."""

    __tablename__ = "queued_mails"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    address: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    next_attempt_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
