"""The phone's queued writes. Keyword arguments override wire fields."""

import datetime as dt
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from fastapi.encoders import jsonable_encoder

from beatbook.company_time import ONE_DAY, combine_company_time, get_today
from tests.factories import PIN_LAT, PIN_LNG


def get_time_yesterday(hour, minute=0):
    return combine_company_time(get_today() - ONE_DAY, dt.time(hour, minute))


def parse_time(text):
    return dt.datetime.fromisoformat(text)


def get_error(response):
    return response.status_code, response.json().get("code")


def run_concurrently(*calls):
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def post_json(client, path, body):
    return client.post(path, json=jsonable_encoder(body))


def start_duty(client, start_at, **fields):
    return post_json(client, "/duty-sessions", {"id": uuid4(), "startAt": start_at} | fields)


def end_duty(client, session_id, end_at):
    return post_json(client, f"/duty-sessions/{session_id}/end", {"endAt": end_at})


def build_ping(session_id, at, **fields):
    position = {"lat": PIN_LAT, "lng": PIN_LNG, "accuracyM": 10}
    return {"id": uuid4(), "sessionId": session_id, "at": at} | position | fields


def upload_pings(client, *pings):
    return post_json(client, "/pings", {"pings": pings})


def check_in(client, session_id, customer, check_in_at, **fields):
    body = {
        "id": uuid4(),
        "sessionId": session_id,
        "customerId": customer.id,
        "checkInAt": check_in_at,
        "checkInLat": PIN_LAT,
        "checkInLng": PIN_LNG,
        "accuracyM": 10,
    }
    return post_json(client, "/visits", body | fields)


def check_out(client, visit_id, check_out_at, **fields):
    body = {"checkOutAt": check_out_at, "discussion": ""}
    return post_json(client, f"/visits/{visit_id}/check-out", body | fields)


def build_line(item, qty=3, unit_price="120.50"):
    return {"itemId": item.id, "qty": qty, "unitPrice": unit_price}


def place_order(client, visit_id, lines, placed_at, **fields):
    body = {"clientId": uuid4(), "visitId": visit_id, "placedAt": placed_at, "lines": lines}
    return post_json(client, "/orders", body | {"remarks": ""} | fields)


def submit_report(client, date, **fields):
    submitted_at = combine_company_time(date, dt.time(18, 30))
    body = {"id": uuid4(), "date": date, "kind": "EOD", "notes": "", "submittedAt": submitted_at}
    return post_json(client, "/reports", body | fields)
