"""Replaces one value at a time in each valid request."""

import base64
import json
import math
import re
from copy import deepcopy
from functools import reduce
from operator import getitem
from urllib.parse import parse_qsl, urlsplit

import pytest

from tests.guards.access_matrix import ACCESS_MATRIX, OPENAPI, find_operation, get_permitted_client
from tests.guards.valid_requests import build_body, build_request

BAD_TEXTS = ["a\x00b", "\ud800", "x" * 2001]
BAD_NUMBERS = [math.nan, math.inf, -math.inf, 10**400]
OUT_OF_RANGE_NUMBERS = [1e300, 2**63, -(2**63)]
BAD_AMOUNTS = ["NaN", "Infinity", "-0.01", "0.001", "1e400", "9" * 400]
BAD_DATES = ["0001-01-01", "9999-12-31", "2027-02-30"]
BAD_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-01T10:00:00"]
BAD_CURSORS = [
    "?",
    "é",
    *(
        base64.urlsafe_b64encode(content).decode()
        for content in (
            b"[]",
            b"\xff",
            b'["\\u0000", "00000000-0000-0000-0000-000000000000"]',
            b'["2027-01-01", "0001-01-01T00:00:00+23:59", "00000000-0000-0000-0000-000000000000"]',
        )
    ),
]


def get_operation(request):
    method, path = find_operation(request)
    return OPENAPI["paths"][path][method.lower()]


def list_query_names(request):
    parameters = get_operation(request).get("parameters", [])
    # A damaged `since` gives a full sync by design.
    return [
        each["name"] for each in parameters if each["in"] == "query" and each["name"] != "since"
    ]


def has_json_body(request):
    return "application/json" in get_operation(request).get("requestBody", {}).get("content", {})


# One request per operation.
REQUESTS = list(
    {find_operation(each): each for each in ACCESS_MATRIX if find_operation(each)}.values()
)


def list_leaves(value, path=()):
    if isinstance(value, dict | list):
        children = value.items() if isinstance(value, dict) else enumerate(value)
        return [leaf for key, child in children for leaf in list_leaves(child, (*path, key))]
    return [(path, value)]


def list_bad_values(path, valid_value):
    if path == ("password",):
        return BAD_TEXTS[1:]  # Only its hash is stored, so a password may contain NUL.
    if not isinstance(valid_value, str):
        # An implausible ping is stored, so that it cannot fail its batch.
        return BAD_NUMBERS if path[0] == "pings" else BAD_NUMBERS + OUT_OF_RANGE_NUMBERS
    if re.fullmatch(r"\d+\.\d\d", valid_value):
        return BAD_AMOUNTS + BAD_NUMBERS
    if re.fullmatch(r"\d{4}-\d\d-\d\d", valid_value):
        return BAD_DATES
    return BAD_TIMES if re.match(r"\d{4}-\d\d-\d\dT", valid_value) else BAD_TEXTS


def list_bad_query_values(name):
    values = {"cursor": BAD_CURSORS, "limit": [0, 10**30], "month": ["0000-00", "9999-12"]}
    values |= dict.fromkeys(("date", "from", "to"), BAD_DATES)
    return ["a\x00b", "x" * 2001, *values.get(name, [])]


def send_with_value(company, request, path, value):
    arguments = build_request(company, request)
    body = deepcopy(arguments.pop("json"))
    reduce(getitem, path[:-1], body)[path[-1]] = value
    # json.dumps writes NaN and lone surrogates, which the client's own encoder refuses.
    return get_permitted_client(company, request).request(
        **arguments, content=json.dumps(body), headers={"Content-Type": "application/json"}
    )


def send_with_query_value(company, request, name, value):
    arguments = build_request(company, request)
    params = dict(parse_qsl(urlsplit(arguments["url"]).query)) | {name: value}
    return get_permitted_client(company, request).request(**arguments, params=params)


@pytest.mark.parametrize("request_line", list(filter(has_json_body, REQUESTS)))
def test_bad_body_value_is_refused(company, request_line):
    unexpected = [
        (path, ascii(value)[:40], status_code)
        for path, valid_value in list_leaves(build_body(company, request_line))
        for value in list_bad_values(path, valid_value)
        if (status_code := send_with_value(company, request_line, path, value).status_code) != 422
    ]

    assert unexpected == []


@pytest.mark.parametrize("request_line", list(filter(list_query_names, REQUESTS)))
def test_bad_query_value_is_refused(company, request_line):
    unexpected = [
        (name, ascii(value)[:40], response.status_code)
        for name in list_query_names(request_line)
        for value in list_bad_query_values(name)
        if (response := send_with_query_value(company, request_line, name, value)).status_code
        != 422
    ]

    assert unexpected == []


@pytest.mark.parametrize(
    ("price", "expected"),
    [("-0.00", "0.00"), ("0e-99999", "0.00"), ("9.5" + "0" * 20_000, "9.50")],
    ids=["negative zero", "small exponent", "trailing zeros"],
)
def test_unusual_spelling_of_a_price_is_normalised(company, price, expected):
    response = send_with_value(company, "POST /items", ("price",), price)

    assert response.json()["price"] == expected


@pytest.mark.parametrize(
    "content", [b"[" * 100_000, b'{"pings": ' + b"9" * 100_000 + b"}", b"\xff"], ids=len
)
def test_unreadable_json_is_refused(executive_client, content):
    headers = {"Content-Type": "application/json"}

    assert executive_client.post("/pings", content=content, headers=headers).is_client_error


@pytest.mark.parametrize("token", [b"\xff\xfe", b"..", b"e30.e30.", b"W10.W10.W10"])
def test_malformed_token_is_refused(anonymous_client, token):
    response = anonymous_client.get("/sync", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


def test_time_that_leaves_the_accepted_years_in_utc_is_refused(company):
    start_at = "2099-12-31T23:00:00-05:00"

    response = send_with_value(company, "POST /duty-sessions", ("startAt",), start_at)

    assert list(response.json()["fields"]) == ["startAt"]
