import datetime as dt

import pytest

from beatbook.orders.models import OrderStatus
from tests import factories
from tests.spreadsheets import download_export, export_rows, pick_columns, read_first_sheet


def parse_time(text):
    return dt.datetime.fromisoformat(f"2026-03-{text}+05:30")


def select_days(first_day, last_day=None):
    return {"from": f"2026-03-{first_day:02d}", "to": f"2026-03-{last_day or first_day:02d}"}


@pytest.fixture
def visit(session, executive, customer):
    duty_session = factories.create_duty_session(session, executive, parse_time("02T10:00"))
    return factories.create_visit(session, duty_session, customer, flags=["OFF_SITE"])


@pytest.fixture
def order(session, visit, item):
    return factories.create_order(session, visit, [(item, 2)], received_at=parse_time("02T10:05"))


def cancel_order(session, order, received_at):
    order.status = OrderStatus.CANCELLED
    order.cancelled_at = parse_time("02T11:00")
    order.cancellation_received_at = received_at
    order.cancel_reason = "Duplicate"
    session.commit()


def test_order_has_one_row_per_line(head_client, session, visit, item):
    quantities = [(item, 2), (factories.create_item(session), 10)]
    factories.create_order(session, visit, quantities, received_at=parse_time("02T10:05"))

    rows = export_rows(head_client, "orders", **select_days(2))

    assert pick_columns(rows, "received_at", "employee_code", "qty", "line_total") == [
        ("2026-03-02T10:05:00+05:30", "SE1", "2", "241.00"),
        ("2026-03-02T10:05:00+05:30", "SE1", "10", "1205.00"),
    ]


def test_late_upload_is_only_in_the_day_of_its_arrival(head_client, session, visit, item):
    factories.create_order(session, visit, [(item, 1)], received_at=parse_time("03T00:00"))

    row_counts = [len(export_rows(head_client, "orders", **select_days(day))) for day in (2, 3, 4)]

    assert row_counts == [0, 1, 0]


def test_cancellation_is_in_the_day_of_its_arrival(head_client, session, order):
    cancel_order(session, order, parse_time("04T09:00"))

    assert export_rows(head_client, "orders", **select_days(3)) == []
    rows = export_rows(head_client, "orders", **select_days(4))
    assert pick_columns(rows, "status", "cancel_reason") == [("CANCELLED", "Duplicate")]


def test_cancellation_does_not_change_an_earlier_file(head_client, session, order):
    earlier_file = download_export(head_client, "orders", **select_days(2))

    cancel_order(session, order, parse_time("03T00:00"))

    assert download_export(head_client, "orders", **select_days(2)) == earlier_file


def test_order_cancelled_within_the_range_is_listed_once(head_client, session, order):
    cancel_order(session, order, parse_time("03T09:00"))

    rows = export_rows(head_client, "orders", **select_days(2, 3))

    assert pick_columns(rows, "status") == [("CANCELLED",)]


def test_xlsx_has_times_in_the_company_zone(head_client, order):
    content = download_export(head_client, "orders", format="xlsx", **select_days(2))

    assert read_first_sheet(content)[1][2].isoformat() == "2026-03-02T10:05:00"


def test_visit_has_its_duration_order_value_and_flags(head_client, order):
    rows = export_rows(head_client, "visits", **select_days(2))

    assert pick_columns(rows, "date", "duration_minutes", "order_value", "flags") == [
        ("2026-03-02", "10", "241.00", "OFF_SITE")
    ]


@pytest.mark.parametrize("kind", ["orders", "visits"])
def test_other_head_gets_no_rows(other_head_client, order, kind):
    assert export_rows(other_head_client, kind, **select_days(2)) == []


@pytest.mark.parametrize(
    "params", [select_days(3, 2), {"from": "2026-01-01", "to": "2026-12-31"}, {"month": "2026-03"}]
)
def test_invalid_period_is_refused(head_client, params):
    assert head_client.get("/exports/orders", params=params).status_code == 422
