import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from beatbook.exports.formulas import escape_csv_text, escape_xlsx_text, unescape_text
from tests import factories
from tests.spreadsheets import (
    download_export,
    export_rows,
    get_counts,
    import_file,
    read_first_sheet,
)

AWKWARD_TEXTS = [
    "=1+1",
    "+91 98765",
    "-",
    "@home",
    "'=x",
    "007",
    "1E+5",
    'a,"b"\r\nc',
    "_x000D_",
    "கடை",
    "<r>x</r>",
]


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_customers_import_again_unchanged(admin_client, session, file_format):
    for text in AWKWARD_TEXTS:
        territory = factories.create_territory(session, name=text)
        columns = dict.fromkeys(["code", "name", "phone", "address"], text)
        factories.create_customer(session, territory, **columns, lat=-12.971598712345678, lng=1e-05)

    content = download_export(admin_client, "customers", format=file_format)

    assert get_counts(import_file(admin_client, "customers", content)) == (0, 0, len(AWKWARD_TEXTS))


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_items_import_again_unchanged(admin_client, session, file_format):
    for text in AWKWARD_TEXTS:
        factories.create_item(session, code=text, name=text, unit=text)

    content = download_export(admin_client, "items", format=file_format)

    assert get_counts(import_file(admin_client, "items", content)) == (0, 0, len(AWKWARD_TEXTS))


def test_csv_escapes_a_formula_and_not_a_negative_number(admin_client, session, territory):
    factories.create_customer(session, territory, name="=1+1", lat=-12.5)

    [row] = export_rows(admin_client, "customers")

    assert (row["name"], row["lat"]) == ("'=1+1", "-12.5")


def test_xlsx_holds_a_formula_as_text_and_a_price_as_a_number(admin_client, session):
    factories.create_item(session, name="=1+1")

    row = read_first_sheet(download_export(admin_client, "items", format="xlsx"))[1]

    assert (row[1], row[5]) == ("=1+1", 120.5)


@settings(derandomize=True, database=None, deadline=None)
@given(st.text("'=+-@a", max_size=4))
def test_unescape_reverses_both_escapes(text):
    assert unescape_text(escape_csv_text(text)) == unescape_text(escape_xlsx_text(text)) == text


def test_head_exports_only_the_customers_of_the_team(
    head_client, executive, customer, session, other_territory
):
    factories.create_customer(session, other_territory)

    assert [row["code"] for row in export_rows(head_client, "customers")] == [customer.code]


def test_executive_cannot_export(executive_client):
    assert executive_client.get("/exports/customers").status_code == 403
