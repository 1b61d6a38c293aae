"""Reads prices and coordinates as people write them, and refuses what has two readings."""

import re
from decimal import Decimal
from functools import cache

from beatbook.imports.problems import InputError
from beatbook.settings import get_settings

CURRENCY_SYMBOLS = {"INR": r"₹|₨|Rs\.?", "USD": r"\$", "EUR": "€", "GBP": "£"}
MAX_NUMBER_LENGTH = 40
MAX_EXACT_NUMBER = 10**15

# The minus sign and the full-width forms of ASCII characters.
_ASCII_FORMS = {0x2212: ord("-")} | {code + 0xFEE0: code for code in range(0x21, 0x7F)}
_AMBIGUOUS_PATTERN = re.compile(r"(?!0)\d{1,3}[.,]\d{3}")
_SCIENTIFIC_PATTERN = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.IGNORECASE)
_PLAIN_PATTERN = re.compile(r"\d+(?:[.,]\d*)?|[.,]\d+")
# Groups of three digits, or the Indian groups of two before a last group of three.
_GROUPED_PATTERN = re.compile(
    r"(?!0)(?P<whole>\d{1,3}(?P<separator>[.,'\u2019\s])(?:(?:\d{2}(?P=separator))*|"
    r"(?:\d{3}(?P=separator))*)\d{3})(?:(?!(?P=separator))[.,](?P<fraction>\d+))?"
)
_COORDINATE_PATTERN = re.compile(r"[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][+-]?\d{1,2})?")


def _create_number_error() -> InputError:
    return InputError("not_a_number", "expected a number")


def check_not_rounded(cell: str | Decimal) -> None:
    """Refuses a number whose last digits a spreadsheet has dropped, such as 9.19877E+11."""
    if _SCIENTIFIC_PATTERN.fullmatch(cell) if isinstance(cell, str) else cell >= MAX_EXACT_NUMBER:
        message = "a spreadsheet has rounded this number; format it as text and type it again"
        raise InputError("rounded_number", message)


@cache
def _compile_currency_pattern(currency: str) -> re.Pattern[str]:
    marker = "|".join(filter(None, [currency, CURRENCY_SYMBOLS.get(currency)]))
    return re.compile(rf"^(?:{marker})\s*|\s*(?:{marker}|/-)$", re.IGNORECASE)


def _normalize_number(text: str) -> str:
    if len(text) > MAX_NUMBER_LENGTH:
        raise _create_number_error()
    return text.translate(_ASCII_FORMS)


def parse_price(text: str) -> Decimal:
    currency = get_settings().company_currency
    digits, marker_count = _compile_currency_pattern(currency).subn("", _normalize_number(text))
    if digits.startswith("-"):
        return -parse_price(digits[1:])
    digits = digits.removeprefix("+")
    check_not_rounded(digits)

    # An amount that is marked as rupees has a decimal point, so its comma separates thousands.
    is_rupee_grouping = currency == "INR" and marker_count > 0 and "," in digits
    if _AMBIGUOUS_PATTERN.fullmatch(digits) and not is_rupee_grouping:
        whole_number = re.sub("[.,]", "", digits)
        message = (
            f"the separator may mark thousands or decimals; write {whole_number},"
            " or the price with two decimals"
        )
        raise InputError("ambiguous_number", message)
    if match := _GROUPED_PATTERN.fullmatch(digits):
        return Decimal(f"{match['whole'].replace(match['separator'], '')}.{match['fraction'] or 0}")
    if _PLAIN_PATTERN.fullmatch(digits):
        return Decimal(digits.replace(",", "."))
    raise _create_number_error()


def parse_coordinate(text: str) -> Decimal:
    """A coordinate is below 1,000, so its one separator is always the decimal mark."""
    digits = _normalize_number(text).removesuffix("°")
    if not _COORDINATE_PATTERN.fullmatch(digits):
        raise _create_number_error()
    return Decimal(digits.replace(",", "."))
