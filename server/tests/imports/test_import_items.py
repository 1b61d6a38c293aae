import pytest

from tests.spreadsheets import (
    ITEM_HEADER,
    build_workbook,
    export_rows,
    get_problems,
    import_file,
    pick_columns,
)


def import_price(client, price):
    return import_file(client, "items", f'{ITEM_HEADER}T1,Tea,Drinks,Hot,box,"{price}"\n')


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("₹1,20,000.50", "120000.50"),
        ("Rs. 1,200/-", "1200.00"),
        ("120,000.5 INR", "120000.50"),
        ("1.234,50", "1234.50"),
        ("1\u202f234,5", "1234.50"),
        ("1'234.50", "1234.50"),
        ("12,5", "12.50"),
        ("1,20,000", "120000.00"),
        ("0.500", "0.50"),
        ("\uff11\uff12\uff0e\uff15", "12.50"),
        ("१२३", "123.00"),
    ],
)
def test_price_is_read_as_written(admin_client, text, expected_price):
    import_price(admin_client, text)

    assert export_rows(admin_client, "items")[0]["price"] == expected_price


@pytest.mark.parametrize(
    ("text", "code"),
    [
        ("1,234", "ambiguous_number"),
        ("1.200", "ambiguous_number"),
        ("₹1.200", "ambiguous_number"),
        ("1,2,3", "not_a_number"),
        ("1.234.50", "not_a_number"),
        ("1.20E+05", "rounded_number"),
        ("$12", "not_a_number"),
        ("12.3456", "too_many_decimals"),
        ("-5", "out_of_range"),
        ("1,00,00,000", "out_of_range"),
    ],
)
def test_price_is_refused(admin_client, text, code):
    assert get_problems(import_price(admin_client, text)) == [(2, "price", code)]


def test_sub_category_name_is_matched_within_its_category(admin_client):
    rows = "1,A,Drinks,Other,box,1\n2,B,Snacks,Other,box,1\n3,C,drinks,other,box,1\n"

    result = import_file(admin_client, "items", ITEM_HEADER + rows)

    assert result["newGroups"] == ["Drinks", "Drinks / Other", "Snacks", "Snacks / Other"]


def test_sub_category_column_alone_keeps_the_category(admin_client):
    import_price(admin_client, "10")

    import_file(admin_client, "items", "code,sub_category\nT1,Iced\n")

    rows = export_rows(admin_client, "items")
    assert pick_columns(rows, "category", "sub_category", "price") == [("Drinks", "Iced", "10.00")]


def test_calculated_price_drops_binary_rounding_noise(admin_client, item):
    workbook = build_workbook({"Prices": [["Code", "Price (₹)"], [item.code, 1.1 * 110]]})

    import_file(admin_client, "items", workbook)

    assert export_rows(admin_client, "items")[0]["price"] == "121.00"
