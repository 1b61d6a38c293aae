from uuid import uuid4

import pytest

from beatbook.company_time import ONE_DAY, get_current_time
from beatbook.orders.models import OrderStatus
from tests import factories


@pytest.fixture
def duty_session(session, executive):
    return factories.create_duty_session(session, executive)


@pytest.fixture
def off_site_visit(session, duty_session, customer):
    return factories.create_visit(
        session,
        duty_session,
        customer,
        flags=["OFF_SITE"],
        distance_from_customer_m=420,
        off_site_reason="Met the owner at the godown",
    )


def list_items(client, **params):
    return client.get("/attention", params=params).json()["items"]


def list_kinds(client, **params):
    return sorted(item["kind"] for item in list_items(client, **params))


def put_review(client, record_id, kind="OFF_SITE", is_reviewed=True):
    body = {"kind": kind, "recordId": str(record_id), "isReviewed": is_reviewed}
    return client.put("/attention/reviews", json=body)


def create_past_session(session, user, day_count, **columns):
    start_at = get_current_time() - day_count * ONE_DAY
    return factories.create_duty_session(session, user, start_at, end_at=start_at, **columns)


def test_off_site_check_in_has_reason_and_distance(head_client, off_site_visit, customer):
    (item,) = list_items(head_client)

    assert (item["kind"], item["userName"]) == ("OFF_SITE", "Esha")
    assert (item["customerName"], item["customerLat"]) == (customer.name, customer.lat)
    assert (item["distanceM"], item["reason"]) == (420, "Met the owner at the godown")


def test_mocked_check_in_at_pin_is_stored_and_flagged_to_head(
    executive_client, head_client, duty_session, customer
):
    check_in = {
        "id": str(uuid4()),
        "sessionId": str(duty_session.id),
        "customerId": str(customer.id),
        "checkInAt": get_current_time().isoformat(),
        "checkInLat": customer.lat,
        "checkInLng": customer.lng,
        "accuracyM": 10,
        "mocked": True,
    }

    assert executive_client.post("/visits", json=check_in).is_success

    (item,) = list_items(head_client)
    assert (item["kind"], item["recordId"]) == ("MOCKED_LOCATION", check_in["id"])


def test_mocked_pings_are_one_item_per_session(session, head_client, duty_session):
    for is_mocked in (True, False, True):
        factories.create_ping(session, duty_session, get_current_time(), is_mocked=is_mocked)

    (item,) = list_items(head_client)

    assert (item["kind"], item["mockedPingCount"]) == ("MOCKED_ROUTE", 2)


@pytest.mark.parametrize("session_flags", [[], ["CLOCK_SKEW"]])
def test_clock_skew_is_one_item_per_session(
    session, head_client, executive, customer, session_flags
):
    duty_session = factories.create_duty_session(session, executive, flags=session_flags)
    for _ in range(2):
        factories.create_visit(session, duty_session, customer, flags=["CLOCK_SKEW"])

    (item,) = list_items(head_client)

    assert (item["kind"], item["recordId"]) == ("CLOCK_SKEW", str(duty_session.id))


def test_auto_closed_day_also_misses_its_report(session, head_client, executive):
    create_past_session(session, executive, 1, flags=["AUTO_CLOSED"])

    assert list_kinds(head_client) == ["AUTO_CLOSED", "MISSING_REPORT"]


def test_report_of_today_is_not_missing_yet(head_client, duty_session):
    assert list_items(head_client) == []


def test_flagged_price_is_listed_unless_order_is_cancelled(
    session, head_client, duty_session, customer, item
):
    visit = factories.create_visit(session, duty_session, customer)
    for qty, status in [(3, OrderStatus.PLACED), (5, OrderStatus.CANCELLED)]:
        factories.create_order(
            session, visit, [(item, qty)], status=status, flags=["PRICE_MISMATCH"]
        )

    (listed_item,) = list_items(head_client)

    assert (listed_item["kind"], listed_item["orderTotal"]) == ("PRICE_MISMATCH", "361.50")


def test_new_outlet_includes_its_pin(session, head_client, executive, territory):
    now = get_current_time()
    pin = {"is_pin_from_field": True, "pin_captured_by_id": executive.id, "pin_captured_at": now}
    factories.create_customer(session, territory, created_by_id=executive.id, created_at=now, **pin)
    factories.create_customer(session, territory, **pin)

    assert list_kinds(head_client) == ["FIELD_PIN", "NEW_OUTLET"]


def test_pin_of_customer_outside_scope_is_hidden(
    session, head_client, duty_session, other_territory
):
    customer = factories.create_customer(session, other_territory)
    factories.create_visit(session, duty_session, customer, flags=["CUSTOMER_REASSIGNED"])

    assert list_items(head_client)[0]["customerLat"] is None


def test_list_pages_through_past_30_days_newest_first(session, head_client, executive):
    sessions = [create_past_session(session, executive, day_count) for day_count in (1, 2, 30, 31)]

    first_page = head_client.get("/attention", params={"limit": 2}).json()
    items = first_page["items"] + list_items(head_client, cursor=first_page["nextCursor"])

    assert [item["date"] for item in items] == [str(each.date) for each in sessions[:3]]


def test_summary_counts_unreviewed_items_by_kind(session, head_client, executive, off_site_visit):
    for day_count in (1, 2, 3):
        create_past_session(session, executive, day_count)
    put_review(head_client, list_items(head_client)[-1]["recordId"], kind="MISSING_REPORT")

    assert head_client.get("/attention/summary").json() == {
        "totalCount": 3,
        "kinds": [{"kind": "MISSING_REPORT", "count": 2}, {"kind": "OFF_SITE", "count": 1}],
    }


def test_review_moves_item_to_reviewed_list(head_client, off_site_visit):
    response = put_review(head_client, off_site_visit.id)

    assert response.json()["reviewerName"] == "Hari"
    assert (list_kinds(head_client), list_kinds(head_client, isReviewed=True)) == ([], ["OFF_SITE"])


def test_second_review_keeps_first_reviewer(head_client, admin_client, off_site_visit):
    put_review(head_client, off_site_visit.id)

    assert put_review(admin_client, off_site_visit.id).json()["reviewerName"] == "Hari"


def test_review_can_be_undone(head_client, off_site_visit):
    put_review(head_client, off_site_visit.id)

    put_review(head_client, off_site_visit.id, is_reviewed=False)

    assert list_kinds(head_client) == ["OFF_SITE"]


def test_other_head_can_neither_list_nor_review(other_head_client, off_site_visit):
    assert list_items(other_head_client) == []
    assert put_review(other_head_client, off_site_visit.id).status_code == 404


def test_head_cannot_review_own_exception(session, head, head_client):
    duty_session = factories.create_duty_session(session, head, flags=["CLOCK_SKEW"])

    assert put_review(head_client, duty_session.id, kind="CLOCK_SKEW").status_code == 404


def test_executive_is_forbidden(executive_client):
    assert executive_client.get("/attention").status_code == 403


def test_record_from_a_clock_set_to_next_year_is_listed(session, head_client, executive):
    next_year = get_current_time() + 365 * ONE_DAY
    factories.create_duty_session(session, executive, next_year, flags=["CLOCK_SKEW"])

    assert list_kinds(head_client) == ["CLOCK_SKEW"]
