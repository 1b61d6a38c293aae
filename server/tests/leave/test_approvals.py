import pytest

from beatbook.leave.approvers import reassign_pending_leave
from beatbook.users.models import Role
from tests import factories
from tests.clients import list_ids
from tests.leave.calls import cancel_leave, create_leave_id, decide_leave


@pytest.mark.parametrize("status", ["APPROVED", "REJECTED"])
def test_supervisor_decides_with_a_comment(executive_client, head_client, status):
    leave_id = create_leave_id(executive_client)

    leave = decide_leave(head_client, leave_id, status, comment="Noted").json()

    assert (leave["status"], leave["comment"], leave["approverName"]) == (status, "Noted", "Hari")
    assert leave["decidedAt"] is not None


def test_decision_rejects_status_that_is_not_a_decision(executive_client, head_client):
    response = decide_leave(head_client, create_leave_id(executive_client), "CANCELLED")

    assert response.status_code == 422


def test_decision_cannot_be_reversed(executive_client, head_client):
    leave_id = create_leave_id(executive_client)
    decide_leave(head_client, leave_id, "APPROVED")

    response = decide_leave(head_client, leave_id, "REJECTED")

    assert (response.status_code, response.json()["code"]) == (409, "leave_not_pending")


def test_repeated_decision_returns_the_stored_record(executive_client, head_client):
    leave_id = create_leave_id(executive_client)
    first_reply = decide_leave(head_client, leave_id, comment="First").json()

    assert decide_leave(head_client, leave_id, comment="Second").json() == first_reply


@pytest.mark.parametrize(
    ("client_name", "expected_status_code"),
    [("executive_client", 403), ("admin_client", 403), ("other_head_client", 404)],
)
def test_only_the_approver_decides(request, executive_client, client_name, expected_status_code):
    leave_id = create_leave_id(executive_client)

    response = decide_leave(request.getfixturevalue(client_name), leave_id)

    assert response.status_code == expected_status_code


def test_administrator_decides_for_user_without_supervisor(head_client, admin_client):
    leave = decide_leave(admin_client, create_leave_id(head_client)).json()

    assert (leave["status"], leave["approverName"]) == ("APPROVED", "Anita")


def test_administrator_needs_another_administrator(session, admin_client, create_client):
    other_admin_client = create_client(factories.create_user(session, role=Role.ADMIN))
    leave_id = create_leave_id(admin_client)

    assert decide_leave(admin_client, leave_id).status_code == 403
    assert decide_leave(other_admin_client, leave_id).status_code == 200


def test_approvals_list_own_pending_requests_soonest_first(
    executive_client, other_executive_client, head_client
):
    later_id = create_leave_id(executive_client, start_date="2027-04-01", end_date="2027-04-01")
    cancel_leave(executive_client, create_leave_id(executive_client))
    sooner_id = create_leave_id(executive_client, start_date="2027-03-01", end_date="2027-03-01")
    create_leave_id(other_executive_client)
    create_leave_id(head_client)

    assert list_ids(head_client, "/leave/approvals") == [sooner_id, later_id]
    assert head_client.get("/leave/approvals/count").json() == {"pendingCount": 2}


def test_decided_request_moves_to_the_decided_list(executive_client, head_client):
    leave_id = create_leave_id(executive_client)

    decide_leave(head_client, leave_id, "REJECTED")

    assert list_ids(head_client, "/leave/approvals") == []
    assert list_ids(head_client, "/leave/approvals", isDecided=True) == [leave_id]


@pytest.mark.parametrize("path", ["/leave/approvals", "/leave/approvals/count"])
def test_executive_cannot_read_approvals(executive_client, path):
    assert executive_client.get(path).status_code == 403


def test_only_pending_requests_move_to_a_new_supervisor(
    session, executive, executive_client, head_client, other_head
):
    decide_leave(head_client, create_leave_id(executive_client))
    create_leave_id(executive_client, start_date="2027-04-01", end_date="2027-04-01")

    executive.supervisor_id = other_head.id
    reassign_pending_leave(session, executive)
    session.commit()

    leave_requests = executive_client.get("/leave").json()["items"]
    assert [(each["status"], each["approverName"]) for each in leave_requests] == [
        ("PENDING", "Hema"),
        ("APPROVED", "Hari"),
    ]


@pytest.mark.parametrize(("column", "value"), [("active", False), ("role", Role.SE)])
def test_requests_move_to_administrators_when_supervisor_cannot_decide(
    session, executive_client, head, admin_client, column, value
):
    leave_id = create_leave_id(executive_client)

    setattr(head, column, value)
    reassign_pending_leave(session, head)
    session.commit()

    assert list_ids(admin_client, "/leave/approvals") == [leave_id]
