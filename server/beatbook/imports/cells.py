"""What the readers of CSV files and workbooks produce."""

from collections.abc import Iterator
from decimal import Decimal
from typing import NamedTuple


class UnusableCell(NamedTuple):
    """A workbook cell that no column accepts: a date or a formula error."""

    error_code: str
    text: str


# A `Decimal` is a workbook's number cell, which has no separators to interpret.
Cell = str | Decimal | UnusableCell


class Sheet(NamedTuple):
    """Two independent passes over the same rows. `leading_rows` tolerates malformed input."""

    name: str | None
    leading_rows: Iterator[list[Cell]]
    rows: Iterator[list[Cell]]


def format_cell(cell: Cell) -> str:
    if isinstance(cell, UnusableCell):
        return cell.text
    return cell if isinstance(cell, str) else f"{cell:f}"
