import datetime as dt
from uuid import uuid4

import pytest
from sqlalchemy import update

from beatbook.company_time import get_current_time
from beatbook.customers.models import Customer
from beatbook.users.models import UserTerritoryRemoval
from tests import factories

CREATED_AT = "2026-03-02T10:15:00+05:30"


def build_request(territory, **fields):
    return {
        "id": str(uuid4()),
        "name": "Corner Mart",
        "type": "RETAILER",
        "territoryId": str(territory.id),
        "lat": 12.97,
        "lng": 77.59,
        "accuracyM": 8,
        "createdAt": CREATED_AT,
    } | fields


def test_field_customer_records_who_added_and_pinned_it(
    session, executive_client, executive, territory
):
    request = build_request(territory)

    executive_client.post("/field-customers", json=request)

    customer = session.get_one(Customer, request["id"])
    assert customer.is_pin_from_field
    assert customer.created_by_id == customer.pin_captured_by_id == executive.id
    assert customer.created_at == customer.pin_captured_at == dt.datetime.fromisoformat(CREATED_AT)


def test_field_customer_without_a_position_has_no_pin(executive_client, territory):
    request = build_request(territory, lat=None, lng=None, accuracyM=None)

    customer = executive_client.post("/field-customers", json=request).json()

    assert (customer["lat"], customer["isPinFromField"]) == (None, False)


def test_generated_code_follows_the_highest_existing_one(session, executive_client, territory):
    factories.create_customer(session, territory, code="new-0041")
    factories.create_customer(session, territory, code="NEW-MARKET")

    response = executive_client.post("/field-customers", json=build_request(territory))

    assert response.json()["code"] == "NEW-0042"


def test_replay_returns_the_edited_record(admin_client, executive_client, territory):
    request = build_request(territory)
    executive_client.post("/field-customers", json=request)
    edited = admin_client.patch(f"/customers/{request['id']}", json={"code": "R-1"}).json()

    assert executive_client.post("/field-customers", json=request).json() == edited


def test_id_of_another_customer_is_a_conflict(other_executive_client, other_territory, customer):
    request = build_request(other_territory, id=str(customer.id))

    response = other_executive_client.post("/field-customers", json=request)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_foreign_territory_is_refused(executive_client, other_territory):
    response = executive_client.post("/field-customers", json=build_request(other_territory))

    assert response.status_code == 404


@pytest.mark.parametrize(("age_days", "expected_status"), [(6, 200), (8, 404)])
def test_removed_territory_is_accepted_for_seven_days(
    session, admin_client, executive_client, executive, territory, age_days, expected_status
):
    admin_client.patch(f"/users/{executive.id}", json={"territoryIds": []})
    changed_at = get_current_time() - dt.timedelta(days=age_days)
    session.execute(update(UserTerritoryRemoval).values(changed_at=changed_at))
    session.commit()

    response = executive_client.post("/field-customers", json=build_request(territory))

    assert response.status_code == expected_status
