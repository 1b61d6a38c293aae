"""HTTP calls that the leave and mail tests share."""

from uuid import uuid4


def build_leave_body(start_date="2027-03-01", end_date="2027-03-02", **fields):
    body = {"id": str(uuid4()), "from": start_date, "to": end_date}
    return body | {"type": "CASUAL", "reason": "Family function"} | fields


def create_leave(client, **fields):
    return client.post("/leave", json=build_leave_body(**fields))


def create_leave_id(client, **fields):
    return create_leave(client, **fields).raise_for_status().json()["id"]


def decide_leave(client, leave_id, status="APPROVED", **fields):
    return client.post(f"/leave/{leave_id}/decision", json={"status": status} | fields)


def cancel_leave(client, leave_id):
    return client.post(f"/leave/{leave_id}/cancel", json={})
