import datetime as dt
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import update

from beatbook.company_time import ONE_DAY, get_today
from beatbook.customers.models import CustomerTerritoryChange
from beatbook.users.models import UserTerritory
from tests import factories
from tests.field_writes import (
    check_in,
    check_out,
    end_duty,
    get_error,
    parse_time,
    post_json,
    run_concurrently,
)

MINUTE = dt.timedelta(minutes=1)
NO_POSITION = {"checkInLat": None, "checkInLng": None, "accuracyM": None}


@pytest.fixture
def session_id(session, executive, noon):
    return factories.create_duty_session(session, executive, noon - 60 * MINUTE).id


@pytest.fixture
def check_in_now(executive_client, session_id, customer, noon):
    return partial(check_in, executive_client, session_id, customer, noon)


def test_check_in_within_300_m_needs_no_reason(check_in_now):
    visit = check_in_now(checkInLat=12.9726).json()

    assert (visit["distanceFromCustomerM"], visit["flags"]) == (289, [])


@pytest.mark.parametrize("fields", [{"checkInLat": 12.9728}, NO_POSITION])
def test_check_in_off_site_or_without_position_needs_a_reason(check_in_now, fields):
    response = check_in_now(offSiteReason="  ", **fields)

    assert get_error(response) == (422, "off_site_reason_required")


@pytest.mark.parametrize(
    ("fields", "distance_m", "flag"),
    [({"checkInLat": 12.9728}, 311, "OFF_SITE"), (NO_POSITION, None, "NO_POSITION")],
)
def test_check_in_with_a_reason_is_flagged(check_in_now, fields, distance_m, flag):
    visit = check_in_now(offSiteReason="Met at the warehouse", **fields).json()

    assert (visit["distanceFromCustomerM"], visit["flags"]) == (distance_m, [flag])


def test_check_in_with_half_a_position_is_refused(check_in_now):
    assert get_error(check_in_now(checkInLng=None)) == (422, "validation_failed")


def test_mocked_check_in_is_stored_and_flagged_to_the_head(check_in_now, head_client):
    check_in_now(mocked=True)

    [visit] = head_client.get("/visits").json()["items"]

    assert (visit["userName"], visit["flags"]) == ("Esha", ["MOCKED_LOCATION"])


def test_visit_is_hidden_from_another_team(check_in_now, other_head_client):
    visit_id = check_in_now().json()["id"]

    assert other_head_client.get("/visits").json()["items"] == []
    assert get_error(other_head_client.get(f"/visits/{visit_id}")) == (404, "not_found")


def test_check_in_at_a_pin_that_has_since_moved_is_flagged(session, check_in_now, customer):
    customer.lat = 13.0
    session.commit()

    assert check_in_now().json()["flags"] == ["OFF_SITE", "PIN_MOVED"]


@pytest.mark.parametrize(
    ("fields", "expected_lat"),
    [({"accuracyM": 50}, 12.97), ({"accuracyM": 51}, None), ({"mocked": True}, None)],
)
def test_only_an_accurate_check_in_supplies_a_missing_pin(
    session, check_in_now, customer, fields, expected_lat
):
    customer.lat = customer.lng = None
    session.commit()

    response = check_in_now(**fields)

    session.refresh(customer)
    assert response.status_code == 200
    assert (customer.lat, customer.is_pin_from_field) == (expected_lat, expected_lat is not None)


def test_concurrent_check_ins_leave_one_open_visit(check_in_now):
    errors = sorted(map(get_error, run_concurrently(check_in_now, check_in_now)))

    assert errors == [(200, None), (409, "visit_already_open")]


def test_check_in_at_an_inactive_customer_is_flagged(session, check_in_now, customer):
    customer.active = False
    session.commit()

    assert check_in_now().json()["flags"] == ["CUSTOMER_INACTIVE"]


def test_check_in_at_a_foreign_customer_is_refused(session, check_in_now, other_territory):
    foreign_customer = factories.create_customer(session, other_territory)

    assert get_error(check_in_now(customerId=foreign_customer.id)) == (404, "not_found")


@pytest.mark.parametrize(("age_days", "status_code"), [(6, 200), (8, 404)])
def test_reassigned_customer_is_accepted_for_seven_days(
    session, check_in_now, customer, other_territory, noon, age_days, status_code
):
    customer.territory_id = other_territory.id
    session.execute(update(CustomerTerritoryChange).values(changed_at=noon - age_days * ONE_DAY))
    session.commit()

    assert check_in_now().status_code == status_code


def test_reassigned_user_is_flagged_and_gains_no_read_access(
    session, executive_client, check_in_now, executive, other_territory
):
    executive.territory_assignments = [UserTerritory(territory_id=other_territory.id)]
    session.commit()

    assert check_in_now().json()["flags"] == ["CUSTOMER_REASSIGNED"]
    assert executive_client.get("/sync").json()["customers"] == []


def test_customer_of_a_moved_sub_territory_is_flagged(
    session, check_in_now, territory, other_territory
):
    child = factories.create_territory(session, parent_id=territory.id)
    customer = factories.create_customer(session, child)
    child.parent_id = other_territory.id
    session.commit()

    assert check_in_now(customerId=customer.id).json()["flags"] == ["CUSTOMER_REASSIGNED"]


def test_check_out_is_replayable_but_not_changeable(executive_client, check_in_now, noon):
    visit_id = check_in_now().json()["id"]
    fields = {"discussion": "Overstocked", "outcome": "NO_ORDER", "outcomeReason": "Has stock"}
    visit = check_out(executive_client, visit_id, noon, **fields).json()

    assert visit.items() >= fields.items()
    assert check_out(executive_client, visit_id, noon, **fields).json() == visit
    assert get_error(check_out(executive_client, visit_id, noon)) == (409, "id_conflict")


def test_check_out_before_check_in_is_accepted_and_flagged(executive_client, check_in_now, noon):
    visit = check_out(executive_client, check_in_now().json()["id"], noon - MINUTE).json()

    assert (parse_time(visit["checkOutAt"]), visit["flags"]) == (noon - MINUTE, ["TIMING_ANOMALY"])


def test_ending_duty_checks_out_the_open_visit(executive_client, session_id, check_in_now, noon):
    visit_id = check_in_now().json()["id"]

    end_duty(executive_client, session_id, noon + MINUTE)

    visit = executive_client.get(f"/visits/{visit_id}").json()
    assert (parse_time(visit["checkOutAt"]), visit["outcome"]) == (noon + MINUTE, None)


@pytest.mark.parametrize(("end_offset_minutes", "flags"), [(1, []), (-1, ["TIMING_ANOMALY"])])
def test_visit_for_a_closed_session_is_stored_closed(
    executive_client, session_id, check_in_now, noon, end_offset_minutes, flags
):
    end_at = noon + end_offset_minutes * MINUTE
    end_duty(executive_client, session_id, end_at)

    visit = check_in_now().json()

    assert (parse_time(visit["checkOutAt"]), visit["flags"]) == (max(noon, end_at), flags)


def skip_stop(client, plan):
    body = {"id": uuid4(), "stopId": plan.stops[0].id, "date": get_today(), "reason": "Flooded"}
    return post_json(client, "/stop-skips", body)


def test_stop_of_a_replaced_plan_can_be_skipped(session, executive_client, executive, customer):
    plan = factories.create_plan(session, executive, [customer], valid_to=get_today() - ONE_DAY)

    skip = skip_stop(executive_client, plan).json()

    assert (skip["customerId"], skip["reason"]) == (str(customer.id), "Flooded")


def test_stop_of_another_user_cannot_be_skipped(session, head_client, executive, customer):
    plan = factories.create_plan(session, executive, [customer])

    assert get_error(skip_stop(head_client, plan)) == (404, "not_found")


def test_discussion_does_not_replace_the_note_of_a_check_out(executive_client, check_in_now, noon):
    visit_id = check_in_now().json()["id"]
    check_out(executive_client, visit_id, noon, discussion="Overstocked")

    response = executive_client.post(f"/visits/{visit_id}/discussion", json={"discussion": "Late"})

    assert response.json()["discussion"] == "Overstocked"


def test_head_can_check_in_at_the_customer_of_a_former_report(
    session, head, head_client, executive, other_head, other_territory, noon
):
    executive.territory_assignments = [UserTerritory(territory_id=other_territory.id)]
    executive.supervisor_id = other_head.id
    customer = factories.create_customer(session, other_territory)
    duty_session = factories.create_duty_session(session, head, start_at=noon - MINUTE)

    response = check_in(head_client, duty_session.id, customer, noon)

    assert response.json()["flags"] == ["CUSTOMER_REASSIGNED"]
