import json
from typing import Annotated

import typer
import uvicorn

from beatbook.auth import commands as auth_commands
from beatbook.console import exit_with_error, report_startup_errors, require_database
from beatbook.exports import commands as export_commands
from beatbook.imports import commands as import_commands
from beatbook.main import create_app
from beatbook.migrations.runner import upgrade_schema
from beatbook.settings import get_settings

# A live socket receives one short authentication message and nothing else.
MAX_SOCKET_MESSAGE_BYTES = 8192
# uvicorn's default of 5 seconds kills a worker that is still starting on a busy machine.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60

# Typer's own tracebacks can print local variables, passwords among them.
app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(auth_commands.app)
app.add_typer(import_commands.app)
app.add_typer(export_commands.app)


@app.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    with report_startup_errors():
        upgrade_schema()
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
    access_log: Annotated[bool, typer.Option(help="Log one line per request.")] = False,
) -> None:
    """Run the API server."""
    require_database()
    try:
        get_settings().media_directory.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        exit_with_error(f"cannot use MEDIA_DIRECTORY: {error}")
    uvicorn.run(
        "beatbook.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=access_log,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
    )


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI description as JSON."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))
