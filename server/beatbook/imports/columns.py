"""Converts a cell to a column's value, under the field rules of the API's own schemas."""

import re
from collections.abc import Callable
from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter, ValidationError

from beatbook.imports.cells import Cell, UnusableCell, format_cell
from beatbook.imports.numbers import check_not_rounded
from beatbook.imports.problems import InputError

# What Excel saves in a CSV file for letters that the encoding lacks, and for a failed formula.
LOST_TEXT_PATTERN = re.compile(r"\ufffd|\?{3}")
FORMULA_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}

UNUSABLE_CELL_MESSAGES = {
    "date_cell": "the cell holds a date or time; format it as text and type the value again",
    "formula_error": "the cell holds a formula error",
}
VALIDATION_ERROR_CODES = {
    "decimal_max_places": "too_many_decimals",
    "enum": "unknown_choice",
    "greater_than_equal": "out_of_range",
    "less_than_equal": "out_of_range",
    "string_too_long": "too_long",
}

CellParser = Callable[[str | Decimal], object]


def parse_text(cell: str | Decimal) -> str:
    check_not_rounded(cell)
    text = format_cell(cell).replace("\u00a0", " ")
    if LOST_TEXT_PATTERN.search(text):
        message = "letters were lost when the file was saved; save it as xlsx or as UTF-8 CSV"
        raise InputError("lost_characters", message)
    return text


def parse_choice(cell: str | Decimal) -> str:
    return format_cell(cell).upper()


def create_number_parser(parse_number: Callable[[str], Decimal]) -> CellParser:
    return lambda cell: parse_number(cell) if isinstance(cell, str) else cell


class Column:
    def __init__(
        self, field_type: Any, parse_cell: CellParser = parse_text, *, is_required: bool = True
    ) -> None:
        self.adapter = TypeAdapter[Any](field_type)
        self.parse_cell = parse_cell
        self.is_required = is_required

    def convert_cell(self, cell: Cell) -> Any:
        """Returns None for an empty cell of an optional column."""
        if cell in FORMULA_ERRORS:
            cell = UnusableCell("formula_error", str(cell))
        if isinstance(cell, UnusableCell):
            raise InputError(cell.error_code, UNUSABLE_CELL_MESSAGES[cell.error_code])
        if cell == "":
            if self.is_required:
                raise InputError("value_required", "a value is required")
            return None
        try:
            return self.adapter.validate_python(self.parse_cell(cell))
        except ValidationError as error:
            cause = error.errors()[0]
            code = VALIDATION_ERROR_CODES.get(cause["type"], "invalid_value")
            limit = cause.get("ctx", {}).get("max_length")
            raise InputError(code, cause["msg"], limit=limit) from None
