import pytest

from beatbook.company_time import ONE_DAY, get_current_time, get_today
from tests import factories


@pytest.fixture
def add_member(session, head, customer, item):
    """Returns a function that adds a direct report who worked yesterday and is on duty now."""

    def add():
        user = factories.create_user(session, supervisor_id=head.id)
        factories.create_plan(session, user, [customer])
        factories.create_target(session, user)
        now = get_current_time()
        factories.create_duty_session(session, user, now - ONE_DAY, end_at=now - ONE_DAY)
        duty_session = factories.create_duty_session(session, user, now)
        factories.create_ping(session, duty_session, now, is_mocked=True)
        visit = factories.create_visit(session, duty_session, customer, flags=["OFF_SITE"])
        factories.create_order(session, visit, [(item, 1)], flags=["PRICE_MISMATCH"])

    return add


@pytest.mark.parametrize(
    "path",
    [
        "/team/live",
        "/team/missing-reports",
        "/team/performance?from={today}&to={today}",
        "/attention",
        "/attention/summary",
    ],
)
def test_statement_count_does_not_grow_with_team(
    head_client, add_member, executed_statements, path
):
    def count_statements():
        executed_statements.clear()
        assert head_client.get(path.format(today=get_today())).status_code == 200
        return len(executed_statements)

    add_member()
    expected_count = count_statements()
    for _ in range(5):
        add_member()

    assert count_statements() == expected_count
