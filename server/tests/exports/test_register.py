import datetime as dt

from beatbook.leave.models import LeaveStatus
from beatbook.reports.models import NonVisitReason, ReportKind
from tests import factories
from tests.spreadsheets import download_export, export_rows, pick_columns, read_first_sheet

MONTH = "2026-03"


def create_duty(session, user, day, start_time, end_time, **columns):
    start_at, end_at = (
        dt.datetime.fromisoformat(f"{MONTH}-{day:02d}T{time}+05:30")
        for time in (start_time, end_time)
    )
    return factories.create_duty_session(session, user, start_at, end_at=end_at, **columns)


def export_executive_rows(client):
    rows = export_rows(client, "attendance", month=MONTH)
    return [row for row in rows if row["employee_code"] == "SE1"]


def test_sessions_of_a_day_add_up(head_client, session, executive):
    create_duty(session, executive, 1, "09:00", "12:30", distance_km=4.5, distance_version=1)
    create_duty(session, executive, 1, "14:00", "18:00", distance_km=1.25, distance_version=1)

    rows = export_executive_rows(head_client)[:1]

    assert pick_columns(rows, "status", "hours", "distance_km") == [("PRESENT", "7.50", "5.75")]


def test_distance_includes_new_pings(head_client, session, executive):
    duty_session = create_duty(session, executive, 1, "09:00", "10:00")
    factories.create_ping(session, duty_session, duty_session.start_at, lat=12.97)
    factories.create_ping(session, duty_session, duty_session.end_at, lat=12.98)

    assert export_executive_rows(head_client)[0]["distance_km"] == "1.11"


def test_auto_closed_hours_are_totalled_separately(head_client, session, executive):
    create_duty(session, executive, 1, "09:00", "17:00")
    create_duty(session, executive, 2, "09:59", "23:59", flags=["AUTO_CLOSED"])

    rows = export_executive_rows(head_client)

    assert pick_columns([rows[1], rows[31]], "status", "hours", "auto_closed_hours", "flags") == [
        ("PRESENT", "0.00", "14.00", "AUTO_CLOSED"),
        ("TOTAL", "8.00", "14.00", ""),
    ]


def test_day_without_duty_has_its_cause(head_client, session, executive, customer):
    dates = [dt.date(2026, 3, day) for day in range(1, 5)]
    factories.create_leave_request(
        session, executive, dates[0], dates[0], status=LeaveStatus.APPROVED
    )
    factories.create_report(
        session,
        executive,
        date=dates[1],
        kind=ReportKind.NON_VISIT,
        non_visit_reason=NonVisitReason.TRAINING,
    )
    factories.create_plan(session, executive, [customer], date=dates[2])
    factories.create_leave_request(session, executive, dates[3], dates[3])

    rows = export_executive_rows(head_client)[:4]

    assert pick_columns(rows, "status", "leave_type", "non_visit_reason") == [
        ("LEAVE", "CASUAL", ""),
        ("NON_VISIT", "", "TRAINING"),
        ("ABSENT", "", ""),
        ("NO_DUTY", "", ""),
    ]


def test_disabled_user_is_listed_only_for_a_month_with_work(head_client, session, executive):
    create_duty(session, executive, 1, "09:00", "17:00")
    executive.active = False
    session.commit()

    assert len(export_executive_rows(head_client)) == 32
    assert {row["employee_code"] for row in export_rows(head_client, "attendance")} == {"HEAD1"}


def test_head_gets_only_the_team(head_client, executive, other_executive):
    content = download_export(head_client, "attendance", format="xlsx")

    assert {row[0] for row in read_first_sheet(content)[1:]} == {"HEAD1", "SE1"}
