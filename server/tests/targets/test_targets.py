from decimal import Decimal

import pytest
from sqlalchemy import select

from beatbook.targets.models import Target
from tests import factories


def build_target(user, **fields):
    figures = {"month": "2027-01", "valueTarget": "10000.50", "visitTarget": 200}
    return {"userId": str(user.id)} | figures | fields


def get_members(client, month="2027-01"):
    return client.get("/targets/team", params={"month": month}).json()["members"]


def test_save_target_returns_the_stored_record(head_client, executive):
    target = head_client.put("/targets", json=build_target(executive)).json()

    assert target == {"id": target["id"]} | build_target(executive)


def test_save_target_replaces_the_months_target(session, head_client, executive):
    head_client.put("/targets", json=build_target(executive, valueTarget="100"))

    head_client.put("/targets", json=build_target(executive, valueTarget="250"))

    assert session.scalars(select(Target.value_target)).all() == [Decimal(250)]


@pytest.mark.parametrize(
    "fields",
    [{"valueTarget": "-1"}, {"valueTarget": "1.234"}, {"visitTarget": -1}, {"month": "2027-13"}],
)
def test_save_target_names_the_invalid_field(head_client, executive, fields):
    response = head_client.put("/targets", json=build_target(executive, **fields))

    assert (response.status_code, list(response.json()["fields"])) == (422, list(fields))


@pytest.mark.parametrize(
    ("client_name", "expected_status_code"),
    [("executive_client", 403), ("other_head_client", 404), ("admin_client", 200)],
)
def test_only_a_supervisor_of_the_user_sets_a_target(
    request, executive, client_name, expected_status_code
):
    response = request.getfixturevalue(client_name).put("/targets", json=build_target(executive))

    assert response.status_code == expected_status_code


def test_batch_stores_every_target(head_client, head, executive):
    targets = [build_target(executive, visitTarget=1), build_target(head, visitTarget=2)]

    head_client.put("/targets/batch", json={"targets": targets})

    assert [member["target"]["visitTarget"] for member in get_members(head_client)] == [1, 2]


def test_batch_with_user_of_another_team_stores_nothing(
    session, head_client, executive, other_executive
):
    targets = [build_target(executive), build_target(other_executive)]

    response = head_client.put("/targets/batch", json={"targets": targets})

    assert (response.status_code, session.scalars(select(Target)).all()) == (404, [])


def test_batch_rejects_duplicate_user_and_month(head_client, executive):
    response = head_client.put("/targets/batch", json={"targets": [build_target(executive)] * 2})

    assert response.status_code == 422


@pytest.mark.usefixtures("executive", "other_executive")
def test_team_targets_list_active_reports_then_the_caller(session, head, head_client):
    factories.create_user(session, name="Zoya", supervisor_id=head.id)
    factories.create_user(session, name="Disabled", supervisor_id=head.id, active=False)

    assert [member["name"] for member in get_members(head_client)] == ["Esha", "Zoya", "Hari"]


def test_team_targets_include_the_previous_month(session, head_client, executive):
    factories.create_target(session, executive, month="2026-12", visit_target=120)

    member = get_members(head_client, month="2027-01")[0]

    assert (member["target"], member["previousTarget"]["visitTarget"]) == (None, 120)


def test_executive_cannot_read_team_targets(executive_client):
    assert executive_client.get("/targets/team", params={"month": "2027-01"}).status_code == 403
