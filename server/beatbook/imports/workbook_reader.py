import io
import math
import zlib
from collections.abc import Iterator, Sequence
from decimal import Decimal
from xml.etree.ElementTree import ParseError
from xml.parsers.expat import ExpatError
from zipfile import BadZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from beatbook.imports.cells import Cell, Sheet, UnusableCell
from beatbook.imports.limits import MAX_HEADER_ROW
from beatbook.imports.problems import InputError
from beatbook.imports.xlsx_scan import PaddedWidths, scan_xlsx

XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
DAMAGED_FILE_ERRORS = (
    BadZipFile,
    CalamineError,
    EOFError,
    ExpatError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    ValueError,
    zlib.error,
)


def is_workbook(content: bytes) -> bool:
    return content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE))


def _convert_cell(value: object, padded_width: int | None) -> Cell:
    match value:
        case str():
            return value
        case bool():
            return str(value).upper()
        case int() | float() if not math.isfinite(value):
            return UnusableCell("formula_error", str(value))
        case int() | float() if padded_width and value == int(value):
            return f"{int(value):0{padded_width}d}"
        case int() | float():
            # Excel shows 15 significant digits; the rest is binary rounding noise.
            return Decimal(f"{value:.15g}")
        case CellError():
            return UnusableCell("formula_error", value.value)
        case _:
            return UnusableCell("date_cell", str(value))


def _read_rows(
    sheet: CalamineSheet, padded_widths: PaddedWidths, row_count: int | None = None
) -> Iterator[list[Cell]]:
    rows: Sequence[Sequence[object]] = sheet.to_python(
        skip_empty_area=False, nrows=row_count, preserve_errors=True
    )
    for row_number, row in enumerate(rows, 1):
        yield [
            _convert_cell(value, padded_widths.get((row_number, column_number)))
            for column_number, value in enumerate(row, 1)
        ]


def _read_sheets(content: bytes) -> Iterator[Sheet]:
    widths_by_sheet = scan_xlsx(content) if content.startswith(XLSX_SIGNATURE) else {}
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    for metadata in workbook.sheets_metadata:
        if metadata.typ == SheetTypeEnum.WorkSheet and metadata.visible == SheetVisibleEnum.Visible:
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            widths = widths_by_sheet.get(metadata.name, {})
            yield Sheet(
                metadata.name,
                leading_rows=_read_rows(sheet, widths, MAX_HEADER_ROW),
                rows=_read_rows(sheet, widths),
            )


def read_workbook(content: bytes) -> Iterator[Sheet]:
    """Yields the visible worksheets of an xlsx or xls file."""
    try:
        yield from _read_sheets(content)
    except PasswordError:
        raise InputError("password_protected", "the workbook is password-protected") from None
    except DAMAGED_FILE_ERRORS as error:
        message = f"the file is not a complete xlsx or xls workbook: {error}"
        raise InputError("unreadable_file", message) from None
