from uuid import uuid4

from tests import factories
from tests.uploads import upload_photo


def post_feedback(client, customer, **fields):
    body = {
        "id": str(uuid4()),
        "customerId": str(customer.id),
        "kind": "COMPLAINT",
        "text": "Torn pack",
        "photoUrls": [upload_photo(client)],
        "createdAt": "2027-01-05T10:00:00+05:30",
    }
    return client.post("/feedback", json=body | fields)


def test_feedback_names_its_author_customer_and_item(executive_client, customer, item):
    feedback = post_feedback(executive_client, customer, itemId=str(item.id)).json()

    names = (feedback["userName"], feedback["customerName"], feedback["itemName"])
    assert names == ("Esha", customer.name, item.name)


def test_feedback_date_is_company_date_of_capture(executive_client, customer):
    response = post_feedback(executive_client, customer, createdAt="2027-01-05T19:00:00Z")

    assert response.json()["date"] == "2027-01-06"


def test_feedback_needs_a_photo(executive_client, customer):
    response = post_feedback(executive_client, customer, photoUrls=[])

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoUrls"])


def test_feedback_refuses_customer_of_another_territory(other_executive_client, customer):
    assert post_feedback(other_executive_client, customer).status_code == 404


def test_feedback_refuses_unknown_item(executive_client, customer):
    assert post_feedback(executive_client, customer, itemId=str(uuid4())).status_code == 404


def test_feedback_accepts_deactivated_customer(session, executive_client, territory):
    customer = factories.create_customer(session, territory, active=False)

    assert post_feedback(executive_client, customer).status_code == 200
