"""A valid body, with its optional fields, for every request of the access matrix that has one."""

from uuid import uuid4

from fastapi.encoders import jsonable_encoder

from beatbook.company_time import ONE_DAY
from tests.factories import PASSWORD, PIN_LAT, PIN_LNG
from tests.field_writes import build_ping
from tests.guards.company import PRIVATE_TEXT
from tests.spreadsheets import ITEM_HEADER
from tests.uploads import encode_image

PIN = {"lat": PIN_LAT, "lng": PIN_LNG}


def _build_auth_bodies(company):
    return {
        "POST /auth/login": {"identifier": PRIVATE_TEXT, "password": PASSWORD},
        "POST /auth/refresh": {"refreshToken": company.refresh_token},
        "POST /auth/logout": {"refreshToken": company.refresh_token},
        "POST /auth/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
    }


def _build_working_day_bodies(company):
    now, session_id = company.now, company.duty_session
    return {
        "POST /duty-sessions": {"id": uuid4(), "startAt": now},
        "POST /duty-sessions/{duty_session}/end": {"endAt": now},
        "POST /pings": {"pings": [build_ping(session_id, now, battery=50, mocked=False)]},
        "POST /location-status": {"sessionId": session_id, "isLocationOff": True, "at": now},
        "POST /stop-skips": {
            "id": uuid4(),
            "stopId": company.stop,
            "date": company.today,
            "reason": "Closed",
        },
        "POST /visits": {
            "id": uuid4(),
            "sessionId": session_id,
            "customerId": company.customer,
            "stopId": company.stop,
            "checkInAt": now,
            "checkInLat": PIN_LAT,
            "checkInLng": PIN_LNG,
            "accuracyM": 10,
            "offSiteReason": "None",
        },
        "POST /visits/{unfinished_visit}/check-out": {
            "checkOutAt": now,
            "discussion": "Stock",
            "outcome": "NO_ORDER",
            "outcomeReason": "Enough stock",
        },
        "POST /visits/{unfinished_visit}/discussion": {"discussion": "Stock"},
        "POST /orders": {
            "clientId": uuid4(),
            "visitId": company.unfinished_visit,
            "placedAt": now,
            "remarks": "Urgent",
            "lines": [{"itemId": company.item, "qty": 3, "unitPrice": "120.50"}],
        },
        "POST /orders/{order}/cancel": {"cancelledAt": now, "reason": "Mistake"},
        "POST /reports": {
            "id": uuid4(),
            "date": company.today - ONE_DAY,
            "kind": "NON_VISIT",
            "nonVisitReason": "OFFICE",
            "notes": "Meeting",
            "submittedAt": now,
        },
    }


def _build_field_record_bodies(company):
    record = {"id": uuid4(), "createdAt": company.now}
    photo_record = record | {"photoUrls": [company.photo_url]}
    return {
        "POST /feedback": photo_record
        | {
            "customerId": company.customer,
            "itemId": company.item,
            "kind": "COMPLAINT",
            "text": "Leaks",
        },
        "POST /competitor-records": photo_record
        | {
            "customerId": company.customer,
            "brand": "Rival",
            "product": "Soap",
            "price": "9.50",
            "scheme": "Two for one",
            "notes": "New",
        },
        "POST /promotions": photo_record
        | {"type": "OTHER", "date": company.today, "place": "Hall", "attendees": 5, "notes": "Tea"},
        "POST /coaching-calls": record
        | {
            "seIds": [company.owner],
            "date": company.today,
            "markets": "Old town",
            "observations": "Thorough",
            "rating": 4,
            "actions": "None",
        },
        "POST /field-customers": record | _build_customer(company) | {"accuracyM": 10},
    }


def _build_planning_bodies(company):
    target = {
        "userId": company.owner,
        "month": company.month,
        "valueTarget": "100.00",
        "visitTarget": 5,
    }
    return {
        "POST /leave": {
            "id": uuid4(),
            "from": company.tomorrow,
            "to": company.tomorrow,
            "type": "SICK",
            "reason": "Fever",
        },
        "POST /leave/{leave}/decision": {"status": "APPROVED", "comment": "Rest"},
        "PUT /plans": {
            "userId": company.owner,
            "kind": "DAILY",
            "date": company.tomorrow,
            "customerIds": [company.customer],
        },
        "PUT /targets": target,
        "PUT /targets/batch": {"targets": [target]},
        "PUT /attention/reviews": {
            "kind": "OFF_SITE",
            "recordId": company.visit,
            "isReviewed": True,
        },
    }


def _build_customer(company):
    contact = {"phone": "080 1234", "address": "1 Main Road"}
    return {"name": "Shop", "type": "DEALER", "territoryId": company.territory} | contact | PIN


def _build_master_data_bodies(company):
    customer = _build_customer(company) | {"code": "NEW"}
    item = {
        "code": "NEW",
        "name": "Soap",
        "subCategoryId": company.category,
        "unit": "box",
        "price": "9.50",
    }
    user = {
        "employeeCode": "NEW",
        "name": "Nila",
        "role": "SE",
        "email": "nila@example.com",
        "supervisorId": company.head,
        "territoryIds": [company.territory],
    }
    return {
        "POST /customers": customer,
        "PATCH /customers/{customer}": customer,
        "POST /territories": {"name": "East", "parentId": company.territory},
        "PATCH /territories/{territory}": {"name": "East"},
        "POST /categories": {"name": "Soaps"},
        "PATCH /categories/{category}": {"name": "Soaps"},
        "POST /items": item,
        "PATCH /items/{item}": item,
        "POST /price-lists": {
            "id": uuid4(),
            "version": "2",
            "effectiveFrom": company.today,
            "pdfUrl": company.pdf_url,
        },
        "POST /users": user,
        "PATCH /users/{owner}": user,
    }


def build_body(company, request):
    """Returns the JSON body of `request` with a new record ID, or None when it has none."""
    bodies = (
        _build_auth_bodies(company)
        | _build_working_day_bodies(company)
        | _build_field_record_bodies(company)
        | _build_planning_bodies(company)
        | _build_master_data_bodies(company)
    )
    return jsonable_encoder(bodies.get(request))


def build_request(company, request):
    """Returns the arguments of `client.request` for a request of the access matrix."""
    method, url = request.format_map(vars(company)).split()
    arguments = {"method": method, "url": url}
    if request == "POST /media":
        return arguments | {"data": {"id": str(uuid4())}, "files": {"file": encode_image()}}
    if request == "POST /imports/items":
        return arguments | {"files": {"file": f"{ITEM_HEADER}A1,Soap,Home,Bath,box,9".encode()}}
    return arguments | {"json": build_body(company, request)}
