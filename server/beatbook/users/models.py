import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Identity, Index, SQLColumnExpression, func, select, text
from sqlalchemy.orm import (
    Mapped,
    column_property,
    declared_attr,
    mapped_column,
    relationship,
)

from beatbook.database import Base
from beatbook.idempotency import IdempotentRecord


class Role(StrEnum):
    SE = "SE"
    HEAD = "HEAD"
    ADMIN = "ADMIN"


class UserTerritory(Base):
    __tablename__ = "user_territories"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    territory_id: Mapped[UUID] = mapped_column(
        ForeignKey("territories.id"), primary_key=True, index=True
    )


class UserTerritoryRemoval(Base):
    """Written by a trigger when a `UserTerritory` row is deleted."""

    __tablename__ = "user_territory_removals"
    __table_args__ = (Index(None, "user_id", "changed_at"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id", ondelete="CASCADE"))
    changed_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


class SupervisorChange(Base):
    """Written by a trigger when a user leaves a supervisor."""

    __tablename__ = "supervisor_changes"
    __table_args__ = (Index(None, "previous_supervisor_id", "changed_at"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    previous_supervisor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    changed_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_employee_code", text("lower(employee_code)"), unique=True),
        Index("uq_users_email", text("lower(email)"), unique=True),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    employee_code: Mapped[str]
    name: Mapped[str]
    role: Mapped[Role]
    email: Mapped[str | None]
    supervisor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    active: Mapped[bool] = mapped_column(server_default="true")
    password_hash: Mapped[str]
    must_change_password: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())

    supervisor: Mapped["User | None"] = relationship(remote_side=id)
    territory_assignments: Mapped[list[UserTerritory]] = relationship(
        cascade="all, delete-orphan", order_by=UserTerritory.territory_id
    )

    @property
    def supervisor_name(self) -> str | None:
        return self.supervisor.name if self.supervisor else None

    @property
    def territory_ids(self) -> list[UUID]:
        return [assignment.territory_id for assignment in self.territory_assignments]


def map_user_name(user_id: SQLColumnExpression[Any]) -> Mapped[Any]:
    """Maps the name of the user `user_id` as a read-only column that loads with its row."""
    return column_property(
        select(User.name).where(User.id == user_id).correlate_except(User).scalar_subquery()
    )


class OwnedRecord(IdempotentRecord):
    """A record that one user captured on one company-zone date."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), sort_order=-1)
    date: Mapped[dt.date] = mapped_column(sort_order=-1)
    received_at: Mapped[dt.datetime] = mapped_column(server_default=func.now(), sort_order=1)

    @declared_attr
    @classmethod
    def user_name(cls) -> Mapped[str]:
        return map_user_name(cls.user_id)
