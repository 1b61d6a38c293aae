import datetime as dt
from decimal import Decimal

import pytest

from beatbook.company_time import ONE_DAY, combine_company_time, get_today
from beatbook.leave.models import LeaveStatus
from beatbook.orders.models import OrderStatus
from tests import factories

MONDAY = dt.date(2026, 4, 6)
APRIL = {"from": "2026-04-01", "to": "2026-04-30"}


def get_totals(client, period=APRIL):
    return client.get("/performance", params=period).json()["totals"]


def create_workday(session, user, date=MONDAY):
    start_at = combine_company_time(date, dt.time(9))
    return factories.create_duty_session(
        session, user, start_at, end_at=start_at + dt.timedelta(hours=8)
    )


@pytest.fixture
def workday(session, executive):
    return create_workday(session, executive)


@pytest.fixture
def create_sale(session, customer):
    """Returns a function that stores a visit with one order of `value`."""
    unit_item = factories.create_item(session, price=Decimal(1))

    def create(user, value, date=MONDAY, **columns):
        visit = factories.create_visit(session, create_workday(session, user, date), customer)
        factories.create_order(session, visit, [(unit_item, value)], **columns)

    return create


def test_achievement_is_order_value_over_target(session, executive_client, executive, create_sale):
    factories.create_target(session, executive, month="2026-04", value_target=10_000)
    create_sale(executive, 1500)
    create_sale(executive, 1000, date=dt.date(2026, 4, 30))
    create_sale(executive, 700, date=dt.date(2026, 5, 1))

    totals = get_totals(executive_client)

    assert (totals["orderValue"], totals["achievementPercent"]) == ("2500.00", 2500 / 10_000 * 100)


def test_visit_achievement_is_visits_over_target(
    session, executive_client, executive, workday, customer
):
    factories.create_target(session, executive, month="2026-04", visit_target=8)
    for _ in range(2):
        factories.create_visit(session, workday, customer)

    assert get_totals(executive_client)["visitAchievementPercent"] == 2 / 8 * 100


def test_week_takes_its_share_of_each_monthly_target(session, executive_client, executive):
    factories.create_target(session, executive, month="2026-03", value_target=3100, visit_target=31)
    factories.create_target(session, executive, month="2026-04", value_target=6000, visit_target=90)

    totals = get_totals(executive_client, {"from": "2026-03-30", "to": "2026-04-05"})

    assert Decimal(totals["valueTarget"]) == 3100 * 2 // 31 + 6000 * 5 // 30
    assert totals["visitTarget"] == 31 * 2 // 31 + 90 * 5 // 30


def test_strike_rate_counts_visit_with_two_orders_once(
    session, executive_client, workday, customer, item
):
    visits = [factories.create_visit(session, workday, customer) for _ in range(4)]
    for _ in range(2):
        factories.create_order(session, visits[0], [(item, 1)])

    totals = get_totals(executive_client)

    assert (totals["productiveVisitCount"], totals["strikeRatePercent"]) == (1, 1 / 4 * 100)


def test_lines_per_order_ignores_quantities(session, executive_client, workday, customer):
    items = [factories.create_item(session) for _ in range(4)]
    visit = factories.create_visit(session, workday, customer)
    factories.create_order(session, visit, [(item, 12) for item in items])
    factories.create_order(session, visit, [(items[0], 50)])

    assert get_totals(executive_client)["linesPerOrder"] == (4 + 1) / 2


def test_cancelled_order_counts_nowhere(executive_client, executive, create_sale):
    create_sale(executive, 500, status=OrderStatus.CANCELLED)

    performance = executive_client.get("/performance", params=APRIL).json()

    totals = performance["totals"]
    assert (totals["orderValue"], totals["orderCount"], totals["lineCount"]) == ("0.00", 0, 0)
    assert (totals["visitCount"], totals["productiveVisitCount"]) == (1, 0)
    assert {day["orderValue"] for day in performance["trend"]} == {"0.00"}


def test_beat_adherence_counts_each_planned_stop_once(
    session, executive_client, executive, workday, territory
):
    unplanned, *planned = [factories.create_customer(session, territory) for _ in range(5)]
    factories.create_plan(session, executive, planned, date=MONDAY)
    for customer in (planned[0], planned[0], planned[1], planned[2], unplanned):
        factories.create_visit(session, workday, customer)

    assert get_totals(executive_client)["beatAdherencePercent"] == 3 / 4 * 100


def test_beat_adherence_leaves_out_approved_leave(
    session, executive_client, executive, workday, customer
):
    # April 2026 has four Mondays: the 6th, 13th, 20th and 27th.
    factories.create_plan(session, executive, [customer], weekday=1)
    factories.create_visit(session, workday, customer)
    factories.create_leave_request(
        session, executive, dt.date(2026, 4, 13), dt.date(2026, 4, 20), status=LeaveStatus.APPROVED
    )

    assert get_totals(executive_client)["beatAdherencePercent"] == 1 / (4 - 2) * 100


def test_future_stops_are_not_due(session, executive_client, executive, customer):
    today, tomorrow = get_today(), get_today() + ONE_DAY
    for date in (today, tomorrow):
        factories.create_plan(session, executive, [customer], date=date)

    totals = get_totals(executive_client, {"from": str(today), "to": str(tomorrow)})

    assert totals["plannedStopCount"] == 1


def test_distance_adds_up_sessions(session, executive_client, executive):
    for date in (MONDAY, MONDAY + ONE_DAY):
        workday = create_workday(session, executive, date)
        factories.create_ping(session, workday, workday.start_at, lat=12.97)
        factories.create_ping(session, workday, workday.end_at, lat=12.98)

    # 0.01 degrees of latitude are 1.112 km.
    assert get_totals(executive_client)["distanceKm"] == pytest.approx(2 * 1.112)


def test_ratios_are_null_without_denominator(executive_client):
    totals = get_totals(executive_client)

    names = ["achievementPercent", "strikeRatePercent", "beatAdherencePercent", "linesPerOrder"]
    assert [totals[name] for name in names] == [None] * 4


def test_trend_of_one_day_covers_the_seven_days_up_to_it(executive_client, executive, create_sale):
    create_sale(executive, 200, date=MONDAY - 6 * ONE_DAY)
    create_sale(executive, 300)

    response = executive_client.get("/performance", params={"from": MONDAY, "to": MONDAY})

    values = [day["orderValue"] for day in response.json()["trend"]]
    assert values == ["200.00", *["0.00"] * 5, "300.00"]


def test_team_is_ranked_by_achievement_with_untargeted_users_last(
    session, head, head_client, create_sale
):
    for name, value, value_target in [("Asha", 900, 0), ("Bala", 500, 2000), ("Chitra", 300, 600)]:
        user = factories.create_user(session, name=name, supervisor_id=head.id)
        factories.create_target(session, user, month="2026-04", value_target=value_target)
        create_sale(user, value)

    members = head_client.get("/team/performance", params=APRIL).json()["members"]

    ranking = [(member["name"], member["achievementPercent"]) for member in members]
    assert ranking == [("Chitra", 50), ("Bala", 25), ("Asha", None)]


def test_team_total_keeps_past_work_of_disabled_user(
    session, head, head_client, executive, other_executive, create_sale
):
    disabled_user = factories.create_user(session, supervisor_id=head.id, active=False)
    factories.create_user(session, supervisor_id=head.id, active=False)
    for user, value in [(executive, 100), (disabled_user, 20), (head, 3), (other_executive, 4000)]:
        create_sale(user, value)

    performance = head_client.get("/team/performance", params=APRIL).json()

    assert (performance["totals"]["orderValue"], len(performance["members"])) == ("120.00", 2)


def test_user_of_another_team_is_not_found(head_client, other_executive):
    response = head_client.get("/performance", params=APRIL | {"userId": str(other_executive.id)})

    assert response.status_code == 404


def test_team_performance_is_forbidden_to_executive(executive_client):
    assert executive_client.get("/team/performance", params=APRIL).status_code == 403


@pytest.mark.parametrize("end_date", ["2026-03-31", "2026-05-02"])
def test_period_must_have_1_to_31_days(executive_client, end_date):
    response = executive_client.get("/performance", params={"from": "2026-04-01", "to": end_date})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["to"])


def test_strike_rate_counts_a_visit_on_its_own_date(
    session, executive_client, workday, customer, item
):
    visit = factories.create_visit(session, workday, customer)
    factories.create_order(session, visit, [(item, 1)], placed_at=visit.check_in_at + ONE_DAY)

    monday = get_totals(executive_client, {"from": MONDAY, "to": MONDAY})
    tuesday = get_totals(executive_client, {"from": MONDAY + ONE_DAY, "to": MONDAY + ONE_DAY})

    assert (monday["productiveVisitCount"], tuesday["productiveVisitCount"]) == (1, 0)


def test_order_dated_tomorrow_counts_as_in_the_summary(executive_client, executive, create_sale):
    tomorrow = get_today() + ONE_DAY
    create_sale(executive, 700, date=tomorrow)

    totals = get_totals(executive_client, {"from": get_today(), "to": tomorrow})
    summary = executive_client.get("/summary", params={"month": f"{tomorrow:%Y-%m}"}).json()

    assert totals["orderValue"] == summary["orderValue"] == "700.00"
