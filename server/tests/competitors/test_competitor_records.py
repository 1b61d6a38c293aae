from uuid import uuid4

import pytest

from tests.uploads import upload_photo


def post_record(client, **fields):
    body = {
        "id": str(uuid4()),
        "brand": "Zest",
        "product": "Tea 250 g",
        "photoUrls": [upload_photo(client)],
        "createdAt": "2027-01-05T10:00:00+05:30",
    }
    return client.post("/competitor-records", json=body | fields)


def test_record_needs_no_customer_price_or_scheme(executive_client):
    record = post_record(executive_client, customerId=None, price=None, scheme=None).json()

    assert (record["customerName"], record["price"], record["scheme"]) == (None, None, None)


def test_record_returns_price_with_two_decimals(executive_client):
    assert post_record(executive_client, price="120.5").json()["price"] == "120.50"


@pytest.mark.parametrize(("field", "value"), [("price", "-1"), ("brand", " "), ("photoUrls", [])])
def test_record_refuses_invalid_field(executive_client, field, value):
    response = post_record(executive_client, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_record_refuses_customer_of_another_territory(other_executive_client, customer):
    assert post_record(other_executive_client, customerId=str(customer.id)).status_code == 404
