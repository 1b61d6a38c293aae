import csv
import io
import math
from collections.abc import Iterator

import charset_normalizer

from beatbook.imports.cells import Cell, Sheet
from beatbook.imports.problems import InputError

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def _read_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[Cell]]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_count = 0
    try:
        for row in reader:
            row_count += 1
            yield list(row)
    except csv.Error as error:
        if is_strict:
            message = f"unbalanced quotation marks ({error})"
            raise InputError("malformed_csv", message, row=row_count + 1) from None


def read_csv(content: bytes) -> list[Sheet]:
    """Returns one lazy reading per delimiter. The header tells which of them is the right one."""
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    # Most UTF-8 is also valid Windows-1252, and `best()` can prefer that reading of a short file.
    match = max(matches, key=lambda each: each.multi_byte_usage, default=None)
    if match is None:
        message = "the file is not xlsx, xls, or text in UTF-8, UTF-16 or Windows-1252"
        raise InputError("unreadable_file", message)
    text = str(match)
    return [
        Sheet(
            None,
            leading_rows=_read_rows(text, delimiter, is_strict=False),
            rows=_read_rows(text, delimiter, is_strict=True),
        )
        for delimiter in DELIMITERS
    ]
