"""Start-up checks and one-line errors of the command line."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from sqlalchemy.exc import OperationalError

from beatbook.migrations.runner import check_schema
from beatbook.settings import StartupError, get_settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"beatbook: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_startup_errors() -> Iterator[None]:
    try:
        yield
    except StartupError as error:
        exit_with_error(str(error))
    except OperationalError as error:
        exit_with_error(f"cannot use DATABASE_URL: {str(error.orig).splitlines()[0]}")


def require_database() -> None:
    """Exits unless the settings are valid and the database is reachable and migrated."""
    with report_startup_errors():
        get_settings()
        check_schema()
