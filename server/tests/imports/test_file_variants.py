import datetime as dt
import io
import zipfile
from pathlib import Path

import pytest
import xlsxwriter

from beatbook.imports import limits
from tests.spreadsheets import build_workbook, export_rows, get_problems, import_file, pick_columns

CLEAN_TEXT = "code,name,type,territory,lat,lng\n007,Café Sri,Retailer,North,12.971,77.5\n"
HEADER = ["code", "name", "type", "territory", "lat", "lng"]
ROW = ["007", "Café Sri", "Retailer", "North", 12.971, 77.5]
SEMICOLON_TEXT = CLEAN_TEXT.replace(",", ";").replace(".", ",")

VARIANTS = {
    "utf-8 with a byte order mark": CLEAN_TEXT.encode("utf-8-sig"),
    "utf-16 with tabs": CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
    "windows-1252 with crlf": CLEAN_TEXT.replace("\n", "\r\n").encode("cp1252"),
    "no-break space": CLEAN_TEXT.replace(" ", "\u00a0"),
    "carriage returns": CLEAN_TEXT.replace("\n", "\r"),
    "semicolons and decimal commas": SEMICOLON_TEXT,
    "separator hint": f"sep=;\n{SEMICOLON_TEXT}",
    "title and empty rows": f"Outlets, by code\n\n{CLEAN_TEXT},,,,,\n\n",
    "repeated header": CLEAN_TEXT + CLEAN_TEXT.splitlines()[0],
    "other order, case and spacing": (
        "Longitude, LAT ,Territory,TYPE,Customer Name,Code\n"
        '77.5, 12.971, North ,retailer, "Café Sri",007\u00a0\n'
    ),
    "xlsx with a title": build_workbook({"Outlets": [["Outlets"], [], HEADER, [], ROW]}),
    "xlsx after a cover sheet": build_workbook(
        {"Notes": [["Read me"]], "Empty": [], "Data": [HEADER, ROW]}
    ),
    "xlsx with zero-padded numbers": build_workbook({"Data": [HEADER, [7, *ROW[1:]]]}, {0: "000"}),
    "xls saved by LibreOffice": Path(__file__).with_name("customers.xls").read_bytes(),
}


def build_archive(members):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_sparse_workbook(reference):
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet()
        sheet.write_row("A1", HEADER)
        sheet.write(reference, "x")
    return output.getvalue()


def get_error_codes(client, content):
    return [error["code"] for error in import_file(client, "customers", content)["errors"]]


@pytest.mark.parametrize("name", VARIANTS)
def test_variant_imports_like_the_clean_file(admin_client, name):
    import_file(admin_client, "customers", VARIANTS[name])

    rows = pick_columns(export_rows(admin_client, "customers"), *HEADER)
    assert rows == [("007", "Café Sri", "Retailer", "North", "12.971", "77.5")]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_indic_text_is_kept(admin_client, encoding):
    name = "ஸ்ரீ கடை श्री ಶ್ರೀ"

    import_file(admin_client, "customers", CLEAN_TEXT.replace("Café Sri", name).encode(encoding))

    assert export_rows(admin_client, "customers")[0]["name"] == name


def test_number_cell_in_a_text_column_has_no_decimal_part(admin_client):
    rows = [
        ["code", "name", "type", "territory", "phone"],
        [1001, "A", "Dealer", "North", 919876543210],
    ]

    import_file(admin_client, "customers", build_workbook({"Data": rows}))

    assert pick_columns(export_rows(admin_client, "customers"), "code", "phone") == [
        ("1001", "919876543210")
    ]


def test_date_cell_is_refused(admin_client):
    rows = [HEADER, [dt.date(2027, 1, 2), *ROW[1:]]]

    result = import_file(admin_client, "customers", build_workbook({"Data": rows}, {0: "d-mmm"}))

    assert get_problems(result) == [(2, "code", "date_cell")]


REFUSED_FILES = {
    "empty": (b"", "no_rows"),
    "header only": (",".join(HEADER), "no_rows"),
    "no header": ("007,Sri,Retailer,North\n", "header_not_found"),
    "column twice": ("code,name,Name\n1,A,B\n", "duplicate_column"),
    "binary": (bytes(range(255)), "unreadable_file"),
    "cut workbook": (build_workbook({"Data": [HEADER, ROW]})[:2000], "unreadable_file"),
    "cut xls": (b"\xd0\xcf\x11\xe0" + bytes(600), "unreadable_file"),
    "other archive": (build_archive({"a.txt": "text"}), "unreadable_file"),
    "two tables": (build_workbook({"A": [HEADER, ROW], "B": [HEADER, ROW]}), "several_sheets"),
    "value in the last row": (build_sparse_workbook("A1048576"), "too_many_rows"),
    "value in the last column": (build_sparse_workbook("XFD2"), "too_many_columns"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_file_is_refused_with_its_cause(admin_client, name):
    content, expected_code = REFUSED_FILES[name]

    assert get_error_codes(admin_client, content) == [expected_code]


def test_file_over_the_size_limit_is_refused(admin_client):
    content = bytes(limits.MAX_FILE_SIZE_MB * limits.MEBIBYTE + 1)

    assert get_error_codes(admin_client, content) == ["file_too_large"]


def test_file_over_the_row_limit_is_refused(admin_client):
    content = "code,name\n" + "1,A\n" * (limits.MAX_ROW_COUNT + 1)

    assert get_error_codes(admin_client, content) == ["too_many_rows"]


def test_archive_over_the_unpacked_size_limit_is_refused(admin_client):
    member = bytes(limits.MAX_UNPACKED_SIZE_MB * limits.MEBIBYTE + 1)

    content = build_archive({"xl/sharedStrings.xml": member})

    assert get_error_codes(admin_client, content) == ["workbook_too_large"]
