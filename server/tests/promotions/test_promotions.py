from uuid import uuid4

import pytest


def post_promotion(client, **fields):
    body = {
        "id": str(uuid4()),
        "type": "RETAILER_MEET",
        "date": "2027-01-05",
        "place": "Town hall",
        "attendees": 12,
        "createdAt": "2027-01-05T10:00:00+05:30",
    }
    return client.post("/promotions", json=body | fields)


def test_promotion_needs_no_photo(executive_client):
    assert post_promotion(executive_client).json()["photoUrls"] == []


def test_promotion_keeps_earlier_activity_date(executive_client):
    assert post_promotion(executive_client, date="2027-01-02").json()["date"] == "2027-01-02"


@pytest.mark.parametrize(
    ("field", "value"), [("date", "2027-01-06"), ("attendees", -1), ("attendees", 10_000)]
)
def test_promotion_refuses_invalid_field(executive_client, field, value):
    response = post_promotion(executive_client, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
