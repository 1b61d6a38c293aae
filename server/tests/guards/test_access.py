import pytest
from starlette.websockets import WebSocketDisconnect

from beatbook.database import get_engine
from beatbook.models import metadata
from beatbook.team import live_socket
from tests.guards.access_matrix import ACCESS_MATRIX, OPERATIONS, find_operation
from tests.guards.company import PRIVATE_TEXT, has_owner_data
from tests.guards.valid_requests import build_request

STATUS_BY_CLOSE_REASON = {"invalid_token": "401", "disabled": "403", "forbidden": "403"}
SELECT_ALL_ROWS = " UNION ALL ".join(f"SELECT t::text FROM {name} AS t" for name in metadata.tables)


def dump_database():
    with get_engine().connect() as connection:
        return sorted(connection.exec_driver_sql(SELECT_ALL_ROWS).scalars())


def classify_reply(company, text):
    return "DATA" if has_owner_data(company, text) else "OK"


def get_socket_outcome(company, client, url):
    with client.websocket_connect(url) as socket:
        try:
            return classify_reply(company, socket.receive_text())
        except WebSocketDisconnect as close:
            return STATUS_BY_CLOSE_REASON[close.reason]


def get_outcome(company, actor, request):
    client, arguments = company.clients[actor], build_request(company, request)
    if arguments["method"] == "WEBSOCKET":
        return get_socket_outcome(company, client, arguments["url"])
    response = client.request(**arguments)
    if response.is_success:
        return classify_reply(company, response.text)
    # An error repeats the IDs of its request, so only text counts as a leak.
    assert PRIVATE_TEXT not in response.text
    return str(response.status_code)


def test_every_operation_has_a_row():
    assert set(OPERATIONS) - set(map(find_operation, ACCESS_MATRIX)) == set()


@pytest.mark.parametrize(("request_line", "expected"), ACCESS_MATRIX.items(), ids=ACCESS_MATRIX)
def test_access(company, monkeypatch, request_line, expected):
    monkeypatch.setattr(live_socket, "AUTHENTICATION_TIMEOUT_S", 0.02)
    refused_actors = [actor for actor, outcome in expected.items() if outcome.isdigit()]
    permitted_actors = [actor for actor in expected if actor not in refused_actors]
    rows_before = dump_database()

    outcomes = {actor: get_outcome(company, actor, request_line) for actor in refused_actors}
    rows_after_refusals = dump_database()
    outcomes |= {actor: get_outcome(company, actor, request_line) for actor in permitted_actors}

    assert outcomes == expected
    assert rows_after_refusals == rows_before


@pytest.mark.parametrize(
    ("url", "field"),
    [
        ("/leave/approvals/count", "pendingCount"),
        ("/attention/summary", "totalCount"),
        ("/customers?search=private", "totalCount"),
    ],
)
def test_count_excludes_another_team(company, url, field):
    assert company.clients["head"].get(url).json()[field] > 0
    assert company.clients["other_head"].get(url).json()[field] == 0


def test_former_head_reads_nothing_of_a_user_who_moved(company):
    move = {"supervisorId": str(company.other_head)}
    company.clients["admin"].patch(f"/users/{company.owner}", json=move)
    # The head stays the author of the coaching call, which /sync also carries.
    reads = {
        request: outcomes["other_head"]
        for request, outcomes in ACCESS_MATRIX.items()
        if request.startswith("GET") and "coaching" not in request and request != "GET /sync"
    }

    assert {request: get_outcome(company, "head", request) for request in reads} == reads


def test_refresh_token_is_not_an_access_token(company):
    headers = {"Authorization": f"Bearer {company.refresh_token}"}

    assert company.clients["anonymous"].get("/sync", headers=headers).status_code == 401
