import base64
import json

import pytest
from fastapi.testclient import TestClient

from beatbook.middleware import MAX_BODY_BYTES
from tests.field_writes import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(("path", "status_code"), [("/health", 200), ("/sync", 401), ("/x", 404)])
def test_response_names_the_api(anonymous_client, path, status_code):
    response = anonymous_client.get(path)

    assert (response.status_code, response.headers["X-Api-Name"]) == (status_code, "beatbook")


def test_unhandled_error_has_the_error_format_and_names_the_api(app, session, monkeypatch):
    monkeypatch.setattr("beatbook.health.router.get_current_time", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/health")

    assert get_error(response) == (500, "internal_error")
    assert response.headers["X-Api-Name"] == "beatbook"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(anonymous_client, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = anonymous_client.post(
        "/auth/login", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("field", "value"), [("identifier", "a\x00b"), ("identifier", "\ud800"), ("password", "\ud800")]
)
def test_unstorable_text_is_refused_by_field(anonymous_client, field, value):
    body = json.dumps({"identifier": "SE1", "password": "password", field: value})

    response = anonymous_client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize(
    "params",
    [
        {"cursor": "?"},
        {"cursor": base64.urlsafe_b64encode(b'["2027-01-01", 5]').decode()},
        {"limit": 201},
        {"from": "9999-12-31"},
    ],
)
def test_invalid_list_parameter_is_refused_by_field(executive_client, params):
    response = executive_client.get("/orders", params=params)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fields"]) == list(params)


def test_reply_forbids_http_caching(executive_client):
    response = executive_client.get("/sync")

    assert response.headers["cache-control"] == "private, no-store"
