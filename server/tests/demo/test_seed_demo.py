import datetime as dt
import importlib
import json
from pathlib import Path

import pytest
from sqlalchemy import func, select

from beatbook.company_time import ONE_DAY, combine_company_time
from beatbook.database import Base
from beatbook.media.models import Media
from beatbook.reports.models import DayReport
from beatbook.tracking.models import DutySession, LocationPing
from beatbook.users.models import User
from beatbook.visits.models import Visit
from tests import factories

SEED_DIRECTORY = Path(__file__).parents[3] / "dev/seed"
LOGINS = json.loads((SEED_DIRECTORY / "logins.json").read_text())
FIRST_DATE = dt.date(2026, 3, 31)


@pytest.fixture
def seed_demo(monkeypatch, session):
    """Seeds with one day of history, as if run at `time`, `day_offset` days after FIRST_DATE."""
    monkeypatch.syspath_prepend(SEED_DIRECTORY)
    module = importlib.import_module("seed_demo")

    def run_seed(day_offset=0, time=dt.time(12)):
        now = combine_company_time(FIRST_DATE + day_offset * ONE_DAY, time)
        return module.seed_demo(now, history_period=(1 + day_offset) * ONE_DAY)

    return run_seed


def count_rows(session):
    return {
        table.name: session.scalar(select(func.count()).select_from(table))
        for table in Base.metadata.tables.values()
    }


def get_demo_executive(session):
    return session.scalars(select(User).filter_by(employee_code=LOGINS[0]["identifier"])).one()


def sign_in(client, login):
    return client.post(
        "/auth/login", json={key: login[key] for key in ("identifier", "password")}
    ).json()


def test_listed_logins_sign_in(seed_demo, anonymous_client):
    seed_demo()

    users = [sign_in(anonymous_client, login)["user"] for login in LOGINS]

    assert [(user["name"], user["role"]) for user in users] == [
        (login["name"], login["role"]) for login in LOGINS
    ]


def test_seeded_files_are_downloadable(seed_demo, session, create_client):
    seed_demo()
    client = create_client(session.scalars(select(User).filter_by(role="ADMIN")).one())

    statuses = {
        client.get(f"/media/{media_id}").status_code
        for media_id in session.scalars(select(Media.id))
    }

    assert statuses == {200}


@pytest.mark.parametrize("time", [dt.time(0, 1), dt.time(5), dt.time(23, 50)], ids=str)
def test_others_are_on_duty_at_any_hour_but_not_the_demo_executive(seed_demo, session, time):
    seed_demo(time=time)

    on_duty_ids = session.scalars(
        select(DutySession.user_id).filter_by(end_at=None, date=FIRST_DATE)
    ).all()

    assert len(on_duty_ids) == 5
    assert get_demo_executive(session).id not in on_duty_ids
    assert session.scalar(select(func.max(LocationPing.captured_at))) <= combine_company_time(
        FIRST_DATE, time
    )


def test_second_run_on_the_same_day_adds_nothing(seed_demo, session):
    seed_demo()
    expected_counts = count_rows(session)

    seed_demo(time=dt.time(16))

    assert count_rows(session) == expected_counts


def test_later_run_closes_earlier_days_and_fills_the_gap(seed_demo, session):
    seed_demo()

    seed_demo(day_offset=2)

    assert set(session.scalars(select(DutySession.date).filter_by(end_at=None))) == {
        FIRST_DATE + 2 * ONE_DAY
    }
    assert set(session.scalars(select(Visit.date).filter_by(check_out_at=None))) <= {
        FIRST_DATE + 2 * ONE_DAY
    }
    assert (
        len(session.scalars(select(DutySession.id).filter_by(date=FIRST_DATE + ONE_DAY)).all()) == 8
    )


def test_later_run_leaves_a_day_that_a_user_started(seed_demo, session):
    seed_demo()
    executive = get_demo_executive(session)
    duty = factories.create_duty_session(
        session, executive, combine_company_time(FIRST_DATE, dt.time(13))
    )

    seed_demo(day_offset=2)

    day_filter = {"user_id": executive.id, "date": FIRST_DATE}
    assert session.execute(
        select(DutySession.id, DutySession.end_at).filter_by(**day_filter)
    ).all() == [(duty.id, None)]
    assert session.scalar(select(DayReport.id).filter_by(**day_filter)) is None


def test_database_of_another_company_is_left_unchanged(seed_demo, session, admin):
    expected_counts = count_rows(session)

    assert seed_demo() is False
    assert count_rows(session) == expected_counts
