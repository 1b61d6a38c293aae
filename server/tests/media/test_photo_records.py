"""Rules that feedback, competitor records and promotions share."""

from uuid import uuid4

import pytest

from tests.clients import list_ids
from tests.uploads import upload_pdf, upload_photo


@pytest.fixture(params=["/feedback", "/competitor-records", "/promotions"])
def path(request):
    return request.param


@pytest.fixture
def build_request(path, customer):
    def build(photo_urls, date="2027-01-05"):
        fields = {
            "/feedback": {"customerId": str(customer.id), "kind": "COMPLAINT", "text": "Torn pack"},
            "/competitor-records": {"brand": "Zest", "product": "Tea 250 g"},
            "/promotions": {"type": "OTHER", "date": date, "place": "Hall", "attendees": 12},
        }[path]
        return {
            "id": str(uuid4()),
            "photoUrls": photo_urls,
            "createdAt": f"{date}T10:00:00+05:30",
            **fields,
        }

    return build


@pytest.fixture
def create_record(path, build_request):
    def create(client, **options):
        return client.post(path, json=build_request([upload_photo(client)], **options)).json()

    return create


@pytest.mark.parametrize(
    ("reader", "expected_status"),
    [
        ("executive", 200),
        ("head", 200),
        ("admin", 200),
        ("other_head", 404),
        ("other_executive", 404),
    ],
)
def test_record_and_photo_have_same_readers(
    request, path, create_record, executive_client, reader, expected_status
):
    record = create_record(executive_client)
    client = request.getfixturevalue(f"{reader}_client")

    assert client.get(f"{path}/{record['id']}").status_code == expected_status
    assert client.get(record["photoUrls"][0]).status_code == expected_status


def test_photo_needs_sign_in(executive_client, anonymous_client):
    assert anonymous_client.get(upload_photo(executive_client)).status_code == 401


def test_photo_without_record_has_the_scope_of_its_uploader(
    executive_client, head_client, other_head_client
):
    url = upload_photo(executive_client)

    assert (head_client.get(url).status_code, other_head_client.get(url).status_code) == (200, 404)


def test_create_replay_stores_one_record(path, build_request, executive_client):
    body = build_request([upload_photo(executive_client)])
    first = executive_client.post(path, json=body)

    replay = executive_client.post(path, json=body)

    assert replay.json() == first.json()
    assert list_ids(executive_client, path) == [body["id"]]


def test_create_keeps_photo_order(path, build_request, executive_client):
    urls = sorted((upload_photo(executive_client) for _ in range(3)), reverse=True)

    assert executive_client.post(path, json=build_request(urls)).json()["photoUrls"] == urls


def test_create_refuses_photo_of_another_user(path, build_request, executive_client, head_client):
    response = executive_client.post(path, json=build_request([upload_photo(head_client)]))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoUrls"])


def test_create_refuses_pdf_as_photo(path, build_request, admin_client):
    response = admin_client.post(path, json=build_request([upload_pdf(admin_client)]))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoUrls"])


def test_create_refuses_four_photos(path, build_request, executive_client):
    urls = [upload_photo(executive_client) for _ in range(4)]

    response = executive_client.post(path, json=build_request(urls))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoUrls"])


def test_list_omits_other_teams(path, create_record, executive_client, other_head_client):
    create_record(executive_client)

    assert list_ids(other_head_client, path) == []


def test_list_filters_by_person_and_date(
    path, create_record, executive, executive_client, head_client
):
    create_record(executive_client, date="2027-01-04")
    create_record(head_client, date="2027-01-05")
    expected = create_record(executive_client, date="2027-01-05")
    dates = {"from": "2027-01-05", "to": "2027-01-05"}

    assert list_ids(head_client, path, userId=str(executive.id), **dates) == [expected["id"]]


def test_list_pages_newest_first(path, create_record, executive_client):
    older = create_record(executive_client, date="2027-01-04")
    newer = create_record(executive_client, date="2027-01-05")

    first_page = executive_client.get(path, params={"limit": 1}).json()

    assert first_page["items"] == [newer]
    assert list_ids(executive_client, path, cursor=first_page["nextCursor"]) == [older["id"]]
