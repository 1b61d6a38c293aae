import datetime as dt
from decimal import Decimal

import pytest
from sqlalchemy import update

from beatbook.catalogue.models import Item
from beatbook.coaching.models import CoachingCall, CoachingParticipant
from beatbook.company_time import ONE_DAY, get_current_time, get_today
from beatbook.database import open_session
from beatbook.feedback.models import Feedback, FeedbackKind
from beatbook.media.models import Media
from beatbook.price_lists.models import PriceList
from beatbook.sync.schemas import SyncResponse
from tests import factories


def get_changes(client, since=""):
    response = client.get("/sync", params={"since": since})
    assert response.status_code == 200, response.text
    return response.json()


def list_values(records, key="id"):
    return [record[key] for record in records]


def list_histories(changes):
    return [history for bucket in changes["histories"] for history in bucket["customers"]]


def create_feedback(session, user, customer, date):
    factories.save_record(
        session,
        Feedback(
            user_id=user.id,
            customer_id=customer.id,
            date=date,
            kind=FeedbackKind.COMPLAINT,
            text="Torn pack",
            created_at=get_current_time(),
        ),
    )


@pytest.fixture
def visit(session, executive, customer):
    duty_session = factories.create_duty_session(session, executive)
    return factories.create_visit(session, duty_session, customer)


@pytest.mark.parametrize("client_name", ["executive_client", "head_client", "admin_client"])
def test_full_sync_sends_every_key_date_and_bucket(request, client_name):
    changes = get_changes(request.getfixturevalue(client_name))

    assert set(changes) == {field.alias for field in SyncResponse.model_fields.values()}
    assert (len(changes["days"]), len(changes["histories"])) == (9, 64)


def test_unchanged_sync_sends_only_the_token_in_under_1_kb(session, executive_client, visit, item):
    factories.create_order(session, visit, [(item, 3)])
    since = get_changes(executive_client)["since"]

    response = executive_client.get("/sync", params={"since": since})

    assert response.json() == {"since": since}
    assert len(response.content) < 1024


@pytest.mark.parametrize("since", ["not a token", "தமிழ்", "AAAA"])
def test_unreadable_token_gives_a_full_sync(executive_client, since):
    assert get_changes(executive_client, since) == get_changes(executive_client)


def test_token_of_another_user_gives_a_full_sync(executive_client, other_executive_client):
    since = get_changes(other_executive_client)["since"]

    assert get_changes(executive_client, since) == get_changes(executive_client)


def test_price_change_resends_only_the_items(session, executive_client, customer, item):
    since = get_changes(executive_client)["since"]
    item.price = Decimal(130)
    session.commit()

    changes = get_changes(executive_client, since)

    assert set(changes) == {"since", "items"}
    assert list_values(changes["items"], "price") == ["130.00"]


def test_change_committed_after_a_later_sync_is_sent(executive_client, item):
    with open_session() as slow_session:
        slow_session.execute(update(Item).values(name="Renamed"))
        since = get_changes(executive_client)["since"]

    assert list_values(get_changes(executive_client, since)["items"], "name") == ["Renamed"]


def test_customers_include_descendant_territories_only(
    session, executive_client, territory, other_territory
):
    child = factories.create_territory(session, parent_id=territory.id)
    own_customer = factories.create_customer(session, child)
    factories.create_customer(session, other_territory)

    assert list_values(get_changes(executive_client)["customers"]) == [str(own_customer.id)]


def test_head_receives_the_team_and_its_customers(
    head_client, executive, other_executive, customer
):
    changes = get_changes(head_client)

    assert list_values(changes["customers"]) == [str(customer.id)]
    assert list_values(changes["teamMembers"]) == [str(executive.id)]


def test_customer_that_leaves_the_territory_is_removed_with_its_history(
    session, executive_client, customer, visit, other_territory
):
    since = get_changes(executive_client)["since"]
    customer.territory_id = other_territory.id
    session.commit()

    changes = get_changes(executive_client, since)

    assert changes["customers"] == []
    assert list_values(changes["histories"], "customers") == [[]]


def test_new_order_resends_one_date_and_one_bucket(session, executive_client, visit, item):
    since = get_changes(executive_client)["since"]
    order = factories.create_order(session, visit, [(item, 3)])

    changes = get_changes(executive_client, since)

    assert set(changes) == {"since", "summaries", "days", "histories"}
    assert [list_values(day["orders"]) for day in changes["days"]] == [[str(order.id)]]
    assert list_values(changes["histories"], "bucket") == [visit.customer_id.int % 64]
    assert changes["summaries"][-1]["orderValue"] == "361.50"


def test_history_holds_the_last_ten_orders_newest_first(session, executive_client, visit, item):
    orders = [
        factories.create_order(session, visit, [(item, 1)], visit.check_in_at - age * ONE_DAY)
        for age in range(12)
    ]

    [history] = list_histories(get_changes(executive_client))

    assert list_values(history["orders"]) == [str(order.id) for order in orders[:10]]


def test_history_omits_records_of_a_colleague(session, create_client, territory, visit, item):
    factories.create_order(session, visit, [(item, 1)])
    colleague = factories.create_user(session, territories=[territory])

    assert list_histories(get_changes(create_client(colleague))) == []


def test_head_receives_history_only_for_planned_customers_of_the_team(
    session, head_client, head, customer, visit
):
    before = get_changes(head_client)
    factories.create_plan(session, head, [customer])

    [history] = list_histories(get_changes(head_client, before["since"]))

    assert list_histories(before) == []
    assert list_values(history["visits"]) == [str(visit.id)]


def test_plans_omit_versions_that_ended_over_a_week_ago(
    session, executive_client, executive, customer
):
    factories.create_plan(session, executive, [customer], valid_to=get_today() - 8 * ONE_DAY)
    current = factories.create_plan(session, executive, [customer])

    [plan] = get_changes(executive_client)["plans"]

    assert plan["id"] == str(current.id)
    assert list_values(plan["stops"], "customerId") == [str(customer.id)]


def test_price_lists_are_the_one_in_force_and_future_ones(session, executive_client, admin):
    media = Media(owner_id=admin.id, content_type="application/pdf", size_bytes=1)
    factories.save_record(session, media)
    for version, day_offset in [("old", -9), ("current", -1), ("replaced", 5), ("future", 5)]:
        effective_from = get_today() + day_offset * ONE_DAY
        factories.save_record(
            session, PriceList(version=version, effective_from=effective_from, media_id=media.id)
        )

    price_lists = get_changes(executive_client)["priceLists"]

    assert list_values(price_lists, "version") == ["current", "future"]


def test_executive_receives_the_coaching_call_that_names_them(
    session, executive_client, other_executive_client, head, executive
):
    factories.save_record(
        session,
        CoachingCall(
            user_id=head.id,
            date=get_today(),
            markets="Market",
            observations="Good",
            rating=4,
            actions="",
            created_at=get_current_time(),
            participants=[CoachingParticipant(user_id=executive.id)],
        ),
    )

    [call] = get_changes(executive_client)["coachingCalls"]

    assert (call["headName"], call["seNames"]) == ("Hari", ["Esha"])
    assert get_changes(other_executive_client)["coachingCalls"] == []


def test_renaming_a_customer_resends_the_records_that_name_it(
    session, executive_client, executive, customer, visit
):
    create_feedback(session, executive, customer, get_today())
    since = get_changes(executive_client)["since"]
    customer.name = "Renamed"
    session.commit()

    changes = get_changes(executive_client, since)

    assert set(changes) == {"since", "customers", "feedback", "days", "histories"}
    assert list_values(changes["feedback"], "customerName") == ["Renamed"]


def test_duty_session_carries_the_distance_of_new_pings(session, executive_client, executive):
    duty_session = factories.create_duty_session(session, executive)
    since = get_changes(executive_client)["since"]
    factories.create_ping(session, duty_session, duty_session.start_at, lat=12.97)
    factories.create_ping(
        session, duty_session, duty_session.start_at + dt.timedelta(minutes=2), lat=12.972
    )

    [synced_session] = get_changes(executive_client, since)["dutySessions"]

    assert synced_session["distanceKm"] == 0.222


def test_statement_count_does_not_grow_with_the_records(
    session, executive_client, visit, item, executed_statements
):
    def count_statements(order_count):
        for _ in range(order_count):
            factories.create_order(session, visit, [(item, 1)])
        get_changes(executive_client)
        executed_statements.clear()
        get_changes(executive_client)
        return len(executed_statements)

    assert count_statements(1) == count_statements(8)


def test_feedback_holds_the_newest_50(session, executive_client, executive, customer):
    for age in range(51):
        create_feedback(session, executive, customer, date=get_today() - age * ONE_DAY)

    dates = list_values(get_changes(executive_client)["feedback"], "date")

    assert dates == [str(get_today() - age * ONE_DAY) for age in range(50)]


def test_two_items_that_swap_prices_are_resent(session, executive_client):
    first, second = (factories.create_item(session, price=Decimal(price)) for price in (10, 20))
    since = get_changes(executive_client)["since"]
    first.price, second.price = second.price, first.price
    session.commit()

    assert set(get_changes(executive_client, since)) == {"since", "items"}
