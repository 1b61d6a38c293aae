"""Checks every row of a table and works out its write, without touching the database."""

from typing import Any, NamedTuple
from uuid import uuid4

from beatbook.imports.cells import format_cell
from beatbook.imports.importer import Importer, Values
from beatbook.imports.problems import InputError, shorten_text
from beatbook.imports.schemas import ImportProblem
from beatbook.imports.tables import SourceRow, SourceTable


class RowWrite(NamedTuple):
    row_number: int
    record: Values
    changes: Values
    attributes: Values


class ImportPlan:
    def __init__(self, importer: Importer, table: SourceTable) -> None:
        self.importer = importer
        self.table = table
        self.creations: list[RowWrite] = []
        self.updates: list[RowWrite] = []
        self.unchanged_count = 0
        self.problems: list[ImportProblem] = []

        self._records = {record["code"].lower(): record for record in importer.records}
        self._first_row_numbers: dict[str, int] = {}
        for row in table.rows:
            self._first_row_numbers.setdefault(_get_code_key(row), row.number)
        self._padded_codes = {
            code.lstrip("0"): code
            for code in self._records
            if code.isdecimal() and code.startswith("0") and code not in self._first_row_numbers
        }
        self._absent_columns = [
            name
            for name, column in importer.columns.items()
            if column.is_required and name not in table.columns
        ]
        self._has_reported_absent_columns = False

        for row in table.rows:
            try:
                self._plan_row(row)
            except InputError as error:
                self._add_problem(error, row)

    def _add_problem(self, error: InputError, row: SourceRow, column: str | None = None) -> None:
        problem = error.problem
        problem.row = row.number
        problem.column = problem.column or column
        if problem.value is None and problem.column in row.cells:
            problem.value = format_cell(row.cells[problem.column])
        problem.value = shorten_text(problem.value) if problem.value else None
        self.problems.append(problem)

    def _convert_cells(self, row: SourceRow, record: Values) -> dict[str, Any]:
        """Returns the values of the valid cells, and reports the other cells."""
        values = {}
        for name, cell in row.cells.items():
            try:
                # Stored text is valid as it is, so that an export always imports again.
                is_stored_text = isinstance(cell, str) and cell == record.get(name)
                values[name] = (
                    cell if is_stored_text else self.importer.columns[name].convert_cell(cell)
                )
            except InputError as error:
                self._add_problem(error, row, name)
        return values

    def _check_code(self, row: SourceRow, code_key: str) -> None:
        first_row_number = self._first_row_numbers[code_key]
        if first_row_number != row.number:
            message = f"row {first_row_number} has the same code"
            raise InputError("duplicate_code", message, column="code", other_row=first_row_number)
        if code_key not in self._records and code_key in self._padded_codes:
            message = f"the code of {self._padded_codes[code_key]!r} has lost its leading zeros"
            raise InputError("lost_zeros", message, column="code")

    def _report_absent_columns(self, row: SourceRow) -> None:
        """Reports each column once, at the first new record, and not for every new record."""
        if not self._has_reported_absent_columns:
            self._has_reported_absent_columns = True
            for name in self._absent_columns:
                message = f"code={format_cell(row.cells['code'])!r} is new, and needs this column"
                self._add_problem(InputError("column_required", message), row, name)

    def _plan_row(self, row: SourceRow) -> None:
        if row.extra_cell is not None:
            message = "the row has more cells than the header; quote values that hold the delimiter"
            raise InputError("extra_cell", message, value=format_cell(row.extra_cell))
        code_key = _get_code_key(row)
        record = self._records.get(code_key, {})
        values = self._convert_cells(row, record)
        if "code" in values:
            self._check_code(row, code_key)
        if len(values) < len(row.cells):
            return

        if record:
            # The code identifies the record in any letter case, and is never changed.
            del values["code"]
            self._plan_update(row, record, self.importer.find_changes(record, values))
        elif self._absent_columns:
            self._report_absent_columns(row)
        else:
            attributes = self.importer.build_attributes({}, values) | {"id": uuid4()}
            self.creations.append(RowWrite(row.number, {}, values, attributes))

    def _plan_update(self, row: SourceRow, record: Values, changes: Values) -> None:
        if changes:
            attributes = self.importer.build_attributes(record, changes) | {"id": record["id"]}
            self.updates.append(RowWrite(row.number, record, changes, attributes))
        else:
            self.unchanged_count += 1


def _get_code_key(row: SourceRow) -> str:
    return format_cell(row.cells["code"]).lower()
