import pytest
from sqlalchemy import func, select

from beatbook.customers.models import Customer, CustomerPinChange, Territory
from tests import factories
from tests.spreadsheets import (
    CUSTOMER_HEADER,
    export_rows,
    get_counts,
    get_problems,
    import_file,
    pick_columns,
    read_first_sheet,
)

VALID_ROW = "007,Sri Stores,Retailer,North,09876543210,MG Road,12.9716,77.5946\n"


def import_rows(client, *rows, **params):
    return import_file(client, "customers", CUSTOMER_HEADER + "".join(rows), **params)


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def test_import_creates_a_customer_with_every_value(admin_client):
    import_rows(admin_client, VALID_ROW)

    [row] = export_rows(admin_client, "customers")
    assert ",".join(row.values()) == VALID_ROW.strip()


def test_import_creates_only_the_missing_territories(admin_client, territory):
    result = import_rows(
        admin_client, "1,A,Dealer,NORTH\n", "2,B,Dealer,Old  Town\n", "3,C,Dealer,old town.\n"
    )

    assert result["newGroups"] == ["Old  Town"]
    territories = [row["territory"] for row in export_rows(admin_client, "customers")]
    assert territories == ["North", "Old  Town", "Old  Town"]


def test_decomposed_accents_are_not_a_change(admin_client):
    import_rows(admin_client, "1,Caf\u00e9,Dealer,North\n")

    result = import_rows(admin_client, "1,Cafe\u0301,Dealer,North\n")

    assert get_counts(result) == (0, 0, 1)


def test_import_updates_by_code_in_any_case_and_keeps_absent_columns(
    admin_client, session, territory
):
    customer = factories.create_customer(session, territory, code="AB1", phone="123", active=False)

    import_file(admin_client, "customers", "code,name\nab1,Renamed\n")

    session.refresh(customer)
    assert (customer.code, customer.name, customer.phone) == ("AB1", "Renamed", "123")
    assert (customer.lat, customer.active) == (factories.PIN_LAT, False)


def test_update_changes_different_columns_in_each_row(admin_client):
    import_rows(admin_client, "1,A,Dealer,North,11\n", "2,B,Dealer,North,22\n")

    import_rows(admin_client, "1,A,Dealer,North,\n", "2,New,Retailer,North,22\n")

    rows = pick_columns(export_rows(admin_client, "customers"), "name", "type", "phone")
    assert rows == [("A", "Dealer", ""), ("New", "Retailer", "22")]


def test_dry_run_lists_the_changes_and_saves_nothing(admin_client, session, territory):
    factories.create_customer(session, territory, code="A", name="Old")

    content = "code,name,type,territory,owner\nA,New,Retailer,North,x\nB,Shop,Dealer,East,y\n"
    result = import_file(admin_client, "customers", content, dryRun=True)

    assert (result["status"], result["ignoredColumns"]) == ("PREVIEW", ["owner"])
    assert result["created"] == [{"row": 3, "code": "B", "name": "Shop", "changes": []}]
    assert result["updated"][0]["changes"] == [
        {"column": "name", "previousValue": "Old", "value": "New"}
    ]
    assert (count_rows(session, Customer), count_rows(session, Territory)) == (1, 1)


def test_one_invalid_row_stops_every_row(admin_client, session):
    result = import_rows(admin_client, VALID_ROW, "2,Shop,Kiosk,East\n")

    assert result["status"] == "REJECTED"
    assert (count_rows(session, Customer), count_rows(session, Territory)) == (0, 0)


@pytest.mark.parametrize(
    ("row", "column", "code"),
    [
        (",Shop,Dealer,North", "code", "value_required"),
        ("007,Shop,Dealer,North", "code", "duplicate_code"),
        (f"2,{'x' * 201},Dealer,North", "name", "too_long"),
        ("2,a\0b,Dealer,North", "name", "invalid_value"),
        ("2,???? ????,Dealer,North", "name", "lost_characters"),
        ("2,Shop,Dealer,#N/A", "territory", "formula_error"),
        ("2,Shop,Kiosk,North", "type", "unknown_choice"),
        ("2,Shop,Dealer,North,9.19877E+11", "phone", "rounded_number"),
        ("2,Shop,Dealer,North,,,91,77", "lat", "out_of_range"),
        ("2,Shop,Dealer,North,,,NaN,77", "lat", "not_a_number"),
        ("2,Shop,Dealer,North,,,12.9,", "lng", "incomplete_pin"),
        ("2,Shop,Dealer,North,,,12,9,77,5", None, "extra_cell"),
        ('2,"Shop,Dealer,North', None, "malformed_csv"),
    ],
)
def test_problem_names_its_row_column_and_cause(admin_client, row, column, code):
    assert get_problems(import_rows(admin_client, VALID_ROW, "\n", row)) == [(4, column, code)]


def test_absent_required_column_is_reported_once(admin_client):
    result = import_file(admin_client, "customers", "code,name,type\n1,A,Dealer\n2,B,Dealer\n")

    assert get_problems(result) == [(2, "territory", "column_required")]


def test_code_that_lost_its_leading_zeros_is_refused(admin_client):
    import_rows(admin_client, VALID_ROW)

    result = import_rows(admin_client, VALID_ROW.removeprefix("00"))

    assert get_problems(result) == [(2, "code", "lost_zeros")]


def test_shared_territory_name_is_refused_unless_the_customer_is_in_one(
    admin_client, session, customer
):
    factories.create_territory(session, name="North")

    content = f"code,name,type,territory\n{customer.code},A,Dealer,North\nNEW,B,Dealer,North\n"
    result = import_file(admin_client, "customers", content)

    assert get_problems(result) == [(3, "territory", "ambiguous_name")]


def test_empty_coordinates_keep_a_pin_from_the_field(admin_client, session, territory):
    factories.create_customer(session, territory, code="A", is_pin_from_field=True)

    assert get_counts(import_file(admin_client, "customers", "code,lat,lng\nA,,\n")) == (0, 0, 1)


def test_moved_pin_is_recorded_and_no_longer_from_the_field(admin_client, session, territory):
    customer = factories.create_customer(session, territory, code="A", is_pin_from_field=True)

    import_file(admin_client, "customers", "code,lat\nA,13.5\n")

    session.refresh(customer)
    assert (customer.lat, customer.lng, customer.is_pin_from_field) == (
        13.5,
        factories.PIN_LNG,
        False,
    )
    assert count_rows(session, CustomerPinChange) == 1


def test_statement_count_does_not_grow_with_the_rows(admin_client, executed_statements):
    def count_statements(indexes):
        executed_statements.clear()
        import_rows(admin_client, *(f"C{index},Shop,Dealer,T{index}\n" for index in indexes))
        return len(executed_statements)

    assert count_statements(range(2)) == count_statements(range(2, 500))


def test_template_has_the_columns(admin_client):
    template = admin_client.get("/imports/customers/template").content

    assert read_first_sheet(template) == [CUSTOMER_HEADER.strip().split(",")]


def test_head_cannot_import(head_client):
    response = head_client.post("/imports/customers", files={"file": ("file", b"code,name")})

    assert response.status_code == 403
