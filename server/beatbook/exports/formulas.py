"""Keeps text from being evaluated as a formula. `unescape_text` reverses both escapes."""

import re

_FORMULA_START = r"[=+\-@]"
_FORMULA_PATTERN = re.compile(rf"'*{_FORMULA_START}")
_ESCAPED_PATTERN = re.compile(rf"'+{_FORMULA_START}")


def escape_csv_text(text: str) -> str:
    return f"'{text}" if _FORMULA_PATTERN.match(text) else text


def escape_xlsx_text(text: str) -> str:
    """A string cell is never evaluated, so only text that already looks escaped is prefixed."""
    return f"'{text}" if _ESCAPED_PATTERN.match(text) else text


def unescape_text(text: str) -> str:
    return text[1:] if _ESCAPED_PATTERN.match(text) else text
