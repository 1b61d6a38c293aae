from uuid import uuid4

import pytest
from sqlalchemy import select

from beatbook.users.models import Role, UserTerritoryRemoval
from tests import factories
from tests.clients import list_names, log_in


def create_user(client, **fields):
    body = {"employeeCode": "SE9", "name": "Nila", "role": "SE", "territoryIds": []}
    return client.post("/users", json=body | fields)


def test_create_user_stores_the_supervisor_and_territories(admin_client, head, territory):
    user = create_user(
        admin_client, supervisorId=str(head.id), territoryIds=[str(territory.id)]
    ).json()

    assert user["supervisorName"] == head.name
    assert user["territoryIds"] == [str(territory.id)]
    assert user["active"] is True


def test_generated_password_signs_in_and_must_be_changed(admin_client, anonymous_client):
    password = create_user(admin_client).json()["initialPassword"]

    response = log_in(anonymous_client, "SE9", password)

    assert response.json()["user"]["mustChangePassword"] is True


def test_generated_password_is_not_readable_again(admin_client):
    user = create_user(admin_client).json()

    assert user["initialPassword"] not in admin_client.get(f"/users/{user['id']}").text


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"employeeCode": " se1 "}, "employeeCode"),
        ({"email": "ESHA@example.com"}, "email"),
        ({"employeeCode": "esha@example.com"}, "employeeCode"),
    ],
)
def test_create_user_names_the_duplicate_identifier(session, admin_client, fields, expected_field):
    factories.create_user(session, employee_code="SE1", email="esha@example.com")

    response = create_user(admin_client, **fields)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_value")
    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "  "},
        {"email": "nila at example.com"},
        {"email": "nila@example.com\r\nBcc: other@example.com"},
        {"territoryIds": [str(uuid4())]},
        {"supervisorId": str(uuid4())},
    ],
)
def test_create_user_names_the_invalid_field(admin_client, fields):
    response = create_user(admin_client, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(fields))


def test_blank_email_is_stored_as_null(admin_client):
    assert create_user(admin_client, email=" ").json()["email"] is None


def test_update_user_keeps_the_omitted_fields(admin_client, executive):
    url = f"/users/{executive.id}"
    expected = admin_client.get(url).json() | {"name": "Esha Rao"}

    assert admin_client.patch(url, json={"name": "Esha Rao"}).json() == expected


def test_update_user_accepts_the_users_own_code(admin_client, executive):
    response = admin_client.patch(f"/users/{executive.id}", json={"employeeCode": "se1"})

    assert response.json()["employeeCode"] == "se1"


def test_update_user_rejects_null_for_a_required_field(admin_client, executive):
    response = admin_client.patch(f"/users/{executive.id}", json={"name": None})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["name"])


def test_update_user_records_only_the_removed_territory(
    session, admin_client, territory, other_territory
):
    user = factories.create_user(session, territories=[territory, other_territory])

    admin_client.patch(f"/users/{user.id}", json={"territoryIds": [str(territory.id)]})

    assert session.scalars(select(UserTerritoryRemoval.territory_id)).all() == [other_territory.id]


def test_disabled_user_is_refused_on_the_next_request(admin_client, executive, executive_client):
    admin_client.patch(f"/users/{executive.id}", json={"active": False})

    assert executive_client.get("/customers").json()["code"] == "disabled"


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "HEAD"}])
def test_last_active_admin_stays(session, admin_client, admin, changes):
    factories.create_user(session, role=Role.ADMIN, active=False)

    response = admin_client.patch(f"/users/{admin.id}", json=changes)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")
    assert admin_client.get("/users").status_code == 200


def test_admin_can_be_disabled_while_another_is_active(session, admin_client):
    other_admin = factories.create_user(session, role=Role.ADMIN)

    response = admin_client.patch(f"/users/{other_admin.id}", json={"active": False})

    assert response.json()["active"] is False


def test_reset_password_replaces_the_password(admin_client, anonymous_client, executive):
    password = admin_client.post(f"/users/{executive.id}/reset-password").json()["initialPassword"]

    assert log_in(anonymous_client, "SE1", factories.PASSWORD).status_code == 401
    assert log_in(anonymous_client, "SE1", password).status_code == 200


def test_reset_password_revokes_refresh_tokens(admin_client, anonymous_client, executive):
    refresh_token = log_in(anonymous_client, "SE1", factories.PASSWORD).json()["refreshToken"]

    admin_client.post(f"/users/{executive.id}/reset-password")

    response = anonymous_client.post("/auth/refresh", json={"refreshToken": refresh_token})
    assert response.status_code == 401


def test_list_users_pages_in_name_order(session, admin_client):
    factories.create_user(session, name="Zoya")
    factories.create_user(session, name="bala")

    first_page = admin_client.get("/users", params={"limit": 2}).json()

    assert [user["name"] for user in first_page["items"]] == ["Anita", "bala"]
    assert first_page["totalCount"] == 3
    assert list_names(admin_client, "/users", cursor=first_page["nextCursor"]) == ["Zoya"]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"search": "se1 ESH"}, ["Esha"]),
        ({"search": "%"}, []),
        ({"role": "HEAD"}, ["Hari"]),
        ({"active": False}, []),
    ],
)
def test_list_users_filters(admin_client, executive, params, expected):
    assert list_names(admin_client, "/users", **params) == expected


def test_list_users_filters_by_supervisor(admin_client, head, executive, other_executive):
    assert list_names(admin_client, "/users", supervisorId=head.id) == ["Esha"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/users"),
        ("POST", "/users"),
        ("GET", "/users/{id}"),
        ("PATCH", "/users/{id}"),
        ("POST", "/users/{id}/reset-password"),
    ],
)
def test_user_routes_refuse_a_head(head_client, executive, method, path):
    assert head_client.request(method, path.format(id=executive.id), json={}).status_code == 403
