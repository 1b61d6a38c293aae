import datetime as dt

import pytest

from beatbook.company_time import combine_company_time, get_current_time
from beatbook.leave.models import LeaveStatus
from tests import factories

DATE = dt.date(2026, 3, 2)


def parse_time(text):
    return combine_company_time(DATE, dt.time.fromisoformat(text))


def format_timestamp(text):
    return parse_time(text).strftime("%Y-%m-%dT%H:%M:%SZ")


def create_session(session, user, start, end, **columns):
    return factories.create_duty_session(
        session, user, parse_time(start), end_at=parse_time(end), **columns
    )


def get_attendance(client, **params):
    return client.get("/attendance", params={"date": str(DATE)} | params).json()


def test_hours_of_several_sessions_add_up(session, executive_client, executive, customer):
    create_session(session, executive, "09:00", "12:30")
    factories.create_visit(session, create_session(session, executive, "14:00", "18:05"), customer)

    day = get_attendance(executive_client)

    assert (day["startAt"], day["endAt"]) == (format_timestamp("09:00"), format_timestamp("18:05"))
    assert (day["durationMinutes"], day["visitCount"]) == (210 + 245, 1)


def test_open_session_lasts_until_now(session, executive_client, executive):
    start_at = get_current_time() - dt.timedelta(minutes=95)
    duty_session = factories.create_duty_session(session, executive, start_at)

    day = get_attendance(executive_client, date=str(duty_session.date))

    assert (day["endAt"], day["durationMinutes"]) == (None, 95)
    assert [gap["endAt"] for gap in day["gaps"]] == [None]


def test_day_without_duty_is_empty(executive_client):
    day = get_attendance(executive_client)

    assert (day["startAt"], day["durationMinutes"], day["distanceKm"]) == (None, 0, 0)


def test_route_and_distance_use_accepted_pings_only(session, executive_client, executive):
    duty_session = create_session(session, executive, "09:00", "09:10")
    factories.create_ping(session, duty_session, parse_time("09:00"), lat=12.97)
    factories.create_ping(session, duty_session, parse_time("09:04"), lat=12.99, accuracy_m=500)
    factories.create_ping(session, duty_session, parse_time("09:08"), lat=12.98)
    factories.create_ping(session, duty_session, parse_time("09:20"), lat=12.99)

    day = get_attendance(executive_client)

    assert [point["lat"] for point in day["route"]] == [12.97, 12.98]
    assert day["distanceKm"] == 1.112


def test_visit_has_distance_travelled_since_previous_visit(
    session, executive_client, executive, customer
):
    duty_session = create_session(session, executive, "09:00", "10:00")
    for time, lat in [("09:00", 12.97), ("09:11", 12.98), ("09:29", 13.00), ("09:50", 13.01)]:
        factories.create_ping(session, duty_session, parse_time(time), lat=lat)
    for time in ("09:10", "09:30"):
        factories.create_visit(session, duty_session, customer, parse_time(time))

    visits = get_attendance(executive_client)["visits"]

    assert [visit["travelDistanceM"] for visit in visits] == [1112, 2224]


def test_gap_is_more_than_ten_minutes_without_ping(session, executive_client, executive):
    duty_session = create_session(session, executive, "10:00", "10:35")
    for time in ("10:00", "10:10", "10:32"):
        factories.create_ping(session, duty_session, parse_time(time))

    (gap,) = get_attendance(executive_client)["gaps"]

    assert (gap["startAt"], gap["endAt"]) == (format_timestamp("10:10"), format_timestamp("10:32"))


def test_auto_closed_session_has_last_activity_and_no_trailing_gap(
    session, executive_client, executive, customer
):
    duty_session = create_session(session, executive, "17:00", "23:59", flags=["AUTO_CLOSED"])
    factories.create_ping(session, duty_session, parse_time("17:05"))
    factories.create_visit(
        session,
        duty_session,
        customer,
        parse_time("17:06"),
        check_out_at=parse_time("23:59"),
        check_out_fingerprint=None,
    )

    day = get_attendance(executive_client)

    assert (day["sessions"][0]["lastActivityAt"], day["gaps"]) == (format_timestamp("17:06"), [])


@pytest.mark.parametrize(
    ("status", "is_shown"), [(LeaveStatus.APPROVED, True), (LeaveStatus.PENDING, False)]
)
def test_only_approved_leave_is_shown(session, executive_client, executive, status, is_shown):
    factories.create_leave_request(session, executive, DATE, DATE, status=status)

    assert (get_attendance(executive_client)["leave"] is not None) == is_shown


def test_head_reads_orders_and_report_of_member(session, head_client, executive, customer, item):
    duty_session = create_session(session, executive, "09:00", "18:00")
    visit = factories.create_visit(session, duty_session, customer)
    factories.create_order(session, visit, [(item, 3)])
    factories.create_report(session, executive, date=DATE, notes="Market closed early")

    day = get_attendance(head_client, userId=str(executive.id))

    assert (day["userName"], day["orders"][0]["total"]) == ("Esha", "361.50")
    assert day["report"]["notes"] == "Market closed early"


@pytest.mark.parametrize("client_name", ["other_head_client", "other_executive_client"])
def test_user_outside_scope_is_not_found(request, executive, client_name):
    client = request.getfixturevalue(client_name)

    assert client.get("/attendance", params={"userId": str(executive.id)}).status_code == 404


def test_statement_count_does_not_grow_with_visits(
    session, executive_client, executive, customer, item, executed_statements
):
    statement_counts = []
    for start, end in [("09:00", "10:00"), ("11:00", "12:00"), ("13:00", "14:00")]:
        duty_session = create_session(session, executive, start, end)
        visit = factories.create_visit(session, duty_session, customer)
        factories.create_order(session, visit, [(item, 1)])
        executed_statements.clear()
        get_attendance(executive_client)
        statement_counts.append(len(executed_statements))

    assert len(set(statement_counts)) == 1
