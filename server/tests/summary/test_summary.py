import datetime as dt
from decimal import Decimal

import pytest

from beatbook.orders.models import OrderStatus
from tests import factories
from tests.field_writes import get_error

# 00:30 on 1 March in the company's zone.
FIRST_OF_MARCH = dt.datetime(2026, 2, 28, 19, 0, tzinfo=dt.UTC)


@pytest.fixture
def order(session, executive, customer):
    duty_session = factories.create_duty_session(session, executive, FIRST_OF_MARCH)
    visit = factories.create_visit(session, duty_session, customer)
    item = factories.create_item(session, price=Decimal(500))
    return factories.create_order(session, visit, [(item, 5)])


def get_summary(client, month="2026-03", **params):
    return client.get("/summary", params={"month": month, **params})


@pytest.mark.parametrize(
    ("target", "expected"), [(10_000, 25), (2000, 125), (7500, 100 / 3), (0, None)]
)
def test_achievement_is_order_value_over_target(
    session, executive_client, executive, order, target, expected
):
    factories.create_target(session, executive, month="2026-03", value_target=Decimal(target))

    assert get_summary(executive_client).json()["achievementPercent"] == expected


def test_almost_met_target_is_below_100_percent(session, executive_client, executive, order):
    factories.create_target(session, executive, month="2026-03", value_target=Decimal(2501))

    assert 99.9 < get_summary(executive_client).json()["achievementPercent"] < 100


def test_missing_target_gives_no_achievement(executive_client, order):
    summary = get_summary(executive_client).json()

    assert (summary["valueTarget"], summary["achievementPercent"]) == (None, None)


def test_records_count_in_the_company_zone_month(executive_client, order):
    march = get_summary(executive_client).json()
    february = get_summary(executive_client, "2026-02").json()

    assert (march["orderValue"], march["orderCount"], march["visitCount"]) == ("2500.00", 1, 1)
    assert (february["orderValue"], february["visitCount"]) == ("0.00", 0)


def test_cancelled_order_leaves_the_achievement(session, executive_client, order):
    order.status = OrderStatus.CANCELLED
    session.commit()

    assert get_summary(executive_client).json()["orderValue"] == "0.00"


def test_summary_is_readable_by_the_own_head_only(head_client, other_head_client, executive, order):
    assert get_summary(head_client, userId=executive.id).json()["orderValue"] == "2500.00"
    assert get_error(get_summary(other_head_client, userId=executive.id)) == (404, "not_found")
