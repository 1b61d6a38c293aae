from collections.abc import Callable

from sqlalchemy.orm import Session

from beatbook.database import acquire_lock
from beatbook.errors import ConflictError, translate_constraint_errors
from beatbook.exports.writers import Table, format_value
from beatbook.imports.bulk_writes import insert_rows, update_rows
from beatbook.imports.customers import CustomerImporter
from beatbook.imports.importer import Importer
from beatbook.imports.items import ItemImporter
from beatbook.imports.planning import ImportPlan, RowWrite
from beatbook.imports.problems import InputError
from beatbook.imports.schemas import (
    ImportKind,
    ImportResult,
    ImportStatus,
    RowPreview,
    ValueChange,
)
from beatbook.imports.tables import read_table

MAX_LISTED_COUNT = 100
IMPORTERS: dict[ImportKind, type[Importer]] = {
    ImportKind.CUSTOMERS: CustomerImporter,
    ImportKind.ITEMS: ItemImporter,
}


def create_template(kind: ImportKind) -> Table:
    return Table(list(IMPORTERS[kind].columns), [])


def _describe_write(write: RowWrite) -> RowPreview:
    values = {**write.record, **write.changes}
    changes = [
        ValueChange(
            column=column,
            previous_value=format_value(write.record[column]),
            value=format_value(value),
        )
        for column, value in write.changes.items()
        if write.record
    ]
    return RowPreview(
        row=write.row_number, code=values["code"], name=values["name"], changes=changes
    )


def _describe_plan(plan: ImportPlan, status: ImportStatus) -> ImportResult:
    result = ImportResult(
        status=status, sheet_name=plan.table.sheet_name, ignored_columns=plan.table.ignored_columns
    )
    if plan.problems:
        result.error_count = len(plan.problems)
        result.errors = plan.problems[:MAX_LISTED_COUNT]
        return result
    result.created_count = len(plan.creations)
    result.updated_count = len(plan.updates)
    result.unchanged_count = plan.unchanged_count
    result.new_group_count = len(plan.importer.groups.new_labels)
    result.created = [_describe_write(write) for write in plan.creations[:MAX_LISTED_COUNT]]
    result.updated = [_describe_write(write) for write in plan.updates[:MAX_LISTED_COUNT]]
    result.new_groups = plan.importer.groups.new_labels[:MAX_LISTED_COUNT]
    return result


def _apply_plan(session: Session, plan: ImportPlan) -> None:
    importer = plan.importer
    conflict = ConflictError("import_conflict", "a code was added during the import; repeat it")
    with translate_constraint_errors({"uq_customers_code": conflict, "uq_items_code": conflict}):
        insert_rows(session, importer.group_model, importer.groups.new_records)
        insert_rows(session, importer.model, [write.attributes for write in plan.creations])
        update_rows(session, importer.model, [write.attributes for write in plan.updates])


def import_file(
    session: Session,
    kind: ImportKind,
    content: bytes,
    *,
    is_dry_run: bool,
    report_progress: Callable[[str], None] = lambda message: None,
) -> ImportResult:
    """Applies every row of `content`, or none when it has a problem or `is_dry_run` is set."""
    importer_type = IMPORTERS[kind]
    try:
        table = read_table(content, importer_type.columns)
    except InputError as error:
        return ImportResult(status=ImportStatus.REJECTED, error_count=1, errors=[error.problem])

    report_progress(f"Checking {len(table.rows)} rows")
    if not is_dry_run:
        # Concurrent imports would otherwise each create the same missing group.
        acquire_lock(session, importer_type.lock_key)
    plan = ImportPlan(importer_type(session), table)
    if plan.problems:
        return _describe_plan(plan, ImportStatus.REJECTED)
    if is_dry_run:
        return _describe_plan(plan, ImportStatus.PREVIEW)

    report_progress(f"Saving {len(plan.creations) + len(plan.updates)} rows")
    _apply_plan(session, plan)
    return _describe_plan(plan, ImportStatus.APPLIED)
