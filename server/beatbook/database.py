"""The engine, the per-request transaction and the declarative base."""

import datetime as dt
import enum
from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from functools import cache
from typing import Annotated, Any, ClassVar, TypeAlias
from uuid import UUID

from fastapi import Depends
from sqlalchemy import (
    DateTime,
    Double,
    Engine,
    Enum,
    MetaData,
    Numeric,
    Row,
    Select,
    Text,
    Uuid,
    create_engine,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Session

from beatbook.settings import PoolSettings, get_settings

POOL_SIZE = PoolSettings().database_pool_size
# Connections beyond POOL_SIZE serve the jobs.
POOL_OVERFLOW = 2
AUTOCOMMIT_POOL_SIZE = 3
# JIT compilation costs more than any of the short statements that this server runs.
# Exports read their cursors to the end. Planned for its first rows, a cursor scans all orders.
CONNECTION_ARGUMENTS = {
    "options": "-c timezone=UTC -c jit=off -c cursor_tuple_fraction=1",
    "connect_timeout": 5,
}


AnyRow: TypeAlias = Row[*tuple[Any, ...]]
AnySelect: TypeAlias = Select[*tuple[Any, ...]]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        Decimal: Numeric(16, 2),
        dt.datetime: DateTime(timezone=True),
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32),
        enum.StrEnum: Enum(enum.Enum, native_enum=False, length=32),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
    }


def _create_engine(**options: Any) -> Engine:
    return create_engine(
        get_settings().database_url,
        connect_args=CONNECTION_ARGUMENTS,
        hide_parameters=True,
        **options,
    )


@cache
def get_engine() -> Engine:
    return _create_engine(pool_size=POOL_SIZE, max_overflow=POOL_OVERFLOW)


@cache
def get_autocommit_engine() -> Engine:
    """Returns the engine for live polls, which need no BEGIN or COMMIT."""
    return _create_engine(
        pool_size=AUTOCOMMIT_POOL_SIZE, max_overflow=0, isolation_level="AUTOCOMMIT"
    )


@contextmanager
def open_session() -> Iterator[Session]:
    """Yields a session that commits on a normal exit and rolls back on an exception."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


def get_session() -> Iterator[Session]:
    with open_session() as session:
        yield session


# scope="function" commits before the response is sent. max_concurrency makes excess requests
# wait on the event loop; waiting for the pool in worker threads would deadlock.
DatabaseSession = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)
]


def acquire_lock(session: Session, key: str) -> None:
    """Blocks until the transaction holds the advisory lock `key`, released when it ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
