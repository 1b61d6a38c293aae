import datetime as dt
import json
from decimal import Decimal
from functools import partial
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import text

from beatbook.company_time import get_current_time
from tests import factories
from tests.field_writes import (
    build_line,
    check_out,
    end_duty,
    get_error,
    place_order,
    run_concurrently,
)

MINUTE = dt.timedelta(minutes=1)
TOTAL_VECTORS = json.loads(
    (Path(__file__).parents[3] / "test/vectors/orderTotals.json").read_text()
)


@pytest.fixture
def place_lines(executive_client, visit, noon):
    return partial(place_order, executive_client, visit.id, placed_at=noon - MINUTE)


@pytest.fixture
def failing_order_commits(session):
    session.execute(
        text(
            "CREATE FUNCTION refuse_commit() RETURNS trigger LANGUAGE plpgsql"
            " AS $$ BEGIN RAISE 'refused at 12.97,77.59'; END $$;"
            " CREATE CONSTRAINT TRIGGER refuse_commit AFTER INSERT ON orders"
            " INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refuse_commit()"
        )
    )
    session.commit()
    yield
    session.execute(text("DROP FUNCTION refuse_commit CASCADE"))
    session.commit()


def list_orders(client):
    return client.get("/orders").json()["items"]


@pytest.mark.parametrize("vector", TOTAL_VECTORS, ids=lambda vector: vector["name"])
def test_total_matches_the_shared_vector(session, place_lines, vector):
    lines = [
        {"itemId": factories.create_item(session, price=Decimal(line["unitPrice"])).id, **line}
        for line in vector["lines"]
    ]

    assert place_lines(lines).json()["total"] == vector["total"]


def test_replay_returns_the_order_as_sold(session, place_lines, item):
    client_id = uuid4()
    order = place_lines([build_line(item)], clientId=client_id, remarks="Deliver by noon").json()
    item.name = "Renamed"
    session.commit()

    replayed = place_lines([build_line(item)], clientId=client_id, remarks="Deliver by noon").json()

    assert replayed == order
    assert (order["id"], order["status"]) == (str(client_id), "PLACED")


def test_same_client_id_with_another_quantity_is_a_conflict(executive_client, place_lines, item):
    client_id = uuid4()
    place_lines([build_line(item, qty=3)], clientId=client_id)

    response = place_lines([build_line(item, qty=5)], clientId=client_id)

    assert get_error(response) == (409, "id_conflict")
    assert [order["lines"][0]["qty"] for order in list_orders(executive_client)] == [3]


def test_concurrent_duplicates_store_one_order(executive_client, place_lines, item):
    send_order = partial(place_lines, [build_line(item)], clientId=uuid4())

    responses = run_concurrently(*[send_order] * 6)

    assert [response.json() for response in responses] == list_orders(executive_client) * 6


def test_order_placed_before_a_price_change_keeps_its_price(session, place_lines, item):
    item.price = Decimal("130.00")
    session.commit()

    order = place_lines([build_line(item, qty=3, unit_price="120.50")]).json()

    assert (order["total"], order["flags"]) == ("361.50", [])


def test_previous_price_after_a_change_is_flagged(session, place_lines, item):
    item.price = Decimal("130.00")
    session.commit()

    order = place_lines([build_line(item, unit_price="120.50")], placed_at=get_current_time())

    assert order.json()["flags"] == ["PRICE_MISMATCH"]


def test_price_that_the_item_never_had_is_refused(place_lines, item):
    assert get_error(place_lines([build_line(item, unit_price="1.00")])) == (422, "unknown_price")


def test_unknown_item_is_refused(place_lines, item):
    assert get_error(place_lines([build_line(item) | {"itemId": uuid4()}])) == (422, "unknown_item")


def test_changes_unknown_to_the_phone_are_flagged(
    session, place_lines, item, customer, other_territory
):
    item.active = customer.active = False
    customer.territory_id = other_territory.id
    session.commit()

    flags = place_lines([build_line(item)]).json()["flags"]

    assert flags == ["CUSTOMER_INACTIVE", "CUSTOMER_REASSIGNED", "ITEM_INACTIVE"]


@pytest.mark.parametrize(
    "fields",
    [
        {"qty": 0},
        {"qty": 10_000},
        {"qty": 1.5},
        {"unitPrice": "120.505"},
        {"unitPrice": "NaN"},
        {"unitPrice": "1e999999999"},
    ],
)
def test_invalid_line_is_refused(place_lines, item, fields):
    assert get_error(place_lines([build_line(item) | fields])) == (422, "validation_failed")


@pytest.mark.parametrize(("line_count", "status_code"), [(0, 422), (200, 200), (201, 422)])
def test_order_has_1_to_200_lines(place_lines, item, line_count, status_code):
    assert place_lines([build_line(item)] * line_count).status_code == status_code


def test_order_after_own_check_out_is_refused(executive_client, visit, place_lines, item, noon):
    check_out(executive_client, visit.id, noon - 2 * MINUTE)

    assert get_error(place_lines([build_line(item)])) == (422, "order_after_check_out")


def test_order_after_the_end_of_duty_is_flagged(executive_client, visit, place_lines, item, noon):
    end_duty(executive_client, visit.session_id, noon - 2 * MINUTE)

    assert place_lines([build_line(item)]).json()["flags"] == ["TIMING_ANOMALY"]


def test_check_out_before_a_stored_order_flags_it(executive_client, visit, place_lines, item, noon):
    place_lines([build_line(item)])

    check_out(executive_client, visit.id, noon - 2 * MINUTE)

    assert list_orders(executive_client)[0]["flags"] == ["TIMING_ANOMALY"]


def test_late_check_out_after_an_order_clears_its_flag(
    executive_client, visit, place_lines, item, noon
):
    end_duty(executive_client, visit.session_id, noon - 2 * MINUTE)
    place_lines([build_line(item)])

    check_out(executive_client, visit.id, noon)

    assert list_orders(executive_client)[0]["flags"] == []


def test_order_in_another_users_visit_is_refused(head_client, visit, item, noon):
    response = place_order(head_client, visit.id, [build_line(item)], noon)

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("failing_order_commits")
def test_refused_commit_answers_500_and_logs_no_row_data(
    executive_client, place_lines, item, caplog
):
    response = place_lines([build_line(item)])

    assert (response.status_code, list_orders(executive_client)) == (500, [])
    assert "sqlstate=P0001" in caplog.text
    assert "12.97" not in caplog.text
