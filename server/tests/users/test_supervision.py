import pytest

from beatbook.company_time import get_today
from beatbook.users.models import Role
from tests import factories


def update_user(client, user, **changes):
    return client.patch(f"/users/{user.id}", json=changes)


def get_supervisor_name(client, user):
    return client.get(f"/users/{user.id}").json()["supervisorName"]


def test_update_user_replies_with_the_new_supervisor(admin_client, executive, other_head):
    user = update_user(admin_client, executive, supervisorId=str(other_head.id)).json()

    assert (user["supervisorId"], user["supervisorName"]) == (str(other_head.id), "Hema")


def test_null_removes_the_supervisor(admin_client, executive):
    assert update_user(admin_client, executive, supervisorId=None).json()["supervisorId"] is None


def test_user_cannot_supervise_themselves(admin_client, head):
    response = update_user(admin_client, head, supervisorId=str(head.id))

    assert (response.status_code, response.json()["code"]) == (422, "supervisor_cycle")


def test_indirect_supervisor_cycle_is_refused(session, admin_client, head):
    middle = factories.create_user(session, role=Role.HEAD, supervisor_id=head.id)
    bottom = factories.create_user(session, role=Role.HEAD, supervisor_id=middle.id)

    response = update_user(admin_client, head, supervisorId=str(bottom.id))

    assert response.json()["code"] == "supervisor_cycle"


@pytest.mark.parametrize("columns", [{"role": Role.SE}, {"role": Role.HEAD, "active": False}])
def test_supervisor_must_be_an_active_head_or_admin(session, admin_client, executive, columns):
    candidate = factories.create_user(session, **columns)

    response = update_user(admin_client, executive, supervisorId=str(candidate.id))

    assert list(response.json()["fields"]) == ["supervisorId"]


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "SE"}])
def test_successor_takes_over_the_team(admin_client, head, executive, other_head, changes):
    update_user(admin_client, head, successorId=str(other_head.id), **changes)

    assert get_supervisor_name(admin_client, executive) == "Hema"


def test_team_moves_up_when_no_successor_is_named(admin_client, admin, head, executive):
    update_user(admin_client, head, supervisorId=str(admin.id))

    update_user(admin_client, head, active=False)

    assert get_supervisor_name(admin_client, executive) == "Anita"


def test_successor_from_within_the_team_moves_up(session, admin_client, admin, head, executive):
    update_user(admin_client, head, supervisorId=str(admin.id))
    deputy = factories.create_user(session, name="Dev", role=Role.HEAD, supervisor_id=head.id)

    update_user(admin_client, head, active=False, successorId=str(deputy.id))

    assert get_supervisor_name(admin_client, executive) == "Dev"
    assert get_supervisor_name(admin_client, deputy) == "Anita"


def test_invalid_successor_changes_nothing(admin_client, head, executive):
    response = update_user(admin_client, head, active=False, successorId=str(head.id))

    assert list(response.json()["fields"]) == ["successorId"]
    assert admin_client.get(f"/users/{head.id}").json()["active"] is True


def test_team_stays_with_a_head_who_becomes_an_admin(admin_client, head, executive):
    update_user(admin_client, head, role="ADMIN")

    assert get_supervisor_name(admin_client, executive) == "Hari"


def test_pending_leave_moves_with_the_supervisor(session, admin_client, executive, other_head):
    leave = factories.create_leave_request(session, executive, get_today(), get_today())

    update_user(admin_client, executive, supervisorId=str(other_head.id))

    session.refresh(leave)
    assert leave.approver_id == other_head.id


def test_pending_leave_moves_to_the_successor(session, admin_client, head, executive, other_head):
    leave = factories.create_leave_request(session, executive, get_today(), get_today())

    update_user(admin_client, head, active=False, successorId=str(other_head.id))

    session.refresh(leave)
    assert leave.approver_id == other_head.id
