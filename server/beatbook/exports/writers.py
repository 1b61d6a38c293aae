"""Writes a table as CSV or xlsx, one row at a time."""

import csv
import datetime as dt
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal
from enum import StrEnum
from typing import BinaryIO, NamedTuple

import xlsxwriter

from beatbook.errors import RuleViolationError
from beatbook.exports.formulas import escape_csv_text, escape_xlsx_text
from beatbook.settings import get_settings

MAX_XLSX_ROW_COUNT = 1_048_575
XLSX_COLUMN_WIDTH = 20
XLSX_NUMBER_FORMATS = {
    dt.datetime: "yyyy-mm-dd hh:mm:ss",
    dt.date: "yyyy-mm-dd",
    Decimal: "0.00",
    float: "General",
    int: "General",
}

Value = str | int | float | Decimal | dt.date | dt.datetime | None


class FileFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class Table(NamedTuple):
    columns: Sequence[str]
    rows: Iterable[Sequence[Value]]


def _convert_to_company_time(instant: dt.datetime) -> dt.datetime:
    return instant.astimezone(get_settings().company_time_zone).replace(microsecond=0)


def format_value(value: Value) -> str:
    match value:
        case None:
            return ""
        case dt.datetime():
            return _convert_to_company_time(value).isoformat()
        case float() | Decimal():
            return f"{Decimal(str(value)):f}"
        case _:
            return str(value)


def write_csv(table: Table, output: BinaryIO, encoding: str) -> None:
    text_output = io.TextIOWrapper(output, encoding, newline="")
    writer = csv.writer(text_output)
    writer.writerow(table.columns)
    writer.writerows(
        [escape_csv_text(value) if isinstance(value, str) else format_value(value) for value in row]
        for row in table.rows
    )
    # Flushes, and keeps `output` open when the wrapper is collected.
    text_output.detach()


def write_xlsx(table: Table, output: BinaryIO) -> None:
    options = {"constant_memory": True, "remove_timezone": True}
    with xlsxwriter.Workbook(output, options) as workbook:
        sheet = workbook.add_worksheet()
        formats = {
            value_type: workbook.add_format({"num_format": number_format})
            for value_type, number_format in XLSX_NUMBER_FORMATS.items()
        }
        # With the text format as the default, a code typed into the file keeps its leading zeros.
        text_format = workbook.add_format({"num_format": "@"})
        sheet.set_column(0, len(table.columns) - 1, XLSX_COLUMN_WIDTH, text_format)
        sheet.freeze_panes(1, 0)
        sheet.write_row(0, 0, table.columns, workbook.add_format({"bold": True}))

        for row_index, row in enumerate(table.rows, 1):
            if row_index > MAX_XLSX_ROW_COUNT:
                message = f"the export exceeds max_row_count={MAX_XLSX_ROW_COUNT} of an xlsx sheet"
                raise RuleViolationError("export_too_large", message)
            for column_index, value in enumerate(row):
                if isinstance(value, dt.datetime):
                    value = _convert_to_company_time(value)
                if isinstance(value, str):
                    sheet.write_string(row_index, column_index, escape_xlsx_text(value))
                elif value is not None:
                    sheet.write(row_index, column_index, value, formats[type(value)])
