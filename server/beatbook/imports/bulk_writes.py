"""Writes any number of rows in one statement. Only model attribute names enter the SQL text."""

from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm import Session

from beatbook.database import Base
from beatbook.imports.importer import Values


def _list_columns(model: type[Base], rows: Sequence[Values]) -> str:
    names = set[str]().union(*rows)
    return ", ".join(f'"{column.name}"' for column in model.__table__.c if column.name in names)


def insert_rows(session: Session, model: type[Base], rows: Sequence[Values]) -> None:
    if not rows:
        return
    table, columns = model.__tablename__, _list_columns(model, rows)
    statement = text(
        f"INSERT INTO {table} ({columns}) SELECT {columns}"
        f" FROM json_populate_recordset(NULL::{table}, CAST(:rows AS json))"
    )
    session.execute(statement, {"rows": to_json(rows).decode()})


def update_rows(session: Session, model: type[Base], rows: Sequence[Values]) -> None:
    """Sets the attributes that each row has, by its `id`. Its other columns keep their values."""
    if not rows:
        return
    table, columns = model.__tablename__, _list_columns(model, rows)
    statement = text(
        f"UPDATE {table} AS stored"
        f" SET ({columns}) = (SELECT {columns} FROM jsonb_populate_record(stored, patch))"
        " FROM jsonb_array_elements(CAST(:rows AS jsonb)) AS patch"
        " WHERE stored.id = CAST(patch ->> 'id' AS uuid)"
    )
    session.execute(statement, {"rows": to_json(rows).decode()})
