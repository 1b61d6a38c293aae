"""Schemathesis over every operation. FUZZ_EXAMPLE_COUNT and FUZZ_SEED give a longer run."""

import datetime as dt
import json
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from beatbook.wire import MAX_YEAR, MIN_YEAR
from tests.guards.access_matrix import ACCESS_MATRIX, OPENAPI, find_operation, get_permitted_client
from tests.guards.valid_requests import build_body

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 8))
SEED = int(os.environ.get("FUZZ_SEED", 1))

# Maps a field to the attribute of `company` that holds a real value for it.
REAL_VALUE_NAMES = {
    "customerId": "customer",
    "customerIds": "customer",
    "itemId": "item",
    "parentId": "territory",
    "pdfUrl": "pdf_url",
    "photoUrls": "photo_url",
    "recordId": "visit",
    "refreshToken": "refresh_token",
    "seIds": "owner",
    "sessionId": "duty_session",
    "stopId": "stop",
    "subCategoryId": "category",
    "successorId": "other_head",
    "supervisorId": "head",
    "territoryId": "territory",
    "territoryIds": "territory",
    "userId": "owner",
    "visitId": "unfinished_visit",
}

# Most generated dates would be outside the accepted years, and so never reach a service.
_times = st.datetimes(
    dt.datetime.fromisoformat(f"{MIN_YEAR}-01-01"),
    dt.datetime.fromisoformat(f"{MAX_YEAR}-12-31T23:59:59"),
    timezones=st.integers(-1439, 1439).map(
        lambda minutes: dt.timezone(dt.timedelta(minutes=minutes))
    ),
)
schemathesis.openapi.format("date-time", _times.map(dt.datetime.isoformat))
schemathesis.openapi.format("date", _times.map(lambda time: time.date().isoformat()))

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
REQUEST_BY_OPERATION = {
    find_operation(each): each for each in ACCESS_MATRIX if find_operation(each)
}


def insert_real_values(company, value, name=None):
    if isinstance(value, dict):
        return {key: insert_real_values(company, child, key) for key, child in value.items()}
    if isinstance(value, list):
        return [insert_real_values(company, child, name) for child in value]
    if isinstance(value, str) and name in REAL_VALUE_NAMES:
        return str(getattr(company, REAL_VALUE_NAMES[name]))
    return "120.50" if name == "unitPrice" else value


def mix_with_valid_body(body, valid_body, random):
    """Takes some fields from `body`: rules that span fields refuse most fully generated ones."""
    if not isinstance(body, dict) or valid_body is None:
        return body
    return valid_body | {name: value for name, value in body.items() if random.random() < 0.5}


def build_arguments(case, client):
    """Converts `case` for `client`, which supplies the Authorization header itself."""
    arguments = case.as_transport_kwargs(base_url=str(client.base_url))
    arguments["headers"] = {
        name: value.encode()
        for name, value in arguments["headers"].items()
        if name.lower() in ("content-type", "x-client-time")
    }
    if isinstance(arguments.get("data"), bytes | str):
        arguments["content"] = arguments.pop("data")
    if "json" in arguments:
        # json.dumps writes lone surrogates, which the client's own encoder refuses.
        arguments["content"] = json.dumps(arguments.pop("json"))
    del arguments["cookies"]
    return arguments


@pytest.mark.parametrize(("method", "path"), REQUEST_BY_OPERATION)
def test_no_server_error(company, method, path):
    request, operation = REQUEST_BY_OPERATION[method, path], SCHEMA[path][method]
    client = get_permitted_client(company, request)
    real_path = request.format_map(vars(company)).split()[1].partition("?")[0]

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        # Earlier examples change the database, so a failure cannot be replayed for shrinking.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        case=st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode),
        has_real_values=st.sampled_from([True, True, True, False]),
        random=st.randoms(use_true_random=True),
    )
    def check_case(case, has_real_values, random):
        if has_real_values:
            body = insert_real_values(company, case.body)
            case.body = mix_with_valid_body(body, build_body(company, request), random)
            case.query = insert_real_values(company, case.query)
        arguments = build_arguments(case, client)
        if has_real_values:
            arguments["url"] = real_path

        response = client.request(**arguments)

        assert not response.is_server_error, response.text
        assert response.headers["X-Api-Name"] == "beatbook"

    check_case()
