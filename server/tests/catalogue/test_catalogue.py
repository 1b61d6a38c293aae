from uuid import uuid4

import pytest

from tests import factories


@pytest.fixture
def category(session):
    return factories.create_category(session, name="Beverages")


@pytest.fixture
def sub_category(session, category):
    return factories.create_category(session, name="Tea", parent_id=category.id)


def create_item(client, category, **fields):
    body = {"code": "T1", "name": "Green tea", "unit": "box", "price": "120.5"}
    return client.post("/items", json=body | {"subCategoryId": str(category.id)} | fields)


def move_category(client, category, parent):
    parent_id = str(parent.id) if parent else None
    return client.patch(f"/categories/{category.id}", json={"parentId": parent_id})


def test_create_category_stores_its_parent(admin_client, category):
    body = {"name": "Coffee", "parentId": str(category.id)}

    category_id = admin_client.post("/categories", json=body).json()["id"]

    assert admin_client.get(f"/categories/{category_id}").json() == {"id": category_id} | body


def test_third_category_level_is_refused(admin_client, sub_category):
    body = {"name": "Green", "parentId": str(sub_category.id)}

    response = admin_client.post("/categories", json=body)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["parentId"])


def test_sub_category_moves_to_another_category(session, admin_client, sub_category):
    parent = factories.create_category(session)

    assert move_category(admin_client, sub_category, parent).json()["parentId"] == str(parent.id)


def test_category_cannot_be_its_own_parent(admin_client, category):
    assert move_category(admin_client, category, category).status_code == 422


def test_category_with_children_stays_at_the_top(session, admin_client, category, sub_category):
    response = move_category(admin_client, category, factories.create_category(session))

    assert response.json()["code"] == "category_has_children"


def test_sub_category_with_items_keeps_a_parent(session, admin_client, sub_category):
    factories.create_item(session, sub_category_id=sub_category.id)

    assert move_category(admin_client, sub_category, None).json()["code"] == "category_has_items"


def test_list_categories_searches_by_name(admin_client, sub_category):
    page = admin_client.get("/categories", params={"search": "TEA"}).json()

    assert [each["name"] for each in page["items"]] == ["Tea"]


def test_new_item_is_active_and_priced_to_two_decimals(admin_client, sub_category):
    item = create_item(admin_client, sub_category).json()

    assert (item["price"], item["active"]) == ("120.50", True)


def test_item_needs_a_sub_category(admin_client, category):
    assert list(create_item(admin_client, category).json()["fields"]) == ["subCategoryId"]


@pytest.mark.parametrize("price", ["-1", "1.005", "10000000", "NaN"])
def test_create_item_rejects_an_invalid_price(admin_client, sub_category, price):
    assert list(create_item(admin_client, sub_category, price=price).json()["fields"]) == ["price"]


def test_create_item_rejects_a_duplicate_code_in_any_case(session, admin_client, sub_category):
    factories.create_item(session, code="t1")

    response = create_item(admin_client, sub_category, code="T1")

    assert (response.status_code, list(response.json()["fields"])) == (409, ["code"])


def test_update_item_keeps_the_omitted_fields(admin_client, item):
    url = f"/items/{item.id}"
    expected = admin_client.get(url).json() | {"price": "99.00"}

    assert admin_client.patch(url, json={"price": "99"}).json() == expected


def test_update_item_answers_404_for_an_unknown_id(admin_client):
    assert admin_client.patch(f"/items/{uuid4()}", json={"active": False}).status_code == 404


@pytest.mark.parametrize("params", [{"search": "t_1"}, {"active": False}])
def test_list_items_filters(session, executive_client, params):
    factories.create_item(session, code="T-1")
    factories.create_item(session, code="T_1", active=False)

    page = executive_client.get("/items", params=params).json()

    assert [each["code"] for each in page["items"]] == ["T_1"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/categories"),
        ("PATCH", "/categories/{id}"),
        ("POST", "/items"),
        ("PATCH", "/items/{id}"),
    ],
)
def test_catalogue_writes_refuse_a_head(head_client, method, path):
    assert head_client.request(method, path.format(id=uuid4()), json={}).status_code == 403
