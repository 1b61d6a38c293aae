from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.database import Base


class CustomerHistoryVersion(Base):
    """Incremented by a trigger in every transaction that writes a customer's visit or order."""

    __tablename__ = "customer_history_versions"

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
