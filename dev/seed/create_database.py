"""Create the database that DATABASE_URL names, unless it exists."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_S = 5


def create_database(database_url: str) -> None:
    name = str(conninfo_to_dict(database_url).get("dbname", "postgres"))
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
    ) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


if __name__ == "__main__":
    try:
        create_database(os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or correct DATABASE_URL ({reason}).")
