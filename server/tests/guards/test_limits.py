"""The limits that docs/api.md states: the last value passes, and the next one is refused."""

import pytest

from beatbook.company_time import ONE_DAY
from tests.field_writes import get_error
from tests.guards.access_matrix import get_permitted_client
from tests.guards.valid_requests import build_request

MEBIBYTE = 1024 * 1024


def send_with_fields(company, request, fields):
    arguments = build_request(company, request)
    arguments["json"] |= fields
    return get_permitted_client(company, request).request(**arguments)


@pytest.mark.parametrize(
    ("request_line", "field", "max_length"),
    [
        ("POST /pings", "pings", 500),
        ("POST /orders", "lines", 200),
        ("POST /orders", "remarks", 500),
        ("POST /reports", "notes", 2000),
        ("POST /visits/{unfinished_visit}/check-out", "discussion", 2000),
        ("POST /leave", "reason", 500),
        ("POST /auth/password", "newPassword", 128),
    ],
)
def test_length_limit(company, request_line, field, max_length):
    element = build_request(company, request_line)["json"][field][:1]

    refused = send_with_fields(company, request_line, {field: element * (max_length + 1)})
    accepted = send_with_fields(company, request_line, {field: element * max_length})

    assert list(refused.json()["fields"]) == [field]
    assert accepted.status_code == 200


@pytest.mark.parametrize(
    ("request_line", "field", "max_length"),
    [
        ("PUT /plans", "customerIds", 100),
        ("PUT /targets/batch", "targets", 2000),
        ("POST /coaching-calls", "seIds", 50),
        ("POST /feedback", "photoUrls", 3),
    ],
)
def test_list_of_distinct_values_has_a_limit(company, request_line, field, max_length):
    values = build_request(company, request_line)["json"][field] * (max_length + 1)

    response = send_with_fields(company, request_line, {field: values})

    assert f"at most {max_length} items" in response.json()["fields"][field]


@pytest.mark.parametrize(
    ("path", "max_day_count"),
    [
        ("/performance", 31),
        ("/team/performance", 31),
        ("/exports/orders", 93),
        ("/exports/visits", 93),
    ],
)
def test_date_range_limit(company, path, max_day_count):
    def get_status(day_count):
        params = {"from": company.tomorrow - day_count * ONE_DAY, "to": company.today}
        return company.clients["head"].get(path, params=params).status_code

    assert list(map(get_status, [0, 1, max_day_count, max_day_count + 1])) == [422, 200, 200, 422]


def test_leave_covers_at_most_366_days(company):
    def get_status(day_count):
        end_date = str(company.today + day_count * ONE_DAY)
        return send_with_fields(company, "POST /leave", {"to": end_date}).status_code

    assert [get_status(367), get_status(366)] == [422, 200]


def test_largest_order_has_an_exact_total(company):
    company.clients["admin"].patch(f"/items/{company.item}", json={"price": "9999999.99"})
    line = {"itemId": str(company.item), "qty": 9999, "unitPrice": "9999999.99"}

    response = send_with_fields(company, "POST /orders", {"lines": [line] * 200})

    assert response.json()["total"] == "19997999980002.00"


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [("/pings", MEBIBYTE), ("/media", 21 * MEBIBYTE), ("/imports/items", 21 * MEBIBYTE)],
)
def test_declared_body_size_is_refused_before_the_body_arrives(admin_client, path, max_bytes):
    response = admin_client.post(path, headers={"Content-Length": str(max_bytes + 1)})

    assert get_error(response) == (413, "payload_too_large")
