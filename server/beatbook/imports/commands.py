from collections.abc import Iterator
from typing import Annotated

import typer

from beatbook.console import exit_with_error, require_database
from beatbook.database import open_session
from beatbook.errors import ApiError
from beatbook.imports.limits import MAX_FILE_SIZE_MB, MEBIBYTE
from beatbook.imports.problems import format_problem
from beatbook.imports.schemas import ImportKind, ImportResult, ImportStatus
from beatbook.imports.service import import_file

GROUP_NAMES = {ImportKind.CUSTOMERS: "territory", ImportKind.ITEMS: "category"}

app = typer.Typer()


def _print_status(message: str) -> None:
    typer.echo(message, err=True)


def _format_preview(kind: ImportKind, result: ImportResult) -> Iterator[str]:
    for name in result.new_groups:
        yield f"create {GROUP_NAMES[kind]} {name!r}"
    for row in result.created:
        yield f"create {row.code!r} {row.name!r}"
    for row in result.updated:
        changes = (
            f"{each.column} {each.previous_value!r} -> {each.value!r}" for each in row.changes
        )
        yield f"update {row.code!r}: {', '.join(changes)}"
    unlisted_count = (
        result.created_count + result.updated_count - len(result.created + result.updated)
    )
    if unlisted_count:
        yield f"and {unlisted_count} more rows"


@app.command("import")
def import_spreadsheet(
    kind: ImportKind,
    file: Annotated[typer.FileBinaryRead, typer.Argument(help="A CSV, xlsx or xls file.")],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="List the changes without saving them.")
    ] = False,
) -> None:
    """Create and update customers or items by code. Applies all rows or none."""
    require_database()
    # One byte past the limit is enough to refuse the file.
    content = file.read(MAX_FILE_SIZE_MB * MEBIBYTE + 1)
    try:
        with open_session() as session:
            result = import_file(
                session, kind, content, is_dry_run=dry_run, report_progress=_print_status
            )
    except ApiError as error:
        exit_with_error(error.message)

    if result.sheet_name:
        _print_status(f"Read sheet {result.sheet_name!r}")
    if result.ignored_columns:
        _print_status(f"Ignored columns: {', '.join(map(repr, result.ignored_columns))}")
    if result.status == ImportStatus.REJECTED:
        for problem in result.errors:
            _print_status(format_problem(problem))
        exit_with_error(f"nothing was imported: error_count={result.error_count}")

    if dry_run:
        for line in _format_preview(kind, result):
            typer.echo(line)
    typer.echo(
        f"{'Dry run, nothing saved' if dry_run else 'Imported'}: {result.created_count} new,"
        f" {result.updated_count} changed, {result.unchanged_count} unchanged."
    )
