from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from beatbook.company_time import ONE_DAY, get_today
from beatbook.plans.models import BeatPlan
from beatbook.plans.queries import select_planned_stops
from beatbook.users.models import User
from tests import factories


@pytest.fixture
def customers(session, territory):
    return [factories.create_customer(session, territory) for _ in range(3)]


def save_plan(client, user, customers, date=None, **fields):
    """Saves a daily plan when `date` is given, otherwise the weekly plan of today's weekday."""
    day = {"kind": "WEEKLY", "weekday": get_today().isoweekday()}
    if date:
        day = {"kind": "DAILY", "date": str(date)}
    body = {"userId": str(user.id), "customerIds": [str(each.id) for each in customers]}
    return client.put("/plans", json=body | day | fields)


def remove_plan(client, user, date):
    return client.delete("/plans", params={"userId": str(user.id), "date": str(date)})


def get_schedule(client, user):
    return client.get("/plans/schedule", params={"userId": str(user.id)})


def get_planned_ids(session, user, date):
    stops = session.execute(select_planned_stops(User.id == user.id, date, date).order_by("seq"))
    return [stop.customer_id for stop in stops]


def test_save_plan_keeps_the_order_of_stops(head_client, executive, customers):
    plan = save_plan(head_client, executive, [customers[2], customers[0]]).json()

    assert [(stop["seq"], stop["customerId"]) for stop in plan["stops"]] == [
        (1, str(customers[2].id)),
        (2, str(customers[0].id)),
    ]


def test_weekly_edit_leaves_past_dates_unchanged(session, head_client, executive, customers):
    factories.create_plan(session, executive, [customers[0]])

    save_plan(head_client, executive, [customers[1]])

    assert get_planned_ids(session, executive, get_today() - 7 * ONE_DAY) == [customers[0].id]
    assert get_planned_ids(session, executive, get_today()) == [customers[1].id]


def test_daily_plan_replaces_weekly_plan_on_its_date_only(
    session, head_client, executive, customers
):
    save_plan(head_client, executive, [customers[0]])

    save_plan(head_client, executive, [customers[1]], date=get_today())

    assert get_planned_ids(session, executive, get_today()) == [customers[1].id]
    assert get_planned_ids(session, executive, get_today() + 7 * ONE_DAY) == [customers[0].id]


def test_empty_daily_plan_clears_its_date(session, head_client, executive, customers):
    save_plan(head_client, executive, customers)

    save_plan(head_client, executive, [], date=get_today())

    assert get_planned_ids(session, executive, get_today()) == []


def test_removed_daily_plan_falls_back_to_weekly_plan(session, head_client, executive, customers):
    save_plan(head_client, executive, [customers[0]])
    save_plan(head_client, executive, [customers[1]], date=get_today())

    remove_plan(head_client, executive, get_today())

    assert get_planned_ids(session, executive, get_today()) == [customers[0].id]


def test_past_date_cannot_be_saved_or_removed(head_client, executive, customers):
    yesterday = get_today() - ONE_DAY

    responses = [
        save_plan(head_client, executive, customers, date=yesterday),
        remove_plan(head_client, executive, yesterday),
    ]

    assert [response.json()["code"] for response in responses] == ["plan_date_in_past"] * 2


def test_unchanged_plan_keeps_its_version(head_client, executive, customers):
    first_plan = save_plan(head_client, executive, customers).json()

    assert save_plan(head_client, executive, customers).json() == first_plan


def test_concurrent_edits_leave_one_open_version(session, head_client, executive, customers):
    with ThreadPoolExecutor(len(customers)) as executor:
        responses = list(
            executor.map(lambda each: save_plan(head_client, executive, [each]), customers)
        )

    assert [response.status_code for response in responses] == [200] * 3
    assert len(session.scalars(select(BeatPlan).filter_by(valid_to=None)).all()) == 1


def test_save_plan_accepts_customer_in_child_territory(session, head_client, executive, territory):
    child_territory = factories.create_territory(session, parent_id=territory.id)
    customer = factories.create_customer(session, child_territory)

    assert save_plan(head_client, executive, [customer]).status_code == 200


def test_save_plan_rejects_customer_outside_the_users_territories(
    session, admin_client, executive, other_territory
):
    customer = factories.create_customer(session, other_territory)

    response = save_plan(admin_client, executive, [customer])

    assert (response.status_code, response.json()["code"]) == (422, "customer_not_plannable")


def test_save_plan_rejects_inactive_customer(session, head_client, executive, territory):
    customer = factories.create_customer(session, territory, active=False)

    assert save_plan(head_client, executive, [customer]).json()["code"] == "customer_not_plannable"


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "DAILY"},
        {"weekday": None},
        {"weekday": 8},
        {"customerIds": [str(uuid4())] * 2},
        {"customerIds": [str(uuid4()) for _ in range(101)]},
    ],
    ids=["kind_mismatch", "no_weekday", "weekday_8", "duplicate_stop", "101_stops"],
)
def test_save_plan_rejects_invalid_request(head_client, executive, fields):
    assert save_plan(head_client, executive, [], **fields).json()["code"] == "validation_failed"


@pytest.mark.usefixtures("executive")
def test_head_plans_own_day_in_the_teams_territory(head_client, head, customers):
    assert save_plan(head_client, head, customers).status_code == 200


@pytest.mark.parametrize(
    ("client_name", "expected_status_code"), [("executive_client", 403), ("other_head_client", 404)]
)
def test_only_a_supervisor_of_the_user_has_access(
    request, executive, client_name, expected_status_code
):
    client = request.getfixturevalue(client_name)

    responses = [
        save_plan(client, executive, []),
        remove_plan(client, executive, get_today()),
        get_schedule(client, executive),
    ]

    assert [response.status_code for response in responses] == [expected_status_code] * 3


def test_schedule_holds_current_versions_and_recent_dates(
    session, head_client, executive, customers
):
    factories.create_plan(session, executive, customers, date=get_today() - 15 * ONE_DAY)
    recent_plan = factories.create_plan(
        session, executive, customers, date=get_today() - 14 * ONE_DAY
    )
    save_plan(head_client, executive, [customers[0]])
    weekly_plan = save_plan(head_client, executive, [customers[1]]).json()

    plans = get_schedule(head_client, executive).json()["plans"]

    assert [plan["id"] for plan in plans] == [weekly_plan["id"], str(recent_plan.id)]


@pytest.mark.usefixtures("other_territory")
def test_schedule_names_only_the_users_territories(admin_client, executive, territory):
    assert get_schedule(admin_client, executive).json()["territoryIds"] == [str(territory.id)]
