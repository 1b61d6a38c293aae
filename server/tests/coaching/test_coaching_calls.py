from uuid import uuid4

import pytest
from sqlalchemy import update

from beatbook.company_time import ONE_DAY, get_current_time
from beatbook.users.models import SupervisorChange
from tests import factories


def post_call(client, participants, **fields):
    body = {
        "id": str(uuid4()),
        "seIds": [str(user.id) for user in participants],
        "date": "2027-01-05",
        "markets": "Jayanagar",
        "observations": "Opens well",
        "rating": 4,
        "actions": "Carry samples",
        "createdAt": "2027-01-05T18:00:00+05:30",
    }
    return client.post("/coaching-calls", json=body | fields)


def list_calls(client, **params):
    return client.get("/coaching-calls", params=params).json()["items"]


def test_call_names_head_and_executives(head_client, executive):
    call = post_call(head_client, [executive]).json()

    assert (call["headName"], call["seNames"]) == ("Hari", ["Esha"])


def test_call_replay_stores_one_call(head_client, executive):
    call = post_call(head_client, [executive]).json()

    post_call(head_client, [executive], id=call["id"])

    assert list_calls(head_client) == [call]


def test_executive_cannot_write_call(executive_client, executive):
    assert post_call(executive_client, [executive]).status_code == 403


@pytest.mark.parametrize("participant", ["other_executive", "head"])
def test_call_refuses_participant_outside_team(request, head_client, participant):
    response = post_call(head_client, [request.getfixturevalue(participant)])

    assert (response.status_code, list(response.json()["fields"])) == (422, ["seIds"])


def test_call_accepts_disabled_team_member(session, head, head_client):
    member = factories.create_user(session, supervisor_id=head.id, active=False)

    assert post_call(head_client, [member]).status_code == 200


@pytest.mark.parametrize(("field", "value"), [("rating", 0), ("rating", 6), ("date", "2027-01-06")])
def test_call_refuses_invalid_field(head_client, executive, field, value):
    response = post_call(head_client, [executive], **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.parametrize("reader", ["executive", "admin"])
def test_named_executive_and_administrator_read_call(request, head_client, executive, reader):
    call = post_call(head_client, [executive]).json()
    client = request.getfixturevalue(f"{reader}_client")

    assert client.get(f"/coaching-calls/{call['id']}").json() == call
    assert list_calls(client) == [call]


def test_unnamed_teammate_cannot_read_call(session, create_client, head, head_client, executive):
    call = post_call(head_client, [executive]).json()
    client = create_client(factories.create_user(session, supervisor_id=head.id))

    assert client.get(f"/coaching-calls/{call['id']}").status_code == 404
    assert list_calls(client) == []


def test_list_filters_by_participant_and_date(session, head, head_client, executive):
    post_call(head_client, [factories.create_user(session, supervisor_id=head.id)])
    post_call(head_client, [executive], date="2027-01-04")
    expected = post_call(head_client, [executive], date="2027-01-05").json()

    assert list_calls(head_client, userId=str(executive.id), **{"from": "2027-01-05"}) == [expected]


@pytest.mark.parametrize(("age_days", "status_code"), [(6, 200), (8, 422)])
def test_call_accepts_former_report_for_seven_days(
    session, head_client, executive, other_head, age_days, status_code
):
    executive.supervisor_id = other_head.id
    session.flush()
    changed_at = get_current_time() - age_days * ONE_DAY
    session.execute(update(SupervisorChange).values(changed_at=changed_at))
    session.commit()

    assert post_call(head_client, [executive]).status_code == status_code
