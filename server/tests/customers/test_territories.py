from uuid import uuid4

import pytest

from tests import factories


def test_create_territory_stores_its_parent(admin_client, territory):
    body = {"name": "Hebbal", "parentId": str(territory.id)}

    territory_id = admin_client.post("/territories", json=body).json()["id"]

    assert admin_client.get(f"/territories/{territory_id}").json() == {"id": territory_id} | body


def test_create_territory_rejects_an_unknown_parent(admin_client):
    response = admin_client.post("/territories", json={"name": "Hebbal", "parentId": str(uuid4())})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["parentId"])


def test_null_parent_moves_a_territory_to_the_top_level(session, admin_client, territory):
    child = factories.create_territory(session, parent_id=territory.id)

    response = admin_client.patch(f"/territories/{child.id}", json={"parentId": None})

    assert response.json()["parentId"] is None


@pytest.mark.parametrize("depth", [0, 1, 2])
def test_territory_cannot_move_into_its_own_subtree(session, admin_client, territory, depth):
    parent = territory
    for _ in range(depth):
        parent = factories.create_territory(session, parent_id=parent.id)

    response = admin_client.patch(f"/territories/{territory.id}", json={"parentId": str(parent.id)})

    assert (response.status_code, response.json()["code"]) == (422, "territory_cycle")


def test_list_territories_searches_by_name(admin_client, territory, other_territory):
    page = admin_client.get("/territories", params={"search": "sou"}).json()

    assert [each["name"] for each in page["items"]] == ["South"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/territories"),
        ("POST", "/territories"),
        ("GET", "/territories/{id}"),
        ("PATCH", "/territories/{id}"),
    ],
)
def test_territory_routes_refuse_a_head(head_client, territory, method, path):
    assert head_client.request(method, path.format(id=territory.id), json={}).status_code == 403
