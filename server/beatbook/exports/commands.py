import sys
from typing import Annotated
from uuid import UUID

import typer
from pydantic import ValidationError

from beatbook.auth.dependencies import Caller
from beatbook.console import exit_with_error, require_database
from beatbook.database import open_session
from beatbook.errors import ApiError
from beatbook.exports.schemas import ExportKind, ExportQuery
from beatbook.exports.service import load_export
from beatbook.exports.writers import FileFormat, write_csv, write_xlsx
from beatbook.users.models import Role

# The command line has direct access to the database, so it reads with an administrator's scope.
OPERATOR = Caller(id=UUID(int=0), role=Role.ADMIN)

app = typer.Typer()


@app.command("export")
def export_table(
    kind: ExportKind,
    start_date: Annotated[
        str | None,
        typer.Option("--from", help="First date of orders or visits, YYYY-MM-DD. Default: --to."),
    ] = None,
    end_date: Annotated[
        str | None,
        typer.Option("--to", help="Last date of orders or visits, YYYY-MM-DD. Default: today."),
    ] = None,
    month: Annotated[
        str | None, typer.Option(help="Month of attendance, YYYY-MM. Default: this month.")
    ] = None,
    file_format: Annotated[FileFormat, typer.Option("--format")] = FileFormat.CSV,
) -> None:
    """Write customers, items, orders, visits or attendance to standard output."""
    try:
        query = ExportQuery.model_validate({"from": start_date, "to": end_date, "month": month})
    except ValidationError as error:
        cause = error.errors()[0]
        exit_with_error(f"--{cause['loc'][0]}={cause['input']}: {cause['msg']}")
    if file_format == FileFormat.XLSX and sys.stdout.isatty():
        exit_with_error("--format=xlsx is binary: redirect standard output to a file")

    require_database()
    try:
        with open_session() as session:
            table = load_export(session, OPERATOR, kind, query)
            if file_format == FileFormat.XLSX:
                write_xlsx(table, sys.stdout.buffer)
            else:
                write_csv(table, sys.stdout.buffer, "utf-8")
    except ApiError as error:
        exit_with_error(error.message)
