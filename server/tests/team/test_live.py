import datetime as dt

from beatbook.company_time import combine_company_time, get_current_time, get_today
from beatbook.leave.models import LeaveStatus
from beatbook.orders.models import OrderStatus
from beatbook.reports.models import NonVisitReason, ReportKind
from tests import factories

MINUTE = dt.timedelta(minutes=1)


def get_live_view(client):
    response = client.get("/team/live")
    assert response.status_code == 200
    return response.json()


def get_roster_entry(client):
    (entry,) = get_live_view(client)["roster"]
    return entry


def start_duty(session, user, minutes_ago=30, **columns):
    start_at = get_current_time() - minutes_ago * MINUTE
    return factories.create_duty_session(session, user, start_at, **columns)


def test_member_has_latest_position(session, head_client, executive):
    captured_at = get_current_time() - 9 * MINUTE
    factories.create_ping(session, start_duty(session, executive), captured_at, lat=12.98)

    (member,) = get_live_view(head_client)["members"]

    assert dt.datetime.fromisoformat(member.pop("lastSeenAt")) == captured_at
    assert member == {
        "userId": str(executive.id),
        "lat": 12.98,
        "lng": factories.PIN_LNG,
        "isStale": False,
        "isLocationOff": False,
    }


def test_member_is_stale_ten_minutes_after_capture(session, head_client, executive):
    now = get_current_time()
    duty_session = start_duty(session, executive)
    factories.create_ping(session, duty_session, now - 11 * MINUTE, received_at=now)

    assert get_live_view(head_client)["members"][0]["isStale"] is True


def test_member_has_no_position_from_an_earlier_session(session, head_client, executive):
    end_at = get_current_time() - 20 * MINUTE
    factories.create_ping(session, start_duty(session, executive, end_at=end_at), end_at)
    start_duty(session, executive, minutes_ago=1)

    (member,) = get_live_view(head_client)["members"]

    assert (member["lat"], member["lastSeenAt"], member["isStale"]) == (None, None, False)


def test_member_shows_location_off(session, head_client, executive):
    start_duty(
        session, executive, is_location_reported_off=True, location_reported_at=get_current_time()
    )

    assert get_live_view(head_client)["members"][0]["isLocationOff"] is True


def test_user_off_duty_has_no_position_or_battery(session, head_client, executive):
    start_at = combine_company_time(get_today())
    duty_session = factories.create_duty_session(session, executive, start_at, end_at=start_at)
    factories.create_ping(session, duty_session, start_at, battery=80)

    view = get_live_view(head_client)

    assert view["members"] == []
    (entry,) = view["roster"]
    assert (entry["status"], entry["lastSeenAt"], entry["battery"]) == ("ENDED", None, None)
    assert "lat" not in entry


def test_roster_lists_user_who_has_not_started(session, head_client, executive, customer):
    factories.create_plan(session, executive, [customer])

    entry = get_roster_entry(head_client)

    assert (entry["status"], entry["plannedStopCount"]) == ("NOT_STARTED", 1)


def test_roster_shows_approved_leave_without_its_stops(session, head_client, executive, customer):
    factories.create_plan(session, executive, [customer])
    today = get_today()
    factories.create_leave_request(session, executive, today, today, status=LeaveStatus.APPROVED)

    entry = get_roster_entry(head_client)

    assert (entry["status"], entry["plannedStopCount"]) == ("ON_LEAVE", 0)


def test_roster_ignores_pending_leave(session, head_client, executive):
    factories.create_leave_request(session, executive, get_today(), get_today())

    assert get_roster_entry(head_client)["status"] == "NOT_STARTED"


def test_roster_gives_reason_of_non_visit_report(session, head_client, executive):
    factories.create_report(
        session, executive, kind=ReportKind.NON_VISIT, non_visit_reason=NonVisitReason.TRAINING
    )

    assert get_roster_entry(head_client)["nonVisitReason"] == "TRAINING"


def test_roster_names_customer_of_open_visit(session, head_client, executive, customer):
    duty_session = start_duty(session, executive)
    factories.create_ping(session, duty_session, get_current_time(), battery=64)
    factories.create_visit(session, duty_session, customer, check_out_at=None)

    entry = get_roster_entry(head_client)

    assert (entry["status"], entry["customerName"]) == ("IN_VISIT", customer.name)
    assert entry["battery"] == 64


def test_roster_counts_no_cancelled_order(session, head_client, executive, customer, item):
    visit = factories.create_visit(session, start_duty(session, executive, 0), customer)
    factories.create_order(session, visit, [(item, 3)])
    factories.create_order(session, visit, [(item, 9)], status=OrderStatus.CANCELLED)

    entry = get_roster_entry(head_client)

    assert (entry["visitCount"], entry["orderCount"], entry["orderValue"]) == (1, 1, "361.50")


def test_head_sees_only_active_direct_reports(
    session, head, head_client, executive, other_executive
):
    disabled_user = factories.create_user(session, supervisor_id=head.id, active=False)
    for user in (head, other_executive, disabled_user):
        start_duty(session, user)

    view = get_live_view(head_client)

    assert view["members"] == []
    assert [entry["name"] for entry in view["roster"]] == ["Esha"]


def test_administrator_sees_everyone(admin_client, executive, other_executive):
    names = [entry["name"] for entry in get_live_view(admin_client)["roster"]]

    assert names == ["Esha", "Hari", "Hema", "Omar"]


def test_executive_is_forbidden(executive_client):
    assert executive_client.get("/team/live").status_code == 403
