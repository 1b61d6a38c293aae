"""Inspects an xlsx archive before calamine loads it.

calamine unpacks without a limit and allocates the whole rectangle around a sheet's values, so one
value in a far corner would exhaust memory. It also drops number formats, which can hold the
leading zeros of a code.
"""

import io
import posixpath
import re
from functools import reduce
from xml.etree import ElementTree
from xml.parsers import expat
from zipfile import ZipFile

from beatbook.imports.limits import MAX_UNPACKED_SIZE_MB, MEBIBYTE, check_position
from beatbook.imports.problems import InputError

MAX_METADATA_BYTES = 10 * MEBIBYTE
RELATIONSHIP_ID_SUFFIX = "}id"
ZERO_PADDING_PATTERN = re.compile("0{2,50}")
DIGITS = "0123456789"

# The digit count of each zero-padded cell, by its row and column number.
PaddedWidths = dict[tuple[int, int], int]


def _create_size_error() -> InputError:
    message = f"the workbook exceeds max_unpacked_size={MAX_UNPACKED_SIZE_MB} MB"
    return InputError("workbook_too_large", message, limit=MAX_UNPACKED_SIZE_MB)


def _check_unpacked_size(archive: ZipFile) -> None:
    # ZipFile stops at a member's declared size and then fails its CRC check, so `testzip` proves
    # that the declared sizes are true.
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_SIZE_MB * MEBIBYTE:
        raise _create_size_error()
    if damaged_name := archive.testzip():
        raise ValueError(f"archive member {damaged_name!r} is damaged")


def _read_metadata(archive: ZipFile, name: str) -> ElementTree.Element:
    if archive.getinfo(name).file_size > MAX_METADATA_BYTES:
        raise _create_size_error()
    return ElementTree.fromstring(archive.read(name))


def _read_sheet_paths(archive: ZipFile) -> dict[str, str]:
    relationships = _read_metadata(archive, "xl/_rels/workbook.xml.rels")
    targets = {element.attrib["Id"]: element.attrib["Target"] for element in relationships}
    return {
        sheet.attrib["name"]: posixpath.join("xl", targets[value]).lstrip("/")
        for sheet in _read_metadata(archive, "xl/workbook.xml").iterfind("{*}sheets/{*}sheet")
        for name, value in sheet.items()
        if name.endswith(RELATIONSHIP_ID_SUFFIX)
    }


def _read_style_widths(archive: ZipFile) -> dict[str, int]:
    """Returns the digit count of each style whose number format is a run of zeros."""
    if "xl/styles.xml" not in archive.namelist():
        return {}
    styles = _read_metadata(archive, "xl/styles.xml")
    format_widths = {
        element.get("numFmtId"): len(element.attrib["formatCode"])
        for element in styles.iterfind("{*}numFmts/{*}numFmt")
        if ZERO_PADDING_PATTERN.fullmatch(element.attrib["formatCode"])
    }
    return {
        str(index): format_widths[style.get("numFmtId")]
        for index, style in enumerate(styles.iterfind("{*}cellXfs/{*}xf"))
        if style.get("numFmtId") in format_widths
    }


def _convert_to_column_number(letters: str) -> int:
    return reduce(
        lambda number, letter: number * 26 + ord(letter) - ord("A") + 1, letters.upper(), 0
    )


def _scan_sheet(archive: ZipFile, path: str, style_widths: dict[str, int]) -> PaddedWidths:
    padded_widths: PaddedWidths = {}
    row_number = column_number = 0

    def visit_element(name: str, attributes: dict[str, str]) -> None:
        nonlocal row_number, column_number
        tag = name.rpartition(":")[2]
        if tag == "row":
            row_number, column_number = int(attributes.get("r", row_number + 1)), 0
        elif tag == "c":
            column_number += 1
            if reference := attributes.get("r"):
                letters = reference.rstrip(DIGITS)
                row_number = int(reference.removeprefix(letters))
                column_number = _convert_to_column_number(letters)
            if width := style_widths.get(attributes.get("s", "")):
                padded_widths[row_number, column_number] = width
        elif tag in ("v", "is"):
            check_position(row_number, column_number)

    parser = expat.ParserCreate()
    parser.StartElementHandler = visit_element
    with archive.open(path) as file:
        parser.ParseFile(file)
    return padded_widths


def scan_xlsx(content: bytes) -> dict[str, PaddedWidths]:
    """Refuses a workbook beyond the limits, and returns its zero-padded cells by sheet name."""
    with ZipFile(io.BytesIO(content)) as archive:
        _check_unpacked_size(archive)
        style_widths = _read_style_widths(archive)
        return {
            name: _scan_sheet(archive, path, style_widths)
            for name, path in _read_sheet_paths(archive).items()
        }
