import datetime as dt

from beatbook.company_time import ONE_DAY, combine_company_time, get_today
from beatbook.leave.models import LeaveStatus
from tests import factories

DATE = dt.date(2026, 3, 2)


def list_missing_names(client, **params):
    response = client.get("/team/missing-reports", params={"date": str(DATE)} | params)
    return [item["userName"] for item in response.json()["items"]]


def create_workday(session, user, date):
    start_at = combine_company_time(date, dt.time(9))
    factories.create_duty_session(session, user, start_at, end_at=start_at)


def test_day_on_duty_needs_report(session, head_client, executive, other_executive):
    create_workday(session, executive, DATE)
    create_workday(session, other_executive, DATE)

    assert list_missing_names(head_client) == ["Esha"]


def test_planned_day_needs_report(session, head_client, executive, customer):
    factories.create_plan(session, executive, [customer], date=DATE)

    assert list_missing_names(head_client) == ["Esha"]


def test_day_with_empty_plan_needs_no_report(session, head_client, executive):
    factories.create_plan(session, executive, [], date=DATE)

    assert list_missing_names(head_client) == []


def test_day_of_approved_leave_needs_no_report(session, head_client, executive, customer):
    factories.create_plan(session, executive, [customer], date=DATE)
    factories.create_leave_request(session, executive, DATE, DATE, status=LeaveStatus.APPROVED)

    assert list_missing_names(head_client) == []


def test_filed_report_is_not_missing(session, head_client, executive):
    create_workday(session, executive, DATE)
    factories.create_report(session, executive, date=DATE)

    assert list_missing_names(head_client) == []


def test_superseded_report_does_not_count(session, head_client, executive):
    create_workday(session, executive, DATE)
    factories.create_report(session, executive, date=DATE, is_superseded=True)

    assert list_missing_names(head_client) == ["Esha"]


def test_future_date_needs_no_report(session, head_client, executive, customer):
    tomorrow = get_today() + ONE_DAY
    factories.create_plan(session, executive, [customer], date=tomorrow)

    assert list_missing_names(head_client, date=str(tomorrow)) == []


def test_default_range_is_seven_days_before_today(session, head_client, executive):
    today = get_today()
    for day_count in (0, 1, 7, 8):
        create_workday(session, executive, today - day_count * ONE_DAY)

    items = head_client.get("/team/missing-reports").json()["items"]

    assert [item["date"] for item in items] == [str(today - ONE_DAY), str(today - 7 * ONE_DAY)]


def test_user_of_another_team_is_not_found(head_client, other_executive):
    response = head_client.get("/team/missing-reports", params={"userId": str(other_executive.id)})

    assert response.status_code == 404
