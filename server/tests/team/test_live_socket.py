import pytest
from starlette.websockets import WebSocketDisconnect

from beatbook.auth.service import create_login
from beatbook.company_time import get_current_time
from beatbook.database import get_autocommit_engine
from beatbook.team import feed, live_socket
from beatbook.users.models import Role
from tests import factories


@pytest.fixture(autouse=True)
def shorten_poll_interval(monkeypatch):
    monkeypatch.setattr(live_socket, "POLL_INTERVAL_S", 0.02)


@pytest.fixture
def head_token(session, head):
    access_token = create_login(session, head).access_token
    session.commit()
    return access_token


def receive_close(socket):
    with pytest.raises(WebSocketDisconnect) as close:
        socket.receive_json()
    return close.value.code, close.value.reason


def test_socket_pushes_new_position(session, head_client, executive):
    duty_session = factories.create_duty_session(session, executive)
    with head_client.websocket_connect("/team/live") as socket:
        assert socket.receive_json()["members"][0]["lat"] is None

        factories.create_ping(session, duty_session, get_current_time(), lat=12.98)

        assert socket.receive_json()["members"][0]["lat"] == 12.98


def test_socket_takes_token_from_first_message(anonymous_client, head_token, executive):
    with anonymous_client.websocket_connect("/team/live") as socket:
        socket.send_json({"accessToken": head_token})

        assert socket.receive_json()["roster"][0]["name"] == "Esha"


@pytest.mark.parametrize("message", ["not json", "[]", '{"accessToken": "wrong"}'])
def test_socket_closes_on_invalid_first_message(anonymous_client, message):
    with anonymous_client.websocket_connect("/team/live") as socket:
        socket.send_text(message)

        assert receive_close(socket) == (1008, "invalid_token")


def test_socket_closes_when_no_token_arrives(anonymous_client, monkeypatch):
    monkeypatch.setattr(live_socket, "AUTHENTICATION_TIMEOUT_S", 0.02)
    with anonymous_client.websocket_connect("/team/live") as socket:
        assert receive_close(socket) == (1008, "invalid_token")


def test_socket_refuses_executive(executive_client):
    with executive_client.websocket_connect("/team/live") as socket:
        assert receive_close(socket) == (1008, "forbidden")


def test_socket_closes_when_token_expires(override_settings, create_client, head):
    override_settings(ACCESS_TOKEN_LIFETIME_SECONDS=4)
    with create_client(head).websocket_connect("/team/live") as socket:
        socket.receive_json()

        assert receive_close(socket) == (1008, "invalid_token")


@pytest.mark.parametrize(
    ("column", "value", "expected_reason"),
    [("active", False, "disabled"), ("role", Role.SE, "forbidden")],
)
def test_socket_closes_when_user_loses_access(
    session, head, head_client, column, value, expected_reason
):
    with head_client.websocket_connect("/team/live") as socket:
        socket.receive_json()

        setattr(head, column, value)
        session.commit()

        assert receive_close(socket) == (1008, expected_reason)


def test_socket_drops_user_who_moves_to_another_team(session, head_client, executive, other_head):
    with head_client.websocket_connect("/team/live") as socket:
        socket.receive_json()

        executive.supervisor_id = other_head.id
        session.commit()

        assert socket.receive_json()["roster"] == []


def test_unchanged_poll_sends_nothing_and_skips_figures(head_token, executive, executed_statements):
    live_feed = feed.LiveFeed(head_token)
    live_feed.poll_message()
    executed_statements.clear()

    assert live_feed.poll_message() is None
    assert not any("orders" in statement for statement in executed_statements)


def test_poll_releases_its_connection(head_token):
    feed.LiveFeed(head_token).poll_message()

    assert get_autocommit_engine().pool.checkedout() == 0


def test_poll_sends_new_order_after_refresh_interval(
    session, monkeypatch, head_token, executive, customer, item
):
    monkeypatch.setattr(feed, "FIGURES_REFRESH_INTERVAL_S", 0)
    duty_session = factories.create_duty_session(session, executive)
    visit = factories.create_visit(session, duty_session, customer, check_out_at=None)
    live_feed = feed.LiveFeed(head_token)
    live_feed.poll_message()

    factories.create_order(session, visit, [(item, 3)])

    assert '"orderValue":"361.50"' in live_feed.poll_message()
