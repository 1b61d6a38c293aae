from uuid import uuid4

import pytest

from beatbook.company_time import ONE_DAY, get_today
from tests.uploads import PDF_CONTENT, upload_pdf, upload_photo


def post_price_list(client, effective_from="2027-01-01", **fields):
    body = {"id": str(uuid4()), "version": "January", "effectiveFrom": str(effective_from)}
    return client.post("/price-lists", json=body | fields)


def publish_price_list(client, effective_from="2027-01-01"):
    return post_price_list(client, effective_from, pdfUrl=upload_pdf(client)).json()


def test_executive_downloads_published_pdf(admin_client, executive_client):
    response = executive_client.get(publish_price_list(admin_client)["pdfUrl"])

    assert (response.headers["content-type"], response.content) == ("application/pdf", PDF_CONTENT)


def test_unpublished_pdf_is_hidden(admin_client, executive_client):
    assert executive_client.get(upload_pdf(admin_client)).status_code == 404


def test_price_list_refuses_photo(admin_client):
    response = post_price_list(admin_client, pdfUrl=upload_photo(admin_client))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["pdfUrl"])


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/price-lists"), ("POST", "/price-lists"), ("DELETE", "/price-lists/{id}")],
)
def test_head_cannot_manage_price_lists(head_client, method, path):
    assert head_client.request(method, path.format(id=uuid4())).status_code == 403


def test_list_orders_by_effective_date_then_upload_time(admin_client):
    replaced = publish_price_list(admin_client, "2027-02-01")
    replacement = publish_price_list(admin_client, "2027-02-01")
    earlier = publish_price_list(admin_client, "2027-01-01")

    assert admin_client.get("/price-lists").json()["items"] == [replacement, replaced, earlier]


def test_withdrawal_removes_future_list_and_hides_its_pdf(admin_client, executive_client):
    price_list = publish_price_list(admin_client, get_today() + ONE_DAY)

    admin_client.delete(f"/price-lists/{price_list['id']}")

    assert admin_client.get("/price-lists").json()["items"] == []
    assert executive_client.get(price_list["pdfUrl"]).status_code == 404


def test_withdrawal_refuses_list_in_force(admin_client):
    price_list = publish_price_list(admin_client, get_today())

    response = admin_client.delete(f"/price-lists/{price_list['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "price_list_in_force")
