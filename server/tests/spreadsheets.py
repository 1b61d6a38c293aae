"""Builds files for imports and reads exports."""

import csv
import io

import xlsxwriter
from python_calamine import CalamineWorkbook

CUSTOMER_HEADER = "code,name,type,territory,phone,address,lat,lng\n"
ITEM_HEADER = "code,name,category,sub_category,unit,price\n"


def build_workbook(sheets, number_formats=None):
    """`sheets` maps a name to its rows. `number_formats` maps a column index to its format."""
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        for name, rows in sheets.items():
            sheet = workbook.add_worksheet(name)
            for index, number_format in (number_formats or {}).items():
                sheet.set_column(
                    index, index, 10, workbook.add_format({"num_format": number_format})
                )
            for index, row in enumerate(rows):
                sheet.write_row(index, 0, row)
    return output.getvalue()


def import_file(client, kind, content, **params):
    content = content.encode() if isinstance(content, str) else content
    response = client.post(f"/imports/{kind}", params=params, files={"file": ("file", content)})
    assert response.status_code == 200, response.text
    return response.json()


def get_counts(result):
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]


def get_problems(result):
    return [(error["row"], error["column"], error["code"]) for error in result["errors"]]


def download_export(client, kind, **params):
    response = client.get(f"/exports/{kind}", params=params)
    assert response.status_code == 200, response.text
    return response.content


def export_rows(client, kind, **params):
    text = download_export(client, kind, **params).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def read_first_sheet(content):
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    return workbook.get_sheet_by_index(0, load_merged_cells=False).to_python()


def pick_columns(rows, *columns):
    return [tuple(row[column] for column in columns) for row in rows]
