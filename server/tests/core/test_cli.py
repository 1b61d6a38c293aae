import json
from pathlib import Path

import pytest
from sqlalchemy import create_engine

from beatbook.database import get_engine
from beatbook.migrations import runner
from beatbook.settings import get_settings
from tests.clients import log_in, run_command
from tests.field_writes import get_error

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CREATE_ADMIN = "create-admin --employee-code A1 --name Anita --password-stdin"


def test_committed_openapi_description_is_current(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)
    get_settings.cache_clear()

    assert json.loads(run_command("openapi").stdout) == json.loads(OPENAPI_PATH.read_text())


def test_create_admin_makes_a_working_login(anonymous_client):
    run_command(CREATE_ADMIN, "long-password\n")

    assert log_in(anonymous_client, "a1", "long-password").json()["user"]["role"] == "ADMIN"


def test_create_admin_refuses_a_used_employee_code(session):
    run_command(CREATE_ADMIN, "long-password\n")

    result = run_command(CREATE_ADMIN, "long-password\n")

    assert (result.exit_code, result.stderr) == (
        1,
        "beatbook: employee code 'A1' is already in use\n",
    )


def test_create_admin_refuses_a_short_password(session):
    result = run_command(CREATE_ADMIN, "short\n")

    assert result.exit_code == 1
    assert "at least 8" in result.stderr


def test_reset_password_replaces_the_password_and_revokes_logins(anonymous_client):
    run_command(CREATE_ADMIN, "old-password\n")
    tokens = log_in(anonymous_client, "A1", "old-password").json()

    run_command("reset-password --employee-code A1 --password-stdin", "new-password\n")

    refresh = anonymous_client.post("/auth/refresh", json=tokens)
    assert get_error(refresh) == (401, "invalid_refresh_token")
    assert log_in(anonymous_client, "A1", "new-password").status_code == 200


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "hunter2"),
        ("COMPANY_TIME_ZONE", "Mars/Base"),
        ("SMTP_HOST", "127.0.0.1"),
        ("SMTP_FROM", "beatbook"),
    ],
)
def test_serve_refuses_an_invalid_setting_in_one_line(override_settings, name, value):
    override_settings(**{name: value})

    result = run_command("serve")

    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert name in line
    assert "hunter2" not in line


def test_serve_refuses_an_unmigrated_database(database_url, monkeypatch):
    engine = create_engine(get_engine().url.set(database="postgres"))
    monkeypatch.setattr(runner, "get_engine", lambda: engine)

    result = run_command("serve")

    engine.dispose()
    assert result.exit_code == 1
    assert result.stderr.endswith("run `beatbook migrate`\n")
