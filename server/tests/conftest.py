"""Each pytest process has a database of its own, built by Alembic and emptied after every test."""

import datetime as dt
import os
from contextlib import asynccontextmanager
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient
from psycopg import AsyncConnection
from sqlalchemy import event, make_url
from sqlalchemy.orm import Session

from beatbook.auth.passwords import password_context
from beatbook.auth.service import create_login
from beatbook.database import get_autocommit_engine, get_engine
from beatbook.main import create_app
from beatbook.migrations.runner import upgrade_schema
from beatbook.models import metadata
from beatbook.settings import Settings, get_settings
from beatbook.tracking.ping_pool import build_connection_arguments
from beatbook.users.models import Role
from tests import factories

SERVER_URL = make_url(
    os.environ.get("DATABASE_URL", "postgresql://postgres:postgres@localhost:5432")
).set(drivername="postgresql")

password_context.update(bcrypt_sha256__rounds=4)


def format_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def execute_on_server(statement):
    with psycopg.connect(format_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    database_name = f"beatbook_test_{uuid4().hex}"
    execute_on_server(f"CREATE DATABASE {database_name}")
    execute_on_server(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
    with pytest.MonkeyPatch.context() as patch:
        for field_name in Settings.model_fields:
            patch.delenv(field_name.upper(), raising=False)
        patch.setenv("DATABASE_URL", format_database_url(database_name))
        patch.setenv("JWT_SECRET", "test-secret-" * 4)
        patch.setenv("MEDIA_DIRECTORY", str(tmp_path_factory.mktemp("media")))
        get_settings.cache_clear()
        get_engine.cache_clear()
        try:
            upgrade_schema()
            yield format_database_url(database_name)
        finally:
            get_engine().dispose()
            get_autocommit_engine().dispose()
            execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture
def session(database_url):
    """A session for set-up and assertions. Factories commit, so that requests see their rows."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
    # Deleting the user-territory rows fills a history table, so those go first.
    tables = [metadata.tables["user_territories"], *reversed(metadata.sorted_tables)]
    with get_engine().begin() as connection:
        connection.exec_driver_sql("; ".join(f"DELETE FROM {table.name}" for table in tables))


@pytest.fixture
def override_settings(database_url, monkeypatch):
    """Returns a function that sets environment variables for one test."""

    def override(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))
        get_settings.cache_clear()

    yield override
    get_settings.cache_clear()


@pytest.fixture
def noon(override_settings):
    """The current time, with a company zone in which it is between 12:00 and 13:00."""
    now = dt.datetime.now(dt.UTC)
    override_settings(COMPANY_TIME_ZONE=f"Etc/GMT{now.hour - 12:+d}")
    return now


@pytest.fixture
def executed_statements(database_url):
    """The SQL statements that the engine has run since the test last cleared this list."""
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, executemany):
        statements.append(statement)

    engines = (get_engine(), get_autocommit_engine())
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)


class UnpooledConnections:
    """Replaces the ping pool, which needs one event loop: `TestClient` starts one per request."""

    @asynccontextmanager
    async def connection(self):
        async with await AsyncConnection.connect(**build_connection_arguments()) as connection:
            yield connection


@pytest.fixture(scope="session")
def app():
    app = create_app()
    app.state.ping_pool = UnpooledConnections()
    return app


@pytest.fixture
def anonymous_client(app, session):
    return TestClient(app)


@pytest.fixture
def create_client(app, session):
    """Returns a function that makes a client signed in as the given user."""

    def create(user):
        access_token = create_login(session, user).access_token
        session.commit()
        return TestClient(app, headers={"Authorization": f"Bearer {access_token}"})

    return create


@pytest.fixture
def territory(session):
    return factories.create_territory(session, name="North")


@pytest.fixture
def other_territory(session):
    return factories.create_territory(session, name="South")


@pytest.fixture
def admin(session):
    return factories.create_user(session, role=Role.ADMIN, employee_code="ADMIN", name="Anita")


@pytest.fixture
def head(session):
    return factories.create_user(session, role=Role.HEAD, employee_code="HEAD1", name="Hari")


@pytest.fixture
def other_head(session):
    return factories.create_user(session, role=Role.HEAD, employee_code="HEAD2", name="Hema")


@pytest.fixture
def executive(session, head, territory):
    return factories.create_user(
        session, employee_code="SE1", name="Esha", supervisor_id=head.id, territories=[territory]
    )


@pytest.fixture
def other_executive(session, other_head, other_territory):
    return factories.create_user(
        session,
        employee_code="SE2",
        name="Omar",
        supervisor_id=other_head.id,
        territories=[other_territory],
    )


@pytest.fixture
def customer(session, territory):
    return factories.create_customer(session, territory)


@pytest.fixture
def item(session):
    return factories.create_item(session)


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def head_client(create_client, head):
    return create_client(head)


@pytest.fixture
def other_head_client(create_client, other_head):
    return create_client(other_head)


@pytest.fixture
def executive_client(create_client, executive):
    return create_client(executive)


@pytest.fixture
def other_executive_client(create_client, other_executive):
    return create_client(other_executive)
