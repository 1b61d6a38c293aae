from uuid import uuid4

import pytest

from beatbook.company_time import ONE_DAY, get_today
from tests import factories
from tests.field_writes import check_in, get_error, run_concurrently, submit_report

TRAINING = {"kind": "NON_VISIT", "nonVisitReason": "TRAINING"}

pytestmark = pytest.mark.usefixtures("noon")


def test_second_report_for_a_date_is_refused(executive_client):
    first = submit_report(executive_client, get_today(), **TRAINING)

    assert first.json()["nonVisitReason"] == "TRAINING"
    assert get_error(submit_report(executive_client, get_today())) == (409, "report_exists")


def test_replay_returns_the_stored_report(executive_client):
    report_id = uuid4()
    report = submit_report(executive_client, get_today(), id=report_id).json()

    assert submit_report(executive_client, get_today(), id=report_id).json() == report


def test_report_for_a_future_date_is_refused(executive_client):
    response = submit_report(executive_client, get_today() + ONE_DAY)

    assert get_error(response) == (422, "report_date_in_future")


def test_non_visit_report_needs_a_reason(executive_client):
    response = submit_report(executive_client, get_today(), kind="NON_VISIT")

    assert list(response.json()["fields"]) == ["nonVisitReason"]


def test_non_visit_report_is_refused_on_a_date_with_visits(
    session, executive_client, executive, customer
):
    factories.create_visit(session, factories.create_duty_session(session, executive), customer)

    response = submit_report(executive_client, get_today(), **TRAINING)

    assert get_error(response) == (409, "report_has_visits")


def test_visit_supersedes_the_non_visit_report(
    session, executive_client, executive, customer, noon
):
    submit_report(executive_client, get_today(), **TRAINING)
    duty_session = factories.create_duty_session(session, executive, noon)

    check_in(executive_client, duty_session.id, customer, noon)
    submit_report(executive_client, get_today())

    reports = executive_client.get("/reports").json()["items"]
    superseded_by_kind = {report["kind"]: report["isSuperseded"] for report in reports}
    assert superseded_by_kind == {"NON_VISIT": True, "EOD": False}


def test_concurrent_check_in_leaves_no_non_visit_report_in_force(
    session, executive_client, executive, customer, noon
):
    duty_session = factories.create_duty_session(session, executive, noon)

    visit, _ = run_concurrently(
        lambda: check_in(executive_client, duty_session.id, customer, noon),
        lambda: submit_report(executive_client, get_today(), **TRAINING),
    )

    reports = executive_client.get("/reports").json()["items"]
    assert visit.status_code == 200
    assert [report for report in reports if not report["isSuperseded"]] == []


def test_head_lists_only_the_teams_reports(session, head_client, executive, other_executive):
    report = factories.create_report(session, executive)
    factories.create_report(session, other_executive)

    assert [each["id"] for each in head_client.get("/reports").json()["items"]] == [str(report.id)]
