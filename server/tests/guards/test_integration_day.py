"""A whole day for an integration that sends only the required fields of the stable routes."""

import datetime as dt
from uuid import uuid4

import jwt
from fastapi.encoders import jsonable_encoder
from fastapi.testclient import TestClient

from beatbook.company_time import get_today
from tests.factories import PASSWORD
from tests.uploads import upload_photo


def call_api(client, request, **body):
    response = client.request(*request.split(), json=jsonable_encoder(body) if body else None)
    assert response.is_success, f"{request}: {response.text}"
    return response.json()


def sign_in(app, identifier, password):
    client = TestClient(app)
    login = call_api(client, "POST /auth/login", identifier=identifier, password=password)
    tokens = call_api(client, "POST /auth/refresh", refreshToken=login["refreshToken"])
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})
    assert (claims["sub"], claims["role"]) == (login["user"]["id"], login["user"]["role"])
    assert claims["authId"]
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return client


def create_user(app, admin, code, **fields):
    user = call_api(admin, "POST /users", employeeCode=code, name=code, **fields)
    client = sign_in(app, code, user["initialPassword"])
    passwords = {"currentPassword": user["initialPassword"], "newPassword": PASSWORD}
    call_api(client, "POST /auth/password", **passwords)
    return user["id"], client


def create_master_data(admin):
    territory_id = call_api(admin, "POST /territories", name="North")["id"]
    shop = {"code": "C1", "name": "Shop", "type": "RETAILER", "lat": 12.97, "lng": 77.59}
    call_api(admin, "POST /customers", **shop, territoryId=territory_id)
    category_id = call_api(admin, "POST /categories", name="Home")["id"]
    sub_category_id = call_api(admin, "POST /categories", name="Bath", parentId=category_id)["id"]
    soap = {"code": "I1", "name": "Soap", "unit": "box", "price": "125.00"}
    call_api(admin, "POST /items", **soap, subCategoryId=sub_category_id)
    return territory_id


def record_visit(executive, session_id, at):
    synced = call_api(executive, "GET /sync?since=")
    [customer], [item], visit_id = synced["customers"], synced["items"], uuid4()
    check_in = {"checkInAt": at, "checkInLat": 12.971, "checkInLng": 77.59}
    visit = call_api(
        executive,
        "POST /visits",
        id=visit_id,
        sessionId=session_id,
        customerId=customer["id"],
        **check_in,
    )
    lines = [{"itemId": item["id"], "qty": 20, "unitPrice": item["price"]}]
    order = call_api(
        executive,
        "POST /orders",
        clientId=uuid4(),
        visitId=visit_id,
        placedAt=at,
        remarks="",
        lines=lines,
    )
    call_api(executive, f"POST /visits/{visit_id}/check-out", checkOutAt=at, discussion="")
    assert visit["distanceFromCustomerM"] == 111
    assert (order["total"], order["status"]) == ("2500.00", "PLACED")
    assert call_api(executive, f"GET /orders?customerId={customer['id']}")["items"] == [order]


def test_whole_day(app, admin, noon):
    today, start_at, session_id = get_today(), noon - dt.timedelta(minutes=90), uuid4()
    admin = sign_in(app, admin.employee_code, PASSWORD)
    territory_ids = [create_master_data(admin)]
    head_id, head = create_user(app, admin, "H1", role="HEAD", territoryIds=[])
    user_id, executive = create_user(
        app, admin, "E1", role="SE", supervisorId=head_id, territoryIds=territory_ids
    )
    month = f"{today:%Y-%m}"
    call_api(head, "PUT /targets", userId=user_id, month=month, valueTarget="10000", visitTarget=9)

    call_api(executive, "POST /duty-sessions", id=session_id, startAt=start_at)
    pings = [
        {
            "id": uuid4(),
            "sessionId": session_id,
            "lat": lat,
            "lng": 77.59,
            "accuracyM": 10,
            "at": at,
        }
        for lat, at in [(12.96, start_at), (12.97, noon)]
    ]
    call_api(executive, "POST /pings", pings=pings)
    call_api(executive, "POST /location-status", sessionId=session_id, isLocationOff=True, at=noon)
    [member] = call_api(head, "GET /team/live")["members"]
    record_visit(executive, session_id, noon)
    photo_url = upload_photo(executive)
    call_api(executive, f"POST /duty-sessions/{session_id}/end", endAt=noon)
    call_api(
        executive, "POST /reports", id=uuid4(), date=today, kind="EOD", notes="", submittedAt=noon
    )
    leave_id, dates = uuid4(), {"from": today, "to": today}
    call_api(executive, "POST /leave", id=leave_id, **dates, type="SICK", reason="Fever")
    leave = call_api(head, f"POST /leave/{leave_id}/decision", status="APPROVED")
    attendance = call_api(head, f"GET /attendance?date={today}&userId={user_id}")
    summary = call_api(head, f"GET /summary?month={month}&userId={user_id}")

    assert (member["userId"], member["lat"], member["isLocationOff"]) == (user_id, 12.97, True)
    assert [each.get(photo_url).status_code for each in (executive, head, admin)] == [200] * 3
    assert leave["status"] == "APPROVED"
    assert (attendance["durationMinutes"], attendance["distanceKm"]) == (90, 1.112)
    assert attendance["visitCount"] == 1
    assert (summary["orderValue"], summary["achievementPercent"]) == ("2500.00", 25)
