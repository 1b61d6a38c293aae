from uuid import uuid4

import pytest

from beatbook.customers.models import CustomerType
from tests import factories
from tests.clients import list_names


def create_customer(client, territory, **fields):
    body = {"code": "007", "name": "Sri Stores", "type": "RETAILER"}
    return client.post("/customers", json=body | {"territoryId": str(territory.id)} | fields)


def test_new_customer_is_active_and_needs_no_pin(admin_client, territory):
    customer = create_customer(admin_client, territory).json()

    assert (customer["code"], customer["active"], customer["lat"]) == ("007", True, None)


def test_create_customer_rejects_a_duplicate_code_in_any_case(session, admin_client, territory):
    factories.create_customer(session, territory, code="AB1")

    response = create_customer(admin_client, territory, code="ab1")

    assert (response.status_code, list(response.json()["fields"])) == (409, ["code"])


def test_update_customer_rejects_a_duplicate_code(session, admin_client, territory, customer):
    factories.create_customer(session, territory, code="AB1")

    response = admin_client.patch(f"/customers/{customer.id}", json={"code": "ab1"})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_value")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"lat": 12.9}, "lng"),
        ({"lat": 91, "lng": 77}, "lat"),
        ({"territoryId": str(uuid4())}, "territoryId"),
    ],
)
def test_create_customer_names_the_invalid_field(admin_client, territory, fields, expected_field):
    response = create_customer(admin_client, territory, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


def test_deactivating_a_customer_keeps_its_other_fields(admin_client, customer):
    url = f"/customers/{customer.id}"
    expected = admin_client.get(url).json() | {"active": False}

    assert admin_client.patch(url, json={"active": False}).json() == expected


@pytest.mark.parametrize(("lat", "expected"), [(factories.PIN_LAT, True), (13.5, False)])
def test_pin_is_from_the_field_until_it_is_moved(session, admin_client, territory, lat, expected):
    customer = factories.create_customer(session, territory, is_pin_from_field=True)

    response = admin_client.patch(f"/customers/{customer.id}", json={"lat": lat})

    assert response.json()["isPinFromField"] is expected


@pytest.mark.parametrize(
    "params",
    [{"search": "balaji 9845"}, {"type": "DEALER"}, {"active": False}, {"hasPin": False}],
)
def test_list_customers_filters(session, admin_client, territory, customer, params):
    factories.create_customer(
        session,
        territory,
        name="Sri Balaji",
        phone="98450 12345",
        type=CustomerType.DEALER,
        active=False,
        lat=None,
        lng=None,
    )

    assert list_names(admin_client, "/customers", **params) == ["Sri Balaji"]


@pytest.mark.parametrize("client_name", ["executive_client", "head_client"])
def test_list_customers_covers_the_territory_subtree_only(
    request, session, executive, territory, other_territory, client_name
):
    child = factories.create_territory(session, parent_id=territory.id)
    factories.create_customer(session, child, name="Inside")
    factories.create_customer(session, other_territory, name="Outside")

    page = request.getfixturevalue(client_name).get("/customers").json()

    assert ([each["name"] for each in page["items"]], page["totalCount"]) == (["Inside"], 1)


def test_get_customer_is_scoped(executive_client, other_executive_client, customer):
    assert executive_client.get(f"/customers/{customer.id}").status_code == 200
    assert other_executive_client.get(f"/customers/{customer.id}").status_code == 404


@pytest.mark.parametrize(("method", "path"), [("POST", "/customers"), ("PATCH", "/customers/{id}")])
def test_customer_writes_refuse_a_head(head_client, customer, method, path):
    assert head_client.request(method, path.format(id=customer.id), json={}).status_code == 403
