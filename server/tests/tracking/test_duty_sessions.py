import datetime as dt
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from beatbook.company_time import ONE_DAY, combine_company_time, get_today
from beatbook.tracking.models import DutySession
from beatbook.tracking.service import close_overdue_sessions
from tests import factories
from tests.field_writes import (
    build_line,
    build_ping,
    check_in,
    check_out,
    end_duty,
    get_error,
    get_time_yesterday,
    parse_time,
    place_order,
    run_concurrently,
    start_duty,
    submit_report,
    upload_pings,
)

MINUTE = dt.timedelta(minutes=1)
HOUR = dt.timedelta(hours=1)

pytestmark = pytest.mark.usefixtures("noon")


def list_duty_sessions(client):
    return client.get("/sync").json()["dutySessions"]


def test_replayed_start_does_not_reopen_the_session(executive_client, noon):
    session_id = uuid4()
    start_duty(executive_client, noon - HOUR, id=session_id)
    ended = end_duty(executive_client, session_id, noon).json()

    replayed = start_duty(executive_client, noon - HOUR, id=session_id).json()

    assert replayed == ended
    assert (replayed["status"], parse_time(replayed["endAt"])) == ("OFF", noon)


def test_id_of_another_users_session_is_a_conflict(executive_client, other_executive_client, noon):
    session_id = start_duty(executive_client, noon).json()["id"]

    response = start_duty(other_executive_client, noon, id=session_id)

    assert get_error(response) == (409, "id_conflict")


def test_second_end_with_another_time_is_a_conflict(executive_client, noon):
    session_id = start_duty(executive_client, noon - HOUR).json()["id"]
    end_duty(executive_client, session_id, noon)

    assert end_duty(executive_client, session_id, noon).status_code == 200
    assert get_error(end_duty(executive_client, session_id, noon + MINUTE)) == (409, "id_conflict")


def test_head_cannot_end_an_executives_session(executive_client, head_client, noon):
    session_id = start_duty(executive_client, noon).json()["id"]

    assert get_error(end_duty(head_client, session_id, noon)) == (404, "not_found")


@pytest.mark.parametrize(("skew_minutes", "expected"), [(4, []), (-90, ["CLOCK_SKEW"])])
def test_start_is_flagged_above_five_minutes_of_skew(
    executive_client, noon, skew_minutes, expected
):
    client_time = noon + skew_minutes * MINUTE
    executive_client.headers["X-Client-Time"] = client_time.isoformat()

    assert start_duty(executive_client, client_time).json()["flags"] == expected


@pytest.mark.parametrize("arrival_order", [(2, 1), (1, 2)])
def test_earlier_session_ends_at_the_later_start(executive_client, noon, arrival_order):
    for age_hours in arrival_order:
        start_duty(executive_client, noon - age_hours * HOUR)

    earlier, later = list_duty_sessions(executive_client)

    assert (parse_time(earlier["endAt"]), earlier["flags"]) == (noon - HOUR, ["OVERLAP"])
    assert (later["status"], later["flags"]) == ("ON", [])


def test_overlap_ends_the_open_visit(executive_client, customer, noon):
    session_id = start_duty(executive_client, noon - HOUR).json()["id"]
    visit_id = check_in(executive_client, session_id, customer, noon - HOUR).json()["id"]

    start_duty(executive_client, noon)

    visit = executive_client.get(f"/visits/{visit_id}").json()
    assert (parse_time(visit["checkOutAt"]), visit["flags"]) == (noon, ["OVERLAP"])


def test_late_end_before_the_next_start_clears_the_overlap(executive_client, noon):
    session_id = start_duty(executive_client, noon - 2 * HOUR).json()["id"]
    start_duty(executive_client, noon)

    ended = end_duty(executive_client, session_id, noon - HOUR).json()

    assert (parse_time(ended["endAt"]), ended["flags"]) == (noon - HOUR, [])


def test_session_dated_next_year_does_not_end_a_real_one(executive_client, noon):
    start_duty(executive_client, noon + 365 * ONE_DAY)

    assert start_duty(executive_client, noon + MINUTE).json()["status"] == "ON"


def test_concurrent_starts_leave_one_open_session(session, executive_client, noon):
    responses = run_concurrently(
        lambda: start_duty(executive_client, noon - MINUTE),
        lambda: start_duty(executive_client, noon),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert session.scalar(select(func.count()).where(DutySession.end_at.is_(None))) == 1


def test_two_stationary_phones_give_one_open_session_and_no_distance(executive_client, noon):
    first_id = start_duty(executive_client, noon - HOUR).json()["id"]
    second_id = start_duty(executive_client, noon - 30 * MINUTE).json()["id"]
    times = [noon - age * MINUTE for age in range(0, 60, 2)]
    upload_pings(executive_client, *(build_ping(first_id, at) for at in times))
    upload_pings(executive_client, *(build_ping(second_id, at, lat=12.979) for at in times))

    duty_sessions = list_duty_sessions(executive_client)

    assert [(each["status"], each["distanceKm"]) for each in duty_sessions] == [
        ("OFF", 0),
        ("ON", 0),
    ]


def test_job_closes_yesterdays_session_and_visit_at_2359(session, executive, customer):
    duty_session = factories.create_duty_session(session, executive, get_time_yesterday(9))
    visit = factories.create_visit(session, duty_session, customer, check_out_at=None)

    close_overdue_sessions(session)

    assert (duty_session.end_at, duty_session.flags) == (
        get_time_yesterday(23, 59),
        ["AUTO_CLOSED"],
    )
    assert (visit.check_out_at, visit.flags) == (get_time_yesterday(23, 59), ["AUTO_CLOSED"])


@pytest.mark.parametrize(("minute", "expected"), [(58, "ON"), (59, "OFF")])
def test_job_closes_todays_session_from_2359(session, executive, monkeypatch, minute, expected):
    duty_session = factories.create_duty_session(session, executive)
    now = combine_company_time(get_today(), dt.time(23, minute))
    monkeypatch.setattr("beatbook.tracking.service.get_current_time", lambda: now)

    close_overdue_sessions(session)

    assert duty_session.status == expected


def test_end_reported_the_next_day_keeps_the_automatic_close(executive_client, noon):
    session_id = start_duty(executive_client, get_time_yesterday(9)).json()["id"]

    ended = end_duty(executive_client, session_id, noon).json()

    assert parse_time(ended["endAt"]) == get_time_yesterday(23, 59)
    assert ended["flags"] == ["AUTO_CLOSED"]


def test_work_uploaded_after_the_automatic_close_is_accepted_unflagged(
    session, executive_client, executive, customer, item
):
    session_id = factories.create_duty_session(session, executive, get_time_yesterday(9)).id
    close_overdue_sessions(session)
    session.commit()

    visit_id = check_in(executive_client, session_id, customer, get_time_yesterday(16)).json()["id"]
    order = place_order(executive_client, visit_id, [build_line(item)], get_time_yesterday(16, 5))
    visit = check_out(executive_client, visit_id, get_time_yesterday(16, 10))
    upload_pings(
        executive_client,
        build_ping(session_id, get_time_yesterday(17), lat=12.97),
        build_ping(session_id, get_time_yesterday(17, 2), lat=12.972),
    )
    ended = end_duty(executive_client, session_id, get_time_yesterday(18, 30)).json()
    report = submit_report(executive_client, get_today() - ONE_DAY)

    assert (order.json()["flags"], visit.json()["flags"], ended["flags"]) == ([], [], [])
    assert (parse_time(ended["endAt"]), ended["distanceKm"]) == (get_time_yesterday(18, 30), 0.222)
    assert report.status_code == 200
