import datetime as dt
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from beatbook.tracking.models import (
    IS_LOCATION_OFF,
    IS_POSITION_OF_SESSION,
    DutySession,
    LatestPosition,
    LocationPing,
)
from tests import factories
from tests.field_writes import build_ping, end_duty, get_error, post_json, start_duty, upload_pings

MINUTE = dt.timedelta(minutes=1)


@pytest.fixture
def session_id(session, executive, noon):
    return factories.create_duty_session(session, executive, noon - 60 * MINUTE).id


def count_pings(session):
    return session.scalar(select(func.count()).select_from(LocationPing))


def get_marker_lat(session):
    return session.scalar(select(LatestPosition.lat))


def get_distance_km(client):
    return client.get("/sync").json()["dutySessions"][0]["distanceKm"]


def report_location_status(client, session_id, is_location_off, at):
    body = {"sessionId": session_id, "isLocationOff": is_location_off, "at": at}
    return post_json(client, "/location-status", body)


def is_location_off(session):
    return session.scalar(
        select(IS_LOCATION_OFF)
        .select_from(DutySession)
        .outerjoin(LatestPosition, IS_POSITION_OF_SESSION)
    )


def test_replayed_batch_stores_each_ping_once(session, executive_client, session_id, noon):
    pings = [build_ping(session_id, noon - age * MINUTE) for age in range(3)]
    upload_pings(executive_client, *pings)

    response = upload_pings(executive_client, *pings, pings[0])

    assert (response.status_code, count_pings(session)) == (200, 3)


def test_marker_ignores_a_ping_dated_next_year(session, executive_client, session_id, noon):
    upload_pings(executive_client, build_ping(session_id, noon + dt.timedelta(days=365), lat=13.5))
    upload_pings(executive_client, build_ping(session_id, noon, lat=12.98))

    assert (get_marker_lat(session), count_pings(session)) == (12.98, 2)


def test_older_ping_does_not_move_the_marker(session, executive_client, session_id, noon):
    upload_pings(executive_client, build_ping(session_id, noon, lat=12.98))
    upload_pings(executive_client, build_ping(session_id, noon - MINUTE, lat=12.99))

    assert get_marker_lat(session) == 12.98


def test_marker_follows_the_open_session(session, executive_client, session_id, noon):
    upload_pings(executive_client, build_ping(session_id, noon, lat=12.91))
    new_session_id = start_duty(executive_client, noon - 10 * MINUTE).json()["id"]

    upload_pings(executive_client, build_ping(new_session_id, noon - 5 * MINUTE, lat=12.92))
    upload_pings(executive_client, build_ping(session_id, noon + MINUTE, lat=12.93))

    assert get_marker_lat(session) == 12.92


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": 999},
        {"lat": 12.975, "accuracyM": 101},
        {"lat": 12.975, "accuracyM": -1},
        {"lat": 12.975, "mocked": True},
        {"lat": 12.975, "at": "1970-01-01T00:00:00Z"},
        {"battery": 1e9},
    ],
)
def test_implausible_ping_is_kept_but_not_counted(
    session, executive_client, session_id, noon, fields
):
    upload_pings(
        executive_client,
        build_ping(session_id, noon - 4 * MINUTE),
        build_ping(session_id, noon) | fields,
    )

    assert (count_pings(session), get_distance_km(executive_client)) == (2, 0)


@pytest.mark.parametrize(
    "fields", [{"lat": "NaN"}, {"at": "9999-12-31T23:59:59Z"}, {"at": "2027-01-01T00:00:00+23:00"}]
)
def test_unstorable_ping_is_refused(executive_client, session_id, noon, fields):
    response = upload_pings(executive_client, build_ping(session_id, noon) | fields)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("ping_count", "status_code"), [(0, 200), (500, 200), (501, 422)])
def test_batch_holds_up_to_500_pings(executive_client, session_id, noon, ping_count, status_code):
    pings = [build_ping(session_id, noon) for _ in range(ping_count)]

    assert upload_pings(executive_client, *pings).status_code == status_code


def test_batch_with_an_unknown_session_is_refused_whole(
    session, executive_client, session_id, noon
):
    response = upload_pings(
        executive_client, build_ping(session_id, noon), build_ping(uuid4(), noon)
    )

    assert (get_error(response), count_pings(session)) == ((404, "not_found"), 0)


def test_batch_for_a_foreign_session_is_refused(session, head_client, session_id, noon):
    response = upload_pings(head_client, build_ping(session_id, noon))

    assert (get_error(response), count_pings(session)) == ((404, "not_found"), 0)


def test_anonymous_batch_is_refused(anonymous_client, session_id, noon):
    response = upload_pings(anonymous_client, build_ping(session_id, noon))

    assert get_error(response) == (401, "invalid_token")


def test_batch_of_a_disabled_user_is_refused(
    session, executive_client, executive, session_id, noon
):
    executive.active = False
    session.commit()

    response = upload_pings(executive_client, build_ping(session_id, noon))

    assert (get_error(response), count_pings(session)) == ((403, "disabled"), 0)


def test_distance_follows_capture_order_across_batches(executive_client, session_id, noon):
    for age_minutes, lat in [(4, 12.970), (0, 12.974), (2, 12.972)]:
        upload_pings(executive_client, build_ping(session_id, noon - age_minutes * MINUTE, lat=lat))
        get_distance_km(executive_client)

    assert get_distance_km(executive_client) == 0.445


def test_end_removes_later_pings_from_the_distance(executive_client, session_id, noon):
    for age_minutes, lat in [(4, 12.970), (2, 12.972), (0, 12.974)]:
        upload_pings(executive_client, build_ping(session_id, noon - age_minutes * MINUTE, lat=lat))
    get_distance_km(executive_client)

    assert end_duty(executive_client, session_id, noon - MINUTE).json()["distanceKm"] == 0.222


@pytest.mark.parametrize(("ping_offset_minutes", "expected"), [(-1, True), (1, False)])
def test_only_a_later_ping_clears_location_off(
    session, executive_client, session_id, noon, ping_offset_minutes, expected
):
    report_location_status(executive_client, session_id, True, noon)

    upload_pings(executive_client, build_ping(session_id, noon + ping_offset_minutes * MINUTE))

    assert is_location_off(session) is expected


def test_older_status_does_not_replace_a_newer_one(session, executive_client, session_id, noon):
    report_location_status(executive_client, session_id, True, noon)
    report_location_status(executive_client, session_id, False, noon - MINUTE)

    assert is_location_off(session) is True
