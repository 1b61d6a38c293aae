from uuid import UUID

import pytest

from beatbook.company_time import ONE_DAY, get_today
from tests import factories
from tests.clients import list_ids
from tests.field_writes import get_error, post_json


@pytest.fixture
def order(session, visit, item):
    return factories.create_order(session, visit, [(item, 3)])


def cancel_order(client, order, cancelled_at, reason="Wrong shop"):
    body = {"cancelledAt": cancelled_at, "reason": reason}
    return post_json(client, f"/orders/{order.id}/cancel", body)


def test_pages_cover_orders_with_equal_times_once(session, executive_client, visit, item):
    orders = [factories.create_order(session, visit, [(item, 1)]) for _ in range(3)]

    first = executive_client.get("/orders", params={"limit": 2}).json()
    second = executive_client.get("/orders", params={"cursor": first["nextCursor"]}).json()

    listed_ids = [order["id"] for order in first["items"] + second["items"]]
    assert listed_ids == [str(order.id) for order in reversed(orders)]
    assert second["nextCursor"] is None


def test_orders_with_equal_times_are_listed_by_number(session, executive_client, visit, item):
    orders = [
        factories.create_order(session, visit, [(item, 1)], id=UUID(int=id_value))
        for id_value in (2, 3, 1)
    ]

    assert list_ids(executive_client, "/orders") == [str(order.id) for order in reversed(orders)]


def test_date_filter_includes_both_ends(session, executive_client, visit, item, noon):
    orders = [
        factories.create_order(session, visit, [(item, 1)], noon - age * ONE_DAY)
        for age in range(4)
    ]
    date_range = {"from": get_today() - 2 * ONE_DAY, "to": get_today() - ONE_DAY}

    assert list_ids(executive_client, "/orders", **date_range) == [
        str(orders[1].id),
        str(orders[2].id),
    ]


def test_customer_filter_omits_other_customers(session, executive_client, order, territory):
    other_customer = factories.create_customer(session, territory)

    assert list_ids(executive_client, "/orders", customerId=order.customer_id) == [str(order.id)]
    assert list_ids(executive_client, "/orders", customerId=other_customer.id) == []


@pytest.mark.parametrize(
    ("client_name", "status_code"),
    [
        ("executive_client", 200),
        ("head_client", 200),
        ("admin_client", 200),
        ("other_executive_client", 404),
        ("other_head_client", 404),
    ],
)
def test_order_is_readable_within_scope_only(request, order, client_name, status_code):
    client = request.getfixturevalue(client_name)

    assert client.get(f"/orders/{order.id}").status_code == status_code
    assert client.get("/orders", params={"userId": order.user_id}).status_code == status_code
    assert list_ids(client, "/orders") == ([str(order.id)] if status_code == 200 else [])


def test_author_cancels_on_the_same_day(executive_client, order, noon):
    cancelled = cancel_order(executive_client, order, noon).json()

    assert (cancelled["status"], cancelled["cancelReason"]) == ("CANCELLED", "Wrong shop")


@pytest.mark.parametrize(
    ("client_name", "expected"),
    [
        ("executive_client", (403, "cancellation_window_closed")),
        ("head_client", (200, None)),
        ("admin_client", (200, None)),
        ("other_head_client", (404, "not_found")),
    ],
)
def test_only_head_or_admin_cancels_later(
    request, session, visit, item, noon, client_name, expected
):
    order = factories.create_order(session, visit, [(item, 3)], noon - ONE_DAY)

    assert get_error(cancel_order(request.getfixturevalue(client_name), order, noon)) == expected


def test_cancellation_is_replayable_but_not_changeable(executive_client, order, noon):
    cancelled = cancel_order(executive_client, order, noon).json()

    assert cancel_order(executive_client, order, noon).json() == cancelled
    assert get_error(cancel_order(executive_client, order, noon, "Other")) == (409, "id_conflict")


def test_second_users_cancellation_keeps_the_first(executive_client, head_client, order, noon):
    cancel_order(head_client, order, noon, "Credit limit")

    assert cancel_order(executive_client, order, noon).json()["cancelReason"] == "Credit limit"
