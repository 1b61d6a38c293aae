"""Finds the table in a file: its sheet or delimiter, its header and its data rows."""

import re
from collections.abc import Collection, Iterable
from itertools import islice
from typing import NamedTuple

from beatbook.exports.formulas import unescape_text
from beatbook.imports import limits
from beatbook.imports.cells import Cell, Sheet, format_cell
from beatbook.imports.csv_reader import read_csv
from beatbook.imports.problems import InputError, shorten_text
from beatbook.imports.workbook_reader import is_workbook, read_workbook

# Keys are headers in lower case, with only their letters and digits.
HEADER_ALIASES = {
    "customercode": "code",
    "customername": "name",
    "customertype": "type",
    "itemcode": "code",
    "itemname": "name",
    "latitude": "lat",
    "lon": "lng",
    "long": "lng",
    "longitude": "lng",
    "mobile": "phone",
    "phonenumber": "phone",
    "subcategory": "sub_category",
    "unitprice": "price",
}
HEADER_NOISE_PATTERN = re.compile(r"\([^()]*\)|[\W_]")
INVISIBLE_CHARACTERS = "\ufeff\u200b\u200e\u200f\u202a\u202c"


class SourceRow(NamedTuple):
    number: int
    cells: dict[str, Cell]
    # Set when the row has a value to the right of the header, as after an unquoted delimiter.
    extra_cell: Cell | None


class SourceTable(NamedTuple):
    sheet_name: str | None
    columns: list[str]
    ignored_columns: list[str]
    rows: list[SourceRow]


class Header(NamedTuple):
    sheet: Sheet
    row_number: int
    cells: list[Cell]
    # The known column under each cell, or None.
    columns: list[str | None]

    def count_columns(self) -> int:
        return len(set(self.columns) - {None})


def _clean_cell(cell: Cell) -> Cell:
    if not isinstance(cell, str):
        return cell
    return unescape_text(cell.strip().strip(INVISIBLE_CHARACTERS).strip())


def _match_column(cell: Cell, known_columns: Collection[str]) -> str | None:
    key = HEADER_NOISE_PATTERN.sub("", shorten_text(format_cell(cell).strip())).casefold()
    column = HEADER_ALIASES.get(key, key)
    return column if column in known_columns else None


def _find_header(sheet: Sheet, known_columns: Collection[str]) -> Header | None:
    for row_number, cells in enumerate(islice(sheet.leading_rows, limits.MAX_HEADER_ROW), 1):
        leading_cells = cells[: limits.MAX_COLUMN_COUNT]
        columns = [_match_column(cell, known_columns) for cell in leading_cells]
        header = Header(sheet, row_number, [_clean_cell(cell) for cell in leading_cells], columns)
        if "code" in columns and header.count_columns() > 1:
            return header
    return None


def _choose_header(sheets: Iterable[Sheet], known_columns: Collection[str]) -> Header:
    headers = [header for sheet in sheets if (header := _find_header(sheet, known_columns))]
    if not headers:
        message = (
            f"none of the first {limits.MAX_HEADER_ROW} rows is a header with code and another"
            f" of the columns {', '.join(known_columns)}"
        )
        raise InputError("header_not_found", message, column="code")

    header = max(headers, key=Header.count_columns)
    tied_names = [
        each.sheet.name
        for each in headers
        if each.sheet.name and each.count_columns() == header.count_columns()
    ]
    if len(tied_names) > 1:
        message = "several sheets have a matching header; keep one sheet per file"
        raise InputError("several_sheets", message, value=shorten_text(", ".join(tied_names)))
    for column in filter(None, header.columns):
        if header.columns.count(column) > 1:
            message = "the header has this column twice"
            raise InputError("duplicate_column", message, row=header.row_number, column=column)
    return header


def _read_data_rows(header: Header) -> list[SourceRow]:
    rows: list[SourceRow] = []
    width = len(header.cells)
    for row_number, raw_cells in enumerate(header.sheet.rows, 1):
        if row_number <= header.row_number or raw_cells.count("") == len(raw_cells):
            continue
        limits.check_position(row_number, len(raw_cells))
        cells = [_clean_cell(cell) for cell in raw_cells] + [""] * (width - len(raw_cells))
        if cells.count("") == len(cells) or cells == header.cells:
            continue
        if len(rows) == limits.MAX_ROW_COUNT:
            raise limits.create_row_limit_error()
        values = {
            column: cell for column, cell in zip(header.columns, cells, strict=False) if column
        }
        extra_cell = next((cell for cell in cells[width:] if cell != ""), None)
        rows.append(SourceRow(row_number, values, extra_cell))
    return rows


def read_table(content: bytes, known_columns: Collection[str]) -> SourceTable:
    """Raises `InputError` when `content` is unreadable, over a limit or without data rows."""
    if len(content) > limits.MAX_FILE_SIZE_MB * limits.MEBIBYTE:
        message = f"the file exceeds max_file_size={limits.MAX_FILE_SIZE_MB} MB"
        raise InputError("file_too_large", message, limit=limits.MAX_FILE_SIZE_MB)
    if not content:
        raise InputError("no_rows", "the file is empty")

    sheets = read_workbook(content) if is_workbook(content) else read_csv(content)
    header = _choose_header(sheets, known_columns)
    rows = _read_data_rows(header)
    if not rows:
        raise InputError("no_rows", "the file has no rows below its header")
    ignored_columns = [
        shorten_text(format_cell(cell))
        for cell, column in zip(header.cells, header.columns, strict=True)
        if cell != "" and column is None
    ]
    return SourceTable(header.sheet.name, list(filter(None, header.columns)), ignored_columns, rows)
