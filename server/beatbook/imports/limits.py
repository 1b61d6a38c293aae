from beatbook.imports.problems import InputError

MEBIBYTE = 1024 * 1024
MAX_FILE_SIZE_MB = 10
MAX_UNPACKED_SIZE_MB = 100
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
# The header is looked for in this many rows, below any title.
MAX_HEADER_ROW = 50
# Bounds the rows that are read at all, empty ones included.
MAX_SHEET_HEIGHT = 2 * MAX_ROW_COUNT + MAX_HEADER_ROW


def create_row_limit_error() -> InputError:
    message = f"the file exceeds max_row_count={MAX_ROW_COUNT}; split it"
    return InputError("too_many_rows", message, limit=MAX_ROW_COUNT)


def check_position(row_number: int, column_number: int) -> None:
    """Refuses a value at a position beyond the limits. Both numbers start at 1."""
    if row_number > MAX_SHEET_HEIGHT:
        raise create_row_limit_error()
    if column_number > MAX_COLUMN_COUNT:
        message = f"the row exceeds max_column_count={MAX_COLUMN_COUNT}"
        raise InputError("too_many_columns", message, row=row_number, limit=MAX_COLUMN_COUNT)
